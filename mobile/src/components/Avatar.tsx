import { View } from 'react-native';
import { radius, themedStyles } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Avatar({ name }: { name: string | undefined }) {
  return (
    <View aria-hidden style={useStyles().disc}>
      {name ? (
        <Text variant="heading" tone="bronze" allowFontScaling={false}>
          {[...name][0]?.toUpperCase()}
        </Text>
      ) : (
        <Icon name="user" tone="bronze" />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.gold,
    backgroundColor: colors.tint,
  },
}));

import { memo } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';

export const Badge = memo(function Badge({
  label,
  icon,
  tone = 'bronze',
}: {
  label: string;
  icon?: IconName;
  tone?: Tone;
}) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  label: { flexShrink: 1, fontSize: 11, letterSpacing: 0.6 },
}));

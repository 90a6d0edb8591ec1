import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, TARGET, themedStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { Press } from './Press';
import { Text } from './Text';

type Props<Value extends string> = {
  label: string;
  /** An option with an icon shows the icon alone. */
  options: readonly { value: Value; label: string; icon?: IconName; testID?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export function Segmented<Value extends string>({ label, options, value, onChange, style }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.tray, style]}>
      {options.map((option) => {
        const active = option.value === value;
        const tone = active ? 'onBronze' : 'muted';
        return (
          <Press
            key={option.value}
            role="radio"
            aria-checked={active}
            aria-label={option.label}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={[styles.segment, active && styles.active]}
          >
            {option.icon ? (
              <Icon name={option.icon} size={18} tone={tone} />
            ) : (
              <Text variant="strong" tone={tone} center maxFontSizeMultiplier={1.5}>
                {option.label}
              </Text>
            )}
          </Press>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tray: { flexDirection: 'row', padding: 2, borderRadius: radius.button, backgroundColor: colors.recessed },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TARGET,
    minWidth: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.button - 2,
  },
  active: { backgroundColor: colors.bronze },
}));

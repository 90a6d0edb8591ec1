import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space, TARGET, themedStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { Press, type PressProps } from './Press';
import { Text } from './Text';

type Props = Omit<PressProps, 'children'> & {
  label: string;
  selected?: boolean;
  /** A colour shown as a dot before the label. */
  dot?: string;
  /** Shown after the label: `x` for a removable filter, `chevron-down` for one that opens a sheet. */
  icon?: IconName;
  role?: 'checkbox' | 'radio' | 'button';
};

export function Chip({ label, selected = false, dot, icon, role = 'checkbox', style, ...rest }: Props) {
  const styles = useStyles();
  const tone = selected ? 'bronze' : 'ink';
  return (
    <Press
      {...rest}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {dot && <View style={[styles.dot, { backgroundColor: dot }]} />}
      <Text variant={selected ? 'strong' : 'body'} tone={tone} style={styles.label}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={14} tone={tone} />}
    </Press>
  );
}

type GroupProps = { label: string; children: ReactNode; role?: 'radiogroup' | 'group'; scroll?: boolean };

/** Chips that wrap or, with `scroll`, run sideways from edge to edge. */
export function ChipGroup({ label, children, role = 'group', scroll }: GroupProps) {
  const styles = useStyles();
  const chips = (
    <View role={role} aria-label={label} style={[styles.group, scroll ? styles.inset : styles.wrap]}>
      {children}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    minHeight: TARGET,
    minWidth: TARGET + space.sm,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.bronze, backgroundColor: colors.tint },
  dot: { width: 14, height: 14, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.outline },
  label: { fontSize: 14, flexShrink: 1 },
  group: { flexDirection: 'row', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: space.lg },
  scroller: { flexGrow: 0, flexShrink: 0 },
}));

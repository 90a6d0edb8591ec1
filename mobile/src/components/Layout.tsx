import { View, type ViewProps } from 'react-native';
import { radius, space, themedStyles } from '../theme';

type Props = ViewProps & { gap?: keyof typeof space };

export function Column({ gap = 'md', grow, style, ...rest }: Props & { grow?: boolean }) {
  const styles = useStyles();
  return <View {...rest} style={[{ gap: space[gap] }, grow && styles.grow, style]} />;
}

export function Row({
  gap = 'sm',
  spread,
  wrap,
  style,
  ...rest
}: Props & { spread?: boolean; wrap?: boolean }) {
  const styles = useStyles();
  return (
    <View
      {...rest}
      style={[styles.row, { gap: space[gap] }, spread && styles.spread, wrap && styles.wrap, style]}
    />
  );
}

export function Card({ style, ...rest }: Props) {
  return <Column {...rest} style={[useStyles().card, style]} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colors) => ({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  divider: { height: 1, backgroundColor: colors.divider },
}));

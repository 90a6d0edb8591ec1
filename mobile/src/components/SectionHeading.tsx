import { View } from 'react-native';
import { space, themedStyles } from '../theme';
import { Text } from './Text';

/** A line, diamond and line over a serif heading. */
export function SectionHeading({ title, subtitle }: { title: string; subtitle?: string }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.ornament}>
        <View style={styles.line} />
        <View style={styles.diamond} />
        <View style={styles.line} />
      </View>
      <Text variant="title" level={2} center style={styles.title}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="small" tone="muted" center>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: { alignItems: 'center', gap: space.xs },
  ornament: { height: 14, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  line: { width: 26, height: 1, backgroundColor: colors.gold },
  diamond: { width: 5, height: 5, transform: [{ rotate: '45deg' }], backgroundColor: colors.bronze },
  title: { fontSize: 23, letterSpacing: 1.5, textTransform: 'uppercase' },
}));

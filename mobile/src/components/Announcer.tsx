import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, Text } from 'react-native';

/** Has a screen reader speak `message` each time it changes. It draws nothing. */
export function Announcer({ message }: { message: string }) {
  const [first, setFirst] = useState<string | null>(message);
  if (first !== null && message !== first) setFirst(null);
  const spoken = first === null ? message : '';

  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  // That call does nothing in a browser, which needs a live region instead.
  if (Platform.OS !== 'web') return null;
  return (
    <Text aria-live="polite" testID="announcement" style={styles.unseen}>
      {spoken}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});

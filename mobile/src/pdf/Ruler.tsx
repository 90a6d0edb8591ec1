import { clamp } from '@yarn-shop/core/project/limits';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../components/Button';
import { space, TARGET, themedStyles } from '../theme';

const NUDGE = 6;

type Props = { position: number; height: number; onMove: (position: number) => void };

/** A straight edge over the page, for keeping to one row of a chart. `position` is a fraction of `height`. */
export function Ruler({ position, height, onMove }: Props) {
  const styles = useStyles();
  const grabbedAt = useRef(0);
  const [dragged, setDragged] = useState(0);
  const topAfter = (offset: number) => clamp(position * height + offset, 0, Math.max(0, height - TARGET));
  const moveBy = (offset: number) => {
    setDragged(0);
    onMove(topAfter(offset) / height);
  };

  return (
    <View testID="pdf-ruler" style={[styles.ruler, { top: topAfter(dragged) }]}>
      <View
        style={styles.grip}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={({ nativeEvent }) => void (grabbedAt.current = nativeEvent.pageY)}
        onResponderMove={({ nativeEvent }) => setDragged(nativeEvent.pageY - grabbedAt.current)}
        onResponderRelease={() => moveBy(dragged)}
        onResponderTerminate={() => moveBy(dragged)}
      />
      <View style={styles.buttons}>
        <IconButton icon="chevron-up" label="Move the ruler up" onPress={() => moveBy(-NUDGE)} />
        <IconButton icon="chevron-down" label="Move the ruler down" onPress={() => moveBy(NUDGE)} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ruler: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: TARGET + 2,
    flexDirection: 'row',
    borderTopWidth: 2,
    borderColor: colors.bronze,
  },
  grip: { flex: 1, backgroundColor: colors.gold, opacity: 0.4 },
  buttons: { flexDirection: 'row', paddingHorizontal: space.xs, backgroundColor: colors.highlight },
}));

import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeys } from '../../../reader/useKeys';
import { COLUMN, space, themedStyles } from '../../../theme';
import { useWorkspace } from '../context';
import { useShape } from '../useShape';
import { Controls } from './Controls';
import { CountAnnouncer } from './CountAnnouncer';
import { ExtraCounters } from './ExtraCounters';
import { Instruction } from './Instruction';
import { Pad } from './Pad';

/** The pad never moves or shrinks as instructions come and go, so a thumb finds it without a look. */
export function Counter({ stacked }: { stacked: boolean }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.fill, !stacked && styles.beside]}>
      <View style={styles.words}>
        <Instruction />
        <ExtraCounters />
      </View>
      <View style={stacked ? styles.below : styles.side}>
        <View style={stacked ? [styles.pad, { height: Math.ceil(height / 2) + space.md }] : styles.fill}>
          <Pad />
        </View>
        <Controls />
      </View>
      <CountAnnouncer />
    </View>
  );
}

export function CounterTab() {
  const { add, subtract } = useWorkspace().moves;
  useKeys(
    useMemo(
      () => ({ ' ': add, ArrowUp: add, ArrowRight: add, ArrowDown: subtract, ArrowLeft: subtract }),
      [add, subtract],
    ),
  );
  return <Counter stacked={useShape() !== 'sideways'} />;
}

const useStyles = themedStyles(() => ({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
  words: { flex: 2, minWidth: 0, minHeight: 72, width: '100%', maxWidth: COLUMN, marginHorizontal: 'auto' },
  // These give way only on a small phone with a notice showing, to keep the controls on screen.
  below: { flexShrink: 1 },
  pad: { flexShrink: 1 },
  side: { flex: 3, paddingTop: space.sm },
}));

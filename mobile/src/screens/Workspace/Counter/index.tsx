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

/**
 * The pad takes half the screen. When a row's words need more room it gives up its top, and never
 * its middle, so a thumb still finds it without a look.
 */
export function Counter({ stacked }: { stacked: boolean }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const padHeight = { height: Math.ceil(height / 2) + space.md, minHeight: height * 0.28 };
  const controls = (
    <>
      <View style={stacked ? [styles.pad, padHeight] : styles.fill}>
        <Pad />
      </View>
      <Controls />
    </>
  );
  return (
    <View style={[styles.fill, !stacked && styles.beside]}>
      <View style={stacked ? styles.above : styles.aside}>
        <Instruction />
        <ExtraCounters />
      </View>
      {stacked ? controls : <View style={styles.side}>{controls}</View>}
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
  above: { flexGrow: 1, flexShrink: 1, width: '100%', maxWidth: COLUMN, alignSelf: 'center' },
  // The pad shrinks as far as it may before the words begin to scroll.
  pad: { flexShrink: 1000 },
  aside: { flex: 2, minWidth: 0 },
  side: { flex: 3, paddingTop: space.sm },
}));

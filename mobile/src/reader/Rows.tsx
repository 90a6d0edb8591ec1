import { FlashList } from '@shopify/flash-list';
import type { ReadLine } from '@yarn-shop/core/pattern/types';
import { createContext, memo, useContext, useEffect, useMemo, useState } from 'react';
import { space } from '../theme';
import { LineRow, type RowProps } from './LineRow';
import type { Scroller } from './useAnchoredScroll';

/** Rows learn of the highlighter from here, so that a tap redraws two of them and not the list. */
export const RowContext = createContext<((line: ReadLine) => RowProps) | null>(null);

function Row({ line }: { line: ReadLine }) {
  const propsFor = useContext(RowContext);
  return propsFor && <LineRow {...propsFor(line)} />;
}

const afterPaint = (run: () => void) => requestAnimationFrame(() => setTimeout(run));
const idOf = (line: ReadLine) => line.id;
const renderRow = ({ item }: { item: ReadLine }) => <Row line={item} />;
const PADDING = { paddingBottom: 3 * space.xxxl };
/** Lines are short, and at the usual two a pass the first screenful takes many layouts. */
const FIRST_DRAW = { initialDrawBatchSize: 12 };

type Props = {
  lines: ReadLine[];
  scroller: Scroller;
  scrollEnabled: boolean;
  /** Changes whenever the rows' heights may, and has the list measure them again. */
  layoutKey: unknown;
};

export const Rows = memo(function Rows({ lines, scroller, scrollEnabled, layoutKey }: Props) {
  const { attach, opened, scrolled, yieldToMaker } = scroller;
  // FlashList finds an initial index by guessed heights, and draws many wrong lines on the way. So the
  // list begins at its first line on show, and those above are added once that has been painted.
  const [from, setFrom] = useState<number | null>(scroller.firstIndex);
  const data = useMemo(() => (from ? lines.slice(from) : lines), [lines, from]);
  useEffect(() => {
    if (from === null) void opened();
  }, [from, opened]);
  return (
    <FlashList
      ref={from === null ? attach : undefined}
      testID="pattern-text"
      data={data}
      extraData={layoutKey}
      keyExtractor={idOf}
      renderItem={renderRow}
      drawDistance={from === null ? 250 : 0}
      overrideProps={FIRST_DRAW}
      scrollEnabled={scrollEnabled}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={PADDING}
      onLoad={() => afterPaint(() => setFrom(null))}
      onScroll={scrolled}
      onScrollBeginDrag={yieldToMaker}
    />
  );
});

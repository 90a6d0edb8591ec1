import { useCallback, useEffect, useRef } from 'react';
import type { FlatList, ViewToken } from 'react-native';

const DRAW_MS = 50;

/** Props that bring a list back to its top card, once a new number of columns has mounted it afresh. */
export function useGridPlace<Item>(columns: number) {
  const ref = useRef<FlatList<Item>>(null);
  const topCard = useRef(0);
  const retry = useRef<ReturnType<typeof setTimeout>>(undefined);

  const showRow = useCallback(
    (index: number) => {
      const cards = ref.current?.props.data?.length ?? 0;
      if (index > 0 && index * columns < cards) ref.current?.scrollToIndex({ index, animated: false });
    },
    [columns],
  );
  useEffect(() => {
    showRow(Math.floor(topCard.current / columns));
    return () => clearTimeout(retry.current);
  }, [columns, showRow]);

  return {
    ref,
    onViewableItemsChanged: useCallback(({ viewableItems }: { viewableItems: ViewToken<Item>[] }) => {
      topCard.current = viewableItems[0]?.index ?? topCard.current;
    }, []),
    // A list reaches only the rows that it has drawn, and draws more when it is at their end.
    onScrollToIndexFailed({
      index,
      highestMeasuredFrameIndex,
    }: {
      index: number;
      highestMeasuredFrameIndex: number;
    }) {
      showRow(highestMeasuredFrameIndex);
      retry.current = setTimeout(() => showRow(index), DRAW_MS);
    },
  };
}

import type { LibraryItem } from '../api/library';
import { fold } from './fold';
import type { Craft } from './terms';

export type LibrarySort = 'recent' | 'title' | 'designer';

const compare = (a: string, b: string) => (a < b ? -1 : Number(a > b));

/** Sorts and folds a library once, and returns the search that runs on each keystroke. */
export function librarySearch(items: readonly LibraryItem[], sort: LibrarySort) {
  const entries = items.map((item) => ({ item, title: fold(item.title), designer: fold(item.designer) }));
  entries.sort(
    (a, b) =>
      (sort === 'recent' ? compare(b.item.acquiredAt, a.item.acquiredAt) : compare(a[sort], b[sort])) ||
      compare(a.title, b.title),
  );

  return (query: string, craft?: Craft): LibraryItem[] => {
    const words = fold(query)
      .split(/[\s,]+/)
      .filter(Boolean);
    return entries
      .filter(
        ({ item, title, designer }) =>
          (!craft || item.crafts.includes(craft)) &&
          words.every((word) => title.includes(word) || designer.includes(word)),
      )
      .map(({ item }) => item);
  };
}

import type { GlossaryMatch } from '@yarn-shop/core/pattern/glossary';
import type { ReadLine, Segment } from '@yarn-shop/core/pattern/types';

type Range = { start: number; end: number };

/** A stretch of a line that is drawn one way. */
export type Run = Segment & { start: number; term?: GlossaryMatch; found: boolean };

export const shownText = (line: ReadLine, allSizes: boolean) => (allSizes ? line.written : line.text);

/** Matches what is typed, whatever its case and spacing. Null when there is nothing to look for. */
export function searchFor(query: string): RegExp | null {
  const words = query.trim().replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  const source = words.replace(/\s+/g, '\\s+').replace(/[-–—]/g, '[-–—]').replace(/['’]/g, "['’]");
  return source ? new RegExp(source, 'gi') : null;
}

const covering = <Item extends Range>(items: readonly Item[], at: number) =>
  items.find(({ start, end }) => start <= at && at < end);

/** Cuts a line wherever a size's number, an abbreviation or a search match begins or ends. */
export function runsOf(
  segments: readonly Segment[],
  terms: readonly GlossaryMatch[],
  search: RegExp | null,
): Run[] {
  let text = '';
  const sized = segments.flatMap((segment) => {
    const start = text.length;
    text += segment.text;
    return segment.sized ? [{ start, end: text.length }] : [];
  });
  const matches = search ? [...text.matchAll(search)] : [];
  const found = matches.map((match) => ({ start: match.index, end: match.index + match[0].length }));
  const edges = [...sized, ...terms, ...found].flatMap(({ start, end }) => [start, end]);
  const cuts = [...new Set([0, ...edges, text.length])].sort((a, b) => a - b);
  return cuts.slice(0, -1).map((start, index) => ({
    start,
    text: text.slice(start, cuts[index + 1]),
    sized: Boolean(covering(sized, start)),
    term: covering(terms, start),
    found: Boolean(covering(found, start)),
  }));
}

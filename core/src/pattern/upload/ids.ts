import { diffArrays } from 'diff';
import type { Line } from '../types';

/** The share of its words that a line must keep to count as lightly edited. */
const MIN_SIMILARITY = 0.55;
/** How many of the replaced lines each new line is compared with. */
const WINDOW = 25;
/** Past this many added and removed lines, a text is matched by likeness alone, which bounds the time taken. */
const MAX_EDITS = 1500;

interface Hunk {
  old: Line[];
  /** Indexes into the new texts. */
  fresh: number[];
}

const wordsOf = (text: string) => new Set(text.toLowerCase().match(/[a-z]+\d*|\d+/g));

function similarity(a: Set<string>, b: Set<string>): number {
  let shared = 0;
  for (const word of a) if (b.has(word)) shared += 1;
  return (2 * shared) / Math.max(1, a.size + b.size);
}

/** Gives unchanged lines their ids, and returns the stretches that differ. */
function matchUnchanged(
  texts: readonly string[],
  previous: readonly Line[],
  ids: Map<number, string>,
): Hunk[] {
  const changes = diffArrays(
    previous.map(({ text }) => text),
    [...texts],
    { maxEditLength: MAX_EDITS },
  );
  if (!changes) return [{ old: [...previous], fresh: texts.map((_, index) => index) }];
  let hunk: Hunk = { old: [], fresh: [] };
  const hunks = [hunk];
  let oldAt = 0;
  let newAt = 0;
  for (const { added, removed, count } of changes) {
    const old = added ? [] : previous.slice(oldAt, oldAt + count);
    if (added) hunk.fresh.push(...Array.from({ length: count }, (_, step) => newAt + step));
    else if (removed) hunk.old.push(...old);
    else {
      old.forEach(({ id }, step) => ids.set(newAt + step, id));
      hunk = { old: [], fresh: [] };
      hunks.push(hunk);
    }
    oldAt += old.length;
    if (!removed) newAt += count;
  }
  return hunks;
}

/** A line that was moved keeps its id, unless its text is common enough to be mistaken for another's. */
function matchMoved(
  texts: readonly string[],
  previous: readonly Line[],
  hunks: Hunk[],
  ids: Map<number, string>,
) {
  const counts = new Map<string, number>();
  for (const text of [...texts, ...previous.map((line) => line.text)])
    counts.set(text, (counts.get(text) ?? 0) + 1);
  const left = new Map(hunks.flatMap(({ old }) => old.map(({ id, text }) => [text, id] as const)));
  for (const index of hunks.flatMap(({ fresh }) => fresh)) {
    const text = texts[index] ?? '';
    const id = left.get(text);
    if (id !== undefined && counts.get(text) === 2) ids.set(index, id);
  }
}

/** Pairs the most alike lines first, so that an added line cannot take the id of its edited neighbour. */
function matchEdited(
  texts: readonly string[],
  { old, fresh }: Hunk,
  ids: Map<number, string>,
  taken: Set<string>,
) {
  const oldWords = old.map(({ text }) => wordsOf(text));
  const pairs = fresh.flatMap((index, position) => {
    const words = wordsOf(texts[index] ?? '');
    const centre = Math.floor((position * old.length) / fresh.length);
    const from = Math.max(0, centre - WINDOW);
    return old.slice(from, centre + WINDOW).flatMap(({ id }, step) => {
      const score = similarity(words, oldWords[from + step] as Set<string>);
      return score >= MIN_SIMILARITY ? { index, id, score, distance: Math.abs(from + step - centre) } : [];
    });
  });
  for (const { index, id } of pairs.sort((a, b) => b.score - a.score || a.distance - b.distance)) {
    if (ids.has(index) || taken.has(id)) continue;
    ids.set(index, id);
    taken.add(id);
  }
}

/**
 * Gives ids to a pattern's lines. Those that a correction leaves unchanged or edits lightly keep theirs.
 * `newId` must never return an id that the pattern has had, in any version.
 */
export function assignLineIds(
  texts: readonly string[],
  previous: readonly Line[],
  newId: () => string,
): Line[] {
  const ids = new Map<number, string>();
  const hunks = matchUnchanged(texts, previous, ids);
  matchMoved(texts, previous, hunks, ids);
  const taken = new Set(ids.values());
  for (const hunk of hunks) matchEdited(texts, hunk, ids, taken);
  return texts.map((text, index) => ({ id: ids.get(index) ?? newId(), text }));
}

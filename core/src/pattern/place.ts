import { MAX_PLACE_LENGTH } from '../project/limits';
import type { Block } from './plan';
import type { Place, Reading } from './types';

/** Leaves room for owed rows. */
const MAX_LENGTH = MAX_PLACE_LENGTH - 12;
const NEIGHBOURS = 3;

/** Rows worked in a held block before "Move on": line id, piece and count. */
export type Visit = [lineId: string, piece: number, rows: number];

/** A place, resolved against one reading. */
export interface Position {
  block: number;
  /** Which of a "make 2" is in hand, from 0. */
  piece: number;
  offset: number;
  /** Oldest first. */
  visits: Visit[];
  displaced: boolean;
}

/** `ids` holds the block's line and then the lines above it, which stand in if a correction removes it. */
type Saved = [ids: string[], index: number, part: number, piece: number, offset: number, visits: Visit[]];

const END = -1;

export const blockAt = (reading: Reading, index: number) => reading.plan.blocks[index] as Block;

export const isEnd = (reading: Reading, index: number) => index === reading.plan.blocks.length - 1;

export function savePlace(reading: Reading, { block, piece, offset, visits }: Position): Place {
  if (block === 0 && piece === 0 && offset === 0) return null;
  const { line } = blockAt(reading, block);
  const atEnd = isEnd(reading, block);
  const lines = atEnd ? [] : reading.lines.slice(Math.max(0, line - NEIGHBOURS), line + 1);
  const ids = lines.map(({ id }) => id).reverse();
  const part = reading.plan.blocksByLine.get(line)?.indexOf(block) ?? 0;
  for (let dropped = 0; ; dropped += 1) {
    const saved: Saved = [ids, atEnd ? END : line, part, piece, offset, visits.slice(dropped)];
    const text = JSON.stringify(saved);
    if (text.length <= MAX_LENGTH || dropped >= visits.length) return text;
  }
}

/** Rows counted while the text was not at hand are owed to a place, and written before it: "3:[…]". */
export function splitOwedRows(saved: Place): { place: Place; owed: number } {
  const [prefix = '', owed = 0] = /^(-?\d{1,9}):/.exec(saved ?? '') ?? [];
  return { place: saved?.slice(prefix.length) || null, owed: Number(owed) };
}

export function oweRows(saved: Place, rows: number): Place {
  const { place, owed } = splitOwedRows(saved);
  const total = owed + rows;
  return total === 0 ? place : `${total}:${place ?? ''}`;
}

const isCount = (value: unknown) => Number.isSafeInteger(value) && (value as number) >= 0;

const isVisit = (value: unknown) =>
  Array.isArray(value) && typeof value[0] === 'string' && isCount(value[1]) && isCount(value[2]);

function parse(place: string): Saved | null {
  try {
    const [ids, index, part, piece, offset, visits] = JSON.parse(place) as Saved;
    const valid =
      ids.every((id) => typeof id === 'string') &&
      (index === END || isCount(index)) &&
      [part, piece, offset].every(isCount) &&
      visits.every(isVisit);
    return valid ? [ids, index, part, piece, offset, visits] : null;
  } catch {
    return null;
  }
}

/** The first block that is worked at or after a line. */
export function blockFromLine(reading: Reading, index: number): number {
  for (let line = index; line < reading.lines.length; line += 1) {
    const block = reading.plan.blocksByLine.get(line)?.[0];
    if (block !== undefined) return block;
  }
  return reading.plan.blocks.length - 1;
}

function blockUpToLine(reading: Reading, index: number): number {
  for (let line = Math.min(index, reading.lines.length - 1); line >= 0; line -= 1) {
    const block = reading.plan.blocksByLine.get(line)?.[0];
    if (block !== undefined) return block;
  }
  return 0;
}

/** Finds a saved place again, also in another size or a corrected text. An unreadable one is the start. */
export function loadPlace(reading: Reading, place: Place): Position {
  const saved = place === null ? null : parse(place);
  if (!saved) return { block: 0, piece: 0, offset: 0, visits: [], displaced: false };
  const [ids, index, part, piece, offset, visits] = saved;
  const at = (block: number, rows: number, displaced = false): Position => {
    const { length, piece: made } = blockAt(reading, block);
    return {
      block,
      piece: Math.min(piece, (made?.count ?? 1) - 1),
      offset: Math.min(rows, length - 1),
      visits,
      displaced,
    };
  };
  if (index === END) return at(reading.plan.blocks.length - 1, offset);

  const [own, ...above] = ids.map((id) => reading.indexById.get(id));
  if (own === undefined) {
    const nearest = above.find((line) => line !== undefined) ?? index - ids.length;
    return at(blockUpToLine(reading, nearest), 0, true);
  }
  const parts = reading.plan.blocksByLine.get(own);
  const block = parts?.[Math.min(part, parts.length - 1)];
  if (block !== undefined) return at(block, offset);

  // This size has no rows on that line. If they ended the first sleeve, the second comes next.
  const next = blockFromLine(reading, own);
  const made = reading.plan.blocks[next - 1]?.piece;
  const pieceLeft = made?.last === next - 1 && own < made.endLine && piece + 1 < made.count;
  if (pieceLeft) return { ...at(made.first, 0), piece: piece + 1 };
  return made?.last === next - 1 ? { ...at(next, 0), piece: 0 } : at(next, 0);
}

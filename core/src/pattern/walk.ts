import { blockAt, blockFromLine, isEnd, loadPlace, savePlace, type Position } from './place';
import { isOpen, writtenRow } from './plan';
import type { Place, Reading } from './types';

/** A repeat longer than this is not searched for the highlighted line. */
const MAX_CYCLE_SEARCH = 500;

/** The first row after the block that `at` is in. */
export function followingBlock(reading: Reading, at: Position): Position {
  const { piece } = blockAt(reading, at.block);
  if (piece?.last !== at.block) return { ...at, block: at.block + 1, offset: 0 };
  return at.piece + 1 < piece.count
    ? { ...at, block: piece.first, piece: at.piece + 1, offset: 0 }
    : { ...at, block: at.block + 1, piece: 0, offset: 0 };
}

/** The block worked before the one that `at` is in, or null at the start. */
export function precedingBlock(reading: Reading, at: Position): Position | null {
  const { piece } = blockAt(reading, at.block);
  if (piece && piece.first !== at.block) return { ...at, block: at.block - 1 };
  if (piece && at.piece > 0) return { ...at, block: piece.last, piece: at.piece - 1 };
  if (at.block === 0) return null;
  const count = blockAt(reading, at.block - 1).piece?.count ?? 1;
  return { ...at, block: at.block - 1, piece: count - 1 };
}

export function forward(reading: Reading, from: Position, rows: number): Position {
  let at = from;
  let rest = at.offset + rows;
  while (rest >= blockAt(reading, at.block).length) {
    rest -= blockAt(reading, at.block).length;
    at = followingBlock(reading, at);
  }
  return { ...at, offset: rest };
}

const lineIdAt = (reading: Reading, at: Position) => reading.lines[blockAt(reading, at.block).line]?.id ?? '';

/** Goes to just past a block's last row. For a held block, that is where the maker left it. */
function reenter(reading: Reading, at: Position): Position {
  const block = blockAt(reading, at.block);
  if (!isOpen(block)) return { ...at, offset: block.length };
  const lineId = lineIdAt(reading, at);
  const visit = at.visits.find(([id, piece]) => id === lineId && piece === at.piece);
  return { ...at, offset: visit?.[2] ?? 0, visits: at.visits.filter((other) => other !== visit) };
}

/** The place after `rows` more rows. On a held line and past the end, they are counted there. */
export function advance(reading: Reading, place: Place, rows = 1): Place {
  return savePlace(reading, forward(reading, loadPlace(reading, place), rows));
}

/** The place `rows` rows ago: the inverse of `advance`, also back through "Move on". */
export function retreat(reading: Reading, place: Place, rows = 1): Place {
  let at = loadPlace(reading, place);
  let rest = rows;
  while (rest > at.offset) {
    rest -= at.offset;
    const earlier = precedingBlock(reading, at);
    if (!earlier) return null;
    at = reenter(reading, earlier);
  }
  return savePlace(reading, { ...at, offset: at.offset - rest });
}

/** Leaves an open repeat or a line that was not understood. Anywhere else it changes nothing. */
export function moveOn(reading: Reading, place: Place): Place {
  const at = loadPlace(reading, place);
  if (!isOpen(blockAt(reading, at.block)) || isEnd(reading, at.block)) return place;
  const lineId = lineIdAt(reading, at);
  const visits = at.visits.filter(([id, piece]) => id !== lineId || piece !== at.piece);
  if (at.offset > 0) visits.push([lineId, at.piece, at.offset]);
  return savePlace(reading, followingBlock(reading, { ...at, visits }));
}

/** The offset at which the current pass of a repeat works `line`, if it does. */
function offsetInPass(reading: Reading, at: Position, line: number): number | null {
  const block = blockAt(reading, at.block);
  if (writtenRow({ block, offset: at.offset }).block.line === line) return at.offset;
  if (!block.cycle || block.cycle.length > MAX_CYCLE_SEARCH) return null;
  const first = at.offset - (at.offset % block.cycle.length);
  for (let offset = first; offset < Math.min(first + block.cycle.length, block.length); offset += 1) {
    if (writtenRow({ block, offset }).block.line === line) return offset;
  }
  return null;
}

/**
 * The place for a highlighter moved to a line: its first row, or the next row if it has none. Given the
 * place that the maker comes `from`, it stays in the same pass of a repeat and on the same sleeve.
 */
export function placeAtLine(reading: Reading, lineId: string, from: Place = null): Place {
  const line = reading.indexById.get(lineId);
  if (line === undefined) return from;
  const at = loadPlace(reading, from);
  const current = blockAt(reading, at.block);
  const offset = current.line === line ? at.offset : offsetInPass(reading, at, line);
  if (offset !== null) return savePlace(reading, { ...at, offset });
  const block = blockFromLine(reading, line);
  const piece = blockAt(reading, block).piece === current.piece ? at.piece : 0;
  return savePlace(reading, { ...at, block, piece, offset: 0 });
}

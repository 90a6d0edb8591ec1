import { blockAt, isEnd, loadPlace, type Position } from './place';
import { isOpen, rowInCycle, writtenRow, type Block, type Row } from './plan';
import type { Place, Reading, ReadLine, Side, Step } from './types';
import { followingBlock, forward, precedingBlock } from './walk';

function rowName({ block, offset }: Row): string | null {
  if (block.number !== null) return `${block.unit} ${block.number + offset}`;
  if (block.length === 1 && block.name) return block.name;
  if (block.unit === null) return null;
  if (block.length === 1) return `Next ${block.unit.toLowerCase()}`;
  const name = `${block.unit} ${offset + 1}`;
  return isOpen(block) ? name : `${name} of ${block.length}`;
}

/** "Row 3", "repeat 4 of 5". A numbered repeat ("Rows 9–40: repeat Rows 1–8") leads with its own number. */
function rowLabel({ block, offset }: Row): (string | null)[] {
  const { cycle } = block;
  const repeated = cycle && rowInCycle(cycle, offset);
  if (!cycle || !repeated) return [rowName({ block, offset })];
  const source = rowName(repeated.block.number === null ? writtenRow(repeated) : repeated);
  const own = block.number === null && block.name === null ? null : rowName({ block, offset });
  const pass = cycle.passesBefore + Math.floor(offset / cycle.length) + 1;
  const passes = cycle.passesBefore + Math.ceil(block.length / cycle.length);
  const progress = isOpen(block) ? `repeat ${pass}` : `repeat ${pass} of ${passes}`;
  if (own === null) return [source, passes > 1 ? progress : null];
  return [own, source && `as ${source}`, block.length > cycle.length && cycle.length > 1 ? progress : null];
}

function labelAt(reading: Reading, at: Position): string[] {
  const block = blockAt(reading, at.block);
  const { piece, section } = block;
  const parts = [
    piece && `${piece.title} ${at.piece + 1} of ${piece.count}`,
    section,
    ...rowLabel({ block, offset: at.offset }),
  ];
  return parts.filter((part): part is string => Boolean(part));
}

function sideAt({ block, offset }: Row): Side | null {
  if (block.side === null || offset % 2 === 0) return block.side;
  if (block.unit !== 'Row') return null;
  return block.side === 'RS' ? 'WS' : 'RS';
}

/** A count belongs to the last row of its line. Shaping rows give another count each time they repeat. */
const countAt = ({ block, offset }: Row) => (offset === block.length - 1 ? block.stitchCount : null);

function endedBefore(reading: Reading, at: Position): Step['ended'] {
  if (isEnd(reading, at.block)) return 'pattern';
  const earlier = at.offset === 0 ? precedingBlock(reading, at) : null;
  if (!earlier) return null;
  const block = blockAt(reading, earlier.block);
  if (block.piece?.last === earlier.block) return 'piece';
  const isRepeat = block.cycle && (block.number === null || block.cycle.length > 1);
  return isRepeat && !isOpen(block) && block.length > 1 ? 'repeat' : null;
}

function lineAt(reading: Reading, at: Position): ReadLine | null {
  const { block } = writtenRow({ block: blockAt(reading, at.block), offset: at.offset });
  return reading.lines[block.line] ?? null;
}

function nextAfter(reading: Reading, at: Position): Step['next'] {
  if (isEnd(reading, at.block)) return null;
  const block = blockAt(reading, at.block);
  const next = isOpen(block) && !block.cycle ? followingBlock(reading, at) : forward(reading, at, 1);
  const line = lineAt(reading, next);
  return line && { label: labelAt(reading, next), line };
}

/** Lines between the rows of a repeat come up on every pass. Those above its first row do not. */
function linesWithinRepeat(row: Row): number[] {
  const lines: number[] = [];
  let { block, offset } = row;
  while (block.cycle) {
    const repeated = rowInCycle(block.cycle, offset);
    if (!repeated) break;
    const startsPass = offset % block.cycle.length === 0;
    if (startsPass && offset > 0) lines.push(...block.cycle.between);
    if (!startsPass && repeated.offset === 0) lines.push(...repeated.block.before);
    ({ block, offset } = repeated);
  }
  return lines;
}

/** A piece's closing lines ("Bind off") come up after each piece, not only after the last. */
function linesBefore(reading: Reading, at: Position): number[] {
  if (at.offset > 0 && !isEnd(reading, at.block)) return [];
  const earlier = precedingBlock(reading, at);
  const finished = earlier && blockAt(reading, earlier.block).piece;
  const closing = earlier && finished?.last === earlier.block ? finished.closing : [];
  const { piece, before } = blockAt(reading, at.block);
  const opening = piece?.first === at.block && at.piece === 0 ? piece.opening : [];
  return [...closing, ...opening, ...before];
}

function holdOf(block: Block): Step['hold'] {
  if (!isOpen(block)) return null;
  return block.unclear ? 'unclear' : 'open';
}

/** What the counter shows at a place. */
export function stepAt(reading: Reading, place: Place): Step {
  const at = loadPlace(reading, place);
  const block = blockAt(reading, at.block);
  const row = { block, offset: at.offset };
  const lines = (indexes: readonly number[]) => indexes.flatMap((index) => reading.lines[index] ?? []);
  return {
    label: labelAt(reading, at),
    line: lineAt(reading, at),
    repeatLine: writtenRow(row).block.line === block.line ? null : (reading.lines[block.line] ?? null),
    side: sideAt(row) ?? (block.cycle && block.cycle.length % 2 === 0 ? sideAt(writtenRow(row)) : null),
    stitchCount: countAt(row),
    before: lines([...linesBefore(reading, at), ...linesWithinRepeat(row)]),
    alongside: lines(block.alongside),
    hold: isEnd(reading, at.block) ? null : holdOf(block),
    rowsDone: at.offset,
    ended: endedBefore(reading, at),
    next: nextAfter(reading, at),
    displaced: at.displaced,
  };
}

import type { Side } from './types';

/**
 * The rows of a pattern in the order worked. Repeats point at earlier rows and are never expanded, so a
 * plan grows with the text and not with the numbers in it.
 */
export interface Plan {
  /** The last block stands for the end of the pattern and has no line. */
  blocks: Block[];
  /** The blocks that each line lays out, by line index. "Rows 1, 3, 5" has three. */
  blocksByLine: Map<number, number[]>;
}

export type Unit = 'Row' | 'Rnd' | 'Pick';

/** Consecutive rows that come from one line. */
export interface Block {
  line: number;
  /** Infinity for a block that holds until "Move on". */
  length: number;
  /** Fixed rows that precede this block in the plan. */
  start: number;
  unclear: boolean;
  unit: Unit | null;
  /** The designer's number for the first row. */
  number: number | null;
  /** The label of an unnumbered row, such as "Set-up round". */
  name: string | null;
  side: Side | null;
  stitchCount: string | null;
  cycle: Cycle | null;
  section: string | null;
  piece: Piece | null;
  before: number[];
  alongside: readonly number[];
}

/** Rows that a block works again. */
export interface Cycle {
  /** Stretches of rows that are worked in turn. */
  spans: Span[];
  length: number;
  /** Passes that the rows already had where they were written out. */
  passesBefore: number;
  /** Lines that come up again between passes. */
  between: number[];
}

/** `length` rows of `blocks`, beginning with the row at position `start`. */
export interface Span {
  blocks: readonly Block[];
  start: number;
  length: number;
}

/** Blocks `first` to `last` are worked `count` times: "Sleeves (make 2)". */
export interface Piece {
  title: string;
  count: number;
  first: number;
  last: number;
  /** The first line that is no longer part of it. */
  endLine: number;
  /** Lines left over from the section above, which come up before the first piece only. */
  opening: number[];
  /** Lines that follow the piece's last row. */
  closing: number[];
}

export function newBlock(line: number, fields: Partial<Block>): Block {
  return {
    line,
    length: 1,
    start: 0,
    unclear: false,
    unit: null,
    number: null,
    name: null,
    side: null,
    stitchCount: null,
    cycle: null,
    section: null,
    piece: null,
    before: [],
    alongside: [],
    ...fields,
  };
}

export const isOpen = (block: Block) => block.length === Infinity;

/** The last item for which `reached` holds, in a list where it holds for a leading part. */
export function lastReached<T>(items: readonly T[], reached: (item: T) => boolean): T | undefined {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (reached(items[middle] as T)) low = middle + 1;
    else high = middle;
  }
  return items[low - 1];
}

export interface Row {
  block: Block;
  offset: number;
}

/** The row that a cycle works again at `offset`. It may itself belong to a repeat. */
export function rowInCycle(cycle: Cycle, offset: number): Row | null {
  let rest = offset % cycle.length;
  for (const span of cycle.spans) {
    if (rest < span.length) {
      const position = span.start + rest;
      const block = lastReached(span.blocks, ({ start }) => start <= position);
      return block ? { block, offset: position - block.start } : null;
    }
    rest -= span.length;
  }
  return null;
}

/** The row as it was first written out, through any depth of repeats. */
export function writtenRow(row: Row): Row {
  let current = row;
  while (current.block.cycle) {
    const earlier = rowInCycle(current.block.cycle, current.offset);
    if (!earlier) break;
    current = earlier;
  }
  return current;
}

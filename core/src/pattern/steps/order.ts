import type { Label } from './label';

/** A line with a numbered label, or one that fills the gaps between such lines. */
export interface RowLine {
  index: number;
  label: Label;
  /** The lines between this one and the row line above it. */
  before: number[];
}

export interface Stretch {
  line: RowLine;
  from: number | null;
  length: number;
  /** Rows that the line's label names before these. */
  offset: number;
}

/** Whether only every other row is written out. */
export function skipsAlternateRows(lines: RowLine[]): boolean {
  const ranges = lines.flatMap(({ label }) => label.ranges);
  const parity = (ranges[0]?.from ?? 0) % 2;
  return ranges.length > 1 && ranges.every(({ from, to }) => from === to && from % 2 === parity);
}

/**
 * Puts neighbouring row lines in the order worked: "Rows 1 and 3", "Rows 2 and 4" is 1, 2, 3, 4.
 * A line for "all WS rows" takes each single gap, and follows the last row unless `lastRow` forbids it.
 */
export function inWorkedOrder(lines: RowLine[], lastRow = Infinity): Stretch[] {
  const stretches: (Stretch & { from: number })[] = [];
  for (const line of lines) {
    let offset = 0;
    for (const { from, to } of line.label.ranges) {
      stretches.push({ line, from, length: to - from + 1, offset });
      offset += to - from + 1;
    }
  }
  const filler = lines.find(({ label }) => label.fillsTo !== null);
  if (stretches.length === 0) return lines.map((line) => ({ line, from: null, length: 1, offset: 0 }));
  if (filler || stretches.length > lines.length) stretches.sort((a, b) => a.from - b.from);
  if (!filler) return stretches;

  const fill = (from: number) => ({ line: filler, from, length: 1, offset: 0 });
  const ownStart = filler.label.ranges[0]?.from;
  const serves = (row: number) =>
    row <= (filler.label.fillsTo ?? 0) &&
    (ownStart === undefined || (row > ownStart && (row - ownStart) % 2 === 0));
  const ordered: Stretch[] = [];
  let next = 1;
  for (const stretch of stretches) {
    if (stretch.from === next + 1 && serves(next)) ordered.push(fill(next));
    ordered.push(stretch);
    next = stretch.from + stretch.length;
  }
  const leads = ordered[0]?.line === filler;
  const unused = !ordered.some(({ line }) => line === filler);
  const wanted = lastRow === Infinity ? !leads : next <= lastRow;
  if (unused || (wanted && serves(next))) ordered.push(fill(next));
  return ordered;
}

import { isOpen, lastReached, type Block, type Span, type Unit } from '../plan';
import type { Reference } from './reference';

/** Rows that are not worked back to back are gathered one by one, up to this many. */
const MAX_SCATTERED_ROWS = 64;

/** A section that numbers its rows afresh more often than this forgets the earliest ones. */
const MAX_SERIES = 8;

/** Numbered blocks, ascending, and the words of their first label: "set-up row 1". */
interface Series {
  label: string;
  blocks: Block[];
}

/** Blocks in order, and the means to find earlier rows among them. */
export class Track {
  readonly blocks: Block[] = [];
  /** Fixed rows so far. */
  length = 0;
  /** One for each time that this section's numbering began, the latest first. */
  private series: Series[] = [];
  /** How far back "the last N rows" may reach: to the last held block. */
  private floor = 0;
  /** Where the rows written out since the last heading or repeat begin. */
  private written = 0;
  private named = new Map<string, Block>();

  /** Numbered blocks since the numbering last began again. */
  get numbered(): Block[] {
    return this.series[0]?.blocks ?? [];
  }

  beginSection(): void {
    this.series = [];
    this.named = new Map();
    this.written = this.length;
  }

  add(block: Block, label = ''): void {
    block.start = this.length;
    this.blocks.push(block);
    if (isOpen(block)) {
      this.floor = this.written = this.length;
      return;
    }
    this.length += block.length;
    const name = /\b(inc|dec)/i.exec(label)?.[1] ?? block.name;
    if (name && block.length === 1) this.named.set(name.slice(0, 3).toLowerCase(), block);
    if (block.number === null) {
      if (block.name === null) this.written = this.length;
      return;
    }
    const last = this.numbered[this.numbered.length - 1];
    if (last && block.number >= (last.number ?? 0) + last.length) this.numbered.push(block);
    else
      this.series = [
        { label: label.toLowerCase(), blocks: [block] },
        ...this.series.slice(0, MAX_SERIES - 1),
      ];
  }

  /** The numbered blocks of this section whose labels carry a word, as "Heel row 1" does. */
  labelled(word: string): Block[] | undefined {
    return this.series.find(({ label }) => label.split(' ').includes(word))?.blocks;
  }

  /** The rows that a reference means, or null if they are not all here. */
  find(rows: Reference, numbered = this.latestIn(rows.unit)): Span[] | null {
    if (rows.by === 'name') {
      const block = this.named.get(rows.name.slice(0, 3).toLowerCase());
      return block ? [this.span(block.start, 1)] : null;
    }
    if (rows.by === 'position') {
      const count = rows.count || this.length - this.written;
      return count > 0 && this.length - count >= this.floor ? [this.span(this.length - count, count)] : null;
    }
    const spans: Span[] = [];
    for (const { from, to } of rows.ranges) {
      const found = this.findRange(from, to, numbered);
      if (!found) return null;
      spans.push(...found);
    }
    return spans.length > 0 ? spans : null;
  }

  /** Whether the spans are the very last rows worked, in order. */
  endsWith(spans: Span[]): boolean {
    let end = this.length;
    for (const { blocks, start, length } of [...spans].reverse()) {
      if (blocks !== this.blocks || start + length !== end) return false;
      end = start;
    }
    return end >= this.floor;
  }

  /** How often the spans have just been worked: once as written, or more if the last block repeated them. */
  passesOf(spans: Span[]): number {
    if (this.endsWith(spans)) return 1;
    const last = this.blocks[this.blocks.length - 1];
    const cycle = last?.cycle;
    const isSame = (span: Span, index: number) =>
      span.blocks === spans[index]?.blocks &&
      span.start === spans[index].start &&
      span.length === spans[index].length;
    if (cycle?.spans.length !== spans.length || !cycle.spans.every(isSame) || !last) return 0;
    return last.length % cycle.length === 0 ? cycle.passesBefore + last.length / cycle.length : 0;
  }

  /** Designers say "row" for a round, so the unit matters only where a section numbers both. */
  private latestIn(unit: Unit): Block[] {
    return this.series.find(({ blocks }) => blocks[0]?.unit === unit)?.blocks ?? this.numbered;
  }

  private span(start: number, length: number): Span {
    return { blocks: this.blocks, start, length };
  }

  private findRange(from: number, to: number, numbered: Block[]): Span[] | null {
    const positionOf = (row: number) => {
      const block = lastReached(numbered, ({ number }) => (number ?? 0) <= row);
      const offset = row - (block?.number ?? 0);
      return block && offset < block.length ? block.start + offset : NaN;
    };
    const start = positionOf(from);
    if (positionOf(to) - start === to - from) return [this.span(start, to - from + 1)];
    if (to - from >= MAX_SCATTERED_ROWS) return null;
    const positions = Array.from({ length: to - from + 1 }, (_, step) => positionOf(from + step));
    return positions.some(Number.isNaN) ? null : positions.map((position) => this.span(position, 1));
  }
}

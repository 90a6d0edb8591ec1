import { isOpen, lastReached, type Block, type Span } from '../plan';
import type { Reference } from './action';

/** Rows that are not worked back to back are gathered one by one, up to this many. */
const MAX_SCATTERED_ROWS = 64;

/** Blocks in order, and the means to find earlier rows among them. */
export class Track {
  readonly blocks: Block[] = [];
  /** Fixed rows so far. */
  length = 0;
  /** Numbered blocks since the numbering last began again, ascending. */
  numbered: Block[] = [];
  /** How far back "the last N rows" may reach: to the last held block. */
  private floor = 0;
  /** Where the rows written out since the last heading or repeat begin. */
  private written = 0;
  private named = new Map<string, Block>();

  beginSection(): void {
    this.numbered = [];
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
    if (last && block.number < (last.number ?? 0) + last.length) this.numbered = [];
    this.numbered.push(block);
  }

  /** The rows that a reference means, or null if they are not all here. */
  find(rows: Reference, numbered = this.numbered): Span[] | null {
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

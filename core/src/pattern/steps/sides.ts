import { isOpen, type Block } from '../plan';
import type { Side } from '../types';

/** After these, the next row may be on either side. */
const BREAKS_ALTERNATION =
  /\b(?:facing|(?:re)?join|break|cut|fasten|slide|do not turn|without turning|cast on)\b/i;
/** A line between rows may itself be a row that has no label. */
const MAY_BE_A_ROW = /\b(?:turn|across|to (?:the )?end|row)\b|^(?:knit|purl)\b/i;

/** Carries RS and WS on from a stated side, for as long as that is certain. */
export class Sides {
  private next: Side | null = null;

  forget(): void {
    this.next = null;
  }

  /** The side of a block's first row, given its text and that of the lines before it. */
  of(block: Block, text: string, before: string[]): Side | null {
    if (before.some((line) => BREAKS_ALTERNATION.test(line) || MAY_BE_A_ROW.test(line))) this.forget();
    const side = block.side ?? (block.unit === 'Row' ? this.next : null);
    const alternates = block.unit === 'Row' && !isOpen(block) && !BREAKS_ALTERNATION.test(text);
    const flipped = side === 'RS' ? 'WS' : 'RS';
    this.next = alternates && side ? (block.length % 2 === 0 ? side : flipped) : null;
    return side;
  }
}

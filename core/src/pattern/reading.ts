import { newBlock, type Block } from './plan';
import type { Line, Reading, ReadLine } from './types';

/** Reads a pattern for one of its `sizes`. With no size, or an unknown one, every size stays on show. */
export function readPattern(source: readonly Line[], sizes: readonly string[], size: string | null): Reading {
  const blocks: Block[] = [];
  let before: number[] = [];
  const lines = source.map(({ id, text }, index): ReadLine => {
    const label = /^(?:(row)|rnd|round) (\d+)/i.exec(text);
    if (label) {
      blocks.push(newBlock(index, { unit: label[1] ? 'Row' : 'Rnd', number: Number(label[2]), before }));
      before = [];
    } else before.push(index);
    const kind = label ? 'row' : 'note';
    return { id, index, written: text, text, segments: [{ text, sized: false }], kind, skipped: false };
  });
  const blocksByLine = new Map(blocks.map(({ line }, index) => [line, [index]]));
  blocks.push(newBlock(lines.length, { length: Infinity, before }));
  const indexById = new Map(lines.map(({ id, index }) => [id, index]));
  return { lines, sections: [], indexById, plan: { blocks, blocksByLine } };
}

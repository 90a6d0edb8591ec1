import { newBlock, type Block, type Piece, type Plan } from '../plan';
import type { LineKind } from '../types';
import { UNCLEAR, type Action } from './action';
import { isPartOf, singular, type Heading } from './heading';
import { rowsOf, tellsOfOtherRows, type Label } from './label';
import { inWorkedOrder, skipsAlternateRows, type RowLine } from './order';
import {
  cycleInLabelledRow,
  HELD,
  namedCycle,
  repeatBlock,
  shareOfCycle,
  type Surroundings,
} from './repeats';
import { readRowBody } from './rowBody';
import { Sides } from './sides';
import { Sources } from './sources';
import { readStitchCount } from './stitchCount';
import { Track } from './track';

const MAX_ALONGSIDE = 8;
const CHANGES_COLOR =
  /^(?:change|switch) (?:back )?to (?![^.]*(?:needle|hook|dpn|circular|\bmm\b))[^.,]{1,20}\.?$/i;

/** Takes a pattern's lines for one size in order, and lays out its rows. */
export class Planner {
  private readonly worked = new Track();
  private readonly definitions = new Track();
  private readonly sources = new Sources();
  private track = this.worked;
  private section: { title: string; line: number; firstBlock: number } | null = null;
  private piece: (Piece & { level: number; line: number }) | null = null;
  private rows: RowLine[] = [];
  private readonly rowStarts = new Set<number>();
  private fillers = 0;
  private pending: number[] = [];
  private alongside: readonly number[] = [];
  private readonly sides = new Sides();

  constructor(private readonly textOf: (line: number) => string) {}

  get started(): boolean {
    return this.worked.blocks.length > 0 || (this.rows.length > 0 && this.track === this.worked);
  }

  heading(line: number, { title, level, count }: Heading, definesStitches: boolean): void {
    this.endSection();
    const { piece } = this;
    if (
      piece &&
      (count > 1 || level < piece.level || (level === piece.level && !isPartOf(piece.title, title)))
    )
      this.endPiece(line);
    this.track = definesStitches ? this.definitions : this.worked;
    this.track.beginSection();
    this.section = { title, line, firstBlock: this.worked.blocks.length };
    if (definesStitches) return;
    if (count > 1) this.beginPiece(title, count, level, line);
    this.pending.push(line);
  }

  /** Leaves the stitch definitions, or a section about the pattern, where work begins with no heading. */
  resumeWork(): void {
    this.endSection();
    this.track = this.worked;
    this.track.beginSection();
    this.section = null;
  }

  /** A line that says only "Make 2." applies to the heading above it, if no rows lie between. */
  make(line: number, count: number, level: number): boolean {
    const { section } = this;
    if (!section || this.piece || this.rows.length > 0 || section.firstBlock < this.worked.blocks.length)
      return false;
    const own = this.pending.splice(Math.max(0, this.pending.lastIndexOf(section.line)));
    this.beginPiece(section.title, count, level, section.line);
    this.pending = [...own, line];
    return true;
  }

  note(line: number): void {
    if (this.track === this.worked) this.pending.push(line);
  }

  /** Shows a line beside the rows that follow, to the end of the section. */
  keepOnShow(line: number): void {
    this.flushRows();
    this.alongside = [...this.alongside.slice(1 - MAX_ALONGSIDE), line];
  }

  /** Such a line also bears on the instruction that it follows. */
  atTheSameTime(line: number): void {
    this.keepOnShow(line);
    const { blocks } = this.worked;
    const last = blocks[blocks.length - 1];
    const follows = last && blocks.length > (this.section?.firstBlock ?? 0) && this.pending.length === 0;
    if (follows && last.alongside.length < MAX_ALONGSIDE) last.alongside = [...last.alongside, line];
    else this.pending.push(line);
  }

  row(line: number, label: Label, undecided: boolean): LineKind {
    const first = label.ranges[0]?.from;
    // "Row 4:" straight after "Rows 1-6:" is one of those rows, not a seventh.
    const above = this.rows[this.rows.length - 1]?.label;
    if (
      first &&
      above?.unit === label.unit &&
      above.ranges.some(({ from, to }) => from < first && first <= to)
    )
      return this.action(line, UNCLEAR, false) ?? 'unclear';

    const request = readRowBody(label.body, rowsOf(label));
    if (request?.replaces) return this.action(line, request.action, undecided) ?? 'repeat';

    const fills = label.fillsTo !== null;
    if (label.length === 1 && (first !== undefined || fills)) {
      // Numbered rows can share their gaps with one "all WS rows" line, but not with two.
      const crowded = this.fillers + Number(fills) > 1 && (first !== undefined || this.rowStarts.size > 0);
      if (crowded || (first !== undefined && this.rowStarts.has(first))) this.flushRows();
      this.fillers += Number(fills);
      label.ranges.forEach(({ from }) => this.rowStarts.add(from));
      this.rows.push({ index: line, label, before: this.takePending() });
    } else {
      this.flushRows();
      const { unit, name, length, side, body } = label;
      const cycle = cycleInLabelledRow(body, this.surroundings);
      const stitchCount = readStitchCount(body);
      if (length > 0) this.add(line, { unit, name, length, side, cycle, stitchCount, number: first ?? null });
    }
    if (request && label.ranges.length < 2) this.action(line, request.action, undecided);
    return 'row';
  }

  /** Null if this size has no rows to work here. */
  action(line: number, action: Action, undecided: boolean): LineKind | null {
    const range = action.kind === 'repeat' && action.rows.by === 'number' ? action.rows.ranges : [];
    // "Work 6 rows" under "Odd rows:" and "Even rows:" may or may not include those two.
    const mayInclude = action.kind === 'work' && this.fillers > 0 && this.rowStarts.size === 0;
    this.flushRows(range[range.length - 1]?.to);
    if (this.track === this.definitions) return 'note';
    const text = this.textOf(line);
    const fields = this.blockFor(line, text, action);
    // With several sizes still on show, no number in the line can be trusted.
    const inDoubt = (undecided || mayInclude) && fields.length !== Infinity;
    if (fields.length === 0 && !inDoubt) return null;
    const block = this.add(line, inDoubt ? HELD : { ...fields, stitchCount: readStitchCount(text) });
    if (block.unclear) return 'unclear';
    return action.kind === 'repeat' ? 'repeat' : 'row';
  }

  finish(lineCount: number): Plan {
    this.endSection();
    this.endPiece(lineCount);
    const { blocks } = this.worked;
    const blocksByLine = new Map<number, number[]>();
    blocks.forEach(({ line }, index) => {
      const parts = blocksByLine.get(line);
      if (parts) parts.push(index);
      else blocksByLine.set(line, [index]);
    });
    this.worked.add(newBlock(lineCount, { length: Infinity, before: this.pending }));
    return { blocks, blocksByLine };
  }

  private get surroundings(): Surroundings {
    return { track: this.track, sources: this.sources, section: this.section?.title ?? null };
  }

  private blockFor(line: number, text: string, action: Action): Partial<Block> {
    if (action.kind === 'unclear') return HELD;
    if (action.kind === 'repeat') return repeatBlock(line, text, action, this.surroundings);
    return {
      unit: action.unit,
      length: action.length,
      cycle: namedCycle(text, this.sources, this.definitions),
    };
  }

  private takePending(): number[] {
    const lines = this.pending;
    this.pending = [];
    return lines;
  }

  /** Where every other row is left out, a sentence beside them such as "Purl all WS rows." fills the gaps. */
  private fillFromNote({ label, before }: RowLine): void {
    if (this.fillers > 0) return;
    const index = [...before, ...this.pending].find((line) => tellsOfOtherRows(this.textOf(line)));
    if (index === undefined || !skipsAlternateRows(this.rows)) return;
    this.rows.push({
      index,
      before: [],
      label: { ...label, ranges: [], side: null, body: '', fillsTo: Infinity },
    });
    this.pending = this.pending.filter((line) => line !== index);
  }

  private flushRows(lastRow?: number): void {
    if (!this.rows[0]) return;
    this.fillFromNote(this.rows[0]);
    const stretches = inWorkedOrder(this.rows, lastRow);
    const lastStretches = new Map(stretches.map((stretch) => [stretch.line, stretch]));
    for (const stretch of stretches) {
      const { line, from: number, length, offset } = stretch;
      const { unit, name, side, body, ranges } = line.label;
      const stitchCount = lastStretches.get(line) === stretch ? readStitchCount(body) : null;
      let cycle = cycleInLabelledRow(body, this.surroundings);
      if (cycle && cycle.length > 1 && ranges.length > 1)
        cycle = length === 1 ? shareOfCycle(cycle, offset) : null;
      const fields = { unit, name: number === null ? name : null, number, length, side, cycle, stitchCount };
      this.add(line.index, fields, line.before);
      line.before = [];
    }
    this.rows = [];
    this.rowStarts.clear();
    this.fillers = 0;
  }

  private add(line: number, fields: Partial<Block>, lines = this.takePending()): Block {
    const { section, piece, alongside } = this;
    // The label names the section and the piece, and "at the same time" lines have a place of their own.
    const before = lines.filter(
      (other) => other !== section?.line && other !== piece?.line && !alongside.includes(other),
    );
    const title = section && section.line !== piece?.line ? section.title : null;
    const block = Object.assign(newBlock(line, fields), { before, alongside, piece, section: title });
    // A stripe that ends "Change to MC. Repeat the last 6 rows" needs that change before every pass.
    if (block.cycle?.passesBefore)
      block.cycle.between = before.filter((other) => CHANGES_COLOR.test(this.textOf(other)));
    const text = this.textOf(line);
    block.side = this.sides.of(block, text, before.map(this.textOf));
    this.track.add(block, text.slice(0, Math.max(0, text.indexOf(':'))));
    return block;
  }

  private endSection(): void {
    this.flushRows();
    this.sources.remember(this.section?.title ?? null, this.track);
    // A line that has had no rows to stand beside is meant for those under the next heading.
    const waiting = new Set(this.alongside.length > 0 ? this.pending.slice(-MAX_ALONGSIDE) : []);
    this.alongside = this.alongside.filter((line) => waiting.has(line));
    this.sides.forget();
  }

  private beginPiece(title: string, count: number, level: number, line: number): void {
    const first = this.worked.blocks.length;
    const opening = this.takePending();
    this.piece = {
      title: singular(title),
      count,
      first,
      last: first,
      endLine: line,
      opening,
      closing: [],
      level,
      line,
    };
  }

  private endPiece(endLine: number): void {
    const { piece } = this;
    if (!piece) return;
    this.piece = null;
    piece.endLine = endLine;
    piece.last = this.worked.blocks.length - 1;
    if (piece.last >= piece.first) piece.closing = this.takePending();
    else {
      for (const line of this.pending) piece.opening.push(line);
      this.pending = piece.opening;
    }
  }
}

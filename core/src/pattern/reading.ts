import { sizeIndex, sizeLine, type SizedLine } from './line';
import { plainLine } from './markup';
import type { Plan } from './plan';
import { joinSegments } from './sizes/resolve';
import { readAction } from './steps/action';
import { purposeOf, readHeading, readMake, type Heading, type Purpose } from './steps/heading';
import { readLabel, type Label } from './steps/label';
import { Planner } from './steps/planner';
import type { Line, LineKind, Reading, ReadLine, Section } from './types';
import { DASH, ROW_WORD } from './words';

const SAME_TIME = /\b(?:at (?:the )?same time|simultaneously|meanwhile)\b/i;
const OPENS_WITH_SAME_TIME =
  /^\W{0,3}(?:(?:and|but|note|also)\W{1,2})?(?:at (?:the )?same time|simultaneously|meanwhile)\b/i;
const BEGINS_WORK = /\b(?:cast on|CO) \d|^(?:with [^.]{1,40}, )?(?:ch|chain) \d/i;
const SEVERAL_STEPS = /[,;] (?!\d)|\. [A-Z]|\b(?:and|then)\b/;
const NO_ROW_FOR_SIZE = new RegExp(`^${ROW_WORD} ${DASH}(?: ?\\([^()]{1,20}\\))?:`, 'i');
const SECOND_LABEL = new RegExp(`[.;] ${ROW_WORD} \\d{1,4}(?: ?\\([^()]{1,20}\\))?:`, 'i');
const DAMAGED_LABEL = new RegExp(`^${ROW_WORD} ?\\d[^a-z:]{0,80}:`, 'i');

interface Entry {
  line: ReadLine;
  sized: SizedLine;
  /** The text after any words that restrict it to some sizes. */
  body: string;
  label: Label | null;
  heading: Heading | null;
}

/** Resolves each line's sizes and marks the passages that are for other sizes. */
function readEntries(source: readonly Line[], sizes: readonly string[], size: number): Entry[] {
  // A passage lasts to the next such line, or to a heading that is not beneath the one it began with.
  let passage: { sizes: number[]; level: number; empty: boolean } | null = null;
  return source.map(({ id, text: raw }, index) => {
    const { text: written, markedLevel } = plainLine(raw);
    let sized = sizeLine(written, sizes, size, passage?.sizes);
    const { scope } = sized;
    let text = joinSegments(sized.segments);
    const body = text.slice(scope?.end ?? 0).trim();
    const label = readLabel(body);
    const heading =
      label?.body || scope?.end || (label && markedLevel === null) ? null : readHeading(body, markedLevel);

    if (scope?.alone || (scope && heading)) {
      passage = scope.sizes && {
        sizes: scope.sizes,
        level: heading?.level ?? markedLevel ?? Infinity,
        empty: !heading,
      };
    } else if (scope?.sizes?.length === sizes.length) passage = null;
    else if (passage && heading && passage.empty)
      passage = { ...passage, level: Math.min(passage.level, heading.level), empty: false };
    else if (passage && heading && heading.level <= passage.level) {
      passage = null;
      sized = sizeLine(written, sizes, size);
      text = joinSegments(sized.segments);
    } else if (passage && written) passage.empty = false;

    const only = scope?.sizes ?? passage?.sizes;
    const skipped = size >= 0 && only !== undefined && !only.includes(size);
    const kind = heading ? 'heading' : label ? 'row' : 'note';
    const line: ReadLine = {
      id,
      index,
      written,
      text,
      segments: sized.segments,
      kind,
      skipped,
      misfits: sized.misfits,
    };
    return { line, sized, body, label: heading ? null : label, heading };
  });
}

/** The line's kind, or null if a 0 or a dash leaves this size nothing to do. */
function planInstruction(
  planner: Planner,
  { line, sized, body, label }: Entry,
  level: number,
): LineKind | null {
  const { index } = line;
  const hold = () => planner.action(index, { kind: 'unclear' }, false);
  if (sized.scope?.alone) return sized.scope.sizes ? 'note' : hold();
  if (NO_ROW_FOR_SIZE.test(body)) return null;
  if (label) {
    const labelUndecided =
      sized.undecided && /\d ?[([{] ?[\d-]/.test(body.slice(0, body.length - label.body.length));
    return labelUndecided || SECOND_LABEL.test(label.body)
      ? hold()
      : planner.row(index, label, sized.undecided);
  }
  if (DAMAGED_LABEL.test(body)) return hold();

  const make = readMake(body);
  if (make?.rest === '') return planner.make(index, make.count, level) ? 'note' : hold();
  const action = OPENS_WITH_SAME_TIME.test(body) ? null : readAction(body);
  const counted = action?.kind === 'repeat' && !/\. [A-Z]/.test(body);
  if (sized.zero && (counted || !SEVERAL_STEPS.test(body))) return null;
  if (SAME_TIME.test(body) && !action) {
    planner.atTheSameTime(index);
    return 'note';
  }
  const kind = action && planner.action(index, action, sized.undecided);
  if (kind && SAME_TIME.test(body)) planner.keepOnShow(index);
  if (kind) return kind;
  if (action && !SEVERAL_STEPS.test(body.replace(/\d and \d/g, ''))) return null;
  planner.note(index);
  return 'note';
}

/** With `lineByLine`, each instruction holds until "Move on". That serves a pattern with no rows to count. */
function planEntries(entries: Entry[], lineByLine: boolean): Plan {
  const planner = new Planner((index) => entries[index]?.body ?? '');
  let purpose: Purpose = 'work';
  let level = 1;
  let headed = !entries.some(({ heading }) => heading);
  for (const entry of entries) {
    const { line, heading, label, body } = entry;
    if (line.skipped || line.text === '') continue;
    if (heading) {
      purpose = purposeOf(heading.title, body, purpose, planner.started);
      level = heading.level;
      headed = true;
      planner.heading(line.index, heading, purpose !== 'work');
      continue;
    }
    if (purpose !== 'work' && (BEGINS_WORK.test(body) || (purpose === 'about' && label))) {
      purpose = 'work';
      planner.resumeWork();
    }
    if (purpose === 'about') continue;
    if (lineByLine && headed && !entry.sized.scope?.alone && readMake(body)?.rest !== '') {
      planner.action(line.index, { kind: 'work', unit: null, length: Infinity }, false);
      continue;
    }
    const kind = planInstruction(planner, entry, level);
    if (kind) line.kind = kind;
    else line.skipped = true;
  }
  return planner.finish(entries.length);
}

/** Reads a pattern for one of its `sizes`. With no size, or an unknown one, every size stays on show. */
export function readPattern(source: readonly Line[], sizes: readonly string[], size: string | null): Reading {
  const entries = readEntries(source, sizes, sizeIndex(sizes, size));
  const lines = entries.map(({ line }) => line);
  const sections = entries.flatMap(({ line, heading }): Section[] =>
    heading ? [{ title: heading.title, level: heading.level, lineId: line.id, index: line.index }] : [],
  );
  const plan = planEntries(entries, false);
  return {
    lines,
    sections,
    indexById: new Map(lines.map(({ id, index }) => [id, index])),
    plan: plan.blocks.length > 1 ? plan : planEntries(entries, true),
  };
}

import { isMislabelled } from './doubts';
import { readEntries, type Entry } from './entries';
import { sizeIndex } from './line';
import type { Plan } from './plan';
import { isSizeList } from './sizes/scope';
import { OPEN_WORK, readAction, UNCLEAR, type Action } from './steps/action';
import { statesTimes } from './steps/amount';
import { BEGINS_WORK, purposeOf, readMake, type Purpose } from './steps/heading';
import { Planner } from './steps/planner';
import type { Line, LineKind, Pausable, Reading, Section } from './types';
import { DASH, ROW_WORD } from './words';

const SAME_TIME = /\b(?:at (?:the )?same time|simultaneously|meanwhile)\b/i;
const OPENS_WITH_SAME_TIME =
  /^\W{0,3}(?:(?:and|but|note|also)\W{1,2})?(?:at (?:the )?same time|simultaneously|meanwhile)\b/i;
const DEFINES_STITCH =
  /^rep(?:eat)?\b[^.]{1,40} for (?!\d|an? )[^.\d]{1,40}\.?$|\b(?:form|set)s? (?:the )?(?:\S+ ){0,2}patt/i;
const SEVERAL_STEPS = new RegExp(
  `[,;&] (?!\\d)|\\. [A-Z]|\\b(?:and|then|until|(?:${ROW_WORD}|more|times) \\(?(?:while )?(?:in|de)c\\w*)\\b`,
);
const NO_ROW_FOR_SIZE = new RegExp(`^${ROW_WORD} ${DASH}(?: ?\\([^()]{1,20}\\))?:`, 'i');

const hasSeveralSteps = (text: string) => SEVERAL_STEPS.test(text.replace(/\d and \d/g, ''));

/** Whether a 0 or a dash in the line takes the whole of it away, and not just one of its steps. */
function isVoidedByZero(body: string, action: Action | null): boolean {
  if (action?.kind !== 'repeat' || action.times === 'open' || /\. [A-Z]/.test(body))
    return !hasSeveralSteps(body);
  return action.times.count === 0 || !statesTimes(action.rest) || !hasSeveralSteps(action.rest);
}

/** The line's kind, or null if a 0 or a dash leaves this size nothing to do. */
function planInstruction(
  planner: Planner,
  { line, sized, scope, body, label }: Entry,
  level: number,
): LineKind | null {
  const { index } = line;
  const hold = () => planner.action(index, UNCLEAR, false);
  if (scope?.alone) return scope.sizes ? 'note' : hold();
  if (NO_ROW_FOR_SIZE.test(body)) return null;
  if (label) return planner.row(index, label, sized.undecided);

  const make = readMake(body);
  if (make?.rest === '') return planner.make(index, make.count, level) ? 'note' : hold();
  const action = OPENS_WITH_SAME_TIME.test(body) ? null : readAction(body);
  if (sized.zero && isVoidedByZero(body, action)) return null;
  if (SAME_TIME.test(body) && !action) {
    planner.atTheSameTime(index);
    return 'note';
  }
  const kind = action && planner.action(index, action, sized.undecided);
  if (kind && SAME_TIME.test(body)) planner.keepOnShow(index);
  if (kind) return kind;
  if (action && !hasSeveralSteps(body)) return null;
  planner.note(index);
  return 'note';
}

/** Headings above the cast-on whose sections end "Repeat Rows 1-4 for pattern": they only define a stitch. */
function stitchDefinitions(entries: Entry[]): Set<Entry> {
  const castOn = entries.findIndex(({ body }) => BEGINS_WORK.test(body));
  const headings = new Set<Entry>();
  let opening: Entry | null = null;
  for (const [index, entry] of entries.slice(0, Math.max(0, castOn)).entries()) {
    if (entry.heading) opening = entry;
    else if (opening && entries[index + 1]?.heading && DEFINES_STITCH.test(entry.body)) headings.add(opening);
  }
  return headings;
}

/** With `lineByLine`, each instruction holds until "Move on". That serves a pattern with no rows to count. */
function* planEntries(entries: Entry[], sizes: readonly string[], lineByLine: boolean): Pausable<Plan> {
  const planner = new Planner((index) => entries[index]?.body ?? '');
  const definitions = stitchDefinitions(entries);
  let purpose: Purpose = 'work';
  let level = 1;
  let headed = !entries.some(({ heading }) => heading);
  for (const entry of entries) {
    yield;
    const { line, heading, label, body } = entry;
    if (line.skipped || line.text === '' || isSizeList(line.written, sizes)) continue;
    if (heading) {
      purpose = definitions.has(entry)
        ? 'stitches'
        : purposeOf(heading.title, body, purpose, planner.started);
      level = heading.level;
      headed = true;
      if (heading.unclear && purpose === 'work') line.kind = 'unclear';
      // A heading that holds, or runs into an instruction, stands just above its own line.
      planner.heading(line.kind === 'heading' ? line.index : line.index - 0.5, heading, purpose !== 'work');
      if (line.kind === 'heading') continue;
    }
    if (purpose !== 'work' && (BEGINS_WORK.test(body) || (purpose === 'about' && label))) {
      purpose = 'work';
      planner.resumeWork();
    }
    if (purpose === 'about') continue;
    if (lineByLine && headed && !entry.scope?.alone && readMake(body)?.rest !== '') {
      planner.action(line.index, OPEN_WORK, false);
      continue;
    }
    const kind =
      line.kind === 'unclear' || isMislabelled(entries, entry)
        ? planner.action(line.index, UNCLEAR, false)
        : planInstruction(planner, entry, level);
    if (kind) line.kind = kind;
    else line.skipped = true;
  }
  return planner.finish(entries.length);
}

/** Reads a pattern for one of its `sizes`. With no size, or an unknown one, every size stays on show. */
export function* beginReading(
  source: readonly Line[],
  sizes: readonly string[],
  size: string | null,
): Pausable<Reading> {
  const entries = yield* readEntries(source, sizes, sizeIndex(sizes, size));
  const lines = entries.map(({ line }) => line);
  const sections = entries.flatMap(({ line, heading }): Section[] =>
    heading ? [{ title: heading.title, level: heading.level, lineId: line.id, index: line.index }] : [],
  );
  const plan = yield* planEntries(entries, sizes, false);
  return {
    lines,
    sections,
    indexById: new Map(lines.map(({ id, index }) => [id, index])),
    plan: plan.blocks.length > 1 ? plan : yield* planEntries(entries, sizes, true),
  };
}

/** Reads a pattern with no pause. */
export function readPattern(source: readonly Line[], sizes: readonly string[], size: string | null): Reading {
  const work = beginReading(source, sizes, size);
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

import {
  clamp,
  MAX_COUNT,
  MAX_DYE_LOT_LENGTH,
  MAX_STEP,
  nameProblem,
  noteProblem,
  reminderProblem,
  snapTextSize,
} from './limits';
import type { ItemKind, Items, Settings, View } from './project';

// A device queues only what the server will take: numbers are brought into range, and bad text is refused.

type Patch = Partial<View & Settings>;

const whole = (value: number, min: number, max = MAX_COUNT) => clamp(Math.round(value) || min, min, max);
const rowsOrNone = (rows: number | null) => (rows === null ? null : whole(rows, 1));

function checked(typed: string, problemWith: (text: string) => string | undefined): string {
  // A NUL can come with pasted text, and the server cannot store it.
  const text = typed.replaceAll('\0', '');
  const problem = problemWith(text);
  if (problem) throw new Error(problem);
  return text.trim();
}

const dyeLotProblem = (lot: string) =>
  lot.length > MAX_DYE_LOT_LENGTH ? `Use ${MAX_DYE_LOT_LENGTH} characters or fewer.` : undefined;

export function tidyPatch(patch: Patch): Patch {
  const { name, textSize, readScroll, pdfPage, pdfZoom, pdfRuler, counterTarget, stepSize } = patch;
  return {
    ...patch,
    ...(name !== undefined && { name: checked(name, nameProblem) }),
    ...(textSize !== undefined && { textSize: snapTextSize(textSize) }),
    ...(readScroll !== undefined && { readScroll: Math.max(0, readScroll || 0) }),
    ...(pdfPage !== undefined && { pdfPage: whole(pdfPage, 1) }),
    ...(pdfZoom !== undefined && { pdfZoom: pdfZoom > 0 ? pdfZoom : 1 }),
    ...(typeof pdfRuler === 'number' && { pdfRuler: clamp(pdfRuler, 0, 1) }),
    ...(counterTarget !== undefined && { counterTarget: rowsOrNone(counterTarget) }),
    ...(stepSize !== undefined && { stepSize: whole(stepSize, 1, MAX_STEP) }),
  };
}

const TIDY_ITEM: { [Kind in ItemKind]: (item: Items[Kind]) => Items[Kind] } = {
  notes: (note) => ({ ...note, body: checked(note.body, noteProblem) }),
  counters: (counter) => ({
    ...counter,
    name: checked(counter.name, nameProblem),
    value: whole(counter.value, 0),
    wrapAt: rowsOrNone(counter.wrapAt),
  }),
  reminders: (reminder) => ({
    ...reminder,
    text: checked(reminder.text, reminderProblem),
    row: whole(reminder.row, 1),
    every: rowsOrNone(reminder.every),
  }),
  ticks: (tick) => ({ ...tick, dyeLot: checked(tick.dyeLot, dyeLotProblem) }),
};

export const tidyItem = <Kind extends ItemKind>(kind: Kind, item: Items[Kind]) => TIDY_ITEM[kind](item);

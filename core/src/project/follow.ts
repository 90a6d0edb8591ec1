import { oweRows, splitOwedRows } from '../pattern/place';
import { stepAt } from '../pattern/step';
import type { Place, Reading, ReadLine, Step } from '../pattern/types';
import { advance, moveOn, placeAtLine, retreat } from '../pattern/walk';
import { addRows, linePct } from './counter';
import type { Note, Position } from './project';

/** A pattern read for one size, and where the lines that corrections removed now lead. */
export type Guide = { reading: Reading; goneLines: Readonly<Record<string, string | null>> };

type Saved = Pick<Position, 'place' | 'highlightLineId'>;
type Moved = Omit<Position, 'counterValue'>;

/** A saved place, found in today's text. */
export type Spot = {
  place: Place;
  step: Step;
  /** The highlighted line. Until the maker moves, that is the first row. */
  line: ReadLine | null;
  /** A correction removed the maker's line, so this is the nearest one before it. */
  displaced: boolean;
};

/** The line with this id or, if a correction removed it, the nearest earlier one. */
export function findLine({ reading, goneLines }: Guide, lineId: string | null): ReadLine | null {
  if (lineId === null) return null;
  const index = reading.indexById.get(lineId) ?? reading.indexById.get(goneLines[lineId] ?? '');
  return reading.lines[index ?? 0] ?? null;
}

function spotAt(guide: Guide, saved: Saved): Spot {
  const { reading } = guide;
  const line = findLine(guide, saved.highlightLineId);
  const savedStep = stepAt(reading, saved.place);
  const lost = savedStep.displaced;
  // A client that knows only the highlighted line sends no place.
  const place =
    line && (lost || saved.place === null) ? placeAtLine(reading, line.id, saved.place) : saved.place;
  const step = place === saved.place ? savedStep : stepAt(reading, place);
  return {
    place,
    step,
    line: line ?? step.line,
    displaced: lost || (line !== null && line.id !== saved.highlightLineId),
  };
}

export function locate(guide: Guide, saved: Saved): Spot {
  const { place, owed } = splitOwedRows(saved.place);
  const left = { place, highlightLineId: saved.highlightLineId };
  const spot = spotAt(guide, left);
  if (owed === 0) return spot;
  return { ...spotAt(guide, { ...left, ...walked(guide, left, owed) }), displaced: spot.displaced };
}

/** The next line down or up that this size works, or null at either end. */
export function lineBeside(reading: Reading, from: ReadLine | null, direction: 1 | -1): ReadLine | null {
  for (let index = (from?.index ?? -1) + direction; ; index += direction) {
    const line = reading.lines[index];
    if (!line || (!line.skipped && line.text.trim())) return line ?? null;
  }
}

function moved(reading: Reading, place: Place, line: ReadLine | null | undefined): Moved {
  const highlightLineId = line?.id ?? null;
  return { place, highlightLineId, linePct: linePct(reading.lines, highlightLineId) };
}

const arrive = (reading: Reading, place: Place) =>
  moved(reading, place, stepAt(reading, place).line ?? reading.lines[reading.lines.length - 1]);

export const PATTERN_START: Moved = { place: null, highlightLineId: null, linePct: 0 };

/** The place `rows` rows on, or back if negative. With no guide, they are owed until there is one. */
export function walked(guide: Guide | undefined, from: Saved, rows: number): Partial<Moved> {
  if (rows === 0) return {};
  if (!guide) return { place: oweRows(from.place, rows) };
  const { reading } = guide;
  const { place } = locate(guide, from);
  return arrive(reading, rows > 0 ? advance(reading, place, rows) : retreat(reading, place, -rows));
}

/** Counts `rows` more, or fewer. `withPlace`, the place goes exactly as far as the count does. */
export function counted(
  from: Position,
  rows: number,
  guide: Guide | undefined,
  withPlace: boolean,
): Partial<Position> {
  const counterValue = addRows(from.counterValue, rows);
  return { counterValue, ...(withPlace && walked(guide, from, counterValue - from.counterValue)) };
}

export const movedOn = (guide: Guide, from: Saved): Moved =>
  arrive(guide.reading, moveOn(guide.reading, locate(guide, from).place));

/** Moving the highlighter moves the place and leaves the count. */
export const highlighted = (guide: Guide, from: Saved, line: ReadLine): Moved =>
  moved(guide.reading, placeAtLine(guide.reading, line.id, locate(guide, from).place), line);

/** Pinned notes by the id of the line that shows them. */
export function notesByLine(guide: Guide, notes: readonly Note[]): Map<string, Note[]> {
  const byLine = new Map<string, Note[]>();
  for (const note of notes) {
    const line = findLine(guide, note.lineId);
    if (line) byLine.set(line.id, [...(byLine.get(line.id) ?? []), note]);
  }
  return byLine;
}

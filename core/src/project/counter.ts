import { clamp, MAX_COUNT } from './limits';
import type { ExtraCounter, Project, Reminder } from './project';

/** The count after adding `rows`, which may be negative. It stops at 0. */
export const addRows = (count: number, rows: number) => clamp(count + rows, 0, MAX_COUNT);

/** How far down the pattern a line is, counting lines from 1. With no such line it is 0. */
export function linePct(lines: readonly { id: string }[], lineId: string | null): number {
  const number = lines.findIndex((line) => line.id === lineId) + 1;
  return number && Math.round((number * 100) / lines.length);
}

export function progressPct(project: Pick<Project, 'counterValue' | 'counterTarget' | 'linePct'>): number {
  if (project.counterTarget === null) return project.linePct;
  return Math.min(100, Math.round((project.counterValue * 100) / project.counterTarget));
}

/**
 * What an extra counter shows. One that wraps at 8 runs from 1 to 8, so 27 is 3 in repeat 4.
 * A tied counter is worked out from the main count, so undo and sync can never part the two. When it
 * wraps, it names the row being worked, as the instruction beside it does.
 */
export function readExtraCounter({ value, tiedAt, wrapAt }: ExtraCounter, mainCount: number) {
  const total = tiedAt === null ? value : Math.max(0, mainCount - tiedAt);
  if (wrapAt === null) return { total, shown: total, repeat: null };
  const reached = tiedAt === null ? total : total + 1;
  const repeat = Math.max(1, Math.ceil(reached / wrapAt));
  return { total, shown: reached - (repeat - 1) * wrapAt, repeat };
}

/** The first row at or after `from` on which a reminder is due, or null when it has passed. */
export function nextReminderRow({ row, every }: Reminder, from: number): number | null {
  if (from <= row) return row;
  return every && row + Math.ceil((from - row) / every) * every;
}

/** The reminders for the rows being worked now, which are those that the next tap will complete. */
export function remindersDue(reminders: readonly Reminder[], completed: number, stepSize = 1): Reminder[] {
  return reminders.filter(
    (reminder) => (nextReminderRow(reminder, completed + 1) ?? Infinity) <= completed + stepSize,
  );
}

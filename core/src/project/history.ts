import type { CountConflict, Position, Project } from './project';

/** `take` adopts the losing count of a conflict. `sync` is a change that came from another device. */
export type CountAction = 'tap' | 'minus' | 'set' | 'reset' | 'move' | 'take' | 'sync';

/** `counterValue` is the count after the action. Undoing it goes back to `before`. */
export type CountEvent = { kind: CountAction; at: string; counterValue: number; before: Position };

export type HistoryEntry = CountEvent | (CountConflict & { kind: 'conflict' });

const HISTORY_LENGTH = 60;

/** Adds an event, newest first. A run of highlighter moves is one event, so it cannot push the taps out. */
export function remember(events: readonly CountEvent[], event: CountEvent): CountEvent[] {
  const [latest, ...earlier] = events;
  if (event.kind === 'move' && latest?.kind === 'move') return [{ ...latest, at: event.at }, ...earlier];
  return [event, ...events].slice(0, HISTORY_LENGTH);
}

/** A device's own events with the counts that lost a conflict, newest first. */
export function countHistory(events: readonly CountEvent[], conflicts: readonly CountConflict[]) {
  const lost = conflicts.map((conflict) => ({ ...conflict, kind: 'conflict' as const }));
  const entries: HistoryEntry[] = [...events, ...lost];
  return entries.sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
}

/** The losing count that the maker has yet to take or dismiss. */
export function openConflict(project: Project): CountConflict | undefined {
  const [latest] = project.conflicts;
  return latest?.id === project.dismissedConflictId ? undefined : latest;
}

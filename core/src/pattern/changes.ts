import type { Line } from './types';

export interface LineChanges {
  changed: { id: string; before: string; after: string }[];
  added: Line[];
  removed: Line[];
}

const textsById = (lines: readonly Line[]) => new Map(lines.map(({ id, text }) => [id, text]));

/** What a correction did. Lines are matched by id, which a line keeps through light edits. */
export function lineChanges(before: readonly Line[], after: readonly Line[]): LineChanges {
  const old = textsById(before);
  const current = textsById(after);
  return {
    changed: after.flatMap(({ id, text }) => {
      const was = old.get(id);
      return was === undefined || was === text ? [] : [{ id, before: was, after: text }];
    }),
    added: after.filter(({ id }) => !old.has(id)),
    removed: before.filter(({ id }) => !current.has(id)),
  };
}

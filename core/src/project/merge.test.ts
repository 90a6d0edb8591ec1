import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeEdits } from './merge';
import { blankProject } from './project';

const createdAt = new Date(0).toISOString();
const blank = blankProject({ id: 'p', patternId: 'sweater', name: 'Sweater', size: 'M', createdAt });

const count = (counterValue, writer, at, seen = []) => ({
  kind: 'fields',
  id: 'count',
  value: { counterValue },
  at,
  mark: [writer, 1],
  seen,
});
const note = (body, writer, at, seen = []) => ({
  kind: 'notes',
  id: 'n',
  value: body && { id: 'n', body, lineId: null, createdAt, updatedAt: createdAt },
  at,
  mark: [writer, 1],
  seen,
});
const check = (property) => fc.assert(property, { seed: 1 });

/** Edits by up to five writers that know nothing of each other, in two orders. */
const strangers = (make) =>
  fc
    .array(fc.nat(5), { minLength: 2, maxLength: 5 })
    .map((times) => times.map((at, index) => make(index, `w${index}`, at)))
    .chain((edits) => fc.tuple(fc.constant(edits), fc.shuffledSubarray(edits, { minLength: edits.length })));

test('an edit made in sight of a value replaces it, whatever the clocks say', () => {
  const merged = mergeEdits(blank, [count(60, 'phone', 900), count(52, 'tablet', 100, [['phone', 1]])]);
  expect(merged).toMatchObject({ counterValue: 52, conflicts: [], stamps: { count: { at: 900 } } });
});

test('of counts made apart the newest wins in any order, and the others are kept', () => {
  check(
    fc.property(strangers(count), ([edits, shuffled]) => {
      const newest = edits.reduce((best, edit) => (edit.at >= best.at ? edit : best));
      const { counterValue, conflicts } = mergeEdits(blank, shuffled);
      expect(counterValue).toBe(newest.value.counterValue);
      expect([counterValue, ...conflicts.map((lost) => lost.counterValue)].sort()).toEqual([...edits.keys()]);
    }),
  );
});

test('edits and a deletion of one note made apart keep every text, and not the note', () => {
  check(
    fc.property(
      strangers((index, writer, at) => note(index === 0 ? null : `Text ${index}`, writer, at)),
      ([edits, shuffled]) => {
        const { notes } = mergeEdits(blank, shuffled);
        expect(notes.map(({ body }) => body).sort()).toEqual(edits.flatMap(({ value }) => value?.body ?? []));
        expect(notes.map(({ id }) => id)).not.toContain('n');
      },
    ),
  );
});

test('merging edits again changes nothing', () => {
  const either = (index, writer, at) =>
    index % 2 ? count(index, writer, at) : note(`Text ${index}`, writer, at);
  check(
    fc.property(strangers(either), ([edits, shuffled]) => {
      const merged = mergeEdits(blank, edits);
      expect(mergeEdits(merged, shuffled)).toBe(merged);
    }),
  );
});

test('an edit that arrives after the one that replaced it is ignored', () => {
  const merged = mergeEdits(blank, [count(11, 'second-run', 100, [['first-run', 1]])]);
  expect(mergeEdits(merged, [count(10, 'first-run', 900)])).toBe(merged);
});

test('the same count or text from two devices is no conflict', () => {
  const merged = mergeEdits(blank, [
    count(5, 'a', 1),
    count(5, 'b', 2),
    note('Same', 'a', 1),
    note('Same', 'b', 2),
  ]);
  expect(merged).toMatchObject({ conflicts: [], notes: [{ id: 'n' }] });
});

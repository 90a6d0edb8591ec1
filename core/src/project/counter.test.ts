import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addRows, linePct, progressPct, readExtraCounter, remindersDue } from './counter';
import { parseWholeNumber, snapTextSize } from './limits';

test('the count stops at 0', () => {
  expect([addRows(0, -1), addRows(3, -8), addRows(9, 8)]).toEqual([0, 0, 17]);
});

test('progress is the count against the target, or else the highlighted line counted from 1', () => {
  const lines = ['a', 'b', 'c'].map((id) => ({ id }));
  expect([null, 'gone', 'a', 'c'].map((id) => linePct(lines, id))).toEqual([0, 0, 33, 100]);
  expect(linePct([], 'a')).toBe(0);
  const progress = (counterValue, counterTarget) => progressPct({ counterValue, counterTarget, linePct: 33 });
  expect([progress(29, 200), progress(500, 200), progress(500, null)]).toEqual([15, 100, 33]);
});

test('an extra counter wraps and keeps its total', () => {
  const tied = { id: 'c', name: 'Cable', value: 0, tiedAt: 10, wrapAt: 8 };
  expect(readExtraCounter(tied, 36)).toEqual({ total: 26, shown: 3, repeat: 4 });
  expect(readExtraCounter(tied, 17)).toEqual({ total: 7, shown: 8, repeat: 1 });
  expect(readExtraCounter(tied, 18)).toEqual({ total: 8, shown: 1, repeat: 2 });
  expect(readExtraCounter(tied, 4)).toEqual({ total: 0, shown: 1, repeat: 1 });
  expect(readExtraCounter({ ...tied, tiedAt: null, value: 8 }, 4)).toEqual({ total: 8, shown: 8, repeat: 1 });
  expect(readExtraCounter({ ...tied, tiedAt: null, wrapAt: null, value: 5 }, 37).shown).toBe(5);
});

test('a reminder is due on exactly the taps that work its rows, at any step size', () => {
  const small = (min) => fc.integer({ min, max: 40 });
  fc.assert(
    fc.property(small(1), fc.option(small(1)), small(0), small(1), (row, every, completed, step) => {
      const worked = Array.from({ length: step }, (_, index) => completed + 1 + index);
      const due = worked.some((at) => at === row || (every !== null && at > row && (at - row) % every === 0));
      expect(remindersDue([{ id: 'r', text: 'Increase', row, every }], completed, step)).toHaveLength(
        due ? 1 : 0,
      );
    }),
    { seed: 1 },
  );
});

test('text size runs from 12 to 32 in steps of 2', () => {
  expect([3, 12, 22.6, 23.2, 80].map(snapTextSize)).toEqual([12, 12, 22, 24, 32]);
});

test('a typed number is read as people write it, or refused', () => {
  const read = (typed) => parseWholeNumber(typed).value;
  expect([' 24 ', '007', '1,200', '1 200'].map(read)).toEqual([24, 7, 1200, 1200]);
  expect(['', '-1', '1.5', '1,2', '1e3', '12 rows', '1000000'].flatMap((typed) => read(typed) ?? [])).toEqual(
    [],
  );
  expect(parseWholeNumber('0', 1).problem).toBe('Enter a number from 1 to 999,999.');
});

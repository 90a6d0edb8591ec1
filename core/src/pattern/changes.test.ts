import { expect, test } from 'vitest';
import { lineChanges, survivingLineId } from './changes';

const line = (id, text = id) => ({ id, text });
const before = [line('a'), line('b'), line('c'), line('d')];
const after = [line('x'), line('b', 'edited'), line('d')];

test('lists what a correction changed, added and removed', () => {
  expect(lineChanges(before, after)).toEqual({
    changed: [{ id: 'b', before: 'b', after: 'edited' }],
    added: [line('x')],
    removed: [line('a'), line('c')],
  });
});

test('a line that is gone gives way to the nearest earlier one, or the first', () => {
  expect(['d', 'c', 'a'].map((id) => survivingLineId(before, after, id))).toEqual(['d', 'b', 'x']);
});

import { expect, test } from 'vitest';
import { lineChanges } from './changes';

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

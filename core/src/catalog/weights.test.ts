import { expect, test } from 'vitest';
import { parseWeight } from './weights';

test.each([
  ['DK', 'dk'],
  [' 8 Ply ', 'dk'],
  ['8–ply', 'dk'],
  ['3', 'dk'],
  ['Aran weight', 'worsted'],
  ['super fine', 'fingering'],
  ['fine', 'sport'],
  ['SUPER_CHUNKY', 'super-bulky'],
  ['0', 'lace'],
  ['', undefined],
  ['8', undefined],
  ['heavy', undefined],
  ['constructor', undefined],
])('"%s" is %s', (name, weight) => {
  expect(parseWeight(name)).toBe(weight);
});

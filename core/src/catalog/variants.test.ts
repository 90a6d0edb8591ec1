import { expect, test } from 'vitest';
import { wantedVariant } from './variants';

const yarn = {
  variants: [
    { colorName: 'Moss', colorFamily: 'green', stock: 9 },
    { colorName: 'Indigo', colorFamily: 'blue', stock: 0 },
    { colorName: 'Océan', colorFamily: 'blue', stock: 4 },
    { colorName: 'Pewter', colorFamily: 'grey', stock: 4 },
  ],
};

test.each([
  [['blue'], '', 'Océan'],
  [['blue'], 'indigo', 'Indigo'],
  [['blue'], 'moss', 'Océan'],
  [[], 'OCEAN wool', 'Océan'],
  [[], 'gray', 'Pewter'],
  [[], 'wool', undefined],
])('filter %j with search "%s" shows %s', (colorFamily, q, name) => {
  expect(wantedVariant(yarn, { colorFamily, q })?.colorName).toBe(name);
});

import { expect, test } from 'vitest';
import { readPattern } from '../pattern/reading';
import { firstLabel, unitOf } from './unit';

test.each([
  ['row', ['knitting'], 'row'],
  ['row', ['weaving'], 'pick'],
  ['row', ['spinning'], 'turn'],
  ['round', ['weaving'], 'round'],
  ['row', undefined, 'row'],
])('a %s in %s is a %s', (label, crafts, unit) => {
  expect(unitOf(label, crafts)).toBe(unit);
});

test.each([
  [['Rnd 1: Knit.', 'Work 4 rounds.'], 'round'],
  [['Rnd 1: Knit.', 'Row 1: Purl.'], 'row'],
  [['Soak the skein.'], 'row'],
])('%j starts by counting a %s', (texts, label) => {
  const lines = texts.map((text) => ({ id: text, text }));
  expect(firstLabel(readPattern(lines, ['M'], 'M'))).toBe(label);
});

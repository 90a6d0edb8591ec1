import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatSpare, formatYards, spareYarn, substituteUnits } from './yardage';

const yarn = (yardsPerUnit, gramsPerUnit = 100) => ({ yardsPerUnit, gramsPerUnit });
const need = (yards, units = 5, grams = null) => ({ yards, units, grams });

test.each([
  [900, '100 yd spare (11%)', false],
  [910, '90 yd spare (9%)', true],
  [1000, 'Nothing spare', true],
  [1020, '20 yd short', true],
])('five skeins of 200 yd against %i yd', (yards, text, isTight) => {
  const spare = spareYarn(need(yards), yarn(200));
  expect([formatSpare(spare), spare.isTight]).toEqual([text, isTight]);
});

test('exactly a tenth spare is enough', () => {
  expect(spareYarn(need(1000), yarn(220)).isTight).toBe(false);
});

test('spinning fibre is measured by weight, and yarn never is', () => {
  expect(spareYarn(need(null, 2, 150), yarn(null))).toMatchObject({ amount: 50, unit: 'g' });
  expect(substituteUnits(need(900, 5, 450), yarn(null))).toBeNull();
});

test('12 balls of 145 yd need 11 of 163 yd', () => {
  expect(substituteUnits(need(12 * 145), yarn(163))).toBe(11);
});

test('a substitute covers the length with no whole unit to spare', () => {
  const length = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(length, length, (yards, perUnit) => {
      const { amount } = spareYarn(need(yards, substituteUnits(need(yards), yarn(perUnit))), yarn(perUnit));
      return amount >= 0 && amount < perUnit;
    }),
    { seed: 1 },
  );
});

test('lengths show in metres too', () => {
  expect(formatYards(1680)).toBe('1,680 yd (1,536 m)');
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allocate, formatCents, sum } from './money';
import { holds } from './testing/carts';

test.each([
  [0, '$0.00'],
  [5, '$0.05'],
  [1250, '$12.50'],
  [123_456_789, '$1,234,567.89'],
  [-600, '−$6.00'],
])('writes %i cents as %s', (cents, text) => expect(formatCents(cents)).toBe(text));

test('gives odd cents to the largest remainders, the earlier line first on a tie', () => {
  expect(allocate(100, [1, 1, 1])).toEqual([34, 33, 33]);
  expect(allocate(600, [800, 5000, 500])).toEqual([76, 476, 48]);
});

test('shares add up exactly, and each is within a cent of its due', () => {
  const weights = fc.array(fc.nat(9_000_000_000), { minLength: 1 }).filter((all) => sum(all) > 0);
  holds(fc.nat(100_000_000), weights, (amount, parts) => {
    const shares = allocate(amount, parts);
    expect(sum(shares)).toBe(amount);
    shares.forEach((share, index) =>
      expect(Math.abs(share - (amount * parts[index]) / sum(parts))).toBeLessThan(1.001),
    );
  });
});

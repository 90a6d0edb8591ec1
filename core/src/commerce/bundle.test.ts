import { expect, test } from 'vitest';
import { bundleEntry } from './bundle';
import { addEntry, costOf, leavePatternOut, linesOf, maxQty, savingOf, variantEntry } from './cart';
import { anyBundle, catalogue, holds, kit } from './testing/carts';

const [pattern, moss] = catalogue();
const make = (choice) => bundleEntry(kit, catalogue(), choice);
const contents = (entry) =>
  linesOf(entry).map(({ variantId, qty, totalCents }) => [variantId, qty, totalCents]);

test('takes quantities from the size table and the price from the size', () => {
  expect(contents(make({ size: 'M' }))).toEqual([
    ['sweater-digital', 1, 724],
    ['wool-moss', 5, 4524],
    ['markers-only', 1, 452],
  ]);
  expect(costOf(make({ size: 'S' }).parts)).toBe(4800);
});

test('two of a bundle hold its pattern once', () => {
  expect(contents(make({ size: 'M', qty: 2 }))).toEqual([
    ['sweater-digital', 1, 724],
    ['wool-moss', 10, 9048],
    ['markers-only', 2, 904],
  ]);
});

test('takes another colour of the same yarn, and no other yarn or size', () => {
  expect(make({ size: 'M', yarnVariantIds: ['wool-indigo'] }).parts[1].variantId).toBe('wool-indigo');
  expect(make({ size: 'M', yarnVariantIds: ['silk-red'] })).toBeUndefined();
  expect(make({ size: 'M', yarnVariantIds: [] })).toBeUndefined();
  expect(make({ size: 'XXL' })).toBeUndefined();
});

test('shares add up to the price, which is never above the parts, and a pattern left out takes its share off', () => {
  holds(anyBundle, ({ prices, priceCents }) => {
    const [whole, without] = [false, true].map(
      (withoutPattern) =>
        bundleEntry({ ...kit, priceCents }, catalogue(prices), { size: 'M', withoutPattern }).parts,
    );
    const apart = prices[0] + prices[1] * 5 + prices[2];
    expect(costOf(whole)).toBe(Math.min(priceCents, apart));
    expect(costOf(whole) + savingOf(whole)).toBe(apart);
    expect(
      whole.every(({ totalCents, unitCents, qty }) => totalCents >= 0 && totalCents <= unitCents * qty),
    ).toBe(true);
    expect(costOf(without)).toBe(costOf(whole) - whole[0].totalCents);
  });
});

test('stock is shared between a bundle and loose skeins of its yarn', () => {
  const { cart, added } = addEntry([make({ size: 'M', qty: 3 })], variantEntry(moss, 9));
  expect(added).toBe(5);
  expect(maxQty(cart[0], cart)).toBe(3);
  expect(addEntry(cart, make({ size: 'S' }))).toEqual({ cart, added: 0 });
});

test('a pattern goes in once, and nothing goes past 99', () => {
  const once = addEntry([], variantEntry(pattern, 4));
  expect([once.added, addEntry(once.cart, variantEntry(pattern, 1)).added]).toEqual([1, 0]);
  const plenty = variantEntry({ ...moss, stock: 500 }, 60);
  expect(addEntry([plenty], plenty).added).toBe(39);
});

test('leaving the pattern out gives the row that the server would price, joined with its twin', () => {
  const cart = [make({ size: 'M' }), variantEntry(moss, 1), make({ size: 'M', withoutPattern: true })];
  expect(leavePatternOut(cart, cart[0])).toEqual([
    make({ size: 'M', withoutPattern: true, qty: 2 }),
    cart[1],
  ]);
});

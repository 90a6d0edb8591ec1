import fc from 'fast-check';
import { expect, test } from 'vitest';
import { variantEntry } from './cart';
import { itemsOf, mergeCarts, withoutBought } from './cart-merge';
import { goods, holds } from './testing/carts';

const cart = (counts) => Object.entries(counts).map(([id, qty]) => variantEntry(goods(id, 100), qty));
const counts = (entries) =>
  Object.fromEntries(itemsOf(entries).map(({ variantId, qty }) => [variantId, qty]));
const merge = (base, mine, theirs) => counts(mergeCarts(itemsOf(cart(base)), cart(mine), cart(theirs)));
const anyCounts = fc.dictionary(fc.constantFrom('a', 'b', 'c', 'd'), fc.integer({ min: 1, max: 3 }));

test('keeps what each device added, changed and removed', () => {
  expect(merge({ a: 1, b: 1, c: 1 }, { a: 2, c: 1, d: 1 }, { a: 1, b: 1, e: 4 })).toEqual({
    a: 2,
    d: 1,
    e: 4,
  });
});

test('an untouched side yields to the other, and merging again after a lost reply changes nothing', () => {
  holds(anyCounts, anyCounts, anyCounts, (base, mine, theirs) => {
    expect(merge(base, base, theirs)).toEqual({ ...theirs });
    expect(merge(base, mine, base)).toEqual({ ...mine });
    const once = merge(base, mine, theirs);
    expect(merge(base, mine, once)).toEqual(once);
  });
});

test('a purchase leaves what was added while it was being paid for', () => {
  const [now, bought] = [
    { a: 3, b: 1, c: 1 },
    { a: 2, b: 1 },
  ].map((each) => itemsOf(cart(each)));
  expect(withoutBought(now, bought)).toEqual([
    { variantId: 'a', qty: 1 },
    { variantId: 'c', qty: 1 },
  ]);
});

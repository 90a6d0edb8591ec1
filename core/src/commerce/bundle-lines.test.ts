import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bundleEntry } from './bundle';
import { bundleFromLines } from './bundle-lines';
import { costOf, linesOf } from './cart';
import { catalogue, holds, kit } from './testing/carts';

const colour = fc.constantFrom('wool-moss', 'wool-indigo');
const yarn = fc.record({ variantId: colour, units: fc.integer({ min: 1, max: 6 }) });
const anyChoice = fc
  .tuple(fc.tuple(yarn, yarn), fc.tuple(colour, colour), fc.integer({ min: 1, max: 8 }), fc.boolean())
  .map(([yarns, yarnVariantIds, qty, withoutPattern]) => {
    const bundle = { ...kit, sizeTable: [{ size: 'M', yarns }] };
    const linesFor = (choice) => linesOf(bundleEntry(bundle, catalogue(), choice));
    const read = (lines) => bundleFromLines(bundle, catalogue(), { size: 'M', lines });
    return { linesFor, read, choice: { size: 'M', yarnVariantIds, qty, withoutPattern } };
  });

test("a bundle's own lines, in any colours, are read as that bundle at its price", () => {
  holds(anyChoice, ({ linesFor, read, choice }) => {
    const item = read(linesFor(choice).reverse());
    expect(item).toMatchObject({ qty: choice.qty, withoutPattern: choice.withoutPattern });
    expect(costOf(linesFor(item))).toBe(costOf(linesFor(choice)));
  });
});

test('lines with a unit more, a notion fewer or another yarn are no bundle', () => {
  holds(anyChoice, fc.constantFrom('wool-moss', 'silk-red'), ({ linesFor, read, choice }, variantId) => {
    expect(read([...linesFor(choice), { variantId, qty: 1 }])).toBeUndefined();
    expect(read(linesFor(choice).slice(0, -1))).toBeUndefined();
  });
});

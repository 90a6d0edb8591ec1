import fc from 'fast-check';
import { bundleEntry } from '../bundle';
import { variantEntry } from '../cart';

export const goods = (variantId, unitCents, fields = {}) => ({
  variantId,
  productId: variantId.split('-')[0],
  type: 'yarn',
  title: variantId,
  sku: variantId,
  colorName: null,
  imageUrl: null,
  stock: 20,
  unitCents,
  ...fields,
});

export const catalogue = (prices = [800, 1000, 500]) => [
  goods('sweater-digital', prices[0], { type: 'pattern', stock: null }),
  goods('wool-moss', prices[1]),
  goods('markers-only', prices[2], { type: 'notion' }),
  goods('wool-indigo', prices[1]),
  goods('silk-red', 4000),
];

export const kit = {
  id: 'kit',
  title: 'Kit',
  patternId: 'sweater',
  priceCents: 5700,
  sizePrices: { S: 4800 },
  notionVariantIds: ['markers-only'],
  sizeTable: [
    ['S', 4],
    ['M', 5],
  ].map(([size, units]) => ({ size, yarns: [{ variantId: 'wool-moss', units }] })),
};

const price = fc.integer({ min: 0, max: 30_000 });
const qty = fc.integer({ min: 1, max: 99 });

export const anyBundle = fc.record({
  prices: fc.tuple(price, price, price),
  priceCents: fc.integer({ min: 0, max: 250_000 }),
});

export const anyCart = fc.array(
  fc.oneof(
    fc
      .tuple(price, qty, fc.constantFrom('yarn', 'pattern'))
      .map(([cents, count, type]) => variantEntry(goods(`item-${cents}`, cents, { type }), count)),
    fc
      .tuple(anyBundle, qty, fc.boolean())
      .map(([{ prices, priceCents }, count, withoutPattern]) =>
        bundleEntry({ ...kit, priceCents }, catalogue(prices), { size: 'M', qty: count, withoutPattern }),
      ),
  ),
  { minLength: 1, maxLength: 6 },
);

export const rates = {
  shipping: {
    contiguous: { standard: 695, express: 1695 },
    alaska: { standard: 1201, express: 2995 },
    hawaii: { standard: 1202, express: 2995 },
    territories: { standard: 1495, express: null },
    military: { standard: 995, express: null },
  },
  tax: {},
};

export const holds = (...property) => fc.assert(fc.property(...property), { seed: 75, numRuns: 300 });

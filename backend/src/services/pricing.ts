import type { Quote, QuoteBody } from '@yarn-shop/core/api/cart';
import { bundleEntry } from '@yarn-shop/core/commerce/bundle';
import {
  isBundle,
  itemKey,
  patternIn,
  variantEntry,
  type CartEntry,
  type CartItem,
} from '@yarn-shop/core/commerce/cart';
import { quoteFor, shortagesIn } from '@yarn-shop/core/commerce/quote';
import type { Db } from '../db/open';
import { HttpError } from '../errors';
import { findBundles, findGoods } from '../repositories/goods';
import { ownedAmong } from '../repositories/purchased-patterns';
import { readRates } from '../repositories/rates';

/** Each item with today's contents, prices and stock. Ids that the shop has never had are refused. */
export async function entriesFor(db: Db, items: CartItem[]): Promise<CartEntry[]> {
  if (items.length === 0) return [];
  const bundles = await findBundles(
    db,
    items.filter(isBundle).map(({ bundleId }) => bundleId),
  );
  const variantIds = [
    ...items.flatMap((item) => (isBundle(item) ? (item.yarnVariantIds ?? []) : [item.variantId])),
    ...bundles.flatMap(({ notionVariantIds }) => notionVariantIds),
    ...bundles.flatMap(({ sizeTable }) =>
      sizeTable.flatMap(({ yarns }) => yarns.map(({ variantId }) => variantId)),
    ),
  ];
  const catalogue = await findGoods(
    db,
    [...new Set(variantIds)],
    bundles.map(({ patternId }) => patternId),
  );

  function entryFor(item: CartItem): CartEntry | undefined {
    if (!isBundle(item)) {
      const goods = catalogue.find(({ variantId }) => variantId === item.variantId);
      return goods && variantEntry(goods, item.qty);
    }
    const bundle = bundles.find(({ id }) => id === item.bundleId);
    if (!bundle) return undefined;
    const parts = bundle.retired ? undefined : bundleEntry(bundle, catalogue, item)?.parts;
    return { item, title: bundle.title, parts: parts ?? [] };
  }

  const entries = items.map(entryFor);
  const keys = items.filter((_, index) => !entries[index]).map(itemKey);
  if (keys.length > 0)
    throw new HttpError(404, 'unknown_item', 'The cart holds something that this shop does not sell.', {
      keys,
    });
  return entries.filter((entry) => entry !== undefined);
}

export async function priceCart(
  db: Db,
  { items, address, shippingMethod }: QuoteBody,
  userId?: string,
): Promise<Quote> {
  const entries = await entriesFor(db, items);
  const totals = quoteFor(entries, await readRates(db), shippingMethod, address?.state);
  if (!totals) {
    throw new HttpError(
      422,
      'shipping_unavailable',
      'Express shipping is not offered to that address. Choose standard.',
    );
  }
  const patternIds = entries.flatMap((entry) => patternIn(entry) ?? []);
  const ownedPatternIds = userId ? await ownedAmong(db, userId, patternIds) : [];
  return { ...totals, entries, ownedPatternIds, shortages: shortagesIn(entries) };
}

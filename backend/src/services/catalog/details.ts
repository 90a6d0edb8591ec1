import type { PatternInfo } from '@yarn-shop/core/api/catalog';
import type { BundleDetail, BundleSummary, ProductDetail } from '@yarn-shop/core/api/shop';
import { bundleEntry, goodsIn } from '@yarn-shop/core/commerce/bundle';
import { costOf, savingOf } from '@yarn-shop/core/commerce/cart';
import { notFound } from '../../errors';
import { yarnVariantIds, type BundleRow } from '../../repositories/catalog-views';
import type { CatalogSnapshot } from './snapshot';

const MAX_RELATED_PATTERNS = 12;

const yarnsFor = (catalog: CatalogSnapshot, pattern: PatternInfo) =>
  catalog.productsHolding(yarnVariantIds({ sizeTable: pattern.sizeMaterials }));

/** Undefined when the bundle or its pattern is retired, or none of its sizes can be made up. */
function assemble(catalog: CatalogSnapshot, row: BundleRow) {
  const [pattern, patternProduct] = [catalog.pattern(row.patternId), catalog.product(row.patternId)];
  if (row.retired || !pattern || !patternProduct) return undefined;
  const yarnProducts = yarnsFor(catalog, pattern);
  const notions = catalog.productsHolding(row.notionVariantIds);
  const goods = goodsIn([patternProduct, ...yarnProducts, ...notions]);
  const [cheapest] = pattern.sizes
    .flatMap((size) => bundleEntry({ ...row, sizeTable: pattern.sizeMaterials }, goods, { size }) ?? [])
    .sort((a, b) => costOf(a.parts) - costOf(b.parts));
  if (!cheapest) return undefined;

  const summary: BundleSummary = {
    id: row.id,
    title: row.title,
    description: row.description,
    imageUrl: row.imageUrl ?? pattern.coverUrl,
    patternId: row.patternId,
    crafts: pattern.crafts,
    sizes: pattern.sizes,
    priceCents: row.priceCents,
    sizePrices: row.sizePrices,
    fromCents: costOf(cheapest.parts),
    savingCents: savingOf(cheapest.parts),
  };
  return { summary, pattern, patternProduct, yarnProducts, notions };
}

export function listBundles(catalog: CatalogSnapshot): BundleSummary[] {
  catalog.bundleList ??= [...catalog.bundles.values()]
    .flatMap((row) => assemble(catalog, row)?.summary ?? [])
    .sort((a, b) => a.title.localeCompare(b.title, 'en') || a.id.localeCompare(b.id, 'en'));
  return catalog.bundleList;
}

export function describeBundle(catalog: CatalogSnapshot, id: string): BundleDetail {
  const row = catalog.bundles.get(id);
  const assembled = row && assemble(catalog, row);
  if (!assembled) throw notFound('bundle');
  const { summary, ...parts } = assembled;
  const items = parts.pattern.sizeMaterials.flatMap(({ size, yarns }) =>
    yarns.map(({ variantId, units }) => ({ size, variantId, qty: units })),
  );
  return { ...summary, ...parts, items, notionVariantIds: row.notionVariantIds };
}

export function describeProduct(catalog: CatalogSnapshot, id: string): ProductDetail {
  const product = catalog.product(id);
  if (!product) throw notFound('product');
  const pattern = catalog.pattern(id) ?? null;
  return {
    ...product,
    pattern,
    yarnProducts: pattern ? yarnsFor(catalog, pattern) : [],
    bundles: pattern ? listBundles(catalog).filter(({ patternId }) => patternId === id) : [],
    usedIn: catalog
      .patternsUsing(id)
      .flatMap((patternId) => catalog.product(patternId) ?? [])
      .slice(0, MAX_RELATED_PATTERNS),
  };
}

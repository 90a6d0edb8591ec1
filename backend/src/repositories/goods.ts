import type { BundleTerms } from '@yarn-shop/core/commerce/bundle';
import { goodsOf, unitsOf, type Goods, type Line } from '@yarn-shop/core/commerce/cart';
import { and, eq, gte, inArray, or, sql } from 'drizzle-orm';
import type { Db } from '../db/open';
import { bundles, patterns, products, variants } from '../db/schema/catalog';

/** The named variants and those of the named patterns, straight from the database. Retired goods have no stock. */
export async function findGoods(db: Db, variantIds: string[], patternIds: string[]): Promise<Goods[]> {
  const { type, title, priceCents, imageUrls, retired } = products;
  const rows = await db
    .select({ product: { type, title, priceCents, imageUrls, retired }, variant: variants })
    .from(variants)
    .innerJoin(products, eq(products.id, variants.productId))
    .where(or(inArray(variants.id, variantIds), inArray(variants.productId, patternIds)))
    .orderBy(variants.retired);
  return rows.map(({ product, variant }) =>
    goodsOf(product, product.retired || variant.retired ? { ...variant, stock: 0 } : variant),
  );
}

export async function findBundles(db: Db, ids: string[]): Promise<(BundleTerms & { retired: boolean })[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .select({ bundle: bundles, sizeTable: patterns.sizeTable })
    .from(bundles)
    .innerJoin(patterns, eq(patterns.productId, bundles.patternId))
    .where(inArray(bundles.id, ids));
  return rows.map(({ bundle, sizeTable }) => ({ ...bundle, sizeTable }));
}

type Units = Pick<Line, 'variantId' | 'type' | 'qty'>[];

/** In one fixed order, so that two transactions never wait for each other's rows. */
function stocked(lines: Units) {
  const ids = new Set(lines.filter(({ type }) => type !== 'pattern').map(({ variantId }) => variantId));
  return [...ids].sort().map((id) => ({ id, units: unitsOf(lines, id) }));
}

/** Takes the units out of stock. On false some ran short, and the caller must roll back. */
export async function takeStock(tx: Db, lines: Units): Promise<boolean> {
  for (const { id, units } of stocked(lines)) {
    const taken = await tx
      .update(variants)
      .set({ stock: sql`${variants.stock} - ${units}` })
      .where(and(eq(variants.id, id), gte(variants.stock, units)))
      .returning({ id: variants.id });
    if (taken.length === 0) return false;
  }
  return true;
}

export async function returnStock(tx: Db, lines: Units): Promise<void> {
  for (const { id, units } of stocked(lines)) {
    await tx
      .update(variants)
      .set({ stock: sql`${variants.stock} + ${units}` })
      .where(eq(variants.id, id));
  }
}

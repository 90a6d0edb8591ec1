import { isDeepStrictEqual } from 'node:util';
import type { PatternInfo, Product } from '@yarn-shop/core/api/catalog';
import type { BundleSummary, ProductQuery } from '@yarn-shop/core/api/shop';
import type { CatalogChanges } from '../../repositories/catalog-changes';
import {
  toPatternInfo,
  toProduct,
  yarnVariantIds,
  type BundleRow,
  type PatternFactsRow,
  type ProductRow,
  type VariantRow,
} from '../../repositories/catalog-views';
import { Listing, listingRecord } from './listing';
import { ProductSearch, searchRecord } from './search';

/** `json` is the product already serialised, after a comma, ready to be joined into a page. */
type OnSale = { product: Product; json: Buffer };

const ITEMS_START = Buffer.from('{"items":[');

function addTo<Value>(groups: Map<string, Set<Value>>, key: string, value: Value): void {
  groups.set(key, (groups.get(key) ?? new Set<Value>()).add(value));
}

/** The public catalogue in memory. It holds no pattern text, so no public reply can. */
export class CatalogSnapshot {
  readonly bundles = new Map<string, BundleRow>();
  /** Kept here by whoever works it out, until something other than a variant changes. */
  bundleList?: BundleSummary[];
  private readonly productRows = new Map<string, ProductRow>();
  private readonly variantRows = new Map<string, VariantRow>();
  private readonly variantsByProduct = new Map<string, Set<VariantRow>>();
  private readonly patternRows = new Map<string, PatternFactsRow>();
  private readonly patternsByVariant = new Map<string, Set<string>>();
  private readonly onSale = new Map<string, OnSale>();
  private readonly search = new ProductSearch();
  private readonly listing = new Listing(this.search);

  apply({ products, variants, patterns, bundles }: CatalogChanges): void {
    const touched = new Set([...products.map(({ id }) => id), ...variants.map(({ productId }) => productId)]);
    if (products.length + patterns.length + bundles.length > 0) this.bundleList = undefined;
    for (const row of products) this.productRows.set(row.id, row);
    for (const row of bundles) this.bundles.set(row.id, row);
    for (const row of variants) {
      const before = this.variantRows.get(row.id);
      if (before) {
        this.variantsByProduct.get(before.productId)?.delete(before);
        touched.add(before.productId);
      }
      this.variantRows.set(row.id, row);
      addTo(this.variantsByProduct, row.productId, row);
    }
    for (const row of patterns) {
      const before = this.patternRows.get(row.productId) ?? { sizeTable: [] };
      for (const id of yarnVariantIds(before)) this.patternsByVariant.get(id)?.delete(row.productId);
      for (const id of yarnVariantIds(row)) addTo(this.patternsByVariant, id, row.productId);
      this.patternRows.set(row.productId, row);
    }
    touched.forEach((id) => this.relist(id));
  }

  private variantsOf(productId: string): VariantRow[] {
    return [...(this.variantsByProduct.get(productId) ?? [])];
  }

  private relist(id: string): void {
    const row = this.productRows.get(id);
    const before = this.product(id);
    const variants = this.variantsOf(id).filter(({ retired }) => !retired);
    const after = row && !row.retired && variants.length > 0 ? toProduct(row, variants) : undefined;
    if (after) this.onSale.set(id, { product: after, json: Buffer.from(`,${JSON.stringify(after)}`) });
    else this.onSale.delete(id);

    const [oldText, newText] = [before, after].map((product) => product && searchRecord(product));
    const [oldPlace, newPlace] = [before, after].map((product) => product && listingRecord(product));
    const isReworded = !isDeepStrictEqual(oldText, newText);
    if (isReworded) this.search.replace(oldText, newText);
    if (isReworded || !isDeepStrictEqual(oldPlace, newPlace)) this.listing.replace(id, newPlace);
  }

  /** A `ProductPage`, serialised. */
  pageJson(query: ProductQuery): Buffer {
    const { ids, ...rest } = this.listing.page(query);
    const [first, ...others] = ids.flatMap((id) => this.onSale.get(id)?.json ?? []);
    const items = first ? [first.subarray(1), ...others] : [];
    return Buffer.concat([ITEMS_START, ...items, Buffer.from(`],${JSON.stringify(rest).slice(1)}`)]);
  }

  /** Undefined unless it is on sale. */
  product(id: string): Product | undefined {
    return this.onSale.get(id)?.product;
  }

  pattern(id: string): PatternInfo | undefined {
    const [product, facts] = [this.productRows.get(id), this.patternRows.get(id)];
    return product && facts && toPatternInfo(product, facts);
  }

  /** The products that hold these variants. A retired variant is kept where it is named, with no stock. */
  productsHolding(variantIds: string[]): Product[] {
    const productIds = new Set(variantIds.flatMap((id) => this.variantRows.get(id)?.productId ?? []));
    return [...productIds].flatMap((productId) => {
      const row = this.productRows.get(productId);
      const shown = this.variantsOf(productId).filter(
        ({ id, retired }) => !retired || variantIds.includes(id),
      );
      return row ? toProduct(row, shown) : [];
    });
  }

  /** The ids of the patterns that call for any colour of a product. */
  patternsUsing(productId: string): string[] {
    const ids = this.variantsOf(productId).flatMap(({ id }) => [...(this.patternsByVariant.get(id) ?? [])]);
    return [...new Set(ids)].sort();
  }
}

import type { Product } from '@yarn-shop/core/api/catalog';
import type { FacetCounts, ProductQuery } from '@yarn-shop/core/api/shop';
import {
  FACET_VOCABULARY,
  FACETS,
  PAGE_SIZE,
  SORTS,
  type Facet,
  type Sort,
} from '@yarn-shop/core/catalog/filters';
import { LRUCache } from 'lru-cache';
import { TypedFastBitSet as BitSet } from 'typedfastbitset';
import type { ProductSearch } from './search';

/** All that decides where a product is listed. A change to anything else leaves the listing as it is. */
export function listingRecord({ id, type, crafts, weight, variants, priceCents, isHouseBrand }: Product) {
  const terms: Record<Facet, string[]> = {
    type: [type],
    craft: crafts,
    colorFamily: variants.flatMap(({ colorFamily }) => colorFamily ?? []),
    weight: weight ? [weight] : [],
  };
  return { id, type, priceCents, isHouseBrand, terms };
}
type ListingRecord = ReturnType<typeof listingRecord>;

/** Lists run by rank and then id. That order is total, so pages never overlap. `bit` is the product's place in every set. */
type Ranked = { rank: number; id: string; bit: number };
type Matches = { order: Ranked[]; set: BitSet };

const byRank = (a: Omit<Ranked, 'bit'>, b: Omit<Ranked, 'bit'>) =>
  a.rank - b.rank || (a.id < b.id ? -1 : Number(a.id > b.id));

const RANK_OF: Record<Sort, (record: ListingRecord) => number> = {
  relevance: ({ isHouseBrand, type }) =>
    type === 'pattern' || (isHouseBrand && type === 'yarn') ? 0 : isHouseBrand ? 1 : 2,
  price_asc: ({ priceCents }) => priceCents,
  price_desc: ({ priceCents }) => -priceCents,
};

const narrowed = (set: BitSet, by: (BitSet | undefined)[]) =>
  by.reduce<BitSet>((left, other) => (other ? left.new_intersection(other) : left), set);

/** The place in `order` just past the item that ended the page before. */
function placeAfter(order: Ranked[], after: string, ranksDrift: boolean): number {
  const [rank, id = ''] = after.split('.');
  // Any edit moves every search score a little, so the item itself is the better landmark.
  const last = (ranksDrift && order.find((item) => item.id === id)) || { rank: Number(rank), id };
  const place = order.findIndex((item) => byRank(item, last) > 0);
  return place < 0 ? order.length : place;
}

/** Filters, counts and orders the products on sale, with one bit set for each term. */
export class Listing {
  /** By bit. A product keeps its bit and its last record after it leaves the shop. */
  private readonly records: ListingRecord[] = [];
  private readonly bits = new Map<string, number>();
  private readonly everything = new BitSet();
  private readonly houseBrand = new BitSet();
  private readonly facets = FACETS.map((name) => ({
    name,
    sets: new Map<string, BitSet>(FACET_VOCABULARY[name].terms.map((term) => [term, new BitSet()])),
  }));
  private readonly orders: Record<Sort, Ranked[]> = { relevance: [], price_asc: [], price_desc: [] };
  private readonly sorted = new Set<Sort>();
  private readonly searches = new LRUCache<string, Matches>({
    max: 500,
    maxSize: 300_000,
    sizeCalculation: ({ order }) => order.length + 1,
  });

  constructor(private readonly search: ProductSearch) {}

  /** Lists a product afresh or, given no record, takes it out. */
  replace(id: string, record: ListingRecord | undefined): void {
    const bit = this.bits.get(id) ?? this.records.length;
    if (record) {
      if (!this.bits.has(id)) for (const sort of SORTS) this.orders[sort].push({ rank: 0, id, bit });
      this.bits.set(id, bit);
      this.records[bit] = record;
    }
    const mark = (set: BitSet, isIn = false) => (isIn ? set.add(bit) : set.remove(bit));
    mark(this.everything, Boolean(record));
    mark(this.houseBrand, record?.isHouseBrand);
    for (const { name, sets } of this.facets) {
      sets.forEach((set, term) => mark(set, record?.terms[name].includes(term)));
    }
    this.sorted.clear();
    if (this.searches.size > 0) this.searches.clear();
  }

  /** Sorts in place, which takes about one pass when few products have moved. */
  private sortedBy(sort: Sort): Ranked[] {
    const order = this.orders[sort];
    if (this.sorted.has(sort)) return order;
    for (const item of order) item.rank = RANK_OF[sort](this.records[item.bit] as ListingRecord);
    this.sorted.add(sort);
    return order.sort(byRank);
  }

  private matching(text: string): Matches {
    const known = this.searches.get(text);
    if (known) return known;
    const order = this.search
      .find(text)
      .map(({ id, score }) => ({ rank: -Math.round(score * 1000), id, bit: this.bits.get(id) ?? 0 }))
      .sort(byRank);
    const matches = { order, set: new BitSet(order.map(({ bit }) => bit)) };
    this.searches.set(text, matches);
    return matches;
  }

  /** A facet's counts ignore its own choices, so that choosing blue still shows how many are green. */
  private filter(query: ProductQuery, found: BitSet): { passing: BitSet; facets: FacetCounts } {
    const chosen = this.facets.map(({ name, sets }) => {
      const [first, ...rest] = query[name].flatMap((term) => sets.get(term) ?? []);
      return first && rest.reduce((union, set) => union.new_union(set), first);
    });
    const base = narrowed(found, [query.houseBrand ? this.houseBrand : undefined]);
    const passing = narrowed(base, chosen);
    const facets: Record<string, unknown> = { houseBrand: passing.intersection_size(this.houseBrand) };
    this.facets.forEach(({ name, sets }, index) => {
      const others = chosen[index] ? narrowed(base, chosen.with(index, undefined)) : passing;
      const counts: Record<string, number> = {};
      sets.forEach((set, term) => (counts[term] = others.intersection_size(set)));
      facets[name] = counts;
    });
    return { passing, facets: facets as FacetCounts };
  }

  page(query: ProductQuery) {
    const matches = query.q ? this.matching(query.q.toLowerCase()) : undefined;
    const { passing, facets } = this.filter(query, matches?.set ?? this.everything);
    const byScore = query.sort === 'relevance' ? matches?.order : undefined;
    const order = byScore ?? this.sortedBy(query.sort);

    const items: Ranked[] = [];
    let toSkip = query.after ? 0 : (query.page - 1) * PAGE_SIZE;
    let place = query.after ? placeAfter(order, query.after, Boolean(byScore)) : 0;
    // One item past the page tells whether there is a next one.
    for (; place < order.length && items.length <= PAGE_SIZE; place++) {
      const item = order[place];
      if (item && passing.has(item.bit) && toSkip-- <= 0) items.push(item);
    }
    const last = items.length > PAGE_SIZE ? items[PAGE_SIZE - 1] : undefined;
    return {
      ids: items.slice(0, PAGE_SIZE).map(({ id }) => id),
      nextPage: last ? query.page + 1 : null,
      nextAfter: last ? `${last.rank}.${last.id}` : null,
      total: passing.size(),
      facets,
    };
  }
}

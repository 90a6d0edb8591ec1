import type { Product } from '@yarn-shop/core/api/catalog';
import type { FacetCounts, ProductQuery } from '@yarn-shop/core/api/shop';
import { FACET_VOCABULARY, FACETS, PAGE_SIZE, type Facet, type Sort } from '@yarn-shop/core/catalog/filters';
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
  return { id, priceCents, isHouseBrand, terms };
}
export type ListingRecord = ReturnType<typeof listingRecord>;

/** Lists run by rank and then id. That order is total, so pages never overlap. `bit` is the product's place in every set. */
type Ranked = { rank: number; id: string; bit: number };
type Matches = { order: Ranked[]; set: BitSet };

const byId = (a: { id: string }, b: { id: string }) => (a.id < b.id ? -1 : a.id > b.id ? 1 : 0);
const byRank = (a: Omit<Ranked, 'bit'>, b: Omit<Ranked, 'bit'>) => a.rank - b.rank || byId(a, b);

const RANK_OF: Record<Sort, (record: ListingRecord) => number> = {
  relevance: ({
    isHouseBrand,
    terms: {
      type: [type],
    },
  }) => (type === 'pattern' || (isHouseBrand && type === 'yarn') ? 0 : isHouseBrand ? 1 : 2),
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

/** Filters, counts and orders a fixed set of products, with one bit set for each term. */
export class Listing {
  private readonly records: ListingRecord[];
  private readonly bits = new Map<string, number>();
  private readonly everything = new BitSet();
  private readonly houseBrand = new BitSet();
  private readonly facets = FACETS.map((name) => ({
    name,
    sets: new Map<string, BitSet>(FACET_VOCABULARY[name].terms.map((term) => [term, new BitSet()])),
  }));
  private readonly orders: Partial<Record<Sort, Ranked[]>> = {};
  private readonly searches = new LRUCache<string, Matches>({
    max: 500,
    maxSize: 300_000,
    sizeCalculation: ({ order }) => order.length + 1,
  });

  constructor(
    records: ListingRecord[],
    private readonly search: ProductSearch,
  ) {
    this.records = records.toSorted(byId);
    this.records.forEach(({ id, isHouseBrand, terms }, bit) => {
      this.bits.set(id, bit);
      this.everything.add(bit);
      if (isHouseBrand) this.houseBrand.add(bit);
      for (const { name, sets } of this.facets) terms[name].forEach((term) => sets.get(term)?.add(bit));
    });
  }

  private sortedBy(sort: Sort): Ranked[] {
    return (this.orders[sort] ??= this.records
      .map((record, bit) => ({ rank: RANK_OF[sort](record), id: record.id, bit }))
      .sort((a, b) => a.rank - b.rank || a.bit - b.bit));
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

import {
  COLOR_FAMILIES,
  CRAFTS,
  PRODUCT_TYPES,
  squeezed,
  WEIGHTS,
  type ColorFamily,
  type Craft,
  type ProductType,
  type Weight,
} from './terms';
import { parseWeight } from './weights';

export const PAGE_SIZE = 24;
export const MAX_SEARCH_LENGTH = 100;

export const SORTS = ['relevance', 'price_asc', 'price_desc'] as const;
export type Sort = (typeof SORTS)[number];

export type FacetTerms = { type: ProductType; craft: Craft; colorFamily: ColorFamily; weight: Weight };
export type Facet = keyof FacetTerms;
export const FACETS = ['type', 'craft', 'colorFamily', 'weight'] as const satisfies Facet[];

/** A product passes with any chosen term of each facet. A facet with no terms passes everything. */
export type ProductFilters = { [F in Facet]: FacetTerms[F][] } & {
  q: string;
  houseBrand: boolean;
  sort: Sort;
};

/** A closed list of terms, and how to read one as people write it. */
export type Vocabulary<Term> = { terms: readonly Term[]; read: (typed: string) => Term | undefined };

export function vocabulary<Term extends string>(
  terms: readonly Term[],
  spellings: Record<string, NoInfer<Term>> = {},
): Vocabulary<Term> {
  const known = new Map([
    ...terms.map((term) => [squeezed(term), term] as const),
    ...Object.entries(spellings),
  ]);
  return { terms, read: (typed) => known.get(squeezed(typed)) };
}

export const FACET_VOCABULARY: { [F in Facet]: Vocabulary<FacetTerms[F]> } = {
  type: vocabulary(PRODUCT_TYPES, {
    yarns: 'yarn',
    patterns: 'pattern',
    tools: 'tool',
    notions: 'notion',
    supplies: 'supply',
  }),
  craft: vocabulary(CRAFTS),
  colorFamily: vocabulary(COLOR_FAMILIES, { gray: 'grey' }),
  weight: { terms: WEIGHTS, read: parseWeight },
};
export const SORT_VOCABULARY = vocabulary(SORTS);

/** The values of a parameter that may be repeated, joined by commas, or both. */
export function splitValues(typed: string | string[] = []): string[] {
  return [typed]
    .flat()
    .flatMap((value) => value.split(','))
    .map((value) => value.trim())
    .filter(Boolean);
}

import { z } from 'zod';
import {
  FACET_VOCABULARY,
  MAX_SEARCH_LENGTH,
  SORT_VOCABULARY,
  splitValues,
  type Vocabulary,
} from '../catalog/filters';
import { COLOR_FAMILIES, CRAFTS, PRODUCT_TYPES, WEIGHTS } from '../catalog/terms';
import { patternInfo, product } from './catalog';
import { cents, id, pageOf } from './common';

const once = z.string('Give this parameter once.').trim();

function readTerm<Term>({ terms, read }: Vocabulary<Term>, typed: string, context: z.RefinementCtx): Term {
  const term = read(typed);
  if (term !== undefined) return term;
  context.addIssue(`"${typed.slice(0, 40)}" is not one of: ${terms.join(', ')}.`);
  return z.NEVER;
}

function anyOf<Term>(vocabulary: Vocabulary<Term>) {
  return z
    .union([z.string(), z.array(z.string())])
    .optional()
    .describe(`Repeatable, or joined by commas: ${vocabulary.terms.join(', ')}`)
    .transform((typed, context) => splitValues(typed).map((value) => readTerm(vocabulary, value, context)));
}

/** An empty parameter, as a form sends it, counts as absent. */
export const productQuery = z.object({
  q: once.max(MAX_SEARCH_LENGTH, `Search for ${MAX_SEARCH_LENGTH} characters or fewer.`).default(''),
  type: anyOf(FACET_VOCABULARY.type),
  craft: anyOf(FACET_VOCABULARY.craft),
  colorFamily: anyOf(FACET_VOCABULARY.colorFamily),
  weight: anyOf(FACET_VOCABULARY.weight),
  houseBrand: once
    .toLowerCase()
    .regex(/^(true|false|1|0)?$/, 'Use true or false.')
    .optional()
    .describe('true lists only the house brand')
    .transform((typed) => typed === 'true' || typed === '1'),
  sort: once
    .optional()
    .describe(SORT_VOCABULARY.terms.join(', '))
    .transform((typed, context) => (typed ? readTerm(SORT_VOCABULARY, typed, context) : 'relevance')),
  page: once
    .regex(/^(0*[1-9]\d{0,6})?$/, 'The page is a whole number from 1 to 9999999.')
    .optional()
    .transform((typed) => Number(typed || 1)),
  after: once
    .regex(/^(-?\d{1,15}\.[\w-]{1,80})?$/, 'Use the nextAfter of the page before.')
    .optional()
    .describe('The nextAfter of the page before. With it, edits between two pages shift nothing.'),
});
export type ProductQuery = z.infer<typeof productQuery>;

/** For each term, how many products would match with that term as its facet's only choice. */
export const facetCounts = z.object({
  type: z.record(z.enum(PRODUCT_TYPES), z.int()),
  craft: z.record(z.enum(CRAFTS), z.int()),
  colorFamily: z.record(z.enum(COLOR_FAMILIES), z.int()),
  weight: z.record(z.enum(WEIGHTS), z.int()),
  houseBrand: z.int(),
});
export type FacetCounts = z.infer<typeof facetCounts>;

export const productPage = pageOf(product).extend({
  nextAfter: z.string().nullable(),
  total: z.int(),
  facets: facetCounts,
});
export type ProductPage = z.infer<typeof productPage>;

export const bundleSummary = z.object({
  id,
  title: z.string(),
  description: z.string(),
  imageUrl: z.string().nullable(),
  patternId: id,
  crafts: z.array(z.enum(CRAFTS)),
  sizes: z.array(z.string()),
  /** The price of a size that `sizePrices` does not name. */
  priceCents: cents,
  sizePrices: z.record(z.string(), cents),
  /** What the cheapest size costs, and what it saves against its parts. */
  fromCents: cents,
  savingCents: cents,
});
export type BundleSummary = z.infer<typeof bundleSummary>;

export const bundleDetail = bundleSummary.extend({
  pattern: patternInfo,
  /** The yarn for each size, from the pattern's size table. */
  items: z.array(z.object({ size: z.string(), variantId: id, qty: z.int() })),
  notionVariantIds: z.array(id),
  notions: z.array(product),
  yarnProducts: z.array(product),
  patternProduct: product,
});
export type BundleDetail = z.infer<typeof bundleDetail>;

export const productDetail = product.extend({
  /** Null unless the product is a pattern. */
  pattern: patternInfo.nullable(),
  /** For a pattern: the yarns that it calls for, and the bundles that hold it. */
  yarnProducts: z.array(product),
  bundles: z.array(bundleSummary),
  /** For a yarn: patterns that call for it. */
  usedIn: z.array(product),
});
export type ProductDetail = z.infer<typeof productDetail>;

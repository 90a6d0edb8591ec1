import type { Product } from '@yarn-shop/core/api/catalog';
import { fold } from '@yarn-shop/core/catalog/fold';
import { squeezed, termLabel } from '@yarn-shop/core/catalog/terms';
import { parseWeight } from '@yarn-shop/core/catalog/weights';
import { LRUCache } from 'lru-cache';
import MiniSearch, { type Query, type SearchOptions } from 'minisearch';

const MAX_WORDS = 12;
const LONGEST_WEIGHT_NAME = 3;
const FILLER = new Set(['a', 'an', 'and', 'by', 'for', 'in', 'of', 'the', 'with']);
const SHOP_SPELLING = new Map(
  Object.entries({ gray: 'grey', fiber: 'fibre', color: 'colour', woolen: 'woollen', supplie: 'supply' }),
);

/** A number keeps its decimal point and parts from its unit: "3.5mm". */
const wordsOf = (text: string): string[] => fold(text).match(/\p{L}+|\d+(?:\.\d+)?/gu) ?? [];

const singular = (word: string) => word.replace(/(?<=\p{L}{2}[^s])s$/u, '');
const respelt = (word: string) => SHOP_SPELLING.get(singular(word)) ?? singular(word);

/** The text that search reads. Stock and price are not in it, so a sale re-indexes nothing. */
export function searchRecord(product: Product) {
  return {
    id: product.id,
    title: product.title,
    maker: `${product.brand} ${product.designer ?? ''}`,
    fiber: product.fiber ?? '',
    colors: product.variants
      .map(({ colorName, colorFamily }) => `${colorName ?? ''} ${colorFamily ?? ''}`)
      .join(' '),
    kind: [product.type, ...product.crafts, termLabel(product.weight ?? '')].join(' '),
    weight: squeezed(product.weight ?? ''),
  };
}
type SearchRecord = ReturnType<typeof searchRecord>;

/** The longest weight name that `words` start with. A bare number is more often a needle size. */
function leadingWeight(words: string[]) {
  for (let length = Math.min(LONGEST_WEIGHT_NAME, words.length); length > 0; length--) {
    const name = words.slice(0, length).join(' ');
    const weight = /\p{L}/u.test(name) && parseWeight(name);
    if (weight) return { weight, length };
  }
  return undefined;
}

/** One query for each word or weight name. "Sock" may mean the weight or the word, so it finds both. */
function phrasesOf(words: string[]): Query[] {
  const [first] = words;
  if (first === undefined) return [];
  const named = leadingWeight(words);
  if (!named) return [first, ...phrasesOf(words.slice(1))];
  const byWeight = { queries: [squeezed(named.weight)], fields: ['weight'], prefix: false, fuzzy: false };
  const byWords = { combineWith: 'AND' as const, queries: words.slice(0, named.length) };
  return [{ combineWith: 'OR', queries: [byWeight, byWords] }, ...phrasesOf(words.slice(named.length))];
}

const isWord = (term: string) => !/\d/.test(term);

/** Tried in turn until one finds something, so that a well-spelt word is not drowned by near misses. */
const TYPO_ALLOWANCES: SearchOptions['fuzzy'][] = [
  false,
  (term) => isWord(term) && term.length >= 4 && 1,
  (term) => isWord(term) && term.length >= 4 && (term.length >= 6 ? 2 : 1),
];

type Scores = Map<string, number>;

export class ProductSearch {
  private readonly index = new MiniSearch<SearchRecord>({
    fields: ['title', 'maker', 'fiber', 'colors', 'kind', 'weight'],
    tokenize: wordsOf,
    processTerm: (word) => [...new Set([word, respelt(word)])],
    searchOptions: {
      fields: ['title', 'maker', 'fiber', 'colors', 'kind'],
      boost: { title: 4, weight: 4, maker: 2, fiber: 2 },
      processTerm: respelt,
      prefix: isWord,
    },
  });

  /** Searches share most of their words, and a common word is slow to score in a large shop. */
  private readonly scored = new LRUCache<string, Scores>({
    max: 2_000,
    maxSize: 500_000,
    sizeCalculation: ({ size }) => size + 1,
  });

  /** `before` must be the record as it was added. */
  replace(before: SearchRecord | undefined, after: SearchRecord | undefined): void {
    if (before) this.index.remove(before);
    if (after) this.index.add(after);
    if (this.scored.size > 0) this.scored.clear();
  }

  private scoresFor(phrase: Query): Scores {
    const key = JSON.stringify(phrase);
    const known = this.scored.get(key);
    if (known) return known;
    const scores: Scores = new Map();
    for (const fuzzy of TYPO_ALLOWANCES) {
      if (scores.size > 0) break;
      for (const { id, score } of this.index.search(phrase, { fuzzy })) scores.set(id, score);
    }
    this.scored.set(key, scores);
    return scores;
  }

  /** The products that match every word, in no order. */
  find(text: string): { id: string; score: number }[] {
    const words = wordsOf(text).slice(0, MAX_WORDS);
    const telling = words.filter((word) => !FILLER.has(word));
    const phrases = phrasesOf(telling.length > 0 ? telling : words).map((phrase) => this.scoresFor(phrase));
    const [rarest] = phrases.toSorted((a, b) => a.size - b.size);
    return [...(rarest?.keys() ?? [])]
      .filter((id) => phrases.every((scores) => scores.has(id)))
      .map((id) => ({ id, score: phrases.reduce((total, scores) => total + (scores.get(id) ?? 0), 0) }));
  }
}

import type { Unit } from '../plan';
import { COUNT, DASH, expression, MULTIPLE, numberOf, ROW_WORD } from '../words';
import { unitOf } from './ranges';

/** How much a sentence asks for: so many times, so many rows, or up to a length. */

/** `plain` is "3 times" with neither "more" nor "in total", and `unstated` gives no count at all. */
export type Times = { count: number; sense: 'more' | 'total' | 'plain' | 'unstated' } | 'open';

const TIMES = expression(
  `(?:\\b(${COUNT}) ?(?:(?:more|additional|further|extra|total) )?(?:times?\\b|x(?![a-z\\d]| \\d))|\\b(${MULTIPLE})|(?:\\bx|×) ?(${COUNT})(?! rib))`,
  'gi',
);
const NO_ADJECTIVE =
  'sts?|stitch(?:es)?|times?|in|on|of|at|to|for|per|each|every|and|or|the|from|with|after|before|cm|inch(?:es)?|next|last|then';
const ROW_COUNT = expression(
  `(?:\\b|(?<=\\b[kp]))(${COUNT}|(?<=^(?:work|knit|purl) )(?:a|(?:the )?next)|another) ((?:(?!(?:${NO_ADJECTIVE}) )[a-z-]{1,12} ){0,2})(${ROW_WORD})\\b(?! \\d+(?!\\d| ?(?:x|times?|more)\\b))`,
  'gi',
);
/** Several "RS rows" or "decrease rounds" may have other rows between them. */
const SPREAD_OUT = /\b(?:[RW]S|right|wrong|odd|inc|dec|alt|buttonhole|cable)/i;
/** The rows of "3 sts for every 4 rows" are a place in the fabric, not rows to work. */
const PLACE_BEFORE =
  /\b(?:every|per|each|each of|out of|(?:sts|stitches) over|along|(?<!^(?:knit|purl|work) )across|into|in|on|from) (?:the )?(?:(?:next|first|last) )?$/i;
const VAGUE_BEFORE = expression(
  `(?:\\d ?(?:${DASH}|[/|.,])|\\b(?:\\w+ or|\\d+ to|about|approx\\.?|approximately|around|least|most|up to|hundred(?: and)?)) ?$`,
);
const OPEN = /\b(?:until|till|to (?:the )?desired|as (?:many times|often|long) as|for (?:the )?length)\b/i;
const OPEN_REPEAT =
  /\b(?:throughout|as (?:needed|required|desired|set|established))\b|^ (?:for|to form) (?:\S+ ){0,3}(?:pattern|patt|pat|stitch|st|rib|ribbing)\b/i;
const WITHIN_ROW = /\b(?:until|till) [^,;.]{0,30}(?:before|marker|end of (?:the )?(?:row|round|rnd))/i;
const LENGTH =
  /\b(?:for|to|work|knit|weave|crochet) (?:about |approx\.? |another |a further )?[\d¼½¾][\d.,/¼½¾ ()[\]]{0,60}(?:cm\b|inch|["”″]|''|in\b(?! (?:next|each|the|same|first|last|ring)))/i;

const wordsBefore = (text: string, index: number) => text.slice(Math.max(0, index - 24), index);

export const statesTimes = (text: string) => text.search(TIMES) >= 0;

export const hasNoFixedCount = (sentence: string) =>
  (OPEN.test(sentence) && !WITHIN_ROW.test(sentence)) || LENGTH.test(sentence);

/** Each number of rows to work in a sentence. `length` is null for one that is not exact. */
export function rowCounts(sentence: string): { unit: Unit; length: number | null }[] {
  return [...sentence.matchAll(ROW_COUNT)].flatMap(
    ({ 1: count = '', 2: adjectives = '', 3: word = '', index }) => {
      const before = wordsBefore(sentence, index);
      if (PLACE_BEFORE.test(before)) return [];
      const length = /^\d/.test(count) ? numberOf(count) : 1;
      const exact = !VAGUE_BEFORE.test(before) && (length < 2 || !SPREAD_OUT.test(adjectives));
      return { unit: unitOf(word), length: exact ? length : null };
    },
  );
}

/** How often, from the words after the rows that are repeated. Null if they can be read in several ways. */
export function readTimes(rest: string): Times | null {
  if (OPEN.test(rest) || LENGTH.test(rest)) return 'open';
  const [match, another] = rest.matchAll(TIMES);
  if (another || rowCounts(rest).length > 0) return null;
  if (!match && OPEN_REPEAT.test(rest)) return 'open';
  if (!match) {
    if (/\b(?:times|repeats)\b|^,? to /i.test(rest)) return null;
    return { count: 1, sense: /\b(?:again|more)\b/i.test(rest) ? 'more' : 'unstated' };
  }
  if (VAGUE_BEFORE.test(wordsBefore(rest, match.index))) return null;
  const count = numberOf(match[1] ?? match[2] ?? match[3] ?? '');
  const around = rest.slice(Math.max(0, match.index - 20), match.index + match[0].length + 14);
  const more = /\b(?:more|another|additional|further|extra|again)\b/i.test(around);
  const total = /\b(?:total|in all|altogether)\b/i.test(around);
  // "3 more times (4 in total)" is settled by the word that stands with the count.
  if (more && total && !/more/i.test(match[0])) return null;
  return { count, sense: more ? 'more' : total ? 'total' : 'plain' };
}

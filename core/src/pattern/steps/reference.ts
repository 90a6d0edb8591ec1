import type { Unit } from '../plan';
import { COUNT, DASH, expression, numberOf, ROW_WORD } from '../words';
import { ANOTHER_ROW, rangesOf, ROW_NUMBER, unitOf, type Range } from './ranges';

/**
 * Rows that a line refers to: by number, by position ("the last 2 rows") or by name ("the increase round").
 * `series` is the "heel" of "heel rows 1-2".
 */
export type Reference =
  | { by: 'number'; unit: Unit; ranges: Range[]; series: string | null }
  | { by: 'position'; unit: Unit; count: number }
  | { by: 'name'; unit: Unit; name: string };

const NTH = '\\d{1,4}(?:st|nd|rd|th)';
const NUMBERS = `${ROW_NUMBER}(?:${ANOTHER_ROW}(?! ?(?:more|additional|further|extra|total|times?|x)\\b))*`;
const BY_NUMBER = expression(`\\b(${ROW_WORD}|r(?= ?\\d))\\.? ?(${NUMBERS})`);
const BY_ORDINAL = expression(
  `\\b(${NTH}(?:(?:,| and| &| to) ${NTH}| ?${DASH} ?${NTH}){0,20}) (${ROW_WORD})\\b`,
);
const BY_POSITION = expression(
  `\\b(?:last|previous|these|those|this|that|above)(?: (${COUNT}))? (${ROW_WORD})\\b`,
);
const BY_NAME =
  /\b(?:rep|repeat|work)\.? (?:the )?(?!(?:the|another|next|every|each|first|second) )([a-z-]{3,20}) (row|round|rnd)\b/i;
const SERIES =
  /(?:^| )(?!(?:rep|repeat|repeating|work|working|knit|purl|crochet|weave|treadle|do|complete|follow|continue|cont|as|like|for|with|the|these|those|all|only|through|pattern|patt) $)([a-z-]+) $/i;

/** The first rows that `text` refers to, and the words on either side. */
export function readReference(text: string): { rows: Reference; lead: string; rest: string } | null {
  const found = (match: RegExpExecArray, rows: Reference) => ({
    rows,
    lead: text.slice(0, match.index),
    rest: text.slice(match.index + match[0].length),
  });
  const byNumber = (match: RegExpExecArray, word = '', numbers = '') => {
    const series = SERIES.exec(text.slice(0, match.index).slice(-40))?.[1]?.toLowerCase() ?? null;
    return found(match, { by: 'number', unit: unitOf(word), ranges: rangesOf(numbers), series });
  };
  const position = BY_POSITION.exec(text);
  const numbered = BY_NUMBER.exec(text);
  if (position && (!numbered || position.index < numbered.index)) {
    const [, count, word = ''] = position;
    const rows = count ? numberOf(count) : /s$/i.test(word) ? 0 : 1;
    return found(position, { by: 'position', unit: unitOf(word), count: rows });
  }
  const named = BY_NAME.exec(text);
  if (named && (!numbered || /^ ?(?:more )?times/.test(text.slice(numbered.index + numbered[0].length)))) {
    return found(named, { by: 'name', unit: unitOf(named[2] ?? ''), name: named[1] ?? '' });
  }
  const ordinal = /\d(?:st|nd|rd|th)/i.test(text) && BY_ORDINAL.exec(text);
  if (ordinal && (!numbered || ordinal.index < numbered.index))
    return byNumber(ordinal, ordinal[2], ordinal[1]);
  return numbered && byNumber(numbered, numbered[1], numbered[2]);
}

import type { Unit } from '../plan';
import type { Side } from '../types';
import { DASH, numberOf, ROW_WORD, withDigits } from '../words';
import { ANOTHER_ROW, MAX_RANGES, rangesOf, ROW_NUMBER, rowsIn, UNIT, unitOf, type Range } from './ranges';

/** What opens a line that is a row: "Rows 3-7 (RS):", "1st round", "Set-up row:". */
export interface Label {
  unit: Unit;
  ranges: Range[];
  /** For a row with no number. */
  name: string | null;
  /** Rows that an unnumbered label stands for: 4 for "Next 4 rows", Infinity for "Every round". */
  length: number;
  /** "…and all WS rows": the line also serves the rows that its neighbours leave out, up to this one. */
  fillsTo: number | null;
  side: Side | null;
  body: string;
}

export const rowsOf = ({ ranges, length }: Label) => Math.max(length, rowsIn(ranges));

const ASIDE = '(?: ?[([][^()[\\]]{1,60}[)\\]])';
const NUMBERS = `${ROW_NUMBER}(?:(?: ?\\((?:RS|WS)\\))?${ANOTHER_ROW})*`;
const ALTERNATE = '(?:odd|even|alt|alternate|other|[RW]S|(?:right|wrong)[ -]side)\\.?(?:[ -](?:numbered|#))?';
const EVERY_OTHER = `(?:(?:all|every|each) )?(?:(?:foll|following|subsequent|remaining|other) )?${ALTERNATE}`;
const FILL = `,? \\(?(?:and|&) ${EVERY_OTHER}`;
const FILL_END = `(?: (?:through|thru|to) (?:${UNIT} ?)?\\d{1,4})?\\)?`;
const ONWARD = ` ?\\+|,? ?(?:etc\\.?|…|\\.{3})(?=:| \\()| (?:onwards?|and on)(?=:)|(?: ?${DASH} ?| to (?:the )?)end\\b`;
const YARN_OR_CHART =
  ' (?:odd|even|(?:in|with|using|of (?:\\w+ )?(?=chart|patt)) ?[a-z ]{1,20}\\d?)(?=(?: \\([RW]S\\))?:)';
const END = `(${ASIDE}{0,3})(\\):| ?[:.)=]| ${DASH}|${DASH}(?!\\d)|[,;]| |$)`;

const PREFIX = "((?:[a-z][a-z'’/-]{0,20}\\.?,? (?:[-–—] )?){0,4}?(?:short-|\\()?)";
const UNIT_FIRST = new RegExp(
  `^${PREFIX}(${UNIT})\\.? ?(?:#|no\\.? ?)?(${NUMBERS})(?:[a-d](?=:))?(${ASIDE}?${FILL} ${ROW_WORD}${FILL_END}|(${ONWARD})|${YARN_OR_CHART})?${END}`,
  'i',
);
const NUMBER_FIRST = new RegExp(
  `^${PREFIX}(${NUMBERS})(${FILL})? (${ROW_WORD})(${FILL} ${ROW_WORD})?\\b${END}`,
  'i',
);
/** Amigurumi rounds often have only a number, and the closing count tells them from a numbered list. */
const NUMBER_ALONE = new RegExp(
  `^(${NUMBERS})[.):] (?=.{0,200}(?:sc|inc|dec)\\b.{0,60}[([]\\d{1,3}[)\\]]\\.?$)`,
  'i',
);
const UNNUMBERED = new RegExp(
  `^((?:[a-z\\d][a-z\\d'’/-]{0,20}\\.? ){1,4}?(${ROW_WORD}))\\b(?:${ASIDE}{0,3}(?: ?:| ${DASH} )| \\([RW]S\\) )`,
  'i',
);
const NEXT_ROW = new RegExp(`^(next (${ROW_WORD}))\\b(${ASIDE}{0,3})(\\.| ?${DASH}| (?=[*([]|[kp]\\d))`, 'i');
const MENTIONS_ROW = new RegExp(`${ROW_WORD}|\\br\\.? ?#?\\d`, 'i');
const REMARK = 'notes?|tips?|hint|errat(?:a|um)|correction|example';
const NOT_A_NAME = new RegExp(
  `\\b(?:rep|repeat|repeating|work|working|knit|purl|crochet|weave|continue|cont|stop|end|ending|start|starting|begin|beginning|after|before|until|from|to|on|in|at|of|for|with|as|see|do|redo|finish|follow|skip|omit|the|these|this|those|per|times|about|between|total|finished|${REMARK})\\b`,
  'i',
);
const PROSE =
  /^(?:is|are|was|were|forms?|sets?|makes? (?:up|the|one)|of|will|has|have|shows?|establish(?:es)?|creates?|completes?|should|can|may|must|and|in|on|above|below|from|twice|once|again|more|times|begins?|ends?|uses?|adds?|gives?|\S+ (?:more )?times)\b/i;
/** A whole word in lower case that gives no order. Abbreviations are shorter or have a digit. */
const PLAIN_WORD =
  /^(?!(?:repeat|using|chain|change|switch|single|double|treble|increase|decrease|magic|place|continue|garter|stockinette|stocking|tabby|plain|twill|weave|treadle|working|crochet|fasten|right|wrong)\b)[a-z]{5,}\b/;
/** What may stand before a label: sizes, a list number, a side, or the mark that opens a repeat. */
const LEAD_IN =
  /^(?:(?:for )?(?:all )?sizes?\b[^:]{0,60}: |(?:step )?\d{1,3}[.):] (?=[a-z])|[([][RW]S[)\]] |\*{1,4} ?)/i;
const TITLE = new RegExp(`^(?!(?:${REMARK})\\b)[a-z][a-z -]{1,30}: (?=[^:.]{1,40}:)`, 'i');

/** "Cuff round 2:" is a label, and "Repeat round 2:" is not. */
const namesRows = (prefix: string, end: string) => end.includes(':') && !NOT_A_NAME.test(prefix);

/** With no colon, "Rows 3-6 contain…" and "Round 5 increases…" talk about rows: the verb agrees with them. */
function isProse(word: string, end: string, body: string): boolean {
  if (end.includes(':') || (end.trim() !== '' && !/^[a-z]/.test(body))) return false;
  const verb = end === ' ' ? PLAIN_WORD.exec(body)?.[0] : undefined;
  return PROSE.test(body) || (verb !== undefined && /s$/i.test(word) !== /[^s]s$/.test(verb));
}

function sideIn(label: string): Side | null {
  const right = /\b(?:RS|right[ -]side)\b/i.test(label);
  const wrong = /\b(?:WS|wrong[ -]side)\b/i.test(label);
  return right === wrong ? null : right ? 'RS' : 'WS';
}

/** "Even rows 2-10" is every other row of the range. */
function alternate({ from, to }: Range): Range[] {
  const length = Math.floor((to - from) / 2) + 1;
  if (length > MAX_RANGES) return [];
  return Array.from({ length }, (_, step) => ({ from: from + 2 * step, to: from + 2 * step }));
}

function labelFrom(text: string, match: RegExpExecArray, word: string, fields: Partial<Label>): Label {
  const body = text.slice(match[0].length).trim();
  return {
    unit: unitOf(word),
    ranges: [],
    name: null,
    length: 1,
    fillsTo: null,
    side: sideIn(match[0]),
    body,
    ...fields,
  };
}

function unitFirst(text: string): Label | null {
  const match = UNIT_FIRST.exec(text);
  if (!match) return null;
  const [all, prefix = '', word = '', numbers = '', extent = '', onward, asides = '', end = ''] = match;
  const body = text.slice(all.length).trim();
  if (prefix && !namesRows(prefix, end)) return null;
  if (isProse(word, end, body)) return null;
  let ranges = rangesOf(numbers);
  // In "Rnd 3 - 6 sc in ring" and "Row 1, 2 dc in next st" the second number is part of the instruction.
  const parted =
    /^\d+(?: [-–—]|[-–—] |[,;])/.test(numbers) || /^\w+ in(?:to)? (?:\w+ ){0,2}(?:ring|MR)\b/i.test(body);
  if (parted && end === ' ' && !asides && !/s$/i.test(word)) {
    ranges = rangesOf(String(parseInt(numbers, 10)));
  }
  const saysAlternate =
    /\b(?:odd|even)\b(?![ -]?(?:up|out))/i.test(prefix + asides + extent) ||
    /\b[RW]S $/.test(prefix) ||
    /^ ?\((?:all )?[RW]S rows/.test(asides);
  const fills = MENTIONS_ROW.test(extent);
  if (saysAlternate && !fills && !/work even/i.test(asides)) ranges = ranges.flatMap(alternate);
  const length = onward ? Infinity : 1;
  const fillsTo = fills ? Number(/(\d+)\)?$/.exec(extent)?.[1] ?? Infinity) : null;
  return ranges.length > 0 ? labelFrom(text, match, word, { ranges, fillsTo, length }) : null;
}

function numberFirst(text: string): Label | null {
  const match = /^\d|\d(?:st|nd|rd|th)/i.test(text) && NUMBER_FIRST.exec(text);
  if (!match) return null;
  const [all, prefix, numbers = '', fillBefore, word = '', fillAfter, asides = '', end = ''] = match;
  const ranges = rangesOf(numbers);
  const isOrdinal = /\d(?:st|nd|rd|th)/i.test(numbers);
  if (prefix && (!isOrdinal || !namesRows(prefix, end))) return null;
  const isCount = /s$/i.test(word) && /^\w+$/.test(numbers);
  if (!isOrdinal && (isCount || !(end.includes(':') || asides))) return null;
  if (isProse(word, end, text.slice(all.length).trim())) return null;
  return ranges.length > 0
    ? labelFrom(text, match, word, { ranges, fillsTo: (fillBefore ?? fillAfter) ? Infinity : null })
    : null;
}

function numberAlone(text: string): Label | null {
  const match = /^\d/.test(text) && NUMBER_ALONE.exec(text);
  const ranges = match ? rangesOf(match[1] ?? '') : [];
  return match && ranges.length > 0 ? labelFrom(text, match, 'rnd', { ranges }) : null;
}

const NEXT_ROWS = /^(?:next|following|last|final) (\d{1,4})/i;
const OTHER_ROWS = `(?:(?=all|every|each)${EVERY_OTHER} ${ROW_WORD}|${ALTERNATE} (?:rows|rounds|rnds))`;
const FILLER_NAME = new RegExp(`^${OTHER_ROWS}$`, 'i');
const FILLER_SENTENCE = new RegExp(`^(?:(?:knit|purl|work|k|p) |on )?${OTHER_ROWS}\\b`, 'i');

/** "Purl all WS rows." can stand in for rows that are not written out. */
export const tellsOfOtherRows = (text: string) => FILLER_SENTENCE.test(text);

function unnumbered(text: string): Label | null {
  const match = UNNUMBERED.exec(text) ?? NEXT_ROW.exec(text);
  if (!match) return null;
  const [all, name = '', word = ''] = match;
  if (
    NOT_A_NAME.test(name.replace(/^(?:purl|knit|beginning|starting) (?=\S+$)/i, '')) ||
    all.length === text.length
  )
    return null;
  if (FILLER_NAME.test(name)) return labelFrom(text, match, word, { name, fillsTo: Infinity });
  const count = NEXT_ROWS.exec(name)?.[1];
  if (count) return labelFrom(text, match, word, { length: numberOf(count) });
  if (/\b(?:all|every|each)\b|\b(?:following|remaining) \w+s$/i.test(name))
    return labelFrom(text, match, word, { length: Infinity });
  return /s$/i.test(word) || /\d/.test(name) ? null : labelFrom(text, match, word, { name });
}

const OPENS_WITH_ROW = new RegExp(`^(?:next )?${UNIT}(?![a-z])|^\\d`, 'i');
const MAX_LABEL_LENGTH = 400;

function openingLabel(written: string): Label | null {
  const end = written.slice(0, MAX_LABEL_LENGTH).search(/:|\((?:RS|WS)| [-–—] /i);
  if (end < 0 ? !OPENS_WITH_ROW.test(written) : !MENTIONS_ROW.test(written.slice(0, end + 20))) return null;
  const text =
    end < 0 || /^\w+ \d+\b/.test(written) ? written : withDigits(written.slice(0, end)) + written.slice(end);
  return unitFirst(text) ?? numberFirst(text) ?? unnumbered(text);
}

/** The label of a line with no markup, if it has one. */
export function readLabel(line: string): Label | null {
  const text = line.replace(LEAD_IN, '');
  return openingLabel(text) ?? (TITLE.test(text) ? openingLabel(text.replace(TITLE, '')) : numberAlone(line));
}

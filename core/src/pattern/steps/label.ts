import type { Unit } from '../plan';
import type { Side } from '../types';
import { DASH, numberOf, ROW_WORD, withDigits } from '../words';

export interface Range {
  from: number;
  to: number;
}

/** What opens a line that is a row: "Rows 3-7 (RS):", "1st round", "Set-up row:". */
export interface Label {
  unit: Unit;
  ranges: Range[];
  /** For a row with no number. */
  name: string | null;
  /** Rows that an unnumbered label stands for: 4 for "Next 4 rows", Infinity for "Every round". */
  length: number;
  /** "…and all WS rows": the line also serves the rows that the lines around it leave out. */
  fills: boolean;
  side: Side | null;
  body: string;
}

const MAX_ALTERNATE_ROWS = 100;
const UNIT = `(?:${ROW_WORD}|r)`;
const NUMBER = '\\d{1,4}(?!\\.?\\d)(?:st|nd|rd|th)?';
const ASIDE = '(?: ?[([][^()[\\]]{1,60}[)\\]])';
const THROUGH = `(?: ?${DASH} ?| (?:to|through|thru) )`;
const AND = '(?:,? ?(?:and|&|\\+) ?|, ?|/)';
const MORE = `(?:${THROUGH}|${AND})(?:${UNIT}\\.? ?)?${NUMBER}`;
/** Row numbers after a row word, as in labels and in references to them. */
export const NUMBERS = `${NUMBER}(?:${MORE}(?! ?(?:more|times?|x)\\b))*`;
const LABEL_NUMBERS = `${NUMBER}(?:(?: ?\\((?:RS|WS)\\))?${MORE})*`;
const ALTERNATE = '(?:odd|even|alt|alternate|other|[RW]S|(?:right|wrong)[ -]side)(?:[ -]numbered)?';
const EVERY_OTHER = `(?:all|every|each)(?: (?:foll|following|subsequent|remaining))? ${ALTERNATE}`;
const FILL = `,? \\(?(?:and|&) ${EVERY_OTHER}`;
const FILL_END = `(?: (?:through|thru|to) (?:${UNIT} ?)?\\d{1,4})?\\)?`;
const END = `(${ASIDE}{0,3})( ?[:.)=]| ${DASH}|${DASH}(?!\\d)|,| |$)`;

const PREFIX = "((?:[a-z][a-z'’/-]{0,20}\\.?,? (?:[-–—] )?){0,4}?)";
const UNIT_FIRST = new RegExp(
  `^${PREFIX}(${UNIT})\\.? ?(?:#|no\\.? ?)?(${LABEL_NUMBERS})(?:[a-d](?=:))?(${ASIDE}?${FILL} ${ROW_WORD}${FILL_END}| ?\\+| (?:onwards?|and on|odd|even)(?=:))?${END}`,
  'i',
);
const NUMBER_FIRST = new RegExp(
  `^(${LABEL_NUMBERS})(${FILL})? (${ROW_WORD})(${FILL} ${ROW_WORD})?\\b${END}`,
  'i',
);
const UNNUMBERED = new RegExp(
  `^((?:[a-z\\d][a-z\\d'’/-]{0,20}\\.? ){1,4}?(${ROW_WORD}))\\b(${ASIDE}{0,3})( ?:| ${DASH} )`,
  'i',
);
const NEXT_ROW = new RegExp(`^(next (${ROW_WORD}))\\b(${ASIDE}{0,3})(\\.| ?${DASH}| (?=[*([]|[kp]\\d))`, 'i');
const NOT_A_NAME =
  /\b(?:rep|repeat|repeating|work|working|knit|purl|crochet|weave|continue|cont|stop|end|ending|start|starting|begin|beginning|after|before|until|from|to|on|in|at|of|for|with|as|see|do|follow|skip|omit|the|these|this|those|per|note|times|about|between|total|finished)\b/i;
const PROSE =
  /^(?:is|are|was|were|forms?|sets?|makes? (?:up|the|one)|of|will|has|have|shows?|establish(?:es)?|creates?|completes?|should|can|may|must|and|in|on|above|below|from|twice|once|again|more|times|begins?|ends?|uses?|adds?|gives?|\S+ (?:more )?times)\b/i;
const LEAD_IN = /^(?:(?:for )?(?:all )?sizes?\b[^:]{0,60}: |(?:step )?\d{1,3}[.):] (?=[a-z]))/i;

export function unitOf(word: string): Unit {
  if (/^pick/i.test(word)) return 'Pick';
  return /^(?:round|rnd|rd)/i.test(word) ? 'Rnd' : 'Row';
}

const RANGE_PART = new RegExp(`(${THROUGH})?(?:${UNIT}\\.? ?)?(${NUMBER})`, 'gi');

/** "1, 5-7 and 9" as ranges. Empty if one runs backwards. */
export function rangesOf(written: string): Range[] {
  if (/^\d+$/.test(written)) return [{ from: Number(written), to: Number(written) }];
  const numbers = /^\d+(?:-\d+){2,}$/.test(written) ? written.replace(/-/g, ',') : written;
  const ranges: Range[] = [];
  RANGE_PART.lastIndex = 0;
  for (let part = RANGE_PART.exec(numbers); part; part = RANGE_PART.exec(numbers)) {
    const number = numberOf(part[2] ?? '');
    const last = ranges[ranges.length - 1];
    if (part[1] && last) {
      if (number < last.from || last.to !== last.from) return [];
      last.to = number;
    } else ranges.push({ from: number, to: number });
  }
  return ranges;
}

function sideIn(label: string): Side | null {
  const right = /\b(?:RS|right[ -]side)\b/i.test(label);
  const wrong = /\b(?:WS|wrong[ -]side)\b/i.test(label);
  return right === wrong ? null : right ? 'RS' : 'WS';
}

/** "Even rows 2-10" is every other row of the range. */
function alternate({ from, to }: Range): Range[] {
  const length = Math.floor((to - from) / 2) + 1;
  if (length > MAX_ALTERNATE_ROWS) return [];
  return Array.from({ length }, (_, step) => ({ from: from + 2 * step, to: from + 2 * step }));
}

function labelFrom(text: string, match: RegExpExecArray, word: string, fields: Partial<Label>): Label {
  const body = text.slice(match[0].length).trim();
  return {
    unit: unitOf(word),
    ranges: [],
    name: null,
    length: 1,
    fills: false,
    side: sideIn(match[0]),
    body,
    ...fields,
  };
}

function unitFirst(text: string): Label | null {
  const match = UNIT_FIRST.exec(text);
  if (!match) return null;
  const [all, prefix = '', word = '', numbers = '', extent = '', asides = '', end = ''] = match;
  const body = text.slice(all.length).trim();
  if (prefix && (NOT_A_NAME.test(prefix) || !end.includes(':'))) return null;
  if (!end.includes(':') && PROSE.test(body)) return null;
  let ranges = rangesOf(numbers);
  // In "Rnd 3 - 6 sc in ring" and "Row 1, 2 dc in next st" the second number is part of the instruction.
  if (end === ' ' && !asides && !/s$/i.test(word) && /^\d+(?: [-–—]|,)/.test(numbers)) {
    ranges = rangesOf(String(parseInt(numbers, 10)));
  }
  const saysAlternate =
    /\b(?:odd|even)\b(?![ -]?(?:up|out))/i.test(prefix + asides + extent) || /\b[RW]S $/.test(prefix);
  const fills = /\b(?:all|every|each)\b/i.test(extent);
  if (saysAlternate && !fills && !/work even/i.test(asides)) ranges = ranges.flatMap(alternate);
  const length = /^ ?(?:\+|onward|and on)/i.test(extent) ? Infinity : 1;
  return ranges.length > 0 ? labelFrom(text, match, word, { ranges, fills, length }) : null;
}

function numberFirst(text: string): Label | null {
  const match = /^\d/.test(text) && NUMBER_FIRST.exec(text);
  if (!match) return null;
  const [all, numbers = '', fillBefore, word = '', fillAfter, asides = '', end = ''] = match;
  const ranges = rangesOf(numbers);
  const isOrdinal = /\d(?:st|nd|rd|th)/i.test(numbers);
  const isCount = /s$/i.test(word) && /^\w+$/.test(numbers);
  if (!isOrdinal && (isCount || !(end.includes(':') || asides))) return null;
  if (!end.includes(':') && PROSE.test(text.slice(all.length).trim())) return null;
  return ranges.length > 0
    ? labelFrom(text, match, word, { ranges, fills: Boolean(fillBefore ?? fillAfter) })
    : null;
}

const NEXT_ROWS = /^(?:next|following|last|final) (\d{1,4})/i;
const FILLER_NAME = new RegExp(`^(?:${EVERY_OTHER} ${ROW_WORD}|${ALTERNATE} (?:rows|rounds|rnds))$`, 'i');

function unnumbered(text: string): Label | null {
  const match = UNNUMBERED.exec(text) ?? NEXT_ROW.exec(text);
  if (!match) return null;
  const [all, name = '', word = ''] = match;
  if (
    NOT_A_NAME.test(name.replace(/^(?:purl|knit|beginning|starting) (?=\S+$)/i, '')) ||
    all.length === text.length
  )
    return null;
  if (FILLER_NAME.test(name)) return labelFrom(text, match, word, { name, fills: true });
  const count = NEXT_ROWS.exec(name)?.[1];
  if (count) return labelFrom(text, match, word, { length: numberOf(count) });
  if (/\b(?:all|every|each|following|remaining)\b/i.test(name))
    return labelFrom(text, match, word, { length: Infinity });
  return /s$/i.test(word) || /\d/.test(name) ? null : labelFrom(text, match, word, { name });
}

const MENTIONS_ROW = new RegExp(`${ROW_WORD}|\\br\\.? ?#?\\d`, 'i');
const OPENS_WITH_ROW = new RegExp(`^(?:next )?${UNIT}(?![a-z])|^\\d`, 'i');
const MAX_LABEL_LENGTH = 400;

/** The label of a line with no markup, if it has one. */
export function readLabel(line: string): Label | null {
  const written = line.replace(LEAD_IN, '');
  const end = written.slice(0, MAX_LABEL_LENGTH).search(/:|\((?:RS|WS)| [-–—] /i);
  if (end < 0 ? !OPENS_WITH_ROW.test(written) : !MENTIONS_ROW.test(written.slice(0, end + 20))) return null;
  const text =
    end < 0 || /^\w+ \d+\b/.test(written) ? written : withDigits(written.slice(0, end)) + written.slice(end);
  return unitFirst(text) ?? numberFirst(text) ?? unnumbered(text);
}

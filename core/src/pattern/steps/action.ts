import type { Unit } from '../plan';
import { COUNT, expression, numberOf, PIECE, ROW_WORD, withDigits } from '../words';
import { hasNoFixedCount, readTimes, rowCounts, statesTimes, type Times } from './amount';
import { rowsIn } from './ranges';
import { readReference, type Reference } from './reference';

/** What a line without a row label asks for. */
export type Action =
  | { kind: 'repeat'; rows: Reference; times: Times; /** The words after the reference. */ rest: string }
  | { kind: 'work'; unit: Unit | null; length: number }
  | { kind: 'unclear' };

export const UNCLEAR: Action = { kind: 'unclear' };
export const OPEN_WORK: Action = { kind: 'work', unit: null, length: Infinity };

export const VERB =
  '(?:rep|repeat|keep (?:repeat|work|knitt)ing|work|knit|purl|crochet|weave(?! in (?:the |all |any )?(?:loose |yarn )?(?:ends|tails))|continue|cont|do(?! not)|complete|rib|patt|(?:st|g|moss|garter|seed)[ -]st|[kp]\\d*|sc|hdc|dc|tr|spin|treadle|throw|follow)';
/** A verb that gives an order: at the start of a clause, unlike the one in "you will work". */
const ORDER = expression(
  `(?:^\\W{0,3}|[,:;] |\\b(?:then|now|and|next) |^(?:with|using) [^,]{1,30} )${VERB}\\b`,
);
const ORDER_BEFORE = expression(`(?<!not )\\b(?:${VERB}|repeating|working)\\.? (?:[a-z-]+ ){0,3}$`);
const REPEAT_ORDER = /(?:^|[,:;] |\b(?:then|now|and) )(?:rep|repeat)\b/i;
const REPEATS_STITCHES = /; rep(?:eat)? from|\bto (?:the )?end\b|\bacross\b|\baround\b/i;
const STARRED_REPEAT = /^rep(?:eat)? from \*/i;
const ENDING = expression(
  `[,;]? ?\\(?\\b(?:and )?(?:ending|end|finishing|beginning|starting|beg) (?:with|on|after|at) (?:[^,;.]{0,30}?\\b${ROW_WORD}\\b(?: \\d+)?|\\S+)`,
  'gi',
);
const RESTATEMENT =
  / ?[([][^()[\]]{0,50}\b(?:total|in all|altogether)\b[^()[\]]{0,20}[)\]]|,? for a total of \d+ (?:rows|rounds|rnds|picks|repeats)\b/gi;
/** Words that make a count a choice, multiply it or give another beside it. */
const QUALIFIED = expression(
  [
    '\\b(?:if|unless|optional(?:ly)?|alternatively|for an? (?:\\w+ )?(?:long|short|deep|tall|wid|narrow|bigg|larg|small|loos|slouchi)er)\\b',
    '(?<!all )\\bsizes?\\b(?! (?:[\\d.]+ ?)?(?:mm|needle|hook|circular|dpn))',
    '\\bfor [^\\s,]+(?:(?:,| and| &) [^\\s,]+){0,9} only\\b',
    '\\b(?:(?:times|twice) (?:across|around)|apart)\\b',
    '\\b(?:less|fewer|than|alternating|revers(?:ed|ing)|in reverse(?! st)|reverse order|omitting|skipping)\\b',
    `\\b(?:(?:of|for|in|with) each (?!st|dc|sc|ch|hdc|tr)|${ROW_WORD} each\\b)`,
    '(?:\\band|\\bthen|,) (?:knit |purl |work )?\\d+(?: (?:in|with|of|for|more(?! time))\\b|\\.?$)',
  ].join('|'),
);
const SHAPING = expression(
  `\\b(?:every|each|foll|following|alt|alternate) (?:\\S{1,12} ){0,3}${ROW_WORD}\\b`,
);
const SHAPING_VERB =
  /\b(?:inc\b|dec\b|increas|decreas|bind(?:ing)? off|cast(?:ing)? (?:off|on)|BO\b|rep\b|repeat)/i;
const AT_EDGE_OF_ROWS = expression(
  `\\b(?:each |both )?(?:beg|beginning|start|ends?)\\.? of (?:the |each of the )?(?:next|foll|following) (?:(${COUNT}) rows|row)\\b`,
);
const MENTIONS_ROWS = expression(`\\b${ROW_WORD}\\b`);
const ELSEWHERE =
  /\b(?:work|knit|make|crochet|complete)\b[^.]{0,40}\b(?:as for|same as|the same|same way|to match|(?:as|like) (?:the )?(?:first|back|front|left|right)\b)|\brevers(?:e|ing) (?:all |the )?shaping|\b(?:work|knit) (?:the |from |through )?(?:\S{1,20} ){0,2}chart\b|^(?:work|continue|cont) (?:even|straight|as (?:set|established|for)|in (?:\S{1,20} ){0,2}(?:pattern|patt|stitch|st|rib|stockinette|garter)\b)/i;
const UNCOUNTED_ROWS = expression(
  `\\b(?:next|following|for) ${COUNT} (?:[RW]S )?${ROW_WORD}\\b|\\b(?:for|work|knit|weave|crochet) ${COUNT} (?:\\w+ )?(?:ridges?|repeats|reps)\\b|[\\d-] ?[)\\]}] (?:more )?(?:rows|rounds|rnds|picks)\\b`,
);
const DEPARTS = expression(
  `\\b(?:skip|jump|go|proceed|return)(?: ahead| back| on| straight)? to ${ROW_WORD} \\d|\\b(?:skip|omit) ${ROW_WORD} \\d|\\bstop here\\b`,
);
const MORE_PIECES = expression(
  [
    `^\\d+ ${PIECE}s:?$`,
    '^make (?:a |the )?(?:second|another|other)\\b|\\(make \\d',
    `\\bmake (?:(?!1\\b)\\d+|\\d+ more)(?: ${PIECE}s?\\b|\\.?$| (?:alike|the same|in the same way))`,
    `\\b(?:make|knit|crochet|work) (?:a second|the (?:second|other)|another) ${PIECE}\\b`,
  ].join('|'),
);
/** Rows with no verb that we know, unlike a tally ("40 rows in total") or a gauge. */
const BARE_ROWS = expression(
  `^(?:then |now )?(?:\\w+ stitch |add |make |finish with )?${COUNT} (?:more )?${ROW_WORD}\\b(?!.{0,40}(?:[=:"”]|\\b(?:total|in all|worked|completed?|done|makes?|forms?|is|are|remain|rem|sts|cm|inch(?:es)?)\\b))`,
);
export const INTRODUCES = /\bas follows\b|\bbelow\b|:$/i;
export const SENTENCE_END = /(?<!\b(?:[Rr]ep|[Cc]ont|[Bb]eg))[.!] (?=[A-Z])/;

function repeatIn(sentence: string, namesAnEnd: boolean): Action | null {
  const reference = readReference(sentence);
  if (!reference) return null;
  const { rows, lead, rest } = reference;
  const ordered = rows.by === 'name' || ORDER_BEFORE.test(lead.slice(-60));
  if (!ordered || /\b(?:to|of|in|into|on|across|along|from|after|before) (?:the )?$/i.test(lead.slice(-12)))
    return null;
  const plain = rest.replace(RESTATEMENT, '');
  const counted = statesTimes(plain) ? plain : rest;
  const goesOn =
    /\b(?:keep|continue|cont)\b/i.test(lead) && !statesTimes(rest) && rowCounts(rest).length === 0;
  const times = goesOn ? 'open' : readTimes(counted);
  if (times === 'open')
    return /\bthen\b/i.test(rest) && readReference(rest) ? UNCLEAR : { kind: 'repeat', rows, times, rest };
  const rowsBesides = readReference(counted) !== null || rowCounts(lead).length > 0;
  // "Work through Row 8" names the row to stop at.
  const isGoal = rows.by === 'number' && rowsIn(rows.ranges) === 1 && /\b(?:through|complete) $/i.test(lead);
  const inDoubt = namesAnEnd || isGoal || rowsBesides || QUALIFIED.test(lead + counted);
  return !times || inDoubt ? UNCLEAR : { kind: 'repeat', rows, times, rest };
}

function workIn(sentence: string): Action | null {
  if (hasNoFixedCount(sentence)) return OPEN_WORK;
  const [count, another] = rowCounts(sentence);
  if (!count) return null;
  const { unit, length } = count;
  if (another || length === null || statesTimes(sentence) || REPEAT_ORDER.test(sentence)) return UNCLEAR;
  if (INTRODUCES.test(sentence)) return null;
  return /\btotal|\bin all\b/i.test(sentence) || QUALIFIED.test(sentence)
    ? UNCLEAR
    : { kind: 'work', unit, length };
}

/** "Bind off 3 sts at the start of the next 2 rows" can be counted. Shaping at intervals holds. */
function shapingIn(sentence: string): Action | null {
  const edge = AT_EDGE_OF_ROWS.exec(sentence);
  if (!SHAPING_VERB.test(sentence)) return edge?.[1] ? UNCLEAR : null;
  if (!edge) return SHAPING.test(sentence) && /\d|until|twice/.test(sentence) ? UNCLEAR : null;
  const rest = sentence.replace(edge[0], '');
  const alone =
    !MENTIONS_ROWS.test(rest) && !statesTimes(rest) && !QUALIFIED.test(rest) && !hasNoFixedCount(rest);
  return alone ? { kind: 'work', unit: 'Row', length: numberOf(edge[1] ?? '1') } : UNCLEAR;
}

/** "Rows 1 and 2 are worked 3 more times", "Alternate these 2 rows until…". */
function repeatsWithNoOrder(sentence: string): boolean {
  const reference = readReference(sentence);
  if (!reference || /\b(?:have|has|will|when|after|once|if|on|in|of)\b/i.test(reference.lead)) return false;
  return statesTimes(reference.rest) || /^,? until\b/i.test(reference.rest);
}

function actionIn(written: string): Action | null {
  if (DEPARTS.test(written) || MORE_PIECES.test(written)) return UNCLEAR;
  const sentence = written.replace(ENDING, '').replace(/^[, ]+/, '');
  const shaping = shapingIn(sentence);
  if (shaping) return shaping;
  if (ORDER.test(sentence)) {
    const namesAnEnd = (written.match(ENDING) ?? []).some((ending) => /\d/.test(ending));
    const action = repeatIn(sentence, namesAnEnd) ?? workIn(sentence);
    if (action) return action;
    if (REPEAT_ORDER.test(sentence) && !REPEATS_STITCHES.test(sentence)) return UNCLEAR;
    if (ELSEWHERE.test(sentence) && !INTRODUCES.test(sentence)) return UNCLEAR;
  }
  const impliesRows =
    UNCOUNTED_ROWS.test(sentence) ||
    BARE_ROWS.test(sentence) ||
    (/\b(?:times|twice|until)\b/i.test(sentence) && repeatsWithNoOrder(sentence));
  return impliesRows && !INTRODUCES.test(sentence) ? UNCLEAR : null;
}

/** The rows that a line asks for, or null if it asks for none. Several requests in one line are unclear. */
export function readAction(text: string): Action | null {
  const sentences = text
    .replace(/^\d{1,3}[.)] /, '')
    .split(SENTENCE_END)
    .map(withDigits);
  // "Repeat from *" with its mark on the same line repeats stitches, unless the line has rows in it.
  const marked = sentences.findIndex((sentence) => sentence.includes('*'));
  const others = sentences.filter((sentence, index) => index === marked || !STARRED_REPEAT.test(sentence));
  const [action = null, another] = others.flatMap((sentence) => actionIn(sentence) ?? []);
  return another || (action && others.length < sentences.length) ? UNCLEAR : action;
}

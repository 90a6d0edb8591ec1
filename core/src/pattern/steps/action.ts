import type { Unit } from '../plan';
import { DASH, MULTIPLE, numberOf, ROW_WORD, withDigits } from '../words';
import { NUMBERS, rangesOf, unitOf, type Range } from './label';

/** Rows that a line refers to: by number, by position ("the last 2 rows") or by name ("the increase round"). */
export type Reference =
  | { by: 'number'; unit: Unit; ranges: Range[] }
  | { by: 'position'; unit: Unit; count: number }
  | { by: 'name'; unit: Unit; name: string };

/** `plain` is "3 times" with neither "more" nor "in total". */
export type Times = { count: number; sense: 'more' | 'total' | 'plain' } | 'open';

/** What a line without a row label asks for. */
export type Action =
  | { kind: 'repeat'; rows: Reference; times: Times; /** The words after the reference. */ rest: string }
  | { kind: 'work'; unit: Unit | null; length: number }
  | { kind: 'unclear' };

const UNCLEAR: Action = { kind: 'unclear' };
const COUNT = '\\d{1,9}(?!\\d)';
const NTH = '\\d{1,4}(?:st|nd|rd|th)';
const expression = (source: string, flags = 'i') => new RegExp(source, flags);

const VERB =
  '(?:rep|repeat|work|knit|purl|crochet|weave(?! in (?:the |all |any )?(?:loose |yarn )?(?:ends|tails))|continue|cont|do|complete|rib|k|p|sc|hdc|dc|tr|spin|treadle|follow)';
/** A verb that gives an order: at the start of a clause, unlike the one in "you will work". */
const ORDER = expression(`(?:^|[,:;] |\\b(?:then|now|and|next) )${VERB}\\b`);
const ORDER_BEFORE = expression(`\\b(?:${VERB}|repeating|working)\\.? (?:[a-z]+ ){0,3}$`);
const MENTIONS_ROWS = expression(`\\b${ROW_WORD}\\b`);
const REPEAT_ORDER = expression('(?:^|[,:;] |\\b(?:then|now|and) )(?:rep|repeat)\\b');
const BY_NUMBER = expression(`\\b(${ROW_WORD}|r(?= ?\\d))\\.? ?(${NUMBERS})`);
const BY_ORDINAL = expression(`\\b(${NTH}(?:(?:,| and| &| to) ${NTH}|${DASH}${NTH}){0,20}) (${ROW_WORD})\\b`);
const BY_POSITION = expression(
  `\\b(?:last|previous|these|those|this|that|above)(?: (${COUNT}))? (${ROW_WORD})\\b`,
);
const BY_NAME = expression(`\\b(?:rep|repeat|work)\\.? (?:the )?([a-z-]{3,20}) (row|round|rnd)\\b`);
const ROW_COUNT = expression(
  `\\b(${COUNT}|a|another) (?:(?:more|further|additional|plain|extra|even) )?(${ROW_WORD})\\b`,
  'gi',
);
const TIMES = expression(
  `(?:\\b(${COUNT}) ?(?:(?:more|additional|further|extra|total) )?(?:times?\\b|x(?![a-z\\d]))|\\b(${MULTIPLE})|(?:\\bx|×) ?(${COUNT}))`,
  'gi',
);
const VAGUE_BEFORE = expression(
  `(?:\\d ?(?:${DASH}|[/|.,])|\\b(?:\\w+ or|\\d+ to|about|approx\\.?|approximately|around|least|most|up to|(?:twen|thir|for|fif|six|seven|eigh|nine)ty-?|hundred(?: and)?)) ?$`,
);
const ENDING =
  /[,;]? \(?(?:and )?(?:ending|end|finishing|beginning|starting|beg) (?:with|on|after|at) [^,;.]{0,40}/gi;
const OPEN =
  /\b(?:until|till|to (?:the )?desired|as (?:many times|often|long) as|for (?:the )?(?:pattern|patt|length)|throughout)\b/i;
const WITHIN_ROW = /\b(?:until|till) [^,;.]{0,30}(?:before|marker|end of (?:the )?(?:row|round|rnd))/i;
const LENGTH =
  /\b(?:for|work|knit|weave|crochet) (?:about |approx\.? |another |a further )?[\d¼½¾][\d.,/¼½¾ ()[\]]{0,60}(?:cm\b|inch|["”″]|in\b(?! (?:next|each|the|same|first|last|ring)))/i;
const SHAPING = expression(
  `\\b(?:every|each|foll|following|alt|alternate) (?:\\S{1,12} ){0,3}${ROW_WORD}\\b`,
);
const SHAPING_VERB =
  /\b(?:inc|dec|increas|decreas|bind(?:ing)? off|cast(?:ing)? (?:off|on)|BO\b|rep\b|repeat)/i;
const AT_START_OF_ROWS = expression(
  `\\b(?:beg|beginning|start|end) of (?:the |each of the )?next (${COUNT}) (rows)\\b`,
);
const ELSEWHERE =
  /\b(?:work|knit|make|crochet|complete)\b[^.]{0,40}\b(?:as for|same as|the same|same way|to match|as (?:the )?(?:first|back|front|left|right)\b)|\brevers(?:e|ing) (?:all |the )?shaping|\b(?:work|knit) (?:the |from |through )?(?:\S{1,20} ){0,2}chart\b|^(?:work|continue|cont) (?:even|straight|as (?:set|established)|in (?:\S{1,20} ){0,2}(?:pattern|patt|stitch|st|rib|stockinette|garter)\b)/i;
const OVER_NEXT_ROWS = expression(`\\b(?:next|following|for) ${COUNT} ${ROW_WORD}\\b`);
const INTRODUCES = /\bas follows\b|\bbelow\b|:$/i;
const SENTENCE_END = /[.!] (?=[A-Z])/;

function matchesOf(pattern: RegExp, text: string): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}

const isVague = (text: string, index: number) =>
  VAGUE_BEFORE.test(text.slice(Math.max(0, index - 24), index));

/** The first rows that `text` refers to, and the words on either side. */
export function readReference(text: string): { rows: Reference; lead: string; rest: string } | null {
  const found = (match: RegExpExecArray, rows: Reference) => ({
    rows,
    lead: text.slice(0, match.index),
    rest: text.slice(match.index + match[0].length),
  });
  const position = BY_POSITION.exec(text);
  const numbered = BY_NUMBER.exec(text);
  if (position && (!numbered || position.index < numbered.index)) {
    const [, count, word = ''] = position;
    const rows = count ? numberOf(count) : /s$/i.test(word) ? 0 : 1;
    return found(position, { by: 'position', unit: unitOf(word), count: rows });
  }
  const named = BY_NAME.exec(text);
  if (
    named &&
    !/^(?:the|another|next|every|each|first|second)$/i.test(named[1] ?? '') &&
    (!numbered || /^ ?(?:more )?times/.test(text.slice(numbered.index + numbered[0].length)))
  ) {
    return found(named, { by: 'name', unit: unitOf(named[2] ?? ''), name: named[1] ?? '' });
  }
  const ordinal = /\d(?:st|nd|rd|th)/i.test(text) && BY_ORDINAL.exec(text);
  if (ordinal && (!numbered || ordinal.index < numbered.index)) {
    return found(ordinal, {
      by: 'number',
      unit: unitOf(ordinal[2] ?? ''),
      ranges: rangesOf(ordinal[1] ?? ''),
    });
  }
  return (
    numbered &&
    found(numbered, { by: 'number', unit: unitOf(numbered[1] ?? ''), ranges: rangesOf(numbered[2] ?? '') })
  );
}

function readTimes(rest: string): Times | null {
  if (OPEN.test(rest) || LENGTH.test(rest)) return 'open';
  const [match, another] = matchesOf(TIMES, rest);
  if (another || matchesOf(ROW_COUNT, rest).length > 0) return null;
  if (!match) return /\btimes\b/i.test(rest) ? null : { count: 1, sense: 'more' };
  if (isVague(rest, match.index)) return null;
  const count = numberOf(match[1] ?? match[2] ?? match[3] ?? '');
  const around = rest.slice(Math.max(0, match.index - 20), match.index + match[0].length + 14);
  const more = /\b(?:more|another|additional|further|extra|again)\b/i.test(around);
  const total = /\b(?:total|in all|altogether)\b/i.test(around);
  // "3 more times (4 in total)" is settled by the word that stands with the count.
  if (more && total && !/more/i.test(match[0])) return null;
  return { count, sense: more ? 'more' : total ? 'total' : 'plain' };
}

const RESTATEMENT =
  / ?[([][^()[\]]{0,50}\b(?:total|in all|altogether)\b[^()[\]]{0,20}[)\]]|,? for a total of \d+ (?:rows|rounds|rnds|picks|repeats)\b/gi;

function repeatIn(sentence: string, endsOnRow: boolean): Action | null {
  const reference = readReference(sentence);
  if (!reference) return null;
  const { rows, lead, rest } = reference;
  const ordered = rows.by === 'name' || ORDER_BEFORE.test(lead.slice(-60));
  if (!ordered || /\b(?:to|of|in|into|on|across|along|from|after|before) (?:the )?$/i.test(lead.slice(-12)))
    return null;
  const hasCount = matchesOf(TIMES, rest.replace(RESTATEMENT, '')).length > 0;
  const counted = hasCount ? rest.replace(RESTATEMENT, '') : rest;
  const times = readTimes(counted);
  if (times === 'open')
    return /\bthen\b/i.test(rest) && readReference(rest) ? UNCLEAR : { kind: 'repeat', rows, times, rest };
  const rowsBesides = readReference(counted) !== null || matchesOf(ROW_COUNT, lead).length > 0;
  return !times || endsOnRow || rowsBesides ? UNCLEAR : { kind: 'repeat', rows, times, rest };
}

function workIn(sentence: string): Action | null {
  const counts = matchesOf(ROW_COUNT, sentence).filter(
    ([, count]) => count?.toLowerCase() !== 'a' || /^(?:work|knit|purl) a /i.test(sentence),
  );
  const [match, another] = counts;
  const open = (OPEN.test(sentence) && !WITHIN_ROW.test(sentence)) || LENGTH.test(sentence);
  if (open) return { kind: 'work', unit: null, length: Infinity };
  if (!match) return null;
  if (
    another ||
    isVague(sentence, match.index) ||
    matchesOf(TIMES, sentence).length > 0 ||
    REPEAT_ORDER.test(sentence)
  )
    return UNCLEAR;
  if (INTRODUCES.test(sentence) || /\btotal|\bin all\b/i.test(sentence))
    return INTRODUCES.test(sentence) ? null : UNCLEAR;
  const [, count = '', word = ''] = match;
  return { kind: 'work', unit: unitOf(word), length: /^a/i.test(count) ? 1 : numberOf(count) };
}

function actionIn(written: string): Action | null {
  const sentence = written.replace(ENDING, '');
  const edge = AT_START_OF_ROWS.exec(sentence);
  if (edge && matchesOf(ROW_COUNT, sentence).length === 1 && !SHAPING.test(sentence)) {
    return { kind: 'work', unit: 'Row', length: numberOf(edge[1] ?? '') };
  }
  if (edge || (SHAPING.test(sentence) && SHAPING_VERB.test(sentence) && /\d|until|twice/.test(sentence)))
    return UNCLEAR;
  if (!ORDER.test(sentence))
    return OVER_NEXT_ROWS.test(sentence) && !INTRODUCES.test(sentence) ? UNCLEAR : null;
  const endsOnRow = (written.match(ENDING) ?? []).some((ending) => BY_NUMBER.test(ending));
  const action = repeatIn(sentence, endsOnRow) ?? workIn(sentence);
  if (action) return action;
  const repeats =
    REPEAT_ORDER.test(sentence) &&
    !/; rep(?:eat)? from|\bto (?:the )?end\b|\bacross\b|\baround\b/i.test(sentence);
  return repeats || (ELSEWHERE.test(sentence) && !INTRODUCES.test(sentence)) ? UNCLEAR : null;
}

/** The rows that a line asks for, or null if it asks for none. Several requests in one line are unclear. */
export function readAction(text: string): Action | null {
  const sentences = text
    .replace(/^\d{1,3}[.)] /, '')
    .split(SENTENCE_END)
    .map(withDigits);
  const [action = null, another] = sentences.flatMap((sentence) => actionIn(sentence) ?? []);
  if (another) return UNCLEAR;
  return action ?? (/^make (?:a |the )?(?:second|another|other)\b/i.test(text) ? UNCLEAR : null);
}

/** "Row 3: Knit. Repeat this row twice more." asks for more rows after its own. */
export function readActionAfterRow(body: string): Action | null {
  const later = body
    .split(SENTENCE_END)
    .slice(1)
    .filter((sentence) => MENTIONS_ROWS.test(sentence));
  return later.length > 0 ? readAction(later.join('. ')) : null;
}

const COUNTED = 'sts?|stitches|sc|hdc|dc|htr|tr|dtr|loops|ends';
const CLOSING_COUNT = expression(
  `(?:[([{<] ?|[.;] |[^\\d ] ?(?:${DASH}|=) ?|[a-z]\\d{1,3} ?(?:${DASH}|=) ?|\\byou (?:should )?(?:now )?have )(\\d{1,5}) ?(${COUNTED})(?: (?:rem|remain|remaining|left|total|in total|in all|on (?:the )?needles?))?[.)\\]}> ]{0,3}$`,
);
const BARE_COUNT = /[^\d ] ?[([{](\d{1,5})[)\]}]\.?$/;

/** The count that closes a line: "[96 sts]", "– 96 sts." or "(96)". */
export function readStitchCount(text: string): string | null {
  const tail = text.slice(-60);
  const match = CLOSING_COUNT.exec(tail) ?? BARE_COUNT.exec(tail);
  return match && `${match[1]} ${match[2] ?? 'sts'}`;
}

/** Vocabulary shared by the parsers. Each pattern is a regular expression's source, without captures. */

const CARDINALS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty'.split(
    ' ',
  );
const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const MULTIPLES = ['once', 'twice', 'thrice'];

const VALUES = new Map([
  ...CARDINALS.map((word, index) => [word, index] as const),
  ...ORDINALS.map((word, index) => [word, index + 1] as const),
  ...TENS.map((word, index) => [word, 10 * (index + 2)] as const),
  ...MULTIPLES.map((word, index) => [word, index + 1] as const),
]);

export const CARDINAL = `(?:${CARDINALS.join('|')})\\b`;
export const ORDINAL = `(?:${ORDINALS.join('|')})\\b`;
export const MULTIPLE = `(?:${MULTIPLES.join('|')})\\b`;
export const COUNT = '\\d{1,9}(?!\\d)';
export const DASH = '[-‐‑‒–—−]';
export const ROW_WORD = '(?:rows?|rounds?|rnds?|rds?|picks?|shots?)';
/** Things that are made more than once, in the singular. */
export const PIECE =
  '(?:sleeve|cuff|pocket|strap|handle|sock|slipper|bootie|mitt|mitten|glove|square|motif|panel|piece|ear|eye|arm|leg|hand|paw|wing|horn|fin|petal)';

/** The value of "12", "12th", "twelve" or "twice". NaN for anything else. */
export function numberOf(word: string): number {
  return VALUES.get(word.toLowerCase()) ?? parseFloat(word);
}

const NUMBER_WORD = new RegExp(`\\b(?:${TENS.join('|')}|${CARDINAL}|${ORDINAL})`, 'i');
const TENS_WORD = new RegExp(`\\b(${TENS.join('|')})\\b(?:[- ](?:(${CARDINAL})|(${ORDINAL})))?`, 'gi');
const CARDINAL_WORD = new RegExp(`\\b${CARDINAL}`, 'gi');
const ORDINAL_WORD = new RegExp(`\\b${ORDINAL}(?=,| ?${DASH}| (?:and|to|&|${ROW_WORD})\\b)`, 'gi');

/** "Rows one and two" as "Rows 1 and 2", and "third row" as "3th row", so that the parsers need only digits. */
export function withDigits(text: string): string {
  if (!NUMBER_WORD.test(text)) return text;
  return text
    .replace(
      TENS_WORD,
      (_, tens: string, units?: string, nth?: string) =>
        `${numberOf(tens) + numberOf(units ?? nth ?? '0')}${nth ? 'th' : ''}`,
    )
    .replace(CARDINAL_WORD, (word) => String(numberOf(word)))
    .replace(ORDINAL_WORD, (word) => `${numberOf(word)}th`);
}

export const expression = (source: string, flags = 'i') => new RegExp(source, flags);

/** Matches a sticky expression at `index`. */
export function matchAt(expression: RegExp, text: string, index: number): RegExpExecArray | null {
  expression.lastIndex = index;
  return expression.exec(text);
}

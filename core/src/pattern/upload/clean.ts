import { SPACES, withoutMarkup } from '../markup';
import { readLabel } from '../steps/label';
import { DASH } from '../words';

export const PATTERN_LIMITS = { characters: 500_000, lines: 5_000, lineLength: 2_000 };

/** A pattern's text that cannot be loaded. The message is for the person who sent it. */
export class PatternTextError extends Error {}

/** A bracket that is still open after this many lines is taken for a slip of the pen. */
const MAX_WRAPS = 6;
/** A sentence is taken to be wrapped only where its line is about as long as a page is wide. */
const FULL_LINE = 50;

const LINE_BREAK = /\r\n|[\n\r\f\v\u0085\u2028\u2029]/;
const INVISIBLE = /[\ufeff\u00ad\u200b\u2060]/g;
const NOT_TEXT = /[\u0000-\u0008\u000e-\u001f\ufffd]/;
const RULE = /^(?:[-*_=] ?){3,}$|^```/;
const VALUE_END = '[\\d¼½¾⅓⅔⅛⅜⅝⅞]';
const SEPARATOR = `(?:[,:;/|]|${DASH})`;
const ENDS_IN_VALUE = new RegExp(
  `(?:${VALUE_END}(?:st|nd|rd|th|["”″]| ?cm| ?in)?,?|\\b(?:next|once|twice)| ${DASH})$`,
);
const ENDS_IN_GROUP = new RegExp(`(?:${VALUE_END}(?:st|nd|rd|th|["”″])?|${DASH}) ?[)\\]}]$`);
const ENDS_MID_LIST = new RegExp(`${VALUE_END} ?(?:[,/|]|${DASH})$`);
const ENDS_IN_TIGHT_LIST = new RegExp(`${VALUE_END}(${SEPARATOR})\\d[\\d.]*\\1$|${VALUE_END}(?:/|${DASH})$`);
const OPENS_GROUP = new RegExp(
  `^[([{] ?(?:${DASH}|next\\b|${VALUE_END}(?![\\d.]* ?(?!st\\b|nd\\b|rd\\b|th\\b|cm\\b|in\\b)[a-z]))`,
);
const GOES_ON_WITH_LIST = new RegExp(`^(?:[,/|–] ?\\d|${DASH}\\d|[1-7]/[2348]\\b|[¼½¾])`);
const LIST_ITEM = /^(?:\d{1,3}[.)]|[-+*•◦▪‣●·]|#{1,6}) /;

const depthOf = (text: string) => text.replace(/[^([{]/g, '').length - text.replace(/[^)\]}]/g, '').length;
const isRow = (text: string) => readLabel(withoutMarkup(text)) !== null;

/** Whether a bracket left open is closed by the lines from `next` on, before another row begins. */
function closesSoon(depth: number, lines: string[], next: number): boolean {
  let open = depth;
  for (const line of lines.slice(next, next + MAX_WRAPS)) {
    if (/^#|^\d{1,3}\. /.test(line) || (!/^\d/.test(line) && isRow(line))) return false;
    open += depthOf(line);
    if (open <= 0) return true;
  }
  return false;
}

function continues(line: string, lines: string[], index: number): boolean {
  const next = lines[index] ?? '';
  const depth = depthOf(line);
  if (depth > 0 && closesSoon(depth, lines, index)) return true;
  if (line.startsWith('#') || LIST_ITEM.test(next) || isRow(next)) return false;
  const tail = line.slice(-40);
  const inGroup = ENDS_IN_GROUP.test(tail);
  if (OPENS_GROUP.test(next) && (inGroup || ENDS_IN_VALUE.test(tail))) return true;
  if (/^\d/.test(next) && ENDS_MID_LIST.test(tail)) return true;
  if (/^\d[\d.]* ?(?:[([]|sts\b|times\b|cm\b|$)/.test(next) && inGroup) return true;
  if (GOES_ON_WITH_LIST.test(next) && ENDS_IN_VALUE.test(tail)) return true;
  if (/^[a-z]/.test(next) && inGroup && /\d\S{0,2} ?[([][^()[\]]*[,:;/-][^()[\]]*.$/.test(tail)) return true;
  if (/^(?:sts|stitches|times|more times|rows|rounds|rnds|cm|inches)\b/.test(next) && /[\d)\]}]$/.test(tail))
    return true;
  if (/^\d[\d.]* ?[([] ?\d/.test(next) && /[a-z,]$/.test(tail) && /^\S+ \S+/.test(line)) return true;
  return (
    /^[a-z]/.test(next) && (/[,;]$/.test(tail) || (line.length >= FULL_LINE && !/[.!?:)\]]$/.test(tail)))
  );
}

function join(line: string, next: string): string {
  const tail = line.slice(-40);
  const tight =
    /[([{]$/.test(tail) ||
    /^[,:;)\]}]/.test(next) ||
    (/^\d/.test(next) && ENDS_IN_TIGHT_LIST.test(tail)) ||
    (/\d[,:]$/.test(tail) &&
      next.includes(tail.slice(-1)) &&
      new RegExp(`^[\\d.]+${tail.slice(-1)}\\d`).test(next)) ||
    (/\d$/.test(tail) && new RegExp(`^(?:/|${DASH})\\d`).test(next));
  return tight ? line + next : `${line} ${next}`;
}

/** Markdown's underlined headings become "#" ones, and its rules go. */
function withoutRules(lines: string[]): string[] {
  return lines.flatMap((line, index) => {
    if (line === '' || RULE.test(line)) return [];
    const underline = /^(?:={3,}|-{3,})$/.exec(lines[index + 1] ?? '')?.[0];
    const isTitle =
      underline && line.length <= 60 && !/^#|[.:)]$|: /.test(line.replace(/\(make \w+\)$/i, ''));
    return isTitle ? `${underline.startsWith('=') ? '#' : '##'} ${line}` : line;
  });
}

function checkLength(line: string): string {
  if (line.length <= PATTERN_LIMITS.lineLength) return line;
  throw new PatternTextError(
    `The line that begins "${line.slice(0, 40)}" is longer than ${PATTERN_LIMITS.lineLength} characters. Put each instruction on a line of its own.`,
  );
}

function physicalLines(text: string): string[] {
  if (text.length > PATTERN_LIMITS.characters) {
    throw new PatternTextError(`The pattern's text is longer than ${PATTERN_LIMITS.characters} characters.`);
  }
  if (NOT_TEXT.test(text)) {
    throw new PatternTextError(
      "The pattern's text has unreadable characters. Save it as plain text in UTF-8.",
    );
  }
  const lines = text.replace(INVISIBLE, '').split(LINE_BREAK);
  return withoutRules(lines.map((line) => checkLength(line.replace(SPACES, ' ').trim())));
}

/** A designer's plain text or Markdown as one instruction a line. */
export function cleanPatternText(text: string): string[] {
  const lines = physicalLines(text);
  const joined: string[] = [];
  for (const [index, line] of lines.entries()) {
    const last = joined[joined.length - 1];
    if (last !== undefined && continues(last, lines, index))
      joined[joined.length - 1] = checkLength(join(last, line));
    else joined.push(line);
    if (joined.length > PATTERN_LIMITS.lines) {
      throw new PatternTextError(`The pattern has more than ${PATTERN_LIMITS.lines} lines.`);
    }
  }
  const clean = joined
    .map((line) => withoutMarkup(line.replace(/\\\*/g, '\u0001')).split('\u0001').join('*'))
    .map((line) => line.replace(/\\([_[\]().#-])/g, '$1'))
    .filter((line) => /[^\s#>•]/.test(line));
  if (clean.length === 0) throw new PatternTextError("The pattern's text is empty.");
  return clean;
}

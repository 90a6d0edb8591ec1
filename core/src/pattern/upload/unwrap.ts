import { plainLine } from '../markup';
import { readLabel } from '../steps/label';
import { DASH, ROW_WORD } from '../words';

/** A bracket that is still open after this many lines is taken for a slip of the pen. */
const MAX_WRAPS = 6;
/** A sentence is taken to be wrapped only where its line is about as long as a page is wide. */
const FULL_LINE = 50;
const MIN_WIDTH = 30;
const MIN_BROKEN_LINES = 3;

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
const FINISHED = /[.!?]$/;
const DANGLING_WORD =
  /(?:^[Rr]epeat|\b(?:to|the|an?|of|and|or|with|for|from|after|until|then|last|next|each|every|as|rep|repeat|another))$/;
const ENDS_IN_ROW_WORD = new RegExp(`[a-z] ${ROW_WORD}$`, 'i');
const COUNT_ALONE =
  /^[([–—-] ?\d[\d ,:;/|()[\]-]*(?:sts|stitches)?(?: (?:in|de)creased)?[)\]]?\.?$|^\d[\d ,:;/|()[\]-]*(?:sts|stitches)\.$/;
const OPENS_WITH_TIMES = /^(?:\d+ (?:more )?times|once|twice|more|in (?:total|all))\b/;
const LIST_ITEM = /^(?:\d{1,3}[.)]|[-+*•◦▪‣●·]|#{1,6}) /;

const depthOf = (text: string) => text.replace(/[^([{]/g, '').length - text.replace(/[^)\]}]/g, '').length;
const labelOf = (text: string) => readLabel(plainLine(text).text);

/** "Row 3:" may stand on a line of its own, above its instruction. */
const isLabelOf = (line: string, next: string) =>
  labelOf(line)?.body === '' && !next.startsWith('#') && !labelOf(next);

/** Whether a bracket left open is closed by the lines from `next` on, before another row begins. */
function closesSoon(depth: number, lines: string[], next: number): boolean {
  let open = depth;
  for (const line of lines.slice(next, next + MAX_WRAPS)) {
    if (/^#|^\d{1,3}\. /.test(line) || (!/^\d/.test(line) && labelOf(line))) return false;
    open += depthOf(line);
    if (open <= 0) return true;
  }
  return false;
}

function continues(line: string, lines: string[], index: number, width: number): boolean {
  const next = lines[index] ?? '';
  if (line.startsWith('#')) return false;
  const tail = line.slice(-40);
  const label = labelOf(next);
  // "ending with" goes on to "Row 4." and "rep from" to "* to end", though one looks like a label and one a bullet.
  if (
    DANGLING_WORD.test(tail) &&
    (label
      ? !next.includes(':')
      : /^(?:[a-z\d]|\* )/.test(next) && !/^\d+[.)] [A-Z].{20}|^\* [A-Z*]/.test(next))
  )
    return true;
  if (LIST_ITEM.test(next) || label) return false;
  if (COUNT_ALONE.test(next) || OPENS_WITH_TIMES.test(next)) return true;
  if (ENDS_IN_ROW_WORD.test(tail) && /^\d+(?:[-–.]| (?:and|to) \d)/.test(next)) return true;
  const hadNoRoom = `${lines[index - 1]} ${next.split(' ', 1).join()}`.length > width;
  if (hadNoRoom && !FINISHED.test(tail) && !(/[)\]:]$/.test(tail) && /^[A-Z]/.test(next))) return true;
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

/** The length of a text's longest lines, if so many stop mid-sentence there that it must be hard-wrapped. */
function wrapWidth(lines: string[]): number {
  const width = lines.reduce((widest, { length }) => Math.max(widest, length), 0);
  const broken = lines.filter(
    (line, index) =>
      line.length > width - 12 &&
      !FINISHED.test(line) &&
      /^[a-z]/.test(lines[index + 1] ?? '') &&
      !labelOf(lines[index + 1] ?? ''),
  );
  return broken.length >= MIN_BROKEN_LINES && width >= MIN_WIDTH ? width : Infinity;
}

/** One instruction a line. A line stops growing at `maxLength`, which keeps the work linear. */
export function unwrap(lines: string[], maxLength: number): string[] {
  const width = wrapWidth(lines);
  const joined: string[] = [];
  let depth = 0;
  for (const [index, line] of lines.entries()) {
    const last = joined[joined.length - 1];
    const mayGrow = last !== undefined && last.length <= maxLength;
    if (mayGrow && last === lines[index - 1] && isLabelOf(last, line)) {
      joined[joined.length - 1] =
        `${plainLine(last).text.replace(/ ?[:.–—-]$/, '')}: ${plainLine(line).text}`;
    } else if (
      mayGrow &&
      ((depth > 0 && closesSoon(depth, lines, index)) || continues(last, lines, index, width))
    ) {
      joined[joined.length - 1] = join(last, line);
    } else {
      joined.push(line);
      depth = 0;
    }
    depth += depthOf(line);
  }
  return joined;
}

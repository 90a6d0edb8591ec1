import { CARDINAL, DASH, matchAt, numberOf, ORDINAL, ROW_WORD } from '../words';

/** Words that restrict a line or a passage to some sizes. */
export interface Scope {
  /** Indexes into the size list, ascending. Null for a restriction that names sizes we cannot identify. */
  sizes: number[] | null;
  /** Where the words end, if they open the line; otherwise 0. */
  end: number;
  /** Nothing else is on the line, so it heads a passage. */
  alone: boolean;
}

const LEAD =
  /[\s*_#([-]{0,8}(?:(only )?(for )?(?:the )?)(all (?:other )?sizes (?:except|but)(?: for)?(?: sizes?)? |sizes? )?/iy;
const ALL = /[\s*_#([-]{0,8}(?:for )?(?:all|both) sizes(?: again| resume| continue)?(?: here)?/iy;
const BETWEEN = /(?:[\s,/&+()[\]]|and\b|or\b|sizes?\b|[-–—](?=\s?[,()[\]])){0,16}/iy;
const RANGE = new RegExp(`\\s?(?:${DASH}|to\\b|through\\b|thru\\b)\\s?`, 'iy');
const ONWARD = / (?:and|&|or) (?:(up|above|larger|over)|under|below|smaller)\b/iy;
const NTH = new RegExp(`\\d{1,2}(?:st|nd|rd|th)\\b|${ORDINAL}`, 'iy');
const EXTREME = new RegExp(`(?:(${CARDINAL}|\\d) )?(?:(smallest)|largest)\\b`, 'iy');
const TAIL = /(?:[\s,]{0,2}[-–—](?=[,)\]]))*[)\]]?( sizes?)?( only)?/iy;
const TERMINATOR = /[)\]*_]{0,3}(?:\s?[:.,;]|\s[-–—]\s|\s*$)[*_]{0,2}\s*|[)\]]\s*/y;
const ASIDE =
  /[([]((?:for |sizes? )[^()[\]]{1,80}|[^()[\]]{1,80} only)[)\]]|, ((?:for )?sizes? [^:.]{1,80} only)(?=[:.]|$)/i;
/** A line that goes on to other sizes ("Size S: 10 sts; size M: 12 sts") is for all of them. */
const OTHER_SIZES = /\bsizes\b|\bsize \S{1,12}(?: only|[:,])|\bonly:|[.;] for /i;
const UNKNOWN =
  /^[^:.]{0,60}\bsizes?\b[^:.]{0,60}\bonly\W{0,3}$|^(?:for )?(?:all )?(?:the )?(?:other|remaining|larger|smaller) sizes\W{0,3}$|^(?:for )?sizes? (?:\d|x*[sml]\b)[^:.]{0,30}:$/i;
/** Names that a designer may use for one size, in the list and in the text. */
const SAME_SIZE = [
  ['xs', 'x-small', 'extra small'],
  ['s', 'small'],
  ['m', 'medium'],
  ['l', 'large'],
  ['xl', 'x-large', 'extra large'],
  ['2xl', 'xxl'],
  ['3xl', 'xxxl'],
];
const SPELLINGS = new Map(SAME_SIZE.flatMap((names) => names.map((name) => [name, names] as const)));

const comparable = (text: string) => text.toLowerCase().replace(/[–—]/g, '-');
const span = (from: number, to: number) =>
  Array.from({ length: Math.max(0, to - from + 1) }, (_, step) => from + step);

/** The longest size name at `index`, so that "S/M" and "0-3m" are not taken apart. */
function sizeAt(text: string, index: number, sizes: readonly string[]): { size: number; end: number } | null {
  let best: { size: number; end: number } | null = null;
  const initial = text.charAt(index).toLowerCase();
  for (const [size, listed] of sizes.map(comparable).entries()) {
    for (const name of SPELLINGS.get(listed) ?? [listed]) {
      if (!name.startsWith(initial)) continue;
      const end = index + name.length;
      const matches = !/[a-z\d]/i.test(text.charAt(end)) && comparable(text.slice(index, end)) === name;
      if (matches && end > (best?.end ?? index)) best = { size, end };
    }
  }
  if (best) return best;
  const nth = matchAt(NTH, text, index)?.[0];
  return nth && numberOf(nth) <= sizes.length ? { size: numberOf(nth) - 1, end: index + nth.length } : null;
}

function readItem(
  text: string,
  index: number,
  sizes: readonly string[],
): { found: number[]; end: number } | null {
  const last = sizes.length - 1;
  const first = sizeAt(text, index, sizes);
  if (!first) {
    const extreme = matchAt(EXTREME, text, index);
    if (!extreme) return null;
    const count = Math.min(numberOf(extreme[1] ?? '1'), sizes.length);
    return {
      found: extreme[2] ? span(0, count - 1) : span(last - count + 1, last),
      end: index + extreme[0].length,
    };
  }
  const onward = matchAt(ONWARD, text, first.end);
  if (onward)
    return {
      found: onward[1] ? span(first.size, last) : span(0, first.size),
      end: first.end + onward[0].length,
    };
  const range = matchAt(RANGE, text, first.end);
  let to = range && sizeAt(text, first.end + range[0].length, sizes);
  if (!to) return { found: [first.size], end: first.end };
  // "S-M" is a range, but "S-L-XL" is a list.
  const listed = [first.size];
  let end = first.end;
  while (to && listed.length <= sizes.length) {
    listed.push(to.size);
    end = to.end;
    const dash = matchAt(RANGE, text, end);
    to = dash && sizeAt(text, end + dash[0].length, sizes);
  }
  const found = listed.length === 2 ? span(first.size, listed[1] as number) : listed;
  return found.length > 0 ? { found, end } : null;
}

function readList(text: string, from: number, sizes: readonly string[]) {
  const found = new Set<number>();
  let end = from;
  for (let items = 0; items < sizes.length; items += 1) {
    const item = readItem(text, end + (matchAt(BETWEEN, text, end)?.[0].length ?? 0), sizes);
    if (!item) break;
    item.found.forEach((size) => found.add(size));
    end = item.end;
  }
  return { found, end };
}

function leadingScope(text: string, sizes: readonly string[]): Scope | null {
  const every = span(0, sizes.length - 1);
  const finish = (chosen: number[], from: number, spaceEnds = false): Scope | null => {
    const terminator = matchAt(TERMINATOR, text, from)?.[0] ?? (spaceEnds ? '' : null);
    if (terminator === null) return null;
    const end = from + terminator.length;
    return { sizes: chosen, end, alone: end === text.length };
  };
  const all = matchAt(ALL, text, 0);
  const forAll = all && finish(every, all[0].length);
  if (forAll) return forAll;

  const [lead = '', leadOnly, leadFor, leadSizes] = matchAt(LEAD, text, 0) ?? [];
  const { found, end } = readList(text, lead.length, sizes);
  if (found.size === 0) return null;
  const [tail = '', tailSizes, tailOnly] = matchAt(TAIL, text, end) ?? [];
  const only = Boolean(leadOnly ?? tailOnly);
  const saysSizes = Boolean(leadSizes ?? tailSizes);
  if (!only && !saysSizes && !(leadFor && text.charAt(end) === ':')) return null;
  // "Sizes S, XXL:" with no size of that name must not be read as "Sizes S,".
  if (!only && /^,[^:.]{0,30}(?::|only)/.test(text.slice(end + tail.length, end + tail.length + 40)))
    return null;
  const excepted = /^all/i.test(leadSizes ?? '');
  return finish(
    every.filter((size) => found.has(size) !== excepted),
    end + tail.length,
    only && Boolean(leadFor),
  );
}

/** Reads "Sizes XS, S:", "For sizes XS-L, work…", "All sizes:" or an aside such as "Row 5 (size M only):". */
export function readScope(text: string, sizes: readonly string[]): Scope | null {
  if (sizes.length < 2 || !/size|only|^\W{0,8}for /i.test(text)) return null;
  const leading = leadingScope(text, sizes);
  if (leading) return OTHER_SIZES.test(text.slice(leading.end)) ? null : leading;
  const labelEnd = /^[^:.]{1,30}: (?=(?:for )?sizes? [^:]{1,60}:)/i.exec(text)?.[0].length;
  const afterLabel = labelEnd === undefined ? null : leadingScope(text.slice(labelEnd), sizes);
  if (afterLabel && !afterLabel.alone && !OTHER_SIZES.test(text.slice(labelEnd).slice(afterLabel.end)))
    return { sizes: afterLabel.sizes, end: 0, alone: false };
  const aside = ASIDE.exec(text.slice(0, 160));
  // An aside governs the line only from its label or its end, with no instruction beside it that is for all.
  const governs =
    aside &&
    !/[:.,;]/.test(text.slice(0, aside.index)) &&
    /^\s?(?::|\.?$)/.test(text.slice(aside.index + aside[0].length));
  const inner = governs ? leadingScope(aside[1] ?? aside[2] ?? '', sizes) : null;
  if (inner?.alone) return { sizes: inner.sizes, end: 0, alone: false };
  return !aside && UNKNOWN.test(text) ? { sizes: null, end: text.length, alone: true } : null;
}

const ROW_WITH_ASIDE = new RegExp(`^(?:next )?${ROW_WORD}[\\d\\s–-]{1,12}\\((?!\\d+\\b)`, 'i');

function readBareScope(text: string, sizes: readonly string[]): Scope | null {
  const from = ROW_WITH_ASIDE.exec(text)?.[0].length ?? 0;
  if (/^\d+:/.test(text) || !sizes.some((size) => text.startsWith(size, from))) return null;
  const { found, end } = readList(text, from, sizes);
  const colon = matchAt(from > 0 ? /\): /y : /:(?: |$)/y, text, end)?.[0];
  if (found.size === 0 || !colon) return null;
  const chosen = [...found].sort((a, b) => a - b);
  return { sizes: chosen, end: from > 0 ? 0 : end + colon.length, alone: colon === ':' };
}

/**
 * Sizes that are named without the word "size": "M: Work 2 rows.", "Row 2 (M):" or "M:" above a passage.
 * One letter proves nothing, since "L" may be the left and "M" a marker, so it needs a line like it.
 */
export function readBareScopes(texts: readonly string[], sizes: readonly string[]): (Scope | null)[] {
  const scopes = texts.map((text) => readBareScope(text, sizes));
  const passages = new Set(scopes.flatMap((scope) => (scope?.alone ? String(scope.sizes) : [])));
  return scopes.map((scope, index) => {
    if (!scope?.sizes) return null;
    if (scope.alone) return passages.size > 1 ? scope : null;
    const names = scope.sizes.map((size) => sizes[size]).join();
    return /^\d?X|^[a-z]+,/i.test(names) || scopes[index - 1] || scopes[index + 1] ? scope : null;
  });
}

/** "Sizes: S (M, L)." tells a maker who has chosen a size nothing. */
export function isSizeList(text: string, sizes: readonly string[]): boolean {
  if (!/^sizes?: /i.test(text)) return false;
  const names = text.replace(/:/g, ',');
  const { found, end } = readList(names, 0, sizes);
  return found.size === sizes.length && /^\W{0,3}$/.test(names.slice(end));
}

import { DASH, ROW_WORD } from '../words';
import { lastOf, type Atom, type Joint } from './runs';
import {
  firstOf,
  isFalling,
  isGraded,
  isRising,
  isTightComma,
  isWellFormed,
  splitValues,
  textAfter,
  textBefore,
  unitOf,
  type Group,
  type Value,
} from './values';

/** Lists with no brackets to vouch for them: "51/55/61", "93, 103, 113". Most such lists are not sizes. */

const LISTED_THINGS =
  'rows|rounds|rnds|rds|picks|shafts?|treadles?|harness(?:es)?|pedals?|sizes?|needles?|hooks?|pages?|pp?\\.|steps?|charts?|figures?|colou?rs?|shades?|lots?|markers?|squares|motifs|ages?|numbers?|nos?\\.|US|UK';
const NAMES_A_LIST = new RegExp(`\\b(?:${LISTED_THINGS})\\s?[(#]?$|\\b(?:sts|stitches) $`, 'i');
const NOT_A_QUANTITY =
  /\b(?:thread|treadl|tie-?up|lift|sley|dent|shaft|sequence|order|ratio|revised|updated|published|dated?|version|copyright|call|phone|tel|isbn|sku|code|correct|errat|printed|released|since)[^.;]*$|(?:^|[^t] )on $|\bpicks? [\d-]+: $|©|https?:|www\./i;
const NAMES_A_ROW = new RegExp(`\\b(?:${ROW_WORD}|r)\\.?\\s?$`, 'i');
const LIST_GOES_ON = new RegExp(
  `^,?\\s?(?:(?:and|or|&)\\s\\d|etc|and so on|…|\\.\\.\\.)|^\\s?(?:[,/|]|${DASH})\\s*$`,
  'i',
);
const NAMES_A_STITCH =
  /^\s?(?:[LR][A-Z]{0,2}[CT]\b|[Cc]able|[Cc]ross|[Rr]ib|[Tt]will|[Tt]wist|[Pp]ly\b|[Ss]equence|[Rr]atio|[Tt]hreading|[Tt]readling|[Ss]tripe (?:seq|pat)|X+[LS]\b)/;
const COUNTED = new RegExp(
  `^\\s?(?:more )?(?:times|${ROW_WORD}|balls|skeins|hanks|ch|chains|ridges|repeats|beads|buttons|ends|loops)\\b`,
  'i',
);

/** Loosest first: a list is split at its loosest joints, and tighter ones lie inside its values. */
function tightness({ mark, spaced }: Joint): number {
  if (mark === ',') return spaced ? 1 : 7;
  if (mark === ';' || mark === ':') return spaced ? 0 : 4;
  if (mark === '|') return 2;
  if (spaced) return 3;
  return mark === '-' ? 5 : 6;
}

function isUniform(values: Value[]): boolean {
  const paired = values.filter(([, part]) => part && !isTightComma(part.joint));
  const units = values.map(unitOf);
  const shared = units.slice(0, -1).every((unit) => unit === '') || units.every((unit) => unit === units[0]);
  return shared && values.every(isWellFormed) && (paired.length === 0 || paired.length === values.length);
}

function looksLikeSizes(text: string, { start, end, values }: Group, mark: Joint['mark']): boolean {
  const before = textBefore(text, start);
  const after = textAfter(text, end);
  const written = text.slice(start, end);
  const unit = lastOf(lastOf(values)).unit;
  if (values.length < (mark === '|' ? 2 : 3) || mark === 'to' || unit === 'mm') return false;
  if (values.some((value) => firstOf(value).kind === 'word') || !isUniform(values)) return false;
  if (NAMES_A_LIST.test(before) || LIST_GOES_ON.test(after)) return false;
  if (/(?:^|[^\d.,])0\d/.test(written) || (!unit && NAMES_A_STITCH.test(after))) return false;
  const isPreposition =
    written.endsWith(' in') && /^ (?!from|long|wide|deep|tall|past|more|before|above|below)[a-z]/.test(after);
  const counted = (unit !== '' && !isPreposition) || COUNTED.test(after);
  if (!counted && NOT_A_QUANTITY.test(before)) return false;
  if (NAMES_A_ROW.test(before) && !counted && (mark === ',' || /^\s?[:(]/.test(after))) return false;
  if (mark === ',') {
    const ordered = isRising(values) || (counted && isFalling(values));
    const isLabel = /\d(?:st|nd|rd|th)/.test(written) || (start === 0 && /^[^:]{0,12}:/.test(after));
    return ordered && !isLabel && isGraded(values, 1.6, 2);
  }
  if (counted) return isGraded(values, 3, 6);
  return isRising(values) ? isGraded(values, 2, 2) : values.length > 3 && isGraded(values, 1.5, 0);
}

/** The groups among atoms that no bracket divides. */
export function bareGroups(text: string, atoms: Atom[]): Group[] {
  let loosest: Joint | null = null;
  for (const { joint } of atoms.slice(1)) {
    if (joint && (!loosest || tightness(joint) < tightness(loosest))) loosest = joint;
  }
  if (!loosest) return [];
  const level = tightness(loosest);
  const values = splitValues(atoms, (joint) => tightness(joint) > level);
  const group = { start: firstOf(atoms).start, end: lastOf(atoms).end, values };
  const oneMark = values.slice(1).every((value) => firstOf(value).joint?.mark === loosest.mark);
  if (oneMark && looksLikeSizes(text, group, loosest.mark)) return [group];
  // Part of a list with careless spacing ("10,12,14, 16") is not a list of its own.
  if (atoms.slice(1).every(({ joint }) => joint?.mark === loosest.mark) && loosest.mark !== ':') return [];
  return values.flatMap((value) => bareGroups(text, value));
}

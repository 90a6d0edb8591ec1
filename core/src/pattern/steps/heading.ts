import { CARDINAL, numberOf, PIECE } from '../words';

export interface Heading {
  title: string;
  level: number;
  /** How many of this piece to make. */
  count: number;
  /** It hints at a count that cannot be read, as "Lace (repeat 3 times)" does. */
  unclear: boolean;
}

const HOW_MANY = `(\\d{1,3}\\b|${CARDINAL}(?![- ]${CARDINAL}))`;
const MAKE = new RegExp(
  `[ ,:–—-]{0,3}(?:\\((?:make ${HOW_MANY}[a-z ,-]{0,40}|(\\d{1,3}) ?(?:alike|[x×]))\\)|` +
    `\\((?<=\\b(?:${PIECE}s|feet|leaves) ?\\()${HOW_MANY}\\)|` +
    `[([]?(?<!\\w)(?:(?:make|work|knit|crochet|weave) ${HOW_MANY}(?: (?:alike|the same|identical|pieces|in [a-z]+|with [a-z]+)){0,2}|[x×] ?(\\d{1,2})|(\\d{1,3}) (?:pieces|pcs\\.?)|make a pair|(?:make |work |knit )?both (?:alike|the same))(?:[)\\]]|(?=[.:]?$)))`,
  'i',
);
const MAY_GIVE_COUNT = /make|both|pieces|pcs|[x×] ?\d|\)[.:]?$|(?:work|knit|crochet|weave) (?!to )/i;
const HINTS_AT_COUNT = new RegExp(
  `[([](?:(?!1\\b|one)${HOW_MANY}[)\\]]|make\\b|(?:(?:work|knit|rep)\\w* )?(?:\\w+ times|twice)|[^()[\\]]{0,60}\\balike\\b)`,
  'i',
);
const INSTRUCTION =
  /^(?:(?:cast|bind|fasten) o(?:n|ff)\b(?!$)|fasten off|(?:change|switch|break|cut|place|put|slip|pick|sew|weave in|block the|work|knit|purl|repeat|rep|continue|cont|do|use|using|with|join (?:in|to|the|yarn|mc|cc)|rejoin|remove|leave|try|stuff|make an?|then|now|and|or|to|at|if|when|after|once|you|the|this|these|see|ch|sc|dc|k|p|co|bo|pm|turn(?! (?:the )?heel))\b)/i;
const PIECE_NAME = /\b(?:back|front|body|sleeve|yoke|collar|hood|cuff|brim|pocket|strap|panel|piece)s?\b/i;
const HAS_PARTS = /\b(?:sleeve|arm|leg|sock|stocking|slipper|boot|mitt|glove)|warmer/i;
const PART_OF_PIECE =
  /^(?:shape |turn |the )*(?:(?:cuffs?|leg|heel|gusset|instep|foot|sole|toe|thumb|hand|wrist|palm|fingers?|forearm|upper arm)\b|(?:sleeve )?(?:cap|top)$|sleeve (?:head|shaping|increases|decreases)|cap shaping)/i;
const ABOUT =
  /^(?:materials?|supplies|yarns?|needles?|hooks?|notions|tools|equipment|you will need|gauge|tension|sizes?|sizing|(?:finished )?(?:measurements|sizes?|dimensions)|(?:pattern )?notes?|about|introduction|skill level)(?: (?:and|&) \w+)?$/i;
const GLOSSARY = /^(?:abbreviations|notations?|legend|glossary|(?:chart |stitch )?key)\b/i;
const STITCHES =
  /^(?:(?:special|pattern) (?:stitches|techniques)|stitch (?:patterns?|guide|dictionary)|stitches(?: used)?|techniques)\b/i;
export const BEGINS_WORK =
  /\b(?:cast on|CO) ?\d|^(?:(?:with|using) [^.]{1,40}, )?(?:ch|chain|wind) ?\d|\b(?:make|work) (?:\d+ ch|an? \w+ ring)/i;
const STITCH_NAME = /\b(?:stitch|st|rib|ribbing|pattern|cable|lace|panel|bobble|cluster|shell)\b/i;

/** The count in "Sleeves (make 2)", or in a line that says only "Make 2." */
export function readMake(text: string): { count: number; rest: string } | null {
  const match = text.length <= 100 && MAY_GIVE_COUNT.test(text) ? MAKE.exec(text) : null;
  // By itself, "Knit 2." is two stitches.
  if (!match || /^(?:work|knit|crochet|weave) \w+\W?$/i.test(text)) return null;
  const rest = (text.slice(0, match.index) + text.slice(match.index + match[0].length)).replace(/[.:]$/, '');
  return { count: Math.max(1, numberOf(match.slice(1).find(Boolean) ?? '2')), rest: rest.trim() };
}

const inCapitals = (text: string) => /[A-Z]{2}/.test(text) && !/[a-z]/.test(text);

function looksLikeHeading(title: string): boolean {
  const words = title.replace(/^(?:part|step|section|clue) \w{1,5}[:.] |^\d{1,2}[.)] /i, '');
  if (!/^[A-ZÀ-Þ][^.!?;:*=]{1,50}$/.test(words) || words.split(' ').length > 6) return false;
  if (/\d/.test(words.replace(/ \d{1,2}$|\b\dx\d\b/i, '')) || / [-–—] [a-z]/.test(words)) return false;
  return /^(?:the|you will need)\b/i.test(words) ? words.split(' ').length < 4 : !INSTRUCTION.test(words);
}

/** A Markdown heading, or a short line that is not a sentence. Capitals rank above other plain headings. */
export function readHeading(text: string, markedLevel: number | null): Heading | null {
  if (markedLevel === null && (text.length > 100 || (text.endsWith('.') && !/make/i.test(text)))) return null;
  const make = readMake(text);
  const title = (make?.rest ?? text).replace(/:$/, '').replace(/ ?[([][^()[\]]{0,80}[)\]]$/, '');
  if (markedLevel === null && !looksLikeHeading(title)) return null;
  const capitals = inCapitals(title);
  return {
    title: capitals
      ? title.charAt(0) +
        title
          .slice(1)
          .toLowerCase()
          .replace(/\b(?:[a-z]|mc|cc)$/, (end) => end.toUpperCase())
      : title,
    level: markedLevel ?? (capitals ? 1 : 2),
    count: make?.count ?? 1,
    unclear: !make && HINTS_AT_COUNT.test(text),
  };
}

/** A heading that runs into its first instruction: "Back: Cast on 80 sts." */
export function readRunInHeading(text: string): Heading | null {
  const colon = text.slice(0, 40).indexOf(': ');
  const heading = colon > 0 ? readHeading(text.slice(0, colon), null) : null;
  if (!heading) return null;
  return heading.count > 1 || (PIECE_NAME.test(heading.title) && BEGINS_WORK.test(text.slice(colon + 2)))
    ? heading
    : null;
}

/** "Cuff" goes on with "Sleeves (make 2)" even where plain text gives both headings one rank. */
export const isPartOf = (piece: string, title: string) => HAS_PARTS.test(piece) && PART_OF_PIECE.test(title);

/** "Sleeves" as it reads in "Sleeve 1 of 2". */
export const singular = (title: string) =>
  /(?:ss|singles)$/i.test(title)
    ? title
    : title.replace(/(ch|sh|x)es$|s$/, '$1').replace(/^(lea|hal)ve$/i, '$1f');

/** Sections are worked, or tell `about` the pattern, or define `stitches` for use elsewhere. */
export type Purpose = 'work' | 'about' | 'stitches';

export function purposeOf(title: string, written: string, within: Purpose, started: boolean): Purpose {
  if (GLOSSARY.test(title) || (!started && ABOUT.test(title))) return 'about';
  if (STITCHES.test(title)) return 'stitches';
  const defines =
    within === 'stitches' || (!started && /\((?:worked )?(?:over )?(?:a )?multiple of/i.test(written));
  return defines && STITCH_NAME.test(title) && !/^ribbing$/i.test(title) ? 'stitches' : 'work';
}

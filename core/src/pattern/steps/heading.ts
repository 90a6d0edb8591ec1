import { CARDINAL, numberOf } from '../words';

export interface Heading {
  title: string;
  level: number;
  /** How many of this piece to make. */
  count: number;
}

const MAKE = new RegExp(
  `[ ,:–—-]{0,3}[([]?\\b(?:(?:make|work|knit|crochet|weave) (\\d{1,3}\\b|${CARDINAL})(?: (?:alike|the same|identical|pieces|in [a-z]+|with [a-z]+)){0,2}|x ?(\\d{1,2})|(?:make |work )?both (?:alike|the same))(?:[)\\]]|(?=[.:]?$))`,
  'i',
);
const INSTRUCTION =
  /^(?:(?:cast|bind|fasten) o(?:n|ff)\b(?!$)|fasten off|(?:change|switch|break|cut|place|put|slip|pick|sew|weave in|block the|work|knit|purl|repeat|rep|continue|cont|do|use|using|with|join (?:in|to|the|yarn|mc|cc)|rejoin|remove|leave|try|stuff|make an?|then|now|and|or|to|at|if|when|you|the|this|these|see|ch|sc|dc|k|p|co|bo|pm|turn(?! (?:the )?heel))\b)/i;
const PART_OF_PIECE =
  /^(?:shape |turn |the )*(?:cuff|leg|heel|gusset|instep|foot|sole|toe|thumb|hand|wrist|palm|fingers?|forearm|upper arm|(?:sleeve )?(?:cap|top|head)$|sleeve (?:shaping|increases|decreases)|cap shaping)/i;
const ABOUT =
  /^(?:materials?|supplies|yarns?|needles?|hooks?|notions|tools|equipment|you will need|gauge|tension|sizes?|sizing|(?:finished )?(?:measurements|sizes?|dimensions)|(?:pattern )?notes?|about|introduction|skill level)(?: (?:and|&) \w+)?$/i;
const GLOSSARY = /^(?:abbreviations|glossary|key|chart key)\b/i;
const STITCHES =
  /^(?:(?:special|pattern) (?:stitches|techniques)|stitch (?:patterns?|guide|dictionary)|stitches(?: used)?|techniques)\b/i;
const STITCH_NAME = /\b(?:stitch|st|rib|ribbing|pattern|cable|lace|panel|bobble|cluster|shell)\b/i;

/** The count in "Sleeves (make 2)", or in a line that says only "Make 2." */
export function readMake(text: string): { count: number; rest: string } | null {
  const match = text.length <= 100 ? MAKE.exec(text) : null;
  if (!match) return null;
  const rest = (text.slice(0, match.index) + text.slice(match.index + match[0].length)).replace(/[.:]$/, '');
  return { count: Math.max(1, numberOf(match[1] ?? match[2] ?? '2')), rest: rest.trim() };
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
  };
}

/** "Cuff" goes on with "Sleeves (make 2)" even where plain text gives both headings one rank. */
export const isPartOfPiece = (title: string) => PART_OF_PIECE.test(title);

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

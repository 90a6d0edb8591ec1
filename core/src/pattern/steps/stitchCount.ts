import { DASH } from '../words';

const COUNTED = 'sts?|stitches|sc|hdc|dc|htr|tr|dtr|loops|ends';
const CLOSING_COUNT = new RegExp(
  `(?:[([{<] ?|[.;] |[^\\d ] ?(?:${DASH}|=) ?|[a-z]\\d{1,3} ?(?:${DASH}|=) ?|\\byou (?:should )?(?:now )?have )(\\d{1,5}) ?(${COUNTED})(?: (?:rem|remain|remaining|left|total|in total|in all|on (?:the )?needles?))?[.)\\]}> ]{0,3}$`,
  'i',
);
const BARE_COUNT = /[^\d ] ?[([{](\d{1,5})[)\]}]\.?$/;

/** The count that closes a line: "[96 sts]", "– 96 sts." or "(96)". */
export function readStitchCount(text: string): string | null {
  const tail = text.slice(-60);
  const match = CLOSING_COUNT.exec(tail) ?? BARE_COUNT.exec(tail);
  return match && `${match[1]} ${match[2] ?? 'sts'}`;
}

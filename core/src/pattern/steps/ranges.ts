import type { Unit } from '../plan';
import { DASH, numberOf, ROW_WORD } from '../words';

/** Row numbers as labels and references write them: "3", "5-7", "1st, 3rd and 5th". */

export interface Range {
  from: number;
  to: number;
}

export const UNIT = `(?:${ROW_WORD}|r)`;
export const ROW_NUMBER = '\\d{1,4}(?!\\.?\\d)(?:st|nd|rd|th)?';
const THROUGH = `(?: ?(?:${DASH}|~) ?| (?:to|through|thru) )`;
const AND = '(?:,? ?(?:and|&|\\+) ?| ?[,;] ?|/)';
export const ANOTHER_ROW = `(?:${THROUGH}|${AND})(?:${UNIT}\\.? ?)?${ROW_NUMBER}`;

export const MAX_RANGES = 100;
const RANGE_PART = new RegExp(`(${THROUGH})?(?:${UNIT}\\.? ?)?(${ROW_NUMBER})`, 'gi');

export function unitOf(word: string): Unit {
  if (/^(?:pick|shot)/i.test(word)) return 'Pick';
  return /^(?:round|rnd|rd)/i.test(word) ? 'Rnd' : 'Row';
}

/** "1, 5-7 and 8" as 1 and 5-8. Empty if a range runs backwards, or there are too many. */
export function rangesOf(written: string): Range[] {
  if (/^\d+$/.test(written)) return [{ from: Number(written), to: Number(written) }];
  const numbers = /^\d+(?:-\d+){2,}$/.test(written) ? written.replace(/-/g, ',') : written;
  const ranges: Range[] = [];
  let closed = false;
  for (const [, through, digits = ''] of numbers.matchAll(RANGE_PART)) {
    const number = numberOf(digits);
    const last = ranges[ranges.length - 1];
    if (through && last && (number < last.to || closed)) return [];
    if (last && (through || number === last.to + 1)) last.to = number;
    else ranges.push({ from: number, to: number });
    closed = Boolean(through);
  }
  return ranges.length > MAX_RANGES ? [] : ranges;
}

export const rowsIn = (ranges: readonly Range[]) =>
  ranges.reduce((rows, { from, to }) => rows + to - from + 1, 0);

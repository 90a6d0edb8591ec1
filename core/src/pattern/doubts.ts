import type { Entry } from './entries';
import { rowCounts, statesTimes } from './steps/amount';
import { rowsOf, type Label } from './steps/label';
import { UNIT } from './steps/ranges';
import { ROW_WORD, withDigits } from './words';

const SECOND_LABEL = new RegExp(`[.;)\\]] ${UNIT} ?\\d{1,4}(?: ?\\([^()]{1,20}\\))?:`, 'i');
const DAMAGED_LABEL = new RegExp(`^${ROW_WORD} ?\\d[^a-z:]{0,80}:`, 'i');

/** A label may say more than which rows it is: "Rnd 2 (x3):", "Row 5 (larger sizes only):". */
function isLabelInDoubt({ sized, scope, body }: Entry, label: Label): boolean {
  const written = body.slice(0, body.length - label.body.length);
  return (
    (sized.undecided && /\d ?[([{] ?[\d-]/.test(written)) ||
    (!scope && /(?<!all |both |needle |hook )\bsizes?\b(?!.{0,12}(?:mm|needle|hook))/i.test(written)) ||
    (rowsOf(label) === 1 &&
      /[([](?:work|rep|twice|[x×]|\w+ times|\d+x)/i.test(written) &&
      statesTimes(written)) ||
    SECOND_LABEL.test(label.body)
  );
}

/** "Work 6 rows as follows:" above two rows, with no repeat to make up the rest. */
function introducesMoreRows(entries: Entry[], { line, body }: Entry): boolean {
  if (!body.endsWith(':') && !body.endsWith('as follows.')) return false;
  const promised = rowCounts(withDigits(body))[0]?.length ?? 0;
  let next = line.index + 1;
  let written = 0;
  for (let row = entries[next]?.label; row; row = entries[(next += 1)]?.label)
    written += row.fillsTo === null ? rowsOf(row) : Infinity;
  return written > 0 && written < promised && !/^rep/i.test(entries[next]?.body ?? '');
}

/** Whether a line's label, or the labels that it introduces, would give a wrong number of rows. */
export function isMislabelled(entries: Entry[], entry: Entry): boolean {
  return entry.label
    ? isLabelInDoubt(entry, entry.label)
    : DAMAGED_LABEL.test(entry.body) || introducesMoreRows(entries, entry);
}

import { newBlock, rowInCycle, type Block, type Cycle, type Span } from '../plan';
import { withDigits } from '../words';
import { INTRODUCES, type Action } from './action';
import { readReference, type Reference } from './reference';
import type { Sources } from './sources';
import type { Track } from './track';

/** Where a line stands, which decides the rows that it can refer to. */
export interface Surroundings {
  track: Track;
  sources: Sources;
  section: string | null;
}

const cycleOf = (spans: Span[], passesBefore: number): Cycle => ({
  spans,
  length: spans.reduce((sum, { length }) => sum + length, 0),
  passesBefore,
  between: [],
});

/** Rows that are not written out, such as a chart's, can still be counted. The line stands for each. */
function unwritten(line: number, rows: Reference): Span[] | null {
  if (rows.by !== 'number' || rows.ranges.length === 0) return null;
  return rows.ranges.map(({ from, to }) => {
    const length = to - from + 1;
    return { blocks: [newBlock(line, { unit: rows.unit, number: from, length })], start: 0, length };
  });
}

export const HELD = { length: Infinity, unclear: true };
const OF_SOMETHING = /^ (?:of|from|as for) /i;

/** The written rows that a reference means. `elsewhere` is true if it names another section or a chart. */
function lookUp(rows: Reference, rest: string, text: string, { track, sources, section }: Surroundings) {
  if (rows.by !== 'number') return { spans: track.find(rows), elsewhere: false };
  const { series } = rows;
  const title = section?.toLowerCase();
  const labelled = series ? track.labelled(series) : undefined;
  const namesThis =
    title !== undefined && (series ? title.split(' ').includes(series) : rest.toLowerCase().includes(title));
  const elsewhere =
    !labelled && !namesThis && (series !== null || OF_SOMETHING.test(rest) || /\bchart\b/i.test(text));
  const local = elsewhere ? null : track.find(rows, labelled);
  const source = local ? null : sources.namedIn(series ? `of ${series}` : rest);
  return { spans: local ?? source?.track.find(rows, source.numbered) ?? null, elsewhere };
}

/** The block for a repeat. Its length is 0 if this size has nothing to work. */
export function repeatBlock(
  line: number,
  text: string,
  { rows, times, rest }: Extract<Action, { kind: 'repeat' }>,
  surroundings: Surroundings,
): Partial<Block> {
  const { track } = surroundings;
  const { spans: written, elsewhere } = lookUp(rows, rest, text, surroundings);
  const spans = written ?? unwritten(line, rows);
  // Rows that are written out below would be counted here and again there.
  if (!spans || (!written && !elsewhere && INTRODUCES.test(rest))) return HELD;

  const cycle = cycleOf(spans, track.passesOf(spans));
  if (times === 'open') return { unit: rows.unit, cycle, length: Infinity };
  const justWorked = track.endsWith(spans);
  const saysRepeat = /\brep/i.test(text);
  // After rows that were just worked, designers mean "3 times" both ways, and by a bare "Repeat" they mean
  // once or for ever. Elsewhere in the section, a total may or may not count the first pass.
  const inDoubt = {
    more: false,
    plain: justWorked && !(times.count === 1 && saysRepeat),
    unstated:
      justWorked &&
      /^rep/i.test(text) &&
      !/^,? (?:with|in|using|for (?:the )?(?:other|second))\b/i.test(rest),
    total: !justWorked && !elsewhere,
  }[times.sense];
  if (inDoubt && times.count > 0) return { unit: rows.unit, cycle, ...HELD };
  const passes = times.sense === 'total' ? Math.max(0, times.count - cycle.passesBefore) : times.count;
  return { unit: rows.unit, cycle, length: passes * cycle.length };
}

/** The rows of a stitch pattern that "Work in Seed Stitch until…" goes round. */
export function namedCycle(text: string, sources: Sources, definitions: Track): Cycle | null {
  const source = sources.namedIn(text);
  const first = source?.numbered[0];
  const last = source?.numbered[source.numbered.length - 1];
  if (
    source?.track !== definitions ||
    !first ||
    !last ||
    /\b(?:established|as set|cont|begin|beg|start)/i.test(text)
  )
    return null;
  const ranges = [{ from: first.number ?? 0, to: (last.number ?? 0) + last.length - 1 }];
  const spans = definitions.find({ by: 'number', unit: 'Row', ranges, series: null }, source.numbered);
  return spans && cycleOf(spans, 0);
}

const ONLY_REFERS = /^(?:work |knit )?(?:as|like|same as|as for|rep\.?|repeat|work) (?:the )?(?:[a-z-]+ )?$/i;
const ONLY_COUNTS =
  /^(?: of(?: [a-z]+){1,3}?)?[ ,]*(?:\S+ (?:more )?times(?: more)?|(?:once|twice)(?: more)?)?(?:,? ?ending (?:with|on|after) \w+ \d+)?[ .]*(?:[([][^()[\]]*[)\]]\.?)?$/i;

/** What "Rows 9-40: Repeat Rows 1-8" or "Rnd 6: As Rnd 4" works again, if it says nothing more. */
export function cycleInLabelledRow(body: string, surroundings: Surroundings): Cycle | null {
  const reference =
    /^(?:work|knit|as|like|same|rep)/i.test(body) && body.length < 120
      ? readReference(withDigits(body))
      : null;
  if (!reference || !ONLY_REFERS.test(reference.lead) || !ONLY_COUNTS.test(reference.rest)) return null;
  const { spans } = lookUp(reference.rows, reference.rest, body, surroundings);
  return spans && cycleOf(spans, surroundings.track.passesOf(spans));
}

/** One row's share of "Rows 5 and 7: As Rows 1 and 3". */
export function shareOfCycle(cycle: Cycle, offset: number): Cycle | null {
  const row = rowInCycle(cycle, offset);
  return row && cycleOf([{ blocks: [row.block], start: row.block.start + row.offset, length: 1 }], 0);
}

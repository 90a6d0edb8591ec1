import { newBlock, type Block, type Cycle, type Span } from '../plan';
import { withDigits } from '../words';
import { readReference, type Action, type Reference } from './action';
import { Track } from './track';

/** Names are looked for in every repeat, so only this many sections are remembered. */
const MAX_NAMED_SECTIONS = 100;

interface Source {
  title: string;
  track: Track;
  numbered: Block[];
}

const cycleOf = (spans: Span[], passesBefore: number): Cycle => ({
  spans,
  length: spans.reduce((sum, { length }) => sum + length, 0),
  passesBefore,
  between: [],
});

/** Sections whose rows can be called by name: "Work Rows 1-8 of Lace Panel", "Work in Seed Stitch". */
export class Sources {
  private readonly sources: Source[] = [];

  remember(title: string | null, track: Track): void {
    if (!title || track.numbered.length === 0) return;
    this.sources.unshift({ title: title.toLowerCase(), track, numbered: track.numbered });
    this.sources.length = Math.min(this.sources.length, MAX_NAMED_SECTIONS);
  }

  /** The one section that a line names. */
  namedIn(text: string): Source | null {
    const words = ` ${text
      .slice(0, 300)
      .toLowerCase()
      .replace(/[.,;:()]/g, ' ')} `;
    const named = this.sources.filter(({ title }) =>
      [' of ', ' of the ', ' in ', ' from ', ' for '].some((lead) => words.includes(`${lead}${title} `)),
    );
    return named.length === 1 ? (named[0] ?? null) : null;
  }
}

/** Rows that are not written out, such as a chart's, can still be counted. The line stands for each. */
function unwritten(line: number, rows: Reference): Span[] | null {
  if (rows.by !== 'number' || rows.ranges.length === 0) return null;
  return rows.ranges.map(({ from, to }) => {
    const length = to - from + 1;
    return { blocks: [newBlock(line, { unit: rows.unit, number: from, length })], start: 0, length };
  });
}

const HELD = { length: Infinity, unclear: true };
const OF_SOMETHING = /^ (?:of|from|as for) /i;

/** The block for a repeat. Its length is 0 if this size has nothing to work. */
export function repeatBlock(
  line: number,
  text: string,
  { rows, times, rest }: Extract<Action, { kind: 'repeat' }>,
  track: Track,
  sources: Sources,
  section: string | null,
): Partial<Block> {
  const ofThisSection = section !== null && rest.toLowerCase().includes(section.toLowerCase());
  const elsewhere =
    rows.by === 'number' && !ofThisSection && (OF_SOMETHING.test(rest) || /\bchart\b/i.test(text));
  const local = elsewhere ? null : track.find(rows);
  const source = local || rows.by !== 'number' ? null : sources.namedIn(rest);
  const spans = local ?? source?.track.find(rows, source.numbered) ?? unwritten(line, rows);
  if (!spans) return HELD;

  const justWorked = track.endsWith(spans);
  const cycle = cycleOf(spans, justWorked ? 1 : 0);
  if (times === 'open') return { unit: rows.unit, cycle, length: Infinity };
  // After rows that were just worked, designers mean "3 times" both ways. Elsewhere a total is in doubt.
  const plainDoubt = times.sense === 'plain' && justWorked && !(times.count === 1 && /\brep/i.test(text));
  const totalDoubt = times.sense === 'total' && !justWorked && (local !== null || !elsewhere);
  if ((plainDoubt || totalDoubt) && times.count > 0) return { unit: rows.unit, cycle, ...HELD };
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
  const spans = definitions.find({ by: 'number', unit: 'Row', ranges }, source.numbered);
  return spans && cycleOf(spans, 0);
}

const ONLY_REFERS = /^(?:work |knit )?(?:as|same as|as for|rep\.?|repeat|work) (?:the )?$/i;
const ONLY_COUNTS =
  /^[ ,]*(?:\S+ (?:more )?times(?: more)?|(?:once|twice)(?: more)?)?[ .]*(?:[([][^()[\]]*[)\]]\.?)?$/i;

/** What "Rows 9-40: Repeat Rows 1-8" or "Rnd 6: As Rnd 4" works again, if it says nothing more. */
export function cycleInLabelledRow(body: string, track: Track): Cycle | null {
  const reference =
    /^(?:work|knit|as|same|rep)/i.test(body) && body.length < 120 ? readReference(withDigits(body)) : null;
  if (!reference || !ONLY_REFERS.test(reference.lead) || !ONLY_COUNTS.test(reference.rest)) return null;
  const spans = track.find(reference.rows);
  return spans && cycleOf(spans, track.endsWith(spans) ? 1 : 0);
}

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readPattern } from './reading';
import { stepAt } from './step';
import { linesOf, read, SIZES, walk } from './testing/walk';
import { advance, moveOn, placeAtLine, retreat } from './walk';

const SWEATER = `Body
  Rows 1-2: Rib.
  Work 2 (4, 6, 8) rows.
  Work as for back.
  Sleeves (make 2)
  Rnd 1: Knit.
  Rnd 2: Purl.
  Repeat Rnds 1-2 until it fits.
  Size M only:
  Rnd 3: Decrease.
  Neck
  Rnd 1: Knit.`;
const sweater = read(SWEATER);
const labelAt = (reading, place) => stepAt(reading, place).label.join(' · ');
const placeOf = (title) => walk(sweater, 4).find((step) => step.title === title).place;

test('10 rows worked 4 times end at 40, and one back is in the last repeat', () => {
  const reading = read('Rows 1-10: Knit.\nWork Rows 1-10 4 times in total.\nNext row: Purl.');
  const place = advance(reading, null, 40);
  expect(stepAt(reading, place).ended).toBe('repeat');
  expect(labelAt(reading, retreat(reading, place))).toBe('Row 10 · repeat 4 of 4');
});

test('taps past the end count and can be taken back', () => {
  const reading = read('Row 1: Knit.\nBind off.');
  const place = advance(reading, null, 10);
  expect(stepAt(reading, place)).toMatchObject({
    ended: 'pattern',
    rowsDone: 9,
    hold: null,
    before: [{ text: 'Bind off.' }],
  });
  expect(retreat(reading, place, 10)).toBeNull();
  expect(moveOn(reading, place)).toBe(place);
});

test('going back retraces every tap, through "Move on" too', () => {
  const property = fc.property(fc.array(fc.nat(4), { maxLength: 30 }), (moves) => {
    const trail = [];
    let place = null;
    for (const rows of moves) {
      const jumped = rows === 0 ? moveOn(sweater, place) : advance(sweater, place, rows);
      for (let row = 0; row < rows; row += 1) {
        trail.push(place);
        place = advance(sweater, place);
      }
      if (rows > 0) expect(jumped).toBe(place);
      place = jumped;
    }
    if (trail.length > 0) expect(retreat(sweater, place, trail.length)).toBe(trail[0]);
    for (const earlier of trail.reverse()) {
      place = retreat(sweater, place);
      expect(place).toBe(earlier);
    }
  });
  fc.assert(property, { seed: 5 });
});

test('a place stays within 2,000 characters', () => {
  const reading = read('Work until it fits.\n'.repeat(400));
  expect(Math.max(...walk(reading).map(({ place }) => place?.length ?? 0))).toBeLessThanOrEqual(2000);
});

test.each(['', 'junk', '[]', 'null', '[[],0,0,0,-1,[]]'])(
  'the unreadable place "%s" is the start',
  (place) => {
    expect(labelAt(sweater, place)).toBe('Body · Row 1');
  },
);

test('the highlighter keeps the pass and the sleeve', () => {
  const from = placeOf('Sleeve 2 of 2 · Rnd 1 · repeat 3');
  expect(labelAt(sweater, placeAtLine(sweater, 'l6', from))).toBe('Sleeve 2 of 2 · Rnd 2 · repeat 3');
  expect(labelAt(sweater, placeAtLine(sweater, 'l8', from))).toBe('Sleeve 2 of 2 · Rnd 3');
  expect(labelAt(sweater, placeAtLine(sweater, 'l10', from))).toBe('Neck · Rnd 1');
  expect(placeAtLine(sweater, 'gone', from)).toBe(from);
});

test('a place survives a change of size', () => {
  const small = read(SWEATER, 'S');
  expect(labelAt(small, placeOf('Body · Row 4 of 4'))).toBe('Body · Row 2 of 2');
  expect(labelAt(small, placeOf('Sleeve 2 of 2 · Rnd 3'))).toBe('Neck · Rnd 1');
  expect(labelAt(small, placeOf('Sleeve 1 of 2 · Rnd 3'))).toBe('Sleeve 2 of 2 · Rnd 1');
});

test('a place survives a correction, and says when its line has gone', () => {
  const lines = [{ id: 'new', text: 'Row 0: Purl.' }, ...linesOf(SWEATER).filter(({ id }) => id !== 'l2')];
  const corrected = readPattern(lines, SIZES, 'M');
  const kept = 'Sleeve 2 of 2 · Rnd 1 · repeat 3';
  expect(labelAt(corrected, placeOf(kept))).toBe(kept);
  expect(stepAt(corrected, placeOf('Body · Row 4 of 4'))).toMatchObject({
    displaced: true,
    line: { id: 'l1' },
  });
});

test('any text can be walked to its end, and each line that is for the size comes up', () => {
  const pool = [
    ...SWEATER.split('\n'),
    'Bind off.',
    'Make 2.',
    'All sizes:',
    'At the same time, add stripes.',
    'Rows 1 and 3: Knit.',
    'All WS rows: Purl.',
    'Repeat the last 2 rows once more.',
    'Rows 3-4: As Row 1.',
    'Work 2 (0, 2, 2) rows.',
    'Next row: Knit. Repeat this row once more.',
  ];
  const property = fc.property(
    fc.array(fc.constantFrom(...pool), { minLength: 1, maxLength: 14 }),
    (texts) => {
      const reading = read(texts.join('\n'));
      const steps = walk(reading);
      const last = steps.at(-1);
      const end = stepAt(reading, last ? moveOn(reading, advance(reading, last.place)) : null);
      const shown = new Set(
        [...steps, end].flatMap((step) => [step.line, step.repeatLine, ...step.before, ...step.alongside]),
      );
      expect(
        reading.lines.filter(
          (line) => !line.skipped && line.kind !== 'heading' && !line.text.endsWith(':') && !shown.has(line),
        ),
      ).toEqual([]);
    },
  );
  fc.assert(property, { seed: 8, numRuns: 1000 });
});

import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { rowNumbers, textForSize } from '../index';

const cases = (name) =>
  readFileSync(new URL(`testing/cases/${name}.jsonl`, import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

const sizesOf = (count) => ['XS', 'S', 'M', 'L', 'XL', '2XL', '3XL', '4XL', '5XL'].slice(0, count);
const forLast = (line, count) => textForSize(line, sizesOf(count), sizesOf(count).at(-1));

describe('textForSize', () => {
  test.each(cases('sizes'))('$id $kind', ({ line, sizes, size, expect: expected }) => {
    expect(textForSize(line, sizes, size)).toBe(expected);
  });

  test.each([
    [3, 'Cast on 80 (88,96) sts.', 'Cast on 96 sts.'],
    [4, 'Cast on 80 (88,96, 104) sts.', 'Cast on 104 sts.'],
    [4, 'Cast on 96 (104,112, 120) sts.', 'Cast on 120 sts.'],
    [4, 'Cast on 96(104,112,120)sts.', 'Cast on 120sts.'],
    [3, 'Cast on 80 (88; 96) sts.', 'Cast on 96 sts.'],
    [3, 'Cast on 80 (88/96) sts.', 'Cast on 96 sts.'],
    [3, 'Cast on 80 (88 – 96) sts.', 'Cast on 96 sts.'],
    [3, 'Cast on 80 (88 96) sts.', 'Cast on 96 sts.'],
    [3, 'Cast on 80 {88, 96} sts.', 'Cast on 96 sts.'],
    [3, 'Cast on 80 (88) (96) sts.', 'Cast on 96 sts.'],
    [3, 'Cast on 80 (88) [96] sts.', 'Cast on 96 sts.'],
    [4, 'Cast on 80 (88, 96 and 104) sts.', 'Cast on 104 sts.'],
    [3, 'Cast on 80\u00a0(88,\u00a096) sts.', 'Cast on 96 sts.'],
    [3, 'Cast on 80 (88, 96 sts).', 'Cast on 96 sts.'],
    [3, 'Cast on 80 (88, 96,) sts.', 'Cast on 96 sts.'],
    [4, 'Cast on (80) 88 (96) 104 sts.', 'Cast on 104 sts.'],
    [6, 'Cast on (80, 88, 96) (104, 112, 120) sts.', 'Cast on 120 sts.'],
    [6, 'Cast on [80, 88, 96], [104, 112, 120] sts.', 'Cast on 120 sts.'],
    [6, 'Cast on 80, 88, 96 (104, 112, 120) sts.', 'Cast on 120 sts.'],
    [6, 'Cast on 80/88/96 (104/112/120) sts.', 'Cast on 120 sts.'],
    [6, 'Dec 0 | 2 | 8 (4 | 0 | 12) sts.', 'Dec 12 sts.'],
    [6, 'Stripe for 14 | - | 30 (8 | 22 | 26) ridges.', 'Stripe for 26 ridges.'],
    [7, 'Cast on 80 (88, 96) 104 (112, 120) 128 sts.', 'Cast on 128 sts.'],
    [5, 'Wind 410 (455, 505) 560, 615 metres.', 'Wind 615 metres.'],
    [9, 'CO 80 (88, 96, 104, 112)[120, 128, 136, 144] sts.', 'CO 144 sts.'],
    [3, 'Buy 900 (1,100, 1,300) yd.', 'Buy 1,300 yd.'],
    [3, 'Buy 1,050 (1,200, 1,350) yd.', 'Buy 1,350 yd.'],
    [2, 'Buy 900 (1,100) yd.', 'Buy 1,100 yd.'],
    [3, 'Work 31,5 (33, 35,5) cm.', 'Work 35,5 cm.'],
    [3, 'Work 31 (32,5-33,5) cm.', 'Work 33,5 cm.'],
    [3, 'Work 31 (32,5; 33,5) cm.', 'Work 33,5 cm.'],
    [3, 'Work 1/2 (3/4, 1) in.', 'Work 1 in.'],
    [3, 'Work 1/2 (1, 1 1/2) in.', 'Work 1 1/2 in.'],
    [3, 'Work ½ (¾, 1¼)".', 'Work 1¼".'],
    [3, 'Work .5 (.75, 1) in.', 'Work 1 in.'],
    [3, 'Work 5-1/4 (5-3/4, 6-1/2) in.', 'Work 6-1/2 in.'],
    [3, 'Work 20 cm (22 cm, 24 cm).', 'Work 24 cm.'],
    [3, 'Work 20cm (22, 24).', 'Work 24cm.'],
    [3, 'Work 8 in. (9 in., 10 in.) more.', 'Work 10 in. more.'],
    [3, 'Work 4"/10 cm (5"/12.5 cm, 6"/15 cm).', 'Work 6"/15 cm.'],
    [3, 'Work 4 (5, 6)"/10 (12.5, 15) cm.', 'Work 6"/15 cm.'],
    [3, 'Work 4 (5, 6) in (10, 12.5, 15 cm).', 'Work 6 in (15 cm).'],
    [2, 'Work 6" (7") [15 cm (18 cm)].', 'Work 7" [18 cm].'],
    [3, 'Fits 30 to 32 (34 to 36, 38 to 40) in.', 'Fits 38 to 40 in.'],
    [2, 'Fits 76-81 (86-91) cm.', 'Fits 86-91 cm.'],
    [3, 'Buy 1-2 (2, 2-3) skeins.', 'Buy 2-3 skeins.'],
    [3, 'Work Rows 1-10 (12, 14).', 'Work Rows 1-14.'],
    [3, 'Work Rows 1-10 (1-12, 1-14).', 'Work Rows 1-14.'],
    [3, 'Work Rows 1 to 10 (12, 14) once.', 'Work Rows 1 to 14 once.'],
    [3, 'Rep Rows 1-4 3 (4, 5) times.', 'Rep Rows 1-4 5 times.'],
    [3, 'Rep Rows 1-4, 3 (4, 5) times.', 'Rep Rows 1-4, 5 times.'],
    [3, 'Rep Rows 1 and 2, 3 (4, 5) times.', 'Rep Rows 1 and 2, 5 times.'],
    [3, 'Rep Rows 1-8 (10, 12) 3 times.', 'Rep Rows 1-12 3 times.'],
    [3, 'Rep Rows 1-8 (10, 12) 3 (4, 5) times.', 'Rep Rows 1-12 5 times.'],
    [3, 'Rep Rows 1-2 3-4-5 times.', 'Rep Rows 1-2 5 times.'],
    [3, 'Rep Rows 1 and 2 1/2/3 times.', 'Rep Rows 1 and 2 3 times.'],
    [3, 'Rnds 5-12 (14, 16): Knit.', 'Rnds 5-16: Knit.'],
    [3, 'Row 5: 10 (12: 14) dc.', 'Row 5: 14 dc.'],
    [3, 'Ch 1, 10 (12, 14) sc.', 'Ch 1, 14 sc.'],
    [3, 'Ch 2, 2 (3, 4) dc in next st.', 'Ch 2, 4 dc in next st.'],
    [3, 'K2, p2—73 (81, 89) sts.', 'K2, p2—89 sts.'],
    [3, 'K1, p1 - 73 (81-89) sts.', 'K1, p1 - 89 sts.'],
    [3, 'Knit to end.24 (26, 28) sts.', 'Knit to end.28 sts.'],
    [3, 'K4 (5, 6), (k2tog) 3 (4, 5) times.', 'K6, (k2tog) 5 times.'],
    [3, 'Buy 2 (3, 4) 100 g balls.', 'Buy 4 100 g balls.'],
    [3, 'Sew on 3 (4, 5) 1-inch buttons.', 'Sew on 5 1-inch buttons.'],
    [3, 'Rep Rows 9 and 10, 12 (14, 16) times.', 'Rep Rows 9 and 10, 16 times.'],
    [3, 'Rep once (twice, twice) more.', 'Rep twice more.'],
    [3, 'Rep once (twice, 3 times) more.', 'Rep 3 times more.'],
    [3, 'Buy two (three, four) balls.', 'Buy four balls.'],
    [3, 'Dec on every alt (alt: 4th) row.', 'Dec on every 4th row.'],
    [3, 'Dec on every 4th-6th-8th round.', 'Dec on every 8th round.'],
    [3, 'Dec -- (--, 3) sts.', 'Dec 3 sts.'],
    [3, 'Dec 2 (3, -) sts.', 'Dec - sts.'],
    [4, 'Dec 2 (-) 3 (-) sts.', 'Dec - sts.'],
    [4, 'Dec 0-0-2-4 sts.', 'Dec 4 sts.'],
    [3, 'Inc 2 (0, 12).', 'Inc 12.'],
    [3, 'Work 10 / 12 / 14 rows.', 'Work 14 rows.'],
    [3, 'Put 33 | 37 | 41 sts aside.', 'Put 41 sts aside.'],
    [3, 'Chain 57/63/71.', 'Chain 71.'],
    [4, 'Knit 12-10-14-12 ridges.', 'Knit 12 ridges.'],
    [4, 'Use 3-4-4-5 buttons.', 'Use 5 buttons.'],
    [3, 'Use 200-250-300 g of colour A.', 'Use 300 g of colour A.'],
    [3, 'Buy 100, 150, 200 g.', 'Buy 200 g.'],
    [4, 'Total sts: 60, 66, 72, 78', 'Total sts: 78'],
    [3, 'Sc around. (24, 30, 36 sts)', 'Sc around. (36 sts)'],
    [3, 'Sc around [24, 30, 36]', 'Sc around [36]'],
    [2, 'Cast on 54 (62).', 'Cast on 62.'],
    [2, 'Row 1: K10 (12).', 'Row 1: K12.'],
    [2, 'Row 1: K10 (12), turn.', 'Row 1: K12, turn.'],
    [2, 'Rnd 2: Knit. (54 (62) sts)', 'Rnd 2: Knit. (62 sts)'],
    [2, 'Use a 4 (4.5) mm needle.', 'Use a 4.5 mm needle.'],
    [4, 'Sizes M and L only: work 4 (6) rows.', 'Sizes M and L only: work 6 rows.'],
    [6, 'For sizes L-2XL, cast on 4 (6, 8) sts.', 'For sizes L-2XL, cast on 8 sts.'],
  ])('with %i sizes, resolves %s', (count, line, expected) => {
    expect(forLast(line, count)).toBe(expected);
  });

  test.each([
    [2, 'Rnd 3: (sc, inc) x 6 (18)'],
    [2, 'Rnd 2: inc x6 [12]'],
    [2, 'Rnd 5: inc, sc 22 (24)'],
    [2, 'Rnd 4: sc around - (24)'],
    [2, 'Rnd 5 (24): sc around'],
    [2, 'Row 3: k2, p2 (24).'],
    [2, 'Row 7: dec 2 sts (24 sts)'],
    [2, 'Use US 7 (4.5) needles.'],
    [2, 'Use size 8 (5) needles.'],
    [2, 'Use a 4 mm (6) needle.'],
    [2, 'Use a 5 mm (H-8) hook.'],
    [2, 'Use a G-6 (4 mm) hook.'],
    [2, 'Measure 4 (10) in (cm).'],
    [2, 'Gauge: 22 sts = 10 cm (4").'],
    [2, 'Each ball is 100 g (220 yd).'],
    [2, 'Wash at 30 (86 F).'],
    [2, 'Buy two (2) skeins.'],
    [2, 'Ch 3 (counts as 1 dc).'],
    [2, 'Work 10-12 rows.'],
    [3, 'Rep Rows 1-2 (3, 4) times.'],
    [3, 'Fits 76-81 (86-91) cm.'],
    [3, 'Divide the 48 sts (24, 24).'],
    [3, 'Rnd 4: k2, inc x 6 (24, 30)'],
    [3, 'Row 3: K1, 2/1/2 RPC, k1.'],
    [3, 'Work in 3-1-1 rib.'],
    [3, 'Use 3, 3.5, 4 mm needles.'],
    [3, 'Rows 1-3-5: Knit.'],
    [3, 'Row 1, 3, 5: Knit.'],
    [3, 'R1, 2, 3: Knit.'],
    [3, 'Row 1, 3, 5 (RS) knit all sts'],
    [3, '1st, 3rd, 5th rows: Knit.'],
    [3, 'Dec on the 3rd, 5th, 7th rows.'],
    [3, 'Dec on rows 3, 5, 7.'],
    [3, 'Rep row 3, 4, 5 once.'],
    [3, 'Mark sts 10, 12, 14.'],
    [3, 'Place markers at 10, 20, 30 sts.'],
    [3, 'Cross after 4, 6, 8 and 10 rows.'],
    [4, 'Thread 1-2-3-4 across.'],
    [4, 'Treadle 1, 2, 3, 4.'],
    [4, 'Pick 3: 1-2-3-4'],
    [3, 'Lift shafts 1, 2, 3.'],
    [3, 'See pages 4, 5, 6.'],
    [3, 'Printed 18/03/2024.'],
    [3, 'Corrected 10/11/12.'],
    [3, 'First sold on 11-12-13.'],
    [3, 'Call 555-610-720 for help.'],
    [3, 'Cast on 33, 37 (41, 45) sts.'],
    [4, 'Buy 2 (3, 4) 100 g balls.'],
    [4, 'Thread 1-2-3-4 in turn.'],
    [3, 'Sizes 2, 4, 6 years'],
    [3, 'Version 1.2.3'],
    [3, 'In the corner work (2 dc, 1 ch, 2 dc).'],
    [3, 'Around the opening collect 87 (93, 99, 105,'],
    [3, '105, 111, 117) sts.'],
    [3, 'Thread 19 (21, 23, 25 beads).'],
    [3, 'Cast on 33, 37, 41 (45, 49) sts.'],
    [3, 'Set up 102-114-126-138 sts.'],
    [3, 'Count 10,12,14, 16 sts.'],
    [5, 'Buy 900 (1,100, 1,300) yd.'],
    [4, 'Allow 6 (7, 7, 8) (9, 11, 12, 13) cakes.'],
    [2, 'Lift 45 (49) 53 (59) sts.'],
    [2, 'Finish with 77 (85) 95 sts.'],
    [4, 'Ch 1, 10 (12, 14) sc.'],
    [4, 'Ch 2, 2 (3, 4) dc in next st.'],
    [4, 'K2, 3 (4, 5) times.'],
    [4, 'Sizes XS and S only: work 4 (6) rows.'],
    [1, 'Cast on 54 (62) sts.'],
  ])('with %i sizes, leaves %s', (count, line) => {
    expect(forLast(line, count)).toBe(line);
  });

  test('leaves the line for a size that is not in the list', () => {
    expect(textForSize('Cast on 8 (9) sts.', ['S', 'M'], 'L')).toBe('Cast on 8 (9) sts.');
  });

  const notations = [
    ([a, ...rest]) => `${a} (${rest.join(', ')})`,
    ([a, ...rest]) => `${a}[${rest.join(':')}]`,
    ([a, ...rest]) => `${a}(${rest.join(',')})`,
    ([a, ...rest]) => `${a} (${rest.join('-')})`,
    (values) => values.map((value, index) => (index % 2 ? `(${value})` : value)).join(' '),
    (values) => values.join('-'),
    (values) => values.join('/'),
    (values) => values.join(', '),
  ];
  const graded = fc
    .tuple(fc.integer({ min: 20, max: 400 }), fc.array(fc.nat(8), { minLength: 2, maxLength: 8 }))
    .map(([first, steps]) => steps.reduce((values, step) => [...values, values.at(-1) + step], [first]));

  test('picks the right value in every notation, and none when the sizes are not as many', () => {
    const property = fc.property(
      graded,
      fc.constantFrom(...notations),
      fc.nat(),
      fc.integer({ min: 2, max: 9 }),
      (values, write, pick, other) => {
        const line = `Pick up ${write(values)} sts.`;
        const sizes = sizesOf(values.length);
        const index = pick % values.length;
        expect(textForSize(line, sizes, sizes[index])).toBe(`Pick up ${values[index]} sts.`);
        if (other !== values.length) expect(forLast(line, other)).toBe(line);
      },
    );
    fc.assert(property, { seed: 3, numRuns: 1500 });
  });
});

describe('rowNumbers', () => {
  test.each(cases('rows'))('$id $line', ({ line, rows }) => {
    expect(rowNumbers(line)).toEqual(rows);
  });

  test.each([
    ['ROW 12. Knit.', [12]],
    ['Rd 3: Knit.', [3]],
    ['Rnd. 4) Knit.', [4]],
    ['Row #5: Knit.', [5]],
    ['Row 5 – Knit.', [5]],
    ['Row 5 knit across', [5]],
    ['Row 5, RS: Knit.', [5]],
    ['Row one: Knit.', [1]],
    ['First row: Knit.', [1]],
    ['2nd row (WS) Purl.', [2]],
    ['1st-4th rows: Knit.', [1, 2, 3, 4]],
    ['2nd to 4th rnds: Knit.', [2, 3, 4]],
    ['1st and every alt row: Purl.', [1]],
    ['R1-R3: Knit.', [1, 2, 3]],
    ['R4-6: sc around', [4, 5, 6]],
    ['Row 1 - Row 3: Knit.', [1, 2, 3]],
    ['Rows 1 through 3: Knit.', [1, 2, 3]],
    ['Rows 1, 3, and 5: Knit.', [1, 3, 5]],
    ['Rows 1,3,5: Knit.', [1, 3, 5]],
    ['Rows 1/3/5: Knit.', [1, 3, 5]],
    ['Rows 1-3-5: Knit.', [1, 3, 5]],
    ['Rows 1-2, 5-6: Knit.', [1, 2, 5, 6]],
    ['Rows 1 (RS) and 3: Knit.', [1, 3]],
    ['Row 2 and all WS rows: Purl.', [2]],
    ['Row 2 (and all even rows): Purl.', [2]],
    ['Even rows 2-6: Purl.', [2, 4, 6]],
    ['Rows 2-6 (even): Purl.', [2, 4, 6]],
    ['Rnd 3 - 6 sc in ring', [3]],
    ['Rnd 3 - 6: sc around', [3, 4, 5, 6]],
    ['Rnds 3-4 (2 rnds): sc around', [3, 4]],
    ['Set-up row 1 (WS): Purl.', [1]],
    ['Left front, row 2: Purl.', [2]],
    ['Sleeve – Rnd 2: Purl.', [2]],
    ['Size M only: Row 7: Purl.', [7]],
    ['Row 7 (size M only): Purl.', [7]],
    ['* Row 3: *K1, p1; rep from * to end.', [3]],
    ['• __Rnd 2__: Knit.', [2]],
    ['*Row 2:* Knit.', [2]],
    ['**Row 2:** **K1, p1; rep from ** to end.', [2]],
    ['3. Row 9: Knit.', [9]],
    ['### Round 4', [4]],
    ['\tRow\u00a06:\tKnit.', [6]],
    ['Rows 1-4 form the pattern.', []],
    ['Row 5 is the centre of the motif.', []],
    ['Repeat Row 2: it keeps the edge flat.', []],
    ['After Row 10: change colour.', []],
    ['Rep rows 1-2.', []],
    ['12 rows = 2 in', []],
    ['Next 4 rows: Knit.', []],
    ['Gauge: 22 sts and 30 rows', []],
    ['Pick up 12 sts.', []],
    ['Round off the corner.', []],
    ['Rows 9-3: Knit.', []],
    ['Rows 1-999999999: Knit.', []],
  ])('%s', (line, rows) => {
    expect(rowNumbers(line)).toEqual(rows);
  });
});

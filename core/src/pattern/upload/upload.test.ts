import { describe, expect, test } from 'vitest';
import { linesOf, SIZES } from '../testing/walk';
import { cleanPatternText, PatternTextError } from './clean';
import { assignLineIds } from './ids';
import { previewPattern } from './preview';

describe('cleanPatternText', () => {
  const clean = [
    'Body',
    'Cast on 80 (88, 96, 104) sts.',
    'Row 1 (RS): *K2, p2; rep from * to end.',
    'Row 2: Purl.',
  ];

  test.each([
    ['Windows line ends and a byte-order mark', `\ufeff${clean.join('\r\n')}\r\n`],
    ['blank lines, rules and form feeds', clean.join('\n\n***\n\f')],
    ['non-breaking spaces', clean.join('\n').replaceAll(' ', '\u00a0')],
    ...['- ', '* ', '  + ', '•\t'].map((bullet) => [
      `"${bullet}" bullets`,
      clean.map((line) => bullet + line).join('\n'),
    ]),
    [
      'bold labels',
      clean
        .join('\n')
        .replace('Body', '**Body**')
        .replace(/^(Row.*?:)/gm, '* **$1**'),
    ],
    ['front matter and pictures', `---\ntitle: Hat\n---\n${clean.join('\n![Row 1](one.jpg)\n')}`],
    [
      'links and tags',
      clean
        .join('<br>')
        .replace('Cast on', '[Cast on](https://example.com/a)')
        .replace('Row 2:', '<b>Row 2:</b>'),
    ],
    [
      'labels on lines of their own',
      clean.join('\n').replace('(RS): ', '(RS):\n').replace('Row 2: ', '### Row 2\n'),
    ],
    ['table rows', clean.join('\n').replace(/^(Row.*?): (.*)/gm, '| $1 | $2 |\n|---|---|')],
    ['escaped asterisks', clean.join('\n').replaceAll('*', '\\*')],
  ])('%s make no difference', (_, text) => expect(cleanPatternText(text)).toEqual(clean));

  test.each([
    'Cast on 80 (88, 96, 104) sts.',
    'Cast on 80 [88: 96: 104] sts.',
    'Cast on 80 (88) 96 (104) sts.',
    'Cast on 80 (88, 96) (104, 112) sts.',
    'Cast on 80, 88, 96, 104 sts.',
    'Cast on 80 | 88 (96 | 104) sts.',
    'Cast on 80 – 88 – 96 – 104 sts.',
    'Row 3: Dec 2 (-, -, 4) sts.',
    'Work 5 1/4 (5 3/4, 6 1/2) cm.',
    'Inc every 4th (6th, 8th) round.',
  ])('"%s" is rejoined wherever its group is wrapped', (line) => {
    const from = line.search(/(?<=[a-z] )\d+(?!:)/);
    for (const { index } of [...line.matchAll(/ /g)].filter((space) => space.index > from)) {
      const wrapped = `${line.slice(0, index)}\n${line.slice(index + 1)}`;
      expect(cleanPatternText(`${wrapped}\nRow 9: Knit.`)).toEqual([line, 'Row 9: Knit.']);
    }
  });

  test.each([
    'Work in rib, ending with\nRow 4.',
    'Repeat Rows 1-4\n3 more times.',
    'Row 1: *K2, p2; rep from\n* to end.',
    'Row 1: Knit.\n[80 (88, 96) sts]',
  ])('%j is one line', (text) => expect(cleanPatternText(text)).toEqual([text.replace('\n', ' ')]));

  test('a list wrapped at a dash gains no space', () => {
    expect(cleanPatternText('Set up 102-114-\n126-138 sts.')).toEqual(['Set up 102-114-126-138 sts.']);
  });

  test('separate lines stay apart', () => {
    const lines = [
      'Row 1: sc 6 (a slip',
      'Row 2: inc 6)',
      'ch 10',
      'turn',
      '(2 pieces)',
      '1. Soak 20',
      '2. Dry',
    ];
    expect(cleanPatternText(lines.join('\n'))).toEqual(lines);
  });

  test.each([
    [' \n\n', /empty/],
    ['%PDF\u0000', /plain text/],
    ['k'.repeat(2001), /longer than 2000/],
    ['Knit.\n'.repeat(5001), /more than 5000 lines/],
    ['\n'.repeat(500_001), /longer than 500000/],
  ])('refuses bad text %#', (text, message) => {
    expect(() => cleanPatternText(text)).toThrow(PatternTextError);
    expect(() => cleanPatternText(text)).toThrow(message);
  });
});

test('a correction keeps the ids of unchanged, moved and lightly edited lines', () => {
  const previous = linesOf(
    'Block it.\nCast on 80 sts.\nRow 1: K2, p2 to end.\nRow 2: Purl.\nAdd a tassel.\nBind off.',
  );
  const texts = [
    'Cast on 80 sts.',
    'Row 0: K2 to end.',
    'Row 1: K2, p3 to end.',
    'Row 2: Purl.',
    'Sew the seam.',
    'Bind off.',
    'Block it.',
  ];
  let made = 0;
  const lines = assignLineIds(texts, previous, () => `n${(made += 1)}`);
  expect(lines.map(({ id }) => id)).toEqual(['l1', 'n1', 'l2', 'l3', 'n2', 'l5', 'l0']);
  expect(lines.map(({ text }) => text)).toEqual(texts);
});

test('the preview shows each size and the lines to look at', () => {
  const preview = previewPattern(
    linesOf('Work 2 (4, 6, 8) rows.\nAdd 15 (17, 21) sts.\nWork as for back.\nPick up 87 (93, 99,'),
    SIZES,
  );
  expect(preview.sizes.map(({ rows }) => rows)).toEqual([2, 4, 6, 8]);
  expect(preview.sizes[2].lines[0].text).toBe('Work 6 rows.');
  expect(preview.misfits).toMatchObject([
    { id: 'l1', group: '15 (17, 21)', found: 3, expected: 4 },
    { id: 'l3', found: 0 },
  ]);
  expect(preview.unclear).toMatchObject([{ id: 'l2' }]);
});

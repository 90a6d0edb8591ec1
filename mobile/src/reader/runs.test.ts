import { runsOf, searchFor } from './runs';

test('a line is cut at sizes, abbreviations and matches, and loses no text', () => {
  const segments = [
    { text: 'Cast on ', sized: false },
    { text: '96', sized: true },
    { text: ' sts.', sized: false },
  ];
  const sts = { start: 11, end: 14, term: 'sts', meaning: 'stitches', own: false };
  const runs = runsOf(segments, [sts], searchFor('ON  9'));
  expect(runs.map(({ text }) => text)).toEqual(['Cast ', 'on ', '9', '6', ' ', 'sts', '.']);
  expect(runs.filter(({ sized }) => sized).map(({ text }) => text)).toEqual(['9', '6']);
  expect(runs.filter(({ found }) => found).map(({ text }) => text)).toEqual(['on ', '9']);
  expect(runs.find(({ term }) => term).text).toBe('sts');
});

test.each([
  ['*k2, p2', 'Rnd 1: *K2, p2; rep from *'],
  ['[48 sts', 'Knit. [48 sts]'],
  ['rows 1-4', 'Repeat Rows 1–4'],
  ['wearer’s', "the wearer's left"],
])('find reads %s as plain text', (query, text) => expect(text).toMatch(searchFor(query)));

test('spaces alone are no search', () => expect(searchFor('  ')).toBeNull());

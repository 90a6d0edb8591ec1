import { expect, test } from 'vitest';
import { librarySearch } from './librarySearch';

const library = [
  {
    title: 'Weaver’s Towels',
    designer: 'Étude Loom',
    crafts: ['weaving'],
    acquiredAt: '2026-02-01T00:00:00.000Z',
  },
  {
    title: 'Crème Cowl',
    designer: 'North Studio',
    crafts: ['knitting'],
    acquiredAt: '2026-01-01T00:00:00.000Z',
  },
  {
    title: 'alder Hat',
    designer: 'North Studio',
    crafts: ['knitting'],
    acquiredAt: '2026-03-01T00:00:00.000Z',
  },
];
const titles = (sort, query = '', craft?) =>
  librarySearch(library, sort)(query, craft).map(({ title }) => title);

test.each([
  ['  CREME ', ['Crème Cowl']],
  ['etude', ['Weaver’s Towels']],
  ["weaver's", ['Weaver’s Towels']],
  ['hat north', ['alder Hat']],
  ['owl', ['Crème Cowl']],
  ['.*', []],
])('searching for %j', (query, expected) => expect(titles('title', query)).toEqual(expected));

test('the craft narrows a search', () =>
  expect(titles('title', 'o', 'weaving')).toEqual(['Weaver’s Towels']));

test('each sort ignores case and accents', () => {
  expect(titles('recent')).toEqual(['alder Hat', 'Weaver’s Towels', 'Crème Cowl']);
  expect(titles('title')).toEqual(['alder Hat', 'Crème Cowl', 'Weaver’s Towels']);
  expect(titles('designer')).toEqual(['Weaver’s Towels', 'alder Hat', 'Crème Cowl']);
});

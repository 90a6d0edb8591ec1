import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { fernhillSweater } from '../patterns/fernhill-sweater';
import { samplePatterns } from '../patterns/index';
import { typesetPattern } from './typeset';

const squeeze = (text) => text.replace(/\s/g, '').toLowerCase();

async function pagesOf(pdf) {
  const doc = await getDocument({ data: new Uint8Array(pdf) }).promise;
  const pages = [];
  for (let number = 1; number <= doc.numPages; number += 1) {
    const { items } = await (await doc.getPage(number)).getTextContent();
    pages.push(items.filter((item) => item.str.trim()));
  }
  await doc.destroy();
  return pages;
}

test.each(samplePatterns)(
  'the PDF of $id holds its materials, every line and numbered pages',
  async (pattern) => {
    const pages = (await pagesOf(await typesetPattern(pattern))).map((items) =>
      squeeze(items.map(({ str }) => str).join('')),
    );
    const [title, materials] = pages;
    const whole = pages.join('');

    expect(title).toContain(squeeze(pattern.title));
    for (const text of [pattern.gauge, ...pattern.tools, ...Object.values(pattern.abbreviations)]) {
      expect(materials).toContain(squeeze(text));
    }
    expect(pattern.lines.filter((line) => !whole.includes(squeeze(line)))).toEqual([]);
    expect(pages.at(-1)).toContain(squeeze(`Page ${pages.length} of ${pages.length}`));
    if (pattern.figure) expect(pages.at(-1)).toContain(squeeze(pattern.figure.note));
  },
);

test('a chart is numbered from the bottom up', async () => {
  const numbers = (await pagesOf(await typesetPattern(fernhillSweater)))
    .at(-1)
    .filter(({ str }) => /^\d+$/.test(str));
  const heightOf = (round) => numbers.find(({ str }) => str === String(round)).transform[5];
  expect(heightOf(15)).toBeGreaterThan(heightOf(9));
  expect(heightOf(9)).toBeGreaterThan(heightOf(1));
});

test('the cover and the fonts are embedded', async () => {
  const cover = await sharp({ create: { width: 30, height: 40, channels: 3, background: 'green' } })
    .jpeg()
    .toBuffer();
  const pdf = await typesetPattern(samplePatterns[1], cover);
  expect(pdf.includes(cover)).toBe(true);
  expect(pdf.toString('latin1').match(/\/FontFile2/g)).toHaveLength(3);
});

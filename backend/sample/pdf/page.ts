import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create } from 'fontkit';
import PDFDocument from 'pdfkit';

export type Doc = PDFKit.PDFDocument;

export const COLORS = {
  paper: '#FAF7F2',
  recessed: '#F4EFE7',
  ink: '#2C2825',
  secondary: '#5C524A',
  bronze: '#80603D',
  gold: '#B7956C',
  divider: '#E8E2D9',
  outline: '#8A7D72',
  white: '#FFFFFF',
};

/** US Letter, in points. */
export const PAGE = { width: 612, height: 792, margin: 60, column: 492, bottom: 720 };

const FONTS = {
  serif: '@expo-google-fonts/cormorant-garamond/600SemiBold/CormorantGaramond_600SemiBold.ttf',
  regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  strong: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
};

let parsedFonts: (readonly [name: string, font: unknown])[] | undefined;

/** Parsing the fonts takes longer than setting a pattern, so every document shares one copy. */
function sharedFonts() {
  const { resolve } = createRequire(import.meta.url);
  parsedFonts ??= Object.entries(FONTS).map(([name, file]) => [name, create(readFileSync(resolve(file)))]);
  return parsedFonts;
}

/** Pages stay buffered so that their footers can give the total. */
export function openDocument(title: string, author: string): Doc {
  const doc = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margins: { top: PAGE.margin, left: PAGE.margin, right: PAGE.margin, bottom: PAGE.height - PAGE.bottom },
    bufferPages: true,
    lang: 'en',
    displayTitle: true,
    info: { Title: title, Author: author },
  });
  // pdfkit takes a parsed font as well as a file, though its types list only the file.
  for (const [name, font] of sharedFonts()) doc.registerFont(name, font as PDFKit.Mixins.PDFFontSource);
  return doc;
}

export function style(doc: Doc, font: keyof typeof FONTS, size: number, color = COLORS.ink): Doc {
  return doc.font(font).fontSize(size).fillColor(color);
}

export function keepRoom(doc: Doc, height: number): void {
  if (doc.y + height > PAGE.bottom) doc.addPage();
}

export function rule(doc: Doc, y: number, color = COLORS.divider, length = PAGE.column): void {
  doc
    .moveTo(PAGE.margin, y)
    .lineTo(PAGE.margin + length, y)
    .lineWidth(0.6)
    .stroke(color);
}

export function paragraph(doc: Doc, text: string, options: PDFKit.Mixins.TextOptions = {}): void {
  doc.text(text, PAGE.margin, doc.y, { width: PAGE.column, lineGap: 2.5, ...options });
}

/** A serif heading over a short gold rule, kept with the first lines under it and listed in the bookmarks. */
export function heading(doc: Doc, title: string): void {
  keepRoom(doc, 75);
  if (doc.y > PAGE.margin) doc.y += 12;
  doc.outline.addItem(title);
  paragraph(style(doc, 'serif', 20), title, { features: ['lnum'] });
  rule(doc, doc.y, COLORS.gold, 32);
  doc.y += 9;
}

export function subheading(doc: Doc, title: string): void {
  keepRoom(doc, 80);
  doc.y += 7;
  paragraph(style(doc, 'serif', 15, COLORS.bronze), title);
  doc.y += 1;
}

export function footers(doc: Doc, text: string): void {
  const { count } = doc.bufferedPageRange();
  const y = PAGE.bottom + 26;
  for (let page = 1; page < count; page += 1) {
    doc.switchToPage(page);
    // Text below the bottom margin would start a new page.
    doc.page.margins.bottom = 0;
    rule(doc, y - 8);
    style(doc, 'regular', 8, COLORS.secondary)
      .text(text, PAGE.margin, y)
      .text(`Page ${page + 1} of ${count}`, PAGE.margin, y, { width: PAGE.column, align: 'right' });
  }
}

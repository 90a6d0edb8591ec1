import { buffer } from 'node:stream/consumers';
import type { SamplePattern } from '../types';
import { drawFigure } from './figures';
import { materialsPage, titlePage } from './front-matter';
import {
  COLORS,
  type Doc,
  footers,
  heading,
  keepRoom,
  openDocument,
  PAGE,
  paragraph,
  style,
  subheading,
} from './page';

/** In the sample patterns only a heading is without a full stop or a colon. */
const HEADING = /^[^.:]+$/;
const PIECE = /^[A-Z]{2}[^.:]*$/;
/** It is kept on one line. */
const CLOSING_COUNT = /(?<=\. )[([]\d.*$/;
const LABEL = /^([^.:]{1,40}:|AT THE SAME TIME,)( .+)$/;

function instruction(doc: Doc, written: string): void {
  const line = written.replace(CLOSING_COUNT, (count) => count.replaceAll(' ', '\u00a0'));
  const opensPassage = line.endsWith(':');
  const height = style(doc, 'regular', 10).heightOfString(line, { width: PAGE.column, lineGap: 2.5 });
  keepRoom(doc, opensPassage ? height * 3 : height);
  const [, label, rest] = LABEL.exec(line) ?? [];
  if (label && rest) {
    paragraph(style(doc, 'strong', 10), label, { continued: true });
    style(doc, 'regular', 10).text(rest);
  } else {
    paragraph(opensPassage ? style(doc, 'strong', 10, COLORS.bronze) : doc, line);
  }
  doc.y += 3;
}

/** A pattern that heads its pieces in capitals heads their parts in lower case. */
function instructions(doc: Doc, lines: string[]): void {
  const hasPieces = lines.some((line) => PIECE.test(line));
  for (const line of lines) {
    if (!HEADING.test(line)) instruction(doc, line);
    else if (hasPieces && !PIECE.test(line)) subheading(doc, line);
    else heading(doc, line.charAt(0) + line.slice(1).toLowerCase());
  }
}

/** Typesets a pattern as a PDF. The cover is a JPEG or a PNG. */
export function typesetPattern(pattern: SamplePattern, cover?: Buffer): Promise<Buffer> {
  const doc = openDocument(pattern.title, pattern.designer);
  titlePage(doc, pattern, cover);
  materialsPage(doc, pattern);

  doc.addPage();
  instructions(doc, pattern.lines);
  if (pattern.figure) drawFigure(doc, pattern.figure);

  footers(doc, `${pattern.title} · ${pattern.designer} · A Heddle & Hank sample pattern`);
  doc.end();
  return buffer(doc);
}

import type { Chart, ChartKey, ControlCard, Draft } from '../types';
import { COLORS, type Doc, heading, keepRoom, PAGE, paragraph, style } from './page';

type Square = Omit<ChartKey, 'label'>;
const KEY_LINE = 20;

/** Each symbol as an SVG path in a square of side 10. */
const SYMBOLS: Record<NonNullable<ChartKey['symbol']>, string> = {
  dot: 'M4.5 5a.5 .5 0 1 0 1 0a.5 .5 0 1 0 -1 0M4 5a1 1 0 1 0 2 0a1 1 0 1 0 -2 0',
  ring: 'M2.5 5a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0',
  right: 'M2 8L8 2',
  left: 'M2 2L8 8',
  post: 'M3 1.5H7M5 1.5V8.5M3.5 4L6.5 5.5',
};

function square(doc: Doc, x: number, y: number, side: number, { fill = COLORS.white, symbol }: Square): void {
  doc.rect(x, y, side, side).lineWidth(0.4).fillAndStroke(fill, COLORS.outline);
  if (!symbol) return;
  doc
    .save()
    .translate(x, y)
    .scale(side / 10);
  doc.path(SYMBOLS[symbol]).lineWidth(0.6).stroke(COLORS.ink).restore();
}

function numeral(doc: Doc, value: number, x: number, y: number, side: number): void {
  const size = Math.min(8, side * 0.6);
  style(doc, 'regular', size).text(String(value), x, y + side / 2 - size * 0.6, {
    width: side,
    align: 'center',
  });
}

/** Draws a figure of a known height under its title and note, and its key below, all on one page. */
function figure(
  doc: Doc,
  { title, note }: { title: string; note: string },
  key: ChartKey[],
  height: number,
  draw: (top: number) => void,
) {
  keepRoom(doc, height + key.length * KEY_LINE + 130);
  heading(doc, title);
  paragraph(style(doc, 'regular', 9.5, COLORS.secondary), note);
  const top = doc.y + 10;
  draw(top);
  key.forEach((entry, index) => {
    const y = top + height + 12 + index * KEY_LINE;
    square(doc, PAGE.margin, y, 14, entry);
    style(doc, 'regular', 9.5).text(entry.label, PAGE.margin + 22, y + 1);
  });
  doc.y = top + height + 24 + key.length * KEY_LINE;
}

function drawChart(doc: Doc, chart: Chart): void {
  const side = 24;
  const { length } = chart.rows;
  const width = chart.rows[0]?.length ?? 0;
  figure(doc, chart, Object.values(chart.key), (length + 1) * side, (top) => {
    const x = (column: number) => PAGE.margin + column * side;
    chart.rows.forEach((row, index) => {
      const y = top + index * side;
      [...row].forEach((stitch, column) => square(doc, x(column), y, side, chart.key[stitch] ?? {}));
      numeral(doc, length - index, x(width), y, side);
    });
    for (let column = 0; column < width; column += 1)
      numeral(doc, width - column, x(column), top + length * side, side);
    doc
      .rect(PAGE.margin, top, width * side, length * side)
      .lineWidth(1.2)
      .stroke(COLORS.bronze);
  });
}

/** Threading along the top from the right, tie-up in the corner, treadling down the side, and the cloth between. */
function drawDraft(doc: Doc, draft: Draft): void {
  const { threading, tieUp, treadling, warp, weft } = draft;
  const side = 13;
  const shafts = Math.max(...threading);
  figure(doc, draft, [warp, weft], (shafts + 1 + treadling.length) * side, (top) => {
    const cell = (column: number, row: number, look: Square, value?: number) => {
      const [x, y] = [PAGE.margin + column * side, top + row * side];
      square(doc, x, y, side, look);
      if (value) numeral(doc, value, x, y, side);
    };
    const mark = (column: number, row: number, value: number, marked: boolean) =>
      marked ? cell(column, row, { fill: COLORS.divider }, value) : cell(column, row, {});
    const endColumn = (end: number) => threading.length - 1 - end;
    const treadleColumn = (treadle: number) => threading.length + 1 + treadle;

    for (let shaft = 1; shaft <= shafts; shaft += 1) {
      threading.forEach((threaded, end) => mark(endColumn(end), shafts - shaft, shaft, threaded === shaft));
      tieUp.forEach((tied, treadle) =>
        mark(treadleColumn(treadle), shafts - shaft, shaft, tied.includes(shaft)),
      );
    }
    treadling.forEach((pressed, pick) => {
      const row = shafts + 1 + pick;
      tieUp.forEach((_, treadle) => mark(treadleColumn(treadle), row, pressed, treadle + 1 === pressed));
      threading.forEach((shaft, end) =>
        cell(endColumn(end), row, tieUp[pressed - 1]?.includes(shaft) ? warp : weft),
      );
    });
  });
}

function drawCard(doc: Doc, card: ControlCard): void {
  const [line, length, pointsPerInch] = [36, 180, 72];
  const strandsHeight = card.strands.length * line;
  const label = (text: string, y: number) =>
    style(doc, 'regular', 9.5).text(text, PAGE.margin + length + 14, y - 6);
  figure(doc, card, [], strandsHeight + 90, (top) => {
    card.strands.forEach((strand, index) => {
      const y = top + (index + 0.5) * line;
      const thickness = pointsPerInch / strand.wpi;
      doc.rect(PAGE.margin, y - thickness / 2, length, thickness).fill(COLORS.ink);
      label(`${strand.label}: ${strand.wpi} wpi`, y);
    });
    // An S twist leans like the middle of the letter, from upper left to lower right.
    const [x, y, height] = [PAGE.margin + length / 2, top + strandsHeight + 10, 76];
    const lean = height * Math.tan((card.twistDegrees * Math.PI) / 180);
    doc
      .moveTo(x, y)
      .lineTo(x, y + height)
      .lineWidth(0.8)
      .stroke(COLORS.ink);
    doc
      .moveTo(x - lean, y)
      .lineTo(x, y + height)
      .lineWidth(1.4)
      .stroke(COLORS.bronze);
    label(`Plying twist: S, ${card.twistDegrees}° from the line of the yarn`, y + height / 2);
  });
}

export function drawFigure(doc: Doc, drawing: Chart | Draft | ControlCard): void {
  if (drawing.kind === 'chart') drawChart(doc, drawing);
  else if (drawing.kind === 'draft') drawDraft(doc, drawing);
  else drawCard(doc, drawing);
}

import { cover, crease, piece, weave } from './fabric';
import { box, cast, line, place, range, repeat, seeded, shade } from './svg';

const times = (count: number, color: string) => range(count).map(() => color);
const twill = (column: number, row: number) => (column + row) % 4 < 2;

/** Two towels in a point twill: zigzags in the centre, and diamonds where the treadling turns back too. */
export function towels(warp: string, weft: string): string {
  const point = (thread: number) => Math.abs((thread % 6) - 3);
  const woven = (picks: number, lifted: (column: number, row: number) => boolean) =>
    weave(9, times(6, warp), times(picks, weft), lifted);
  const zigzags = woven(4, (column, row) => twill(point(column), row));
  const diamonds = woven(6, (column, row) => twill(point(column) + 1, point(row)));
  const hem = woven(2, (column, row) => (column + row) % 2 === 0);
  const ends =
    cover(box(-260, 162, 520, 216) + box(-260, -378, 520, 108), diamonds) +
    cover(box(-260, 378, 520, 40), hem);
  const towel = piece(
    'M-230-400Q0-412 230-400 240 0 232 410 0 420-232 410-240 0-230-400z',
    zigzags,
    ends + crease('M-240 376H240', 10, 0.08) + crease('M90-400Q110 0 84 400', 70, 0.02),
  );
  return place(110, -90, towel, 8) + place(-90, 90, towel, -6);
}

export function herringboneScarf(warp: string, weft: string): string {
  const cloth = weave(9, times(16, warp), times(4, weft), (column, row) =>
    twill(column < 8 ? column : 17 - column, row),
  );
  const random = seeded('fringe');
  const fringe = repeat(
    15,
    (n) =>
      `M${n * 18 - 126} 0q${Math.round(random() * 24 - 12)} 60 ${Math.round(random() * 30 - 15)} ${Math.round(110 + random() * 20)}`,
  );
  const end = (length: number) =>
    place(
      0,
      length,
      cast(fringe, 6) + line(fringe, shade(warp, -0.2), 11) + line(fringe, shade(warp, 0.15), 5),
    ) +
    piece(
      `M-100 0H100Q146 200 136 ${length}H-136Q-146 200-100 0z`,
      cloth,
      crease(`M10 0Q44 200 30 ${length - 80}`, 60),
    );
  return (
    piece(
      'M-250-300C-290-560 290-560 250-300L130-290C150-400-150-400-130-290z',
      cloth,
      crease('M-200-380Q0-460 200-380', 200, 0.08),
    ) +
    place(40, -200, end(520), -13) +
    place(-50, -200, end(610), 8) +
    piece(
      'M-256-370C-170-250 170-250 256-370 330-230 210-70 0-70S-330-230-256-370z',
      cloth,
      crease('M-260-260Q0-80 260-260', 50, 0.07),
    )
  );
}

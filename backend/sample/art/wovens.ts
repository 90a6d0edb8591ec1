import { cover, crease, piece, weave } from './fabric';
import { box, cast, line, place, range, repeat, seeded, shade } from './svg';

const times = (count: number, color: string) => range(count).map(() => color);
const twill = (column: number, row: number) => (column + row) % 4 < 2;

export function towels(ground: string, stripe: string): string {
  const warp = times(4, ground);
  const band = (top: number, picks: number) =>
    cover(
      box(-260, top, 520, picks * 8),
      weave(8, warp, times(4, stripe), (column, row) => (column + row) % 4 === 0),
    );
  const towel = (weft: string, bands: string) =>
    piece(
      'M-230-400Q0-412 230-400 240 0 232 400 0 410-232 400-240 0-230-400z',
      weave(8, warp, times(4, weft), twill),
      bands + line('M-240 372H240', shade(ground, -0.3), 3, 0.6) + crease('M90-400Q110 0 84 400', 70, 0.02),
    );
  return (
    place(110, -90, towel(stripe, ''), 8) +
    place(
      -90,
      90,
      towel(
        ground,
        band(96, 2) +
          band(136, 4) +
          band(192, 8) +
          band(280, 4) +
          band(336, 2) +
          band(-328, 2) +
          band(-296, 2),
      ),
      -6,
    )
  );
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

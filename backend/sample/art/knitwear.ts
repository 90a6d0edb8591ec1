import { cover, crease, crochet, knit, pebbles, piece, rib, thread, type Fabric } from './fabric';
import { box, cast, fill, line, mirrored, oval, place, repeat, shade, SHADOW } from './svg';

/** A band of fabric whose first row starts at `top`. */
const bandAt = (top: number, height: number, fabric: Fabric) =>
  place(0, top, cover(box(-300, 0, 600, height), fabric));

/** `chart` is the stranded band: 0 for the main colour and 1 for the contrast. */
export function sweater(main: string, contrast: string, chart: string[]): string {
  const size = 12;
  const plain = knit(size, [main]);
  const ferns = (bottom: number) => {
    const height = chart.length * size * 0.75;
    return bandAt(bottom - height, height, knit(size, [main, contrast], chart));
  };
  const pinstripes = knit(size, [main, contrast], ['00', '00', '00', '00', '11', '00', '00']);
  const sleeve =
    piece(box(-46, 590, 92, 84, 12), rib(10, main)) +
    piece(
      'M-70 0Q30-30 72 70 98 330 56 600H-54Q-84 300-70 0z',
      pinstripes,
      bandAt(420, 200, plain) + ferns(582) + crease('M-60 290Q0 320 50 300', 34),
    );
  const body =
    'M-92-392Q0-310 92-392L232-340Q236-200 226-130 204 60 232 300H-232Q-204 60-226-130-236-200-232-340z';
  return (
    mirrored(place(246, -334, sleeve, -8.5)) +
    piece(box(-222, 280, 444, 96, 14), rib(10, main)) +
    piece('M-96-400Q0-420 96-400V-300H-96z', knit(size, [shade(main, -0.35)])) +
    piece(body, plain, ferns(284) + mirrored(crease('M220-140Q150-90 130 20', 60, 0.025))) +
    piece(
      'M-92-408Q-100-424-76-420 0-396 76-420 100-424 92-408L70-390Q0-378-70-390z',
      rib(9, shade(main, -0.15)),
    ) +
    piece('M-84-416Q-60-338 0-338T84-416L120-392Q90-296 0-296T-120-392z', rib(9, main))
  );
}

const CROWN = 'M-300 190C-330-100-220-330 0-330S330-100 300 190z';
const BRIM = 'M-316 150Q0 110 316 150 334 250 314 350 0 392-314 350-334 250-316 150z';
const gathers =
  mirrored(crease('M10-330Q90-250 120-110M20-330Q190-260 240-120', 30, 0.045)) +
  crease('M290-200Q330 0 290 200', 220);

export function waveHat(color: string): string {
  const waves = [
    '00000000',
    '00000000',
    '000oo000',
    '00oooo00',
    '0oo00oo0',
    'oo0000oo',
    'o000000o',
    '00000000',
  ];
  const fabric = knit(24, [shade(color, 0.08)], waves);
  return place(0, -20, piece(CROWN, fabric, gathers) + piece(BRIM, rib(24, shade(color, 0.08))), -5, 1.12);
}

export const beanie = (color: string) =>
  place(
    0,
    -20,
    piece(CROWN, pebbles(30, shade(color, 0.12)), gathers) + piece(BRIM, rib(26, shade(color, 0.12))),
    5,
    1.12,
  );

export function socks(color: string): string {
  const outline =
    'M-105-440H105L100 90Q104 150 60 200L-150 400Q-230 460-280 400T-260 270L-125 110Q-100 70-102 0z';
  const heel = cover(
    'M130 0H10Q-10 100 20 130L70 230 140 140z',
    knit(13, [shade(color, -0.12)], ['0-', '00']),
  );
  const toe = cover('M-240 230Q-140 270-120 400L-260 500-360 340z', knit(13, [shade(color, -0.12)]));
  const foot = place(0, 0, cover(box(-150, 10, 300, 560), knit(14, [color])), 42);
  const sock =
    piece(outline, knit(14, [color], ['000-', '000-']), foot + heel + toe) +
    piece(box(-108, -490, 216, 90, 12), knit(12, [color], ['0-']));
  return place(-50, -40, sock, 4) + place(200, 70, sock, -3);
}

export function cowl(color: string): string {
  const eyelets = repeat(6, (diamond) =>
    repeat(16, (hole) => {
      const [down, side] = [hole >> 1, hole % 2 ? 1 : -1];
      const x = ((diamond % 3) - 1) * 216 + side * (4 - Math.abs(down - 4)) * 27;
      return oval(x, Math.floor(diamond / 3) * 216 + down * 27 - 125 - (x * x) / 1900, 8, 10);
    }),
  );
  const ridges = knit(27, [color], ['o']);
  return (
    piece(
      oval(0, -270, 310, 100),
      knit(27, [shade(color, -0.22)], ['o']),
      crease('M-300-220H300', 200, 0.08),
    ) +
    piece(
      'M-310-270Q-350 30-330 320 0 460 330 320 350 30 310-270C280-140-280-140-310-270z',
      knit(27, [color]),
      line(eyelets, shade(color, 0.14), 11) +
        fill(eyelets, shade(color, -0.62)) +
        crease('M330-260V340', 240),
    ) +
    piece('M-312-280C-280-150 280-150 312-280L320-222C270-90-270-90-320-222z', ridges) +
    piece('M-334 280Q0 410 334 280L332 340Q0 476-332 340z', ridges)
  );
}

export function mitts(color: string): string {
  const brokenRib = knit(19, [color], ['00', '0o']);
  const mitt =
    piece(
      'M-70 130Q-170 30-186-90L-110-122-60-30z',
      knit(17, [color]),
      cover('M-200-130h120l10 40-120 46z', rib(12, color)),
    ) +
    piece(box(-98, 170, 196, 230, 18), rib(17, color)) +
    piece('M-112-290H112Q134-40 102 190H-102Q-126-40-112-290z', brokenRib) +
    piece(box(-115, -350, 230, 76, 14), rib(17, color));
  return place(205, 60, mitt, 5, 1.08) + place(-205, -90, `<g transform="scale(-1 1)">${mitt}</g>`, -5, 1.08);
}

export function tote(color: string): string {
  const short = crochet(18, [color], 'short');
  const mesh = repeat(9, (row) =>
    repeat(12, (column) => box(column * 54 - 328 + (row % 2) * 27, row * 44 - 58, 32, 28, 10)),
  );
  const handle = (rise: number, fabric: Fabric) =>
    piece(`M-190-110C-200${-rise} 200${-rise} 190-110H140C150${66 - rise}-150${66 - rise}-140-110z`, fabric);
  return (
    place(20, 0, handle(650, crochet(18, [shade(color, -0.2)], 'short'))) +
    handle(590, short) +
    piece(
      'M-310-130H310Q330 200 280 440 0 490-280 440-330 200-310-130z',
      short,
      line(mesh, shade(color, -0.2), 5) +
        fill(mesh, shade(color, -0.58)) +
        crease('M300-100Q320 200 270 440', 170),
    ) +
    piece('M-316-150Q0-130 316-150V-84Q0-64-316-84z', short)
  );
}

/** The corner of a ripple blanket, one colour a row. */
export function rippleBlanket(rows: string[]): string {
  const fabric = crochet(27, rows, 'tall');
  const slope = (direction: number) =>
    `<g transform="skewY(${direction * 27})">${cover(box(direction < 0 ? -108 : -1, -1400, 109.5, 1400), fabric)}</g>`;
  const chevron = slope(1) + slope(-1);
  return place(
    0,
    0,
    line(`M-406 448${repeat(5, () => 'l108-55 108 55')}`, SHADOW, 24, 0.14) +
      repeat(5, (across) => place(across * 216 - 300, 390, chevron)) +
      crease('M-60-800Q120-200-20 280M360-800Q460-200 330 280', 200, 0.028),
    -9,
  );
}

/** Rounds of three-stitch clusters, one colour a round from the centre out. */
export function grannySquare(colors: string[]): string {
  const step = 58;
  const rounds = colors.map((color, round) => {
    const reach = (round + 1) * step;
    const stitch = thread('M0 4V-40', shade(color, -0.06), 27) + thread('M-7-4 7-15M-7-24 7-35', color, 15);
    const cluster = repeat(3, (n) => place((n - 1) * 22, 0, stitch, (n - 1) * 12));
    const chain = repeat(Math.round(reach / 12), (n) =>
      thread(`M${n * 24 - reach} ${-reach + 3}l22-6`, color, 15),
    );
    const side = repeat(round + 1, (n) => place((n * 2 - round) * step * 0.94, -reach + 46, cluster)) + chain;
    return repeat(4, (turn) => place(0, 0, side, turn * 90));
  });
  const half = colors.length * step;
  return cast(box(-half, -half, half * 2, half * 2, 20)) + rounds.join('');
}

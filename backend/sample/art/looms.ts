import { cover, weave } from './fabric';
import { MATERIALS, part, plank } from './needles';
import { strands, trace, type Look } from './strands';
import { box, cycle, fill, line, mirrored, oval, place, range, repeat, shade, solid } from './svg';

const { walnut, steel, maple } = MATERIALS;
const WARP = '#F4EEDF';

/** Yarn wound round an upright core, whose radius `girth` gives from top (0) to bottom (1). */
export function wrapped(look: Look, height: number, girth: (drop: number) => number): string {
  const turns = Math.round(height / look.thickness / 0.9);
  const paths = range(turns).map((turn) => {
    const radius = girth(turn / (turns - 1));
    return trace(10, (t) => [
      -Math.cos(Math.PI * t) * radius,
      (turn / (turns - 1) - 0.5) * height + (Math.sin(Math.PI * t) * 0.16 + (t - 0.5) * 0.2) * radius,
      Math.sin(Math.PI * (t * 0.8 + 0.22)) * 0.36 - 0.28,
    ]);
  });
  return strands(look, paths);
}

export const shuttleBobbin = (look: Look) =>
  part(box(-20, -210, 40, 420), WARP) +
  solid(box(-56, -214, 112, 16, 6) + box(-56, 198, 112, 16, 6), WARP) +
  wrapped(look, 370, (drop) => 40 + Math.sin(Math.PI * drop) * 14);

export const boatShuttle = (wood: string, look: Look) =>
  part('M0-520C70-420 104-300 104 0S70 420 0 520C-70 420-104 300-104 0S-70-420 0-520z', wood) +
  fill(box(-70, -250, 140, 500, 44), shade(wood, -0.6)) +
  line('M0-250V250', steel, 7) +
  shuttleBobbin(look);

export const stickShuttle = (wood: string, look: Look) =>
  plank(
    'M-55-440q0-50 30-50 0 80 25 80t25-80q30 0 30 50V440q0 50-30 50 0-80-25-80t-25 80q-30 0-30-50z',
    wood,
  ) +
  strands(
    look,
    range(5).map((n) =>
      trace(20, (t) => [(n - 2) * (5 + Math.sin(Math.PI * t) * 11), t * 820 - 410, 0.06 - n * 0.04]),
    ),
  );

export const heddle = (wood: string) =>
  repeat(
    19,
    (n) => solid(box(-318 + n * 34, -130, 24, 260, 6), WARP) + fill(oval(-306 + n * 34, 0, 5, 11), '#7C6F5E'),
  ) +
  plank(box(-370, -175, 740, 60, 14), wood) +
  plank(box(-370, 115, 740, 60, 14), wood);

const warpThreads = (half: number, top: number, bottom: number) => {
  const ends = repeat(Math.round(half / 8), (n) => `M${8 - half + n * 16} ${top}V${bottom}`);
  return place(3, 0, line(ends, walnut, 5, 0.3)) + line(ends, WARP, 5);
};

const stripes = (colors: string[], each: number) => colors.flatMap((color) => range(each).map(() => color));

export const rigidHeddleLoom = (wood: string, colors: string[]) =>
  part(box(-340, -440, 680, 56, 10), wood, 'down') +
  mirrored(
    plank(box(290, -500, 50, 1000, 24), wood) +
      part(box(340, 372, 40, 80, 14), walnut, 'down') +
      part(box(340, -452, 40, 80, 14), walnut, 'down'),
  ) +
  part(box(-290, 384, 580, 56), wood, 'down') +
  warpThreads(240, -440, 60) +
  place(0, -170, heddle(wood), 0, 0.8) +
  cover(box(-240, 48, 480, 400, 8), weave(16, stripes([WARP, cycle(colors, 0)], 3), stripes(colors, 4)));

export function frameLoom(wood: string, colors: string[]): string {
  const hills = colors.map((color, n) =>
    cover(
      `M-240 ${n * 105 - 100}q120 ${n % 2 ? 90 : -110} 240 0t240 0V380H-240z`,
      weave(16, [shade(color, -0.1), shade(color, -0.1)], [color, color]),
    ),
  );
  return (
    mirrored(plank(box(270, -480, 56, 960, 12), wood)) +
    plank(box(-350, -450, 700, 64, 12), wood) +
    plank(box(-350, 386, 700, 64, 12), wood) +
    warpThreads(240, -430, 430) +
    hills.join('')
  );
}

export const beater = (wood: string) =>
  plank(
    `M-26 470Q-50 250-24 60-130 10-130-120V-400${repeat(9, () => 'l7-40 7 40v170h14v-170')}l4-40 4 40V-120Q130 10 24 60 50 250 26 470 0 500-26 470z`,
    wood,
  ) + fill(oval(0, 430, 9), shade(wood, -0.55));

export const bobbin = (wood: string, look?: Look) =>
  part(box(-30, -200, 60, 400), maple) +
  (look ? wrapped(look, 340, (drop) => 98 + Math.sin(drop * 9) * 5) : '') +
  part(box(-140, -222, 280, 40, 16), wood) +
  part(box(-140, 182, 280, 44, 16), wood) +
  part(box(-60, 226, 120, 26, 8), wood);

export const wrapGauge = (wood: string, look: Look) =>
  plank('M-110-420H110V-230H70V70H110V420H-110V70H-70V-230H-110z', wood) +
  fill(oval(0, -340, 22), shade(wood, -0.6)) +
  repeat(6, (n) => line(`M-70 ${130 + n * 48}H70`, shade(wood, -0.55), 2 + n * 3.5)) +
  place(
    0,
    -80,
    wrapped(look, 260, () => 76),
  );

import { knit, piece, rib, weave } from './fabric';
import { blend, box, cast, fill, line, oval, place, repeat, shade, solid } from './svg';

export const MATERIALS = {
  birch: '#DDBB88',
  maple: '#D2A46C',
  cherry: '#AC6B42',
  walnut: '#70492F',
  steel: '#A9AEB3',
  brass: '#C49E4C',
};
const { steel, brass } = MATERIALS;

/** A shaded part with its shadow on the table. */
export const part = (d: string, color: string, direction?: Parameters<typeof solid>[2]) =>
  cast(d) + solid(d, color, direction);

const pointed = (r: number, top: number, bottom: number) =>
  `M${-r} ${bottom}V${top + 90}Q${-r} ${top + 50}-2 ${top}h4Q${r} ${top + 50} ${r} ${top + 90}V${bottom}z`;

export const needle = (color: string, r = 13) =>
  part(pointed(r, -500, 450), color) +
  part(box(-r - 4, 432, 2 * r + 8, 14, 4), brass) +
  part(oval(0, 472, r + 17), shade(color, -0.15), 'dome');

const doublePoint = (color: string) =>
  part('M0-400Q10-350 10-310V310Q10 350 0 400-10 350-10 310V-310Q-10-350 0-400z', color);

const tip = (color: string, r: number) =>
  part(pointed(r, -170, 130), color) + part(`M${-r} 130H${r}V165L4 200H-4L${-r} 165z`, brass);

export function hook(color: string, grip?: string, length = 420): string {
  const head = `M-12 ${length}V${150 - length}Q-10 ${110 - length} 3 ${62 - length}Q4 ${42 - length}-4 ${44 - length}L-17 ${62 - length}Q-26 ${20 - length}-2 ${-length}Q17 ${2 - length} 15 ${50 - length}L12 ${150 - length}V${length}q-12 14-24 0z`;
  const handle = `M-15-130H15Q34-60 27 30 42 260 26 ${length}Q0 ${length + 34}-26 ${length}-42 260-27 30-34-60-15-130z`;
  return (
    part(head, color) +
    (grip
      ? part(handle, grip) + fill(oval(0, -40, 14, 48), shade(grip, 0.3), 0.6)
      : solid(oval(0, -90, 17, 64), shade(color, 0.12)))
  );
}

export const straightNeedles = (color: string, r?: number) =>
  place(0, 0, needle(color, r), -17) + place(0, 0, needle(color, r), 15);

export function circularNeedle(color: string, cable: string): string {
  const loop =
    'M-112-110C-170 60-330 130-290 310S120 560 250 340 120 20-60 70-260 400-20 450 340 300 250 130 150 0 112-110';
  return (
    cast(loop, 6) +
    line(loop, cable, 9) +
    line(loop, shade(cable, 0.5), 2.5) +
    place(-50, -300, tip(color, 14), 18) +
    place(50, -300, tip(color, 14), -18)
  );
}

export const doublePoints = (color: string) =>
  repeat(5, (n) => place((n - 2) * 44, 0, doublePoint(color), (n - 2) * 6.5 + 8, 1.2));

/** An open linen case, with `tools` standing in its pocket. */
function toolCase(cloth: string, tools: string): string {
  const linen = (color: string) => weave(7, [color, color], [shade(color, 0.15), color]);
  const seams = repeat(6, (n) => `M${-250 + n * 100} 110V390`);
  return (
    piece(box(-380, -420, 760, 840, 40), linen(shade(cloth, -0.15))) +
    tools +
    piece(box(-380, 90, 760, 330, 30), linen(cloth)) +
    `<g stroke-dasharray="12 12">${line(seams + box(-360, -400, 720, 800, 28), '#F1E6CF', 3, 0.8)}</g>`
  );
}

export const needleSet = (color: string, cloth: string) =>
  toolCase(
    cloth,
    repeat(14, (n) =>
      place(-318 + (n >> 1) * 100 + (n % 2) * 36, -30, tip(color, 5 + (n >> 1)), 0, 1.4 + (n >> 1) * 0.05),
    ),
  );

export const hookSet = (cloth: string, grips: string[]) =>
  toolCase(
    cloth,
    grips.map((grip, n) => place(-300 + n * 100, -10, hook(steel, grip), 0, 0.72 + n * 0.025)).join(''),
  );

export const hookFan = (color: string, grips: (string | undefined)[]) =>
  grips
    .map((grip, n) => place((n - (grips.length - 1) / 2) * 170, 0, hook(color, grip), (n - 1) * 6 + 6, 1.1))
    .join('');

export const cableNeedles = (color: string) =>
  repeat(3, (n) => {
    const bent = 'M0-330V-90C0-40 70-50 70 0S0 40 0 90V330';
    return place(
      n * 190 - 220,
      0,
      cast(bent, 14) +
        line(bent, shade(color, -0.2), 16 + n * 6) +
        line(bent, color, 10 + n * 5) +
        line(bent, shade(color, 0.5), 4),
      10,
      1.15,
    );
  });

/** A piece of knitting, still on its needle. */
export function onTheNeedle(color: string, contrast: string): string {
  const chart = ['0000', '0000', '0000', '0100', '1010', '0100', '0000', '0000'];
  const loops = repeat(12, (n) => {
    const loop = `M${-246 + n * 44} -196q-6-28 8-52`;
    return line(loop, shade(color, -0.25), 21) + line(loop, color, 14);
  });
  return (
    piece('M-264-210H264Q276 30 260 230H-260Q-276 30-264-210z', knit(44, [color, contrast], chart)) +
    piece(box(-258, 222, 516, 100, 14), rib(33, color)) +
    place(0, -222, needle(MATERIALS.birch, 19), 90, 0.8) +
    loops
  );
}

/** A flat piece of wood, with grain along its length. */
export const plank = (d: string, color: string) =>
  cast(d) +
  blend(d, 'across', [
    [0, shade(color, 0.14)],
    [0.2, color],
    [0.27, shade(color, 0.1)],
    [0.5, shade(color, -0.05)],
    [0.58, shade(color, 0.06)],
    [1, shade(color, -0.12)],
  ]) +
  line(d, shade(color, -0.25), 3, 0.7);

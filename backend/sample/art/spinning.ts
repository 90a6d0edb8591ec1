import { bobbin, wrapped } from './looms';
import { MATERIALS, part, plank } from './needles';
import { bareBall } from './skeins';
import { strands, tail, trace, type Look } from './strands';
import { blend, box, fill, line, mirrored, oval, place, pool, range, repeat, shade, solid } from './svg';

const { brass, steel, walnut } = MATERIALS;

export const spindle = (wood: string, look: Look) =>
  line('M0-400v-40c34-10 26-56-4-50', brass, 7) +
  part('M-12-410H12L9 420 0 500-9 420z', shade(wood, 0.15)) +
  place(
    0,
    -70,
    wrapped(look, 370, (drop) => 22 + Math.sin(Math.PI * (0.2 + drop * 0.8)) * 78),
  ) +
  part('M-180-320v26a180 50 0 0 0 360 0v-26z', wood) +
  solid(oval(0, -320, 180, 48), shade(wood, 0.12), 'dome') +
  line(oval(0, -320, 140, 36) + oval(0, -320, 60, 15), shade(wood, -0.25), 3) +
  solid('M-12-410H12V-320q-12 8-24 0z', shade(wood, 0.15)) +
  tail(look, [90, -200, 230, -270, 190, -340, 6, -450]);

export function wheel(wood: string, look: Look): string {
  const spokes = repeat(8, (n) =>
    place(0, 0, solid('M-7-30Q-20-110-7-150L-9-225H9L7-150Q20-110 7-30z', wood), n * 45),
  );
  const rim =
    line(oval(0, 0, 240), shade(wood, -0.22), 54) +
    line(oval(0, 0, 238), wood, 40) +
    line(oval(0, 0, 244), shade(wood, 0.22), 8);
  return (
    pool(20, 500, 400, 56) +
    mirrored(
      place(200, 390, part(box(-17, -110, 34, 230, 14), wood), -20) +
        part(box(120, -400, 30, 720, 14), shade(wood, -0.15)) +
        part(oval(135, -416, 22), wood, 'dome'),
    ) +
    part(box(-260, 280, 520, 46, 14), wood, 'down') +
    line('M0 10-50 460', walnut, 12) +
    mirrored(plank('M20 450H130L160 496H24z', wood)) +
    line('M-258-40-100-370M258-40-80-370', '#F4EEDF', 4) +
    place(0, 10, spokes + rim + solid(oval(0, 0, 42), wood, 'dome') + solid(oval(0, 0, 12), brass, 'dome')) +
    place(0, -350, bobbin(walnut, look), 90, 0.48)
  );
}

export const niddyNoddy = (wood: string, look: Look) =>
  part('M-16-400H16Q12-100 30 0 12 100 16 400H-16Q-12 100-30 0-12-100-16-400z', wood) +
  [-400, 400]
    .map((y) =>
      part(
        `M-270 ${y - 30}Q0 ${y - 4} 270 ${y - 30}q14 20 0 36Q0 ${y + 44}-270 ${y + 6}q-14-16 0-36z`,
        wood,
        'down',
      ),
    )
    .join('') +
  [-1, 1]
    .map((side) =>
      strands(
        look,
        range(6).map((n) =>
          trace(12, (t) => [side * (150 + n * 13) * (1 - t * 0.5), t * 850 - 425, 0.05 - n * 0.03]),
        ),
      ),
    )
    .join('');

export function carders(wood: string): string {
  const teeth = repeat(11, (row) => repeat(26, (n) => `M${-188 + n * 15} ${-216 + row * 17}l2 7`));
  const carder =
    part('M-20 0H20Q42 200 28 320 0 346-28 320-42 200-20 0z', wood) +
    plank(box(-230, -260, 460, 270, 18), wood) +
    fill(box(-205, -236, 410, 210, 6), '#9B5E4A') +
    line(teeth, '#E3E6E8', 3.5);
  return place(-90, -200, carder, 16) + place(100, 220, carder, -12);
}

export const lazyKate = (wood: string, looks: Look[]) =>
  pool(20, 270, 430, 70) +
  looks
    .map((look, n) => place((n - 1) * 245, 20, line('M0-380V260', steel, 12) + bobbin(wood, look), 0, 0.8))
    .join('') +
  plank(box(-390, 222, 780, 56, 14), wood);

export function swift(wood: string, look: Look): string {
  const slats =
    repeat(
      6,
      (n) => `M${-330 + n * 110}-330L${-220 + n * 110} 10M${-220 + n * 110}-330L${-330 + n * 110} 10`,
    ) + repeat(4, (n) => `M0-400 ${-330 + n * 220}-330M0 190 ${-330 + n * 220} 10`);
  return (
    part(box(-16, -440, 32, 860, 10), wood) +
    part(oval(0, -450, 30), wood, 'dome') +
    plank('M-50 340H110v44H10v70H110v44H-50z', wood) +
    line(slats, shade(wood, -0.28), 16) +
    line(slats, wood, 11) +
    part(box(-40, 170, 80, 54, 12), wood) +
    strands(
      look,
      range(7).map((n) =>
        trace(20, (t) => [
          -Math.cos(Math.PI * t) * 300,
          n * 14 - 220 + Math.sin(Math.PI * t) * 40,
          Math.sin(Math.PI * t) * 0.25 - 0.2,
        ]),
      ),
    )
  );
}

export const yarnBowl = (glaze: string, look: Look) =>
  pool(30, 340, 380, 80, 0.5) +
  fill(oval(0, -20, 350, 90), shade(glaze, -0.35)) +
  line(oval(0, -20, 350, 90), shade(glaze, 0.2), 12) +
  place(0, -110, bareBall(look, 235)) +
  solid(
    'M-356-20A356 92 0 0 0 356-20C356 200 250 310 150 335v20H-150v-20C-250 310-356 200-356-20z',
    glaze,
    'dome',
  ) +
  line('M-352-14A352 90 0 0 0 352-14', shade(glaze, 0.3), 12) +
  line('M150 62C170 230 10 240 20 170q14-40 54-14', shade(glaze, -0.62), 20) +
  blend(oval(-210, 130, 50, 70), 'outward', [
    [0, '#FFFFFF', 0.4],
    [1, '#FFFFFF', 0],
  ]) +
  tail(look, [74, 156, 130, 420, -120, 400, -260, 490]);

import { piece, weave } from './fabric';
import { MATERIALS, part, plank } from './needles';
import { emblem } from './skeins';
import { tail, type Look } from './strands';
import {
  box,
  BRONZE,
  cast,
  cycle,
  fill,
  line,
  mirrored,
  oval,
  PAPER,
  place,
  pool,
  repeat,
  seeded,
  shade,
  SHADOW,
  solid,
} from './svg';

const { steel, brass } = MATERIALS;

const wire = (d: string, color: string, width: number) =>
  cast(d, width * 0.6) +
  line(d, shade(color, -0.25), width) +
  line(d, color, width * 0.62) +
  place(-1, -1, line(d, shade(color, 0.55), width * 0.2));

/** Small things spilled over the table. */
function scattered(draw: (index: number) => string, scale = 1): string {
  const random = seeded('scatter');
  return repeat(13, (n) => {
    const [column, row] = [(n * 2) % 5, Math.floor((n * 2) / 5)];
    return place(
      (column - 2) * 125 + random() * 40 - 20,
      (row - 2) * 195 + random() * 60,
      draw(n),
      random() * 120 - 60,
      scale,
    );
  });
}

export const ringMarkers = (beads: string[]) =>
  scattered((n) => wire(oval(0, 0, 54), brass, 10) + part(oval(0, 56, 25), cycle(beads, n), 'dome'), 1.1);

export const lockingMarkers = (colors: string[]) =>
  scattered(
    (n) =>
      wire('M14-70 18-10C70 50 30 84 0 84S-70 50-18-10L-16-72', cycle(colors, n), 14) +
      part(box(-26, -90, 50, 34, 12), cycle(colors, n)),
  );

export const pins = () => scattered(() => wire('M0-80V100M-36-82H36', steel, 8));

export const buttons = (color: string) =>
  scattered((n) => {
    const tone = shade(color, ((n % 3) - 1) * 0.1);
    const holes = repeat(4, (hole) => oval(hole % 2 ? 16 : -16, hole < 2 ? 16 : -16, 8));
    return (
      part(oval(0, 0, 84), tone, 'dome') +
      line(oval(0, 0, 62), shade(tone, -0.22), 6) +
      fill(oval(2, 2, 57), tone, 0.7) +
      fill(holes, shade(tone, -0.65))
    );
  });

export const tapestryNeedles = (look: Look) =>
  repeat(3, (n) =>
    place(
      n * 170 - 170,
      n * 20,
      part('M-10-230H10Q12 200 3 380H-3Q-12 200-10-230z', n === 1 ? brass : steel) +
        wire(oval(0, -295, 14, 70), n === 1 ? brass : steel, 10),
      8,
      1.15 - n * 0.1,
    ),
  ) +
  tail(look, [-122, -340, -560, -620, -240, 100, -350, 460]) +
  tail(look, [-122, -340, 0, -380, 60, -560, 260, -470]);

export const scissors = (handles: string) =>
  mirrored(
    part('M-26 90-30-20Q20-280 112-470 70-200 22 20z', steel) +
      wire('M-8 50Q-30 150-92 226', handles, 30) +
      wire(oval(-126, 330, 84, 104), handles, 26),
  ) + part(oval(0, 10, 17), handles, 'dome');

export const tapeMeasure = (leather: string) =>
  place(
    110,
    -40,
    part(box(-36, 0, 72, 540), '#F3E7C6', 'down') +
      line(
        repeat(26, (n) => `M-34 ${n * 20 + 10}h${n % 4 ? 18 : 40}`),
        SHADOW,
        3,
      ) +
      part(box(-40, 520, 80, 44, 8), brass),
    -12,
  ) +
  part(oval(-50, -140, 260), leather, 'dome') +
  `<g stroke-dasharray="14 13">${line(oval(-50, -140, 226), PAPER, 4, 0.8)}</g>` +
  place(-50, -140, emblem(shade(leather, -0.45)), 0, 2);

export const needleGauge = (wood: string) =>
  plank(box(-190, -460, 380, 920, 40), wood) +
  repeat(14, (n) =>
    fill(oval(n < 8 ? -40 : 85, n < 8 ? n * 100 - 370 : 330 - (n - 8) * 132, 8 + n * 2.6), shade(wood, -0.6)),
  ) +
  line(
    repeat(33, (n) => `M-186 ${n * 25 - 400}h${n % 4 ? 26 : 54}`),
    shade(wood, -0.55),
    4,
  );

export const blockingMats = (color: string) =>
  repeat(3, (n) => {
    const edge = (turn: number) =>
      place(
        0,
        0,
        repeat(4, (tooth) =>
          fill(`M${tooth * 120 - 205}-238l-12-40h74l-12 40z`, shade(color, n * 0.08 - 0.1)),
        ),
        turn * 90,
      );
    const grid = repeat(7, (at) => `M${at * 60 - 180}-240v480M-240 ${at * 60 - 180}h480`);
    return place(
      n * 50 - 50,
      n * 170 - 170,
      cast(box(-250, -250, 500, 500)) +
        repeat(4, edge) +
        fill(box(-240, -240, 480, 480), shade(color, n * 0.08 - 0.1)) +
        line(grid, PAPER, 3, 0.7),
      n * 9 - 12,
    );
  });

export const projectBag = (cloth: string) =>
  piece(
    'M-200-270-250-400Q0-440 250-400L200-270C340-100 370 200 310 400Q0 450-310 400C-370 200-340-100-200-270z',
    weave(8, [cloth, cloth], [shade(cloth, 0.2), cloth]),
    fill(box(-400, 230, 800, 300), '#7A5234', 0.92) +
      line(
        repeat(7, (n) => `M${n * 70 - 210}-410L${n * 54 - 162}-270q${n * 10 - 30} 60 ${n * 24 - 72} 170`),
        SHADOW,
        14,
        0.14,
      ),
  ) +
  wire(
    'M-204-272Q0-240 204-272M0-256C-150-340-170-170 0-256 150-340 170-170 0-256Q-70-120-50-20M0-256Q60-140 80-60',
    '#EADDC2',
    13,
  ) +
  place(0, 90, part(box(-100, -56, 200, 112, 8), PAPER, 'dome') + emblem(BRONZE));

export const bottle = (liquid: string) =>
  pool(30, 440, 280, 60, 0.5) +
  solid('M-60-340H60v70Q190-230 190-100V400q0 44-50 44H-140q-50 0-50-44V-100Q-190-230-60-270z', liquid) +
  solid(box(-76, -450, 152, 120, 12), '#3A3532') +
  line(
    repeat(8, (n) => `M${n * 17 - 60}-436v92`),
    SHADOW,
    3,
    0.5,
  ) +
  solid(box(-190, -30, 380, 330), '#F3EBDB') +
  line('M-188-6H188M-188 276H188', BRONZE, 3) +
  line('M-140-70Q-146-180-70-220', '#FFFFFF', 14, 0.3) +
  place(0, 135, emblem(BRONZE), 0, 1.7);

export const dyeJar = (dye: string) =>
  pool(30, 270, 340, 70, 0.5) +
  solid(box(-230, -230, 460, 500, 60), '#DDD8CC') +
  solid(box(-216, -150, 432, 404, 50), dye) +
  solid(box(-216, -330, 432, 110, 14), brass) +
  line('M-214-296H214M-214-258H214', shade(brass, -0.3), 4) +
  line('M-180-180V190', '#FFFFFF', 18, 0.28) +
  fill(box(-130, -40, 260, 190, 12), PAPER) +
  place(0, 55, emblem(BRONZE), 0, 1.3) +
  pool(130, 440, 200, 34) +
  solid('M-40 430Q50 400 90 346q24-22 50 0Q190 404 270 430 110 470-40 430z', dye, 'dome');

export const notebook = (cloth: string) =>
  part(box(-270, -386, 560, 790, 20), PAPER, 'dome') +
  fill('M60 380v130l26-26 26 26V380z', '#AE3F35') +
  piece(
    box(-290, -400, 570, 790, 20),
    weave(7, [cloth, cloth], [shade(cloth, 0.14), cloth]),
    fill(box(-290, -400, 70, 790), SHADOW, 0.25),
  ) +
  fill(box(200, -402, 26, 796), shade(cloth, -0.5)) +
  place(-6, -90, emblem('#E2C690'), 0, 2);

export const stitchHolders = (colors: string[]) =>
  colors
    .map((color, n) =>
      place(
        n * 220 - 220,
        0,
        wire('M34-330V330C34 420-70 410-40 340-10 290 20 380-34 330V-300Q-34-360 50-290', color, 13),
        7,
        1.15 - n * 0.14,
      ),
    )
    .join('');

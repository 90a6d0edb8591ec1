import { cycle, idFor, line, range, round, seeded, shade, SHADOW } from './svg';

export type Texture = 'smooth' | 'heathered' | 'tweed' | 'halo' | 'marl' | 'speckled';

/** How a yarn looks. Several colours make it variegated, unless its texture marls or speckles them. */
export type Look = { colors: readonly string[]; thickness: number; texture?: Texture };

/** A point on a strand, with the light that falls on it, from -1 (deep shade) to 1. */
export type Point = readonly [x: number, y: number, light: number];

type Ply = { x: number; y: number; heading: number; light: number; strand: number; along: number };

const TWEED_FLECKS = ['#F1E6CF', '#C98A3C', '#3A2E27', '#F1E6CF'];
const LIGHT_STEP = 0.07;
const PLY_ANGLE = 0.62;

export const trace = (steps: number, at: (t: number) => Point) =>
  range(steps + 1).map((step) => at(step / steps));

/** Walks each strand, marking every place where a ply crosses its face. */
function pliesOf(strands: Point[][], pitch: number, random: () => number): Ply[] {
  const plies: Ply[] = [];
  strands.forEach((points, strand) => {
    let ahead = random() * pitch;
    let along = 0;
    points.slice(1).forEach(([toX, toY, light], index) => {
      const [x, y] = cycle(points, index);
      const length = Math.hypot(toX - x, toY - y);
      const heading = Math.atan2(toY - y, toX - x);
      for (; ahead < length; ahead += pitch) {
        const part = ahead / length;
        plies.push({
          x: x + (toX - x) * part,
          y: y + (toY - y) * part,
          heading,
          light,
          strand,
          along: along++,
        });
      }
      ahead -= length;
    });
  });
  return plies;
}

function dyeOf({ colors, texture, thickness }: Look, { strand, along, x, y }: Ply): string {
  if (texture === 'speckled') return cycle(colors, 0);
  if (texture === 'marl') return cycle(colors, along);
  return cycle(colors, (y + x * 0.4) / 190 + Math.sin(strand * 2.4) * 0.55 + (along * thickness) / 900);
}

function dash(x: number, y: number, heading: number, length: number): string {
  const [dx, dy] = [Math.cos(heading) * length, Math.sin(heading) * length];
  return `M${Math.round(x - dx / 2)} ${Math.round(y - dy / 2)}l${Math.round(dx)} ${Math.round(dy)}`;
}

/** Loose fibres standing off the yarn, and flecks of other colours caught in it. */
function surface({ colors, texture, thickness }: Look, plies: Ply[], random: () => number): string {
  const some = (share: number) => plies.filter(() => random() < share);
  const reach = texture === 'halo' ? 60 : 18 + thickness * 0.5;
  const stray = () => Math.round((random() - 0.5) * reach);
  const hairs = some((texture === 'halo' ? 0.035 : texture === 'smooth' ? 0 : 0.006) * thickness)
    .map(
      ({ x, y }) => `M${Math.round(x)} ${Math.round(y)}q${stray()} ${stray()} ${stray() * 2} ${stray() * 2}`,
    )
    .join('');
  const fleckColors = texture === 'tweed' ? TWEED_FLECKS : texture === 'speckled' ? colors.slice(1) : [];
  const flecks = fleckColors.map((color) => {
    const marks = some(texture === 'tweed' ? 0.018 : 0.05).map(({ x, y, heading }) =>
      dash(x, y, heading + PLY_ANGLE, thickness * random() * 0.8),
    );
    return line(marks.join(''), color, thickness * 0.42, 0.85);
  });
  return flecks.join('') + line(hairs, shade(cycle(colors, 0), 0.35), 1.3, 0.45);
}

/** Draws one layer of plied strands. Plies of one tone share a path, which keeps the file quick to render. */
export function strands(look: Look, paths: Point[][]): string {
  const { thickness, texture } = look;
  const random = seeded(`${look.colors.join()}${paths.length}`);
  const pitch = Math.max(thickness * 1.05, 13);
  const plies = pliesOf(paths, pitch, random);
  const unevenness = texture === 'heathered' || texture === 'tweed' ? 0.2 : 0.08;
  const tones = new Map<string, string>();
  for (const ply of plies) {
    const light = ply.light + (random() - 0.5) * unevenness + Math.sin(ply.strand * 5.1) * 0.03;
    const key = `${dyeOf(look, ply)}${Math.round(light / LIGHT_STEP)}`;
    const mark = dash(ply.x, ply.y, ply.heading + (PLY_ANGLE * thickness * 0.8) / pitch, pitch * 1.12);
    tones.set(key, (tones.get(key) ?? '') + mark);
  }
  const cores = paths.map(
    (points) => `M${points.map(([x, y]) => `${Math.round(x)} ${Math.round(y)}`).join(' ')}`,
  );
  const core = idFor(cores.join(''));
  const lit = [...tones].map(([key, d]) => {
    const [id, tone] = [idFor(d), shade(key.slice(0, 7), Number(key.slice(7)) * LIGHT_STEP)];
    return (
      `<defs><path id="${id}" d="${d}"/></defs>` +
      `<use href="#${id}" stroke="${shade(tone, -0.07)}" stroke-width="${round(thickness * 0.52)}"/>` +
      `<use href="#${id}" stroke="${shade(tone, 0.13)}" stroke-width="${round(thickness * 0.24)}" stroke-linecap="butt" y="-1"/>`
    );
  });
  return (
    `<defs><path id="${core}" d="${cores.join('')}" stroke-linejoin="bevel"/></defs>` +
    `<use href="#${core}" stroke="${SHADOW}" stroke-opacity=".2" stroke-width="${round(thickness * 1.5)}" y="3"/>` +
    `<use href="#${core}" stroke="${shade(cycle(look.colors, 0), -0.3)}" stroke-width="${round(thickness * 0.86)}"/>` +
    lit.join('') +
    surface(look, plies, random)
  );
}

/** A loose length of yarn along a cubic curve, given as its four points' coordinates. */
export function tail(look: Look, curve: readonly number[]): string {
  const along = (axis: number, t: number) =>
    [(1 - t) ** 3, 3 * t * (1 - t) ** 2, 3 * t * t * (1 - t), t ** 3].reduce(
      (sum, weight, point) => sum + weight * cycle(curve, point * 2 + axis),
      0,
    );
  return strands(look, [trace(40, (t) => [along(0, t), along(1, t), 0])]);
}

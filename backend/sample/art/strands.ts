import { cycle, idFor, line, range, round, seeded, shade } from './svg';

export type Texture = 'smooth' | 'heathered' | 'tweed' | 'halo' | 'marl' | 'speckled';

/** How a yarn looks. Several colours make it variegated, unless its texture marls or speckles them. */
export type Look = { colors: readonly string[]; thickness: number; texture?: Texture };

/** A point on a strand, with the light that falls on it, from -1 (deep shade) to 1. */
export type Point = readonly [x: number, y: number, light: number];

/** A place on a strand, and the way that the strand runs there. */
type Mark = { x: number; y: number; heading: number };

const TWEED_FLECKS = ['#F1E6CF', '#C98A3C', '#3A2E27', '#F1E6CF'];
const PLY_ANGLE = 0.6;
/** Round ends are slow to rasterise, and show only on thick yarn. */
const ROUND_PLIES_FROM = 20;
const DEEPEST_SHADE = -0.4;

export const trace = (steps: number, at: (t: number) => Point) =>
  range(steps + 1).map((step) => at(step / steps));

export const polyline = (points: Point[]) =>
  `M${points.map(([x, y]) => `${Math.round(x)} ${Math.round(y)}`).join(' ')}`;

function marksAlong(points: Point[], pitch: number, offset: number): Mark[] {
  const marks: Mark[] = [];
  let ahead = offset;
  points.slice(1).forEach(([toX, toY], index) => {
    const [x, y] = cycle(points, index);
    const length = Math.hypot(toX - x, toY - y);
    const heading = Math.atan2(toY - y, toX - x);
    for (; ahead < length; ahead += pitch) {
      marks.push({ x: x + ((toX - x) * ahead) / length, y: y + ((toY - y) * ahead) / length, heading });
    }
    ahead -= length;
  });
  return marks;
}

/** Short strokes that cross a strand the way its plies do. */
function slants(marks: Mark[], length: number): string {
  let [penX, penY] = [0, 0];
  return marks.reduce((d, { x, y, heading }) => {
    const dx = Math.round(Math.cos(heading + PLY_ANGLE) * length);
    const dy = Math.round(Math.sin(heading + PLY_ANGLE) * length);
    const [fromX, fromY] = [Math.round(x - dx / 2), Math.round(y - dy / 2)];
    const stroke = `m${fromX - penX} ${fromY - penY} ${dx} ${dy}`;
    [penX, penY] = [fromX + dx, fromY + dy];
    return d + stroke;
  }, '');
}

/** The stops of a gradient from one end of a strand to the other, carrying its dyes and its light. */
function dyeStops({ colors, texture }: Look, points: Point[], index: number, tint: number): string {
  const [[fromX, fromY], [toX, toY]] = [cycle(points, 0), cycle(points, -1)];
  const span = (toX - fromX) ** 2 + (toY - fromY) ** 2 || 1;
  const isVariegated = colors.length > 1 && texture !== 'speckled' && texture !== 'marl';
  const count = isVariegated ? 8 : 4;
  return range(count)
    .map((stop) => {
      const [x, y, light] = cycle(points, Math.round((stop / (count - 1)) * (points.length - 1)));
      const offset = ((x - fromX) * (toX - fromX) + (y - fromY) * (toY - fromY)) / span;
      const dye = cycle(colors, isVariegated ? (y + x * 0.6) / 150 + Math.sin(index * 2.4) * 0.6 : 0);
      return `<stop offset="${offset.toFixed(2)}" stop-color="${shade(dye, Math.max(DEEPEST_SHADE, light) + tint)}"/>`;
    })
    .join('');
}

/** One strand: a dark edge, its dyed body, a dashed sheen on each ply and the grooves between them. */
function strand(look: Look, points: Point[], index: number, id: string, random: () => number) {
  const { colors, thickness, texture } = look;
  const pitch = Math.round(Math.max(thickness * 1.15, 15));
  const firstGroove = Math.round((0.6 + random() * 0.8) * pitch);
  const marks = marksAlong(points, pitch, firstGroove).slice(0, -1);
  const tint = (random() - 0.4) * (texture === 'heathered' || texture === 'tweed' ? 0.16 : 0.09);
  const [[x1, y1], [x2, y2]] = [cycle(points, 0), cycle(points, -1)];
  const ends = `x1="${Math.round(x1)}" y1="${Math.round(y1)}" x2="${Math.round(x2)}" y2="${Math.round(y2)}"`;
  const main = cycle(colors, 0);
  const over = (paint: string, width: number, extra: string) =>
    `<use href="#${id}" stroke="${paint}" stroke-width="${round(thickness * width)}" ${extra}/>`;
  const otherPly = texture === 'marl' && (cycle(colors.slice(1), index) ?? shade(main, 0.7));
  const sheen = `stroke-dasharray="${round(pitch * 0.5)} ${round(pitch * 0.5)}" stroke-dashoffset="${round(pitch * 1.75 - firstGroove)}"`;
  const drawing =
    `<defs><path id="${id}" d="${polyline(points)}"/></defs>` +
    `<linearGradient id="${id}g" gradientUnits="userSpaceOnUse" ${ends}>${dyeStops(look, points, index, tint)}</linearGradient>` +
    over(shade(main, -0.55), 1.14, 'stroke-opacity=".4"') +
    over(`url(#${id}g)`, 0.92, '') +
    `<g stroke-linecap="${thickness < ROUND_PLIES_FROM ? 'butt' : 'round'}">` +
    (otherPly
      ? line(slants(marks, thickness * 1.1), otherPly, thickness * 0.42, 0.85)
      : over(shade(main, 0.7), 0.44, `stroke-opacity=".2" ${sheen}`) +
        line(slants(marks, thickness * 1.1), shade(main, -0.55), thickness * 0.22, 0.24)) +
    '</g>';
  return { drawing, marks };
}

/** Loose fibres standing off the yarn, and flecks of other colours caught in it. */
function surface({ colors, texture, thickness }: Look, marks: Mark[], random: () => number): string {
  const some = (share: number) => marks.filter(() => random() < share);
  const reach = texture === 'halo' ? 56 : 18 + thickness * 0.5;
  const stray = () => Math.round((random() - 0.5) * reach);
  const hairs = some((texture === 'halo' ? 0.04 : texture === 'smooth' ? 0 : 0.012) * thickness).map(
    ({ x, y }) => `M${Math.round(x)} ${Math.round(y)}q${stray()} ${stray()} ${stray() * 2} ${stray() * 2}`,
  );
  const fleckColors = texture === 'tweed' ? TWEED_FLECKS : texture === 'speckled' ? colors.slice(1) : [];
  const flecks = fleckColors.map((color) =>
    line(slants(some(texture === 'tweed' ? 0.02 : 0.06), thickness * 0.4), color, thickness * 0.38, 0.8),
  );
  return flecks.join('') + line(hairs.join(''), shade(cycle(colors, 0), 0.3), 1.2, 0.4);
}

/** Draws plied strands, each over the one before. */
export function strands(look: Look, paths: Point[][]): string {
  const layer = idFor(JSON.stringify([look, paths.length, paths.flat()[0], paths.flat().at(-1)]));
  const random = seeded(layer);
  const drawn = paths
    .filter((points) => points.length > 1)
    .map((points, index) => strand(look, points, index, layer + index, random));
  const marks = drawn.flatMap((each) => each.marks);
  return drawn.map(({ drawing }) => drawing).join('') + surface(look, marks, random);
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

import { polyline, trace, type Point } from './strands';
import { clipped, cycle, fill, idFor, line, pool, range, repeat, seeded, shade } from './svg';

const { PI, sin, cos } = Math;
const LENGTH = 500;
const WAVELENGTH = 570;
const FIBERS = 26;

/** A line of fibre in one of the three bundles over a quarter wave, `across` (-1 to 1) from its middle. */
function fiber(bundle: number, quarter: number, across: number): Point[] {
  return trace(8, (t) => {
    const phase = ((quarter + t * 1.01 - 0.005) * PI) / 2;
    const heading = Math.atan((cos(phase) * 2 * PI * 112) / WAVELENGTH);
    const y = (phase / (2 * PI) + bundle / 3) * WAVELENGTH - across * 74 * sin(heading);
    const taper = Math.sqrt(Math.max(0, 1 - Math.abs(y / LENGTH) ** 4));
    return [
      (sin(phase) * 112 + across * 78 * cos(heading)) * taper,
      Math.max(-LENGTH, Math.min(LENGTH, y)),
      0,
    ];
  });
}

const ribbon = (bundle: number, quarter: number, half: number) =>
  polyline([...fiber(bundle, quarter, -half), ...fiber(bundle, quarter, half).reverse()]);

/** Draws the even or the odd quarter waves of all three bundles. */
const layer = (parity: number, draw: (bundle: number, quarter: number) => string) =>
  repeat(3, (bundle) =>
    range(7)
      .map((n) => n * 2 - 8 + parity)
      .filter((quarter) => fiber(bundle, quarter, 0).some(([, y]) => Math.abs(y) < LENGTH))
      .map((quarter) => draw(bundle, quarter))
      .join(''),
  );

/** Combed top in a three-bundle plait. Each bundle passes in front as it runs from the edge to the middle. */
export function braid(colors: readonly string[]): string {
  const main = cycle(colors, 0);
  const [dark, light] = [shade(main, -0.6), shade(cycle(colors, -1), 0.8)];
  const dye = (bundle: number) => idFor(colors.join() + bundle);
  const dyes = repeat(3, (bundle) => {
    const stops = repeat(
      7,
      (stop) => `<stop offset="${(stop / 6).toFixed(2)}" stop-color="${cycle(colors, stop + bundle)}"/>`,
    );
    return `<linearGradient id="${dye(bundle)}" gradientUnits="userSpaceOnUse" x2="0" y1="${-LENGTH}" y2="${LENGTH}">${stops}</linearGradient>`;
  });

  function stretch(bundle: number, quarter: number): string {
    const along = (across: number) => polyline(fiber(bundle, quarter, across));
    // Seeded by bundle, so that each fibre carries on from one stretch into the next.
    const random = seeded(`fibre${bundle}`);
    const combing = repeat(FIBERS, (n) =>
      line(along(random() * 2 - 1), n % 2 ? light : dark, 1.4 + random() * 2.2, n % 2 ? 0.3 : 0.14),
    );
    const edges = repeat(3, (step) => line(along(-1) + along(1), dark, 12 + step * 20, 0.09));
    return (
      fill(ribbon(bundle, quarter, 1), `url(#${dye(bundle)})`) +
      fill(ribbon(bundle, quarter, 0.5), light, 0.08) +
      edges +
      combing
    );
  }

  const outline = repeat(2, (parity) => layer(parity, (bundle, quarter) => ribbon(bundle, quarter, 1)));
  const plait = repeat(2, (parity) => layer(parity, stretch));
  return pool(30, 30, 290, 560) + dyes + clipped(outline, `<g stroke-linecap="butt">${plait}</g>`);
}

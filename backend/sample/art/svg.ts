import { createHash } from 'node:crypto';

/** Every picture is drawn on a 3:4 canvas, lit from the upper left. */
export const WIDTH = 900;
export const HEIGHT = 1200;

export const PAPER = '#FBF6EC';
export const BRONZE = '#80603D';
export const GOLD = '#B7956C';
export const SHADOW = '#2A1C10';
export const GROUNDS = ['#EDE4D6', '#E9DFD2', '#E7E2D6', '#EEE1D6', '#E4DCD0'] as const;

export const digest = (text: string) => createHash('sha256').update(text).digest('hex').slice(0, 8);

/** An element id that depends only on what the element holds, so that drawings can be combined freely. */
export const idFor = (content: string) => `i${digest(content)}`;

export const round = (value: number) => Math.round(value * 10) / 10;
export const range = (count: number) => Array.from({ length: count }, (_, index) => index);
export const repeat = (count: number, draw: (index: number) => string) => range(count).map(draw).join('');

/** The item at `index`, going round the list as often as needed. */
export const cycle = <Item>(items: readonly Item[], index: number) =>
  items[((Math.floor(index) % items.length) + items.length) % items.length] as Item;

/** Repeatable numbers from 0 up to 1. */
export function seeded(seed: string): () => number {
  let state = parseInt(digest(seed), 16);
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

/** Lightens (up to 1) or darkens (down to -1) a colour as light would, keeping its hue. */
export function shade(hex: string, amount: number): string {
  const lit = channels(hex).map((value, channel) =>
    amount < 0
      ? value * (1 + amount * (0.94 + channel * 0.05))
      : value + amount * Math.min(255 - value, 60 + value * 0.6),
  );
  const byte = (value: number) => Math.max(0, Math.min(255, Math.round(value)));
  return `#${lit.map((value) => byte(value).toString(16).padStart(2, '0')).join('')}`;
}

export const place = (x: number, y: number, content: string, turn = 0, scale = 1) =>
  `<g transform="translate(${round(x)} ${round(y)}) rotate(${round(turn)}) scale(${scale})">${content}</g>`;

export function mirrored(content: string): string {
  const id = idFor(content);
  return `<g id="${id}">${content}</g><use href="#${id}" transform="scale(-1 1)"/>`;
}

export const fill = (d: string, paint: string, opacity = 1) =>
  `<path d="${d}" fill="${paint}" fill-opacity="${opacity}"/>`;

export const line = (d: string, paint: string, width: number, opacity = 1) =>
  d && `<path d="${d}" stroke="${paint}" stroke-width="${round(width)}" stroke-opacity="${opacity}"/>`;

/** Path data for an ellipse. */
export const oval = (x: number, y: number, rx: number, ry = rx) =>
  `M${round(x - rx)} ${round(y)}a${rx} ${ry} 0 1 0 ${rx * 2} 0a${rx} ${ry} 0 1 0 ${-rx * 2} 0z`;

/** Path data for a rounded rectangle. */
export function box(x: number, y: number, width: number, height: number, r = 0): string {
  const [w, h] = [width - 2 * r, height - 2 * r];
  return `M${x + r} ${y}h${w}q${r} 0 ${r} ${r}v${h}q0 ${r} ${-r} ${r}h${-w}q${-r} 0 ${-r} ${-r}v${-h}q0 ${-r} ${r} ${-r}z`;
}

type Stop = [offset: number, color: string, opacity?: number];
const GRADIENTS = {
  across: ['linearGradient', ''],
  down: ['linearGradient', 'x2="0" y2="1"'],
  outward: ['radialGradient', ''],
  dome: ['radialGradient', 'cx=".38" cy=".32" r=".75"'],
} as const;

export function blend(d: string, direction: keyof typeof GRADIENTS, stops: Stop[]): string {
  const [tag, geometry] = GRADIENTS[direction];
  const list = stops
    .map(
      ([at, color, opacity = 1]) => `<stop offset="${at}" stop-color="${color}" stop-opacity="${opacity}"/>`,
    )
    .join('');
  const id = idFor(direction + list);
  return `<${tag} id="${id}" ${geometry}>${list}</${tag}>${fill(d, `url(#${id})`)}`;
}

/** A shape shaded as something round: a rod (`across`, `down`) or a `dome`. */
export function solid(d: string, color: string, direction: 'across' | 'down' | 'dome' = 'across'): string {
  const edge: Stop[] = direction === 'dome' ? [] : [[0, shade(color, -0.16)]];
  return blend(d, direction, [...edge, [0.26, shade(color, 0.3)], [0.58, color], [1, shade(color, -0.34)]]);
}

export function clipped(d: string, content: string): string {
  const id = idFor(`clip${d}`);
  return `<clipPath id="${id}"><path d="${d}"/></clipPath><g clip-path="url(#${id})">${content}</g>`;
}

/** A soft pool of shadow. Gradients stand in for blur filters, which are slow to rasterise. */
export const pool = (x: number, y: number, rx: number, ry: number, depth = 0.4) =>
  blend(oval(x, y, rx, ry), 'outward', [
    [0, SHADOW, depth],
    [0.5, SHADOW, depth * 0.62],
    [0.8, SHADOW, depth * 0.14],
    [1, SHADOW, 0],
  ]);

/** The shadow that a flat-lying shape, or a line `width` thick, casts on the table. */
export const cast = (d: string, width = 0) =>
  place(
    7,
    11,
    repeat(4, (step) => line(d, SHADOW, width + 2 + step * 8, 0.04)) + (width ? '' : fill(d, SHADOW, 0.14)),
  );

export const canvas = (content: string, width = WIDTH, height = HEIGHT) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" fill="none" stroke-linecap="round" stroke-linejoin="round">${content}</svg>`;

/** A finished picture of a subject that was drawn around the origin. */
export const picture = (subject: string, ground: string = GROUNDS[0]) =>
  canvas(
    blend(box(0, 0, WIDTH, HEIGHT), 'down', [
      [0, shade(ground, 0.25)],
      [1, shade(ground, -0.035)],
    ]) + place(WIDTH / 2, HEIGHT / 2, subject),
  );

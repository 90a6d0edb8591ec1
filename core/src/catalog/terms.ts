import { capital } from '../wording';

/** The shop's vocabulary. Free of zod, so that the app's first screen can load it cheaply. */

export const CRAFTS = ['knitting', 'crochet', 'weaving', 'spinning'] as const;
export type Craft = (typeof CRAFTS)[number];

export const PRODUCT_TYPES = ['yarn', 'pattern', 'tool', 'notion', 'supply'] as const;
export type ProductType = (typeof PRODUCT_TYPES)[number];

export const COLOR_FAMILIES = [
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'purple',
  'pink',
  'brown',
  'grey',
  'black',
  'white',
  'multi',
] as const;
export type ColorFamily = (typeof COLOR_FAMILIES)[number];

/** Craft Yarn Council weights 0 to 7, in order. */
export const WEIGHTS = [
  'lace',
  'fingering',
  'sport',
  'dk',
  'worsted',
  'bulky',
  'super-bulky',
  'jumbo',
] as const;
export type Weight = (typeof WEIGHTS)[number];

/** Other names that makers use for each weight. */
export const WEIGHT_ALIASES: Record<Weight, readonly string[]> = {
  lace: ['cobweb', '2-ply'],
  fingering: ['super fine', 'sock', '4-ply'],
  sport: ['fine', '5-ply'],
  dk: ['light', 'double knitting', '8-ply'],
  worsted: ['medium', 'aran', '10-ply'],
  bulky: ['chunky', '12-ply'],
  'super-bulky': ['super chunky'],
  jumbo: [],
};

export const SKILL_LEVELS = ['beginner', 'easy', 'intermediate', 'experienced'] as const;

const IRREGULAR_LABELS: Record<string, string> = { dk: 'DK', 'super-bulky': 'Super bulky' };

/** How a craft, type, colour family, weight or level is written on screen. */
export function termLabel(term: string): string {
  return IRREGULAR_LABELS[term] ?? capital(term);
}

/** A term without its case, spaces and dashes, for comparing what people type. */
export const squeezed = (name: string) => name.toLowerCase().replace(/[\s_\u2010-\u2015-]+/g, '');

import type { Craft } from '@yarn-shop/core/catalog/terms';
import type { Look } from '../art/strands';
import type { Brand } from './brands';
import { colorway, type ColorId } from './colors';

/** A tool, notion or supply. With `colors` it has a variant for each; without, one called `<id>-standard`. */
export type Good = {
  id: string;
  title: string;
  brand: Brand;
  priceCents: number;
  crafts: Craft[];
  description: string;
  fiber?: string;
  grams?: number;
} & ({ draw: () => string; colors?: never } | { draw: (color: ColorId) => string; colors: ColorId[] });

export const hex = (color: ColorId) => colorway(color).hex;
export const hexes = (...colors: ColorId[]) => colors.map(hex);

/** Yarn shown on or beside something else. */
export const prop = (color: ColorId, thickness = 15): Look => ({ colors: colorway(color).dyes, thickness });

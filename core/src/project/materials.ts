import type { Product, Variant, YarnNeed } from '../api/catalog';
import type { OwnedPattern } from '../api/library';
import { substituteUnits } from '../catalog/yardage';
import { counted } from '../wording';

export type Yarn = { product: Product; variant: Variant };
export type NeededYarn = { tickId: string; need: YarnNeed; yarn: Yarn | undefined };

function findYarn(products: Product[], variantId: string): Yarn | undefined {
  return products
    .flatMap((product) => product.variants.map((variant) => ({ product, variant })))
    .find(({ variant }) => variant.id === variantId);
}

/** What one size calls for, or undefined when the pattern has no such size. */
export function materialsFor(pattern: Pick<OwnedPattern, 'sizeMaterials' | 'yarnProducts'>, size: string) {
  const row = pattern.sizeMaterials.find((each) => each.size === size);
  const yarns = row?.yarns.map((need): NeededYarn => ({
    need,
    tickId: `${need.role}|${need.variantId}`,
    yarn: findYarn(pattern.yarnProducts, need.variantId),
  }));
  return row && yarns && { yarns, notions: row.notions };
}

export const yarnName = ({ product, variant }: Yarn) =>
  [product.title, variant.colorName].filter(Boolean).join(', ');

/** "5 skeins". Fibre and other supplies are counted in packs. */
export function unitCount(units: number, product: Pick<Product, 'type'> | undefined): string {
  return counted(units, product?.type === 'supply' ? 'pack' : 'skein');
}

export type Substitute = Yarn & { units: number };

/** Other yarns of the same weight that one colour's stock can cover, each in the colour nearest the original's. */
export function substitutesFor(need: YarnNeed, original: Yarn, candidates: Product[]): Substitute[] {
  return candidates.flatMap((product) => {
    const units = substituteUnits(need, product);
    if (!units || product.id === original.product.id || product.weight !== original.product.weight) return [];
    const stocked = product.variants.filter(({ stock }) => (stock ?? 0) >= units);
    const variant =
      stocked.find(({ colorName }) => colorName === original.variant.colorName) ??
      stocked.find(({ colorFamily }) => colorFamily === original.variant.colorFamily) ??
      stocked[0];
    return variant ? [{ product, variant, units }] : [];
  });
}

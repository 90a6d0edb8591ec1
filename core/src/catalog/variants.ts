import type { Product, Variant } from '../api/catalog';
import type { ProductFilters } from './filters';
import { fold } from './fold';

export const isAvailable = ({ stock }: Variant) => stock !== 0;

const firstAvailable = (variants: Variant[]) => variants.find(isAvailable) ?? variants[0];

/** The colour that a product opens on when none is asked for. */
export const defaultVariant = ({ variants }: Product) => firstAvailable(variants);

const wordsOf = (text: string) =>
  fold(text)
    .replace(/\bgray\b/g, 'grey')
    .split(/[\s,-]+/);

/** The colour that a shopper asked for, by filter or by naming it in a search. One in stock comes first. */
export function wantedVariant(
  { variants }: Product,
  { colorFamily, q }: Pick<ProductFilters, 'colorFamily' | 'q'>,
): Variant | undefined {
  const filtered = variants.filter((variant) => colorFamily.some((family) => family === variant.colorFamily));
  const typed = wordsOf(q).filter((word) => word.length >= 3);
  const named = (filtered.length > 0 ? filtered : variants).filter((variant) =>
    wordsOf(`${variant.colorName ?? ''} ${variant.colorFamily ?? ''}`).some((word) =>
      typed.some((start) => word.startsWith(start)),
    ),
  );
  return firstAvailable(named) ?? firstAvailable(filtered);
}

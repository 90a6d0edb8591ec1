import type { Product, Variant, YarnNeed } from '@yarn-shop/core/api/catalog';
import type { BundleDetail } from '@yarn-shop/core/api/shop';
import { spareYarn } from '@yarn-shop/core/catalog/yardage';
import { bundleEntry, goodsIn } from '@yarn-shop/core/commerce/bundle';
import { goodsOf, linesOf, unitsOf, variantEntry, type CartEntry } from '@yarn-shop/core/commerce/cart';

/** Colours and extras are kept by yarn slot, so that they outlast a change of size. */
export type Choices = {
  size?: string;
  colours: Record<string, string>;
  extras: Record<string, boolean>;
  withoutPattern: boolean;
};

type Slot = { key: string; need: YarnNeed; yarn: Product; variant: Variant };

function slotsOf(bundle: BundleDetail, needs: YarnNeed[], colours: Choices['colours']): Slot[] {
  return needs.flatMap((need) => {
    const key = `${need.role}:${need.variantId}`;
    const yarn = bundle.yarnProducts.find(({ variants }) => variants.some(({ id }) => id === need.variantId));
    const withId = (wanted?: string) => yarn?.variants.find(({ id }) => id === wanted);
    const variant = withId(colours[key]) ?? withId(need.variantId);
    return yarn && variant ? { key, need, yarn, variant } : [];
  });
}

/** Why stock does not cover these entries beside what the cart already holds, if it does not. */
function shortageOf(entries: CartEntry[], cart: CartEntry[]): string | undefined {
  const [lines, held] = [entries.flatMap(linesOf), cart.flatMap(linesOf)];
  for (const { variantId, title, colorName, stock } of lines) {
    const [needed, inCart] = [unitsOf(lines, variantId), unitsOf(held, variantId)];
    if (stock === null || needed + inCart <= stock) continue;
    const name = colorName ? `${title} in ${colorName}` : title;
    const left = `${name} has only ${stock} left${inCart > 0 ? `, ${inCart} of them in your cart` : ''}, and this needs ${needed}.`;
    return (stock === 0 ? `${name} is sold out.` : left) + (colorName ? ' Choose another colour.' : '');
  }
  return undefined;
}

/** What the choices so far come to. Until a size is chosen the yarns show without quantities. */
export function planBundle(bundle: BundleDetail, choices: Choices, cart: CartEntry[]) {
  const table = bundle.pattern.sizeMaterials;
  const row = table.length === 1 ? table[0] : table.find(({ size }) => size === choices.size);
  const yarns = slotsOf(bundle, (row ?? table[0])?.yarns ?? [], choices.colours).map((slot) => {
    const spare = row ? spareYarn(slot.need, slot.yarn) : null;
    return {
      ...slot,
      units: row && slot.need.units,
      spare,
      hasExtra: !!spare?.isTight && !!choices.extras[slot.key],
    };
  });
  const goods = goodsIn([bundle.patternProduct, ...bundle.yarnProducts, ...bundle.notions]);
  const entry =
    row &&
    bundleEntry({ ...bundle, sizeTable: table }, goods, {
      size: row.size,
      yarnVariantIds: yarns.map(({ variant }) => variant.id),
      withoutPattern: choices.withoutPattern,
    });
  // A bundle's quantities are the size table's, so one more unit is an ordinary line beside it.
  const extras = yarns
    .filter(({ hasExtra }) => hasExtra)
    .map(({ yarn, variant }) => variantEntry(goodsOf(yarn, variant), 1));
  const notions = bundle.notionVariantIds.flatMap(
    (id) => goods.find(({ variantId }) => variantId === id) ?? [],
  );
  return {
    size: row?.size,
    yarns,
    notions,
    entry,
    extras,
    shortage: entry && shortageOf([entry, ...extras], cart),
  };
}

export type Plan = ReturnType<typeof planBundle>;

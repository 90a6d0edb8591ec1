import type { Product, Variant } from '@yarn-shop/core/api/catalog';
import { addEntry, goodsOf, variantEntry, type CartEntry } from '@yarn-shop/core/commerce/cart';
import { sum } from '@yarn-shop/core/commerce/money';
import { create } from 'zustand';

export const useCart = create<{ entries: CartEntry[] }>(() => ({ entries: [] }));

export const useCartCount = () => useCart(({ entries }) => sum(entries.map(({ item }) => item.qty)));

/** Returns how many were added, which is fewer than asked, or 0, when stock runs out. */
export function addToCart(entry: CartEntry): number {
  const { cart, added } = addEntry(useCart.getState().entries, entry);
  useCart.setState({ entries: cart });
  return added;
}

export const addVariant = (product: Product, variant: Variant, qty: number) =>
  addToCart(variantEntry(goodsOf(product, variant), qty));

export function startCartSync(): void {}

export async function eraseCart(_userId: string): Promise<void> {
  useCart.setState({ entries: [] });
}

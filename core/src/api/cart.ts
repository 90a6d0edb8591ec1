import { z } from 'zod';
import { PRODUCT_TYPES } from '../catalog/terms';
import { itemKey, MAX_CART_ITEMS, MAX_QTY, type CartItem } from '../commerce/cart';
import { SHIPPING_METHODS } from '../commerce/shipping';
import { destination } from './address';
import { cents, id } from './common';

const QTY_RANGE = `Quantities run from 1 to ${MAX_QTY}.`;
const qty = z.int(QTY_RANGE).min(1, QTY_RANGE).max(MAX_QTY, QTY_RANGE);

const variantItem = z.object({ variantId: id, qty });
const bundleItem = z.object({
  bundleId: id,
  size: z.string().max(60),
  yarnVariantIds: z.array(id).max(20).optional(),
  withoutPattern: z.boolean().optional(),
  qty,
});
const cartItem = z.union([variantItem, bundleItem]);

// One object rather than the union, so that a refusal names the field at fault.
const sentItem = bundleItem
  .partial({ bundleId: true, size: true })
  .extend({ variantId: id.optional() })
  .transform(({ variantId, bundleId, size, ...rest }, context): CartItem => {
    if (variantId && !bundleId) return { variantId, qty: rest.qty };
    if (bundleId && size && !variantId) return { bundleId, size, ...rest };
    context.addIssue('An item is either a variantId, or a bundleId with a size.');
    return z.NEVER;
  });

const sentItems = z
  .array(sentItem)
  .max(MAX_CART_ITEMS, `A cart holds up to ${MAX_CART_ITEMS} different items.`)
  .transform((items, context) => {
    const rows = new Map<string, CartItem>();
    for (const item of items) {
      const total = item.qty + (rows.get(itemKey(item))?.qty ?? 0);
      if (total > MAX_QTY) context.addIssue(QTY_RANGE);
      rows.set(itemKey(item), { ...item, qty: total });
    }
    return [...rows.values()];
  });

export const line = z.object({
  variantId: id,
  productId: id,
  type: z.enum(PRODUCT_TYPES),
  title: z.string(),
  sku: z.string(),
  colorName: z.string().nullable(),
  imageUrl: z.string().nullable(),
  stock: z.int().nullable(),
  unitCents: cents,
  qty: z.int(),
  totalCents: cents,
});

const entries = z.array(z.object({ item: cartItem, title: z.string(), parts: z.array(line) }));

export const cartBody = z.object({ items: sentItems });

/** `entries` repeats `items`, each with what one of it holds at today's prices. */
export const cart = z.object({ items: z.array(cartItem), entries });
export type Cart = z.infer<typeof cart>;

export const shippingMethod = z.enum(SHIPPING_METHODS);

export const quoteBody = cartBody.extend({
  address: destination.nullish(),
  shippingMethod: shippingMethod.default('standard'),
});
export type QuoteBody = z.output<typeof quoteBody>;

export const quote = z.object({
  entries,
  /** After bundle savings. */
  subtotalCents: cents,
  savingCents: cents,
  needsShipping: z.boolean(),
  shippingMethod: shippingMethod.nullable(),
  shippingOptions: z.array(z.object({ method: shippingMethod, cents })),
  shippingCents: cents,
  taxCents: cents,
  totalCents: cents,
  pointsEarned: z.int(),
  /** The cart's patterns that are in the caller's library already. */
  ownedPatternIds: z.array(id),
  shortages: z.array(z.object({ key: z.string(), title: z.string(), available: z.int() })),
});
export type Quote = z.infer<typeof quote>;

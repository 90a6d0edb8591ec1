import type { Quote } from '@yarn-shop/core/api/cart';
import type { OrderBody } from '@yarn-shop/core/api/orders';
import type { CartItem } from '@yarn-shop/core/commerce/cart';
import { formatCents } from '@yarn-shop/core/commerce/money';
import { orderLines } from '@yarn-shop/core/commerce/order';
import type { Db } from '../db/open';
import type { Draft } from '../db/schema/commerce';
import { HttpError, invalidField } from '../errors';
import { getAddress } from '../repositories/addresses';
import { checkPatternsLeftOut, priceCart } from './pricing';

export const stockChanged = (shortages: Quote['shortages']) =>
  new HttpError(409, 'out_of_stock', 'Stock has changed since you filled your cart. You were not charged.', {
    shortages,
  });

/** Prices the cart afresh, and refuses all that can be refused before a card is tried. */
export async function draftOrder(tx: Db, userId: string, items: CartItem[], body: OrderBody): Promise<Draft> {
  if (items.length === 0) throw new HttpError(409, 'cart_empty', 'Your cart is empty.');
  const address = body.addressId ? await getAddress(tx, userId, body.addressId) : body.address;
  const quote = await priceCart(tx, { items, address, shippingMethod: body.shippingMethod });
  const { shippingMethod, subtotalCents, shippingCents, taxCents, totalCents, pointsEarned } = quote;

  if (quote.shortages.length > 0) throw stockChanged(quote.shortages);
  await checkPatternsLeftOut(tx, userId, quote.entries);
  if (quote.needsShipping && !address) throw invalidField('address', 'Enter the address to ship to.');
  if (totalCents !== body.expectedTotalCents) {
    const message = `The total is now ${formatCents(totalCents)}. Check it and pay again. You were not charged.`;
    throw new HttpError(409, 'total_changed', message, { totalCents });
  }
  if (totalCents > 0 && !body.payment) throw invalidField('payment', 'Enter your card details.');

  const amounts = { subtotalCents, shippingCents, taxCents, totalCents, pointsEarned };
  const delivery = {
    shippingMethod,
    address: (quote.needsShipping && address) || null,
    addressId: (quote.needsShipping && body.addressId) || null,
  };
  return { bought: items, order: { items: orderLines(quote.entries, taxCents), ...delivery, ...amounts } };
}

import { eq } from 'drizzle-orm';
import type { Db } from '../db/open';
import { orders } from '../db/schema/commerce';
import { HttpError } from '../errors';
import { hasPendingAttempt } from '../repositories/attempts';
import { lockCart } from '../repositories/carts';

/** Keeps the customer's orders for accounting, without who bought them or where they went. */
export async function anonymiseOrders(tx: Db, userId: string): Promise<void> {
  await lockCart(tx, userId);
  // The attempt would go with the account, and could leave a charge without an order.
  if (await hasPendingAttempt(tx, userId)) {
    throw new HttpError(
      409,
      'payment_under_way',
      'A payment is still being confirmed. Try again in a minute.',
    );
  }
  await tx
    .update(orders)
    .set({ userId: null, address: null, addressId: null })
    .where(eq(orders.userId, userId));
}

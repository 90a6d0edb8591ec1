import type { Order } from '@yarn-shop/core/api/orders';
import { canBecome, type OrderStatus } from '@yarn-shop/core/commerce/order';
import type { Db } from '../db/open';
import { HttpError } from '../errors';
import { lockOrder, updateOrder } from '../repositories/orders';
import { hasPendingRefund } from '../repositories/refunds';

export function checkMove({ status }: Order, to: OrderStatus): void {
  if (canBecome(status, to)) return;
  throw new HttpError(409, 'wrong_status', `An order that is ${status} cannot become ${to}.`);
}

export async function checkNoRefundUnderWay(tx: Db, orderId: string): Promise<void> {
  if (!(await hasPendingRefund(tx, orderId))) return;
  const message = 'A refund on this order is still being confirmed. Try again in a minute.';
  throw new HttpError(409, 'refund_under_way', message);
}

export function moveOrder(db: Db, orderId: string, status: 'shipped' | 'delivered'): Promise<Order> {
  return db.transaction(async (tx) => {
    const order = await lockOrder(tx, orderId);
    if (order.status === status) return order;
    checkMove(order, status);
    await checkNoRefundUnderWay(tx, orderId);
    return updateOrder(tx, orderId, { status });
  });
}

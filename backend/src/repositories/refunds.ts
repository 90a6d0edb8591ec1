import { and, eq, lt, sql } from 'drizzle-orm';
import type { Db } from '../db/open';
import { refunds } from '../db/schema/commerce';

export type Refund = Omit<typeof refunds.$inferSelect, 'createdAt'>;

const isPending = sql`${refunds.pending}`;
const stillPending = (id: string) => and(eq(refunds.id, id), isPending);

export async function findRefund(db: Db, orderId: string, key: string): Promise<Refund | undefined> {
  const [row] = await db
    .select()
    .from(refunds)
    .where(and(eq(refunds.orderId, orderId), eq(refunds.key, key)));
  return row;
}

export async function hasPendingRefund(db: Db, orderId: string): Promise<boolean> {
  return (await db.$count(refunds, and(eq(refunds.orderId, orderId), isPending))) > 0;
}

export const refundsLeftOpen = (db: Db): Promise<Refund[]> =>
  db
    .select()
    .from(refunds)
    .where(and(isPending, lt(refunds.createdAt, sql`now() - interval '5 seconds'`)));

export async function insertRefund(tx: Db, refund: Refund): Promise<void> {
  await tx.insert(refunds).values(refund);
}

/** True for the one caller that ends the refund. */
export async function closeRefund(tx: Db, id: string): Promise<boolean> {
  const closed = await tx
    .update(refunds)
    .set({ pending: false })
    .where(stillPending(id))
    .returning({ id: refunds.id });
  return closed.length > 0;
}

/** Frees the key of a refund that the processor declined. */
export async function dropRefund(db: Db, id: string): Promise<void> {
  await db.delete(refunds).where(stillPending(id));
}

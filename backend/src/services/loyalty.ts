import type { Loyalty, PointsBody } from '@yarn-shop/core/api/orders';
import { and, desc, eq, sum } from 'drizzle-orm';
import type { Db } from '../db/open';
import { users } from '../db/schema/accounts';
import { loyaltyLedger as ledger, orders } from '../db/schema/commerce';
import { HttpError, notFound } from '../errors';
import { paged } from '../repositories/orders';

export const keyReused = () =>
  new HttpError(422, 'key_reused', 'That Idempotency-Key was used for a different request. Send a new one.');

export async function postPoints(tx: Db, entry: typeof ledger.$inferInsert): Promise<void> {
  if (entry.delta !== 0) await tx.insert(ledger).values(entry);
}

async function balanceOf(db: Db, userId: string): Promise<number> {
  const [row] = await db
    .select({ total: sum(ledger.delta) })
    .from(ledger)
    .where(eq(ledger.userId, userId));
  return Number(row?.total ?? 0);
}

export async function loyaltyOf(db: Db, userId: string, page: number): Promise<Loyalty> {
  const { id, orderId, delta, reason, note, createdAt } = ledger;
  const history = await paged(page, async (limit, offset) => {
    const rows = await db
      .select({ id, orderId, orderNumber: orders.number, delta, reason, note, createdAt })
      .from(ledger)
      .leftJoin(orders, eq(orders.id, orderId))
      .where(eq(ledger.userId, userId))
      .orderBy(desc(createdAt), id)
      .limit(limit)
      .offset(offset);
    return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  });
  return { balance: await balanceOf(db, userId), ...history };
}

export function adjustPoints(db: Db, key: string, { email, delta, note }: PointsBody): Promise<Loyalty> {
  return db.transaction(async (tx) => {
    const [user] = await tx
      .select({ id: users.id })
      .from(users)
      .where(eq(users.email, email))
      .for('no key update');
    if (!user) throw notFound('customer');
    const [earlier] = await tx
      .select()
      .from(ledger)
      .where(and(eq(ledger.userId, user.id), eq(ledger.key, key)));
    if (earlier && earlier.delta !== delta) throw keyReused();
    if (!earlier) {
      const balance = await balanceOf(tx, user.id);
      if (delta < 0 && balance + delta < 0)
        throw new HttpError(409, 'too_few_points', `That customer has ${balance} points.`);
      await postPoints(tx, { userId: user.id, delta, reason: 'adjust', note, key });
    }
    return loyaltyOf(tx, user.id, 1);
  });
}

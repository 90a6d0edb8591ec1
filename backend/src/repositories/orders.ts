import type { Order, OrderFilter } from '@yarn-shop/core/api/orders';
import { and, desc, eq, inArray } from 'drizzle-orm';
import type { Db } from '../db/open';
import { users } from '../db/schema/accounts';
import { orders } from '../db/schema/commerce';
import { notFound } from '../errors';

const PAGE_SIZE = 25;

/** Reads one page of a query, and one row more to learn whether another page follows. */
export async function paged<Row>(page: number, read: (limit: number, offset: number) => Promise<Row[]>) {
  const rows = await read(PAGE_SIZE + 1, (page - 1) * PAGE_SIZE);
  return { items: rows.slice(0, PAGE_SIZE), nextPage: rows.length > PAGE_SIZE ? page + 1 : null };
}

function asOrder(row: typeof orders.$inferSelect | undefined): Order {
  if (!row) throw notFound('order');
  return { ...row, createdAt: row.createdAt.toISOString() };
}

const byId = (db: Db, id: string) => db.select().from(orders).where(eq(orders.id, id));

export const getOrder = async (db: Db, id: string) => asOrder((await byId(db, id))[0]);
export const lockOrder = async (tx: Db, id: string) => asOrder((await byId(tx, id).for('no key update'))[0]);

export async function insertOrder(tx: Db, values: typeof orders.$inferInsert): Promise<Order> {
  return asOrder((await tx.insert(orders).values(values).returning())[0]);
}

export async function updateOrder(
  tx: Db,
  id: string,
  change: Partial<typeof orders.$inferInsert>,
): Promise<Order> {
  return asOrder((await tx.update(orders).set(change).where(eq(orders.id, id)).returning())[0]);
}

/** Newest first. */
export function listOrders(
  db: Db,
  { page, userId, status, number, email }: OrderFilter & { userId?: string },
) {
  const matches = and(
    userId ? eq(orders.userId, userId) : undefined,
    status ? eq(orders.status, status) : undefined,
    number ? eq(orders.number, number) : undefined,
    email
      ? inArray(orders.userId, db.select({ id: users.id }).from(users).where(eq(users.email, email)))
      : undefined,
  );
  return paged(page, async (limit, offset) => {
    const rows = await db
      .select()
      .from(orders)
      .where(matches)
      .orderBy(desc(orders.number))
      .limit(limit)
      .offset(offset);
    return rows.map(asOrder);
  });
}

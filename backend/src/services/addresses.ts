import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Address, SavedAddress, SavedAddressBody } from '@yarn-shop/core/api/address';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../db/open';
import { users } from '../db/schema/accounts';
import { addresses } from '../db/schema/commerce';
import { HttpError, notFound } from '../errors';

const MAX_ADDRESSES = 20;

const owned = (userId: string, id: string) => and(eq(addresses.userId, userId), eq(addresses.id, id));

const rowsOf = (db: Db, userId: string) =>
  db
    .select()
    .from(addresses)
    .where(eq(addresses.userId, userId))
    .orderBy(sql`${addresses.preferredAt} desc nulls last`, addresses.createdAt);

/** The default comes first. There is always exactly one: the last chosen, or else the oldest. */
export async function listAddresses(db: Db, userId: string): Promise<SavedAddress[]> {
  return (await rowsOf(db, userId)).map(({ id, address }, index) => ({
    ...address,
    id,
    isDefault: index === 0,
  }));
}

export async function getAddress(db: Db, userId: string, id: string): Promise<Address> {
  const [row] = await db.select().from(addresses).where(owned(userId, id));
  if (!row) throw notFound('saved address');
  return row.address;
}

export async function changeAddress(
  db: Db,
  userId: string,
  id: string,
  { isDefault, ...address }: SavedAddressBody,
): Promise<SavedAddress> {
  await db
    .update(addresses)
    .set({ address, preferredAt: isDefault ? sql`now()` : undefined })
    .where(owned(userId, id));
  const saved = (await listAddresses(db, userId)).find((each) => each.id === id);
  if (!saved) throw notFound('saved address');
  return saved;
}

/** Saving an address that is already there changes nothing, so a retry is safe. */
export function addAddress(db: Db, userId: string, body: SavedAddressBody): Promise<SavedAddress> {
  const { isDefault: _isDefault, ...address } = body;
  return db.transaction(async (tx) => {
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
    const rows = await rowsOf(tx, userId);
    const same = rows.find((row) => isDeepStrictEqual(row.address, address));
    if (!same && rows.length >= MAX_ADDRESSES) {
      throw new HttpError(
        409,
        'too_many_addresses',
        `You can save ${MAX_ADDRESSES} addresses. Remove one first.`,
      );
    }
    const id = same?.id ?? randomUUID();
    if (!same) await tx.insert(addresses).values({ id, userId, address });
    return changeAddress(tx, userId, id, body);
  });
}

export async function removeAddress(db: Db, userId: string, id: string): Promise<void> {
  await db.delete(addresses).where(owned(userId, id));
}

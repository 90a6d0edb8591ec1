import { and, eq, ne } from 'drizzle-orm';
import type { Db } from '../db/open';
import { sessions } from '../db/schema/accounts';

export async function insertSession(db: Db, tokenHash: string, userId: string): Promise<void> {
  await db.insert(sessions).values({ tokenHash, userId });
}

export async function sessionUserId(db: Db, tokenHash: string): Promise<string | undefined> {
  const [row] = await db
    .select({ userId: sessions.userId })
    .from(sessions)
    .where(eq(sessions.tokenHash, tokenHash));
  return row?.userId;
}

export async function deleteSession(db: Db, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteOtherSessions(db: Db, userId: string, keptHash: string): Promise<void> {
  await db.delete(sessions).where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, keptHash)));
}

import { eq } from 'drizzle-orm';
import type { Db } from '../db/open';
import { settings } from '../db/schema/accounts';

/** A shop-wide value that staff set, with what it is until they do. */
export function setting<Value>(key: string, initial: Value) {
  return {
    async read(db: Db): Promise<Value> {
      const [row] = await db.select().from(settings).where(eq(settings.key, key));
      return row ? (row.value as Value) : initial;
    },
    async write(db: Db, value: Value): Promise<void> {
      await db
        .insert(settings)
        .values({ key, value })
        .onConflictDoUpdate({ target: settings.key, set: { value } });
    },
  };
}

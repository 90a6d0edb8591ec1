import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';

/** Shop-wide values, one JSON document a key. */
export const settings = pgTable('settings', { key: text().primaryKey(), value: jsonb().notNull() });

import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt } from '../columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  passwordHash: text().notNull(),
  createdAt: createdAt(),
});

/** A column for rows that go when their user's account is deleted. */
export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: ownerId(), createdAt: createdAt() },
  (table) => [index().on(table.userId)],
);

/** Shop-wide values that staff set, one JSON document a key. */
export const settings = pgTable('settings', { key: text().primaryKey(), value: jsonb().notNull() });

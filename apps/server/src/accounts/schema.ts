import type { Units } from '@formcoach/contract';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../database/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  authSubject: text().notNull().unique('users_auth_subject_unique'),
  email: text().notNull(),
  coachMode: boolean().notNull().default(false),
  units: text().$type<Units>().notNull().default('kg'),
  timeZone: text().notNull(),
  /** The last revision assigned to a change of this user's sessions. */
  sessionRevision: integer().notNull().default(0),
  createdAt: createTimestampColumn().notNull(),
});
export type UserRow = typeof users.$inferSelect;

/** One row per signed-in device. */
export const authTokens = pgTable(
  'auth_tokens',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    pushToken: text(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index('auth_tokens_user_index').on(table.userId),
    index('auth_tokens_push_token_index').on(table.pushToken),
  ],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});

import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';

export const quotaUsage = pgTable(
  'quota_usage',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** `yyyy-MM` in the user's time zone. */
    month: text().notNull(),
    analysisCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.month] })],
);

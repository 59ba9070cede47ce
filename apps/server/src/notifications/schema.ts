import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { createTimestampColumn } from '../database/columns';

/** Notifications that Expo accepted and whose delivery receipts have not been read. */
export const pushTickets = pgTable(
  'push_tickets',
  {
    id: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    pushToken: text().notNull(),
    sentAt: createTimestampColumn().notNull(),
  },
  (table) => [index('push_tickets_user_index').on(table.userId)],
);

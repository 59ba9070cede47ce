import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../database/columns';

export const rateLimitWindows = pgTable('rate_limit_windows', {
  key: text().primaryKey(),
  eventCount: integer().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});

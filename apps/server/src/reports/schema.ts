import type { StoredTracks } from '@formcoach/analysis';
import type { Analysis } from '@formcoach/contract';
import { integer, json, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../database/columns';
import { sessions } from '../sessions/schema';

/** Immutable analyzer output. A session's rep edits are applied when a report is read. */
export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    version: integer().notNull(),
    createdAt: createTimestampColumn().notNull(),
    analysis: json().$type<Analysis>().notNull(),
    tracks: json().$type<StoredTracks>().notNull(),
  },
  (table) => [unique('reports_version_unique').on(table.sessionId, table.version)],
);

import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../database/columns';
import { sessions } from '../sessions/schema';

export const JOB_KINDS = ['analysis', 'playback'] as const;
export type JobKind = (typeof JOB_KINDS)[number];

/**
 * Unfinished long-running work. pg-boss delivers each attempt to one worker; this table adds the
 * renewable lease that pg-boss 10 lacks.
 */
export const jobs = pgTable(
  'jobs',
  {
    /** Id of the pg-boss message. Each attempt has a new one, which makes it the fencing token. */
    id: uuid().primaryKey(),
    kind: text().$type<JobKind>().notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: uuid().notNull(),
    /** Round-robin position: lower rounds run first, and a user has one job per round. */
    round: integer().notNull(),
    failureCount: integer().notNull(),
    /** On the database's clock, which all machines share. Null until a worker claims the job. */
    leaseExpiresAt: createTimestampColumn(),
  },
  (table) => [
    unique('jobs_session_unique').on(table.sessionId, table.kind),
    index('jobs_round_index').on(table.kind, table.round),
    index('jobs_user_index').on(table.userId, table.kind, table.round),
  ],
);
export type JobRow = typeof jobs.$inferSelect;

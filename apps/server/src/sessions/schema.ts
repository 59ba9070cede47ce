import type { RepEdit, ReportSummary, SessionStatus, TimedPoint } from '@formcoach/contract';
import { isNotNull, sql } from 'drizzle-orm';
import { boolean, doublePrecision, index, integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { createTimestampColumn } from '../database/columns';

/** The exercise and person to analyze. A null `athletePoint` selects the person automatically. */
export interface AnalysisTarget {
  exerciseId: string;
  athletePoint: TimedPoint | null;
}

export interface PendingAnalysis {
  target: AnalysisTarget;
  /** The quota month to refund on failure; null for a free re-analysis. */
  chargedMonth: string | null;
}

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    revision: integer().notNull(),

    exerciseId: text().notNull(),
    athletePoint: json().$type<TimedPoint>(),
    athleteLabel: text(),
    athleteLabelKey: text(),
    recordedAt: createTimestampColumn().notNull(),
    loadKg: doublePrecision(),
    durationSec: doublePrecision().notNull(),
    /** Not a foreign key: an offline device may send the previous set later, or never. */
    previousSessionId: uuid(),

    status: text().$type<SessionStatus>().notNull().default('pending_upload'),
    progress: doublePrecision().notNull().default(0),
    errorCode: text(),
    errorMessage: text(),
    /** Non-null exactly while `status` is `queued` or `analyzing`. */
    pendingAnalysis: json().$type<PendingAnalysis>(),

    /** Declared size of the original video. Non-null while all or part of it is stored. */
    uploadSizeBytes: integer(),
    /** Time after which the original is removed. Null while an analysis or a report depends on it. */
    uploadExpiresAt: createTimestampColumn(),
    hasPlaybackCopy: boolean().notNull().default(false),

    analysisVersion: integer().notNull().default(0),
    repEdits: json().$type<RepEdit[]>().notNull().default([]),
    summary: json().$type<ReportSummary>(),
    avgScore: doublePrecision().generatedAlwaysAs(sql`(summary ->> 'avgScore')::float8`),
  },
  (table) => [
    index('sessions_history_index').on(table.userId, table.recordedAt, table.id),
    // The last three columns let the progress series use an index-only scan.
    index('sessions_exercise_index').on(
      table.userId,
      table.exerciseId,
      table.recordedAt,
      table.id,
      table.athleteLabelKey,
      table.avgScore,
      table.loadKg,
    ),
    index('sessions_athlete_index').on(table.userId, table.athleteLabelKey, table.recordedAt, table.id),
    index('sessions_revision_index').on(table.userId, table.revision),
    index('sessions_upload_index').on(table.userId).where(isNotNull(table.uploadExpiresAt)),
  ],
);
export type SessionRow = typeof sessions.$inferSelect;
export type SessionKey = Pick<SessionRow, 'id' | 'userId'>;

/** Tombstones: they report a deletion to other devices and stop a late request from recreating the session. */
export const deletedSessions = pgTable(
  'deleted_sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    revision: integer().notNull(),
  },
  (table) => [index('deleted_sessions_revision_index').on(table.userId, table.revision)],
);

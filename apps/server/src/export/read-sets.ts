import { findExercise } from '@formcoach/catalog';
import type { Report, Session } from '@formcoach/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/database';
import { buildReport, reportColumns } from '../reports/build-report';
import { reports } from '../reports/schema';
import { sessions, type SessionRow } from '../sessions/schema';
import { serializeSession } from '../sessions/serialize-session';

export const EXPORT_PAGE_SIZE = 50;

export interface ExportedSet extends Session {
  exerciseName: string;
  /** The latest report, edits applied. */
  report: Report | null;
}

/** Yields all of a user's sets, oldest first. It holds one page in memory, and no connection between pages. */
export async function* readSets(database: Database, userId: string): AsyncGenerator<ExportedSet> {
  let cursor: SessionRow | undefined;
  do {
    const isAfterCursor =
      cursor &&
      sql`(${sessions.recordedAt}, ${sessions.id}) > (${cursor.recordedAt.toISOString()}, ${cursor.id})`;
    const rows = await database
      .select({ session: sessions, report: reportColumns })
      .from(sessions)
      .leftJoin(
        reports,
        and(eq(reports.sessionId, sessions.id), eq(reports.version, sessions.analysisVersion)),
      )
      .where(and(eq(sessions.userId, userId), isAfterCursor))
      .orderBy(sessions.recordedAt, sessions.id)
      .limit(EXPORT_PAGE_SIZE);

    for (const { session, report } of rows) {
      yield {
        ...serializeSession(session),
        exerciseName: findExercise(session.exerciseId)?.name ?? session.exerciseId,
        report: report && buildReport(report, session.repEdits),
      };
    }
    cursor = rows[EXPORT_PAGE_SIZE - 1]?.session;
  } while (cursor);
}

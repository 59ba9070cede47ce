import type { StoredTracks } from '@formcoach/analysis';
import { compareWithPreviousSet } from '@formcoach/coach';
import type { FollowUp, Report } from '@formcoach/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import { NotFoundError } from '../http/api-error';
import { sessions, type SessionKey } from '../sessions/schema';
import { buildReport, reportColumns } from './build-report';
import { reports } from './schema';

const NOT_FOUND_MESSAGE = 'This report was not found. The set may have been deleted.';

/** A null `version` selects the latest. */
const getReportQuery = definePreparedQuery((executor) =>
  executor
    .select({
      ...reportColumns,
      repEdits: sessions.repEdits,
      previousSessionId: sessions.previousSessionId,
      athleteLabelKey: sessions.athleteLabelKey,
    })
    .from(sessions)
    .innerJoin(reports, eq(reports.sessionId, sessions.id))
    .where(
      and(
        eq(sessions.id, sql.placeholder('id')),
        eq(sessions.userId, sql.placeholder('userId')),
        eq(reports.version, sql`coalesce(${sql.placeholder('version')}, ${sessions.analysisVersion})`),
      ),
    )
    .prepare('find_report'),
);

/** Computed on read, so that it reflects later edits of either set. Null for another athlete's set. */
async function findFollowUp(
  executor: Executor,
  report: Report,
  previousKey: SessionKey,
  athleteLabelKey: string | null,
): Promise<FollowUp | null> {
  const [previous] = await getReportQuery(executor).execute({ ...previousKey, version: null });
  if (previous?.athleteLabelKey !== athleteLabelKey) return null;
  return compareWithPreviousSet(buildReport(previous, previous.repEdits), report);
}

export async function getReport(executor: Executor, key: SessionKey, version: number): Promise<Report> {
  const [row] = await getReportQuery(executor).execute({ ...key, version });
  if (!row) throw new NotFoundError(NOT_FOUND_MESSAGE);

  const report = buildReport(row, row.repEdits);
  if (!row.previousSessionId) return report;

  const previousKey = { id: row.previousSessionId, userId: key.userId };
  return { ...report, followUp: await findFollowUp(executor, report, previousKey, row.athleteLabelKey) };
}

export async function getStoredTracks(
  executor: Executor,
  key: SessionKey,
  version: number,
): Promise<StoredTracks> {
  const [row] = await executor
    .select({ tracks: reports.tracks })
    .from(sessions)
    .innerJoin(reports, eq(reports.sessionId, sessions.id))
    .where(and(eq(sessions.id, key.id), eq(sessions.userId, key.userId), eq(reports.version, version)));
  if (!row) throw new NotFoundError(NOT_FOUND_MESSAGE);
  return row.tracks;
}

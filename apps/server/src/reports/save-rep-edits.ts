import type { RepEdit } from '@formcoach/contract';
import { and, eq } from 'drizzle-orm';
import { ApiError } from '../http/api-error';
import type { Services } from '../services';
import type { SessionKey, SessionRow } from '../sessions/schema';
import { runWithSessionLock, updateSession } from '../sessions/session-lock';
import { buildReport, reportColumns, summarizeReport } from './build-report';
import { reports } from './schema';

/** Replaces the session's rep edits and recomputes the summary that lists and charts show. */
export function saveRepEdits(services: Services, key: SessionKey, repEdits: RepEdit[]): Promise<SessionRow> {
  return runWithSessionLock(services, key, async (locked) => {
    const { transaction, session } = locked;
    const [latestRow] = await transaction
      .select(reportColumns)
      .from(reports)
      .where(and(eq(reports.sessionId, session.id), eq(reports.version, session.analysisVersion)));
    if (!latestRow) throw new ApiError(409, 'no_report', 'This set has no report to edit yet.');

    return updateSession(locked, { repEdits, summary: summarizeReport(buildReport(latestRow, repEdits)) });
  });
}

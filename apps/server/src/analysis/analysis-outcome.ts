import type { AnalysisResult } from '@formcoach/analysis';
import type { AnalysisErrorCode } from '@formcoach/contract';
import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { enqueueJob } from '../jobs/enqueue-job';
import { recordFailedAnalysis, refundQuota } from '../quota/quota';
import { buildReport, summarizeReport } from '../reports/build-report';
import { reports } from '../reports/schema';
import type { SessionRow } from '../sessions/schema';
import { serializeSession } from '../sessions/serialize-session';
import { updateSession, type LockedSession } from '../sessions/session-lock';

async function endAnalysis(locked: LockedSession, changes: Partial<SessionRow>): Promise<void> {
  const { notifier, logger } = locked.services;
  const session = await updateSession(locked, { ...changes, pendingAnalysis: null });
  // Also needed if the playback copy exists, since that job removes the original.
  if (session.uploadSizeBytes !== null) await enqueueJob(locked, 'playback');

  locked.runAfterCommit(() => {
    // Not awaited: a slow push service must not delay the next analysis.
    notifier
      .notifySetFinished(serializeSession(session))
      .catch((error) => logger.error({ err: error, sessionId: session.id }, 'Push notification failed'));
  });
}

export async function saveAnalysisResult(
  locked: LockedSession,
  { analysis, tracks, video }: AnalysisResult,
): Promise<void> {
  const { services, transaction, session } = locked;
  assert(session.pendingAnalysis);
  const report = {
    id: randomUUID(),
    sessionId: session.id,
    version: session.analysisVersion + 1,
    createdAt: services.clock.getCurrentTime(),
    analysis,
  };
  await transaction.insert(reports).values({ ...report, tracks });

  await endAnalysis(locked, {
    ...session.pendingAnalysis.target,
    status: 'done',
    progress: 1,
    durationSec: video.durationMs / 1000,
    analysisVersion: report.version,
    summary: summarizeReport(buildReport(report, session.repEdits)),
  });
}

/** Refunds the quota. A session that has an earlier report returns to `done` and keeps it. */
export async function saveAnalysisFailure(
  locked: LockedSession,
  { code, message }: { code: AnalysisErrorCode | 'analysis_failed'; message: string },
): Promise<void> {
  const { pendingAnalysis, analysisVersion } = locked.session;
  if (pendingAnalysis?.chargedMonth) await refundQuota(locked, pendingAnalysis.chargedMonth);
  await recordFailedAnalysis(locked);

  const hasReport = analysisVersion > 0;
  await endAnalysis(locked, {
    // Later analyses inherit `athletePoint`, so a point on nobody would fail them all.
    ...(!hasReport && code === 'no_person_at_point' && { athletePoint: null }),
    status: hasReport ? 'done' : 'failed',
    progress: 0,
    errorCode: code,
    errorMessage: message,
  });
}

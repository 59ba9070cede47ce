import { isReanalysisFree, type ReanalyzeBody } from '@formcoach/contract';
import { isDeepStrictEqual } from 'node:util';
import { getExercise } from '../catalog/get-exercise';
import { ApiError } from '../http/api-error';
import { enqueueJob } from '../jobs/enqueue-job';
import { getSourceVideoKey } from '../media/media-keys';
import { assertVideoStored } from '../media/stored-video';
import { chargeQuota, enforceFreeReanalysisLimit } from '../quota/quota';
import type { Services } from '../services';
import type { AnalysisTarget, SessionKey, SessionRow } from '../sessions/schema';
import { runWithSessionLock, updateSession, type LockedSession } from '../sessions/session-lock';

/** Returns the month that was charged, or null for a free re-analysis. */
async function chargeAnalysis(locked: LockedSession): Promise<string | null> {
  const { summary } = locked.session;
  const isFree =
    summary && isReanalysisFree(new Date(summary.createdAt), locked.services.clock.getCurrentTime());
  if (!isFree) return chargeQuota(locked);

  await enforceFreeReanalysisLimit(locked);
  return null;
}

function resolveTarget(session: SessionRow, overrides: ReanalyzeBody): AnalysisTarget {
  return {
    exerciseId: getExercise(overrides.exerciseId ?? session.exerciseId).id,
    athletePoint: overrides.athletePoint ?? session.athletePoint,
  };
}

/** Charges the quota, queues the job and changes the status, all in the lock's transaction. */
export async function queueAnalysis(
  locked: LockedSession,
  overrides: ReanalyzeBody = {},
): Promise<SessionRow> {
  const { services, session } = locked;
  const target = resolveTarget(session, overrides);
  await assertVideoStored(services.mediaStore, session);
  // The device deletes its copy once the session is queued.
  await services.mediaStore.flush(getSourceVideoKey(session));

  const chargedMonth = await chargeAnalysis(locked);
  await enqueueJob(locked, 'analysis');
  return updateSession(locked, {
    // A session with a report keeps that report's exercise and person until the new report exists.
    ...(session.analysisVersion === 0 && target),
    status: 'queued',
    pendingAnalysis: { target, chargedMonth },
    progress: 0,
    errorCode: null,
    errorMessage: null,
    uploadExpiresAt: null,
  });
}

/** Queues a fully uploaded or failed session. Idempotent. */
export function submitSession(services: Services, key: SessionKey): Promise<SessionRow> {
  return runWithSessionLock(services, key, async (locked) => {
    const { session } = locked;
    return session.pendingAnalysis || session.status === 'done' ? session : queueAnalysis(locked);
  });
}

/** Repeating the request while its analysis is pending changes nothing. */
export function reanalyzeSession(
  services: Services,
  key: SessionKey,
  body: ReanalyzeBody,
): Promise<SessionRow> {
  return runWithSessionLock(services, key, async (locked) => {
    const { session } = locked;
    if (!session.pendingAnalysis) return queueAnalysis(locked, body);
    if (isDeepStrictEqual(session.pendingAnalysis.target, resolveTarget(session, body))) return session;
    throw new ApiError(409, 'analysis_in_progress', 'This set is being analyzed. Try again when it is done.');
  });
}

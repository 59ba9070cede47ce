import type { AnalysisResult } from '@formcoach/analysis';
import { AnalysisError } from '@formcoach/contract';
import { and, eq, exists } from 'drizzle-orm';
import assert from 'node:assert';
import { getExercise } from '../catalog/get-exercise';
import { enqueueJob } from '../jobs/enqueue-job';
import type { Attempt, JobHandler } from '../jobs/job-handler';
import { finishAttempt } from '../jobs/lease';
import { jobs, type JobRow } from '../jobs/schema';
import { getAnalysisVideoPath } from '../media/stored-video';
import { startPeriodicTask, type Stoppable } from '../periodic-task';
import { getStoredTracks } from '../reports/read-report';
import type { Services } from '../services';
import { sessions } from '../sessions/schema';
import { updateSession } from '../sessions/session-lock';
import { saveAnalysisFailure, saveAnalysisResult } from './analysis-outcome';
import type { Analyzer } from './analyzer';

const PROGRESS_INTERVAL_MS = 300;
const RETRIES_EXHAUSTED_FAILURE = {
  code: 'analysis_failed',
  message: 'Something went wrong while analyzing this video. Try again, or record the set again.',
} as const;

function startProgressWriter(
  { database, logger }: Services,
  job: JobRow,
  getProgress: () => number,
): Stoppable {
  const holdsLease = exists(database.select().from(jobs).where(eq(jobs.id, job.id)));
  let savedProgress = 0;
  return startPeriodicTask(logger, 'save-progress', PROGRESS_INTERVAL_MS, async () => {
    if (getProgress() === savedProgress) return;
    savedProgress = getProgress();
    await database
      .update(sessions)
      .set({ progress: savedProgress })
      .where(and(eq(sessions.id, job.sessionId), eq(sessions.status, 'analyzing'), holdsLease));
  });
}

async function analyzeSession(
  services: Services,
  analyzer: Analyzer,
  { job, session }: Attempt,
  signal: AbortSignal,
): Promise<AnalysisResult> {
  assert(session.pendingAnalysis);
  const { exerciseId, athletePoint } = session.pendingAnalysis.target;
  const { analysisVersion } = session;
  const storedTracks =
    analysisVersion > 0 ? await getStoredTracks(services.database, session, analysisVersion) : undefined;

  let progress = 0;
  const progressWriter = startProgressWriter(services, job, () => progress);
  try {
    return await analyzer.analyzeVideo({
      videoPath: await getAnalysisVideoPath(services.mediaStore, session),
      exercise: getExercise(exerciseId),
      athletePoint: athletePoint ?? undefined,
      storedTracks,
      onProgress: (fraction) => (progress = fraction),
      signal,
    });
  } finally {
    await progressWriter.stop();
  }
}

export function createAnalysisHandler(services: Services, analyzer: Analyzer): JobHandler {
  return {
    kind: 'analysis',
    maxFailureCount: 3,
    timeoutMs: 15 * 60 * 1000,
    async run(attempt, signal) {
      try {
        const result = await analyzeSession(services, analyzer, attempt, signal);
        await finishAttempt(services, attempt.job, (locked) => saveAnalysisResult(locked, result));
      } catch (error) {
        if (!(error instanceof AnalysisError)) throw error;
        await finishAttempt(services, attempt.job, (locked) => saveAnalysisFailure(locked, error));
      }
    },
    async onClaim(locked) {
      await updateSession(locked, { status: 'analyzing' });
      if (analyzer.hasSpareCores && !locked.session.hasPlaybackCopy) await enqueueJob(locked, 'playback');
    },
    onRequeue: (locked) => updateSession(locked, { status: 'queued', progress: 0 }),
    onRetriesExhausted: (locked) => saveAnalysisFailure(locked, RETRIES_EXHAUSTED_FAILURE),
  };
}

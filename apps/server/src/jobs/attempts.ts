import { startPeriodicTask } from '../periodic-task';
import type { Services } from '../services';
import type { SessionKey } from '../sessions/schema';
import { enqueueAttempt } from './enqueue-job';
import type { Attempt, JobHandler } from './job-handler';
import { createQueueAdapter } from './job-queue';
import { findExpiredJobs, finishAttempt, LeaseLostError, renewLease, runWithLease } from './lease';
import type { JobRow } from './schema';

/** Also the longest time that a worker continues on a deleted session. */
const LEASE_RENEWAL_INTERVAL_MS = 1000;

export type AttemptOutcome = 'finished' | 'failed' | 'interrupted' | 'lease_lost';

/** Abort reason of a graceful stop, which does not count against the job. */
export class WorkerStoppingError extends Error {
  override readonly name = 'WorkerStoppingError';
}

function ignoreLostLease(error: unknown): undefined {
  if (!(error instanceof LeaseLostError)) throw error;
}

/** 0, 0, 3, 8, 15, … seconds: the first retry is immediate. */
function getRetryDelaySec(failureCount: number): number {
  return Math.max(0, failureCount ** 2 - 1);
}

/** Takes the next message and exchanges it for a lease. */
export async function claimNextJob(services: Services, handler: JobHandler): Promise<Attempt | undefined> {
  const [message] = await services.jobQueue.fetch<SessionKey>(handler.kind);
  if (!message) return undefined;

  const jobKey = { id: message.id, sessionId: message.data.id, userId: message.data.userId };
  return runWithLease(services, jobKey, async (locked, job) => {
    // pg-boss delivers a message again if a worker stalls between its fetch and this claim.
    if (job.leaseExpiresAt) throw new LeaseLostError(job.id);
    await renewLease(locked.transaction, job.id);
    await services.jobQueue.deleteJob(handler.kind, job.id, { db: createQueueAdapter(locked.transaction) });
    await handler.onClaim?.(locked);
    return { job, session: locked.session };
  }).catch(ignoreLostLease);
}

async function requeueJob(
  services: Services,
  handler: JobHandler,
  job: JobRow,
  failureCount: number,
): Promise<void> {
  await finishAttempt(services, job, async (locked) => {
    if (failureCount >= handler.maxFailureCount) return handler.onRetriesExhausted?.(locked);

    await enqueueAttempt(locked, { ...job, failureCount }, getRetryDelaySec(failureCount));
    return handler.onRequeue?.(locked);
  }).catch(ignoreLostLease);
}

/** Requeues the jobs of workers that crashed, froze or lost the database. */
export async function recoverExpiredJobs(services: Services, handler: JobHandler): Promise<void> {
  for (const job of await findExpiredJobs(services.database, handler.kind)) {
    services.logger.warn({ kind: job.kind, sessionId: job.sessionId }, 'Job lease expired');
    await requeueJob(services, handler, job, job.failureCount + 1);
  }
}

/** Runs the handler while renewing its lease. Aborts `controller` on a lost lease or a timeout. */
export async function runAttempt(
  services: Services,
  handler: JobHandler,
  attempt: Attempt,
  controller: AbortController,
): Promise<AttemptOutcome> {
  const { job } = attempt;
  const { signal } = controller;
  const timeout = setTimeout(() => {
    controller.abort(new Error(`Job exceeded timeoutMs=${handler.timeoutMs}`));
  }, handler.timeoutMs);
  const renewal = startPeriodicTask(services.logger, 'renew-lease', LEASE_RENEWAL_INTERVAL_MS, async () => {
    // If the handler hangs after an abort, the lease expires and another worker takes over.
    if (signal.aborted) return;
    if (!(await renewLease(services.database, job.id))) controller.abort(new LeaseLostError(job.id));
  });

  try {
    await handler.run(attempt, signal);
    return 'finished';
  } catch (error) {
    // A deletion can surface as any error, since it removes the files that the handler reads.
    if (!(await renewLease(services.database, job.id))) return 'lease_lost';

    const reason: unknown = signal.aborted ? signal.reason : error;
    if (reason instanceof WorkerStoppingError) {
      await requeueJob(services, handler, job, job.failureCount);
      return 'interrupted';
    }
    services.logger.error({ err: reason, kind: job.kind, sessionId: job.sessionId }, 'Job attempt failed');
    await requeueJob(services, handler, job, job.failureCount + 1);
    return 'failed';
  } finally {
    clearTimeout(timeout);
    await renewal.stop();
  }
}

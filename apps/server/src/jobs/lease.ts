import { and, eq, lt, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { NotFoundError } from '../http/api-error';
import type { Services } from '../services';
import { runWithSessionLock, type LockedSession } from '../sessions/session-lock';
import { jobs, type JobKind, type JobRow } from './schema';

const LEASE_DURATION_SEC = 30;

export type JobKey = Pick<JobRow, 'id' | 'sessionId' | 'userId'>;

/** The attempt was superseded after its lease expired, or its session was deleted. */
export class LeaseLostError extends Error {
  override readonly name = 'LeaseLostError';

  constructor(jobId: string) {
    super(`Lease of job ${jobId} is not held by this worker`);
  }
}

/** Returns false if the lease is lost. */
export async function renewLease(executor: Executor, jobId: string): Promise<boolean> {
  const { rowCount } = await executor
    .update(jobs)
    .set({ leaseExpiresAt: sql`clock_timestamp() + make_interval(secs => ${LEASE_DURATION_SEC})` })
    .where(eq(jobs.id, jobId));
  return rowCount === 1;
}

export function findExpiredJobs(executor: Executor, kind: JobKind): Promise<JobRow[]> {
  return executor
    .select()
    .from(jobs)
    .where(and(eq(jobs.kind, kind), lt(jobs.leaseExpiresAt, sql`now()`)));
}

/** The fence: runs `callback` under the session's lock only if this attempt is still the current one. */
export async function runWithLease<Result>(
  services: Services,
  { id, sessionId, userId }: JobKey,
  callback: (locked: LockedSession, job: JobRow) => Promise<Result>,
): Promise<Result> {
  try {
    return await runWithSessionLock(services, { id: sessionId, userId }, async (locked) => {
      const [job] = await locked.transaction.select().from(jobs).where(eq(jobs.id, id));
      if (!job) throw new LeaseLostError(id);
      return callback(locked, job);
    });
  } catch (error) {
    throw error instanceof NotFoundError ? new LeaseLostError(id) : error;
  }
}

/** Ends the attempt and records its outcome in one transaction, so that an outcome is saved at most once. */
export async function finishAttempt(
  services: Services,
  job: JobKey,
  saveOutcome: (locked: LockedSession) => Promise<unknown>,
): Promise<void> {
  await runWithLease(services, job, async (locked) => {
    await locked.transaction.delete(jobs).where(eq(jobs.id, job.id));
    await saveOutcome(locked);
  });
}

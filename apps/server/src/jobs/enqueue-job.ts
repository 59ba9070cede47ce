import { and, eq, max, min, sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { LockedUser } from '../accounts/user-lock';
import type { LockedSession } from '../sessions/session-lock';
import { createQueueAdapter } from './job-queue';
import { jobs, type JobKind, type JobRow } from './schema';

export function getJobChannel(kind: JobKind): string {
  return `${kind}_job_queued`;
}

/** A job joins the oldest unfinished round, or the one after its user's last, so users take turns. */
async function chooseRound({ transaction, user }: LockedUser, kind: JobKind): Promise<number> {
  const [oldest] = await transaction
    .select({ round: min(jobs.round) })
    .from(jobs)
    .where(eq(jobs.kind, kind));
  const [userLast] = await transaction
    .select({ round: max(jobs.round) })
    .from(jobs)
    .where(and(eq(jobs.userId, user.id), eq(jobs.kind, kind)));
  return Math.max(oldest?.round ?? 0, (userLast?.round ?? -1) + 1);
}

/** Queues one attempt and wakes the workers on commit. Does nothing if the session has a job of `kind`. */
export async function enqueueAttempt(
  { services, transaction, session }: LockedSession,
  { kind, round, failureCount }: Pick<JobRow, 'kind' | 'round' | 'failureCount'>,
  delaySec = 0,
): Promise<void> {
  const [job] = await transaction
    .insert(jobs)
    .values({ id: randomUUID(), sessionId: session.id, userId: session.userId, kind, round, failureCount })
    .onConflictDoNothing()
    .returning({ id: jobs.id });
  if (!job) return;

  const options = { id: job.id, priority: -round, startAfter: delaySec, db: createQueueAdapter(transaction) };
  await services.jobQueue.send(kind, { id: session.id, userId: session.userId }, options);
  await transaction.execute(sql`select pg_notify(${getJobChannel(kind)}, '')`);
}

export async function enqueueJob(locked: LockedSession, kind: JobKind): Promise<void> {
  await enqueueAttempt(locked, { kind, round: await chooseRound(locked, kind), failureCount: 0 });
}

/** Deletes the matching jobs and their undelivered messages. */
export async function cancelJobs({ services, transaction }: LockedUser, condition: SQL): Promise<void> {
  for (const { kind, id } of await transaction.delete(jobs).where(condition).returning()) {
    await services.jobQueue.deleteJob(kind, id, { db: createQueueAdapter(transaction) });
  }
}

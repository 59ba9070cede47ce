import { eq } from 'drizzle-orm';
import { runWithUserLock } from '../accounts/user-lock';
import { cancelJobs } from '../jobs/enqueue-job';
import { jobs } from '../jobs/schema';
import { getUploadDirectoryKey, getVideoKey } from '../media/media-keys';
import { scheduleMediaRemoval } from '../media/media-removal';
import { refundQuota } from '../quota/quota';
import type { Services } from '../services';
import { findTombstone, getOwnedSession } from './get-session';
import { deletedSessions, sessions, type SessionKey } from './schema';
import { allocateRevision } from './session-lock';

/** Idempotent for the owner. A running analysis stops when its worker fails to renew the lease. */
export function deleteSession(services: Services, key: SessionKey): Promise<void> {
  return runWithUserLock(services, key.userId, async (locked) => {
    const { transaction } = locked;
    const tombstone = await findTombstone(transaction, key.id);
    if (tombstone?.userId === key.userId) return;

    const session = await getOwnedSession(transaction, key);
    const chargedMonth = session.pendingAnalysis?.chargedMonth;
    if (session.status === 'queued' && chargedMonth) await refundQuota(locked, chargedMonth);

    await cancelJobs(locked, eq(jobs.sessionId, session.id));
    await transaction.delete(sessions).where(eq(sessions.id, session.id));
    await transaction.insert(deletedSessions).values({ ...key, revision: await allocateRevision(locked) });
    await scheduleMediaRemoval(locked, [getVideoKey(session), getUploadDirectoryKey(session)]);
  });
}

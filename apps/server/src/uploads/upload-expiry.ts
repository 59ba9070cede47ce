import { addDays } from 'date-fns';
import { lte } from 'drizzle-orm';
import type { Clock } from '../clock';
import { getUploadDirectoryKey } from '../media/media-keys';
import type { Services } from '../services';
import { sessions } from '../sessions/schema';
import { runWithSessionLock, updateSession, type LockedSession } from '../sessions/session-lock';

/** How long an original that is not queued stays. `awaitingQuota` outlasts the next quota reset. */
const RETENTION_DAYS = { incomplete: 3, rejected: 3, awaitingQuota: 40 };

export function getUploadExpiry(clock: Clock, state: keyof typeof RETENTION_DAYS): Date {
  return addDays(clock.getCurrentTime(), RETENTION_DAYS[state]);
}

/** Removes the files under the lock, since a new upload could otherwise start in the same directory. */
export async function removeOriginal(locked: LockedSession): Promise<void> {
  const { services, session } = locked;
  await services.mediaStore.remove(getUploadDirectoryKey(session));
  const status = session.status === 'uploading' ? 'pending_upload' : session.status;
  await updateSession(locked, { status, uploadSizeBytes: null, uploadExpiresAt: null });
}

export async function removeExpiredUploads(services: Services): Promise<void> {
  const now = services.clock.getCurrentTime();
  const expiredSessions = await services.database
    .select()
    .from(sessions)
    .where(lte(sessions.uploadExpiresAt, now));
  for (const session of expiredSessions) {
    await runWithSessionLock(services, session, async (locked) => {
      const { uploadExpiresAt } = locked.session;
      if (uploadExpiresAt && uploadExpiresAt <= now) await removeOriginal(locked);
    }).catch((error) =>
      services.logger.error({ err: error, sessionId: session.id }, 'Upload removal failed'),
    );
  }
}

import { and, eq, isNotNull } from 'drizzle-orm';
import { queueAnalysis } from '../analysis/queue-analysis';
import { ApiError } from '../http/api-error';
import { isVideoStored } from '../media/stored-video';
import type { Services } from '../services';
import { sessions, type SessionRow } from '../sessions/schema';
import { runWithSessionLock, updateSession } from '../sessions/session-lock';
import { getUploadExpiry } from './upload-expiry';

async function isReadyToQueue({ mediaStore }: Services, session: SessionRow): Promise<boolean> {
  return session.status === 'uploading' && (await isVideoStored(mediaStore, session));
}

/** Queues `session` if its last byte is stored. Without quota, it keeps its bytes in `pending_upload`. */
export async function finishUploadIfComplete(services: Services, session: SessionRow): Promise<void> {
  if (!(await isReadyToQueue(services, session))) return;

  await runWithSessionLock(services, session, async (locked) => {
    if (!(await isReadyToQueue(services, locked.session))) return;
    try {
      await queueAnalysis(locked);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      await updateSession(locked, {
        status: 'pending_upload',
        errorCode: error.code,
        errorMessage: error.message,
        uploadExpiresAt: getUploadExpiry(services.clock, 'awaitingQuota'),
      });
    }
  });
}

/** Recovers from an API process that died between an upload's last byte and its queuing. */
export async function finishCompleteUploads(services: Services): Promise<void> {
  const uploadingSessions = await services.database
    .select()
    .from(sessions)
    .where(and(isNotNull(sessions.uploadExpiresAt), eq(sessions.status, 'uploading')));
  for (const session of uploadingSessions) {
    await finishUploadIfComplete(services, session).catch((error) =>
      services.logger.error({ err: error, sessionId: session.id }, 'Upload recovery failed'),
    );
  }
}

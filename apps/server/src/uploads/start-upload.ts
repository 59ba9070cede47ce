import { MAX_VIDEO_SIZE_BYTES, type SignedUrl } from '@formcoach/contract';
import { and, eq, isNotNull, ne } from 'drizzle-orm';
import { ApiError, createVideoError } from '../http/api-error';
import { getOriginalKey } from '../media/media-keys';
import { createSignedUrl } from '../media/signed-url';
import { isVideoStored } from '../media/stored-video';
import { assertQuotaAvailable } from '../quota/quota';
import type { Services } from '../services';
import { sessions, type SessionKey } from '../sessions/schema';
import { runWithSessionLock, updateSession, type LockedSession } from '../sessions/session-lock';
import { getUploadExpiry } from './upload-expiry';

/** Per-user bounds on originals that are incomplete, awaiting quota or rejected. */
const MAX_OPEN_UPLOAD_COUNT = 100;
const MAX_OPEN_UPLOAD_BYTES = 10 * MAX_VIDEO_SIZE_BYTES;

async function assertWithinUploadBounds(
  { transaction, session }: LockedSession,
  sizeBytes: number,
): Promise<void> {
  const otherUploads = await transaction
    .select({ sizeBytes: sessions.uploadSizeBytes })
    .from(sessions)
    .where(
      and(
        eq(sessions.userId, session.userId),
        isNotNull(sessions.uploadExpiresAt),
        ne(sessions.id, session.id),
      ),
    );
  const totalBytes = otherUploads.reduce((sum, upload) => sum + (upload.sizeBytes ?? 0), sizeBytes);

  if (otherUploads.length >= MAX_OPEN_UPLOAD_COUNT || totalBytes > MAX_OPEN_UPLOAD_BYTES) {
    const message = 'Too many of your sets are unfinished. Let them finish, or delete some.';
    throw new ApiError(429, 'too_many_uploads', message);
  }
}

/** Creates the upload, or renews its URL and keeps its offset. A different `sizeBytes` starts over. */
export function startUpload(services: Services, key: SessionKey, sizeBytes: number): Promise<SignedUrl> {
  if (sizeBytes === 0) throw createVideoError(422, 'video_empty');
  if (sizeBytes > MAX_VIDEO_SIZE_BYTES) throw createVideoError(413, 'video_too_large');

  const { mediaStore, clock } = services;
  return runWithSessionLock(services, key, async (locked) => {
    const { session } = locked;
    if (session.pendingAnalysis || session.status === 'done' || (await isVideoStored(mediaStore, session))) {
      throw new ApiError(409, 'upload_complete', 'This video has already been sent.');
    }
    await assertQuotaAvailable(locked);
    await assertWithinUploadBounds(locked, sizeBytes);

    const originalKey = getOriginalKey(session);
    const canResume =
      session.uploadSizeBytes === sizeBytes && (await mediaStore.getSizeBytes(originalKey)) !== null;
    if (!canResume) await mediaStore.createEmptyFile(originalKey);

    await updateSession(locked, {
      status: 'uploading',
      uploadSizeBytes: sizeBytes,
      uploadExpiresAt: getUploadExpiry(clock, 'incomplete'),
      errorCode: null,
      errorMessage: null,
    });
    return createSignedUrl(services, 'uploads', session.id);
  });
}

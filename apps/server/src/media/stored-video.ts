import { ApiError, NotFoundError } from '../http/api-error';
import type { SessionRow } from '../sessions/schema';
import { getOriginalKey, getVideoKey } from './media-keys';
import type { MediaStore } from './media-store';

/** Whether the whole video is stored, as the playback copy or as the original. */
export async function isVideoStored(mediaStore: MediaStore, session: SessionRow): Promise<boolean> {
  if (session.hasPlaybackCopy) return true;
  if (session.uploadSizeBytes === null) return false;
  return (await mediaStore.getSizeBytes(getOriginalKey(session))) === session.uploadSizeBytes;
}

export async function assertVideoStored(mediaStore: MediaStore, session: SessionRow): Promise<void> {
  if (!(await isVideoStored(mediaStore, session))) {
    throw new ApiError(409, 'upload_incomplete', 'We do not have this set’s whole video. Send it again.');
  }
}

/** Prefers the original, so that a first report does not depend on whether a transcode has finished. */
export async function getAnalysisVideoPath(mediaStore: MediaStore, session: SessionRow): Promise<string> {
  const hasOriginal = (await mediaStore.getSizeBytes(getOriginalKey(session))) !== null;
  return mediaStore.getPath(hasOriginal ? getOriginalKey(session) : getVideoKey(session));
}

/** Throws unless the session has a playback copy, or an accepted original that will become one. */
export function assertVideoViewable(session: SessionRow): void {
  const hasAcceptedOriginal = session.uploadSizeBytes !== null && session.uploadExpiresAt === null;
  if (!session.hasPlaybackCopy && !hasAcceptedOriginal)
    throw new NotFoundError('This set has no video to show.');
}

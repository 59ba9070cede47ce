import type { SessionKey, SessionRow } from '../sessions/schema';

export function getUserDirectoryKey(userId: string): string {
  return `users/${userId}`;
}

/** The playback copy: the only file that remains of a processed session. */
export function getVideoKey(session: SessionKey): string {
  return `${getUserDirectoryKey(session.userId)}/sessions/${session.id}.mp4`;
}

/** Holds the original and every temporary file, so that one removal also covers those of a killed worker. */
export function getUploadDirectoryKey(session: SessionKey): string {
  return `${getUserDirectoryKey(session.userId)}/uploads/${session.id}`;
}

export function getOriginalKey(session: SessionKey): string {
  return `${getUploadDirectoryKey(session)}/original`;
}

/** The file to decode. The original and the playback copy have the same timeline. */
export function getSourceVideoKey(session: SessionRow): string {
  return session.hasPlaybackCopy ? getVideoKey(session) : getOriginalKey(session);
}

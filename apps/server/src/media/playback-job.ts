import { AnalysisError } from '@formcoach/contract';
import { probeVideo, writePlaybackCopy } from '@formcoach/vision/media';
import type { Attempt, JobHandler } from '../jobs/job-handler';
import { finishAttempt, runWithLease } from '../jobs/lease';
import type { Services } from '../services';
import { updateSession, type LockedSession } from '../sessions/session-lock';
import { getUploadExpiry, removeOriginal } from '../uploads/upload-expiry';
import { getOriginalKey, getUploadDirectoryKey, getVideoKey } from './media-keys';

async function createPlaybackCopy(
  services: Services,
  { job, session }: Attempt,
  signal: AbortSignal,
): Promise<void> {
  const { mediaStore } = services;
  const temporaryKey = `${getUploadDirectoryKey(session)}/${job.id}.mp4`;
  const video = await probeVideo(mediaStore.getPath(getOriginalKey(session)), { signal });
  try {
    await writePlaybackCopy(video, mediaStore.getPath(temporaryKey), { signal });
    // Moving under the lease guarantees that no file appears after the session's deletion.
    await runWithLease(services, job, async (locked) => {
      await mediaStore.move(temporaryKey, getVideoKey(session));
      await updateSession(locked, { hasPlaybackCopy: true });
    });
  } finally {
    await mediaStore.remove(temporaryKey);
  }
}

/** A pending analysis reads the original. It queues another playback job when it ends. */
async function removeOriginalIfUnused(locked: LockedSession): Promise<void> {
  if (!locked.session.pendingAnalysis) await removeOriginal(locked);
}

/** The analysis has reported the cause. The file stays for a while, so that Retry gives the same answer. */
async function expireRejectedOriginal(locked: LockedSession): Promise<void> {
  if (locked.session.status !== 'failed') return;
  await updateSession(locked, { uploadExpiresAt: getUploadExpiry(locked.services.clock, 'rejected') });
}

/** Replaces the original with a copy that every device can play and that has no location metadata. */
export function createPlaybackHandler(services: Services): JobHandler {
  return {
    kind: 'playback',
    maxFailureCount: 20,
    timeoutMs: 60 * 60 * 1000,
    async run(attempt, signal) {
      try {
        if (!attempt.session.hasPlaybackCopy) await createPlaybackCopy(services, attempt, signal);
        await finishAttempt(services, attempt.job, removeOriginalIfUnused);
      } catch (error) {
        const isRejected = error instanceof AnalysisError && attempt.session.analysisVersion === 0;
        if (!isRejected) throw error;
        await finishAttempt(services, attempt.job, expireRejectedOriginal);
      }
    },
  };
}

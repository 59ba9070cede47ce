import type { SignedUrl } from '@formcoach/contract';
import { setTimeout } from 'node:timers/promises';
import { ApiError } from '../http/api-error';
import { enqueueJob } from '../jobs/enqueue-job';
import type { Services } from '../services';
import { getOwnedSession } from '../sessions/get-session';
import type { SessionKey } from '../sessions/schema';
import { runWithSessionLock } from '../sessions/session-lock';
import { createSignedUrl } from './signed-url';
import { assertVideoViewable } from './stored-video';

/** A remux finishes within these polls, so only a transcode makes the client ask again. */
const MAX_POLL_COUNT = 20;
const POLL_INTERVAL_MS = 100;

async function hasPlaybackCopy({ database }: Services, key: SessionKey): Promise<boolean> {
  const session = await getOwnedSession(database, key);
  assertVideoViewable(session);
  return session.hasPlaybackCopy;
}

async function waitForPlaybackCopy(services: Services, key: SessionKey): Promise<void> {
  await runWithSessionLock(services, key, async (locked) => {
    // An analysis queues the job. This replaces one whose retries were exhausted.
    if (!locked.session.pendingAnalysis) await enqueueJob(locked, 'playback');
  });
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    await setTimeout(POLL_INTERVAL_MS);
    if (await hasPlaybackCopy(services, key)) return;
  }
  throw new ApiError(409, 'video_processing', 'The video is being prepared. It will play in a moment.');
}

export async function createPlaybackUrl(services: Services, key: SessionKey): Promise<SignedUrl> {
  if (!(await hasPlaybackCopy(services, key))) await waitForPlaybackCopy(services, key);
  return createSignedUrl(services, 'videos', key.id);
}

import { AnalysisError } from '@formcoach/contract';
import { extractFrameJpeg } from '@formcoach/vision/media';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { createVideoError } from '../http/api-error';
import { enforceRateLimit, type RateLimit } from '../rate-limits/rate-limit';
import type { Services } from '../services';
import { getSessionById } from '../sessions/get-session';
import { getSourceVideoKey } from './media-keys';
import { assertVideoViewable } from './stored-video';

const FRAME_MAX_SIDE_PX = 960;
const FRAME_LIMIT: RateLimit = { name: 'frames', maxCount: 300, windowSec: 60 };

/** Each extraction is an FFmpeg process. */
const limitConcurrency = pLimit(availableParallelism());

export async function extractSessionFrame(
  services: Services,
  sessionId: string,
  timeMs: number,
): Promise<Buffer> {
  const session = await getSessionById(services.database, sessionId);
  assertVideoViewable(session);
  await enforceRateLimit(services, FRAME_LIMIT, session.userId);

  const videoPath = services.mediaStore.getPath(getSourceVideoKey(session));
  try {
    return await limitConcurrency(() =>
      extractFrameJpeg(videoPath, timeMs, { maxSidePx: FRAME_MAX_SIDE_PX }),
    );
  } catch (error) {
    // The playback copy may have replaced the original during the extraction.
    const { hasPlaybackCopy } = await getSessionById(services.database, sessionId);
    if (hasPlaybackCopy && !session.hasPlaybackCopy) return extractSessionFrame(services, sessionId, timeMs);
    throw error instanceof AnalysisError ? createVideoError(422, error.code) : error;
  }
}

import { extractTracks } from '@formcoach/analysis';
import { analyzeTrack } from '@formcoach/coach';
import {
  AnalysisError,
  decodePoseTrack,
  type Exercise,
  type PoseTrack,
  type TimedPoint,
} from '@formcoach/contract';
import { runWithVideoProxy, type VideoInfo } from '@formcoach/vision';
import type { ClipAnalysis } from './evaluate-clips';
import { openVisionCache, type VisionCacheOptions } from './vision-cache';

/** No rep or verdict depends on the plate's path. */
async function skipPlateTracking(): Promise<TimedPoint[]> {
  return [];
}

/** Runs the steps of `analyzeVideo` through the cache. A refused clip keeps its track, so that it can be drawn. */
export async function analyzeClip(
  videoPath: string,
  exercise: Exercise,
  cacheOptions: VisionCacheOptions,
): Promise<ClipAnalysis> {
  const cache = await openVisionCache(videoPath, cacheOptions);
  let video: VideoInfo | null = null;
  let track: PoseTrack | null = null;
  try {
    video = await cache.probeVideo();
    const tracks = await runWithVideoProxy(video, (proxiedVideo) =>
      extractTracks({ video: proxiedVideo, exercise }, cache.estimator, skipPlateTracking),
    );
    track = decodePoseTrack(tracks.poseTrack);
    return { video, track, outcome: { analysis: analyzeTrack(track, exercise) } };
  } catch (error) {
    if (!(error instanceof AnalysisError)) throw error;
    return { video, track, outcome: { error: { code: error.code, message: error.message } } };
  }
}

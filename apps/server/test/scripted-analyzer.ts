import { getScriptTruth, SAMPLE_SET } from '@formcoach/athlete';
import { analyzeTrack } from '@formcoach/coach';
import { encodePoseTrack, type Exercise } from '@formcoach/contract';
import { vi } from 'vitest';
import { waitUntil } from './wait-until';

const resultCache = new Map();

/** The real coach's result for the drawn athlete's true poses, with no video and no model. */
export function createScriptedResult(exercise: Exercise, reps = SAMPLE_SET.reps) {
  const cacheKey = [exercise.id, ...reps].join();
  if (!resultCache.has(cacheKey)) {
    const { poseTrack, durationMs } = getScriptTruth({ ...SAMPLE_SET, reps });
    const tracks = { poseTrack: encodePoseTrack(poseTrack), plateTrack: [] };
    resultCache.set(cacheKey, { analysis: analyzeTrack(poseTrack, exercise), tracks, video: { durationMs } });
  }
  return resultCache.get(cacheKey);
}

/** By default every video yields the sample set: valid, no-rep, valid, no-rep, valid. */
export function createScriptedAnalyzer() {
  const analyzeVideo = vi.fn(async ({ exercise }) => createScriptedResult(exercise));

  /** Blocks the next analysis until `release` is called or its signal aborts. */
  function blockNextAnalysis() {
    let blockedRequest;
    let release;
    const released = new Promise((resolve) => (release = resolve));
    analyzeVideo.mockImplementationOnce(async (request) => {
      blockedRequest = request;
      request.signal.addEventListener('abort', release);
      if (!request.signal.aborted) await released;
      request.signal.throwIfAborted();
      return createScriptedResult(request.exercise);
    });
    return { release, waitForRequest: () => waitUntil(() => blockedRequest) };
  }

  return { hasSpareCores: true, analyzeVideo, blockNextAnalysis, close: async () => {} };
}

import { getScriptTruth } from '@formcoach/athlete';
import { findExercise } from '@formcoach/catalog';
import { KEYPOINT_NAMES } from '@formcoach/contract';
import { analyzeTrack } from '../../src';

export const AIR_SQUAT = findExercise('air squat');

/** The drawn athlete's true poses. Rep n (from 0) starts at 800 + 2300 n ms, turns 1000 ms later and lasts 2000 ms. */
export function createTrack(reps, script = {}) {
  return getScriptTruth({ exercise: 'air-squat', reps, ...script }).poseTrack;
}

export function analyzeSquats(reps, options = {}) {
  return analyzeTrack(createTrack(reps), AIR_SQUAT, options);
}

export function getVerdicts(track, exercise = AIR_SQUAT) {
  return analyzeTrack(track, exercise).reps.map(({ verdict }) => verdict);
}

/** Plays each `[fromMs, toMs, durationMs?]` of `track` in turn, backwards where time falls. */
export function spliceTrack(track, ...parts) {
  const frameIntervalMs = 1000 / 30;
  const sourceTimesMs = parts.flatMap(([fromMs, toMs, durationMs = Math.abs(toMs - fromMs)]) => {
    const frameCount = Math.round(durationMs / frameIntervalMs);
    return Array.from({ length: frameCount }, (_, index) => fromMs + ((toMs - fromMs) * index) / frameCount);
  });
  const frames = sourceTimesMs.map((sourceMs, index) => ({
    ...track.frames[Math.round(sourceMs / frameIntervalMs)],
    timeMs: Math.round(index * frameIntervalMs),
  }));
  return { ...track, frames, durationMs: Math.round(frames.length * frameIntervalMs) };
}

/** Merges the result of `getChanges(keypoint, name, timeMs)` into each keypoint. */
export function mapKeypoints(track, getChanges) {
  const frames = track.frames.map(({ timeMs, keypoints }) => ({
    timeMs,
    keypoints: keypoints.map((keypoint, index) => ({
      ...keypoint,
      ...getChanges(keypoint, KEYPOINT_NAMES[index], timeMs),
    })),
  }));
  return { ...track, frames };
}

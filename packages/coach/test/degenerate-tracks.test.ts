import { EXERCISES } from '@formcoach/catalog';
import { AnalysisError, analysisSchema } from '@formcoach/contract';
import { describe, expect, test } from 'vitest';
import { MOVEMENTS, analyzeTrack, planPlateIntervals, planRefinementTimes } from '../src';
import { createTrack, mapKeypoints } from './support/tracks';
import { MOVEMENT_CASES } from './synthetic/cases';
import { analyzeScripts } from './synthetic/run-cases';

const exercises = Object.keys(MOVEMENTS).map((id) => EXERCISES.find(({ movement }) => movement === id));
const squatTrack = createTrack(['valid']);
const createShortTrack = (frameCount) => ({ ...squatTrack, frames: squatTrack.frames.slice(0, frameCount) });

describe.each([
  ['no frames', createShortTrack(0)],
  ['one frame', createShortTrack(1)],
  ['zero confidence', mapKeypoints(createShortTrack(70), () => ({ confidence: 0 }))],
])('a track with %s', (_, track) => {
  test('is refused by every movement', () => {
    for (const exercise of exercises) {
      expect(() => analyzeTrack(track, exercise), exercise.name).toThrow(AnalysisError);
    }
  });

  test('needs no further frames', () => {
    const planFrames = (exercise) => [
      ...planRefinementTimes(track, exercise),
      ...planPlateIntervals(track, exercise),
    ];
    expect(exercises.flatMap(planFrames)).toEqual([]);
  });
});

test('300 rope jumps are all counted', () => {
  const { good } = MOVEMENT_CASES.find((cases) => cases.good.exercise === 'Jump rope');
  expect(analysisSchema.parse(analyzeScripts(Array(300).fill([good]))).validCount).toBe(300);
});

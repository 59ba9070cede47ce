import { findExercise } from '@formcoach/catalog';
import { expect, test } from 'vitest';
import { planRefinementTimes } from '../src';
import { AIR_SQUAT, createTrack } from './support/tracks';

/** 5 poses a second. */
function createSparseTrack(reps, script = {}) {
  const track = createTrack(reps, script);
  return { ...track, frames: track.frames.filter((_, index) => index % 6 === 0) };
}

test('a squat is refined around its bottom only', () => {
  expect(planRefinementTimes(createSparseTrack(['valid']), AIR_SQUAT)).toEqual([1733, 1867]);
});

test.each([
  ['valid', false],
  ['no_rep', true],
])('a %s deadlift is refined: %s', (verdict, expected) => {
  const track = createSparseTrack([verdict], { exercise: 'deadlift' });
  expect(planRefinementTimes(track, findExercise('deadlift')).length > 0).toBe(expected);
});

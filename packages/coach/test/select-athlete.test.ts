import { expect, test } from 'vitest';
import { selectAthlete } from '../src';
import { AIR_SQUAT, createTrack, mapKeypoints } from './support/tracks';

/** A person at 2 Hz, scaled by `size` around `centerX`. */
function createPerson(reps, centerX, size) {
  const track = mapKeypoints(
    createTrack(reps, { durationSec: 8, widthPx: 640, heightPx: 360 }),
    ({ x, y }) => ({ x: centerX + (x - 0.5) * size, y: 0.5 + (y - 0.5) * size }),
  );
  return { ...track, frames: track.frames.filter((_, index) => index % 15 === 0) };
}

const athlete = createPerson(['valid', 'valid'], 0.2, 0.6);
const idleCoach = createPerson([], 0.45, 1);

test('selects the person who does the exercise over a larger, idle one', () => {
  expect(selectAthlete([idleCoach, athlete], AIR_SQUAT)).toBe(athlete);
});

test('selects the athlete over their smaller reflection', () => {
  expect(selectAthlete([createPerson(['valid', 'valid'], 0.7, 0.4), athlete], AIR_SQUAT)).toBe(athlete);
});

test('selects the athlete over a larger bystander who squats once', () => {
  const setOfThree = createPerson(['valid', 'valid', 'valid'], 0.2, 0.7);
  expect(selectAthlete([createPerson(['valid'], 0.6, 1), setOfThree], AIR_SQUAT)).toBe(setOfThree);
});

test('a point selects the person under it', () => {
  expect(selectAthlete([idleCoach, athlete], AIR_SQUAT, { x: 0.45, y: 0.5, ms: 1000 })).toBe(idleCoach);
});

test('a point far from everybody is refused', () => {
  expect(() => selectAthlete([idleCoach, athlete], AIR_SQUAT, { x: 0.98, y: 0.1, ms: 1000 })).toThrow(
    expect.objectContaining({ code: 'no_person_at_point' }),
  );
});

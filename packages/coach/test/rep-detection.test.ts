import { findExercise } from '@formcoach/catalog';
import { KEYPOINT_INDEX } from '@formcoach/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { analyzeTrack } from '../src';
import { AIR_SQUAT, createTrack, getVerdicts, mapKeypoints, spliceTrack } from './support/tracks';

const DEADLIFT = findExercise('deadlift');
const oneSquat = createTrack(['valid']);
const oneDeadlift = createTrack(['valid'], { exercise: 'deadlift' });

test('any sequence of verdicts is recovered at any tempo', () => {
  const laterVerdicts = fc.array(fc.constantFrom('valid', 'no_rep', 'attempt'), { maxLength: 4 });
  const property = fc.property(laterVerdicts, fc.integer({ min: 1, max: 4 }), (verdicts, repDurationSec) => {
    const reps = ['valid', ...verdicts];
    expect(getVerdicts(createTrack(reps, { repDurationSec }))).toEqual(reps);
  });
  fc.assert(property, { seed: 1, numRuns: 15 });
});

test('an all-shallow set has no valid rep', () => {
  expect(getVerdicts(createTrack(['no_rep', 'no_rep', 'no_rep']))).toEqual(['no_rep', 'no_rep', 'no_rep']);
});

test('a set of quarter squats is a set of attempts', () => {
  expect(getVerdicts(createTrack(['attempt', 'attempt', 'attempt']))).toEqual([
    'attempt',
    'attempt',
    'attempt',
  ]);
});

test('a squat that turns down again before standing is a no-rep', () => {
  expect(getVerdicts(spliceTrack(oneSquat, [0, 1800], [1800, 1200], [1200, 3500]))).toEqual([
    'no_rep',
    'valid',
  ]);
});

test('a bounce at the bottom does not split the rep', () => {
  expect(getVerdicts(spliceTrack(oneSquat, [0, 1800], [1800, 1480], [1480, 3500]))).toEqual(['valid']);
});

test('staying at the bottom is an attempt', () => {
  expect(getVerdicts(spliceTrack(oneSquat, [0, 3500], [500, 1800], [1800, 1800, 2500]))).toEqual([
    'valid',
    'attempt',
  ]);
});

test('a rep that the end of the clip cuts is left out', () => {
  expect(getVerdicts(spliceTrack(oneSquat, [0, 3500], [500, 2400]))).toEqual(['valid']);
});

test('a rep that the start of the clip cuts is left out', () => {
  expect(getVerdicts(spliceTrack(oneSquat, [1450, 3500], [500, 3500]))).toEqual(['valid']);
});

test('a pause is a phase of its own, outside the eccentric and concentric times', () => {
  const [rep] = analyzeTrack(
    spliceTrack(oneSquat, [0, 1800], [1800, 1800, 2000], [1800, 3500]),
    AIR_SQUAT,
  ).reps;
  expect(rep.phases.map(({ name }) => name)).toEqual(['descent', 'bottom', 'ascent']);
  expect(rep.eccentricSec + rep.concentricSec).toBeLessThan(2);
});

test('a slow deadlift pull is concentric time, although it comes first', () => {
  const [rep] = analyzeTrack(
    spliceTrack(oneDeadlift, [0, 800], [800, 1800, 4000], [1800, 3500]),
    DEADLIFT,
  ).reps;
  expect(rep.concentricSec).toBeGreaterThan(2.5 * rep.eccentricSec);
});

test('standing up after the last deadlift is not a rep', () => {
  expect(
    getVerdicts(spliceTrack(oneDeadlift, [0, 2800], [800, 1800, 600], [1800, 1800, 1500]), DEADLIFT),
  ).toEqual(['valid']);
});

test('a single deadlift that is dropped from the top is a rep', () => {
  expect(getVerdicts(spliceTrack(oneDeadlift, [0, 1800], [1800, 1800, 1500]), DEADLIFT)).toEqual(['valid']);
});

test('a single misplaced hip does not turn a shallow rep valid', () => {
  const track = mapKeypoints(createTrack(['no_rep']), ({ y }, name, timeMs) =>
    timeMs === 1800 && name.endsWith('Hip') ? { y: y + 0.25 } : {},
  );
  expect(getVerdicts(track)).toEqual(['no_rep']);
});

test('camera shake changes no verdict', () => {
  const track = mapKeypoints(createTrack(['valid', 'no_rep']), ({ x, y }, _, timeMs) => ({
    x: x + 0.04 * Math.sin(timeMs / 400),
    y: y + 0.02 * Math.sin(timeMs / 700),
  }));
  expect(getVerdicts(track)).toEqual(['valid', 'no_rep']);
});

test('standing idle is refused as having no reps', () => {
  expect(() => getVerdicts(createTrack([]))).toThrow(expect.objectContaining({ code: 'no_reps' }));
});

test('a squat whose legs are never seen is refused with that reason', () => {
  const track = mapKeypoints(oneSquat, (_, name) => (/Knee|Ankle/.test(name) ? { confidence: 0.05 } : {}));
  expect(() => getVerdicts(track)).toThrow(expect.objectContaining({ code: 'joints_not_visible' }));
});

test('a pull-up that the camera follows counts beside a rep like it', () => {
  const track = createTrack(['valid', 'valid'], { exercise: 'pull-up' });
  const getShoulderY = (timeMs) =>
    track.frames.find((frame) => frame.timeMs === timeMs).keypoints[KEYPOINT_INDEX.leftShoulder].y;
  const followedTrack = mapKeypoints(track, ({ y }, _, timeMs) => ({
    y: timeMs < 3000 ? y : y - getShoulderY(timeMs) + getShoulderY(0),
  }));
  expect(getVerdicts(followedTrack, findExercise('pull-up'))).toEqual(['valid', 'valid']);
});

test('a press is not refused when the hands are hidden at lockout', () => {
  const track = mapKeypoints(
    createTrack(['valid'], { exercise: 'overhead-press', repDurationSec: 3 }),
    (_, name, timeMs) => (name.endsWith('Wrist') && Math.abs(timeMs - 2300) < 600 ? { confidence: 0 } : {}),
  );
  expect(getVerdicts(track, findExercise('overhead press'))).toEqual(['valid']);
});

test('a deadlift whose bar stalls at the knees is an attempt', () => {
  const track = createTrack(['no_rep'], { exercise: 'deadlift' });
  const kneeY = track.frames[0].keypoints[KEYPOINT_INDEX.leftKnee].y;
  const stalledTrack = mapKeypoints(track, ({ y }, name) =>
    name.endsWith('Wrist') ? { y: Math.max(y, kneeY) } : {},
  );
  expect(getVerdicts(stalledTrack, DEADLIFT)).toEqual(['attempt']);
});

import { expect, it } from 'vitest';
import { MOVEMENT_CASES } from './cases';
import { ARMS_DOWN, SEATED_LEGS, createContinuousTiming } from './cases/shared';
import { analyzeScripts } from './run-cases';

const findCases = (exercise) => MOVEMENT_CASES.find(({ good }) => good.exercise === exercise);

function analyzeVariant(exercise, ...layers) {
  return analyzeScripts(Array(2).fill([findCases(exercise).good, ...layers]));
}

it.each([
  ['Overhead press', 'leanBack'],
  ['Overhead press', 'loadForward'],
  ['Deadlift', 'hipsRiseFirst'],
  ['Clean', 'elbowsDrop'],
  ['Snatch', 'jumpsForward'],
])('%s is checked for %s from the oblique view', (exercise, checkId) => {
  const [rep] = analyzeVariant(exercise, { view: 'oblique' }).reps;
  expect(rep.faultChecks).toContainEqual(expect.objectContaining({ fault: checkId, result: 'met' }));
});

it.each(['side', 'oblique', 'front'])(
  'one-arm presses under a plain name have no fault from the %s view',
  (view) => {
    const oneArm = { exercise: 'Dumbbell shoulder press', view, base: { leftArm: ARMS_DOWN } };
    expect(analyzeVariant('Overhead press', oneArm)).toMatchObject({ validCount: 2, improvements: [] });
  },
);

it('a press done seated is not checked for leg drive', () => {
  const [rep] = analyzeVariant('Overhead press', { view: 'front', base: { legs: SEATED_LEGS } }).reps;
  expect(rep.checks.map(({ standard }) => standard)).toEqual(['lockoutRequired']);
});

it('arm curls made while walking are not reps', () => {
  const walking = {
    ...createContinuousTiming(0.5),
    anchor: 'Hip',
    turn: { legs: [20, 15], leftLeg: [-20, -25] },
  };
  expect(() => analyzeScripts(Array(4).fill([findCases('Barbell curl').good, walking]))).toThrow(
    'No reps detected',
  );
});

it('a single snatch loses no tempo points for speeding up', () => {
  const [rep] = analyzeScripts([[findCases('Snatch').good]]).reps;
  expect(rep.parts.tempoConsistency).toBe(100);
});

it('a snatch dropped from the catch turns before it ends', () => {
  const { good, attempt } = findCases('Snatch');
  const [{ turnMs, endMs }] = analyzeScripts([[good, attempt]]).reps;
  expect(turnMs).toBeLessThan(endMs);
});

it('the bar path of a snatch ends with the recovery, before the bar comes down', () => {
  const [{ barPath, phases }] = analyzeScripts([[findCases('Snatch').good]]).reps;
  expect(phases.at(-1)).toMatchObject({ name: 'recovery', endMs: barPath.at(-1).ms });
});

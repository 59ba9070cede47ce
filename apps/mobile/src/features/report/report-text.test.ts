import { buildCheck, buildRep, STRUCK_EDIT } from '../../../test/support/report-builders';
import { getNextSetItem } from './next-set-item';
import { describeVerdict } from './reps';
import { describeSpeed, getTimedReps } from './speed-summary';

test.each([
  ['Valid', {}],
  ['Valid, depth not checked', { checks: [buildCheck({ result: 'unseen' })] }],
  ['Valid, close call on depth', { checks: [buildCheck({ result: 'close' })] }],
  ['No-rep, missed depth', { verdict: 'no_rep', checks: [buildCheck({ result: 'missed' })] }],
  ['Attempt, not completed', { verdict: 'attempt' }],
  ['No-rep, your call', { verdict: 'no_rep', edit: { ...STRUCK_EDIT, struck: false } }],
  ['Struck, not counted', { edit: STRUCK_EDIT }],
])('describeVerdict returns "%s"', (expectedText, rep) => {
  expect(describeVerdict(buildRep(rep))).toBe(expectedText);
});

test('a set with no improvement takes its cue from the top strength', () => {
  const strengths = [{ cue: 'Keep that depth.' }, { cue: 'Keep that tempo.' }];
  expect(getNextSetItem({ improvements: [], strengths })).toBe(strengths[0]);
});

test('the speed summary ignores struck and untimed reps', () => {
  const reps = [
    buildRep({ index: 1, relativeSpeed: 1 }),
    buildRep({ index: 2, relativeSpeed: 0.8 }),
    buildRep({ index: 3, relativeSpeed: 0.3, edit: STRUCK_EDIT }),
    buildRep({ index: 4, relativeSpeed: null }),
  ];
  expect(describeSpeed(getTimedReps(reps))).toBe(
    'Rep 1 was the fastest. Rep 2 was the slowest, at 80% of that speed.',
  );
});

import { expect, test } from 'vitest';
import { applyRepEdits } from '../src';
import { AIR_SQUAT, analyzeSquats } from './support/tracks';

const analysis = analyzeSquats(['valid', 'no_rep', 'valid']);

function editShallowRep(verdict, offsetMs = 0) {
  return applyRepEdits(analysis, [{ turnMs: analysis.reps[1].turnMs + offsetMs, verdict }], AIR_SQUAT);
}

test('an overruled rep keeps the machine verdict beside the edit', () => {
  expect(editShallowRep('valid').reps[1]).toMatchObject({
    verdict: 'valid',
    edit: { struck: false, machineVerdict: 'no_rep', machineScore: 59 },
  });
});

test('overruling to valid lifts the score cap', () => {
  expect(editShallowRep('valid').reps[1].score).toBeGreaterThan(59);
});

test('counts and improvements follow an overruled verdict', () => {
  expect(editShallowRep('valid')).toMatchObject({ validCount: 3, noRepCount: 0, improvements: [] });
});

test('a struck rep counts nowhere', () => {
  const expectedAverage = (analysis.reps[0].score + analysis.reps[2].score) / 2;
  expect(editShallowRep('struck')).toMatchObject({
    validCount: 2,
    noRepCount: 0,
    avgScore: expectedAverage,
    improvements: [],
  });
});

test('striking the fastest rep makes speeds relative to the next fastest', () => {
  const reps = analysis.reps.map((rep, index) => ({ ...rep, relativeSpeed: [0.5, 1, 0.4][index] }));
  const edits = [{ turnMs: reps[1].turnMs, verdict: 'struck' }];
  const [first, , third] = applyRepEdits({ ...analysis, reps }, edits, AIR_SQUAT).reps;
  expect([first.relativeSpeed, third.relativeSpeed]).toEqual([1, 0.8]);
});

test('an edit still applies when a re-analysis shifts the turn', () => {
  expect(editShallowRep('valid', 300).validCount).toBe(3);
});

test('an edit outside every rep changes nothing', () => {
  expect(applyRepEdits(analysis, [{ turnMs: 0, verdict: 'struck' }], AIR_SQUAT)).toEqual(analysis);
});

test.each([
  ['no_rep', 'Rep 1 missed the standard, by your own call.'],
  ['attempt', 'Rep 1 did not reach the finish position.'],
])('a clean rep edited to %s becomes an improvement', (verdict, expectedDetail) => {
  const { improvements } = applyRepEdits(analysis, [{ turnMs: analysis.reps[0].turnMs, verdict }], AIR_SQUAT);
  expect(improvements.map(({ detail }) => detail)).toContain(expectedDetail);
});

test('a rep edited to a no-rep is not praised for meeting a standard', () => {
  const single = analyzeSquats(['valid']);
  const { strengths } = applyRepEdits(
    single,
    [{ turnMs: single.reps[0].turnMs, verdict: 'no_rep' }],
    AIR_SQUAT,
  );
  expect(strengths.filter(({ category }) => category === 'range')).toEqual([]);
});

test('striking every rep leaves an empty summary', () => {
  const edits = analysis.reps.map(({ turnMs }) => ({ turnMs, verdict: 'struck' }));
  expect(applyRepEdits(analysis, edits, AIR_SQUAT)).toMatchObject({
    avgScore: 0,
    validCount: 0,
    bestRepIndex: null,
    notices: [],
    strengths: [],
    improvements: [],
  });
});

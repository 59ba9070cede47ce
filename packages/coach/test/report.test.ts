import { getScriptTruth } from '@formcoach/athlete';
import { findExercise } from '@formcoach/catalog';
import { analysisSchema } from '@formcoach/contract';
import { describe, expect, test } from 'vitest';
import { analyzeTrack, resolveMovement } from '../src';
import { RULE_BASED_CUE_WRITER } from '../src/feedback/rule-based-writer';
import { formatFinding } from '../src/feedback/format';
import { calculateScore } from '../src/judging/score';
import { AIR_SQUAT, analyzeSquats, createTrack, mapKeypoints, spliceTrack } from './support/tracks';

const analysis = analyzeSquats(['valid', 'no_rep', 'valid', 'no_rep', 'valid']);

function writeFeedback(reps) {
  return RULE_BASED_CUE_WRITER.writeFeedback({
    exercise: AIR_SQUAT.name,
    movement: resolveMovement(AIR_SQUAT),
    reps,
  });
}

test('the analysis matches the contract', () => {
  expect(analysisSchema.parse(analysis)).toEqual(analysis);
});

describe('scores', () => {
  test.each([
    ['valid', 80],
    ['no_rep', 59],
    ['attempt', 59],
  ])('a %s rep with parts 90, 80, 70 and 60 scores %i', (verdict, expected) => {
    expect(
      calculateScore({ range: 90, postureStability: 80, tempoConsistency: 70, control: 60 }, verdict),
    ).toBe(expected);
  });

  test('attempts are left out of the average', () => {
    const { avgScore, reps } = analyzeSquats(['valid', 'attempt', 'no_rep']);
    expect(avgScore).toBe((reps[0].score + reps[2].score) / 2);
  });

  test('a set of attempts averages 0', () => {
    expect(analyzeSquats(['attempt', 'attempt']).avgScore).toBe(0);
  });

  test('form fades at the first rep of a lasting drop', () => {
    expect(analyzeSquats(['valid', 'valid', 'valid', 'no_rep', 'no_rep']).formFadeRepIndex).toBe(4);
  });

  test('form has not faded if the last rep is good', () => {
    expect(analysis.formFadeRepIndex).toBeNull();
  });

  test('a rep that rises in twice the time has half the relative speed', () => {
    const track = spliceTrack(
      createTrack(['valid']),
      [0, 3500],
      [500, 1800],
      [1800, 2800, 2000],
      [2800, 3500],
    );
    expect(analyzeTrack(track, AIR_SQUAT).reps.map(({ relativeSpeed }) => relativeSpeed)).toEqual([
      1,
      expect.closeTo(0.5, 1),
    ]);
  });
});

describe('feedback', () => {
  test('the top improvement names its reps, its measurement and its frame', () => {
    expect(analysis.improvements[0]).toMatchObject({
      priority: 1,
      category: 'range',
      detail: expect.stringMatching(/^Reps 2 and 4 stopped about 2\d° above parallel\.$/),
      evidence: { repIndex: 2, atMs: 4100 },
    });
  });

  test('a faulted check is not praised', () => {
    expect(analysis.strengths.map(({ checkId }) => checkId)).not.toContain(analysis.improvements[0].checkId);
  });

  test('a clean set has no improvements', () => {
    expect(analyzeSquats(['valid', 'valid', 'valid']).improvements).toEqual([]);
  });

  test('a clean rep is told what to keep', () => {
    expect(analysis.reps[0].cues).toEqual(['Keep sitting to that same depth.']);
  });

  test('a finding gives the range of values that differ', () => {
    expect(formatFinding('stopped about {margin} high', [70, 46], 90, 'deg')).toBe(
      'stopped about 20–44° high',
    );
  });

  test('a finding gives the largest value as its maximum', () => {
    expect(formatFinding('stayed within {maximum}', [36, 42], 58, 'deg')).toBe('stayed within 42°');
  });

  test('a valid rep with a low score is given a reason', () => {
    const [rep] = analysis.reps;
    const lowRep = { ...rep, score: 88, parts: { ...rep.parts, postureStability: 60 } };
    expect(writeFeedback([lowRep]).improvements).toMatchObject([{ category: 'posture', repIndexes: [1] }]);
  });

  test('a set of close calls still has a strength', () => {
    const [rep] = analysis.reps;
    const closeRep = {
      ...rep,
      faultChecks: [],
      checks: rep.checks.map((check) => ({ ...check, result: 'close' })),
    };
    expect(writeFeedback([closeRep]).strengths).toMatchObject([{ checkId: 'validReps' }]);
  });

  test('a notice names its reps if the others were checked', () => {
    const track = mapKeypoints(
      createTrack(['valid', 'valid'], { exercise: 'overhead-press' }),
      (_, name, timeMs) => (/Knee|Ankle/.test(name) && timeMs > 2500 ? { confidence: 0 } : {}),
    );
    expect(analyzeTrack(track, findExercise('overhead press')).notices).toEqual([
      expect.stringMatching(/This affects rep 2\.$/),
    ]);
  });

  test('a standard whose joints are hidden is reported as not checked, and the rep stays valid', () => {
    const track = mapKeypoints(createTrack(['valid'], { exercise: 'overhead-press' }), (_, name) =>
      /Knee|Ankle/.test(name) ? { confidence: 0 } : {},
    );
    expect(analyzeTrack(track, findExercise('overhead press'))).toMatchObject({
      validCount: 1,
      notices: [expect.stringMatching(/not checked\. Keep your hips, knees and ankles in clear view/)],
    });
  });
});

describe('bar path', () => {
  const deadlift = findExercise('deadlift');
  const { poseTrack, plateTrack } = getScriptTruth({ exercise: 'deadlift', reps: ['valid', 'valid'] });

  test('only reps that the plate track covers get a path', () => {
    const { reps } = analyzeTrack(poseTrack, deadlift, {
      plateTrack: plateTrack.filter(({ ms }) => ms < 3500),
    });
    expect(reps.map(({ barPath }) => barPath !== null)).toEqual([true, false]);
  });

  test('a drifting bar becomes an improvement', () => {
    const driftingTrack = plateTrack.map((point) => ({ ...point, x: point.x + plateTrack[0].y - point.y }));
    const { improvements } = analyzeTrack(poseTrack, deadlift, { plateTrack: driftingTrack });
    expect(improvements.map(({ checkId }) => checkId)).toContain('barDrifts');
  });
});

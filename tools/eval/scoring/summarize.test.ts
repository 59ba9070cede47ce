import { describe, expect, it } from 'vitest';
import {
  createDetection,
  createLabel,
  createLabelledRep,
  createOutcome,
  createResult,
} from '../test/builders';
import { summarizeResults } from './summarize';

const reps = [createLabelledRep(1), createLabelledRep(3)];
const results = [
  createResult(createLabel({ reps }), createOutcome([createDetection(0, 2), createDetection(2, 4)])),
  createResult(
    createLabel({ reps, guided: false, pattern: 'hinge' }),
    createOutcome([createDetection(0, 2, { verdict: 'no_rep' })]),
    'held-out',
  ),
];

describe('summarizeResults', () => {
  it('computes the figures from pooled counts', () => {
    expect(summarizeResults(results)[0]).toMatchObject({
      repF1: 6 / 7,
      exactCount: 0.5,
      verdictsRight: 0.5,
      goodRepsRefused: 0.25,
      badRepsCaught: null,
    });
  });

  it('groups clips by guidance, part, pattern and view', () => {
    const clipCounts = summarizeResults(results).map(({ group, clipCount }) => [group, clipCount]);
    expect(Object.fromEntries(clipCounts)).toEqual({
      all: 2,
      'all, guided': 1,
      tuning: 1,
      'tuning, guided': 1,
      'held-out': 1,
      'pattern: hinge': 1,
      'pattern: squat': 1,
      'view: side': 2,
    });
  });
});

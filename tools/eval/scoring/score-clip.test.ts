import { describe, expect, it } from 'vitest';
import {
  createDetection,
  createLabel,
  createLabelledRep,
  createOutcome,
  createRefusal,
} from '../test/builders';
import { scoreClip } from './score-clip';

describe('scoreClip', () => {
  it.each([
    ['valid', 'valid', { judgedReps: 1, correctVerdicts: 1, goodReps: 1, goodRepsRefused: 0 }],
    ['valid', 'no_rep', { judgedReps: 1, correctVerdicts: 0, goodReps: 1, goodRepsRefused: 1 }],
    ['valid', null, { judgedReps: 1, correctVerdicts: 0, goodReps: 1, goodRepsRefused: 0 }],
    ['no_rep', 'no_rep', { correctVerdicts: 1, badReps: 1, badRepsCaught: 1 }],
    ['no_rep', 'attempt', { correctVerdicts: 0, badReps: 1, badRepsCaught: 1 }],
    ['attempt', null, { correctVerdicts: 0, badReps: 1, badRepsCaught: 0 }],
    ['not_valid', 'no_rep', { correctVerdicts: 1, badReps: 1, badRepsCaught: 1 }],
    ['not_valid', 'attempt', { correctVerdicts: 1, badReps: 1, badRepsCaught: 1 }],
    ['not_valid', 'valid', { correctVerdicts: 0, badReps: 1, badRepsCaught: 0 }],
    ['unsure', 'no_rep', { found: 1, judgedReps: 0, correctVerdicts: 0, goodReps: 0, badReps: 0 }],
  ])('counts a rep labelled %s and detected as %s', (labelledVerdict, detectedVerdict, expectedCounts) => {
    const label = createLabel({ reps: [createLabelledRep(1, { verdict: labelledVerdict })] });
    const detections = detectedVerdict ? [createDetection(0, 2, { verdict: detectedVerdict })] : [];
    expect(scoreClip(label, createOutcome(detections)).counts).toMatchObject(expectedCounts);
  });

  it('counts a clip as exact if it has as many ghosts as missed reps', () => {
    const { counts } = scoreClip(
      createLabel({ reps: [createLabelledRep(1)] }),
      createOutcome([createDetection(4, 6)]),
    );
    expect(counts).toMatchObject({ missed: 1, ghosts: 1, exactClips: 1 });
  });

  it('counts every rep of a refused clip as missed', () => {
    const label = createLabel({ reps: [createLabelledRep(1), createLabelledRep(3)] });
    expect(scoreClip(label, createRefusal('no_reps')).counts).toMatchObject({ missed: 2, exactClips: 0 });
  });

  describe('for a static hold', () => {
    const label = createLabel({ holdSec: [2.1, 12.2] });

    it.each([
      [9.1, 1],
      [11.1, 1],
      [9, 0],
      [11.2, 0],
      [null, 0],
    ])('scores %s s against 10.1 s as %i', (holdSec, expected) => {
      expect(scoreClip(label, createOutcome([], holdSec)).counts.holdsWithinTolerance).toBe(expected);
    });

    it('leaves its rep out of the rep figures', () => {
      const { counts } = scoreClip(label, createOutcome([createDetection(2, 12)], 10));
      expect(counts).toMatchObject({ ghosts: 0, countedClips: 0 });
    });
  });

  describe('for a negative clip', () => {
    it.each([
      ['no_reps', 1],
      ['no_person', 1],
      ['joints_not_visible', 0],
    ])('scores the refusal %s as %i', (code, expected) => {
      expect(scoreClip(createLabel(), createRefusal(code)).counts.negativesRefused).toBe(expected);
    });

    it('counts a detection as a ghost', () => {
      const { counts } = scoreClip(
        createLabel(),
        createOutcome([createDetection(0, 2, { verdict: 'attempt' })]),
      );
      expect(counts).toMatchObject({ ghosts: 1, negativesRefused: 0 });
    });
  });
});

import { describe, expect, it } from 'vitest';
import { createDetection, createLabel, createLabelledRep } from '../test/builders';
import { matchReps } from './match-reps';

function countMatches(labelFields, intervalsSec) {
  const detections = intervalsSec.map(([startSec, endSec]) => createDetection(startSec, endSec));
  const { found, missed, ghosts } = matchReps(createLabel(labelFields), detections);
  return { found: found.length, missed: missed.length, ghosts: ghosts.length };
}

const createReps = (...turnTimesSec) => turnTimesSec.map((turnSec) => createLabelledRep(turnSec));

describe('matchReps', () => {
  it.each([1.7, 3, 4.3])('finds a turn at %s s in a detection from 2 s to 4 s', (turnSec) => {
    expect(countMatches({ reps: createReps(turnSec) }, [[2, 4]])).toEqual({ found: 1, missed: 0, ghosts: 0 });
  });

  it.each([1.69, 4.31])('misses a turn at %s s, outside the tolerance', (turnSec) => {
    expect(countMatches({ reps: createReps(turnSec) }, [[2, 4]])).toEqual({ found: 0, missed: 1, ghosts: 1 });
  });

  it('matches a detection to only one label', () => {
    expect(countMatches({ reps: createReps(1, 3) }, [[0, 4]])).toEqual({ found: 1, missed: 1, ghosts: 0 });
  });

  it('matches a label to the detection with the closest turn', () => {
    const detections = [createDetection(0, 2), createDetection(2, 3)];
    expect(matchReps(createLabel({ reps: createReps(2.1) }), detections).ghosts).toEqual([detections[0]]);
  });

  it('prefers more found reps to closer turns', () => {
    const counts = countMatches({ reps: createReps(2.2, 3.2) }, [
      [0, 2],
      [2, 3],
    ]);
    expect(counts).toEqual({ found: 2, missed: 0, ghosts: 0 });
  });

  describe('with an optional rep', () => {
    const optionalRep = createLabelledRep(1, { optional: true });

    it('does not count finding it', () => {
      expect(countMatches({ reps: [optionalRep] }, [[0, 2]])).toEqual({ found: 0, missed: 0, ghosts: 0 });
    });

    it('does not count missing it', () => {
      expect(countMatches({ reps: [optionalRep] }, [])).toEqual({ found: 0, missed: 0, ghosts: 0 });
    });

    it('gives a shared detection to the required rep', () => {
      const reps = [optionalRep, createLabelledRep(2)];
      expect(countMatches({ reps }, [[0, 2]])).toEqual({ found: 1, missed: 0, ghosts: 0 });
    });
  });

  describe('with a cut-off edge', () => {
    const cutAtStart = { reps: createReps(5), cutOff: { start: true, end: false } };
    const cutAtEnd = { reps: createReps(5), cutOff: { start: false, end: true } };
    const [earliest, earlier, labelled, later] = [
      [0, 2],
      [2, 4],
      [4, 6],
      [6, 8],
    ];

    it.each([
      ['forgives a detection at the start', cutAtStart, [earlier, labelled], 0],
      ['forgives a detection at the end', cutAtEnd, [labelled, later], 0],
      ['forgives only one detection', cutAtStart, [earliest, earlier, labelled], 1],
      ['forgives nothing at the other edge', cutAtStart, [labelled, later], 1],
    ])('%s', (_, labelFields, intervalsSec, expectedGhostCount) => {
      expect(countMatches(labelFields, intervalsSec).ghosts).toBe(expectedGhostCount);
    });

    it('leaves the edge detection unmatched if another detection fits the label', () => {
      expect(
        countMatches(cutAtStart, [
          [4.4, 4.9],
          [4.9, 8],
        ]),
      ).toEqual({ found: 1, missed: 0, ghosts: 0 });
    });
  });
});

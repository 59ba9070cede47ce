import { buildSession } from '../../../test/support/builders';
import { buildRep, STRUCK_EDIT } from '../../../test/support/report-builders';
import { findEarlierSessions, findWorstRep, getAlignedRange } from './comparison';

test('getAlignedRange holds both reps in full', () => {
  const slowDescent = buildRep({ startMs: 3000, turnMs: 5000, endMs: 5500 });
  const slowAscent = buildRep({ startMs: 8000, turnMs: 9000, endMs: 12_000 });
  expect(getAlignedRange([slowDescent, slowAscent])).toEqual({ startMs: -2000, endMs: 3000 });
});

describe('findWorstRep', () => {
  test('differs from the best rep when all scores are equal', () => {
    expect(
      findWorstRep({ bestRepIndex: 1, reps: [buildRep({ index: 1 }), buildRep({ index: 2 })] }).index,
    ).toBe(2);
  });

  test('ignores a struck rep', () => {
    const reps = [buildRep({ index: 1 }), buildRep({ index: 2, score: 10, edit: STRUCK_EDIT })];
    expect(findWorstRep({ bestRepIndex: 1, reps })).toBeUndefined();
  });
});

test.each([
  [{ athleteLabel: 'ANA' }, 1],
  [{ athleteLabel: 'Ben' }, 0],
  [{ exerciseId: 'deadlift' }, 0],
  [{ analysisVersion: 0 }, 0],
  [{ recordedAt: '2026-03-11T10:00:00.000Z' }, 0],
])('findEarlierSessions given a set with %j returns %d sets', (overrides, expectedCount) => {
  const current = buildSession({
    athleteLabel: 'Ana',
    analysisVersion: 1,
    recordedAt: '2026-03-10T10:00:00.000Z',
  });
  const candidate = { ...current, recordedAt: '2026-03-09T10:00:00.000Z', ...overrides };
  expect(findEarlierSessions([current, candidate], current)).toHaveLength(expectedCount);
});

import { buildScoredSession, getLocalTimestamp } from '../../../test/support/scored-session-builder';
import { getPersonalBests } from './personal-bests';
import { describeChartSeries, getChartSeries } from './progress-series';
import { getRecurringFaults } from './recurring-faults';

describe('chart series', () => {
  function buildDailySessions(dayCount: number) {
    return Array.from({ length: dayCount }, (_, ageDays) => [
      buildScoredSession({ avgScore: 70 }, { recordedAt: getLocalTimestamp(31 - ageDays, 13), loadKg: 100 }),
      buildScoredSession({ avgScore: 90 }, { recordedAt: getLocalTimestamp(31 - ageDays, 12), loadKg: 60 }),
    ]).flat();
  }

  test('runs from the oldest set to the newest, in the user’s units', () => {
    const series = getChartSeries(buildDailySessions(1), 'lb');
    expect(describeChartSeries(series, 'lb')).toBe('Score from 90 to 70. Load from 132.28 to 220.46 lb.');
  });

  test.each([
    [30, 'set'],
    [31, 'day'],
    [61, 'week'],
    [500, 'month'],
  ])('%i days of two sets are plotted by %s', (dayCount, expectedResolution) => {
    expect(getChartSeries(buildDailySessions(dayCount), 'kg').resolution).toBe(expectedResolution);
  });

  test('a grouped point has the mean score and the heaviest load', () => {
    expect(getChartSeries(buildDailySessions(31), 'kg').points[0]).toMatchObject({ score: 80, load: 100 });
  });

  test('a set without a load has no load value', () => {
    expect(getChartSeries([buildScoredSession()], 'kg').points[0].load).toBeNull();
  });
});

describe('personal bests', () => {
  function getBestValues(sessions) {
    return Object.fromEntries(getPersonalBests(sessions, 'kg').map(({ label, value }) => [label, value]));
  }

  test('each record may come from a different set', () => {
    const heavySingle = buildScoredSession({ avgScore: 72, validCount: 1 }, { loadKg: 140 });
    const lightSet = buildScoredSession({ avgScore: 91, validCount: 10 }, { loadKg: 60 });
    expect(getBestValues([heavySingle, lightSet])).toEqual({
      'Best score': 91,
      Heaviest: 140,
      'Most valid reps': 10,
    });
  });

  test('a set without a valid rep holds no record', () => {
    expect(getBestValues([buildScoredSession({ validCount: 0, noRepCount: 1 }, { loadKg: 200 })])).toEqual(
      {},
    );
  });

  test('a hold is ranked by duration instead of rep count', () => {
    expect(getBestValues([buildScoredSession({ validCount: 1, holdSec: 41.6 })])).toEqual({
      'Best score': 80,
      Longest: 41.6,
    });
  });

  test('the older of two equal sets holds the record', () => {
    const olderSession = buildScoredSession();
    expect(getPersonalBests([buildScoredSession(), olderSession], 'kg')[0].session).toBe(olderSession);
  });
});

describe('recurring faults', () => {
  function buildSessionsWithFaults(checkIdsBySet: string[][]) {
    return checkIdsBySet.map((checkIds) =>
      buildScoredSession({ improvements: checkIds.map((checkId) => ({ checkId, title: checkId })) }),
    );
  }

  test('faults of two or more sets are ranked by frequency', () => {
    const sessions = buildSessionsWithFaults([
      ['depth', 'tempo'],
      ['lean', 'depth'],
      ['lean', 'depth'],
    ]);
    expect(getRecurringFaults(sessions)).toMatchObject([
      { checkId: 'depth', occurrences: [true, true, true] },
      { checkId: 'lean', occurrences: [true, true, false] },
    ]);
  });

  test('sets before the latest 10 are ignored', () => {
    const sessions = buildSessionsWithFaults([...Array(9).fill([]), ['depth'], ['depth']]);
    expect(getRecurringFaults(sessions)).toEqual([]);
  });
});

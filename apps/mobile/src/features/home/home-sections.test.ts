import { buildSession } from '../../../test/support/builders';
import { buildScoredSession, getLocalTimestamp } from '../../../test/support/scored-session-builder';
import { getLatestFinishedSessions, getRecentTotals } from './home-sections';

const now = new Date(getLocalTimestamp(10));

test('sets under way do not displace the 5 latest finished sets', () => {
  const finishedSessions = Array.from({ length: 6 }, () => buildScoredSession());
  const sessions = [buildSession({ status: 'analyzing' }), ...finishedSessions];
  expect(getLatestFinishedSessions(sessions)).toEqual(finishedSessions.slice(0, 5));
});

test('recent totals cover today and the 6 previous calendar days', () => {
  const sessions = [
    buildScoredSession({ avgScore: 90, validCount: 5 }, { recordedAt: getLocalTimestamp(10) }),
    buildScoredSession({ avgScore: 70, validCount: 3 }, { recordedAt: getLocalTimestamp(4, 0) }),
    buildScoredSession({ avgScore: 10, validCount: 9 }, { recordedAt: getLocalTimestamp(3, 23) }),
  ];
  expect(getRecentTotals(sessions, now)).toEqual({ setCount: 2, validRepCount: 8, meanScore: 80 });
});

test('a set of attempts alone is left out of the totals', () => {
  const session = buildScoredSession(
    { avgScore: 0, validCount: 0, attemptCount: 1 },
    { recordedAt: getLocalTimestamp(10) },
  );
  expect(getRecentTotals([session], now)).toBeNull();
});

import type { ReportSummary, Session } from '@formcoach/contract';
import type { ScoredSession } from '../../src/features/session-list/scored-session';
import { buildSession } from './builders';

export function buildScoredSession(
  summary: Partial<ReportSummary> = {},
  overrides: Partial<Session> = {},
): ScoredSession {
  const session = buildSession({ status: 'done', analysisVersion: 1, ...overrides });
  const counts = { validCount: 5, noRepCount: 0, attemptCount: 0 };
  return {
    ...session,
    summary: {
      createdAt: session.recordedAt,
      avgScore: 80,
      holdSec: null,
      improvements: [],
      ...counts,
      ...summary,
    },
  };
}

/** An hour of March 2026 in the local time zone, so that calendar days are the same on every machine. */
export function getLocalTimestamp(dayOfMonth: number, hour = 12): string {
  return new Date(2026, 2, dayOfMonth, hour).toISOString();
}

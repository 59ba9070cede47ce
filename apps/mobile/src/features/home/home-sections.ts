import type { Session } from '@formcoach/contract';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { getMeanScore, isScoredSession } from '../session-list/scored-session';

const LATEST_SESSION_COUNT = 5;
export const RECENT_DAY_COUNT = 7;

export interface RecentTotals {
  setCount: number;
  validRepCount: number;
  meanScore: number;
}

function isFinished({ status }: Session): boolean {
  return status === 'done' || status === 'failed';
}

export function getUnfinishedSessions(sessions: Session[]): Session[] {
  return sessions.filter((session) => !isFinished(session));
}

/** `sessions` is sorted newest first. */
export function getLatestFinishedSessions(sessions: Session[]): Session[] {
  return sessions.filter(isFinished).slice(0, LATEST_SESSION_COUNT);
}

/** Covers `RECENT_DAY_COUNT` calendar days up to `now`. Returns null if they have no scored set. */
export function getRecentTotals(sessions: Session[], now: Date = new Date()): RecentTotals | null {
  const startedAt = startOfDay(subDays(now, RECENT_DAY_COUNT - 1)).toISOString();
  const recentSessions = sessions
    .filter((session) => session.recordedAt >= startedAt)
    .filter(isScoredSession);
  if (recentSessions.length === 0) return null;
  return {
    setCount: recentSessions.length,
    validRepCount: recentSessions.reduce((sum, { summary }) => sum + summary.validCount, 0),
    meanScore: getMeanScore(recentSessions),
  };
}

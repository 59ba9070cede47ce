import type { ReportSummary, Session } from '@formcoach/contract';

export type ScoredSession = Session & { summary: ReportSummary };

/** A set of attempts alone has `avgScore` 0 by definition, which is not a measurement of form. */
export function isScoredSession(session: Session): session is ScoredSession {
  return session.summary !== null && session.summary.validCount + session.summary.noRepCount > 0;
}

/** `sessions` must not be empty. */
export function getMeanScore(sessions: ScoredSession[]): number {
  return sessions.reduce((sum, { summary }) => sum + summary.avgScore, 0) / sessions.length;
}

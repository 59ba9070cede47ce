import { getAthleteLabelKey, type Session } from '@formcoach/contract';

/** A null field matches every session. An empty `athleteLabel` matches the sessions that have no label. */
export interface HistoryFilters {
  exerciseId: string | null;
  athleteLabel: string | null;
}

export const NO_FILTERS: HistoryFilters = { exerciseId: null, athleteLabel: null };

/** Normalization is slow, so callers normalize each distinct spelling instead of each session's label. */
function getLabelSpellings(sessions: Session[]): string[] {
  return [...new Set(sessions.map((session) => session.athleteLabel ?? ''))];
}

function filterByAthlete(sessions: Session[], athleteLabel: string): Session[] {
  const key = getAthleteLabelKey(athleteLabel);
  const spellings = getLabelSpellings(sessions).filter((spelling) => getAthleteLabelKey(spelling) === key);
  return sessions.filter((session) => spellings.includes(session.athleteLabel ?? ''));
}

export function filterSessions(sessions: Session[], { exerciseId, athleteLabel }: HistoryFilters): Session[] {
  const exerciseSessions =
    exerciseId === null ? sessions : sessions.filter((session) => session.exerciseId === exerciseId);
  return athleteLabel === null ? exerciseSessions : filterByAthlete(exerciseSessions, athleteLabel);
}

/** Sessions without a label count as one athlete. */
export function countAthletes(sessions: Session[]): number {
  return new Set(getLabelSpellings(sessions).map(getAthleteLabelKey)).size;
}

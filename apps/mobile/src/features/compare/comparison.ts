import { getAthleteLabelKey, type Analysis, type Rep, type Session } from '@formcoach/contract';
import type { TimeRange } from '../overlay/joint-tracks';
import { findRep, isStruck } from '../report/reps';

type RepChoices = Pick<Analysis, 'reps' | 'bestRepIndex'>;

export function findBestRep({ reps, bestRepIndex }: RepChoices): Rep | undefined {
  return findRep(reps, bestRepIndex) ?? reps.find((rep) => !isStruck(rep));
}

/** Returns the lowest-scoring rep other than the best one. */
export function findWorstRep(analysis: RepChoices): Rep | undefined {
  const bestRep = findBestRep(analysis);
  return analysis.reps
    .filter((rep) => rep !== bestRep && !isStruck(rep))
    .sort((a, b) => a.score - b.score)[0];
}

/** Returns the same athlete's earlier analyzed sets of the same exercise, in the order of `sessions`. */
export function findEarlierSessions(sessions: Session[], current: Session): Session[] {
  const athleteKey = getAthleteLabelKey(current.athleteLabel ?? '');
  return sessions.filter(
    ({ exerciseId, analysisVersion, recordedAt, athleteLabel }) =>
      exerciseId === current.exerciseId &&
      analysisVersion > 0 &&
      Date.parse(recordedAt) < Date.parse(current.recordedAt) &&
      getAthleteLabelKey(athleteLabel ?? '') === athleteKey,
  );
}

/** Returns the range that holds all `reps` on a timeline on which each of them turns at 0. */
export function getAlignedRange(reps: Rep[]): TimeRange {
  return {
    startMs: Math.min(...reps.map(({ startMs, turnMs }) => startMs - turnMs)),
    endMs: Math.max(...reps.map(({ endMs, turnMs }) => endMs - turnMs)),
  };
}

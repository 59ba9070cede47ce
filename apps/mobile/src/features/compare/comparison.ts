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

/**
 * Returns the range of a timeline on which every rep turns at 0. It holds all the reps, except where that
 * would run past either end of a video.
 */
export function getAlignedRange(clips: { rep: Rep; videoDurationMs: number }[]): TimeRange {
  const leadMs = Math.max(...clips.map(({ rep }) => rep.turnMs - rep.startMs));
  const tailMs = Math.max(...clips.map(({ rep }) => rep.endMs - rep.turnMs));
  return {
    startMs: -Math.min(leadMs, ...clips.map(({ rep }) => rep.turnMs)),
    endMs: Math.min(tailMs, ...clips.map(({ rep, videoDurationMs }) => videoDurationMs - rep.turnMs)),
  };
}

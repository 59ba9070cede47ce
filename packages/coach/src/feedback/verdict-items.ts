import type { Rep } from '@formcoach/contract';
import { mean } from 'simple-statistics';
import { MIN_COMPLETED_RANGE } from '../judging/verdict';
import { findMaximumBy } from '../math/series';
import { formatRepSubject, formatValue } from './format';
import { createImprovement, createStrength, type ItemContent, type UnrankedItem } from './report-items';

// Items that follow from verdicts rather than from one check.

export const UNFINISHED_REP_CUE = 'Choose a load or a pace at which you can finish every rep.';

function hasMissedStandard({ checks }: Rep): boolean {
  return checks.some(({ result }) => result === 'missed');
}

/** Attempts that no missed standard explains, the user's included. */
export function describeUnfinishedReps(reps: Rep[]): UnrankedItem[] {
  const attempts = reps.filter((rep) => rep.verdict === 'attempt' && !hasMissedStandard(rep));
  const worstRep = findMaximumBy(attempts, ({ rangeMetric }) => -rangeMetric);
  if (!worstRep) return [];
  const ranges = attempts.map(({ rangeMetric }) => rangeMetric);
  const finding = ranges.every((range) => range < MIN_COMPLETED_RANGE)
    ? `covered only about ${formatValue(100 * mean(ranges), 'percent')} of the range`
    : 'did not reach the finish position';
  const content: ItemContent = {
    checkId: 'unfinishedRep',
    category: 'range',
    severity: 6,
    title: 'Finish the rep',
    detail: `${formatRepSubject(attempts, reps.length)} ${finding}.`,
    cue: UNFINISHED_REP_CUE,
  };
  return [createImprovement(content, attempts, worstRep)];
}

/** No-reps that only the user's edit explains. */
export function describeOverruledReps(reps: Rep[]): UnrankedItem[] {
  const noReps = reps.filter((rep) => rep.verdict === 'no_rep' && !hasMissedStandard(rep));
  const [firstRep] = noReps;
  if (!firstRep) return [];
  const content: ItemContent = {
    checkId: 'overruledRep',
    category: 'range',
    severity: 4,
    title: 'Make every rep count',
    detail: `${formatRepSubject(noReps, reps.length)} missed the standard, by your own call.`,
    cue: 'Show both ends of each rep so clearly that no judge can doubt them.',
  };
  return [createImprovement(content, noReps, firstRep)];
}

export function describeHoldTime(reps: Rep[]): UnrankedItem[] {
  const hold = reps.find(({ verdict }) => verdict === 'valid');
  if (!hold) return [];
  const content: ItemContent = {
    checkId: 'holdTime',
    category: 'control',
    severity: 6,
    title: 'Time in position',
    detail: `You held your position for ${formatValue((hold.endMs - hold.startMs) / 1000, 'sec')}.`,
    cue: 'Keep breathing, and add a few seconds next time.',
  };
  return [createStrength(content, [hold])];
}

/** The strength of a set whose valid reps earn no other. */
export function describeValidReps(reps: Rep[]): UnrankedItem[] {
  const validReps = reps.filter(({ verdict }) => verdict === 'valid');
  if (validReps.length === 0) return [];
  const content: ItemContent = {
    checkId: 'validReps',
    category: 'range',
    severity: 1,
    title: 'Work that counts',
    detail: `${formatRepSubject(validReps, reps.length)} passed every standard that the video could show.`,
    cue: 'Keep showing both ends of each rep clearly.',
  };
  return [createStrength(content, validReps)];
}

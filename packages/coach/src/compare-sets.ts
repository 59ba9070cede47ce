import type { Analysis, FollowUp } from '@formcoach/contract';
import { findMeasurements, findMisses } from './feedback/findings';

interface MissTally {
  missCount: number;
  checkedCount: number;
}

function tallyMisses({ reps }: Analysis, checkId: string): MissTally {
  const countedReps = reps.filter(({ edit }) => !edit?.struck);
  return {
    missCount: findMisses(countedReps, checkId).length,
    checkedCount: findMeasurements(countedReps, checkId).length,
  };
}

function getOutcome(previous: MissTally, current: MissTally): FollowUp['outcome'] {
  if (current.checkedCount === 0) return 'unseen';
  if (current.missCount === 0) return 'fixed';
  const rateChange = current.missCount / current.checkedCount - previous.missCount / previous.checkedCount;
  if (rateChange === 0) return 'same';
  return rateChange < 0 ? 'better' : 'worse';
}

function formatCurrentTally({ missCount, checkedCount }: MissTally): string {
  if (checkedCount === 0) return 'not checked';
  return missCount === 0 ? 'none' : `${missCount} of ${checkedCount}`;
}

/** Null unless the previous set is of the same exercise, and its top improvement is a missed check. */
export function compareWithPreviousSet(previous: Analysis, current: Analysis): FollowUp | null {
  const checkId = previous.improvements[0]?.checkId;
  if (checkId === undefined || previous.exerciseId !== current.exerciseId) return null;
  const label = findMisses(previous.reps, checkId)[0]?.measurement.label;
  if (label === undefined) return null;

  const previousTally = tallyMisses(previous, checkId);
  const currentTally = tallyMisses(current, checkId);
  return {
    checkId,
    outcome: getOutcome(previousTally, currentTally),
    text: `${label}: ${previousTally.missCount} of ${previousTally.checkedCount} missed last set, ${formatCurrentTally(currentTally)} now.`,
  };
}

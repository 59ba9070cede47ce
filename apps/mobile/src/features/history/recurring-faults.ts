import type { ScoredSession } from '../session-list/scored-session';

const MAX_SET_COUNT = 10;
const MIN_OCCURRENCE_COUNT = 2;
const MAX_FAULT_COUNT = 3;

export interface RecurringFault {
  checkId: string;
  title: string;
  occurrenceCount: number;
  /** Whether each examined set had the fault, oldest first. */
  occurrences: boolean[];
}

/** Returns the most frequent improvements of the latest sets. `sessions` is sorted newest first. */
export function getRecurringFaults(sessions: ScoredSession[]): RecurringFault[] {
  const improvementsBySet = sessions
    .slice(0, MAX_SET_COUNT)
    .map(({ summary }) => summary.improvements)
    .reverse();
  const titlesByCheckId = new Map(improvementsBySet.flat().map(({ checkId, title }) => [checkId, title]));

  return [...titlesByCheckId]
    .map(([checkId, title]) => {
      const occurrences = improvementsBySet.map((items) => items.some((item) => item.checkId === checkId));
      return { checkId, title, occurrences, occurrenceCount: occurrences.filter(Boolean).length };
    })
    .filter(({ occurrenceCount }) => occurrenceCount >= MIN_OCCURRENCE_COUNT)
    .sort((left, right) => right.occurrenceCount - left.occurrenceCount)
    .slice(0, MAX_FAULT_COUNT);
}

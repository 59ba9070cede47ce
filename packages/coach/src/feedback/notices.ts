import type { Rep } from '@formcoach/contract';
import type { Movement } from '../movement';
import { formatRepSubject } from './format';

/** One notice per standard that was not checked. It names the reps, unless it concerns them all. */
export function writeNotices(reps: Rep[], { standards }: Movement): string[] {
  return standards.flatMap(({ id }) => {
    const findSummary = ({ checks }: Rep): string | undefined =>
      checks.find(({ standard, result }) => standard === id && result === 'unseen')?.summary;
    const uncheckedReps = reps.filter((rep) => findSummary(rep) !== undefined);
    const [summary] = uncheckedReps.map(findSummary);
    if (summary === undefined) return [];
    return uncheckedReps.length === reps.length
      ? [summary]
      : [`${summary} This affects ${formatRepSubject(uncheckedReps, reps.length).toLowerCase()}.`];
  });
}

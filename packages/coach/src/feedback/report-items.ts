import { MAX_REPORT_ITEM_COUNT, type Rep, type ReportItem } from '@formcoach/contract';

/** A report item before ranking. */
export type UnrankedItem = Omit<ReportItem, 'priority'> & { severity: number };

export type ItemContent = Omit<UnrankedItem, 'repIndexes' | 'evidence'>;

export function createStrength(content: ItemContent, reps: Rep[]): UnrankedItem {
  return { ...content, repIndexes: reps.map(({ index }) => index), evidence: null };
}

export function createImprovement(
  content: ItemContent,
  reps: Rep[],
  worstRep: Rep,
  atMs = worstRep.turnMs,
): UnrankedItem {
  return {
    ...content,
    repIndexes: reps.map(({ index }) => index),
    evidence: { repIndex: worstRep.index, atMs },
  };
}

/** The top items by reps affected × severity. */
export function rankItems(items: UnrankedItem[]): ReportItem[] {
  const getWeight = ({ repIndexes, severity }: UnrankedItem): number => repIndexes.length * severity;
  return items
    .toSorted((first, second) => getWeight(second) - getWeight(first))
    .slice(0, MAX_REPORT_ITEM_COUNT)
    .map(({ severity, ...item }, order) => ({ priority: order + 1, ...item }));
}

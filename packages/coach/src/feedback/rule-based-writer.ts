import { MAX_REPORT_ITEM_COUNT, type Feedback, type ReportItem } from '@formcoach/contract';
import { describeMisses, describePasses } from './check-items';
import type { CueInput, CueWriter } from './cue-writer';
import type { WeightedItem } from './findings';
import { describeSet } from './set-items';

function rankItems(items: WeightedItem[]): ReportItem[] {
  return items
    .toSorted((first, second) => second.weight - first.weight)
    .slice(0, MAX_REPORT_ITEM_COUNT)
    .map(({ weight, ...item }, order) => ({ priority: order + 1, ...item }));
}

function writeFeedback({ movement, reps }: CueInput): Feedback {
  const checks = [...movement.standards, ...movement.faults];
  const items = [
    ...checks.flatMap((check) => [...describeMisses(check, reps), ...describePasses(check, reps)]),
    ...describeSet(reps, movement),
  ];
  return {
    strengths: rankItems(items.filter(({ evidence }) => evidence === null)),
    improvements: rankItems(items.filter(({ evidence }) => evidence !== null)),
  };
}

export const RULE_BASED_CUE_WRITER: CueWriter = { writeFeedback };

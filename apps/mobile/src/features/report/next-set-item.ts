import type { Feedback, ReportItem } from '@formcoach/contract';

/** Returns the item whose cue the athlete takes into the next set. */
export function getNextSetItem({ improvements, strengths }: Feedback): ReportItem | undefined {
  return improvements[0] ?? strengths[0];
}

import type { CameraView } from '@formcoach/contract';
import type { Measure } from '../measures/measure';
import type { Criterion, Metric, RangeRule, Standard, Statistic, Window } from '../movement';

// An oblique view shortens horizontal distances and straightens upright joints. It can check a fault that is
// too much of such a distance or bend, since it only under-reads those.

export const SIDE_VIEW: readonly CameraView[] = ['side'];
export const SIDE_OR_OBLIQUE_VIEW: readonly CameraView[] = ['side', 'oblique'];
export const OBLIQUE_VIEW: readonly CameraView[] = ['oblique'];
export const FRONT_VIEW: readonly CameraView[] = ['front'];
export const FRONT_OR_OBLIQUE_VIEW: readonly CameraView[] = ['front', 'oblique'];

export function createMetric(statistic: Statistic, measure: Measure, window: Window): Metric {
  return { measure, statistic, window };
}

type CriterionOptions = Pick<Criterion, 'tolerance' | 'views' | 'allowanceFromBest'>;

export function requireAtLeast(limit: number, metric: Metric, options: CriterionOptions): Criterion {
  return { comparison: 'at_least', limit, metric, ...options };
}

export function requireAtMost(limit: number, metric: Metric, options: CriterionOptions): Criterion {
  return { comparison: 'at_most', limit, metric, ...options };
}

/** The range from `start` to the standard's limit, on the standard's own metric. */
export function createRangeToStandard(
  { id, criteria: [{ metric, limit }] }: Standard,
  start: number,
): RangeRule {
  return { metric, start, target: limit, standardId: id };
}

export function makeOptional<Item>(check: Item): Item & { isOptional: true } {
  return { ...check, isOptional: true };
}

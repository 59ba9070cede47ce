import { BAR_POSITION } from '../measures';
import type { Check, Window } from '../movement';
import { SIDE_VIEW, createMetric, requireAtMost } from './criteria';

/** Measured only where the plate was tracked. */
export function createBarDriftFault(limitPercent: number, window: Window, cue: string): Check {
  return {
    id: 'barDrifts',
    label: 'Bar path',
    category: 'control',
    severity: 3,
    isOptional: true,
    criteria: [
      requireAtMost(limitPercent, createMetric('spread', BAR_POSITION, window), {
        tolerance: 6,
        views: SIDE_VIEW,
      }),
    ],
    missed: {
      title: 'Straighten the bar path',
      finding: 'let the bar drift from vertical by {measured} of your torso’s length',
      cue,
    },
    met: {
      title: 'Straight bar path',
      finding: 'kept the bar’s drift within {maximum} of your torso’s length',
      cue: 'Keep the bar over your mid-foot.',
    },
  };
}

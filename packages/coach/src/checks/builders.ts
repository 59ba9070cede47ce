import type { CameraView } from '@formcoach/contract';
import type { Measure } from '../measures/measure';
import type { Criterion, Metric, PhaseRule, Statistic, Window } from '../movement';

export const SIDE_VIEW: readonly CameraView[] = ['side'];
export const SIDE_OR_OBLIQUE_VIEW: readonly CameraView[] = ['side', 'oblique'];
export const FRONT_VIEW: readonly CameraView[] = ['front'];
export const FRONT_OR_OBLIQUE_VIEW: readonly CameraView[] = ['front', 'oblique'];

export const WHOLE_REP: Window = ['start', 'end'];
export const BEFORE_REP: Window = ['restStart', 'outbound'];
export const WAY_OUT: Window = ['start', 'arrival'];
export const AT_TURN: Window = ['arrival', 'departure'];
export const AROUND_TURN: Window = ['outbound', 'inbound'];
export const WAY_BACK: Window = ['departure', 'end'];
export const AFTER_REP: Window = ['inbound', 'restEnd'];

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

export function createEccentricFirstPhases(eccentricName: string, concentricName: string): PhaseRule[] {
  return [
    { name: eccentricName, window: WAY_OUT, action: 'eccentric' },
    { name: 'pause', window: AT_TURN, action: 'isometric' },
    { name: concentricName, window: WAY_BACK, action: 'concentric' },
  ];
}

export function createConcentricFirstPhases(concentricName: string, eccentricName: string): PhaseRule[] {
  return [
    { name: concentricName, window: WAY_OUT, action: 'concentric' },
    { name: 'hold', window: AT_TURN, action: 'isometric' },
    { name: eccentricName, window: WAY_BACK, action: 'eccentric' },
  ];
}

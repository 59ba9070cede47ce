import type { CameraView, CueCategory, MovementPattern } from '@formcoach/contract';
import type { Measure } from './measures/measure';

/**
 * Positions that every rep has, in order. `restStart` and `restEnd` bound the rests on either side of it;
 * `arrival` and `departure` bound its stay at the far position.
 */
export type BasePosition =
  'restStart' | 'start' | 'outbound' | 'arrival' | 'turn' | 'departure' | 'inbound' | 'end' | 'restEnd';

/** Positions that a movement can add with a `PositionRule`. */
export type ExtraPosition =
  'knee' | 'extension' | 'catch' | 'bottom' | 'stand' | 'dip' | 'overhead' | 'finish';
export type Position = BasePosition | ExtraPosition;

export type Window = readonly [from: Position, to: Position];

/**
 * `spread` is maximum minus minimum. `change` is last minus first. `rise` and `fall` are the largest
 * increase and decrease from any earlier value.
 */
export type Statistic = 'max' | 'min' | 'median' | 'spread' | 'change' | 'rise' | 'fall';

/** One number per rep. */
export interface Metric {
  measure: Measure;
  statistic: Statistic;
  window: Window;
}

export interface Bounds {
  min?: number;
  max?: number;
}

/** Sets `position` to the sample that decides `metric`, or to its first sample within `bounds`. */
export interface PositionRule {
  position: Position;
  metric: Metric;
  bounds?: Bounds;
}

export interface Criterion {
  metric: Metric;
  comparison: 'at_least' | 'at_most';
  limit: number;
  /** The measurement's noise: a margin within it is a close call. */
  tolerance: number;
  /** Views that can show it; all by default. */
  views?: readonly CameraView[];
  /** Raises an `at_least` limit to the set's best reading minus this allowance. */
  allowanceFromBest?: number;
}

/** User-facing text. `finding` continues "Reps 2 and 4 ..."; `{measured}` and `{margin}` are filled in. */
export interface Wording {
  title: string;
  finding: string;
  cue: string;
}

/** A standard or a fault. */
export interface Check {
  /** Also the key by which an exercise's `standards` enable, disable or adjust it. */
  id: string;
  label: string;
  category: CueCategory;
  /** 1 (minor) to 5; weights the ranking of improvements and the score. */
  severity: number;
  /** Disabled unless the exercise enables it. */
  isOptional?: boolean;
  /** Alternatives: the first that the view and the visible joints allow is used. */
  criteria: [Criterion, ...Criterion[]];
  missed: Wording;
  /** Absent where passing is unremarkable. */
  met?: Wording;
}

export interface Standard extends Check {
  /** User-facing description for the catalog. */
  requirement: string;
}

export interface PhaseRule {
  name: string;
  window: Window;
  action: 'eccentric' | 'concentric' | 'isometric';
}

export interface Movement {
  pattern: MovementPattern;
  /** `cyclic` reports cadence; `hold` is one timed rep. */
  kind: 'repetition' | 'cyclic' | 'hold';
  bestView: CameraView;
  /** Pose rate that resolves the fastest realistic rep. */
  sampleRateHz: number;
  testedOnRealFootage: boolean;
  /** Finds the reps. Progress is 0 at `start` and 1 at `target`, the typical values of a full rep. */
  signal: { measure: Measure; start: number; target: number };
  /** Bounds that every sample of the exercise satisfies; other samples are never part of a rep. */
  posture: (Bounds & { measure: Measure })[];
  /** Applied in order, after the base positions are found. */
  positions?: PositionRule[];
  /** A cycle that violates one of these is not a rep. */
  requirements: (Bounds & { metric: Metric })[];
  /** A rep that violates one of these was not finished: an attempt. */
  completion?: (Bounds & { metric: Metric })[];
  /** Where the rep is complete: at the far position (deadlift) or back at the start (squat). */
  finishesAt: 'turn' | 'end';
  /** `rangeMetric` is 0 at `start` and 1 at the limit of `standardId` if that is enabled, otherwise at `target`. */
  range: { metric: Metric; start: number; target: number; standardId?: string };
  phases: PhaseRule[];
  standards: Standard[];
  faults: Check[];
}

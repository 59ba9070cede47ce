import type { CameraView, CueCategory, MovementPattern } from '@formcoach/contract';
import type { Measure } from './measures/measure';

/**
 * Positions that every rep has, in order. `restStart` and `restEnd` bound the rests on either side of it;
 * `outbound` and `inbound` are halfway; `arrival` and `departure` bound its stay near the far position.
 * `turn` and `turnEnd` differ only where the athlete pauses there.
 */
export type BasePosition =
  | 'restStart'
  | 'start'
  | 'outbound'
  | 'arrival'
  | 'turn'
  | 'turnEnd'
  | 'departure'
  | 'inbound'
  | 'end'
  | 'restEnd';

/** Positions that a movement can add with a `PositionRule`. */
export type ExtraPosition =
  'knee' | 'extension' | 'bottom' | 'stand' | 'dip' | 'overhead' | 'release' | 'finish';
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

export type PostureRule = Bounds & { measure: Measure };
export type MetricRule = Bounds & { metric: Metric };

/**
 * Sets `position` to the first or last sample of the metric's window that is within `match`: either bounds
 * or a distance from the metric's value. With no such sample it is the one that decides the metric.
 */
export interface PositionRule {
  position: Position;
  metric: Metric;
  pick: 'first' | 'last';
  match: Bounds | number;
}

/** Progress is 0 at `start` and 1 at `target`, the measure's typical values in a full rep. */
export interface SignalTerm {
  measure: Measure;
  start: number;
  target: number;
  /** If set, the measure is taken relative to its minimum within this time either side. */
  baselineRadiusMs?: number;
}

export interface RangeRule {
  metric: Metric;
  /** The metric's values at the start position and at the standard, where `rangeMetric` is 0 and 1. */
  start: number;
  target: number;
  /** Added to the metric and to `target`, where the key angle is the sum of two segments' angles. */
  addend?: Measure;
  /** The standard that `target` stands for. */
  standardId?: string;
}

export interface Criterion {
  metric: Metric;
  comparison: 'at_least' | 'at_most';
  limit: number;
  /** The measurement's noise: a margin within it is a close call. */
  tolerance: number;
  /** Views that can show it; all by default. */
  views?: readonly CameraView[];
  /** Tightens the limit to within this allowance of what the athlete's better reps show that they can reach. */
  allowanceFromBest?: number;
}

/**
 * User-facing text. `finding` continues both "You ..." and "Reps 2 and 4 ...". Its placeholders are `{measured}`,
 * `{margin}` and `{maximum}`, the largest value measured.
 */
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
  /** The check is skipped for a set in which most reps violate this. */
  precondition?: MetricRule;
  /** True if it compares the two arms, and so is skipped for a set of one-arm reps. */
  isBilateral?: boolean;
  missed: Wording;
  /** Only a `finding` where passing is too unremarkable to be a strength. */
  met: Wording | Pick<Wording, 'finding'>;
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
  /** True if the limbs may work singly or in turn; the set shows whether they do. */
  canBeUnilateral: boolean;
  /** True if the feet stay where they are, so that a cycle made while walking is not a rep. */
  isStationary: boolean;
  /** Finds the reps: the confidence-weighted mean of these terms. */
  signal: [SignalTerm, ...SignalTerm[]];
  /** Progress is capped here, which turns everything beyond it into one plateau. */
  maxProgress: number;
  /** Two peaks are one rep unless progress between them falls below this fraction of the lower peak. */
  resetFraction: number;
  /** How far before and after a cycle its rests may reach. */
  maxRestMs: number;
  /** Bounds that every sample of the exercise satisfies; other samples are never part of a rep. */
  posture: PostureRule[];
  /** Applied in order, after the base positions are found. */
  positions: PositionRule[];
  /** A cycle that violates one of these is not a rep. */
  requirements: MetricRule[];
  /** Further requirements for a cycle of partial range, which everyday motion resembles more. */
  partialRequirements: MetricRule[];
  /** A rep that violates one of these was not finished: an attempt. */
  completion: MetricRule[];
  /**
   * What a cycle that never comes back is: a finished rep (a press), an attempt (a squat), nothing (a push-up),
   * or a rep only if it repeats the earlier ones (a deadlift, which standing up empty-handed resembles).
   */
  unreturnedCycle: 'rep' | 'attempt' | 'none' | 'rep_if_similar';
  range: RangeRule;
  phases: PhaseRule[];
  standards: Standard[];
  faults: Check[];
}

const MOVEMENT_DEFAULTS = {
  kind: 'repetition',
  bestView: 'side',
  sampleRateHz: 6,
  testedOnRealFootage: false,
  canBeUnilateral: false,
  isStationary: false,
  maxProgress: Infinity,
  resetFraction: 0.7,
  maxRestMs: 1200,
  posture: [],
  positions: [],
  requirements: [],
  partialRequirements: [],
  completion: [],
  unreturnedCycle: 'none',
  standards: [],
} satisfies Partial<Movement>;

type MovementDefinition = Omit<Movement, keyof typeof MOVEMENT_DEFAULTS> & Partial<Movement>;

export function defineMovement(definition: MovementDefinition): Movement {
  return { ...MOVEMENT_DEFAULTS, ...definition };
}

import { findRuns, smoothSeries, type IndexRange } from '../math/series';
import { getMeasureConfidence, getMeasureValue, type WorkingSide } from '../measures/measure';
import { MIN_CONFIDENCE, type Body } from '../motion/body';
import type { ViewContext } from '../motion/context';
import { getSampleCount } from '../motion/resample';
import type { Movement } from '../movement';
import { isWithinBounds } from './metric';

const SMOOTHING_SIGMA_SAMPLES = 1;
const MAX_GAP_MS = { repetition: 700, cyclic: 700, hold: 1500 };

export function getProgress(
  bodies: Body[],
  { signal }: Movement,
  side: WorkingSide,
  context: ViewContext,
): number[] {
  const values = bodies.map((body) => getMeasureValue(signal.measure, body, side, context));
  return smoothSeries(values, SMOOTHING_SIGMA_SAMPLES).map(
    (value) => (value - signal.start) / (signal.target - signal.start),
  );
}

export function isSignalVisible(body: Body, { signal }: Movement, side: WorkingSide): boolean {
  return getMeasureConfidence(signal.measure, body, side) >= MIN_CONFIDENCE;
}

function isInPosture(body: Body, { posture }: Movement, side: WorkingSide, context: ViewContext): boolean {
  return posture.every(
    (rule) =>
      getMeasureConfidence(rule.measure, body, side) < MIN_CONFIDENCE ||
      isWithinBounds(getMeasureValue(rule.measure, body, side, context), rule),
  );
}

/** The stretches in which the athlete is visible and in the movement's posture. */
export function findActiveRuns(
  bodies: Body[],
  movement: Movement,
  side: WorkingSide,
  context: ViewContext,
): IndexRange[] {
  const flags = bodies.map(
    (body) => isSignalVisible(body, movement, side) && isInPosture(body, movement, side, context),
  );
  return findRuns(flags, getSampleCount(MAX_GAP_MS[movement.kind]));
}

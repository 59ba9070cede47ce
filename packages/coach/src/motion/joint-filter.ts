import { interpolateValue } from '@formcoach/contract';
import { getDistance, interpolateVector } from '../math/geometry';
import { getItem, smoothSeries } from '../math/series';
import { MIN_CONFIDENCE, type Joint } from './body';
import { findBrackets } from './resample';

export interface JointObservation extends Joint {
  timeMs: number;
  trunkLength: number;
}

const MAX_INTERPOLATED_GAP_MS = 700;
const SMOOTHING_SIGMA_SAMPLES = 1.2;
const NOISE_TRUNK_LENGTHS = 0.15;
/** In trunk lengths per second squared, for a joint with confidence 1. */
const MAX_ACCELERATION = 70;

/** True if the joint jumps away and back faster than a limb can; less confident joints get less latitude. */
function isSpike(observation: JointObservation, index: number, observations: JointObservation[]): boolean {
  const before = observations[index - 1];
  const after = observations[index + 1];
  if (!before || !after) return false;
  const detour =
    (getDistance(before, observation) + getDistance(observation, after) - getDistance(before, after)) / 2;
  const intervalProductSec2 =
    ((observation.timeMs - before.timeMs) * (after.timeMs - observation.timeMs)) / 1e6;
  const maxDetour =
    NOISE_TRUNK_LENGTHS + 0.5 * MAX_ACCELERATION * observation.confidence * intervalProductSec2;
  return detour > maxDetour * observation.trunkLength;
}

/** Drops guesses and spikes, fills short gaps and smooths without lag. Long gaps get confidence 0. */
export function filterJoint(observations: JointObservation[], sampleCount: number): Joint[] {
  const inliers = observations
    .filter(({ confidence }) => confidence >= MIN_CONFIDENCE)
    .filter((observation, index, confident) => !isSpike(observation, index, confident));
  const brackets = findBrackets(inliers.length > 0 ? inliers : observations, sampleCount);
  const guesses = findBrackets(observations, sampleCount);
  const positions = brackets.map((bracket, index) => {
    const { before, after, fraction } =
      bracket.gapMs > MAX_INTERPOLATED_GAP_MS ? getItem(guesses, index) : bracket;
    return interpolateVector(before, after, fraction);
  });
  const xValues = smoothSeries(
    positions.map(({ x }) => x),
    SMOOTHING_SIGMA_SAMPLES,
  );
  const yValues = smoothSeries(
    positions.map(({ y }) => y),
    SMOOTHING_SIGMA_SAMPLES,
  );
  return brackets.map(({ before, after, fraction, gapMs }, index) => ({
    x: getItem(xValues, index),
    y: getItem(yValues, index),
    confidence:
      gapMs > MAX_INTERPOLATED_GAP_MS ? 0 : interpolateValue(before.confidence, after.confidence, fraction),
  }));
}

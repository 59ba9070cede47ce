import type { MovementPattern } from '@formcoach/contract';
import { getQuantile } from '../math/series';
import { getSampleCount } from '../motion/resample';
import type { Movement } from '../movement';
import { getRepBodies, type RepSegment } from './segment';

// The legs tell a set from everyday motion that moves the signal in the same way.

const LEG_PATTERNS: MovementPattern[] = ['squat', 'hinge', 'olympic'];
/** In a close-up the model invents legs with up to this confidence. */
const MAX_INVENTED_LEG_CONFIDENCE = 0.33;
/** Extends a short cycle to a whole stride. */
const STRIDE_MARGIN_MS = 500;
/** Interquartile range of the distance between the feet, in trunk lengths. */
const MIN_WALKING_FOOT_TRAVEL = 0.25;

export function isWalking({ bodies, positions: { start, end } }: RepSegment): boolean {
  const margin = getSampleCount(STRIDE_MARGIN_MS);
  const footDistances = bodies
    .slice(Math.max(0, start - margin), end + margin + 1)
    .map(({ left, right, trunkLength }) =>
      Math.min(left.ankle.confidence, right.ankle.confidence) > MAX_INVENTED_LEG_CONFIDENCE
        ? Math.abs(left.ankle.x - right.ankle.x) / trunkLength
        : NaN,
    );
  const seenDistances = footDistances.filter(Number.isFinite);
  return (
    2 * seenDistances.length > footDistances.length &&
    getQuantile(seenDistances, 0.75) - getQuantile(seenDistances, 0.25) >= MIN_WALKING_FOOT_TRAVEL
  );
}

function areLegsVisible(segment: RepSegment): boolean {
  const confidences = getRepBodies([segment]).map(({ center }) =>
    Math.max(center.knee.confidence, center.ankle.confidence),
  );
  return getQuantile(confidences, 0.6) > MAX_INVENTED_LEG_CONFIDENCE;
}

/** True for a lift done with the legs, if no cycle shows them. */
export function areRequiredLegsHidden(segments: RepSegment[], { pattern }: Movement): boolean {
  return LEG_PATTERNS.includes(pattern) && !segments.some(areLegsVisible);
}

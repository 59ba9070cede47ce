import { getDistance } from '../math/geometry';
import { getMedian, getQuantile } from '../math/series';
import { MIN_CONFIDENCE, SIDES, type Joint, type JointName, type Skeleton } from './body';

export interface Segment {
  from: JointName;
  to: JointName;
  /** Typical adult length, in trunk lengths. */
  typicalLength: number;
}

export const SEGMENTS = {
  trunk: { from: 'hip', to: 'shoulder', typicalLength: 1 },
  thigh: { from: 'knee', to: 'hip', typicalLength: 0.78 },
  shin: { from: 'ankle', to: 'knee', typicalLength: 0.74 },
  upperArm: { from: 'elbow', to: 'shoulder', typicalLength: 0.56 },
  forearm: { from: 'wrist', to: 'elbow', typicalLength: 0.5 },
} as const satisfies Record<string, Segment>;
export type SegmentName = keyof typeof SEGMENTS;

const TYPICAL_SHOULDER_WIDTH = 0.68;
const SCALE_WINDOW_RADIUS_MS = 2000;
/** Foreshortening only shortens a segment, so the longer estimates are the accurate ones. */
const UNFORESHORTENED_QUANTILE = 0.75;
const FALLBACK_TRUNK_LENGTH = 0.25;

function estimateTrunkLength(skeleton: Skeleton): number {
  const bones: [Joint, Joint, number][] = [
    [skeleton.left.shoulder, skeleton.right.shoulder, TYPICAL_SHOULDER_WIDTH],
  ];
  for (const side of SIDES) {
    for (const { from, to, typicalLength } of Object.values(SEGMENTS)) {
      bones.push([skeleton[side][from], skeleton[side][to], typicalLength]);
    }
  }
  const estimates = bones
    .filter(([from, to]) => Math.min(from.confidence, to.confidence) >= MIN_CONFIDENCE)
    .map(([from, to, typicalLength]) => getDistance(from, to) / typicalLength);
  return getQuantile(estimates, UNFORESHORTENED_QUANTILE);
}

/** A running median per skeleton, which follows zooms, cuts and walk-ins but not a single bad pose. */
export function estimateTrunkLengths(skeletons: Skeleton[]): number[] {
  const estimates = skeletons
    .map((skeleton) => ({ timeMs: skeleton.timeMs, length: estimateTrunkLength(skeleton) }))
    .filter(({ length }) => length > 0);
  let first = 0;
  let end = 0;
  return skeletons.map(({ timeMs }) => {
    while ((estimates[first]?.timeMs ?? Infinity) < timeMs - SCALE_WINDOW_RADIUS_MS) first++;
    while ((estimates[end]?.timeMs ?? Infinity) <= timeMs + SCALE_WINDOW_RADIUS_MS) end++;
    return getMedian(estimates.slice(first, end).map(({ length }) => length)) || FALLBACK_TRUNK_LENGTH;
  });
}

import { mean, median, sampleCorrelation, standardDeviation } from 'simple-statistics';
import { getBoundingBox, getDistance } from '../geometry';
import { getSignificance } from './detect-plates';
import type { PlatePosition } from './follow-plate';
import { type BarLandmark, findNearestInTime, listBarLandmarks } from './lifter';
import type { RepClip } from './rep-clips';
import type { PlateShape } from './rim';

const CLEAR_RIM = { minScore: 0.55, minSignificance: 0.95 };
const MIN_FAINT_RIM_SCORE = 0.38;
/** Fraction of the clip's frames. */
const MIN_COVERAGE = 0.6;
/** Limits on the plate's height against a landmark's; the ratios compare their vertical travel. */
const BAR_MOTION = { minCorrelation: 0.85, minTravelRatio: 0.6, maxTravelRatio: 2.5 };
/** Perspective magnifies the travel of the bar's near end beyond that of any body part close to the bar. */
const NEAR_END_MOTION = { ...BAR_MOTION, minCorrelation: 0.95, minTravelRatio: 1.3 };
// The following lengths are in trunk lengths (about 50 cm).
const MIN_VERTICAL_TRAVEL = 0.25;
/** From the rim to the landmark. */
const MAX_VERTICAL_GAP = 0.4;
const MIN_FAINT_PLATE_RADIUS = 0.35;
const HEAD = { maxRadius: 0.42, maxEarDistance: 0.25 };

export interface PlatePath {
  shape: PlateShape;
  positions: PlatePosition[];
  /** Mean rim score. */
  score: number;
}

/** A faint rim, as of a dark plate in a dark gym, needs stronger evidence from its motion. */
export function isPlateOnBar(path: PlatePath, clip: RepClip): boolean {
  if (!isMovingWithBar(path, clip)) return false;
  if (hasClearRim(path)) return true;
  return (
    path.score >= MIN_FAINT_RIM_SCORE &&
    path.positions.length === clip.frames.length &&
    path.shape.radiusYPx >= MIN_FAINT_PLATE_RADIUS * clip.trunkLengthPx &&
    isMovingWith(path, clip, 'hands', NEAR_END_MOTION)
  );
}

/** A body part can look round in one frame, but not throughout a rep. */
export function hasClearRim(path: PlatePath): boolean {
  return path.score >= CLEAR_RIM.minScore && getSignificance(path) >= CLEAR_RIM.minSignificance;
}

/** Rejects plates on a rack, another lifter's plates, and the lifter's head. */
export function isMovingWithBar(path: PlatePath, clip: RepClip): boolean {
  return (
    path.positions.length >= MIN_COVERAGE * clip.frames.length &&
    getBoundingBox(path.positions).height >= MIN_VERTICAL_TRAVEL * clip.trunkLengthPx &&
    listBarLandmarks(clip.poses).some((landmark) => isMovingWith(path, clip, landmark, BAR_MOTION)) &&
    !isHead(path, clip)
  );
}

function isMovingWith(
  { shape, positions }: PlatePath,
  { poses, trunkLengthPx }: RepClip,
  landmark: BarLandmark,
  limits: typeof BAR_MOTION,
): boolean {
  const plateYs = positions.map(({ y }) => y);
  const landmarkYs = positions.map(({ timeMs }) => findNearestInTime(poses, timeMs)[landmark].y);
  const gapPx = Math.abs(mean(plateYs) - mean(landmarkYs)) - shape.radiusYPx;
  const travelRatio = standardDeviation(plateYs) / standardDeviation(landmarkYs);
  return (
    gapPx <= MAX_VERTICAL_GAP * trunkLengthPx &&
    travelRatio >= limits.minTravelRatio &&
    travelRatio <= limits.maxTravelRatio &&
    sampleCorrelation(plateYs, landmarkYs) >= limits.minCorrelation
  );
}

function isHead({ shape, positions }: PlatePath, { poses, trunkLengthPx }: RepClip): boolean {
  const distancesPx = positions.map((position) =>
    getDistance(position, findNearestInTime(poses, position.timeMs).head),
  );
  return (
    shape.radiusYPx <= HEAD.maxRadius * trunkLengthPx &&
    median(distancesPx) <= HEAD.maxEarDistance * trunkLengthPx
  );
}

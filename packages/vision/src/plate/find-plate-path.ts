import { mean, median, sampleCorrelation, standardDeviation } from 'simple-statistics';
import { getDistance } from '../geometry';
import { findMaximum } from '../math';
import { detectPlates, getSignificance, isSamePlate, type PlateDetection } from './detect-plates';
import { addEdgeMap, type EdgeFrame } from './edge-map';
import { followPlate, type PlatePosition } from './follow-plate';
import { findNearestInTime } from './lifter';
import type { RepClip } from './rep-clips';
import type { PlateShape } from './rim';

/** Where in the clip to look for plates. Several frames, because blur or a rack can hide the plate in one. */
const SEED_FRAME_FRACTIONS = [0.1, 0.3, 0.5, 0.7];
const MIN_SEED_SCORE = 0.42;
const MAX_FOLLOWED_SEED_COUNT = 6;
const MIN_PATH_SCORE = 0.52;
/** Fraction of the clip's frames. */
const MIN_COVERAGE = 0.6;
const MIN_HEIGHT_CORRELATION = 0.85;
/** The plate's vertical travel over the lifter's. Perspective magnifies the near plate's. */
const TRAVEL_RATIO_RANGE = { min: 0.65, max: 2.5 };
/** In trunk lengths. */
const MAX_HEAD_RADIUS = 0.33;

interface Seed extends PlateDetection {
  timeMs: number;
}

export interface PlatePath {
  shape: PlateShape;
  positions: PlatePosition[];
  /** Mean rim score. */
  score: number;
}

/** Follows each likely ellipse of the given `shapes` through the clip, and returns the one on the bar. */
export function findPlatePath(clip: RepClip, shapes: PlateShape[]): PlatePath | undefined {
  const frames = clip.frames.map(addEdgeMap);
  const seeds = SEED_FRAME_FRACTIONS.flatMap((fraction) => {
    const frame = frames[Math.floor(fraction * frames.length)]!;
    const { hands } = findNearestInTime(clip.poses, frame.timeMs);
    const detections = detectPlates(frame, hands, shapes, clip.trunkLengthPx);
    return detections.map((detection) => ({ ...detection, timeMs: frame.timeMs }));
  });

  const paths: PlatePath[] = [];
  for (const seed of seeds.sort((a, b) => getSignificance(b) - getSignificance(a))) {
    if (paths.length === MAX_FOLLOWED_SEED_COUNT) break;
    if (seed.score < MIN_SEED_SCORE || paths.some((path) => containsSeed(path, seed))) continue;
    paths.push(followSeed(frames, seed, clip.trunkLengthPx));
  }
  const platePaths = paths.filter((path) => isPlateOnBar(path, clip));
  return platePaths.length > 0
    ? findMaximum(platePaths, (path) => getSignificance(path) * path.positions.length)
    : undefined;
}

function containsSeed({ shape, positions }: PlatePath, seed: Seed): boolean {
  const center = positions.find(({ timeMs }) => timeMs === seed.timeMs);
  return center !== undefined && isSamePlate({ center, shape }, seed);
}

function followSeed(frames: EdgeFrame[], seed: Seed, trunkLengthPx: number): PlatePath {
  const seedIndex = frames.findIndex(({ timeMs }) => timeMs === seed.timeMs);
  const backward = followPlate(frames.slice(0, seedIndex + 1).reverse(), seed, trunkLengthPx);
  const forward = followPlate(frames.slice(seedIndex), seed, trunkLengthPx);
  const positions = [...backward.reverse(), ...forward.slice(1)];
  return { shape: seed.shape, positions, score: mean(positions.map(({ rimScore }) => rimScore)) };
}

function isPlateOnBar(path: PlatePath, clip: RepClip): boolean {
  return (
    path.score >= MIN_PATH_SCORE &&
    path.positions.length >= MIN_COVERAGE * clip.frames.length &&
    (isMovingWith(path, clip, 'hands') || isMovingWith(path, clip, 'shoulders')) &&
    !isHead(path, clip)
  );
}

/** Rejects plates on a rack, and those of another lifter. */
function isMovingWith(
  { positions }: PlatePath,
  { poses }: RepClip,
  landmark: 'hands' | 'shoulders',
): boolean {
  const plateYs = positions.map(({ y }) => y);
  const landmarkYs = positions.map(({ timeMs }) => findNearestInTime(poses, timeMs)[landmark].y);
  const travelRatio = standardDeviation(plateYs) / standardDeviation(landmarkYs);
  return (
    travelRatio >= TRAVEL_RATIO_RANGE.min &&
    travelRatio <= TRAVEL_RATIO_RANGE.max &&
    sampleCorrelation(plateYs, landmarkYs) >= MIN_HEIGHT_CORRELATION
  );
}

/** The head is round too, and moves with the bar in most lifts. */
function isHead({ shape, positions }: PlatePath, { poses, trunkLengthPx }: RepClip): boolean {
  const distancesPx = positions.map((position) =>
    getDistance(position, findNearestInTime(poses, position.timeMs).head),
  );
  return shape.radiusYPx <= MAX_HEAD_RADIUS * trunkLengthPx && median(distancesPx) < shape.radiusYPx;
}

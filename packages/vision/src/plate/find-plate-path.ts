import { mean } from 'simple-statistics';
import { getBoundingBox } from '../geometry';
import { findMaximum } from '../math';
import { detectPlates, getSignificance, isSamePlate } from './detect-plates';
import { addEdgeMap, type EdgeFrame } from './edge-map';
import { fitEllipse } from './fit-ellipse';
import { followPlate } from './follow-plate';
import { findNearestInTime, listBarLandmarks } from './lifter';
import { hasClearRim, isMovingWithBar, isPlateOnBar, type PlatePath } from './plate-path';
import type { RepClip } from './rep-clips';
import type { PlateDetection, PlateShape } from './rim';

/** Where in the clip to look for plates. Several frames, because blur or a rack can hide the plate in one. */
const SEED_FRAME_FRACTIONS = [0.05, 0.3, 0.55, 0.8];
/** In trunk lengths. The plate is nearer to the camera than the lifter, so parallax displaces it. */
const SEARCH_MARGIN = { x: 1.4, y: 1 };
const MIN_SEED_SCORE = 0.38;
const MAX_FOLLOWED_SEED_COUNT = 6;
const REFIT_FRAME_COUNT = 10;

interface Seed extends PlateDetection {
  frame: EdgeFrame;
}

/** Follows each likely ellipse of the given `shapes` through the clip, and returns the one on the bar. */
export function findPlatePath(clip: RepClip, shapes: PlateShape[]): PlatePath | undefined {
  const frames = clip.frames.map(addEdgeMap);
  const candidatePaths: PlatePath[] = [];
  const platePaths: PlatePath[] = [];

  for (const seed of findSeeds(frames, clip, shapes)) {
    if (candidatePaths.length === MAX_FOLLOWED_SEED_COUNT) break;
    if (candidatePaths.some((path) => containsSeed(path, seed))) continue;
    const candidatePath = followSeed(frames, seed, clip.trunkLengthPx);
    candidatePaths.push(candidatePath);
    if (!isMovingWithBar(candidatePath, clip)) continue;

    const path = followSeed(frames, refitSeed(frames, seed, candidatePath), clip.trunkLengthPx);
    if (!isPlateOnBar(path, clip)) continue;
    platePaths.push(path);
    if (hasClearRim(path) && path.positions.length === frames.length) break;
  }
  if (platePaths.length === 0) return undefined;
  return findMaximum(platePaths, (path) => getSignificance(path) * path.positions.length);
}

/** Returns the most significant seed first. */
function findSeeds(frames: EdgeFrame[], { poses, trunkLengthPx }: RepClip, shapes: PlateShape[]): Seed[] {
  const landmarks = listBarLandmarks(poses);
  const seeds = SEED_FRAME_FRACTIONS.flatMap((fraction) => {
    const frame = frames[Math.floor(fraction * frames.length)]!;
    const pose = findNearestInTime(poses, frame.timeMs);
    const { center, width, height } = getBoundingBox(landmarks.map((landmark) => pose[landmark]));
    const region = {
      center,
      width: width + 2 * SEARCH_MARGIN.x * trunkLengthPx,
      height: height + 2 * SEARCH_MARGIN.y * trunkLengthPx,
    };
    const farthestPose = findMaximum(poses, ({ hands }) => Math.abs(hands.y - pose.hands.y));
    const referenceFrame = findNearestInTime(frames, farthestPose.timeMs);
    return detectPlates(frame, referenceFrame, region, shapes).map((detection) => ({ ...detection, frame }));
  });
  return seeds
    .filter(({ score }) => score >= MIN_SEED_SCORE)
    .sort((a, b) => getSignificance(b) - getSignificance(a));
}

function containsSeed({ shape, positions }: PlatePath, seed: Seed): boolean {
  const center = positions.find(({ timeMs }) => timeMs === seed.frame.timeMs);
  return center !== undefined && isSamePlate({ center, shape }, seed);
}

function followSeed(frames: EdgeFrame[], seed: Seed, trunkLengthPx: number): PlatePath {
  const seedIndex = frames.indexOf(seed.frame);
  const backward = followPlate(frames.slice(0, seedIndex + 1).reverse(), seed, trunkLengthPx);
  const forward = followPlate(frames.slice(seedIndex), seed, trunkLengthPx);
  const positions = [...backward.reverse(), ...forward.slice(1)];
  const score = positions.length > 0 ? mean(positions.map(({ rimScore }) => rimScore)) : 0;
  return { shape: seed.shape, positions, score };
}

/** In a single frame, background edges distort the fit. Along the path they average out. */
function refitSeed(frames: EdgeFrame[], seed: Seed, { positions }: PlatePath): Seed {
  const stride = Math.ceil(positions.length / REFIT_FRAME_COUNT);
  const observations = positions
    .filter((_, index) => index % stride === 0)
    .map(({ timeMs, x, y }) => ({
      frame: findNearestInTime(frames, timeMs),
      center: { x: Math.floor(x), y: Math.floor(y) },
    }));
  return { ...fitEllipse([seed, ...observations], seed.shape), frame: seed.frame };
}

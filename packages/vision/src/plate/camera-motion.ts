import { interpolateValue, type Point } from '@formcoach/contract';
import { median } from 'simple-statistics';
import type { VideoFrame } from '../frames/decode-frames';
import { getBoundingBox, getDistance } from '../geometry';
import { findMaximum } from '../math';
import { findPeak, interpolatePeak } from './pixel-search';
import { findNearestInTime, type TimedPosition } from './lifter';
import type { RepClip } from './rep-clips';
import { sampleTemplate, scoreTemplate, type Template } from './template';

const GRID_SIZE = 8;
const PATCH_RADIUS_PX = 4;
const PATCH_OFFSETS = [-4, -2, 0, 2, 4].flatMap((y) => [-4, -2, 0, 2, 4].map((x) => ({ x, y })));
const PATCH_NOISE_LEVEL = 2;
/** No vertical shift is probed: a vertical edge shows horizontal sway, which is the kind that matters. */
const PROBE_SHIFTS = [
  { x: 2, y: 0 },
  { x: 2, y: 2 },
  { x: 2, y: -2 },
];
/** A patch that still matches itself this well after a small shift cannot be located. */
const MAX_SELF_SIMILARITY = 0.8;
/** A match must close this fraction of the gap from the self-similarity to 1; a patch of sensor noise cannot. */
const MIN_MATCH_MARGIN = 0.4;
const SEARCH_RANGE_PX = 4;
/** Score per pixel. Keeps a patch from sliding along a vertical edge. */
const VERTICAL_SLIDE_PENALTY = 0.02;
const MIN_MATCH_COUNT = 4;
/** As a fraction of the hands' vertical travel. Vertical sway stretches the path, but does not bend it. */
const MAX_VERTICAL_SWAY_FRACTION = 0.4;
// The following lengths are in trunk lengths (about 50 cm).
const MIN_DISTANCE_FROM_LIFTER = 0.5;
/** Keeps patches off the plates. */
const MIN_DISTANCE_FROM_HANDS = 1.2;
/** Half of this is how far the corrected path can lie beside the plate in the picture. */
const MAX_HORIZONTAL_SWAY = 0.25;
/** Patches disagree when the camera zooms, rolls or walks, which no shift can correct. */
const MAX_PATCH_DISAGREEMENT = 0.08;

interface BackgroundPatch {
  origin: Point;
  template: Template;
  selfSimilarity: number;
}

function createPatch(frame: VideoFrame, origin: Point): BackgroundPatch {
  const template = sampleTemplate(frame, origin, PATCH_OFFSETS, PATCH_NOISE_LEVEL);
  const scores = PROBE_SHIFTS.map(({ x, y }) => scoreTemplate(frame, template, origin.x + x, origin.y + y));
  return { origin, template, selfSimilarity: Math.max(...scores) };
}

/** Picks the most distinctive patch of each grid cell, so that a caption or logo cannot supply most of them. */
function selectPatches(frame: VideoFrame, isBackground: (point: Point) => boolean): BackgroundPatch[] {
  const cellWidthPx = (frame.widthPx - 4 * PATCH_RADIUS_PX) / GRID_SIZE;
  const cellHeightPx = (frame.heightPx - 4 * PATCH_RADIUS_PX) / GRID_SIZE;
  const cellFractions = [1 / 8, 3 / 8, 5 / 8, 7 / 8];
  const patches: BackgroundPatch[] = [];
  for (let row = 0; row < GRID_SIZE; row++) {
    for (let column = 0; column < GRID_SIZE; column++) {
      const candidates = cellFractions
        .flatMap((fractionY) =>
          cellFractions.map((fractionX) => ({
            x: Math.round(2 * PATCH_RADIUS_PX + (column + fractionX) * cellWidthPx),
            y: Math.round(2 * PATCH_RADIUS_PX + (row + fractionY) * cellHeightPx),
          })),
        )
        .filter(isBackground)
        .map((origin) => createPatch(frame, origin))
        .filter(({ selfSimilarity }) => selfSimilarity <= MAX_SELF_SIMILARITY);
      if (candidates.length > 0)
        patches.push(findMaximum(candidates, ({ selfSimilarity }) => -selfSimilarity));
    }
  }
  return patches;
}

/** Returns the displacement of each patch that is still visible near its predicted position. */
function matchPatches(frame: VideoFrame, patches: BackgroundPatch[], predictedShift: Point): Point[] {
  return patches.flatMap(({ origin, template, selfSimilarity }) => {
    const getScore = (x: number, y: number): number => scoreTemplate(frame, template, x, y);
    const prediction = { x: origin.x + predictedShift.x, y: origin.y + predictedShift.y };
    const getSlidePenalty = (y: number): number => VERTICAL_SLIDE_PENALTY * Math.abs(y - prediction.y);
    const peak = findPeak((x, y) => getScore(x, y) - getSlidePenalty(y), prediction, SEARCH_RANGE_PX);
    if (getScore(peak.x, peak.y) < interpolateValue(selfSimilarity, 1, MIN_MATCH_MARGIN)) return [];
    const { x, y } = interpolatePeak(getScore, peak);
    return [{ x: x - origin.x, y: y - origin.y }];
  });
}

/**
 * Returns the background's shift in each frame, relative to the first. Returns undefined if the camera moves
 * more than removeCameraSway can correct, or if the background has too little detail to tell.
 */
export function measureCameraMotion({ frames, poses, trunkLengthPx }: RepClip): TimedPosition[] | undefined {
  const firstFrame = frames[0]!;
  const { keypoints, hands } = findNearestInTime(poses, firstFrame.timeMs);
  const patches = selectPatches(
    firstFrame,
    (point) =>
      getDistance(hands, point) >= MIN_DISTANCE_FROM_HANDS * trunkLengthPx &&
      keypoints.every((keypoint) => getDistance(keypoint, point) >= MIN_DISTANCE_FROM_LIFTER * trunkLengthPx),
  );

  const shifts: TimedPosition[] = [];
  for (const frame of frames) {
    const displacements = matchPatches(frame, patches, shifts.at(-1) ?? { x: 0, y: 0 });
    if (displacements.length < MIN_MATCH_COUNT) return undefined;
    const shift = { x: median(displacements.map(({ x }) => x)), y: median(displacements.map(({ y }) => y)) };
    const disagreementPx = median(displacements.map((displacement) => getDistance(displacement, shift)));
    if (disagreementPx > MAX_PATCH_DISAGREEMENT * trunkLengthPx) return undefined;
    shifts.push({ ...shift, timeMs: frame.timeMs });
  }
  const handTravel = getBoundingBox(poses.map(({ hands }) => hands));
  const sway = getBoundingBox(shifts);
  const isSteady =
    sway.width <= MAX_HORIZONTAL_SWAY * trunkLengthPx &&
    sway.height <= MAX_VERTICAL_SWAY_FRACTION * handTravel.height;
  return isSteady ? shifts : undefined;
}

/** Expresses `positions` as seen from the middle of the camera's horizontal sway, which would read as bar drift. */
export function removeCameraSway(positions: TimedPosition[], cameraShifts: TimedPosition[]): TimedPosition[] {
  const { center } = getBoundingBox(cameraShifts);
  return positions.map(({ timeMs, x, y }) => ({
    timeMs,
    x: x - (findNearestInTime(cameraShifts, timeMs).x - center.x),
    y,
  }));
}

import type { Point } from '@formcoach/contract';
import type { EdgeFrame } from './edge-map';
import { findPeak, interpolatePeak, type PixelScorer, roundToPixel } from './pixel-search';
import type { TimedPosition } from './lifter';
import { createRim, getVisibleFraction, type PlateDetection, type PlateShape, scoreRim } from './rim';
import { sampleTemplate, scoreTemplate, updateTemplate } from './template';

const FACE_SAMPLE_COUNT = 96;
const FACE_NOISE_LEVEL = 8;
/** Keeps the face samples off the background. */
const FACE_RADIUS_FRACTION = 0.92;
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));
/** Plates spin and pass through changing light. The rim score keeps the adapting template from drifting. */
const TEMPLATE_UPDATE_FRACTION = 0.25;
/** In trunk lengths per second, between two frames: a bar that hits the floor. */
const MAX_VELOCITY_CHANGE = 4.5;
/** Score per trunk length. Keeps the track from hopping between the rims of stacked plates. */
const SIDEWAYS_JUMP_PENALTY = 1.5;
/** An overhead lockout often pushes half of the plate out of the frame. */
const MIN_VISIBLE_RIM_FRACTION = 0.4;
/** The template alone would adapt to whatever covers the plate. */
const MIN_RIM_SCORE = 0.15;
/** Rim score plus template score. */
const MIN_MATCH_SCORE = 0.9;
/** Accepts a plate whose face is partly hidden or blurred. */
const SUFFICIENT_RIM_SCORE = 0.45;
const MAX_WEAK_FRAME_COUNT = 2;

export interface PlatePosition extends TimedPosition {
  rimScore: number;
}

/** Spreads the samples evenly over the plate's face, on a sunflower spiral. */
function listFaceOffsets({ radiusXPx, radiusYPx }: PlateShape): Point[] {
  return Array.from({ length: FACE_SAMPLE_COUNT }, (_, index) => {
    const fraction = FACE_RADIUS_FRACTION * Math.sqrt(index / FACE_SAMPLE_COUNT);
    return {
      x: roundToPixel(fraction * radiusXPx * Math.cos(index * GOLDEN_ANGLE_RAD)),
      y: roundToPixel(fraction * radiusYPx * Math.sin(index * GOLDEN_ANGLE_RAD)),
    };
  });
}

/**
 * Follows a plate that was detected in `frames[0]`, by its rim and the colors of its face, until it is lost.
 * `frames` may run forwards or backwards in time.
 */
export function followPlate(
  frames: EdgeFrame[],
  detection: PlateDetection,
  trunkLengthPx: number,
): PlatePosition[] {
  const [firstFrame] = frames;
  if (!firstFrame) return [];
  const rim = createRim(detection.shape);
  let face = sampleTemplate(firstFrame, detection.center, listFaceOffsets(detection.shape), FACE_NOISE_LEVEL);
  const positions: PlatePosition[] = [];
  let weakFrameCount = 0;

  for (const frame of frames) {
    const previous = positions.at(-1) ?? { ...detection.center, timeMs: frame.timeMs };
    const rangePx = (MAX_VELOCITY_CHANGE * trunkLengthPx * Math.abs(frame.timeMs - previous.timeMs)) / 1000;
    const getRimScore: PixelScorer = (x, y) => scoreRim(frame, rim, x, y, MIN_VISIBLE_RIM_FRACTION);
    const getScore: PixelScorer = (x, y) => getRimScore(x, y) + scoreTemplate(frame, face, x, y);
    const prediction = predictCenter(positions, frame.timeMs) ?? previous;
    const getJumpPenalty = (x: number): number =>
      (SIDEWAYS_JUMP_PENALTY * Math.abs(x - prediction.x)) / trunkLengthPx;
    const peak = findPeak(
      (x, y) => getScore(x, y) - getJumpPenalty(x),
      prediction,
      Math.min(rangePx, trunkLengthPx),
    );
    const rimScore = getRimScore(peak.x, peak.y);
    const isVisible = getVisibleFraction(frame, rim, peak) >= MIN_VISIBLE_RIM_FRACTION;
    if (!isVisible || !isMatch(rimScore, getScore(peak.x, peak.y))) {
      weakFrameCount += 1;
      if (weakFrameCount > MAX_WEAK_FRAME_COUNT) break;
      continue;
    }
    weakFrameCount = 0;
    positions.push({ ...interpolatePeak(getScore, peak), timeMs: frame.timeMs, rimScore });
    face = updateTemplate(face, frame, peak, TEMPLATE_UPDATE_FRACTION);
  }
  // The center of pixel i is at i + 0.5.
  return positions.map((position) => ({ ...position, x: position.x + 0.5, y: position.y + 0.5 }));
}

function isMatch(rimScore: number, matchScore: number): boolean {
  return rimScore >= SUFFICIENT_RIM_SCORE || (rimScore >= MIN_RIM_SCORE && matchScore >= MIN_MATCH_SCORE);
}

/** Extrapolates the last two positions at constant velocity. */
function predictCenter(positions: PlatePosition[], timeMs: number): Point | undefined {
  const [older, newer] = positions.slice(-2);
  if (!older || !newer) return undefined;
  const stepCount = (timeMs - newer.timeMs) / (newer.timeMs - older.timeMs);
  return { x: newer.x + (newer.x - older.x) * stepCount, y: newer.y + (newer.y - older.y) * stepCount };
}

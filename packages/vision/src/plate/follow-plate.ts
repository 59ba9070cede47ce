import type { Point } from '@formcoach/contract';
import { FINE_SAMPLE_COUNT, type PlateDetection } from './detect-plates';
import type { EdgeFrame } from './edge-map';
import { findPeak, interpolatePeak } from './find-peak';
import type { TimedPosition } from './lifter';
import { createRim, type PlateShape, scoreRim } from './rim';
import { sampleTemplate, scoreTemplate, updateTemplate } from './template';

const FACE_SAMPLE_COUNT = 96;
/** Keeps the face samples off the background. */
const FACE_RADIUS_FRACTION = 0.92;
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));
/** Plates spin and pass through changing light. The rim score keeps the adapting template from drifting. */
const TEMPLATE_UPDATE_FRACTION = 0.25;
/** In trunk lengths per second, between two frames: a bar that hits the floor. */
const MAX_VELOCITY_CHANGE = 4.5;
const MIN_MATCH_SCORE = 0.65;
const MAX_WEAK_FRAME_COUNT = 2;

export interface PlatePosition extends TimedPosition {
  rimScore: number;
}

/** Spreads the samples evenly over the plate's face, on a sunflower spiral. */
function listFaceOffsets({ radiusXPx, radiusYPx }: PlateShape): Point[] {
  return Array.from({ length: FACE_SAMPLE_COUNT }, (_, index) => {
    const fraction = FACE_RADIUS_FRACTION * Math.sqrt(index / FACE_SAMPLE_COUNT);
    return {
      x: Math.round(fraction * radiusXPx * Math.cos(index * GOLDEN_ANGLE_RAD)) | 0,
      y: Math.round(fraction * radiusYPx * Math.sin(index * GOLDEN_ANGLE_RAD)) | 0,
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
  const rim = createRim(detection.shape, FINE_SAMPLE_COUNT);
  let face = sampleTemplate(firstFrame, detection.center, listFaceOffsets(detection.shape));
  const positions: PlatePosition[] = [];
  let weakFrameCount = 0;

  for (const frame of frames) {
    const previous = positions.at(-1) ?? { ...detection.center, timeMs: frame.timeMs };
    const rangePx = (MAX_VELOCITY_CHANGE * trunkLengthPx * Math.abs(frame.timeMs - previous.timeMs)) / 1000;
    const getScore = (x: number, y: number): number =>
      scoreRim(frame, rim, x, y) + scoreTemplate(frame, face, x, y);
    const peak = findPeak(
      getScore,
      predictCenter(positions, frame.timeMs) ?? previous,
      Math.min(rangePx, trunkLengthPx),
    );
    const matchScore = getScore(peak.x, peak.y);
    if (matchScore < MIN_MATCH_SCORE) {
      weakFrameCount += 1;
      if (weakFrameCount > MAX_WEAK_FRAME_COUNT) break;
      continue;
    }
    weakFrameCount = 0;
    const rimScore = scoreRim(frame, rim, peak.x, peak.y);
    positions.push({ ...interpolatePeak(getScore, peak), timeMs: frame.timeMs, rimScore });
    face = updateTemplate(face, frame, peak, TEMPLATE_UPDATE_FRACTION);
  }
  // The center of pixel i is at i + 0.5.
  return positions.map((position) => ({ ...position, x: position.x + 0.5, y: position.y + 0.5 }));
}

/** Extrapolates the last two positions at constant velocity. */
function predictCenter(positions: PlatePosition[], timeMs: number): Point | undefined {
  const [older, newer] = positions.slice(-2);
  if (!older || !newer) return undefined;
  const stepCount = (timeMs - newer.timeMs) / (newer.timeMs - older.timeMs);
  return { x: newer.x + (newer.x - older.x) * stepCount, y: newer.y + (newer.y - older.y) * stepCount };
}

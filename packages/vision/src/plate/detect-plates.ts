import type { Point } from '@formcoach/contract';
import { getDistance } from '../geometry';
import { findMaximum } from '../math';
import type { EdgeFrame } from './edge-map';
import { createRim, type PlateShape, scoreRim } from './rim';

/** In trunk lengths: from a 5 kg iron plate to a full-size plate close to the camera. */
const MIN_RADIUS = 0.22;
const MAX_RADIUS = 1.1;
const RADIUS_STEP_PX = 1.5;
/** Width over height; 0.6 is a view 53° off the bar's axis. */
const ASPECT_RATIOS = [1, 0.87, 0.74, 0.6];
/** In trunk lengths from the hands. The plate is nearer to the camera, so parallax displaces it. */
const SEARCH_RANGE = { x: 1.6, y: 1.2 };
const SEARCH_STEP_PX = 2;
const COARSE_SAMPLE_COUNT = 24;
export const FINE_SAMPLE_COUNT = 64;
/** The best-placed ellipse reaches about this rim score on any body or gym background. */
const CLUTTER_SCORE = 0.33;
const MAX_DETECTION_COUNT = 4;

export interface PlateDetection {
  center: Point;
  shape: PlateShape;
  score: number;
}

export function listPlateShapes(trunkLengthPx: number): PlateShape[] {
  const shapes: PlateShape[] = [];
  for (
    let radiusYPx = MIN_RADIUS * trunkLengthPx;
    radiusYPx <= MAX_RADIUS * trunkLengthPx;
    radiusYPx += RADIUS_STEP_PX
  ) {
    shapes.push(...ASPECT_RATIOS.map((aspectRatio) => ({ radiusXPx: radiusYPx * aspectRatio, radiusYPx })));
  }
  return shapes;
}

/** Returns the most plate-like ellipses around `hands`, whether or not they are on the bar. */
export function detectPlates(
  frame: EdgeFrame,
  hands: Point,
  shapes: PlateShape[],
  trunkLengthPx: number,
): PlateDetection[] {
  const coarseDetections = shapes
    .flatMap((shape) => scanForShape(frame, hands, shape, trunkLengthPx))
    .sort((a, b) => getSignificance(b) - getSignificance(a));
  const distinctDetections: PlateDetection[] = [];
  for (const detection of coarseDetections) {
    if (distinctDetections.length === MAX_DETECTION_COUNT) break;
    if (!distinctDetections.some((other) => isSamePlate(other, detection)))
      distinctDetections.push(detection);
  }
  return distinctDetections.map((detection) => refineDetection(frame, detection));
}

/** A long outline is less likely to match by chance. This also favors the near plate over the far one. */
export function getSignificance({ score, shape }: Pick<PlateDetection, 'score' | 'shape'>): number {
  return (score - CLUTTER_SCORE) * Math.sqrt(shape.radiusXPx);
}

export function isSamePlate(a: Omit<PlateDetection, 'score'>, b: Omit<PlateDetection, 'score'>): boolean {
  const tolerancePx = a.shape.radiusYPx / 3;
  return getDistance(a.center, b.center) + Math.abs(a.shape.radiusYPx - b.shape.radiusYPx) < tolerancePx;
}

function scanForShape(
  frame: EdgeFrame,
  hands: Point,
  shape: PlateShape,
  trunkLengthPx: number,
): PlateDetection[] {
  const rim = createRim(shape, COARSE_SAMPLE_COUNT);
  const left = Math.max(0, Math.round(hands.x - SEARCH_RANGE.x * trunkLengthPx));
  const right = Math.min(frame.widthPx, hands.x + SEARCH_RANGE.x * trunkLengthPx);
  const top = Math.max(0, Math.round(hands.y - SEARCH_RANGE.y * trunkLengthPx));
  const bottom = Math.min(frame.heightPx, hands.y + SEARCH_RANGE.y * trunkLengthPx);
  const detections: PlateDetection[] = [];
  for (let y = top; y < bottom; y += SEARCH_STEP_PX) {
    for (let x = left; x < right; x += SEARCH_STEP_PX) {
      const score = scoreRim(frame, rim, x, y);
      if (score > CLUTTER_SCORE) detections.push({ center: { x, y }, shape, score });
    }
  }
  return detections;
}

/** Hill-climbs on the center and both radii. */
function refineDetection(frame: EdgeFrame, { center, shape }: PlateDetection): PlateDetection {
  const steps = [0, -1, 1].flatMap((dx) => [0, -1, 1].map((dy) => ({ dx, dy })));
  const neighbors = steps.flatMap((radiusStep) => {
    const radiusYPx = shape.radiusYPx + radiusStep.dy * 0.75;
    const resized = { radiusXPx: Math.min(radiusYPx * 1.05, shape.radiusXPx + radiusStep.dx), radiusYPx };
    const rim = createRim(resized, FINE_SAMPLE_COUNT);
    return steps.map(({ dx, dy }) => {
      const [x, y] = [center.x + dx, center.y + dy];
      return { center: { x, y }, shape: resized, score: scoreRim(frame, rim, x, y) };
    });
  });
  return findMaximum(neighbors, ({ score }) => score);
}

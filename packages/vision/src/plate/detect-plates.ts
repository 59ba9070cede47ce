import { type Box, getDistance } from '../geometry';
import type { EdgeFrame } from './edge-map';
import { fitEllipse } from './fit-ellipse';
import { createRim, type PlateDetection, type PlateShape, scoreRim } from './rim';

/** In trunk lengths: from a 5 kg iron plate to a full-size plate close to the camera. */
const MIN_RADIUS = 0.22;
const MAX_RADIUS = 1.1;
const RADIUS_STEP_PX = 1.5;
/** Width over height; 0.74 is a view 42° off the bar's axis. */
const ASPECT_RATIOS = [1, 0.87, 0.74];
const SEARCH_STEP_PX = 2;
/** A few rim samples dismiss most positions. */
const PRESCREEN = { sampleCount: 7, minScore: 0.25 };
const COARSE_SAMPLE_COUNT = 24;
/** The best-placed ellipse reaches about this rim score on any body or gym background. */
const CLUTTER_SCORE = 0.33;
const BACKGROUND_SCORE_RATIO = 0.5;
const MAX_DETECTION_COUNT = 4;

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

/**
 * Returns the most plate-like ellipses centered in `region`. Those that `referenceFrame`, in which the bar is
 * elsewhere, shows in the same position are background and are left out.
 */
export function detectPlates(
  frame: EdgeFrame,
  referenceFrame: EdgeFrame,
  region: Box,
  shapes: PlateShape[],
): PlateDetection[] {
  const coarseDetections = shapes
    .flatMap((shape) => scanForShape(frame, referenceFrame, region, shape))
    .sort((a, b) => getSignificance(b) - getSignificance(a));
  const distinctDetections: PlateDetection[] = [];
  for (const detection of coarseDetections) {
    if (distinctDetections.length === MAX_DETECTION_COUNT) break;
    if (!distinctDetections.some((other) => isSamePlate(other, detection)))
      distinctDetections.push(detection);
  }
  return distinctDetections.map(({ center, shape }) => fitEllipse([{ frame, center }], shape));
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
  referenceFrame: EdgeFrame,
  { center, width, height }: Box,
  shape: PlateShape,
): PlateDetection[] {
  const prescreenRim = createRim(shape, PRESCREEN.sampleCount);
  const rim = createRim(shape, COARSE_SAMPLE_COUNT);
  const left = Math.max(0, Math.round(center.x - width / 2));
  const right = Math.min(frame.widthPx, center.x + width / 2);
  const top = Math.max(0, Math.round(center.y - height / 2));
  const bottom = Math.min(frame.heightPx, center.y + height / 2);
  const detections: PlateDetection[] = [];
  for (let y = top; y < bottom; y += SEARCH_STEP_PX) {
    for (let x = left; x < right; x += SEARCH_STEP_PX) {
      if (scoreRim(frame, prescreenRim, x, y) < PRESCREEN.minScore) continue;
      const score = scoreRim(frame, rim, x, y);
      if (score <= CLUTTER_SCORE) continue;
      const isBackground = scoreRim(referenceFrame, rim, x, y) > BACKGROUND_SCORE_RATIO * score;
      if (!isBackground) detections.push({ center: { x, y }, shape, score });
    }
  }
  return detections;
}

import type { Point } from '@formcoach/contract';
import { EDGE_SCALE, type EdgeFrame } from './edge-map';
import { isInFrame, roundToPixel } from './pixel-search';

/** A plate as the camera sees it: a circle, narrowed horizontally in an oblique view. */
export interface PlateShape {
  radiusXPx: number;
  radiusYPx: number;
}

export interface PlateDetection {
  /** A pixel index. */
  center: Point;
  shape: PlateShape;
  /** See scoreRim. */
  score: number;
}

/** A pixel offset from the center, with the doubled angle of the ellipse's normal there. */
interface RimSample {
  dx: number;
  dy: number;
  cosine: number;
  sine: number;
}
export type Rim = RimSample[];

export function createRim({ radiusXPx, radiusYPx }: PlateShape, sampleCount = 64): Rim {
  return Array.from({ length: sampleCount }, (_, index) => {
    const angle = (2 * Math.PI * (index + 0.5)) / sampleCount;
    const normalAngle = Math.atan2(radiusXPx * Math.sin(angle), radiusYPx * Math.cos(angle));
    return {
      dx: roundToPixel(radiusXPx * Math.cos(angle)),
      dy: roundToPixel(radiusYPx * Math.sin(angle)),
      cosine: Math.cos(2 * normalAngle),
      sine: Math.sin(2 * normalAngle),
    };
  });
}

/**
 * Scores how well edges follow `rim` around the pixel (x, y): 1 for a sharp outline, about 0 for clutter.
 * Samples outside the frame lower the score only when less than `minVisibleFraction` of the rim is inside.
 */
export function scoreRim(frame: EdgeFrame, rim: Rim, x: number, y: number, minVisibleFraction = 1): number {
  const { edges, widthPx } = frame;
  let sum = 0;
  let visibleCount = 0;
  for (const { dx, dy, cosine, sine } of rim) {
    if (!isInFrame(frame, x + dx, y + dy)) continue;
    const offset = ((y + dy) * widthPx + x + dx) * 2;
    sum += edges[offset]! * cosine + edges[offset + 1]! * sine;
    visibleCount += 1;
  }
  return sum / (Math.max(visibleCount, minVisibleFraction * rim.length) * EDGE_SCALE);
}

export function getVisibleFraction(frame: EdgeFrame, rim: Rim, center: Point): number {
  return rim.filter(({ dx, dy }) => isInFrame(frame, center.x + dx, center.y + dy)).length / rim.length;
}

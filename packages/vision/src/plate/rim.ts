import { EDGE_SCALE, type EdgeFrame } from './edge-map';

/** A plate as the camera sees it: a circle, narrowed horizontally in an oblique view. */
export interface PlateShape {
  radiusXPx: number;
  radiusYPx: number;
}

/** A pixel offset from the center, with the doubled angle of the ellipse's normal there. */
interface RimSample {
  dx: number;
  dy: number;
  cosine: number;
  sine: number;
}
export type Rim = RimSample[];

export function createRim({ radiusXPx, radiusYPx }: PlateShape, sampleCount: number): Rim {
  return Array.from({ length: sampleCount }, (_, index) => {
    const angle = (2 * Math.PI * (index + 0.5)) / sampleCount;
    const normalAngle = Math.atan2(radiusXPx * Math.sin(angle), radiusYPx * Math.cos(angle));
    return {
      // `| 0` turns -0 into 0, which keeps the index arithmetic in integers.
      dx: Math.round(radiusXPx * Math.cos(angle)) | 0,
      dy: Math.round(radiusYPx * Math.sin(angle)) | 0,
      cosine: Math.cos(2 * normalAngle),
      sine: Math.sin(2 * normalAngle),
    };
  });
}

/** Scores how well edges follow `rim` around the pixel (x, y): 1 for a sharp outline, about 0 for clutter. */
export function scoreRim({ edges, widthPx, heightPx }: EdgeFrame, rim: Rim, x: number, y: number): number {
  let sum = 0;
  for (const { dx, dy, cosine, sine } of rim) {
    if (x + dx < 0 || x + dx >= widthPx || y + dy < 0 || y + dy >= heightPx) continue;
    const offset = ((y + dy) * widthPx + x + dx) * 2;
    sum += (edges[offset] ?? 0) * cosine + (edges[offset + 1] ?? 0) * sine;
  }
  return sum / (rim.length * EDGE_SCALE);
}

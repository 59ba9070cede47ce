import { clampValue, type Point } from '@formcoach/contract';
import type { FrameSize } from '../media';

export type PixelScorer = (x: number, y: number) => number;

export function isInFrame({ widthPx, heightPx }: FrameSize, x: number, y: number): boolean {
  return x >= 0 && x < widthPx && y >= 0 && y < heightPx;
}

/** Unlike Math.round, never returns -0, which would slow index arithmetic down to floating point. */
export function roundToPixel(value: number): number {
  return Math.round(value) | 0;
}

function searchGrid(getScore: PixelScorer, center: Point, rangePx: number, stepPx: number): Point {
  const [centerX, centerY] = [roundToPixel(center.x), roundToPixel(center.y)];
  let best = { x: centerX, y: centerY };
  let bestScore = getScore(centerX, centerY);
  for (let y = centerY - rangePx; y <= centerY + rangePx; y += stepPx) {
    for (let x = centerX - rangePx; x <= centerX + rangePx; x += stepPx) {
      const score = getScore(x, y);
      if (score > bestScore) [best, bestScore] = [{ x, y }, score];
    }
  }
  return best;
}

/** Returns the best-scoring pixel within about `rangePx` of `center`, searching coarse to fine. */
export function findPeak(getScore: PixelScorer, center: Point, rangePx: number): Point {
  return searchGrid(getScore, searchGrid(getScore, center, 2 * Math.ceil(rangePx / 2), 2), 1, 1);
}

/** Locates the maximum between pixels, by fitting a parabola on each axis. */
export function interpolatePeak(getScore: PixelScorer, { x, y }: Point): Point {
  const peakScore = getScore(x, y);
  const getVertexOffset = (before: number, after: number): number => {
    const curvature = before - 2 * peakScore + after;
    return curvature < 0 ? clampValue((before - after) / (2 * curvature), -0.5, 0.5) : 0;
  };
  return {
    x: x + getVertexOffset(getScore(x - 1, y), getScore(x + 1, y)),
    y: y + getVertexOffset(getScore(x, y - 1), getScore(x, y + 1)),
  };
}

import type { Point } from '@formcoach/contract';
import { mean } from 'simple-statistics';

export interface Box {
  center: Point;
  width: number;
  height: number;
}

export function getDistance(a: Point, b: Point): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

export function getCentroid(points: Point[]): Point {
  return { x: mean(points.map(({ x }) => x)), y: mean(points.map(({ y }) => y)) };
}

export function getBoundingBox(points: Point[]): Box {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  return {
    center: { x: (left + right) / 2, y: (top + bottom) / 2 },
    width: right - left,
    height: bottom - top,
  };
}

/** The longer side of the bounding box. */
export function getExtent(points: Point[]): number {
  const { width, height } = getBoundingBox(points);
  return Math.max(width, height);
}

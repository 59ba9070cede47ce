import { clampValue, interpolateValue } from '@formcoach/contract';

export interface Vector {
  x: number;
  y: number;
}

const DEGREES_PER_RADIAN = 180 / Math.PI;

export function interpolateVector(from: Vector, to: Vector, fraction: number): Vector {
  return { x: interpolateValue(from.x, to.x, fraction), y: interpolateValue(from.y, to.y, fraction) };
}

export function getDistance(from: Vector, to: Vector): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

/** Counterclockwise angle from `vertex -> from` to `vertex -> to`, in (-180, 180]. */
export function getSignedAngleDeg(from: Vector, vertex: Vector, to: Vector): number {
  const first = { x: from.x - vertex.x, y: from.y - vertex.y };
  const second = { x: to.x - vertex.x, y: to.y - vertex.y };
  const cross = first.x * second.y - first.y * second.x;
  const dot = first.x * second.x + first.y * second.y;
  return Math.atan2(cross, dot) * DEGREES_PER_RADIAN;
}

export function getAngleDeg(from: Vector, vertex: Vector, to: Vector): number {
  return Math.abs(getSignedAngleDeg(from, vertex, to));
}

/** Angle between `from -> to` and straight up, in [0, 180]. */
export function getInclinationDeg(from: Vector, to: Vector): number {
  return getAngleDeg({ x: from.x, y: from.y + 1 }, from, to);
}

/** Inclination of a segment of true `length` that spans `height`. Independent of the camera's azimuth. */
export function getInclinationFromHeightDeg(height: number, length: number): number {
  return Math.acos(clampValue(height / length, -1, 1)) * DEGREES_PER_RADIAN;
}

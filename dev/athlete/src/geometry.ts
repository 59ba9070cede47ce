/** A position in metres: x in the direction that the figure faces, y up from the floor. */
export interface Vector {
  x: number;
  y: number;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;
const BISECTION_STEP_COUNT = 30;

export function addVectors(first: Vector, second: Vector): Vector {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function getDistance(from: Vector, to: Vector): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Directions are in degrees from straight up: 90 is forward, 180 is down and -90 is backward. */
export function getDirectionDeg(from: Vector, to: Vector): number {
  return Math.atan2(to.x - from.x, to.y - from.y) / RADIANS_PER_DEGREE;
}

export function movePoint(from: Vector, distanceM: number, directionDeg: number): Vector {
  const radians = directionDeg * RADIANS_PER_DEGREE;
  return { x: from.x + distanceM * Math.sin(radians), y: from.y + distanceM * Math.cos(radians) };
}

/** Distance between the free ends of two bones whose joint has the inner angle `jointDeg`. */
export function getReach(firstLengthM: number, secondLengthM: number, jointDeg: number): number {
  const cosine = Math.cos(jointDeg * RADIANS_PER_DEGREE);
  return Math.sqrt(firstLengthM ** 2 + secondLengthM ** 2 - 2 * firstLengthM * secondLengthM * cosine);
}

/** Two-bone inverse kinematics. Of the two solutions, returns the one clockwise of the line `from`-`to`. */
export function solveJoint(from: Vector, fromLengthM: number, to: Vector, toLengthM: number): Vector {
  const reachM = getDistance(from, to);
  const cosine = (fromLengthM ** 2 + reachM ** 2 - toLengthM ** 2) / (2 * fromLengthM * reachM);
  const offsetDeg = Math.acos(cosine) / RADIANS_PER_DEGREE;
  return movePoint(from, fromLengthM, getDirectionDeg(from, to) + offsetDeg);
}

/** Finds the root of the increasing function `getError` in [`min`, `max`] by bisection. */
export function findRoot(getError: (value: number) => number, min: number, max: number): number {
  let lower = min;
  let upper = max;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middle = (lower + upper) / 2;
    if (getError(middle) < 0) lower = middle;
    else upper = middle;
  }
  return lower;
}

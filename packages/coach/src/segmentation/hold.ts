import { findMaximumBy, getMedian, scanToIndex, type IndexRange } from '../math/series';
import type { Body } from '../motion/body';
import { getSampleCount } from '../motion/resample';
import type { Movement } from '../movement';
import { satisfiesAll } from './metric';
import { createSegment, type Positions, type RepSegment } from './segment';
import type { Signal } from './signal';

const MIN_HOLD_MS = 2000;
/** Getting into and out of the position is further than this from its median progress. */
const MAX_SETTLED_DEVIATION = 0.15;

function findHoldPositions(progress: number[], { first, last }: IndexRange): Positions {
  const heldProgress = getMedian(progress.slice(first, last + 1));
  const isSettled = (value: number): boolean => Math.abs(value - heldProgress) <= MAX_SETTLED_DEVIATION;
  const start = scanToIndex(progress, first, last, isSettled);
  const end = scanToIndex(progress, last, start, isSettled);
  const turn = Math.round((start + end) / 2);
  return {
    restStart: start,
    start,
    outbound: start,
    arrival: start,
    turn,
    turnEnd: turn,
    departure: end,
    inbound: end,
    end,
    restEnd: end,
  };
}

/** The longest stretch in the hold's posture, or nothing. */
export function findHold(bodies: Body[], signal: Signal, movement: Movement): RepSegment[] {
  const candidates = signal.runs
    .map((run) => findHoldPositions(signal.progress, run))
    .filter(({ start, end }) => end - start >= getSampleCount(MIN_HOLD_MS))
    .map((positions) => createSegment(bodies, signal, positions, true))
    .filter((segment) => satisfiesAll(movement.requirements, segment));
  const longest = findMaximumBy(candidates, ({ positions }) => positions.end - positions.start);
  return longest ? [longest] : [];
}

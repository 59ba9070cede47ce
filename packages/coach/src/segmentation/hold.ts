import { findMaximumBy, findRuns, getMedian, type IndexRange } from '../math/series';
import type { Body } from '../motion/body';
import { getSampleCount } from '../motion/resample';
import type { Movement } from '../movement';
import { isWellTracked } from './candidates';
import { satisfiesAll } from './metric';
import { createSegment, type Positions, type RepSegment } from './segment';
import type { Signal } from './signal';

const MIN_HOLD_MS = 2000;
const MIN_SETTLED_MS = 400;
/** Getting into and out of the position is further than this from its median progress. */
const MAX_SETTLED_DEVIATION = 0.15;

function findHoldPositions(progress: number[], { first, last }: IndexRange): Positions {
  const values = progress.slice(first, last + 1);
  const heldProgress = getMedian(values);
  const settledRuns = findRuns(
    values.map((value) => Math.abs(value - heldProgress) <= MAX_SETTLED_DEVIATION),
    0,
  ).filter((run) => run.last - run.first >= getSampleCount(MIN_SETTLED_MS));
  const start = first + (settledRuns.at(0)?.first ?? 0);
  const end = first + (settledRuns.at(-1)?.last ?? values.length - 1);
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
    .filter((segment) => isWellTracked(segment, movement) && satisfiesAll(movement.requirements, segment));
  const longest = findMaximumBy(candidates, ({ positions }) => positions.end - positions.start);
  return longest ? [longest] : [];
}

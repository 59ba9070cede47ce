import { findMaximumBy, getItem, type IndexRange } from '../math/series';
import type { Body } from '../motion/body';
import { createViewContext } from '../motion/context';
import { getSampleCount } from '../motion/resample';
import type { Movement } from '../movement';
import { findCycles, type Cycle } from './cycles';
import { satisfiesAll } from './metric';
import { applyPositionRules, findBasePositions } from './positions';
import type { Positions, RepSegment } from './segment';
import type { Signal } from './signal';

const MIN_HOLD_MS = 2000;
const MIN_PEAK_PROGRESS = 0.22;
/** A cycle that is further than this fraction along at a run's edge was only partly seen. */
const MAX_EDGE_FRACTION = 0.45;

function createSegment(
  bodies: Body[],
  { progress, side }: Signal,
  positions: Positions,
  hasReturned: boolean,
): RepSegment {
  const context = createViewContext(bodies.slice(positions.restStart, positions.restEnd + 1));
  return { bodies, progress, positions, side, context, hasReturned };
}

function isNearStartPosition(progress: number[], cycle: Cycle, valley: number): boolean {
  const baseValue = Math.max(
    0,
    Math.min(getItem(progress, cycle.valleyBefore), getItem(progress, cycle.valleyAfter)),
  );
  return (
    getItem(progress, valley) - baseValue <= MAX_EDGE_FRACTION * (getItem(progress, cycle.peak) - baseValue)
  );
}

function findRunCandidates(
  bodies: Body[],
  signal: Signal,
  run: IndexRange,
  movement: Movement,
): RepSegment[] {
  const { progress } = signal;
  return findCycles(progress, run, movement.resetFraction).flatMap((cycle, order, cycles) => {
    const isStartSeen = order > 0 || isNearStartPosition(progress, cycle, cycle.valleyBefore);
    if (!isStartSeen || getItem(progress, cycle.peak) < MIN_PEAK_PROGRESS) return [];
    const hasReturned = order < cycles.length - 1 || isNearStartPosition(progress, cycle, cycle.valleyAfter);
    const positions = findBasePositions(progress, cycle, run, movement.maxRestMs);
    return [applyPositionRules(createSegment(bodies, signal, positions, hasReturned), movement.positions)];
  });
}

function createHoldCandidate(bodies: Body[], signal: Signal, { first, last }: IndexRange): RepSegment {
  const turn = Math.round((first + last) / 2);
  const positions = {
    restStart: first,
    start: first,
    outbound: first,
    arrival: first,
    turn,
    departure: last,
    inbound: last,
    end: last,
    restEnd: last,
  };
  return createSegment(bodies, signal, positions, true);
}

/** The longest stretch in the hold's posture. */
export function findHold(bodies: Body[], signal: Signal, movement: Movement): RepSegment[] {
  const candidates = signal.runs
    .filter(({ first, last }) => last - first >= getSampleCount(MIN_HOLD_MS))
    .map((run) => createHoldCandidate(bodies, signal, run))
    .filter((segment) => satisfiesAll(movement.requirements, segment));
  const longest = findMaximumBy(candidates, ({ positions }) => positions.end - positions.start);
  return longest ? [longest] : [];
}

/** Every cycle of the signal that could be a rep when seen on its own. */
export function findCandidates(bodies: Body[], signal: Signal, movement: Movement): RepSegment[] {
  return signal.runs
    .flatMap((run) => findRunCandidates(bodies, signal, run, movement))
    .filter((segment) => satisfiesAll(movement.requirements, segment));
}

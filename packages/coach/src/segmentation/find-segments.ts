import { clampValue } from '@formcoach/contract';
import { getItem } from '../math/series';
import type { Body } from '../motion/body';
import { createViewContext, detectView, type ViewContext } from '../motion/context';
import type { Movement } from '../movement';
import { findCandidates, meetsRequirements } from './candidates';
import { findHold } from './hold';
import { areRequiredLegsHidden, isWalking } from './leg-evidence';
import { getRepBodies, type RepSegment } from './segment';
import { filterByConsistency, isCopyOfNeighbor } from './set-consistency';
import { filterUnreturnedCycles } from './unreturned-cycles';
import { findOnWorkingSides } from './working-sides';

function findBoundary({ positions: earlier }: RepSegment, { positions: later }: RepSegment): number {
  return clampValue(Math.round((earlier.end + later.start) / 2), earlier.turn + 1, later.turn);
}

/** Alternating limbs and position rules can make neighbouring reps overlap. */
function removeOverlaps(segments: RepSegment[]): RepSegment[] {
  return segments.map((segment, order) => {
    const previous = segments[order - 1];
    const next = segments[order + 1];
    const start = Math.max(segment.positions.start, previous ? findBoundary(previous, segment) : 0);
    const end = Math.min(segment.positions.end, next ? findBoundary(segment, next) : Infinity);
    return { ...segment, positions: { ...segment.positions, start, end } };
  });
}

/** A moving camera or one bad pose can break a requirement, so a copy of an accepted rep passes too. */
function filterByRequirements(candidates: RepSegment[], movement: Movement): RepSegment[] {
  const accepted = candidates.filter((segment) => meetsRequirements(segment, movement));
  return candidates.filter((segment) => accepted.includes(segment) || isCopyOfNeighbor(segment, accepted));
}

function dropWalkingCycles(candidates: RepSegment[], { isStationary }: Movement): RepSegment[] {
  return isStationary ? candidates.filter((segment) => !isWalking(segment)) : candidates;
}

function findReps(bodies: Body[], movement: Movement, context: ViewContext): RepSegment[] {
  const candidates = findOnWorkingSides(bodies, movement, context, (signal) =>
    filterByRequirements(findCandidates(bodies, signal, movement), movement),
  );
  const segments = filterByConsistency(
    filterUnreturnedCycles(dropWalkingCycles(candidates, movement), movement),
  );
  return areRequiredLegsHidden(segments, movement) ? [] : segments;
}

/** The set's reps in time order, not yet judged. */
export function findSegments(bodies: Body[], movement: Movement): RepSegment[] {
  const clipContext = createViewContext(bodies);
  if (movement.kind === 'hold')
    return findOnWorkingSides(bodies, movement, clipContext, (signal) => findHold(bodies, signal, movement));

  // A walk-in shows the athlete from another side and distance, so a second pass calibrates on the set alone.
  const roughSegments = findReps(bodies, movement, clipContext);
  if (roughSegments.length === 0) return [];
  const setBodies = bodies.slice(
    getItem(roughSegments, 0).positions.restStart,
    getItem(roughSegments, -1).positions.restEnd + 1,
  );
  const view = detectView(getRepBodies(roughSegments));
  const isCalibrated = setBodies.length === bodies.length && view === clipContext.view;
  return removeOverlaps(
    isCalibrated ? roughSegments : findReps(bodies, movement, { ...createViewContext(setBodies), view }),
  );
}

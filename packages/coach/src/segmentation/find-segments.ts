import { clampValue } from '../math/geometry';
import type { Body } from '../motion/body';
import type { Movement } from '../movement';
import { findCandidates, findHold } from './candidates';
import type { RepSegment } from './segment';
import { filterByConsistency } from './set-consistency';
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

/** The set's reps in time order, not yet judged. */
export function findSegments(bodies: Body[], movement: Movement): RepSegment[] {
  if (movement.kind === 'hold')
    return findOnWorkingSides(bodies, movement, (signal) => findHold(bodies, signal, movement));
  const candidates = findOnWorkingSides(bodies, movement, (signal) =>
    findCandidates(bodies, signal, movement),
  );
  return removeOverlaps(filterByConsistency(filterUnreturnedCycles(candidates, movement)));
}

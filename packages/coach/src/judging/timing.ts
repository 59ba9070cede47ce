import { clampValue, type Rep } from '@formcoach/contract';
import { sum } from 'simple-statistics';
import { getItem } from '../math/series';
import { SAMPLE_RATE_HZ, getSampleTimeMs } from '../motion/resample';
import type { Movement, PhaseRule } from '../movement';
import { MAX_TURNAROUND_MS } from '../segmentation/positions';
import { getWindowRange, type RepSegment } from '../segmentation/segment';

export type RepTiming = Pick<
  Rep,
  'startMs' | 'endMs' | 'turnMs' | 'phases' | 'eccentricSec' | 'concentricSec'
>;

interface TimedPhase extends Pick<PhaseRule, 'name' | 'action'> {
  startMs: number;
  endMs: number;
}

/** Splits the turnaround of a continuous rep between the phases on either side. */
function mergeTurnarounds(phases: TimedPhase[]): TimedPhase[] {
  const isTurnaround = (phase: TimedPhase): boolean =>
    phase.action === 'isometric' && phase.endMs - phase.startMs < MAX_TURNAROUND_MS;
  const getBoundaryMs = (neighbor: TimedPhase | undefined, ownMs: number): number =>
    neighbor && isTurnaround(neighbor) ? Math.round((neighbor.startMs + neighbor.endMs) / 2) : ownMs;
  return phases
    .map((phase, index) => ({
      ...phase,
      startMs: getBoundaryMs(phases[index - 1], phase.startMs),
      endMs: getBoundaryMs(phases[index + 1], phase.endMs),
    }))
    .filter((phase) => !isTurnaround(phase) && phase.endMs > phase.startMs);
}

export function getRepTiming(segment: RepSegment, movement: Movement): RepTiming {
  const { start, turn, end } = segment.positions;
  // A neighbouring rep or a position rule can move the rep's bounds past its other positions.
  const getClampedTimeMs = (index: number): number => getSampleTimeMs(clampValue(index, start, end));
  const phases = mergeTurnarounds(
    movement.phases.map(({ name, action, window }) => {
      const { first, last } = getWindowRange(segment, window);
      return { name, action, startMs: getClampedTimeMs(first), endMs: getClampedTimeMs(last) };
    }),
  );
  const getActionSec = (action: PhaseRule['action']): number =>
    Math.round(
      sum(phases.filter((phase) => phase.action === action).map(({ startMs, endMs }) => endMs - startMs)) /
        10,
    ) / 100;
  return {
    startMs: getSampleTimeMs(start),
    endMs: getSampleTimeMs(end),
    // An edit is keyed by `turnMs`, and matches only a time before `endMs`.
    turnMs: getClampedTimeMs(Math.min(turn, end - 1)),
    phases: phases.map(({ name, startMs, endMs }) => ({ name, startMs, endMs })),
    eccentricSec: getActionSec('eccentric'),
    concentricSec: getActionSec('concentric'),
  };
}

/** Mean speed of the concentric phases, in progress per second; for cyclic work, cycles per second. */
export function getConcentricSpeed(segment: RepSegment, movement: Movement): number {
  if (movement.kind === 'cyclic')
    return SAMPLE_RATE_HZ / Math.max(1, segment.positions.end - segment.positions.start);
  const ranges = movement.phases
    .filter(({ action }) => action === 'concentric')
    .map(({ window }) => getWindowRange(segment, window));
  const distance = sum(
    ranges.map(({ first, last }) =>
      Math.abs(getItem(segment.progress, last) - getItem(segment.progress, first)),
    ),
  );
  return (distance * SAMPLE_RATE_HZ) / Math.max(1, sum(ranges.map(({ first, last }) => last - first)));
}

/** The rep's duration without its pauses. */
export function getMovingSec({
  eccentricSec,
  concentricSec,
}: Pick<Rep, 'eccentricSec' | 'concentricSec'>): number {
  return eccentricSec + concentricSec;
}

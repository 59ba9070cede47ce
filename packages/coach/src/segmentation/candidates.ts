import { getItem, getQuantile, type IndexRange } from '../math/series';
import { MIN_CONFIDENCE, type Body } from '../motion/body';
import { getSampleCount } from '../motion/resample';
import type { Movement, Position } from '../movement';
import { findCycles, type Cycle } from './cycles';
import { satisfiesAll } from './metric';
import { applyPositionRules, findBasePositions } from './positions';
import { createSegment, getAmplitude, getPeakProgress, getRepBodies, type RepSegment } from './segment';
import { getSignalConfidence, type Signal } from './signal';

const MIN_PEAK_PROGRESS = 0.22;
const MIN_FULL_PEAK_PROGRESS = 0.65;
/** A cycle that is further than this fraction along at a run's edge was only partly seen. */
const MAX_EDGE_FRACTION = 0.45;
/** The same at the clip's edge, where a standard is judged at that end of the rep. */
const MAX_JUDGED_EDGE_FRACTION = 0.2;
const CLIP_EDGE_MS = 200;
/** For a cycle of full amplitude; anything quicker is a tracking glitch. */
const MIN_DURATION_MS = { repetition: 450, cyclic: 150, hold: 0 };
const CONFIDENCE_QUANTILE = 0.6;
const MIN_SIGNAL_CONFIDENCE = 0.28;
/** In a close-up the model invents limbs with moderate confidence. */
const MIN_CLOSE_UP_SIGNAL_CONFIDENCE = 0.45;

function isJudgedAt({ standards }: Movement, position: Position): boolean {
  return standards.some(({ criteria }) => criteria[0].metric.window.includes(position));
}

/** Whether the outer end of a run's first or last cycle is close enough to the start position. */
function isEndSeen(
  progress: number[],
  cycle: Cycle,
  end: 'restStart' | 'restEnd',
  movement: Movement,
): boolean {
  const valley = end === 'restStart' ? cycle.valleyBefore : cycle.valleyAfter;
  const isAtClipEdge = Math.min(valley, progress.length - 1 - valley) <= getSampleCount(CLIP_EDGE_MS);
  const maxFraction =
    isAtClipEdge && isJudgedAt(movement, end) ? MAX_JUDGED_EDGE_FRACTION : MAX_EDGE_FRACTION;
  const baseValue = Math.max(
    0,
    Math.min(getItem(progress, cycle.valleyBefore), getItem(progress, cycle.valleyAfter)),
  );
  return getItem(progress, valley) - baseValue <= maxFraction * (getItem(progress, cycle.peak) - baseValue);
}

function findRunCandidates(
  bodies: Body[],
  signal: Signal,
  run: IndexRange,
  movement: Movement,
): RepSegment[] {
  const { progress } = signal;
  return findCycles(progress, run, movement.resetFraction).flatMap((cycle, order, cycles) => {
    const isStartSeen = order > 0 || isEndSeen(progress, cycle, 'restStart', movement);
    if (!isStartSeen || getItem(progress, cycle.peak) < MIN_PEAK_PROGRESS) return [];
    const hasReturned = order < cycles.length - 1 || isEndSeen(progress, cycle, 'restEnd', movement);
    const positions = findBasePositions(progress, cycle, run, movement.maxRestMs);
    return [applyPositionRules(createSegment(bodies, signal, positions, hasReturned), movement.positions)];
  });
}

export function isWellTracked(segment: RepSegment, movement: Movement): boolean {
  const repBodies = getRepBodies([segment]);
  const confidence = getQuantile(
    repBodies.map((body) => getSignalConfidence(body, movement, segment.side)),
    CONFIDENCE_QUANTILE,
  );
  const areHipsVisible =
    getQuantile(
      repBodies.map(({ center }) => center.hip.confidence),
      CONFIDENCE_QUANTILE,
    ) >= MIN_CONFIDENCE;
  const minSampleCount = Math.min(1, getAmplitude(segment)) * getSampleCount(MIN_DURATION_MS[movement.kind]);
  return (
    repBodies.length >= minSampleCount &&
    confidence >= (areHipsVisible ? MIN_SIGNAL_CONFIDENCE : MIN_CLOSE_UP_SIGNAL_CONFIDENCE)
  );
}

export function meetsRequirements(
  segment: RepSegment,
  { requirements, partialRequirements }: Movement,
): boolean {
  const isFull = getPeakProgress(segment) >= MIN_FULL_PEAK_PROGRESS;
  return satisfiesAll(requirements, segment) && (isFull || satisfiesAll(partialRequirements, segment));
}

/** Every well-tracked cycle of the signal whose start was seen. */
export function findCandidates(bodies: Body[], signal: Signal, movement: Movement): RepSegment[] {
  return signal.runs
    .flatMap((run) => findRunCandidates(bodies, signal, run, movement))
    .filter((segment) => isWellTracked(segment, movement));
}

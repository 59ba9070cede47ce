import { interpolateValue } from '@formcoach/contract';
import { getItem, scanToIndex, type IndexRange } from '../math/series';
import { getSampleCount } from '../motion/resample';
import type { PositionRule } from '../movement';
import type { Cycle } from './cycles';
import { isWithinBounds, readMetric, readSamples } from './metric';
import { getWindowRange, type Positions, type RepSegment } from './segment';

/** Within this fraction of either end of its range, the athlete counts as being at that end. */
const END_ZONE_FRACTION = 0.06;
const MIN_SETTLE_MS = 600;
/** A slower slope may be slow motion, which stretches the rests in proportion. */
const MAX_REAL_TIME_SLOPE_MS = 1500;
/** A longer stay at the far position is a pause. */
export const MAX_TURNAROUND_MS = 600;

interface Slope {
  top: number;
  middle: number;
  base: number;
  restLimit: number;
}

/** Walks from `peak` towards `valley`. The base level is local, so a long rest or set-up stays outside the rep. */
function findSlope(
  progress: number[],
  peak: number,
  valley: number,
  runLimit: number,
  maxRestMs: number,
): Slope {
  const step = Math.sign(runLimit - peak);
  const advance = (from: number, count: number, limit: number): number =>
    from + step * Math.min(count, Math.abs(limit - from));
  const peakValue = getItem(progress, peak);
  const middleValue = interpolateValue(Math.max(getItem(progress, valley), -0.2), peakValue, 0.5);
  const middle = scanToIndex(progress, peak, valley, (value) => value <= middleValue);
  const top = scanToIndex(
    progress,
    middle,
    peak,
    (value) => value >= interpolateValue(peakValue, middleValue, 2 * END_ZONE_FRACTION),
  );

  const settled = advance(
    middle,
    Math.max(getSampleCount(MIN_SETTLE_MS), 2 * Math.abs(middle - top)),
    valley,
  );
  const baseValue = Math.min(...progress.slice(Math.min(middle, settled), Math.max(middle, settled) + 1));
  const base = scanToIndex(
    progress,
    middle,
    settled,
    (value) => value <= interpolateValue(baseValue, peakValue, END_ZONE_FRACTION),
  );
  const slowdown = Math.max(1, Math.abs(top - base) / getSampleCount(MAX_REAL_TIME_SLOPE_MS));
  const restLimit = scanToIndex(
    progress,
    base,
    advance(base, getSampleCount(maxRestMs * slowdown), runLimit),
    (value) => value > interpolateValue(baseValue, peakValue, 0.3),
  );
  return { top, middle, base, restLimit };
}

export function findBasePositions(
  progress: number[],
  cycle: Cycle,
  run: IndexRange,
  maxRestMs: number,
): Positions {
  const before = findSlope(progress, cycle.peak, cycle.valleyBefore, run.first, maxRestMs);
  const after = findSlope(progress, cycle.peak, cycle.valleyAfter, run.last, maxRestMs);
  // The peak itself lands anywhere on a plateau, so the turn is placed from the plateau's edges.
  const settleCount = Math.min(
    Math.floor((after.top - before.top) / 2),
    getSampleCount(MAX_TURNAROUND_MS / 2),
  );
  return {
    restStart: before.restLimit,
    start: before.base,
    outbound: before.middle,
    arrival: before.top,
    turn: before.top + settleCount,
    turnEnd: after.top - settleCount,
    departure: after.top,
    inbound: after.middle,
    end: after.base,
    restEnd: after.restLimit,
  };
}

function locatePosition({ metric, pick, match }: PositionRule, segment: RepSegment): number {
  const reading = readMetric(metric, segment);
  if (!reading) return getWindowRange(segment, metric.window)[pick];
  const bounds =
    typeof match === 'number' ? { min: reading.value - match, max: reading.value + match } : match;
  const matches = readSamples(metric, segment).filter(({ value }) => isWithinBounds(value, bounds));
  return (matches.at(pick === 'first' ? 0 : -1) ?? reading).index;
}

export function applyPositionRules(segment: RepSegment, rules: PositionRule[]): RepSegment {
  const positions = { ...segment.positions };
  for (const rule of rules) {
    positions[rule.position] = locatePosition(rule, { ...segment, positions });
    if (rule.position === 'turn') positions.turnEnd = positions.turn;
  }
  return { ...segment, positions };
}

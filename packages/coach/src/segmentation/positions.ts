import { interpolateValue } from '../math/geometry';
import { getItem, scanToIndex, type IndexRange } from '../math/series';
import { getSampleCount } from '../motion/resample';
import type { PositionRule } from '../movement';
import type { Cycle } from './cycles';
import { isWithinBounds, readMetric, readSamples } from './metric';
import { getWindowRange, type Positions, type RepSegment } from './segment';

/** Within this fraction of either end of its range, the athlete counts as being at that end. */
const END_ZONE_FRACTION = 0.06;
const MIN_SETTLE_MS = 600;
const MAX_REST_MS = 1200;

interface Slope {
  top: number;
  middle: number;
  base: number;
  restLimit: number;
}

/** Walks from `peak` towards `valley`. The base level is local, so a long rest or set-up stays outside the rep. */
function findSlope(progress: number[], peak: number, valley: number, runLimit: number): Slope {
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
  const restLimit = scanToIndex(
    progress,
    base,
    advance(base, getSampleCount(MAX_REST_MS), runLimit),
    (value) => value > interpolateValue(baseValue, peakValue, 0.3),
  );
  return { top, middle, base, restLimit };
}

export function findBasePositions(progress: number[], cycle: Cycle, run: IndexRange): Positions {
  const before = findSlope(progress, cycle.peak, cycle.valleyBefore, run.first);
  const after = findSlope(progress, cycle.peak, cycle.valleyAfter, run.last);
  return {
    restStart: before.restLimit,
    start: before.base,
    outbound: before.middle,
    arrival: before.top,
    turn: cycle.peak,
    departure: after.top,
    inbound: after.middle,
    end: after.base,
    restEnd: after.restLimit,
  };
}

function locatePosition({ metric, bounds }: PositionRule, segment: RepSegment): number {
  const firstMatch =
    bounds && readSamples(metric, segment).find(({ value }) => isWithinBounds(value, bounds));
  return (firstMatch ?? readMetric(metric, segment))?.index ?? getWindowRange(segment, metric.window).last;
}

export function applyPositionRules(segment: RepSegment, rules: PositionRule[] = []): RepSegment {
  return rules.reduce(
    (current, rule) => ({
      ...current,
      positions: { ...current.positions, [rule.position]: locatePosition(rule, current) },
    }),
    segment,
  );
}

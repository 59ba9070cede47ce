import { clampValue, type CheckResult, type StandardCheck, type Verdict } from '@formcoach/contract';
import { getItem } from '../math/series';
import { getMeasureValue } from '../measures/measure';
import type { Movement, RangeRule } from '../movement';
import { readMetric, satisfiesAll } from '../segmentation/metric';
import { getPeakProgress, type RepSegment } from '../segmentation/segment';

export const MIN_COMPLETED_RANGE = 0.7;

/** The standard may have been judged by another measure than the range; the two must not contradict. */
const RANGE_BOUNDS_BY_RESULT: Record<CheckResult, [min: number, max: number]> = {
  met: [1, Infinity],
  close: [0.85, 1.1],
  missed: [0, 0.95],
  unseen: [0, Infinity],
};

function measureRange(segment: RepSegment, { metric, start, target, addend }: RangeRule): number {
  const reading = readMetric(metric, segment);
  if (!reading) return getPeakProgress(segment);
  const offset = addend
    ? getMeasureValue(addend, getItem(segment.bodies, reading.index), segment.side, segment.context)
    : 0;
  return (reading.value + offset - start) / (target + offset - start);
}

export function getRangeMetric(segment: RepSegment, range: RangeRule, checks: StandardCheck[]): number {
  const result = checks.find(({ standard }) => standard === range.standardId)?.result;
  // A view that cannot show the standard distorts its angle too, so the signal may overrule that angle.
  const fraction = Math.max(
    measureRange(segment, range),
    result === 'unseen' ? Math.min(1, getPeakProgress(segment)) : 0,
  );
  return Number(clampValue(fraction, ...RANGE_BOUNDS_BY_RESULT[result ?? 'unseen']).toFixed(2));
}

function isFinished(segment: RepSegment, movement: Movement): boolean {
  const isStuck = !segment.hasReturned && movement.unreturnedCycle === 'attempt';
  return !isStuck && satisfiesAll(movement.completion, segment);
}

export function decideVerdict(
  segment: RepSegment,
  movement: Movement,
  rangeMetric: number,
  checks: StandardCheck[],
): Verdict {
  const isShort = movement.kind !== 'hold' && rangeMetric < MIN_COMPLETED_RANGE;
  if (isShort || !isFinished(segment, movement)) return 'attempt';
  return checks.some(({ result }) => result === 'missed') ? 'no_rep' : 'valid';
}

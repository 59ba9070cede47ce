import { findMaximumBy, getItem, getMedian, getQuantile, getRisesFromMinimum } from '../math/series';
import { getMeasureConfidence, getMeasureValue } from '../measures/measure';
import { MIN_CONFIDENCE } from '../motion/body';
import type { Bounds, Metric, MetricRule, Statistic } from '../movement';
import { getWindowRange, type RepSegment } from './segment';

/** A value and the index of the sample that decides it. */
export interface Reading {
  value: number;
  index: number;
}

const MIN_VISIBLE_FRACTION = 0.3;
const MAX_UNCLEAR_FRACTION = 0.2;

export function isWithinBounds(value: number, { min = -Infinity, max = Infinity }: Bounds): boolean {
  return value >= min && value <= max;
}

function findExtreme(samples: Reading[], direction: number): Reading {
  return samples.reduce((best, sample) =>
    direction * sample.value > direction * best.value ? sample : best,
  );
}

function findLargestMove(samples: Reading[], direction: number): Reading {
  const moves = getRisesFromMinimum(samples.map(({ value }) => direction * value));
  const value = Math.max(...moves);
  return { value, index: getItem(samples, moves.indexOf(value)).index };
}

function findMedianSample(samples: Reading[]): Reading {
  const median = getMedian(samples.map(({ value }) => value));
  return findMaximumBy(samples, ({ value }) => -Math.abs(value - median)) ?? getItem(samples, 0);
}

const STATISTICS: Record<Statistic, (samples: Reading[]) => Reading> = {
  max: (samples) => findExtreme(samples, 1),
  min: (samples) => findExtreme(samples, -1),
  median: findMedianSample,
  rise: (samples) => findLargestMove(samples, 1),
  fall: (samples) => findLargestMove(samples, -1),
  spread: (samples) => findExtreme([findLargestMove(samples, 1), findLargestMove(samples, -1)], 1),
  change: (samples) => ({
    ...getItem(samples, -1),
    value: getItem(samples, -1).value - getItem(samples, 0).value,
  }),
};

/** The measure at each sample of the window that shows its joints; empty if too few do. */
export function readSamples({ measure, window }: Metric, segment: RepSegment): Reading[] {
  const { first, last } = getWindowRange(segment, window);
  const bodies = segment.bodies.slice(first, last + 1);
  const samples = bodies.flatMap((body, offset) => {
    if (getMeasureConfidence(measure, body, segment.side) < MIN_CONFIDENCE) return [];
    const value = getMeasureValue(measure, body, segment.side, segment.context);
    return Number.isFinite(value) ? [{ value, index: first + offset }] : [];
  });
  return samples.length >= MIN_VISIBLE_FRACTION * bodies.length ? samples : [];
}

/** Undefined if the joints were not visible. */
export function readMetric(metric: Metric, segment: RepSegment): Reading | undefined {
  const samples = readSamples(metric, segment);
  return samples.length === 0 ? undefined : STATISTICS[metric.statistic](samples);
}

/** A metric that cannot be read satisfies its bounds: doubt goes to the athlete. */
export function satisfiesAll(rules: MetricRule[], segment: RepSegment): boolean {
  return rules.every((rule) => {
    const reading = readMetric(rule.metric, segment);
    return !reading || isWithinBounds(reading.value, rule);
  });
}

/** The confidence that the measure's joints have for most of the window. */
export function getWindowConfidence({ measure, window }: Metric, segment: RepSegment): number {
  const { first, last } = getWindowRange(segment, window);
  const confidences = segment.bodies
    .slice(first, last + 1)
    .map((body) => getMeasureConfidence(measure, body, segment.side));
  return getQuantile(confidences, MAX_UNCLEAR_FRACTION);
}

import {
  clampValue,
  type CameraView,
  type CheckResult,
  type Measurement,
  type ProofShape,
} from '@formcoach/contract';
import { formatFinding } from '../feedback/format';
import { getItem, getQuantile } from '../math/series';
import { getMeasureShapes, type Shape } from '../measures/measure';
import { convertToPoint } from '../motion/body';
import { getSampleTimeMs } from '../motion/resample';
import type { Check, Criterion, Metric, Statistic } from '../movement';
import { getWindowConfidence, readMetric, satisfiesAll, type Reading } from '../segmentation/metric';
import type { RepSegment } from '../segmentation/segment';

/** The set around the rep being judged. */
export interface SetContext {
  segments: RepSegment[];
  aspectRatio: number;
}

export interface CheckOutcome {
  check: Check;
  measurement: Measurement;
}

const BEST_REPS_QUANTILE = 0.75;
const MAX_TIGHTENING_TOLERANCES = 2.5;
const MIN_CLEAR_CONFIDENCE = 0.27;
/** The jitter of a half-hidden joint only ever adds to these statistics, so they need more confidence. */
const VARIATION_STATISTICS: Statistic[] = ['spread', 'rise', 'fall'];
const MIN_CLEAR_VARIATION_CONFIDENCE = 0.35;

const VIEW_ADVICE: Record<CameraView, string> = {
  side: 'Film from the side',
  oblique: 'Film from about 45° to the front',
  front: 'Film from the front',
};

function isViewSupported({ views }: Criterion, segment: RepSegment): boolean {
  return !views || views.includes(segment.context.view);
}

function isClearlyVisible(metric: Metric, segment: RepSegment): boolean {
  const minConfidence = VARIATION_STATISTICS.includes(metric.statistic)
    ? MIN_CLEAR_VARIATION_CONFIDENCE
    : MIN_CLEAR_CONFIDENCE;
  return getWindowConfidence(metric, segment) >= minConfidence;
}

/** Positive when the requirement is met. */
export function getMargin({
  comparison,
  measured,
  required,
}: Pick<Measurement, 'comparison' | 'measured' | 'required'>): number {
  if (measured === null) return 0;
  return comparison === 'at_least' ? measured - required : required - measured;
}

function classifyMargin(margin: number, tolerance: number): CheckResult {
  if (margin < -tolerance) return 'missed';
  return margin < tolerance / 3 ? 'close' : 'met';
}

function convertShape(shape: Shape, aspectRatio: number): ProofShape {
  const endpoints = {
    from: convertToPoint(shape.from, aspectRatio),
    to: convertToPoint(shape.to, aspectRatio),
  };
  return shape.kind === 'line'
    ? { ...shape, ...endpoints }
    : { ...shape, ...endpoints, vertex: convertToPoint(shape.vertex, aspectRatio) };
}

function createUnseenMeasurement(check: Check, segment: RepSegment): Measurement {
  const [criterion] = check.criteria;
  const { joints, unit } = criterion.metric.measure;
  const jointList = joints
    .map((name) => (name === 'nose' || name === 'ear' ? 'head' : `${name}s`))
    .join(', ')
    .replace(/, (?=\w+$)/, ' and ');
  const advice = isViewSupported(criterion, segment)
    ? `Keep your ${jointList} in clear view`
    : VIEW_ADVICE[criterion.views?.[0] ?? 'side'];
  return {
    label: check.label,
    result: 'unseen',
    measured: null,
    comparison: criterion.comparison,
    required: criterion.limit,
    unit,
    atMs: getSampleTimeMs(segment.positions.turn),
    summary: `${check.label}: not checked. ${advice} to show it.`,
    proof: [],
  };
}

function getSummaryTemplate(check: Check, result: CheckResult): string {
  if (result === 'missed') return `You ${check.missed.finding}.`;
  if (result === 'close')
    return 'Close call: too near the limit for the video to settle, so it goes your way.';
  return `You ${check.met.finding}.`;
}

function createMeasurement(
  check: Check,
  criterion: Criterion,
  reading: Reading,
  segment: RepSegment,
  aspectRatio: number,
): Measurement {
  const { measure } = criterion.metric;
  const decimalCount = measure.unit === 'sec' ? 2 : 0;
  const measured = Number(reading.value.toFixed(decimalCount)) || 0;
  const required = Number(criterion.limit.toFixed(decimalCount));
  const { comparison } = criterion;
  const result = classifyMargin(getMargin({ comparison, measured, required }), criterion.tolerance);
  const body = getItem(segment.bodies, reading.index);
  return {
    label: check.label,
    result,
    measured,
    comparison,
    required,
    unit: measure.unit,
    atMs: body.timeMs,
    summary: formatFinding(getSummaryTemplate(check, result), [measured], required, measure.unit),
    proof: getMeasureShapes(measure, body, segment.side, segment.context).map((shape) =>
      convertShape(shape, aspectRatio),
    ),
  };
}

/** The criterion's limit, tightened by `allowanceFromBest`. It is never loosened. */
function getSetLimit(
  { limit, comparison, tolerance, allowanceFromBest }: Criterion,
  values: number[],
): number {
  if (allowanceFromBest === undefined || values.length < 2) return limit;
  const direction = comparison === 'at_least' ? 1 : -1;
  const margins = values.map((value) => direction * (value - limit)).sort((first, second) => second - first);
  // The single best reading may be noise, so a second rep must confirm it.
  const bestMargin = Math.min(getItem(margins, 1), getQuantile(margins, BEST_REPS_QUANTILE));
  return (
    limit + direction * clampValue(bestMargin - allowanceFromBest, 0, MAX_TIGHTENING_TOLERANCES * tolerance)
  );
}

function readCriterion(
  criterion: Criterion,
  segments: RepSegment[],
): { criterion: Criterion; readings: (Reading | undefined)[] } {
  const readings = segments.map((segment) =>
    isViewSupported(criterion, segment) ? readMetric(criterion.metric, segment) : undefined,
  );
  const values = readings.flatMap((reading) => (reading ? [reading.value] : []));
  return { criterion: { ...criterion, limit: getSetLimit(criterion, values) }, readings };
}

/** Decided for the whole set, so that its reps all have the same checks. */
export function isCheckApplicable({ precondition, isBilateral }: Check, { segments }: SetContext): boolean {
  if (isBilateral && segments.some(({ isSingleLimb }) => isSingleLimb)) return false;
  if (!precondition) return true;
  return 2 * segments.filter((segment) => satisfiesAll([precondition], segment)).length >= segments.length;
}

/** One measurement per segment. */
export function runCheck(check: Check, { segments, aspectRatio }: SetContext): Measurement[] {
  const alternatives = check.criteria.map((criterion) => readCriterion(criterion, segments));
  return segments.map((segment, order) => {
    for (const { criterion, readings } of alternatives) {
      const reading = readings[order];
      if (!reading) continue;
      const measurement = createMeasurement(check, criterion, reading, segment, aspectRatio);
      // The athlete may have met the limit while the joints were hidden.
      if (measurement.result !== 'missed' || isClearlyVisible(criterion.metric, segment)) return measurement;
    }
    return createUnseenMeasurement(check, segment);
  });
}

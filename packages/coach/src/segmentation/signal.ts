import { clampValue, interpolateValue, type CameraView } from '@formcoach/contract';
import { findRuns, getItem, smoothSeries, type IndexRange } from '../math/series';
import { getMeasureConfidence, getMeasureValue, type WorkingSide } from '../measures/measure';
import { MIN_CONFIDENCE, type Body } from '../motion/body';
import type { ViewContext } from '../motion/context';
import { findBrackets, getSampleCount } from '../motion/resample';
import type { Movement, SignalTerm } from '../movement';
import { isWithinBounds } from './metric';

export interface Signal {
  side: WorkingSide;
  view: CameraView;
  progress: number[];
  /** The stretches in which the athlete is visible and in the movement's posture. */
  runs: IndexRange[];
}

const SMOOTHING_SIGMA_SAMPLES = 1;
const MIN_PROGRESS = -0.5;
const MAX_OCCLUSION_MS = { repetition: 2000, cyclic: 1000, hold: 6000 };
const MAX_POSTURE_BREAK_MS = { repetition: 500, cyclic: 500, hold: 1200 };

function getTermProgress(
  { measure, start, target, baselineRadiusMs = 0 }: SignalTerm,
  bodies: Body[],
  side: WorkingSide,
  context: ViewContext,
): number[] {
  const values = bodies.map((body) => getMeasureValue(measure, body, side, context));
  const radius = getSampleCount(baselineRadiusMs);
  return values.map((value, index) => {
    const baseline =
      radius > 0 ? Math.min(...values.slice(Math.max(0, index - radius), index + radius + 1)) : 0;
    return (value - baseline - start) / (target - start);
  });
}

function getTermWeight({ measure }: SignalTerm, body: Body, side: WorkingSide): number {
  return Math.max(0, getMeasureConfidence(measure, body, side) - MIN_CONFIDENCE);
}

export function getSignalConfidence(body: Body, { signal }: Movement, side: WorkingSide): number {
  return Math.max(...signal.map(({ measure }) => getMeasureConfidence(measure, body, side)));
}

export function isSignalVisible(body: Body, movement: Movement, side: WorkingSide): boolean {
  return getSignalConfidence(body, movement, side) > MIN_CONFIDENCE;
}

/** Interpolated across samples that show no term. */
function getProgress(bodies: Body[], movement: Movement, side: WorkingSide, context: ViewContext): number[] {
  const terms = movement.signal.map((term) => ({
    term,
    values: getTermProgress(term, bodies, side, context),
  }));
  const visibleSamples = bodies.flatMap((body, index) => {
    let weightedSum = 0;
    let weightSum = 0;
    for (const { term, values } of terms) {
      const weight = getTermWeight(term, body, side);
      weightedSum += weight * getItem(values, index);
      weightSum += weight;
    }
    return weightSum > 0 ? [{ timeMs: body.timeMs, value: weightedSum / weightSum }] : [];
  });
  if (visibleSamples.length === 0) return bodies.map(() => 0);
  const values = findBrackets(visibleSamples, bodies.length).map(({ before, after, fraction }) =>
    interpolateValue(before.value, after.value, fraction),
  );
  return smoothSeries(values, SMOOTHING_SIGMA_SAMPLES).map((value) =>
    clampValue(value, MIN_PROGRESS, movement.maxProgress),
  );
}

function isInPosture(body: Body, { posture }: Movement, side: WorkingSide, context: ViewContext): boolean {
  return posture.every(
    (rule) =>
      getMeasureConfidence(rule.measure, body, side) < MIN_CONFIDENCE ||
      isWithinBounds(getMeasureValue(rule.measure, body, side, context), rule),
  );
}

export function createSignal(
  bodies: Body[],
  movement: Movement,
  side: WorkingSide,
  context: ViewContext,
): Signal {
  const visibility = bodies.map((body) => isSignalVisible(body, movement, side));
  const postureRuns = findRuns(
    bodies.map((body) => isInPosture(body, movement, side, context)),
    getSampleCount(MAX_POSTURE_BREAK_MS[movement.kind]),
  );
  const runs = postureRuns.flatMap(({ first, last }) =>
    findRuns(visibility.slice(first, last + 1), getSampleCount(MAX_OCCLUSION_MS[movement.kind])).map(
      (run) => ({ first: first + run.first, last: first + run.last }),
    ),
  );
  return { side, view: context.view, progress: getProgress(bodies, movement, side, context), runs };
}

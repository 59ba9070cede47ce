import type { Rep, TimedPoint, Verdict } from '@formcoach/contract';
import { UNFINISHED_REP_CUE } from '../feedback/verdict-items';
import { getItem } from '../math/series';
import { convertToPoint } from '../motion/body';
import { getSampleTimeMs } from '../motion/resample';
import type { Check, Movement } from '../movement';
import { getRepBodies, type RepSegment } from '../segmentation/segment';
import { isCheckApplicable, runCheck, type CheckOutcome, type SetContext } from './run-check';
import { calculateScore } from './score';
import { calculateScoreParts } from './score-parts';
import { getConcentricSpeed, getRepTiming } from './timing';
import { decideVerdict, getRangeMetric } from './verdict';

const MIN_BAR_PATH_COVERAGE = 0.85;
/** Every second sample: 15 points a second are enough to draw. */
const DRAWING_STRIDE = 2;

function getSignal({ progress, positions: { start, end } }: RepSegment): Rep['signal'] {
  return progress
    .slice(start, end + 1)
    .map((value, offset) => ({ ms: getSampleTimeMs(start + offset), value: Number(value.toFixed(3)) || 0 }))
    .filter((_, offset) => offset % DRAWING_STRIDE === 0 || start + offset === end);
}

/** The path ends with the last phase, because the rep of an Olympic lift goes on while the bar is dropped. */
function getBarPath(segment: RepSegment, phases: Rep['phases'], aspectRatio: number): TimedPoint[] | null {
  const endMs = phases.at(-1)?.endMs ?? Infinity;
  const repBodies = getRepBodies([segment]).filter(({ timeMs }) => timeMs <= endMs);
  const points = repBodies.flatMap(({ plate, timeMs }) =>
    plate ? [{ ms: timeMs, ...convertToPoint(plate, aspectRatio) }] : [],
  );
  return points.length >= MIN_BAR_PATH_COVERAGE * repBodies.length ? points : null;
}

/** Per rep, the outcome of each check that applies to the set. */
function runChecks(checks: Check[], set: SetContext): CheckOutcome[][] {
  const results = checks
    .filter((check) => isCheckApplicable(check, set))
    .map((check) => ({ check, measurements: runCheck(check, set) }));
  return set.segments.map((_, order) =>
    results.map(({ check, measurements }) => ({ check, measurement: getItem(measurements, order) })),
  );
}

/** Fault windows assume a whole rep, and durations also assume its full range. */
function isFaultApplicable({ measurement }: CheckOutcome, segment: RepSegment, verdict: Verdict): boolean {
  if (verdict === 'attempt' || measurement.result === 'unseen') return false;
  return measurement.unit !== 'sec' || (verdict === 'valid' && segment.hasReturned);
}

/** What to fix, standards first; for a clean rep, what to keep. */
function getRepCues(outcomes: CheckOutcome[], verdict: Verdict): string[] {
  const corrections = outcomes
    .filter(({ measurement }) => measurement.result === 'missed')
    .map(({ check }) => check.missed.cue);
  if (corrections.length > 0) return [...new Set(corrections)];
  if (verdict === 'attempt') return [UNFINISHED_REP_CUE];
  return outcomes
    .flatMap(({ check, measurement }) =>
      'cue' in check.met && measurement.result === 'met' ? [check.met.cue] : [],
    )
    .slice(0, 1);
}

export function judgeReps(set: SetContext, movement: Movement): Rep[] {
  const standardOutcomes = runChecks(movement.standards, set);
  const faultOutcomes = runChecks(movement.faults, set);

  const measuredReps = set.segments.map((segment, order) => {
    const standards = getItem(standardOutcomes, order);
    const checks = standards.map(({ check, measurement }) => ({ standard: check.id, ...measurement }));
    const rangeMetric = getRangeMetric(segment, movement.range, checks);
    const verdict = decideVerdict(segment, movement, rangeMetric, checks);
    const faults = getItem(faultOutcomes, order).filter((outcome) =>
      isFaultApplicable(outcome, segment, verdict),
    );
    return {
      segment,
      rangeMetric,
      checks,
      verdict,
      faultChecks: faults.map(({ check, measurement }) => ({ fault: check.id, ...measurement })),
      outcomes: [...standards, ...faults],
      timing: getRepTiming(segment, movement),
      speed: verdict === 'attempt' ? 0 : getConcentricSpeed(segment, movement),
    };
  });

  const fastestSpeed = Math.max(...measuredReps.map(({ speed }) => speed));
  return calculateScoreParts(measuredReps, movement).map((parts, order) => {
    const { segment, timing, outcomes, speed, ...judgement } = getItem(measuredReps, order);
    return {
      index: order + 1,
      ...timing,
      score: calculateScore(parts, judgement.verdict),
      ...judgement,
      cues: getRepCues(outcomes, judgement.verdict),
      parts,
      signal: getSignal(segment),
      barPath: getBarPath(segment, timing.phases, set.aspectRatio),
      relativeSpeed: speed > 0 ? Number((speed / fastestSpeed).toFixed(2)) : null,
      edit: null,
    };
  });
}

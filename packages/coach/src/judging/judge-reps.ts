import type { Rep, TimedPoint } from '@formcoach/contract';
import { getItem } from '../math/series';
import { convertToPoint } from '../motion/body';
import { getSampleTimeMs } from '../motion/resample';
import type { Movement } from '../movement';
import type { RepSegment } from '../segmentation/segment';
import { runCheck, type SetContext } from './run-check';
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

function getBarPath(
  { bodies, positions: { start, end } }: RepSegment,
  aspectRatio: number,
): TimedPoint[] | null {
  const repBodies = bodies.slice(start, end + 1);
  const points = repBodies.flatMap(({ plate, timeMs }) =>
    plate ? [{ ms: timeMs, ...convertToPoint(plate, aspectRatio) }] : [],
  );
  return points.length >= MIN_BAR_PATH_COVERAGE * repBodies.length ? points : null;
}

export function judgeReps(set: SetContext, movement: Movement): Rep[] {
  const standardResults = movement.standards.map((check) => ({ check, measurements: runCheck(check, set) }));
  const faultResults = movement.faults.map((check) => ({ check, measurements: runCheck(check, set) }));

  const measuredReps = set.segments.map((segment, order) => {
    const checks = standardResults.map(({ check, measurements }) => ({
      standard: check.id,
      ...getItem(measurements, order),
    }));
    const rangeMetric = getRangeMetric(segment, movement.range, checks);
    const verdict = decideVerdict(segment, movement, rangeMetric, checks);
    // Fault windows assume a whole rep, so an attempt is measured against the standards only.
    const applicableFaults = verdict === 'attempt' ? [] : faultResults;
    return {
      segment,
      rangeMetric,
      checks,
      verdict,
      timing: getRepTiming(segment, movement),
      speed: verdict === 'attempt' ? 0 : getConcentricSpeed(segment, movement),
      faultChecks: applicableFaults
        .map(({ check, measurements }) => ({ fault: check.id, ...getItem(measurements, order) }))
        .filter(({ result }) => result !== 'unseen'),
      missedChecks: [...standardResults, ...applicableFaults]
        .filter(({ measurements }) => getItem(measurements, order).result === 'missed')
        .map(({ check }) => check),
    };
  });

  const fastestSpeed = Math.max(...measuredReps.map(({ speed }) => speed));
  return calculateScoreParts(measuredReps, movement).map((parts, order) => {
    const { segment, timing, verdict, rangeMetric, checks, faultChecks, missedChecks, speed } = getItem(
      measuredReps,
      order,
    );
    return {
      index: order + 1,
      ...timing,
      score: calculateScore(parts, verdict),
      verdict,
      rangeMetric,
      cues: [...new Set(missedChecks.map(({ missed }) => missed.cue))],
      parts,
      checks,
      faultChecks,
      signal: getSignal(segment),
      barPath: getBarPath(segment, set.aspectRatio),
      relativeSpeed: speed > 0 ? Number((speed / fastestSpeed).toFixed(2)) : null,
      edit: null,
    };
  });
}

import {
  clampValue,
  interpolateValue,
  type CueCategory,
  type ScoreParts,
  type Verdict,
} from '@formcoach/contract';
import { sum } from 'simple-statistics';
import { getInterdecileRange, getItem, getMedian, getRisesFromMinimum } from '../math/series';
import { APPARENT_TRUNK_TILT } from '../measures';
import type { Metric, Movement } from '../movement';
import { getWindowConfidence, readMetric, readSamples } from '../segmentation/metric';
import type { RepSegment } from '../segmentation/segment';
import { getMargin, type CheckOutcome } from './run-check';
import { getMovingSec, type RepTiming } from './timing';

interface MeasuredRep {
  segment: RepSegment;
  timing: RepTiming;
  verdict: Verdict;
  rangeMetric: number;
  outcomes: CheckOutcome[];
}

/** Larger for the parts of less weight, so that every fault shows in the score. */
const PENALTY_PER_SEVERITY: Record<CueCategory, number> = { range: 10, posture: 18, tempo: 35, control: 45 };
const MAX_CLOSE_CALL_COST = 0.35;
const MIN_MISS_COST = 0.75;
/** Of two reps that differ, neither is the outlier. */
const MIN_TILT_REFERENCE_COUNT = 3;
const MIN_TRUNK_CONFIDENCE = 0.45;
const TRUNK_NOISE_DEG = 2;
const PENALTY_PER_TRUNK_DEG = 2.5;
const MAX_TRUNK_PENALTY = 30;
const DURATION_NOISE_SEC = 0.07;
const TILT_AT_TURN: Metric = {
  measure: APPARENT_TRUNK_TILT,
  statistic: 'median',
  window: ['arrival', 'departure'],
};

function roundPart(value: number): number {
  return Math.round(clampValue(value, 0, 100));
}

/** The fraction of a check's full penalty. It steps up at a miss, since a close call may be only noise. */
function getCost({ check, measurement }: CheckOutcome): number {
  const deficitTolerances = -getMargin(measurement) / check.criteria[0].tolerance;
  if (measurement.result === 'missed')
    return interpolateValue(MIN_MISS_COST, 1, clampValue(deficitTolerances - 1, 0, 1));
  return measurement.result === 'close' ? MAX_CLOSE_CALL_COST * clampValue(deficitTolerances, 0.25, 1) : 0;
}

function getCheckPenalty({ outcomes }: MeasuredRep, category: CueCategory): number {
  const categoryOutcomes = outcomes.filter(({ check }) => check.category === category);
  return (
    PENALTY_PER_SEVERITY[category] *
    sum(categoryOutcomes.map((outcome) => outcome.check.severity * getCost(outcome)))
  );
}

/** A view that cannot show the range's standard cannot show a lack of range either. */
function getRangePercent({ rangeMetric, verdict, outcomes }: MeasuredRep, { range }: Movement): number {
  const isUnseen = outcomes.some(
    ({ check, measurement }) => check.id === range.standardId && measurement.result === 'unseen',
  );
  return isUnseen && verdict === 'valid' ? 100 : 100 * rangeMetric;
}

/** NaN unless the trunk is clearly seen. */
function readTurnTiltDeg({ segment }: MeasuredRep): number {
  const reading = readMetric(TILT_AT_TURN, segment);
  return reading && getWindowConfidence(TILT_AT_TURN, segment) >= MIN_TRUNK_CONFIDENCE ? reading.value : NaN;
}

function getTrunkSwayDeg({ segment }: MeasuredRep): number {
  return getInterdecileRange(readSamples(TILT_AT_TURN, segment).map(({ value }) => value)) / 2;
}

/**
 * The longest move against the direction from `first` to `last`, as a fraction of a full rep's range.
 * A sum of all such moves would grow with the noise of a slow rep.
 */
function getReversal(progress: number[], first: number, last: number): number {
  const values = progress.slice(first, Math.max(first, last) + 1);
  const backward = Math.sign(getItem(values, 0) - getItem(values, -1));
  return Math.max(...getRisesFromMinimum(values.map((value) => backward * value)));
}

function getUnsteadiness({ progress, positions }: RepSegment, { kind }: Movement): number {
  if (kind === 'hold') return getInterdecileRange(progress.slice(positions.start, positions.end + 1));
  return (
    getReversal(progress, positions.start, positions.arrival) +
    getReversal(progress, positions.departure, positions.end)
  );
}

/** 0 if both halves of the way out, and of the way back, take equally long; 1 at the other extreme. */
function getUnevenness({ positions }: RepSegment, { pattern }: Movement): number {
  const { start, outbound, arrival, departure, inbound, end } = positions;
  const slowdown = arrival - outbound - (outbound - start);
  // An Olympic lift is meant to speed up, and has no way back.
  const imbalance =
    pattern === 'olympic'
      ? Math.max(0, slowdown)
      : Math.abs(slowdown) + Math.abs(departure + end - 2 * inbound);
  return Math.min(1, imbalance / Math.max(1, end - start));
}

/** Relative deviation from `typicalSec`; where there is nothing to compare with, the rep's own unevenness. */
function getTempoError({ segment, timing }: MeasuredRep, typicalSec: number, movement: Movement): number {
  if (Number.isNaN(typicalSec) || !segment.hasReturned) return getUnevenness(segment, movement) / 2;
  const movingSec = getMovingSec(timing);
  const deviationSec = Math.max(0, Math.abs(movingSec - typicalSec) - DURATION_NOISE_SEC);
  return deviationSec / Math.max(movingSec, typicalSec, DURATION_NOISE_SEC);
}

function getTrunkPenalty(rep: MeasuredRep, typicalTiltDeg: number, { kind }: Movement): number {
  const errorDeg =
    kind === 'hold' ? getTrunkSwayDeg(rep) : Math.abs(readTurnTiltDeg(rep) - typicalTiltDeg) || 0;
  return clampValue(PENALTY_PER_TRUNK_DEG * (errorDeg - TRUNK_NOISE_DEG), 0, MAX_TRUNK_PENALTY);
}

/** The reps that define what is typical of the set: the valid ones, if any. Empty for a single. */
function selectReferenceReps(reps: MeasuredRep[]): MeasuredRep[] {
  const wholeReps = reps.filter(({ segment, verdict }) => segment.hasReturned && verdict !== 'attempt');
  const validReps = wholeReps.filter(({ verdict }) => verdict === 'valid');
  const referenceReps = validReps.length > 0 ? validReps : wholeReps;
  return referenceReps.length >= 2 ? referenceReps : [];
}

/** The four parts of each rep's score, as docs/judging.md defines them. */
export function calculateScoreParts(reps: MeasuredRep[], movement: Movement): ScoreParts[] {
  const referenceReps = selectReferenceReps(reps);
  const tiltsDeg = referenceReps.map(readTurnTiltDeg).filter(Number.isFinite);
  const typicalTiltDeg = tiltsDeg.length >= MIN_TILT_REFERENCE_COUNT ? getMedian(tiltsDeg) : NaN;
  const typicalSec = getMedian(referenceReps.map(({ timing }) => getMovingSec(timing)));

  return reps.map((rep) => ({
    range: roundPart(Math.min(getRangePercent(rep, movement), 100 - getCheckPenalty(rep, 'range'))),
    postureStability: roundPart(
      100 - getTrunkPenalty(rep, typicalTiltDeg, movement) - getCheckPenalty(rep, 'posture'),
    ),
    tempoConsistency: roundPart(
      100 * (1 - getTempoError(rep, typicalSec, movement)) - getCheckPenalty(rep, 'tempo'),
    ),
    control: roundPart(100 * (1 - getUnsteadiness(rep.segment, movement)) - getCheckPenalty(rep, 'control')),
  }));
}

import type { CueCategory, ScoreParts, Verdict } from '@formcoach/contract';
import { sum } from 'simple-statistics';
import { clampValue } from '../math/geometry';
import { getInterdecileRange, getItem, getMedian } from '../math/series';
import { TRUNK_TILT } from '../measures';
import type { Movement } from '../movement';
import { readMetric, readSamples } from '../segmentation/metric';
import type { RepSegment } from '../segmentation/segment';
import { getMargin, type CheckOutcome } from './run-check';
import { getMovingSec, type RepTiming } from './timing';

export interface MeasuredRep {
  segment: RepSegment;
  timing: RepTiming;
  verdict: Verdict;
  rangeMetric: number;
  outcomes: CheckOutcome[];
}

const PENALTY_PER_SEVERITY = 18;
const TRUNK_NOISE_DEG = 2;
const PENALTY_PER_TRUNK_DEG = 2.5;
const MAX_TRUNK_PENALTY = 30;
const DURATION_NOISE_SEC = 0.07;

function roundPart(value: number): number {
  return Math.round(clampValue(value, 0, 100));
}

/** 0 with a margin of half a tolerance or more, rising to 1 at two tolerances past the limit. */
function getShortfall({ check, measurement }: CheckOutcome): number {
  if (measurement.result === 'unseen') return 0;
  return clampValue((0.5 - getMargin(measurement) / check.criteria[0].tolerance) / 2.5, 0, 1);
}

function getCheckPenalty({ outcomes }: MeasuredRep, category: CueCategory): number {
  const categoryOutcomes = outcomes.filter(({ check }) => check.category === category);
  return (
    PENALTY_PER_SEVERITY *
    sum(categoryOutcomes.map((outcome) => outcome.check.severity * getShortfall(outcome)))
  );
}

function readTurnTiltDeg({ segment }: MeasuredRep): number {
  return (
    readMetric({ measure: TRUNK_TILT, statistic: 'median', window: ['arrival', 'departure'] }, segment)
      ?.value ?? NaN
  );
}

function getTrunkSwayDeg({ segment }: MeasuredRep): number {
  const samples = readSamples(
    { measure: TRUNK_TILT, statistic: 'spread', window: ['arrival', 'departure'] },
    segment,
  );
  return getInterdecileRange(samples.map(({ value }) => value)) / 2;
}

/** Distance moved against the direction from `first` to `last`, as a fraction of a full rep's range. */
function getReversal(progress: number[], first: number, last: number): number {
  const values = progress.slice(first, Math.max(first, last) + 1);
  const pathLength = sum(values.slice(1).map((value, index) => Math.abs(value - getItem(values, index))));
  return (pathLength - Math.abs(getItem(values, -1) - getItem(values, 0))) / 2;
}

function getUnsteadiness({ progress, positions }: RepSegment, { kind }: Movement): number {
  if (kind === 'hold') return getInterdecileRange(progress.slice(positions.start, positions.end + 1));
  return (
    getReversal(progress, positions.start, positions.arrival) +
    getReversal(progress, positions.departure, positions.end)
  );
}

/** 0 if both halves of the way out, and of the way back, take equally long; 1 at the other extreme. */
function getUnevenness({
  positions: { start, outbound, arrival, departure, inbound, end },
}: RepSegment): number {
  const imbalance = Math.abs(start + arrival - 2 * outbound) + Math.abs(departure + end - 2 * inbound);
  return Math.min(1, imbalance / Math.max(1, end - start));
}

/** Relative deviation from `typicalSec`; where there is nothing to compare with, the rep's own unevenness. */
function getTempoError({ segment, timing }: MeasuredRep, typicalSec: number): number {
  if (Number.isNaN(typicalSec) || !segment.hasReturned) return getUnevenness(segment) / 2;
  const movingSec = getMovingSec(timing);
  const deviationSec = Math.max(0, Math.abs(movingSec - typicalSec) - DURATION_NOISE_SEC);
  return deviationSec / Math.max(movingSec, typicalSec, DURATION_NOISE_SEC);
}

function getTrunkPenalty(rep: MeasuredRep, typicalTiltDeg: number, { kind }: Movement): number {
  const errorDeg =
    kind === 'hold' ? getTrunkSwayDeg(rep) : Math.abs(readTurnTiltDeg(rep) - typicalTiltDeg) || 0;
  return clampValue(PENALTY_PER_TRUNK_DEG * (errorDeg - TRUNK_NOISE_DEG), 0, MAX_TRUNK_PENALTY);
}

/** The reps that define what is typical of the set: the valid ones if there are two. Empty for a single. */
function selectReferenceReps(reps: MeasuredRep[]): MeasuredRep[] {
  const wholeReps = reps.filter(({ segment, verdict }) => segment.hasReturned && verdict !== 'attempt');
  return (
    [wholeReps.filter(({ verdict }) => verdict === 'valid'), wholeReps].find(({ length }) => length >= 2) ??
    []
  );
}

/** The four parts of each rep's score, as docs/judging.md defines them. */
export function calculateScoreParts(reps: MeasuredRep[], movement: Movement): ScoreParts[] {
  const referenceReps = selectReferenceReps(reps);
  const typicalTiltDeg = getMedian(referenceReps.map(readTurnTiltDeg).filter(Number.isFinite));
  const typicalSec = getMedian(referenceReps.map(({ timing }) => getMovingSec(timing)));

  return reps.map((rep) => ({
    range: roundPart(Math.min(100 * rep.rangeMetric, 100 - getCheckPenalty(rep, 'range') / 2)),
    postureStability: roundPart(
      100 - getTrunkPenalty(rep, typicalTiltDeg, movement) - getCheckPenalty(rep, 'posture'),
    ),
    tempoConsistency: roundPart(100 * (1 - getTempoError(rep, typicalSec)) - getCheckPenalty(rep, 'tempo')),
    control: roundPart(100 * (1 - getUnsteadiness(rep.segment, movement)) - getCheckPenalty(rep, 'control')),
  }));
}

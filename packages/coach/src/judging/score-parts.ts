import type { CueCategory, ScoreParts } from '@formcoach/contract';
import { sum } from 'simple-statistics';
import { clampValue } from '../math/geometry';
import { getItem, getMedian, getQuantile } from '../math/series';
import { TRUNK_TILT } from '../measures';
import type { Check, Movement } from '../movement';
import { readMetric, readSamples } from '../segmentation/metric';
import type { RepSegment } from '../segmentation/segment';
import type { RepTiming } from './timing';

export interface MeasuredRep {
  segment: RepSegment;
  timing: RepTiming;
  rangeMetric: number;
  missedChecks: Check[];
}

const PENALTY_PER_SEVERITY = 10;
const TRUNK_NOISE_DEG = 2;
const PENALTY_PER_TRUNK_DEG = 1.5;
const MAX_TRUNK_PENALTY = 30;
const DURATION_NOISE_SEC = 0.07;

function roundPart(value: number): number {
  return Math.round(clampValue(value, 0, 100));
}

function getCheckPenalty({ missedChecks }: MeasuredRep, category: CueCategory): number {
  return (
    PENALTY_PER_SEVERITY *
    sum(missedChecks.filter((check) => check.category === category).map(({ severity }) => severity))
  );
}

function getMovingSec({ timing }: MeasuredRep): number {
  return timing.eccentricSec + timing.concentricSec;
}

function readTurnTiltDeg({ segment }: MeasuredRep): number {
  return (
    readMetric({ measure: TRUNK_TILT, statistic: 'median', window: ['arrival', 'departure'] }, segment)
      ?.value ?? NaN
  );
}

function getInterdecileRange(values: number[]): number {
  return getQuantile(values, 0.9) - getQuantile(values, 0.1) || 0;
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

/** The four parts of each rep's score, as docs/judging.md defines them. */
export function calculateScoreParts(reps: MeasuredRep[], movement: Movement): ScoreParts[] {
  const typicalTiltDeg = getMedian(reps.map(readTurnTiltDeg).filter(Number.isFinite));
  const typicalSec = getMedian(reps.map(getMovingSec));

  return reps.map((rep) => {
    const isSingle = reps.length === 1;
    const tiltErrorDeg = isSingle
      ? getTrunkSwayDeg(rep)
      : Math.abs(readTurnTiltDeg(rep) - typicalTiltDeg) || 0;
    const trunkPenalty = clampValue(
      PENALTY_PER_TRUNK_DEG * (tiltErrorDeg - TRUNK_NOISE_DEG),
      0,
      MAX_TRUNK_PENALTY,
    );
    const tempoError = isSingle
      ? getUnevenness(rep.segment) / 2
      : Math.max(0, Math.abs(getMovingSec(rep) - typicalSec) - DURATION_NOISE_SEC) /
        Math.max(getMovingSec(rep), typicalSec, DURATION_NOISE_SEC);
    return {
      range: roundPart(Math.min(100 * rep.rangeMetric, 100 - getCheckPenalty(rep, 'range') / 2)),
      postureStability: roundPart(100 - trunkPenalty - getCheckPenalty(rep, 'posture')),
      tempoConsistency: roundPart(100 * (1 - tempoError) - getCheckPenalty(rep, 'tempo')),
      control: roundPart(
        100 * (1 - getUnsteadiness(rep.segment, movement)) - getCheckPenalty(rep, 'control'),
      ),
    };
  });
}

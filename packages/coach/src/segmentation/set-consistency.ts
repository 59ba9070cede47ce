import { sum } from 'simple-statistics';
import { findMaximumBy, getItem, getMedian, getQuantile } from '../math/series';
import { getSampleCount } from '../motion/resample';
import { getPathDistance } from './pose-distance';
import { getAmplitude, type RepSegment } from './segment';

// The reps of a set resemble each other; walking in, setting up and putting weights down do not.

/** With no cycle this large, the clip holds no set. */
const MIN_SET_AMPLITUDE = 0.35;
/** Fractions of the set's typical amplitude. */
const MIN_FULL_AMPLITUDE_RATIO = 0.62;
const MIN_PARTIAL_AMPLITUDE_RATIO = 0.2;
/** In trunk lengths. */
const MAX_PARTIAL_POSE_DISTANCE = 0.25;
const MAX_COPY_POSE_DISTANCE = 0.15;
const MAX_FULL_POSE_DISTANCE = 0.35;
const MAX_PARTIAL_DISPLACEMENT = 0.7;
const MAX_PARTIAL_SCALE_CHANGE = 0.25;
const MAX_POSE_DISTANCE_RATIO = 3;
const MAX_COPY_GAP_MS = 2500;
const MAX_COPY_DIFFERENCE = 0.35;
const MIN_COPIED_AMPLITUDE = 0.6;
const MAX_PARTIAL_GAP_MS = 5000;
const MIN_PARTIAL_DURATION_RATIO = 0.22;
const SUFFICIENT_PARTIAL_DURATION_MS = 600;

function getGapSampleCount(first: RepSegment, second: RepSegment): number {
  return Math.max(first.positions.start - second.positions.end, second.positions.start - first.positions.end);
}

function getDurationSampleCount({ positions }: RepSegment): number {
  return positions.end - positions.start - (positions.departure - positions.arrival);
}

function isAtSameLocation(first: RepSegment, second: RepSegment): boolean {
  const firstBody = getItem(first.bodies, first.positions.start);
  const secondBody = getItem(second.bodies, second.positions.start);
  return (
    Math.abs(firstBody.center.hip.x - secondBody.center.hip.x) <=
      MAX_PARTIAL_DISPLACEMENT * secondBody.trunkLength &&
    Math.abs(firstBody.trunkLength / secondBody.trunkLength - 1) <= MAX_PARTIAL_SCALE_CHANGE
  );
}

function dropDissimilarCycles(segments: RepSegment[]): RepSegment[] {
  if (segments.length < 3) return segments;
  // Comparing with the middle of the set keeps this linear in the number of reps.
  const middleIndex = Math.floor(segments.length / 2);
  const references = segments.slice(Math.max(0, middleIndex - 3), middleIndex + 4);
  const medoid = findMaximumBy(
    references,
    (reference) => -sum(segments.map((segment) => getPathDistance(segment, reference))),
  );
  const distances = segments.map((segment) => (medoid ? getPathDistance(segment, medoid) : 0));
  const maxDistance = Math.max(MAX_FULL_POSE_DISTANCE, MAX_POSE_DISTANCE_RATIO * getMedian(distances));
  // An odd cycle between two alike is a badly tracked rep rather than set-up.
  const isAlike = (distance: number): boolean => distance <= maxDistance;
  return segments.slice(distances.findIndex(isAlike), distances.findLastIndex(isAlike) + 1);
}

function isPartialRep(segment: RepSegment, fullReps: RepSegment[]): boolean {
  const nearest = findMaximumBy(fullReps, (fullRep) => -getGapSampleCount(segment, fullRep));
  return (
    nearest !== undefined &&
    getAmplitude(segment) >= MIN_PARTIAL_AMPLITUDE_RATIO * getAmplitude(nearest) &&
    getDurationSampleCount(segment) >=
      Math.min(
        MIN_PARTIAL_DURATION_RATIO * getDurationSampleCount(nearest),
        getSampleCount(SUFFICIENT_PARTIAL_DURATION_MS),
      ) &&
    isAtSameLocation(segment, nearest) &&
    getPathDistance(segment, nearest) <= MAX_PARTIAL_POSE_DISTANCE
  );
}

function splitAtLongGaps(segments: RepSegment[]): RepSegment[][] {
  const groups: RepSegment[][] = [];
  for (const segment of segments) {
    const group = groups.at(-1);
    if (group && getGapSampleCount(getItem(group, -1), segment) <= getSampleCount(MAX_PARTIAL_GAP_MS))
      group.push(segment);
    else groups.push([segment]);
  }
  return groups;
}

/** True if `segment` is a near copy of a full rep beside it. */
export function isCopyOfNeighbor(segment: RepSegment, reps: RepSegment[]): boolean {
  return reps.some(
    (rep) =>
      getGapSampleCount(segment, rep) <= getSampleCount(MAX_COPY_GAP_MS) &&
      getAmplitude(rep) >= MIN_COPIED_AMPLITUDE &&
      Math.abs(getAmplitude(segment) / getAmplitude(rep) - 1) <= MAX_COPY_DIFFERENCE &&
      Math.abs(getDurationSampleCount(segment) / getDurationSampleCount(rep) - 1) <= MAX_COPY_DIFFERENCE &&
      getPathDistance(segment, rep) <= MAX_COPY_POSE_DISTANCE,
  );
}

/** Keeps the full cycles that resemble each other, and the partial ones that follow the same path near them. */
export function filterByConsistency(segments: RepSegment[]): RepSegment[] {
  const typicalAmplitude = getQuantile(
    segments.map(getAmplitude).filter((amplitude) => amplitude >= MIN_SET_AMPLITUDE),
    0.75,
  );
  const minFullAmplitude = MIN_FULL_AMPLITUDE_RATIO * Math.min(typicalAmplitude, 1.2);
  const largeCycles = segments.filter((segment) => getAmplitude(segment) >= minFullAmplitude);
  const fullReps = dropDissimilarCycles(largeCycles);
  const reps = segments.filter((segment) =>
    largeCycles.includes(segment) ? fullReps.includes(segment) : isPartialRep(segment, fullReps),
  );
  return splitAtLongGaps(reps)
    .filter((group) => group.some((segment) => fullReps.includes(segment)))
    .flat();
}

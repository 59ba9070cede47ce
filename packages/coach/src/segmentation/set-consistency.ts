import { rootMeanSquare, sum } from 'simple-statistics';
import { findMaximumBy, getItem, getMedian, getQuantile, scanToIndex } from '../math/series';
import { MIN_CONFIDENCE, type Body, type JointName } from '../motion/body';
import { getSampleCount } from '../motion/resample';
import { getAmplitude, getPeakProgress, type RepSegment } from './segment';

// The reps of a set resemble each other; walking in, setting up and putting weights down do not.

const COMPARED_JOINTS: JointName[] = ['elbow', 'wrist', 'hip', 'knee', 'ankle'];
/** With no cycle this large, the clip holds no set. */
const MIN_SET_AMPLITUDE = 0.35;
/** Fractions of the set's typical amplitude. */
const MIN_FULL_AMPLITUDE_RATIO = 0.62;
const MIN_PARTIAL_AMPLITUDE_RATIO = 0.2;
/** In trunk lengths. */
const MAX_PARTIAL_POSE_DISTANCE = 0.25;
const MAX_FULL_POSE_DISTANCE = 0.35;
const MAX_PARTIAL_DISPLACEMENT = 0.7;
const MAX_POSE_DISTANCE_RATIO = 3;
const MAX_PARTIAL_GAP_MS = 6000;
const MIN_PARTIAL_DURATION_RATIO = 0.22;

/** Compares joint heights relative to the shoulders, which do not depend on the camera's azimuth. */
function getPoseDistance(first: Body, second: Body): number {
  const getHeight = ({ center, trunkLength }: Body, name: JointName): number =>
    (center[name].y - center.shoulder.y) / trunkLength;
  const differences = COMPARED_JOINTS.filter(
    (name) => Math.min(first.center[name].confidence, second.center[name].confidence) >= MIN_CONFIDENCE,
  ).map((name) => getHeight(first, name) - getHeight(second, name));
  return differences.length > 0 ? rootMeanSquare(differences) : 0;
}

/** Mean distance between a cycle's key poses and the reference's poses at the same progress. */
function getPathDistance(segment: RepSegment, reference: RepSegment): number {
  const distances = (['start', 'outbound', 'arrival', 'departure', 'inbound', 'end'] as const).map(
    (position, order) => {
      const index = segment.positions[position];
      const { start, arrival, departure, end } = reference.positions;
      const [from, to] = order < 3 ? [start, arrival] : [end, departure];
      const referenceIndex = scanToIndex(
        reference.progress,
        from,
        to,
        (value) => value >= getItem(segment.progress, index),
      );
      return Math.min(
        ...[referenceIndex, reference.positions[position]].map((other) =>
          getPoseDistance(getItem(segment.bodies, index), getItem(reference.bodies, other)),
        ),
      );
    },
  );
  return rootMeanSquare(distances);
}

function getGapSampleCount(first: RepSegment, second: RepSegment): number {
  return Math.max(first.positions.start - second.positions.end, second.positions.start - first.positions.end);
}

function getDurationSampleCount({ positions }: RepSegment): number {
  return positions.end - positions.start - (positions.departure - positions.arrival);
}

function getHipDisplacement(first: RepSegment, second: RepSegment): number {
  const [firstBody, secondBody] = [
    getItem(first.bodies, first.positions.start),
    getItem(second.bodies, second.positions.start),
  ];
  return Math.abs(firstBody.center.hip.x - secondBody.center.hip.x) / secondBody.trunkLength;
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
  return segments.filter((_, order) => getItem(distances, order) <= maxDistance);
}

function isPartialRep(segment: RepSegment, fullReps: RepSegment[]): boolean {
  const nearest = findMaximumBy(fullReps, (fullRep) => -getGapSampleCount(segment, fullRep));
  return (
    nearest !== undefined &&
    getAmplitude(segment) >= MIN_PARTIAL_AMPLITUDE_RATIO * getAmplitude(nearest) &&
    getDurationSampleCount(segment) >= MIN_PARTIAL_DURATION_RATIO * getDurationSampleCount(nearest) &&
    getGapSampleCount(segment, nearest) <= getSampleCount(MAX_PARTIAL_GAP_MS) &&
    getHipDisplacement(segment, nearest) <= MAX_PARTIAL_DISPLACEMENT &&
    getPathDistance(segment, nearest) <= MAX_PARTIAL_POSE_DISTANCE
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
  return segments.filter((segment) =>
    largeCycles.includes(segment) ? fullReps.includes(segment) : isPartialRep(segment, fullReps),
  );
}

import { AnalysisError, type Exercise, type PoseTrack, type TimedPoint } from '@formcoach/contract';
import { sum } from 'simple-statistics';
import { getDistance } from './math/geometry';
import { findMaximumBy, getItem, getMedian } from './math/series';
import {
  JOINT_NAMES,
  MIN_CONFIDENCE,
  SIDES,
  convertToVector,
  createSkeleton,
  type Body,
} from './motion/body';
import { createBodies } from './motion/create-bodies';
import { estimateTrunkLengths } from './motion/scale';
import type { Movement } from './movement';
import { resolveMovement } from './resolve-movement';
import { findSegments } from './segmentation/find-segments';

const MAX_TAP_DISTANCE_TRUNK_LENGTHS = 1.5;

function getTapDistance({ frames, aspectRatio }: PoseTrack, point: TimedPoint): number {
  const frame = findMaximumBy(frames, ({ timeMs }) => -Math.abs(timeMs - point.ms));
  if (!frame) return Infinity;
  const skeleton = createSkeleton(frame, aspectRatio);
  const distances = SIDES.flatMap((side) =>
    JOINT_NAMES.map((name) => getDistance(skeleton[side][name], convertToVector(point, aspectRatio))),
  );
  return Math.min(...distances) / getItem(estimateTrunkLengths([skeleton]), 0);
}

function selectTappedPerson(people: PoseTrack[], point: TimedPoint): PoseTrack {
  const nearest = findMaximumBy(people, (person) => -getTapDistance(person, point));
  if (!nearest || getTapDistance(nearest, point) > MAX_TAP_DISTANCE_TRUNK_LENGTHS)
    throw new AnalysisError('no_person_at_point');
  return nearest;
}

function scoreCandidate(bodies: Body[], movement: Movement): number {
  const visibleBodies = bodies.filter(({ center }) => center.hip.confidence >= MIN_CONFIDENCE);
  const activity = sum(
    findSegments(bodies, movement).map(({ progress, positions }) =>
      Math.min(1, getItem(progress, positions.turn)),
    ),
  );
  return (0.1 + Math.sqrt(activity)) * (getMedian(visibleBodies.map(({ trunkLength }) => trunkLength)) || 0);
}

/** The person at `athletePoint`; without one, the person who does the exercise, the nearer of several. */
export function selectAthlete(people: PoseTrack[], exercise: Exercise, athletePoint?: TimedPoint): PoseTrack {
  if (people.length === 0) throw new AnalysisError('no_person');
  if (athletePoint) return selectTappedPerson(people, athletePoint);
  const movement = resolveMovement(exercise);
  return (
    (people.length > 1 &&
      findMaximumBy(people, (person) => scoreCandidate(createBodies(person), movement))) ||
    getItem(people, 0)
  );
}

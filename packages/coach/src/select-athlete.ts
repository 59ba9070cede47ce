import { AnalysisError, type Exercise, type PoseTrack, type TimedPoint } from '@formcoach/contract';
import { mean, sum } from 'simple-statistics';
import { getDistance } from './math/geometry';
import { findMaximumBy, getItem, getInterdecileRange } from './math/series';
import { JOINT_NAMES, SIDES, convertToVector, createSkeleton, type Body } from './motion/body';
import { createViewContext } from './motion/context';
import { createBodies } from './motion/create-bodies';
import { estimateTrunkLengths } from './motion/scale';
import type { Movement } from './movement';
import { resolveMovement } from './resolve-movement';
import { findSegments } from './segmentation/find-segments';
import { getPeakProgress } from './segmentation/segment';
import { createSignal } from './segmentation/signal';

const MAX_TAP_DISTANCE_TRUNK_LENGTHS = 1.5;

const MAX_TAP_OFFSET_MS = 1500;
/** The activity of an idle person; one full rep adds 1. */
const BASE_ACTIVITY = 0.2;
/** Enough to tell a set from a bystander who bends down once. */
const MAX_COUNTED_REPS = 3;

function getTapDistance({ frames, aspectRatio }: PoseTrack, point: TimedPoint): number {
  const frame = findMaximumBy(frames, ({ timeMs }) => -Math.abs(timeMs - point.ms));
  if (!frame || Math.abs(frame.timeMs - point.ms) > MAX_TAP_OFFSET_MS) return Infinity;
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

/** Grows with size, confidence and time on screen. */
function getProminence(bodies: Body[]): number {
  return sum(
    bodies.map(
      ({ center, trunkLength }) => trunkLength * mean(JOINT_NAMES.map((name) => center[name].confidence)),
    ),
  );
}

/** The signal's spread counts beside whole reps, which a sparse track can miss. */
function getActivity(bodies: Body[], movement: Movement): number {
  const repFractions = findSegments(bodies, movement).map((segment) => Math.min(1, getPeakProgress(segment)));
  const repCount = Math.min(MAX_COUNTED_REPS, sum(repFractions));
  if (movement.kind === 'hold') return repCount;
  const { progress, runs } = createSignal(bodies, movement, 'both', createViewContext(bodies));
  const spread = getInterdecileRange(runs.flatMap(({ first, last }) => progress.slice(first, last + 1)));
  return (repCount + Math.min(1, spread)) / 2;
}

function scoreCandidate(bodies: Body[], movement: Movement): number {
  return getProminence(bodies) * (BASE_ACTIVITY + getActivity(bodies, movement));
}

/** The person at `athletePoint`; without one, the person who does the exercise, the nearer of several. */
export function selectAthlete(people: PoseTrack[], exercise: Exercise, athletePoint?: TimedPoint): PoseTrack {
  const [firstPerson] = people;
  if (!firstPerson) throw new AnalysisError('no_person');
  if (athletePoint) return selectTappedPerson(people, athletePoint);
  if (people.length === 1) return firstPerson;
  const movement = resolveMovement(exercise);
  return findMaximumBy(people, (person) => scoreCandidate(createBodies(person), movement)) ?? firstPerson;
}

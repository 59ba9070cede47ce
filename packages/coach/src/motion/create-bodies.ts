import { interpolateValue, type PoseTrack, type TimedPoint } from '@formcoach/contract';
import { interpolateVector, type Vector } from '../math/geometry';
import { getItem } from '../math/series';
import {
  JOINT_NAMES,
  convertToVector,
  createJointSet,
  createSkeleton,
  getCenterJoints,
  type Body,
  type JointSet,
  type Side,
  type Skeleton,
} from './body';
import { filterJoint } from './joint-filter';
import { findBrackets, getSampleCount, getSampleTimeMs } from './resample';
import { estimateTrunkLengths } from './scale';
import { correctSideSwaps } from './side-swaps';

const MAX_PLATE_GAP_MS = 300;

type ScaledSkeleton = Skeleton & { trunkLength: number };

function filterSide(skeletons: ScaledSkeleton[], side: Side, sampleCount: number): JointSet[] {
  const jointSeries = JOINT_NAMES.map((name) =>
    filterJoint(
      skeletons.map((skeleton) => {
        const { x, y, confidence } = skeleton[side][name];
        return { x, y, confidence, timeMs: skeleton.timeMs, trunkLength: skeleton.trunkLength };
      }),
      sampleCount,
    ),
  );
  return Array.from({ length: sampleCount }, (_, index) =>
    createJointSet((name) => getItem(getItem(jointSeries, JOINT_NAMES.indexOf(name)), index)),
  );
}

function resamplePlate(
  plateTrack: TimedPoint[],
  aspectRatio: number,
  sampleCount: number,
): (Vector | null)[] {
  if (plateTrack.length === 0) return [];
  const inputs = plateTrack.map((point) => ({ ...convertToVector(point, aspectRatio), timeMs: point.ms }));
  return findBrackets(inputs, sampleCount).map(({ before, after, fraction, gapMs }) =>
    gapMs > MAX_PLATE_GAP_MS ? null : interpolateVector(before, after, fraction),
  );
}

/** Cleans a pose track and resamples it at `SAMPLE_RATE_HZ`, starting at time 0. */
export function createBodies(track: PoseTrack, plateTrack: TimedPoint[] = []): Body[] {
  if (track.frames.length === 0) return [];
  const sampleCount = getSampleCount(getItem(track.frames, -1).timeMs) + 1;
  const skeletons = correctSideSwaps(track.frames.map((frame) => createSkeleton(frame, track.aspectRatio)));
  const scaledSkeletons = estimateTrunkLengths(skeletons).map((trunkLength, index) => ({
    ...getItem(skeletons, index),
    trunkLength,
  }));
  const leftSets = filterSide(scaledSkeletons, 'left', sampleCount);
  const rightSets = filterSide(scaledSkeletons, 'right', sampleCount);
  const plates = resamplePlate(plateTrack, track.aspectRatio, sampleCount);

  return findBrackets(scaledSkeletons, sampleCount).map(({ before, after, fraction }, index) => {
    const left = getItem(leftSets, index);
    const right = getItem(rightSets, index);
    return {
      timeMs: getSampleTimeMs(index),
      left,
      right,
      center: getCenterJoints(left, right),
      trunkLength: interpolateValue(before.trunkLength, after.trunkLength, fraction),
      plate: plates[index] ?? null,
    };
  });
}

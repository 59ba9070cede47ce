import { rootMeanSquare } from 'simple-statistics';
import { getItem, scanToIndex } from '../math/series';
import { MIN_CONFIDENCE, type Body, type JointName } from '../motion/body';
import type { BasePosition } from '../movement';
import type { RepSegment } from './segment';

const COMPARED_JOINTS: JointName[] = ['elbow', 'wrist', 'hip', 'knee', 'ankle'];

function getHeightOverShoulder({ center, trunkLength }: Body, name: JointName): number {
  return (center[name].y - center.shoulder.y) / trunkLength;
}

/** In trunk lengths. Compares heights only, which do not depend on the camera's azimuth. */
export function getPoseDistance(first: Body, second: Body): number {
  const differences = COMPARED_JOINTS.filter(
    (name) => Math.min(first.center[name].confidence, second.center[name].confidence) >= MIN_CONFIDENCE,
  ).map((name) => getHeightOverShoulder(first, name) - getHeightOverShoulder(second, name));
  return differences.length > 0 ? rootMeanSquare(differences) : 0;
}

/** Distances at three positions of one slope, each to the reference's pose at that position or progress. */
function getSlopeDistances(
  segment: RepSegment,
  reference: RepSegment,
  slope: [BasePosition, BasePosition, BasePosition],
): number[] {
  return slope.map((position) => {
    const index = segment.positions[position];
    const sameProgressIndex = scanToIndex(
      reference.progress,
      reference.positions[slope[0]],
      reference.positions[slope[2]],
      (value) => value >= getItem(segment.progress, index),
    );
    const getDistanceTo = (referenceIndex: number): number =>
      getPoseDistance(getItem(segment.bodies, index), getItem(reference.bodies, referenceIndex));
    return Math.min(getDistanceTo(sameProgressIndex), getDistanceTo(reference.positions[position]));
  });
}

/** How far a cycle strays from the path of poses that `reference` follows. */
export function getPathDistance(segment: RepSegment, reference: RepSegment): number {
  return rootMeanSquare([
    ...getSlopeDistances(segment, reference, ['start', 'outbound', 'arrival']),
    ...(segment.hasReturned ? getSlopeDistances(segment, reference, ['end', 'inbound', 'departure']) : []),
  ]);
}

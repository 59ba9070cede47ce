import { KEYPOINT_INDEX, type Point, type PoseFrame } from '@formcoach/contract';
import type { Vector } from '../math/geometry';
import { getItem } from '../math/series';

export const JOINT_NAMES = ['nose', 'ear', 'shoulder', 'elbow', 'wrist', 'hip', 'knee', 'ankle'] as const;
export type JointName = (typeof JOINT_NAMES)[number];

export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];

/** Below this confidence the model's position is a guess. */
export const MIN_CONFIDENCE = 0.2;

/** In frame heights on both axes, with y up. */
export interface Joint extends Vector {
  confidence: number;
}

/** The joints of one side of the body. Both sides share the nose. */
export type JointSet = Record<JointName, Joint>;

export interface Skeleton extends Record<Side, JointSet> {
  timeMs: number;
}

export interface Body extends Skeleton {
  /** Midpoints of left and right. */
  center: JointSet;
  /** The trunk's length without foreshortening; the unit of all body-relative distances. */
  trunkLength: number;
  /** Centre of the barbell's plate, where it was tracked. */
  plate: Vector | null;
}

export function createJointSet(getJoint: (name: JointName) => Joint): JointSet {
  return {
    nose: getJoint('nose'),
    ear: getJoint('ear'),
    shoulder: getJoint('shoulder'),
    elbow: getJoint('elbow'),
    wrist: getJoint('wrist'),
    hip: getJoint('hip'),
    knee: getJoint('knee'),
    ankle: getJoint('ankle'),
  };
}

export function convertToVector(point: Point, aspectRatio: number): Vector {
  return { x: point.x * aspectRatio, y: 1 - point.y };
}

export function convertToPoint(vector: Vector, aspectRatio: number): Point {
  return { x: Number((vector.x / aspectRatio).toFixed(4)), y: Number((1 - vector.y).toFixed(4)) };
}

function getKeypointIndexes(side: Side): Record<JointName, number> {
  return {
    nose: KEYPOINT_INDEX.nose,
    ear: KEYPOINT_INDEX[`${side}Ear`],
    shoulder: KEYPOINT_INDEX[`${side}Shoulder`],
    elbow: KEYPOINT_INDEX[`${side}Elbow`],
    wrist: KEYPOINT_INDEX[`${side}Wrist`],
    hip: KEYPOINT_INDEX[`${side}Hip`],
    knee: KEYPOINT_INDEX[`${side}Knee`],
    ankle: KEYPOINT_INDEX[`${side}Ankle`],
  };
}

const KEYPOINT_INDEXES = { left: getKeypointIndexes('left'), right: getKeypointIndexes('right') };

/** The model places joints beyond the frame's edge with a deceptively high confidence. */
function isInsideFrame({ x, y }: Point): boolean {
  return Math.min(x, y) >= 0 && Math.max(x, y) <= 1;
}

export function createSkeleton({ timeMs, keypoints }: PoseFrame, aspectRatio: number): Skeleton {
  const createSide = (side: Side): JointSet =>
    createJointSet((name) => {
      const keypoint = getItem(keypoints, KEYPOINT_INDEXES[side][name]);
      const { x, y } = convertToVector(keypoint, aspectRatio);
      return { x, y, confidence: isInsideFrame(keypoint) ? keypoint.confidence : 0 };
    });
  return { timeMs, left: createSide('left'), right: createSide('right') };
}

/** Weight of the right side in a two-sided average. Cubing lets a clearly seen limb outweigh an occluded one. */
export function getRightWeight(leftConfidence: number, rightConfidence: number): number {
  const weightSum = leftConfidence ** 3 + rightConfidence ** 3;
  return weightSum === 0 ? 0.5 : rightConfidence ** 3 / weightSum;
}

export function getCenterJoints(left: JointSet, right: JointSet): JointSet {
  return createJointSet((name) => ({
    x: (left[name].x + right[name].x) / 2,
    y: (left[name].y + right[name].y) / 2,
    confidence: Math.max(left[name].confidence, right[name].confidence),
  }));
}

import { interpolateValue, type Keypoint, type Point, type PoseFrame } from '@formcoach/contract';
import { median, quantile } from 'simple-statistics';
import { getDistance } from '../geometry';
import { getKeypoint, getMidpoint } from '../keypoints';
import { findMaximum } from '../math';

/** Below this median confidence, the wrists are guesses. */
const MIN_HAND_CONFIDENCE = 0.35;

export type BarLandmark = 'hands' | 'shoulders';

/** In pixels, measured from the frame's top left corner. */
export interface TimedPosition extends Point {
  timeMs: number;
}

/** A pose in pixels, with the landmarks that the bar travels with. */
export interface LifterPose extends PoseFrame {
  /** The confidence-weighted mean of both wrists, with the higher confidence. */
  hands: Keypoint;
  shoulders: Point;
  head: Keypoint;
}

function mergeSides(left: Keypoint, right: Keypoint): Keypoint {
  const rightWeight = right.confidence / (left.confidence + right.confidence || 1);
  return {
    x: interpolateValue(left.x, right.x, rightWeight),
    y: interpolateValue(left.y, right.y, rightWeight),
    confidence: Math.max(left.confidence, right.confidence),
  };
}

export function getLifterPoses(poses: PoseFrame[]): LifterPose[] {
  return poses.map(({ timeMs, keypoints }) => ({
    timeMs,
    keypoints,
    hands: mergeSides(getKeypoint(keypoints, 'leftWrist'), getKeypoint(keypoints, 'rightWrist')),
    shoulders: getMidpoint(keypoints, 'Shoulder'),
    head: mergeSides(getKeypoint(keypoints, 'leftEar'), getKeypoint(keypoints, 'rightEar')),
  }));
}

/** A plate on the back hides the hands; the shoulders then say more about where the bar is. */
export function listBarLandmarks(poses: LifterPose[]): BarLandmark[] {
  const areHandsHidden = median(poses.map(({ hands }) => hands.confidence)) < MIN_HAND_CONFIDENCE;
  return areHandsHidden ? ['hands', 'shoulders'] : ['hands'];
}

/** The upper quartile, because foreshortening and hidden shoulders only ever shorten the trunk. */
export function estimateTrunkLength(poses: PoseFrame[]): number {
  const lengths = poses.map(({ keypoints }) =>
    getDistance(getMidpoint(keypoints, 'Shoulder'), getMidpoint(keypoints, 'Hip')),
  );
  return quantile(lengths, 0.75);
}

export function findNearestInTime<Item extends { timeMs: number }>(items: Item[], timeMs: number): Item {
  return findMaximum(items, (item) => -Math.abs(item.timeMs - timeMs));
}

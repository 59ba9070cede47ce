import { type Keypoint, KEYPOINT_INDEX, type KeypointName, type Point } from '@formcoach/contract';
import { mean, median } from 'simple-statistics';
import { getCentroid, getDistance, getExtent } from './geometry';
import type { FrameSize } from './media';

/** Below this confidence, a keypoint's position is a guess. */
const MIN_KEYPOINT_CONFIDENCE = 0.2;
/** Eye-to-ankle length of a standing adult, in trunk lengths. */
const BODY_TO_TRUNK_RATIO = 2.8;
/** Size is weak evidence of identity, because a body that bends towards the camera seems to shrink. */
const SIZE_COST_WEIGHT = 0.5;

export function getKeypoint(keypoints: Keypoint[], name: KeypointName): Keypoint {
  return keypoints[KEYPOINT_INDEX[name]]!;
}

export function isConfident({ confidence }: Keypoint): boolean {
  return confidence >= MIN_KEYPOINT_CONFIDENCE;
}

/** Omits the five face keypoints. */
export function getJoints(keypoints: Keypoint[]): Keypoint[] {
  return keypoints.slice(KEYPOINT_INDEX.leftShoulder);
}

export function getMidpoint(keypoints: Keypoint[], joint: 'Shoulder' | 'Hip' | 'Knee' | 'Ankle'): Point {
  return getCentroid([getKeypoint(keypoints, `left${joint}`), getKeypoint(keypoints, `right${joint}`)]);
}

/** Estimates the standing length, which unlike the bounding box does not shrink in a squat. */
export function getBodyLength(keypoints: Keypoint[]): number {
  const trunkLength = getDistance(getMidpoint(keypoints, 'Shoulder'), getMidpoint(keypoints, 'Hip'));
  return Math.max(getExtent(keypoints), BODY_TO_TRUNK_RATIO * trunkLength);
}

export function getMedianBodyLength(poses: { keypoints: Keypoint[] }[]): number {
  return median(poses.map(({ keypoints }) => getBodyLength(keypoints)));
}

/** Mean displacement of the centroid and the feet, in body lengths, plus a cost for the change in size. */
export function getPositionCost(a: Keypoint[], b: Keypoint[]): number {
  const [lengthA, lengthB] = [getBodyLength(a), getBodyLength(b)];
  const displacement = mean([
    getDistance(getCentroid(a), getCentroid(b)),
    getDistance(getMidpoint(a, 'Ankle'), getMidpoint(b, 'Ankle')),
  ]);
  return displacement / Math.max(lengthA, lengthB) + SIZE_COST_WEIGHT * Math.abs(Math.log(lengthA / lengthB));
}

export function convertToPixels(keypoints: Keypoint[], { widthPx, heightPx }: FrameSize): Keypoint[] {
  return keypoints.map(({ x, y, confidence }) => ({ x: x * widthPx, y: y * heightPx, confidence }));
}

export function convertToNormalized(keypoints: Keypoint[], { widthPx, heightPx }: FrameSize): Keypoint[] {
  return keypoints.map(({ x, y, confidence }) => ({ x: x / widthPx, y: y / heightPx, confidence }));
}

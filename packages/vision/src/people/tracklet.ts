import { mean, sum } from 'simple-statistics';
import { getCentroid, getDistance } from '../geometry';
import { getBodyLength, getMidpoint } from '../keypoints';
import type { Detection } from './detect-people';

/** Detections of one person, sorted by time. Never empty. */
export type Tracklet = Detection[];

/** Size is weak evidence, because a body that bends towards the camera seems to shrink. */
const SIZE_COST_WEIGHT = 0.5;

/** Mean displacement of the centroid and the feet, in body lengths, plus a cost for the change in size. */
export function getPositionCost({ keypoints: a }: Detection, { keypoints: b }: Detection): number {
  const [lengthA, lengthB] = [getBodyLength(a), getBodyLength(b)];
  const displacement = mean([
    getDistance(getCentroid(a), getCentroid(b)),
    getDistance(getMidpoint(a, 'Ankle'), getMidpoint(b, 'Ankle')),
  ]);
  return displacement / Math.max(lengthA, lengthB) + SIZE_COST_WEIGHT * Math.abs(Math.log(lengthA / lengthB));
}

/** Prominence grows with the person's size, the model's confidence and the time on screen. */
export function sortByProminence(tracklets: Tracklet[]): Tracklet[] {
  const getProminence = (tracklet: Tracklet): number =>
    sum(tracklet.map(({ score, keypoints }) => score * getBodyLength(keypoints)));
  return tracklets.toSorted((a, b) => getProminence(b) - getProminence(a));
}

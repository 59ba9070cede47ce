import { sum } from 'simple-statistics';
import { getCentroid, getDistance } from '../geometry';
import { getBodyLength } from '../keypoints';
import type { Detection } from './detect-people';

/** Detections of one person, sorted by time. Never empty. */
export type Tracklet = Detection[];

/** Displacement in body lengths, plus the logarithm of the change in size. */
export function getPositionCost(a: Detection, b: Detection): number {
  const [lengthA, lengthB] = [getBodyLength(a.keypoints), getBodyLength(b.keypoints)];
  const displacement = getDistance(getCentroid(a.keypoints), getCentroid(b.keypoints));
  return displacement / Math.max(lengthA, lengthB) + Math.abs(Math.log(lengthA / lengthB));
}

/** Prominence grows with the person's size, the model's confidence and the time on screen. */
export function sortByProminence(tracklets: Tracklet[]): Tracklet[] {
  const getProminence = (tracklet: Tracklet): number =>
    sum(tracklet.map(({ score, keypoints }) => score * getBodyLength(keypoints)));
  return tracklets.toSorted((a, b) => getProminence(b) - getProminence(a));
}

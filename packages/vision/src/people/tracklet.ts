import { sum } from 'simple-statistics';
import { getBodyLength } from '../keypoints';
import type { Detection } from './detect-people';

export const DETECTION_RATE_HZ = 2;
/** Two detections that are farther apart are not from consecutive detection frames. */
export const MAX_DETECTION_INTERVAL_MS = 1.5 * (1000 / DETECTION_RATE_HZ);

/** Detections of one person, sorted by time. Never empty. */
export type Tracklet = Detection[];

/** Prominence grows with the person's size, the model's confidence and the time on screen. */
export function sortByProminence(tracklets: Tracklet[]): Tracklet[] {
  const getProminence = (tracklet: Tracklet): number =>
    sum(tracklet.map(({ score, keypoints }) => score * getBodyLength(keypoints)));
  return tracklets.toSorted((a, b) => getProminence(b) - getProminence(a));
}

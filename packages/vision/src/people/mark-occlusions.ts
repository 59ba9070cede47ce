import type { PoseFrame } from '@formcoach/contract';
import { median } from 'simple-statistics';
import { getBoundingBox, getCentroid } from '../geometry';
import { getBodyLength } from '../keypoints';
import type { Detection } from './detect-people';
import type { Tracklet } from './tracklet';

/** How far a body extends beyond its keypoints, in body lengths. */
const BODY_MARGIN = 0.15;
/** A person in front is clearly visible, unlike a duplicate detection of the person behind. */
const MIN_OCCLUDER_SCORE = 0.6;

/** Returns the detections of `person`, plus a frame of zero confidence wherever somebody else hides them. */
export function markOcclusions(person: Tracklet, people: Tracklet[]): PoseFrame[] {
  const frames = new Map<number, PoseFrame>(person.map((detection) => [detection.timeMs, detection]));
  const occluders = people.filter((other) => median(other.map(({ score }) => score)) >= MIN_OCCLUDER_SCORE);
  for (const detection of occluders.flat()) {
    const { timeMs } = detection;
    const lastSeen = person.findLast((candidate) => candidate.timeMs < timeMs);
    if (frames.has(timeMs) || !lastSeen || !isOccluding(detection, lastSeen)) continue;
    frames.set(timeMs, {
      timeMs,
      keypoints: lastSeen.keypoints.map((keypoint) => ({ ...keypoint, confidence: 0 })),
    });
  }
  return [...frames.values()].sort((a, b) => a.timeMs - b.timeMs);
}

function isOccluding(occluder: Detection, target: Detection): boolean {
  const { center, width, height } = getBoundingBox(occluder.keypoints);
  const marginPx = BODY_MARGIN * getBodyLength(occluder.keypoints);
  const { x, y } = getCentroid(target.keypoints);
  return Math.abs(x - center.x) <= width / 2 + marginPx && Math.abs(y - center.y) <= height / 2 + marginPx;
}

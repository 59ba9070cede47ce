import { interpolateValue, type Keypoint, type Point, type PoseFrame } from '@formcoach/contract';
import { getCentroid, getDistance } from '../geometry';
import { getBodyLength } from '../keypoints';
import { MAX_DETECTION_INTERVAL_MS } from '../people/tracklet';

/**
 * Detections within this offset outline the person's region. They span a rep, so that the region also covers
 * the positions between two detections. Without any, the person counts as absent.
 */
const MAX_DETECTION_OFFSET_MS = 2000;
/** In body lengths. */
const MAX_STATIONARY_DISPLACEMENT = 0.5;
const MAX_STATIONARY_SIZE_RATIO = 1.6;

export interface PersonLocation {
  expectedCenter: Point;
  /** Nearby poses, which together outline where the person's joints can be. */
  referencePoses: Keypoint[][];
  /** Whether the detector missed the person just before or after, so that they may be out of view. */
  isInDetectionGap: boolean;
}

/** Predicts where a person is at `timeMs` from their `detections`, in pixels. Undefined if absent or occluded. */
export function locatePerson(detections: PoseFrame[], timeMs: number): PersonLocation | undefined {
  const nearbyDetections = detections.filter(
    (detection) => Math.abs(detection.timeMs - timeMs) <= MAX_DETECTION_OFFSET_MS,
  );
  const previous =
    nearbyDetections.findLast((detection) => detection.timeMs <= timeMs) ?? nearbyDetections[0];
  const next = nearbyDetections.find((detection) => detection.timeMs >= timeMs) ?? previous;
  if (!previous || !next || isOccluded(previous) || isOccluded(next)) return undefined;

  const fraction = previous === next ? 0 : (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
  const [start, end] = [getCentroid(previous.keypoints), getCentroid(next.keypoints)];
  const nearest = fraction < 0.5 ? previous : next;
  const stationaryDetections = nearbyDetections.filter(({ keypoints }) =>
    isStationary(nearest.keypoints, keypoints),
  );
  return {
    expectedCenter: {
      x: interpolateValue(start.x, end.x, fraction),
      y: interpolateValue(start.y, end.y, fraction),
    },
    referencePoses: [...new Set([previous, next, ...stationaryDetections])].map(({ keypoints }) => keypoints),
    isInDetectionGap:
      previous === next
        ? previous.timeMs !== timeMs
        : next.timeMs - previous.timeMs > MAX_DETECTION_INTERVAL_MS,
  };
}

function isOccluded({ keypoints }: PoseFrame): boolean {
  return keypoints.every(({ confidence }) => confidence === 0);
}

/** False if the person walked, or the camera moved or cut, between the two poses. */
function isStationary(pose: Keypoint[], otherPose: Keypoint[]): boolean {
  const bodyLength = getBodyLength(pose);
  return (
    getDistance(getCentroid(pose), getCentroid(otherPose)) <= MAX_STATIONARY_DISPLACEMENT * bodyLength &&
    getBodyLength(otherPose) <= MAX_STATIONARY_SIZE_RATIO * bodyLength
  );
}

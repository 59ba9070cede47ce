import { mean, median } from 'simple-statistics';
import { getMidpoint, getPositionCost } from '../keypoints';
import { getAppearanceDistance, getMedianAppearance } from './appearance';
import type { Detection } from './detect-people';
import type { Tracklet } from './tracklet';

const MAX_LINK_GAP_MS = 2000;
/** One unit of cost is a displacement of one body length. */
const MAX_LINK_COST = 1.4;
const APPEARANCE_COST_WEIGHT = 3;
const SCORE_COST_WEIGHT = 0.5;
const GAP_COST_PER_MS = 0.1 / 1000;
/** Numbers of recent detections that a link is compared with, so that one outlier cannot redirect a tracklet. */
const POSITION_HISTORY_LENGTH = 3;
const APPEARANCE_HISTORY_LENGTH = 9;

/** Chains detections from frame to frame. A person who is lost for a while gets several tracklets. */
export function linkDetections(detectionsByFrame: Detection[][]): Tracklet[] {
  const tracklets: Tracklet[] = [];
  for (const detections of detectionsByFrame) extendTracklets(tracklets, detections);
  return tracklets;
}

/** Assigns the cheapest links first. Each remaining detection starts a tracklet. */
function extendTracklets(tracklets: Tracklet[], detections: Detection[]): void {
  const links = tracklets
    .flatMap((tracklet) =>
      detections.map((detection) => ({ tracklet, detection, cost: getLinkCost(tracklet, detection) })),
    )
    .filter(({ cost }) => cost <= MAX_LINK_COST)
    .sort((a, b) => a.cost - b.cost);

  const unlinkedDetections = new Set(detections);
  const extendedTracklets = new Set<Tracklet>();
  for (const { tracklet, detection } of links) {
    if (extendedTracklets.has(tracklet) || !unlinkedDetections.has(detection)) continue;
    tracklet.push(detection);
    extendedTracklets.add(tracklet);
    unlinkedDetections.delete(detection);
  }
  for (const detection of unlinkedDetections) tracklets.push([detection]);
}

function getLinkCost(tracklet: Tracklet, detection: Detection): number {
  const latest = tracklet.at(-1)!;
  const gapMs = detection.timeMs - latest.timeMs;
  if (gapMs > MAX_LINK_GAP_MS) return Infinity;

  const recentDetections = tracklet.slice(-POSITION_HISTORY_LENGTH);
  const getMeanCost = (predictions: Detection[]): number =>
    mean(predictions.map(({ keypoints }) => getPositionCost(keypoints, detection.keypoints)));
  const stationaryCost = getMeanCost(recentDetections);
  const walkingCost = getMeanCost(extrapolateWalk(recentDetections, detection.timeMs));
  const history = tracklet.slice(-APPEARANCE_HISTORY_LENGTH);
  const appearance = getMedianAppearance(history);
  return (
    Math.min(stationaryCost, walkingCost) +
    APPEARANCE_COST_WEIGHT * getAppearanceDistance(appearance, detection.appearance) +
    SCORE_COST_WEIGHT * Math.abs(median(history.map(({ score }) => score)) - detection.score) +
    GAP_COST_PER_MS * gapMs
  );
}

/** Moves each detection on to `timeMs`, at the hips' mean horizontal velocity. */
function extrapolateWalk(detections: Tracklet, timeMs: number): Detection[] {
  const [first, latest] = [detections[0]!, detections.at(-1)!];
  if (first === latest) return detections;
  const travelPx = getMidpoint(latest.keypoints, 'Hip').x - getMidpoint(first.keypoints, 'Hip').x;
  const velocityPxPerMs = travelPx / (latest.timeMs - first.timeMs);
  return detections.map((detection) => {
    const shiftPx = velocityPxPerMs * (timeMs - detection.timeMs);
    return {
      ...detection,
      keypoints: detection.keypoints.map((keypoint) => ({ ...keypoint, x: keypoint.x + shiftPx })),
    };
  });
}

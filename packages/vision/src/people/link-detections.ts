import { getAppearanceDistance } from './appearance';
import type { Detection } from './detect-people';
import { getPositionCost, type Tracklet } from './tracklet';

const MAX_LINK_GAP_MS = 2000;
/** One unit of cost is a displacement of one body length. */
const MAX_LINK_COST = 1.2;
const APPEARANCE_COST_WEIGHT = 2;
const GAP_COST_PER_MS = 0.2 / 1000;
/** A detection may continue any of this many recent ones, so that one outlier does not end a tracklet. */
const RECENT_DETECTION_COUNT = 3;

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
  const costs = tracklet
    .slice(-RECENT_DETECTION_COUNT)
    .filter(({ timeMs }) => detection.timeMs - timeMs <= MAX_LINK_GAP_MS)
    .map(
      (previous) =>
        getPositionCost(previous, detection) +
        APPEARANCE_COST_WEIGHT * getAppearanceDistance(previous.appearance, detection.appearance) +
        GAP_COST_PER_MS * (detection.timeMs - previous.timeMs),
    );
  return Math.min(...costs);
}

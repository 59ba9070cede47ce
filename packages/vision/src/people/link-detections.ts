import { median, sum } from 'simple-statistics';
import { getCentroid, getDistance } from '../geometry';
import { getBodyLength } from '../keypoints';
import { findMaximum } from '../math';
import { getAppearanceDistance, getMedianAppearance } from './appearance';
import type { Detection } from './detect-people';

const MAX_LINK_GAP_MS = 2000;
/** One unit of cost is a displacement of one body length. */
const MAX_LINK_COST = 1.2;
const APPEARANCE_COST_WEIGHT = 2;
const GAP_COST_PER_MS = 0.2 / 1000;
/** A detection may continue any of this many recent ones, so that one outlier does not end a tracklet. */
const RECENT_DETECTION_COUNT = 3;

const MAX_MERGE_APPEARANCE_DISTANCE = 0.15;
const MAX_MERGE_SIZE_RATIO = 2.5;
const MAX_MERGE_POSITION_COST = 0.6;
/** Tracklets that share more of their frames than this are two people, not one person detected twice. */
const MAX_MERGE_OVERLAP_FRACTION = 0.2;

/** Detections of one person, sorted by time. Never empty. */
export type Tracklet = Detection[];

/** Groups each frame's detections by person. The most prominent person comes first. */
export function linkDetections(detectionsByFrame: Detection[][]): Tracklet[] {
  const tracklets: Tracklet[] = [];
  for (const detections of detectionsByFrame) extendTracklets(tracklets, detections);
  return sortByProminence(mergeTracklets(sortByProminence(tracklets)));
}

/** Grows with the person's size, the model's confidence and the time on screen. */
export function getProminence(tracklet: Tracklet): number {
  return sum(tracklet.map(({ score, keypoints }) => score * getBodyLength(keypoints)));
}

function sortByProminence(tracklets: Tracklet[]): Tracklet[] {
  return tracklets.toSorted((a, b) => getProminence(b) - getProminence(a));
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

/** Displacement in body lengths, plus the logarithm of the change in size. */
function getPositionCost(a: Detection, b: Detection): number {
  const [lengthA, lengthB] = [getBodyLength(a.keypoints), getBodyLength(b.keypoints)];
  const displacement = getDistance(getCentroid(a.keypoints), getCentroid(b.keypoints));
  return displacement / Math.max(lengthA, lengthB) + Math.abs(Math.log(lengthA / lengthB));
}

/** Re-identifies a person after an occlusion, a scene cut or a return to the frame. */
function mergeTracklets(tracklets: Tracklet[]): Tracklet[] {
  const people: Tracklet[] = [];
  for (const tracklet of tracklets) {
    const person = people.find((candidate) => isSamePerson(candidate, tracklet));
    if (person) {
      person.push(...excludeSharedFrames(tracklet, person));
      person.sort((a, b) => a.timeMs - b.timeMs);
    } else {
      people.push([...tracklet]);
    }
  }
  return people;
}

function isSamePerson(person: Tracklet, tracklet: Tracklet): boolean {
  const sharedFrameCount = tracklet.length - excludeSharedFrames(tracklet, person).length;
  if (sharedFrameCount > MAX_MERGE_OVERLAP_FRACTION * Math.min(person.length, tracklet.length)) return false;
  return hasSamePosition(person, tracklet) || hasSameAppearance(person, tracklet);
}

function excludeSharedFrames(tracklet: Tracklet, other: Tracklet): Detection[] {
  const otherTimesMs = new Set(other.map(({ timeMs }) => timeMs));
  return tracklet.filter(({ timeMs }) => !otherTimesMs.has(timeMs));
}

function hasSamePosition(person: Tracklet, tracklet: Tracklet): boolean {
  const costs = tracklet.map((detection) => {
    const nearestInTime = findMaximum(person, ({ timeMs }) => -Math.abs(timeMs - detection.timeMs));
    return getPositionCost(nearestInTime, detection);
  });
  return median(costs) <= MAX_MERGE_POSITION_COST;
}

function hasSameAppearance(a: Tracklet, b: Tracklet): boolean {
  const getSize = (tracklet: Tracklet): number =>
    median(tracklet.map(({ keypoints }) => getBodyLength(keypoints)));
  const appearanceDistance = getAppearanceDistance(
    getMedianAppearance(a.map(({ appearance }) => appearance)),
    getMedianAppearance(b.map(({ appearance }) => appearance)),
  );
  const sizeRatio = Math.max(getSize(a) / getSize(b), getSize(b) / getSize(a));
  return appearanceDistance <= MAX_MERGE_APPEARANCE_DISTANCE && sizeRatio <= MAX_MERGE_SIZE_RATIO;
}

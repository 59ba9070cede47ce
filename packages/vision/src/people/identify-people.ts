import { median } from 'simple-statistics';
import { getMedianBodyLength, getPositionCost } from '../keypoints';
import { findMaximum } from '../math';
import { getAppearanceDistance, getMedianAppearance } from './appearance';
import type { Detection } from './detect-people';
import { linkDetections } from './link-detections';
import { MAX_DETECTION_INTERVAL_MS, sortByProminence, type Tracklet } from './tracklet';

const MIN_DETECTION_COUNT = 3;
const MIN_PEAK_SCORE = 0.4;
/** Tracklets that share more of their frames than this are two people, not one person detected twice. */
const MAX_SHARED_FRAME_FRACTION = 0.2;
const MAX_POSITION_COST = 0.6;
const MAX_APPEARANCE_DISTANCE = 0.15;
const MAX_SIZE_RATIO = 2.5;
const MIN_SUBJECT_SCORE = 0.7;

/** Groups each frame's detections by person. The most prominent person comes first. */
export function identifyPeople(detectionsByFrame: Detection[][]): Tracklet[] {
  // The strongest evidence goes first, because each merge rules out others.
  const tracklets = mergeTracklets(linkDetections(detectionsByFrame), hasSamePosition).filter(
    isPlausiblePerson,
  );
  return mergeTracklets(mergeTracklets(tracklets, hasSameAppearance), isSubjectAcrossCut);
}

function isPlausiblePerson(tracklet: Tracklet): boolean {
  return tracklet.length >= MIN_DETECTION_COUNT && tracklet.some(({ score }) => score >= MIN_PEAK_SCORE);
}

function mergeTracklets(
  tracklets: Tracklet[],
  isMatch: (person: Tracklet, tracklet: Tracklet) => boolean,
): Tracklet[] {
  const people: Tracklet[] = [];
  for (const tracklet of sortByProminence(tracklets)) {
    const person = people.find(
      (candidate) => !areConcurrent(candidate, tracklet) && isMatch(candidate, tracklet),
    );
    if (person) {
      person.push(...excludeSharedFrames(tracklet, person));
      person.sort((a, b) => a.timeMs - b.timeMs);
    } else {
      people.push([...tracklet]);
    }
  }
  return sortByProminence(people);
}

function excludeSharedFrames(tracklet: Tracklet, other: Tracklet): Detection[] {
  const otherTimesMs = new Set(other.map(({ timeMs }) => timeMs));
  return tracklet.filter(({ timeMs }) => !otherTimesMs.has(timeMs));
}

function areConcurrent(a: Tracklet, b: Tracklet): boolean {
  const sharedFrameCount = a.length - excludeSharedFrames(a, b).length;
  return sharedFrameCount > MAX_SHARED_FRAME_FRACTION * Math.min(a.length, b.length);
}

/** Matches a person after an occlusion. */
function hasSamePosition(person: Tracklet, tracklet: Tracklet): boolean {
  const costs = tracklet.map((detection) => {
    const nearestInTime = findMaximum(person, ({ timeMs }) => -Math.abs(timeMs - detection.timeMs));
    return getPositionCost(nearestInTime.keypoints, detection.keypoints);
  });
  return median(costs) <= MAX_POSITION_COST;
}

/** Matches a person who returns to the frame elsewhere. */
function hasSameAppearance(a: Tracklet, b: Tracklet): boolean {
  const appearanceDistance = getAppearanceDistance(getMedianAppearance(a), getMedianAppearance(b));
  const sizes = [a, b].map(getMedianBodyLength);
  return (
    appearanceDistance <= MAX_APPEARANCE_DISTANCE && Math.max(...sizes) <= MAX_SIZE_RATIO * Math.min(...sizes)
  );
}

/** Matches a clearly visible person who is replaced by another from one frame to the next. */
function isSubjectAcrossCut(a: Tracklet, b: Tracklet): boolean {
  const getClearTimesMs = (tracklet: Tracklet): number[] =>
    tracklet.filter(({ score }) => score >= MIN_SUBJECT_SCORE).map(({ timeMs }) => timeMs);
  const otherTimesMs = getClearTimesMs(b);
  return getClearTimesMs(a).some((timeMs) =>
    otherTimesMs.some((otherTimeMs) => Math.abs(timeMs - otherTimeMs) <= MAX_DETECTION_INTERVAL_MS),
  );
}

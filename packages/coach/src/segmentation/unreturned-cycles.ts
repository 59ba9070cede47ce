import { getItem, getMedian } from '../math/series';
import { getSampleCount } from '../motion/resample';
import type { Movement } from '../movement';
import { getPoseDistance } from './pose-distance';
import { getPeakProgress, type RepSegment } from './segment';

const MIN_PEAK_PROGRESS = 0.7;
/** Time at the far position which shows that the athlete arrived there before the clip ended. */
const MIN_ARRIVED_MS = 200;
const MIN_STUCK_MS = 1500;
const MIN_STUCK_FRACTION = 0.85;
const MAX_PEAK_DIFFERENCE = 0.08;
const MAX_POSE_DISTANCE = 0.09;
const MIN_RISE_TIME_RATIO = 0.8;
/** Lifting again takes a new set-up, while standing up follows the lowering at once. */
const MIN_SETUP_MS = 700;

function getRiseSampleCount({ positions }: RepSegment): number {
  return positions.arrival - positions.start;
}

function repeatsEarlierReps(segment: RepSegment, earlierSegments: RepSegment[]): boolean {
  const previous = earlierSegments.at(-1);
  if (!previous) return true;
  return (
    segment.positions.start - previous.positions.end >= getSampleCount(MIN_SETUP_MS) &&
    Math.abs(getPeakProgress(segment) - getMedian(earlierSegments.map(getPeakProgress))) <=
      MAX_PEAK_DIFFERENCE &&
    getPoseDistance(
      getItem(segment.bodies, segment.positions.turn),
      getItem(previous.bodies, previous.positions.turn),
    ) <= MAX_POSE_DISTANCE &&
    getRiseSampleCount(segment) >= MIN_RISE_TIME_RATIO * getMedian(earlierSegments.map(getRiseSampleCount))
  );
}

/** As opposed to a rep that the clip's end cuts on its way back. */
function isStuck({ progress, positions: { arrival, restEnd } }: RepSegment): boolean {
  return (
    restEnd - arrival >= getSampleCount(MIN_STUCK_MS) &&
    getItem(progress, restEnd) >= MIN_STUCK_FRACTION * getItem(progress, arrival)
  );
}

/** Applies `movement.unreturnedCycle`. */
export function filterUnreturnedCycles(segments: RepSegment[], { unreturnedCycle }: Movement): RepSegment[] {
  return segments.filter((segment, order) => {
    if (segment.hasReturned) return true;
    if (unreturnedCycle === 'none' || getPeakProgress(segment) < MIN_PEAK_PROGRESS) return false;

    if (unreturnedCycle === 'attempt') return isStuck(segment);
    if (segment.positions.restEnd - segment.positions.arrival < getSampleCount(MIN_ARRIVED_MS)) return false;
    return unreturnedCycle === 'rep' || repeatsEarlierReps(segment, segments.slice(0, order));
  });
}

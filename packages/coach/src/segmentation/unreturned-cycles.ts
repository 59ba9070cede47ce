import { getMedian } from '../math/series';
import { getSampleCount } from '../motion/resample';
import type { Movement } from '../movement';
import { getPeakProgress, type RepSegment } from './segment';

const MIN_PEAK_PROGRESS = 0.7;
/** Time at the far position which shows that the athlete arrived there before the clip ended. */
const MIN_ARRIVED_MS = 200;
const MIN_STUCK_MS = 1500;
const MAX_PEAK_DIFFERENCE = 0.08;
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
    getRiseSampleCount(segment) >= MIN_RISE_TIME_RATIO * getMedian(earlierSegments.map(getRiseSampleCount))
  );
}

/** Applies `movement.unreturnedCycle`. */
export function filterUnreturnedCycles(segments: RepSegment[], { unreturnedCycle }: Movement): RepSegment[] {
  return segments.filter((segment, order) => {
    if (segment.hasReturned) return true;
    if (unreturnedCycle === 'none' || getPeakProgress(segment) < MIN_PEAK_PROGRESS) return false;
    const staySampleCount = segment.positions.restEnd - segment.positions.arrival;
    if (unreturnedCycle === 'attempt') return staySampleCount >= getSampleCount(MIN_STUCK_MS);
    if (staySampleCount < getSampleCount(MIN_ARRIVED_MS)) return false;
    return unreturnedCycle === 'rep' || repeatsEarlierReps(segment, segments.slice(0, order));
  });
}

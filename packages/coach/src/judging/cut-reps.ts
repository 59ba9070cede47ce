import { getItem } from '../math/series';
import { getSampleCount } from '../motion/resample';
import type { Movement } from '../movement';
import { runCheck, type SetContext } from './run-check';

const EDGE_MS = 130;
const MIN_EDGE_PROGRESS_CHANGE = 0.04;

/** Drops a last rep that misses a standard only because the clip ends while the athlete is still moving. */
export function dropCutRep(set: SetContext, { standards }: Movement): SetContext {
  const lastSegment = set.segments.at(-1);
  if (!lastSegment) return set;
  const { progress, bodies } = lastSegment;
  const edgeIndex = -1 - getSampleCount(EDGE_MS);
  const isMoving = Math.abs(getItem(progress, -1) - getItem(progress, edgeIndex)) >= MIN_EDGE_PROGRESS_CHANGE;
  const isCut =
    isMoving &&
    standards
      .flatMap((standard) => runCheck(standard, { ...set, segments: [lastSegment] }))
      .some(({ result, atMs }) => result === 'missed' && atMs >= getItem(bodies, edgeIndex).timeMs);
  return isCut ? { ...set, segments: set.segments.slice(0, -1) } : set;
}

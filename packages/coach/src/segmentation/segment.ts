import { cameraViewSchema, type CameraView } from '@formcoach/contract';
import { findMaximumBy, getItem, type IndexRange } from '../math/series';
import type { WorkingSide } from '../measures/measure';
import type { Body } from '../motion/body';
import { createViewContext, type ViewContext } from '../motion/context';
import type { BasePosition, ExtraPosition, Position, Window } from '../movement';
import type { Signal } from './signal';

/** Sample index of each position. */
export type Positions = Record<BasePosition, number> & Partial<Record<ExtraPosition, number>>;

/** One rep before it is judged. `bodies` and `progress` span the whole clip. */
export interface RepSegment {
  bodies: Body[];
  progress: number[];
  positions: Positions;
  side: WorkingSide;
  /** True if the other limb rests or moves in turn, rather than merely lagging. */
  isSingleLimb: boolean;
  context: ViewContext;
  /** False if the athlete did not come back from the far position while in view. */
  hasReturned: boolean;
}

export function createSegment(
  bodies: Body[],
  { progress, side, view }: Signal,
  positions: Positions,
  hasReturned: boolean,
): RepSegment {
  const context = createViewContext(bodies.slice(positions.restStart, positions.restEnd + 1), view);
  return { bodies, progress, positions, side, isSingleLimb: false, context, hasReturned };
}

/** The samples within the given reps, without the time before, between and after them. */
export function getRepBodies(segments: RepSegment[]): Body[] {
  return segments.flatMap(({ bodies, positions }) => bodies.slice(positions.start, positions.end + 1));
}

/** The view from which most reps were judged. */
export function getMainView(segments: RepSegment[]): CameraView {
  const countReps = (view: CameraView): number =>
    segments.filter(({ context }) => context.view === view).length;
  return findMaximumBy(cameraViewSchema.options, countReps) ?? 'side';
}

export function getPeakProgress({ progress, positions }: RepSegment): number {
  return Math.max(...progress.slice(positions.outbound, positions.inbound + 1));
}

/** The larger of the rise to the peak and the fall from it. */
export function getAmplitude(segment: RepSegment): number {
  const { progress, positions } = segment;
  return (
    getPeakProgress(segment) - Math.min(getItem(progress, positions.start), getItem(progress, positions.end))
  );
}

function getPositionIndex({ positions }: RepSegment, position: Position): number {
  const index = positions[position];
  if (index === undefined) throw new Error(`position "${position}" is used before a PositionRule defines it`);
  return index;
}

/** A window whose positions are in reverse order collapses to its first position. */
export function getWindowRange(segment: RepSegment, [from, to]: Window): IndexRange {
  const first = getPositionIndex(segment, from);
  return { first, last: Math.max(first, getPositionIndex(segment, to)) };
}

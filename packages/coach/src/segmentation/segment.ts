import type { WorkingSide } from '../measures/measure';
import type { Body } from '../motion/body';
import type { ViewContext } from '../motion/context';
import type { BasePosition, ExtraPosition, Position, Window } from '../movement';
import type { IndexRange } from '../math/series';

/** Sample index of each position. */
export type Positions = Record<BasePosition, number> & Partial<Record<ExtraPosition, number>>;

/** One rep before it is judged. `bodies` and `progress` span the whole clip. */
export interface RepSegment {
  bodies: Body[];
  progress: number[];
  positions: Positions;
  side: WorkingSide;
  context: ViewContext;
}

export function getPositionIndex({ positions }: RepSegment, position: Position): number {
  const index = positions[position];
  if (index === undefined) throw new Error(`position "${position}" is used before a PositionRule defines it`);
  return index;
}

/** A window whose positions are in reverse order collapses to its first position. */
export function getWindowRange(segment: RepSegment, [from, to]: Window): IndexRange {
  const first = getPositionIndex(segment, from);
  return { first, last: Math.max(first, getPositionIndex(segment, to)) };
}

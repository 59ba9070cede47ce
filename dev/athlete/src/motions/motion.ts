import type { Verdict } from '@formcoach/contract';
import type { Pose } from '../body';

export const FULL_PLATE_RADIUS_M = 0.225;

export type Equipment = { kind: 'barbell'; plateRadiusM: number } | { kind: 'pull-up-bar' };

/** An exercise as a function of one key angle, which a rep moves from `startDeg` to `turnDeg` and back. */
export interface Motion {
  startDeg: number;
  /** A `no_rep` covers about 80% of the range to the standard, and an `attempt` about 45%. */
  turnDeg: Record<Verdict, number>;
  getPose(keyAngleDeg: number): Pose;
  equipment?: Equipment;
  /** The region that the body and its equipment occupy during a rep. */
  bounds: { minX: number; maxX: number; maxY: number };
  isLandscape?: boolean;
}

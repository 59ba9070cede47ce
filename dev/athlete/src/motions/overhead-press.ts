import { interpolateValue } from '@formcoach/contract';
import { getBarReach, getGrippingArm, getStandingLeg, LENGTHS_M, MID_FOOT_X_M, type Pose } from '../body';
import { movePoint } from '../geometry';
import type { Motion } from './motion';

const RACK_ELBOW_DEG = 28;
const LOCKOUT_ELBOW_DEG = 178;

function getOverheadPressPose(elbowDeg: number): Pose {
  const progress = (elbowDeg - RACK_ELBOW_DEG) / (LOCKOUT_ELBOW_DEG - RACK_ELBOW_DEG);
  // The trunk leans back until the bar has passed the face, so that the bar travels vertically.
  const leanDeg = interpolateValue(-9, 1, progress ** 2);
  const leg = getStandingLeg(1, -1);
  const shoulder = movePoint(leg.hip, LENGTHS_M.trunk, leanDeg);
  const heightAboveShoulderM = Math.sqrt(getBarReach(elbowDeg) ** 2 - (MID_FOOT_X_M - shoulder.x) ** 2);
  const bar = { x: MID_FOOT_X_M, y: shoulder.y + heightAboveShoulderM };
  return { ...leg, shoulder, ...getGrippingArm(shoulder, bar), bar, headDeg: 1.5 * leanDeg + 4 };
}

/** The key angle is the elbow's inner angle. */
export const OVERHEAD_PRESS: Motion = {
  startDeg: RACK_ELBOW_DEG,
  turnDeg: { valid: LOCKOUT_ELBOW_DEG, no_rep: 136, attempt: 90 },
  getPose: getOverheadPressPose,
  equipment: { kind: 'barbell', plateRadiusM: 0.13 },
  bounds: { minX: -0.35, maxX: 0.45, maxY: 2.25 },
};

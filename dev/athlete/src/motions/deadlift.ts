import { getBarReach, getGrippingArm, getStandingLeg, LENGTHS_M, MID_FOOT_X_M, type Pose } from '../body';
import { findRoot, movePoint, type Vector } from '../geometry';
import { FULL_PLATE_RADIUS_M, type Motion } from './motion';

/** The bar travels vertically, just in front of the legs. */
const BAR_X_M = MID_FOOT_X_M + 0.04;
const ARM_REACH_M = getBarReach(177);
/** The hip flexion at which the knees are bent the most. */
const MAX_FLEXION_DEG = 135;

function getDeadliftPose(hipDeg: number): Pose & { bar: Vector } {
  const flexionDeg = 180 - hipDeg;
  // The knees extend first, so the thigh's share of the hip flexion falls as the bar rises.
  const kneeBend = (flexionDeg / MAX_FLEXION_DEG) ** 2;
  const thighDeg = flexionDeg * (0.38 + 0.125 * kneeBend);
  const leg = getStandingLeg(1 + 15 * kneeBend, thighDeg);
  const leanDeg = flexionDeg - thighDeg;
  const shoulder = movePoint(leg.hip, LENGTHS_M.trunk, leanDeg);
  const bar = { x: BAR_X_M, y: shoulder.y - Math.sqrt(ARM_REACH_M ** 2 - (BAR_X_M - shoulder.x) ** 2) };
  return { ...leg, shoulder, ...getGrippingArm(shoulder, bar), bar, headDeg: 0.6 * leanDeg };
}

/** The key angle is the hip's inner angle. Each rep starts with the plate on the floor. */
export const DEADLIFT: Motion = {
  startDeg: findRoot((hipDeg) => getDeadliftPose(hipDeg).bar.y - FULL_PLATE_RADIUS_M, 20, 90),
  turnDeg: { valid: 180, no_rep: 139, attempt: 102 },
  getPose: getDeadliftPose,
  equipment: { kind: 'barbell', plateRadiusM: FULL_PLATE_RADIUS_M },
  bounds: { minX: -0.45, maxX: 0.55, maxY: 1.8 },
};

import { getBarReach, getCenterOfMassX, getGrippingArm, LENGTHS_M, type Pose } from '../body';
import { findRoot, movePoint, type Vector } from '../geometry';
import type { Motion } from './motion';

const BAR: Vector = { x: 0, y: 2.3 };
const HANG_ELBOW_DEG = 177;
const TOP_ELBOW_DEG = 34;
/** How far the shoulder moves back, so that the face passes behind the bar. */
const MAX_SETBACK_M = 0.185;

function getPullUpPose(elbowDeg: number): Pose {
  const setbackM = (MAX_SETBACK_M * (HANG_ELBOW_DEG - elbowDeg)) / (HANG_ELBOW_DEG - TOP_ELBOW_DEG);
  const shoulder = { x: BAR.x - setbackM, y: BAR.y - Math.sqrt(getBarReach(elbowDeg) ** 2 - setbackM ** 2) };
  const arm = getGrippingArm(shoulder, BAR);

  function getPoseForPike(pikeDeg: number): Pose {
    const hip = movePoint(shoulder, LENGTHS_M.trunk, 180 - 0.7 * pikeDeg);
    const knee = movePoint(hip, LENGTHS_M.thigh, 176 - pikeDeg);
    const ankle = movePoint(knee, LENGTHS_M.shin, 188 - pikeDeg);
    return {
      ankle,
      knee,
      hip,
      shoulder,
      ...arm,
      bar: BAR,
      headDeg: 4 - 0.3 * pikeDeg,
      footDeg: 35 - pikeDeg,
    };
  }

  // The legs swing forward to keep the centre of mass under the bar.
  return getPoseForPike(findRoot((pikeDeg) => getCenterOfMassX(getPoseForPike(pikeDeg), 0) - BAR.x, -20, 60));
}

/** The key angle is the elbow's inner angle. */
export const PULL_UP: Motion = {
  startDeg: HANG_ELBOW_DEG,
  turnDeg: { valid: TOP_ELBOW_DEG, no_rep: 55, attempt: 100 },
  getPose: getPullUpPose,
  equipment: { kind: 'pull-up-bar' },
  bounds: { minX: -0.55, maxX: 0.7, maxY: 2.62 },
};

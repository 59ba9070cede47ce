import { LENGTHS_M, type Pose } from '../body';
import { getDirectionDeg, getReach, movePoint, solveJoint, type Vector } from '../geometry';
import type { Motion } from './motion';

const ANKLE: Vector = { x: 0, y: 0.2 };
const WRIST: Vector = { x: 1.21, y: 0.035 };
const ANKLE_TO_SHOULDER_M = LENGTHS_M.shin + LENGTHS_M.thigh + LENGTHS_M.trunk;

function getPushUpPose(elbowDeg: number): Pose {
  const armReachM = getReach(LENGTHS_M.upperArm, LENGTHS_M.forearm, elbowDeg);
  const shoulder = solveJoint(WRIST, armReachM, ANKLE, ANKLE_TO_SHOULDER_M);
  const bodyDeg = getDirectionDeg(ANKLE, shoulder);
  const knee = movePoint(ANKLE, LENGTHS_M.shin, bodyDeg);
  return {
    ankle: ANKLE,
    knee,
    hip: movePoint(knee, LENGTHS_M.thigh, bodyDeg),
    shoulder,
    elbow: solveJoint(shoulder, LENGTHS_M.upperArm, WRIST, LENGTHS_M.forearm),
    wrist: WRIST,
    headDeg: bodyDeg - 18,
    footDeg: 80,
    handDeg: 90,
  };
}

/** The key angle is the elbow's inner angle. */
export const PUSH_UP: Motion = {
  startDeg: 177,
  turnDeg: { valid: 50, no_rep: 80, attempt: 114 },
  getPose: getPushUpPose,
  bounds: { minX: -0.15, maxX: 1.72, maxY: 0.85 },
  isLandscape: true,
};

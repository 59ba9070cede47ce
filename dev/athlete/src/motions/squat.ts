import { interpolateValue } from '@formcoach/contract';
import {
  getCenterOfMassX,
  getFreeArm,
  getGrippingArm,
  getStandingLeg,
  LENGTHS_M,
  MID_FOOT_X_M,
  type Leg,
  type Pose,
} from '../body';
import { findRoot, movePoint } from '../geometry';
import { FULL_PLATE_RADIUS_M, type Motion } from './motion';

/** The key angle is the thigh's, from vertical. */
const THIGH_ANGLES = { startDeg: 0, turnDeg: { valid: 105, no_rep: 64, attempt: 35 } };
const BARBELL_MASS_FRACTION = 0.8;
/** A standing person balances slightly behind mid-foot. */
const STANDING_BALANCE_X_M = 0.02;

/** Rises from 0 to 1 with decreasing slope as `thighDeg` approaches `limitDeg`. */
function getEasedFraction(thighDeg: number, limitDeg: number): number {
  return Math.sin((Math.min(thighDeg / limitDeg, 1) * Math.PI) / 2);
}

/** Solves the trunk's lean so that the centre of mass stays over the foot. */
function getBalancedPose(
  thighDeg: number,
  barbellMassFraction: number,
  getPoseForLean: (leg: Leg, leanDeg: number) => Pose,
): Pose {
  const depth = getEasedFraction(thighDeg, 100);
  const leg = getStandingLeg(interpolateValue(2, 36, depth), thighDeg);
  const balanceX = interpolateValue(STANDING_BALANCE_X_M, MID_FOOT_X_M, depth);
  const getImbalance = (leanDeg: number): number =>
    getCenterOfMassX(getPoseForLean(leg, leanDeg), barbellMassFraction) - balanceX;
  return getPoseForLean(leg, findRoot(getImbalance, -10, 80));
}

function getAirSquatPose(thighDeg: number): Pose {
  const armDeg = interpolateValue(184, 92, getEasedFraction(thighDeg, 80));
  return getBalancedPose(thighDeg, 0, (leg, leanDeg) => {
    const shoulder = movePoint(leg.hip, LENGTHS_M.trunk, leanDeg);
    return { ...leg, shoulder, ...getFreeArm(shoulder, armDeg, armDeg - 12), headDeg: 0.3 * leanDeg };
  });
}

function getBackSquatPose(thighDeg: number): Pose {
  return getBalancedPose(thighDeg, BARBELL_MASS_FRACTION, (leg, leanDeg) => {
    const shoulder = movePoint(leg.hip, LENGTHS_M.trunk, leanDeg);
    const bar = movePoint(shoulder, 0.085, leanDeg - 55);
    const arm = getGrippingArm(shoulder, bar, { isBarOnBack: true });
    return { ...leg, shoulder, ...arm, bar, headDeg: 6 + 0.4 * leanDeg };
  });
}

export const AIR_SQUAT: Motion = {
  ...THIGH_ANGLES,
  getPose: getAirSquatPose,
  bounds: { minX: -0.36, maxX: 0.9, maxY: 1.8 },
};

export const BACK_SQUAT: Motion = {
  ...THIGH_ANGLES,
  getPose: getBackSquatPose,
  equipment: { kind: 'barbell', plateRadiusM: FULL_PLATE_RADIUS_M },
  bounds: { minX: -0.4, maxX: 0.5, maxY: 1.8 },
};

import { getDirectionDeg, getReach, movePoint, solveJoint, type Vector } from './geometry';

/** Segment lengths of a person 1.77 m tall. `grip` runs from the wrist to the centre of a held bar. */
export const LENGTHS_M = { shin: 0.43, thigh: 0.43, trunk: 0.5, upperArm: 0.3, forearm: 0.26, grip: 0.07 };
const ELBOW_TO_BAR_M = LENGTHS_M.forearm + LENGTHS_M.grip;

export const STANDING_ANKLE: Vector = { x: 0, y: 0.08 };
export const MID_FOOT_X_M = 0.06;

/** Parallax of the far limbs. Without it the model finds only one arm and one leg. */
export const FAR_SIDE_OFFSET: Vector = { x: 0.04, y: 0.02 };

export interface Leg {
  ankle: Vector;
  knee: Vector;
  hip: Vector;
}

export interface Arm {
  elbow: Vector;
  wrist: Vector;
}

/** The joints of the side that faces the camera. */
export interface Pose extends Leg, Arm {
  shoulder: Vector;
  /** Direction of the crown of the head. */
  headDeg: number;
  /** Forward rotation of the foot. Default: flat on the floor. */
  footDeg?: number;
  /** Direction of the fingers. Default: in line with the forearm. */
  handDeg?: number;
  /** Centre of the bar that the hands hold. */
  bar?: Vector;
}

/** The shin leans forward and the thigh backward, each by the given angle from vertical. */
export function getStandingLeg(shinDeg: number, thighDeg: number): Leg {
  const knee = movePoint(STANDING_ANKLE, LENGTHS_M.shin, shinDeg);
  return { ankle: STANDING_ANKLE, knee, hip: movePoint(knee, LENGTHS_M.thigh, -thighDeg) };
}

export function getFreeArm(shoulder: Vector, upperArmDeg: number, forearmDeg: number): Arm {
  const elbow = movePoint(shoulder, LENGTHS_M.upperArm, upperArmDeg);
  return { elbow, wrist: movePoint(elbow, LENGTHS_M.forearm, forearmDeg) };
}

/** The arm that holds `bar` with a straight wrist. A bar on the back puts the elbow behind the trunk. */
export function getGrippingArm(shoulder: Vector, bar: Vector, { isBarOnBack = false } = {}): Arm {
  const elbow = isBarOnBack
    ? solveJoint(bar, ELBOW_TO_BAR_M, shoulder, LENGTHS_M.upperArm)
    : solveJoint(shoulder, LENGTHS_M.upperArm, bar, ELBOW_TO_BAR_M);
  return { elbow, wrist: movePoint(elbow, LENGTHS_M.forearm, getDirectionDeg(elbow, bar)) };
}

/** Distance from the shoulder to a held bar at the inner elbow angle `elbowDeg`. */
export function getBarReach(elbowDeg: number): number {
  return getReach(LENGTHS_M.upperArm, ELBOW_TO_BAR_M, elbowDeg);
}

export function getHeadCenter({ hip, shoulder, headDeg }: Pose): Vector {
  const neck = movePoint(shoulder, 0.08, getDirectionDeg(hip, shoulder) + 8);
  return movePoint(neck, 0.13, headDeg + 10);
}

/** Horizontal centre of mass of the body and its barbell, whose mass is a fraction of the body's. */
export function getCenterOfMassX(pose: Pose, barbellMassFraction: number): number {
  const { ankle, knee, hip, shoulder, elbow, wrist, bar } = pose;
  const segments = [
    { massFraction: 0.12, x: (ankle.x + knee.x) / 2 },
    { massFraction: 0.24, x: (knee.x + hip.x) / 2 },
    { massFraction: 0.46, x: (hip.x + shoulder.x) / 2 },
    { massFraction: 0.08, x: getHeadCenter(pose).x },
    { massFraction: 0.055, x: (shoulder.x + elbow.x) / 2 },
    { massFraction: 0.045, x: (elbow.x + wrist.x) / 2 },
    { massFraction: barbellMassFraction, x: bar?.x ?? 0 },
  ];
  return segments.reduce((sum, { massFraction, x }) => sum + massFraction * x, 0) / (1 + barbellMassFraction);
}

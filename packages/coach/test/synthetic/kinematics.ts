import { interpolateValue, type KeypointName } from '@formcoach/contract';

/** In trunk lengths: forward, up, and to the athlete's left. */
export type Vector3 = [x: number, y: number, z: number];
export type Joints = Record<KeypointName, Vector3>;

/**
 * Directions of a limb's two segments, in degrees and relative to the room, not to the trunk.
 * Swing: 0 points down, 90 forward, 180 up, -90 backward. Abduction then tilts the segment away from the
 * midline: 90 points sideways, and 180 opposite to the swing.
 */
export type Limb = [upperSwing: number, lowerSwing: number, upperAbduction?: number, lowerAbduction?: number];

/** Angles in degrees, distances in trunk lengths. The default is standing with the arms hanging. */
export interface Pose {
  /** Forward lean: 90 is prone, -90 supine, 180 inverted. */
  trunk?: number;
  /** Flexion relative to the trunk. */
  neck?: number;
  sideLean?: number;
  /** Rotation of the shoulders and arms about the trunk. */
  twist?: number;
  /** Rotation of the whole body onto its left side. */
  roll?: number;
  shrug?: number;
  arms?: Limb;
  legs?: Limb;
  /** Default: `arms`. */
  leftArm?: Limb;
  /** Default: `legs`. */
  leftLeg?: Limb;
  /** Displacement of the anchor. */
  forward?: number;
  up?: number;
}

/** The pair of joints that stays fixed in the room. */
export type Anchor = 'Ankle' | 'Knee' | 'Hip' | 'Shoulder' | 'Wrist';

const LENGTHS = { thigh: 0.8, shin: 0.77, upperArm: 0.58, forearm: 0.5, halfShoulders: 0.35, halfHips: 0.21 };
const DEFAULT_ABDUCTION_DEG = 5;
const FORWARD_AXIS: Vector3 = [1, 0, 0];
const RIGHT_AXIS: Vector3 = [0, 0, -1];

const getSine = (angleDeg: number) => Math.sin((angleDeg * Math.PI) / 180);
const getCosine = (angleDeg: number) => Math.cos((angleDeg * Math.PI) / 180);

export function addScaled(origin: Vector3, direction: Vector3, scale = 1): Vector3 {
  return [
    origin[0] + scale * direction[0],
    origin[1] + scale * direction[1],
    origin[2] + scale * direction[2],
  ];
}

/** Rodrigues' rotation about a unit axis through the origin. */
export function rotateVector([x, y, z]: Vector3, axis: Vector3, angleDeg: number): Vector3 {
  const [axisX, axisY, axisZ] = axis;
  const cosine = getCosine(angleDeg);
  const cross: Vector3 = [axisY * z - axisZ * y, axisZ * x - axisX * z, axisX * y - axisY * x];
  const dot = axisX * x + axisY * y + axisZ * z;
  return addScaled(
    addScaled([x * cosine, y * cosine, z * cosine], cross, getSine(angleDeg)),
    axis,
    dot * (1 - cosine),
  );
}

function completeLimb(
  [
    upperSwing,
    lowerSwing,
    upperAbduction = DEFAULT_ABDUCTION_DEG,
    lowerAbduction = DEFAULT_ABDUCTION_DEG,
  ]: Limb = [0, 0],
): Limb {
  return [upperSwing, lowerSwing, upperAbduction, lowerAbduction];
}

export function completePose(pose: Pose): Required<Pose> {
  return {
    trunk: 0,
    neck: 0,
    sideLean: 0,
    twist: 0,
    roll: 0,
    shrug: 0,
    forward: 0,
    up: 0,
    ...pose,
    arms: completeLimb(pose.arms),
    legs: completeLimb(pose.legs),
    leftArm: completeLimb(pose.leftArm ?? pose.arms),
    leftLeg: completeLimb(pose.leftLeg ?? pose.legs),
  };
}

export function mirrorPose(pose: Required<Pose>): Required<Pose> {
  const { arms, legs, leftArm, leftLeg, sideLean, twist } = pose;
  return {
    ...pose,
    arms: leftArm,
    legs: leftLeg,
    leftArm: arms,
    leftLeg: legs,
    sideLean: -sideLean,
    twist: -twist,
  };
}

export function interpolatePose(from: Required<Pose>, to: Required<Pose>, fraction: number): Required<Pose> {
  const entries = Object.entries(from).map(([key, value]) => [
    key,
    Array.isArray(value)
      ? value.map((angleDeg, index) => interpolateValue(angleDeg, to[key][index], fraction))
      : interpolateValue(value, to[key], fraction),
  ]);
  return Object.fromEntries(entries);
}

function getDirection(swingDeg: number, abductionDeg: number, sideSign: number): Vector3 {
  const sagittalLength = getCosine(abductionDeg);
  return [
    getSine(swingDeg) * sagittalLength,
    -getCosine(swingDeg) * sagittalLength,
    sideSign * getSine(abductionDeg),
  ];
}

/** One side's joints, relative to the middle of the pelvis. `sideSign` is 1 for left and -1 for right. */
function solveSide(pose: Required<Pose>, arm: Limb, leg: Limb, sideSign: number): Record<string, Vector3> {
  const spine = rotateVector([0, 1, 0], RIGHT_AXIS, pose.trunk);
  const getHeadPoint = (offset: Vector3) =>
    addScaled(spine, rotateVector(offset, RIGHT_AXIS, pose.trunk + pose.neck));
  const applyTrunkRotation = (point: Vector3) =>
    rotateVector(rotateVector(point, spine, pose.twist), FORWARD_AXIS, pose.sideLean);

  const shoulder = addScaled([0, 0, sideSign * LENGTHS.halfShoulders], spine, 1 + pose.shrug);
  const elbow = addScaled(shoulder, getDirection(arm[0], arm[2], sideSign), LENGTHS.upperArm);
  const wrist = addScaled(elbow, getDirection(arm[1], arm[3], sideSign), LENGTHS.forearm);
  const hip: Vector3 = [0, 0, sideSign * LENGTHS.halfHips];
  const knee = addScaled(hip, getDirection(leg[0], leg[2], sideSign), LENGTHS.thigh);
  return {
    Nose: applyTrunkRotation(getHeadPoint([0.21, 0.3, 0])),
    Eye: applyTrunkRotation(getHeadPoint([0.17, 0.37, sideSign * 0.06])),
    Ear: applyTrunkRotation(getHeadPoint([0.02, 0.34, sideSign * 0.15])),
    Shoulder: applyTrunkRotation(shoulder),
    Elbow: applyTrunkRotation(elbow),
    Wrist: applyTrunkRotation(wrist),
    Hip: hip,
    Knee: knee,
    Ankle: addScaled(knee, getDirection(leg[1], leg[3], sideSign), LENGTHS.shin),
  };
}

/** Forward kinematics. The anchor's midpoint is at x = `pose.forward`, and its lower joint at y = `pose.up`. */
export function solveJoints(pose: Required<Pose>, anchor: Anchor): Joints {
  const sides = {
    left: solveSide(pose, pose.leftArm, pose.leftLeg, 1),
    right: solveSide(pose, pose.arms, pose.legs, -1),
  };
  const joints = {} as Joints;
  for (const [side, points] of Object.entries(sides)) {
    for (const [name, point] of Object.entries(points)) {
      joints[name === 'Nose' ? 'nose' : side + name] = rotateVector(point, FORWARD_AXIS, pose.roll);
    }
  }
  const [left, right] = [joints[`left${anchor}`], joints[`right${anchor}`]];
  const offset: Vector3 = [
    pose.forward - (left[0] + right[0]) / 2,
    pose.up - Math.min(left[1], right[1]),
    -(left[2] + right[2]) / 2,
  ];
  for (const [name, point] of Object.entries(joints)) joints[name] = addScaled(point, offset);
  return joints;
}

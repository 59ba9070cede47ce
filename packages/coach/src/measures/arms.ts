import { getAngleDeg, getDistance, getInclinationDeg, getInclinationFromHeightDeg } from '../math/geometry';
import type { Body, JointSet } from '../motion/body';
import {
  createAngleMeasure,
  createDistanceMeasure,
  createElevationMeasure,
  createExtremeSideMeasure,
  createForwardOffsetMeasure,
  createHeightMeasure,
  createHorizontalLine,
  createMeasuredLine,
  createPairMeasure,
  createVerticalLine,
} from './factories';
import type { Measure } from './measure';

/** In trunk lengths. */
const MAX_LEVEL_HAND_DIFFERENCE = 0.5;

/** Rescales a distance from percent of the trunk to percent of the arm, which removes differences in build. */
function scaleToArmLength(measure: Measure): Measure {
  return {
    ...measure,
    getValue: (joints, body, context) =>
      measure.getValue(joints, body, context) /
      (context.segmentLengths.upperArm + context.segmentLengths.forearm),
  };
}

export const ELBOW_ANGLE = createAngleMeasure('shoulder', 'elbow', 'wrist');

/** 0° hanging, 90° level, 180° pointing up. */
export const UPPER_ARM_ELEVATION = createElevationMeasure('upperArm');
export const FOREARM_ELEVATION = createElevationMeasure('forearm');

/** Percent of the arm's length: -100 hanging, 100 locked overhead. */
export const WRIST_OVER_SHOULDER = scaleToArmLength(createHeightMeasure('wrist', 'shoulder'));
export const HIGHER_WRIST_OVER_SHOULDER = createExtremeSideMeasure(WRIST_OVER_SHOULDER, 'max');
export const LOWER_WRIST_OVER_SHOULDER = createExtremeSideMeasure(WRIST_OVER_SHOULDER, 'min');
/** Percent of the arm's length. */
export const ARM_REACH = scaleToArmLength(createDistanceMeasure('shoulder', 'wrist'));

/** The line from shoulder to wrist: 0° hanging, 90° level, 180° overhead. */
export const ARM_ELEVATION: Measure = {
  ...ARM_REACH,
  unit: 'deg',
  getValue: (...pose) =>
    getInclinationFromHeightDeg(
      -WRIST_OVER_SHOULDER.getValue(...pose),
      Math.max(90, ARM_REACH.getValue(...pose)),
    ),
  getShapes: ({ shoulder, wrist }, body) => [
    createHorizontalLine(shoulder, body),
    createMeasuredLine(shoulder, wrist),
  ],
};

export const WRIST_OVER_ELBOW = createHeightMeasure('wrist', 'elbow');
export const WRIST_OVER_HIP = createHeightMeasure('wrist', 'hip');
export const WRIST_OVER_KNEE = createHeightMeasure('wrist', 'knee');
export const WRIST_OVER_ANKLE = createHeightMeasure('wrist', 'ankle');
export const FOOT_TO_HAND_DISTANCE = createDistanceMeasure('ankle', 'wrist');

export const WRIST_AHEAD_OF_HIP = createForwardOffsetMeasure('wrist', 'hip');
export const WRIST_AHEAD_OF_ANKLE = createForwardOffsetMeasure('wrist', 'ankle');
export const HAND_SEPARATION = createPairMeasure('wrist', getDistance);
export const ELBOW_SEPARATION = createPairMeasure('elbow', getDistance);

/** The midpoint of two raised arms, which cancels the grip's width, or the only arm that is raised. */
function getRaisedArm({ left, right, center, trunkLength }: Body): JointSet {
  if (Math.abs(left.wrist.y - right.wrist.y) <= MAX_LEVEL_HAND_DIFFERENCE * trunkLength) return center;
  return left.wrist.y > right.wrist.y ? left : right;
}

/** How far a raised arm leans forward of vertical. */
export const ARM_FORWARD_TILT: Measure = {
  unit: 'deg',
  joints: ['shoulder', 'wrist'],
  getValue: (_, body, { facing }) => {
    const { shoulder, wrist } = getRaisedArm(body);
    return Math.sign(facing * (wrist.x - shoulder.x)) * getInclinationDeg(shoulder, wrist);
  },
  getShapes: (_, body) => {
    const { shoulder, wrist } = getRaisedArm(body);
    return [
      createVerticalLine(shoulder, wrist.y),
      { kind: 'angle', from: { x: shoulder.x, y: wrist.y }, vertex: shoulder, to: wrist },
    ];
  },
};

/** The angle between the line through the hands and that through the shoulders. */
export const HAND_TILT: Measure = {
  ...HAND_SEPARATION,
  unit: 'deg',
  getValue: (_, { left, right }) => {
    const handLine = { x: right.wrist.x - left.wrist.x, y: right.wrist.y - left.wrist.y };
    const shoulderLine = { x: right.shoulder.x - left.shoulder.x, y: right.shoulder.y - left.shoulder.y };
    const angleDeg = getAngleDeg(handLine, { x: 0, y: 0 }, shoulderLine);
    return Math.min(angleDeg, 180 - angleDeg);
  },
};

/** How much wider the elbows are than the hands. */
export const ELBOW_FLARE: Measure = {
  ...ELBOW_SEPARATION,
  joints: ['elbow', 'wrist'],
  getValue: (...pose) => ELBOW_SEPARATION.getValue(...pose) - HAND_SEPARATION.getValue(...pose),
};

import { getDistance, interpolateVector, type Vector } from '../math/geometry';
import { MIN_CONFIDENCE, type Body, type JointSet } from '../motion/body';
import {
  createAngleMeasure,
  createDistanceMeasure,
  createElevationMeasure,
  createExtremeSideMeasure,
  createHeightMeasure,
  createHorizontalLine,
  createMeasuredLine,
  createPairMeasure,
  createVerticalLine,
  getTrunkPercent,
} from './factories';
import type { Measure } from './measure';

/** With the hip crease level with the top of the knee, the model's hip is this far above its knee. */
const HIP_KEYPOINT_BIAS_DEG = 7;
const PARALLEL_DEG = 90;
/** In a balanced squat the shin tilts about half as far as the thigh, up to the ankle's range. */
const SHIN_TO_THIGH_TILT_RATIO = 0.55;
const MAX_SHIN_TILT_DEG = 27;

export const KNEE_ANGLE = createAngleMeasure('hip', 'knee', 'ankle');
export const SHIN_ELEVATION = createElevationMeasure('shin');
export const THIGH_ELEVATION = createElevationMeasure('thigh');

/** `THIGH_ELEVATION`, drawn against the vertical. */
export const THIGH_TILT: Measure = {
  ...THIGH_ELEVATION,
  getShapes: ({ hip, knee }, { trunkLength }) => [
    createVerticalLine(knee, knee.y + trunkLength),
    createMeasuredLine(knee, hip),
  ],
};

/** The thigh's angle from vertical by body surfaces, as a judge sees it: 90° is parallel. */
export const SQUAT_DEPTH: Measure = {
  ...THIGH_ELEVATION,
  getValue: (...pose) =>
    (THIGH_ELEVATION.getValue(...pose) * PARALLEL_DEG) / (PARALLEL_DEG - HIP_KEYPOINT_BIAS_DEG),
};

/** Measured side-on. Elsewhere it is inferred from the thigh, since heights hardly change at small tilts. */
export const SQUAT_SHIN_TILT: Measure = {
  ...THIGH_ELEVATION,
  getValue: (joints, body, context) => {
    const inferredDeg = Math.min(
      MAX_SHIN_TILT_DEG,
      SHIN_TO_THIGH_TILT_RATIO * THIGH_ELEVATION.getValue(joints, body, context),
    );
    const isMeasurable = context.view === 'side' && joints.ankle.confidence >= MIN_CONFIDENCE;
    return isMeasurable ? SHIN_ELEVATION.getValue(joints, body, context) : inferredDeg;
  },
};

/** A standing leg's true knee flexion, from any view: 0° is straight. */
export const KNEE_BEND: Measure = {
  ...KNEE_ANGLE,
  joints: THIGH_ELEVATION.joints,
  getValue: (...pose) => THIGH_ELEVATION.getValue(...pose) + SQUAT_SHIN_TILT.getValue(...pose),
};

export const DEEPER_THIGH_DEPTH = createExtremeSideMeasure(SQUAT_DEPTH, 'max');
export const SHALLOWER_THIGH_DEPTH = createExtremeSideMeasure(SQUAT_DEPTH, 'min');
export const MORE_BENT_KNEE_ANGLE = createExtremeSideMeasure(KNEE_ANGLE, 'min');
export const STRAIGHTER_KNEE_ANGLE = createExtremeSideMeasure(KNEE_ANGLE, 'max');

export const HIP_OVER_ANKLE = createHeightMeasure('hip', 'ankle');
/** The hip's height above the lower foot. */
export const HIP_OVER_FLOOR = createExtremeSideMeasure(HIP_OVER_ANKLE, 'max');
export const LEG_REACH = createDistanceMeasure('hip', 'ankle');

/** The lower knee's height above the lower ankle. A hidden rear knee is taken to hang straight under the hip. */
export const REAR_KNEE_HEIGHT: Measure = {
  unit: 'percent',
  joints: ['knee', 'ankle'],
  getValue: (_, body, { segmentLengths }) => {
    const kneeY = Math.min(
      body.left.knee.y,
      body.right.knee.y,
      body.center.hip.y - segmentLengths.thigh * body.trunkLength,
    );
    return getTrunkPercent(kneeY - Math.min(body.left.ankle.y, body.right.ankle.y), body);
  },
  getShapes: (_, body) => {
    const knee = body.left.knee.y < body.right.knee.y ? body.left.knee : body.right.knee;
    const floor = { x: knee.x, y: Math.min(body.left.ankle.y, body.right.ankle.y) };
    return [createHorizontalLine(floor, body), createMeasuredLine(floor, knee)];
  },
};

/** In a plank, the knee's height above the line from ankle to wrist, which stands for the floor. */
export const PLANK_KNEE_HEIGHT: Measure = {
  unit: 'percent',
  joints: ['wrist', 'knee', 'ankle'],
  getValue: (joints, body) => getTrunkPercent(joints.knee.y - getFloorUnderKnee(joints).y, body),
  getShapes: (joints) => [
    { kind: 'line', role: 'reference', from: joints.ankle, to: joints.wrist },
    createMeasuredLine(getFloorUnderKnee(joints), joints.knee),
  ],
};

function getFloorUnderKnee({ wrist, knee, ankle }: JointSet): Vector {
  return interpolateVector(ankle, wrist, (knee.x - ankle.x) / (wrist.x - ankle.x));
}

export const FOOT_SEPARATION = createPairMeasure('ankle', getDistance);
export const KNEE_SEPARATION = createPairMeasure('knee', getDistance);
export const FOOT_HEIGHT_DIFFERENCE = createPairMeasure('ankle', (left, right) => Math.abs(left.y - right.y));
export const KNEE_HEIGHT_DIFFERENCE = createPairMeasure('knee', (left, right) => Math.abs(left.y - right.y));

/** Distance between the knees as a percentage of that between the ankles. */
export const KNEE_TRACKING: Measure = {
  unit: 'percent',
  joints: ['knee', 'ankle'],
  needsBothSides: true,
  getValue: (_, { left, right, trunkLength }) =>
    (100 * Math.abs(left.knee.x - right.knee.x)) /
    Math.max(Math.abs(left.ankle.x - right.ankle.x), 0.1 * trunkLength),
  getShapes: (_, { left, right }) => [
    createVerticalLine(left.ankle, left.knee.y),
    createVerticalLine(right.ankle, right.knee.y),
    createMeasuredLine(left.knee, right.knee),
  ],
};

function getSupportLeg({ left, right }: Body): JointSet {
  return left.ankle.y < right.ankle.y ? left : right;
}

/** `SQUAT_DEPTH` of the leg whose foot is lower. */
export const SUPPORT_THIGH_DEPTH: Measure = {
  ...SQUAT_DEPTH,
  getValue: (_, body, context) => SQUAT_DEPTH.getValue(getSupportLeg(body), body, context),
  getShapes: (_, body, context) => SQUAT_DEPTH.getShapes(getSupportLeg(body), body, context),
};

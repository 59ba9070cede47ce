import { getDistance } from '../math/geometry';
import {
  createAngleMeasure,
  createElevationMeasure,
  createLimbHeightMeasure,
  createMeasuredLine,
  createPairMeasure,
  createVerticalLine,
} from './factories';
import type { Measure } from './measure';

/** With the hip crease level with the top of the knee, the model's hip is this far above its knee. */
const HIP_KEYPOINT_BIAS_DEG = 7;
const PARALLEL_DEG = 90;

export const KNEE_ANGLE = createAngleMeasure('hip', 'knee', 'ankle');
export const SHIN_TILT = createElevationMeasure('shin');
export const THIGH_ELEVATION = createElevationMeasure('thigh');

/** The thigh's angle from vertical by body surfaces, as a judge sees it: 90° is parallel. */
export const SQUAT_DEPTH: Measure = {
  ...THIGH_ELEVATION,
  getValue: (...pose) =>
    (THIGH_ELEVATION.getValue(...pose) * PARALLEL_DEG) / (PARALLEL_DEG - HIP_KEYPOINT_BIAS_DEG),
};

/** Percent of the leg's length. */
export const HIP_HEIGHT = createLimbHeightMeasure('hip', 'ankle', ['thigh', 'shin']);

export const FOOT_SEPARATION = createPairMeasure('ankle', getDistance);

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

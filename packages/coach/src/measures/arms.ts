import {
  createAngleMeasure,
  createElevationMeasure,
  createForwardOffsetMeasure,
  createHeightMeasure,
  createLimbHeightMeasure,
  createPairMeasure,
} from './factories';

export const ELBOW_ANGLE = createAngleMeasure('shoulder', 'elbow', 'wrist');
/** 0° hanging, 90° level with the shoulder, 180° overhead. */
export const UPPER_ARM_ELEVATION = createElevationMeasure('upperArm');

/** Percent of the arm's length: -100 hanging, 100 locked overhead. */
export const WRIST_OVER_SHOULDER = createLimbHeightMeasure('wrist', 'shoulder', ['upperArm', 'forearm']);
export const WRIST_OVER_ELBOW = createHeightMeasure('wrist', 'elbow');
export const WRIST_OVER_HIP = createHeightMeasure('wrist', 'hip');
export const WRIST_OVER_KNEE = createHeightMeasure('wrist', 'knee');
export const WRIST_OVER_ANKLE = createHeightMeasure('wrist', 'ankle');
export const NOSE_OVER_WRIST = createHeightMeasure('nose', 'wrist');

export const WRIST_AHEAD_OF_SHOULDER = createForwardOffsetMeasure('wrist', 'shoulder');
export const WRIST_HEIGHT_DIFFERENCE = createPairMeasure('wrist', (left, right) =>
  Math.abs(left.y - right.y),
);

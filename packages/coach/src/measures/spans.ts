import {
  createDistanceMeasure,
  createForwardOffsetMeasure,
  createHeightMeasure,
  createPairMeasure,
} from './factories';
import type { Measure } from './measure';

// Distances and heights between joints that no single limb connects.

export const SHOULDER_OVER_EAR = createHeightMeasure('shoulder', 'ear');
export const ELBOW_OVER_SHOULDER = createHeightMeasure('elbow', 'shoulder');
export const ELBOW_OVER_HIP = createHeightMeasure('elbow', 'hip');
export const HIP_OVER_SHOULDER = createHeightMeasure('hip', 'shoulder');
export const KNEE_OVER_HIP = createHeightMeasure('knee', 'hip');
export const ANKLE_OVER_HIP = createHeightMeasure('ankle', 'hip');
export const ANKLE_OVER_KNEE = createHeightMeasure('ankle', 'knee');

export const ELBOW_AHEAD_OF_SHOULDER = createForwardOffsetMeasure('elbow', 'shoulder');
export const WRIST_AHEAD_OF_SHOULDER = createForwardOffsetMeasure('wrist', 'shoulder');

export const KNEE_TO_SHOULDER_DISTANCE = createDistanceMeasure('knee', 'shoulder');
export const ELBOW_HEIGHT_DIFFERENCE = createPairMeasure('elbow', (left, right) =>
  Math.abs(left.y - right.y),
);

const WRIST_TO_KNEE = createDistanceMeasure('wrist', 'knee');

/** From the midpoint of the hands to that of the knees. */
export const HANDS_TO_KNEES_DISTANCE: Measure = {
  ...WRIST_TO_KNEE,
  getValue: (_, body, context) => WRIST_TO_KNEE.getValue(body.center, body, context),
  getShapes: (_, body, context) => WRIST_TO_KNEE.getShapes(body.center, body, context),
};

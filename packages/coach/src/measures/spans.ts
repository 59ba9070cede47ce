import type { CameraView } from '@formcoach/contract';
import { getDistance, type Vector } from '../math/geometry';
import type { Body, JointName, JointSet } from '../motion/body';
import {
  createDistanceMeasure,
  createForwardOffsetMeasure,
  createHeightMeasure,
  createPairMeasure,
  getTrunkPercent,
} from './factories';
import { KNEE_SEPARATION } from './legs';
import type { Measure } from './measure';

// Distances and heights between joints that no single limb connects.

export const SHOULDER_OVER_EAR = createHeightMeasure('shoulder', 'ear');
export const ELBOW_OVER_SHOULDER = createHeightMeasure('elbow', 'shoulder');
export const ELBOW_OVER_HIP = createHeightMeasure('elbow', 'hip');
export const HIP_OVER_SHOULDER = createHeightMeasure('hip', 'shoulder');
export const KNEE_OVER_HIP = createHeightMeasure('knee', 'hip');
export const ANKLE_OVER_HIP = createHeightMeasure('ankle', 'hip');
export const ANKLE_OVER_KNEE = createHeightMeasure('ankle', 'knee');

/** Side-on the far arm is a guess, so each arm has its own value; obliquely, only the midpoint cancels their width. */
function createArmOffsetMeasure(joint: JointName): Measure {
  const offset = createForwardOffsetMeasure(joint, 'shoulder');
  const selectBody = (joints: JointSet, body: Body, view: CameraView): Body =>
    view === 'side' ? { ...body, center: joints } : body;
  return {
    ...offset,
    getValue: (joints, body, context) =>
      offset.getValue(joints, selectBody(joints, body, context.view), context),
    getShapes: (joints, body, context) =>
      offset.getShapes(joints, selectBody(joints, body, context.view), context),
  };
}

export const ELBOW_AHEAD_OF_SHOULDER = createArmOffsetMeasure('elbow');
export const WRIST_AHEAD_OF_SHOULDER = createArmOffsetMeasure('wrist');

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

/** How differently the thighs point. Unlike `KNEE_SEPARATION`, it excludes the hips' width in an oblique view. */
export const THIGH_SPLIT: Measure = {
  ...KNEE_SEPARATION,
  // Side-on, the far knee has a low confidence even while it is tracked well.
  needsBothSides: false,
  getValue: (_, body) => {
    const getThigh = ({ hip, knee }: JointSet): Vector => ({ x: knee.x - hip.x, y: knee.y - hip.y });
    return getTrunkPercent(getDistance(getThigh(body.left), getThigh(body.right)), body);
  },
};

import { getAngleDeg, getInclinationDeg, getSignedAngleDeg } from '../math/geometry';
import type { JointName } from '../motion/body';
import {
  createAngleMeasure,
  createAnteriorAngleMeasure,
  createElevationMeasure,
  createExtremeSideMeasure,
  createHeightMeasure,
  createVerticalLine,
} from './factories';
import { THIGH_ELEVATION } from './legs';
import type { Measure } from './measure';

/** The bend at `vertex` in a roughly horizontal body: positive if it hangs below the line, negative above. */
function createSagMeasure(from: JointName, vertex: JointName, to: JointName): Measure {
  const angle = createAngleMeasure(from, vertex, to);
  return {
    ...angle,
    getValue: (_, { center }) => {
      const direction = Math.sign(
        getSignedAngleDeg(center[from], center[vertex], center[to]) * (center[from].x - center[to].x),
      );
      return direction * (180 - getAngleDeg(center[from], center[vertex], center[to]));
    },
    getShapes: (_, body, context) => [
      { kind: 'line', role: 'reference', from: body.center[from], to: body.center[to] },
      ...angle.getShapes(body.center, body, context),
    ],
  };
}

export const HIP_ANGLE = createAnteriorAngleMeasure('shoulder', 'hip', 'knee');
export const MORE_OPEN_HIP_ANGLE = createExtremeSideMeasure(HIP_ANGLE, 'max');
/** Shoulder, hip and ankle. */
export const BODY_ANGLE = createAnteriorAngleMeasure('shoulder', 'hip', 'ankle');
export const HIP_SAG = createSagMeasure('shoulder', 'hip', 'knee');
/** Negative when the head hangs below the line of the trunk. */
export const HEAD_LIFT = createSagMeasure('ear', 'shoulder', 'hip');

/** 0° upright, 90° horizontal, 180° inverted. */
export const TRUNK_TILT: Measure = {
  ...createElevationMeasure('trunk'),
  getShapes: ({ hip, shoulder }, { trunkLength }) => [
    createVerticalLine(hip, hip.y + trunkLength),
    { kind: 'angle', from: { x: hip.x, y: hip.y + trunkLength }, vertex: hip, to: shoulder },
  ],
};

/** The trunk's tilt in the picture: sideways when seen from the front. */
export const APPARENT_TRUNK_TILT: Measure = {
  ...TRUNK_TILT,
  getValue: (_, { center }) => getInclinationDeg(center.hip, center.shoulder),
  getShapes: (_, body, context) => TRUNK_TILT.getShapes(body.center, body, context),
};

/** Side-on, positive forward and negative backward. From the front, the sign tells one side from the other. */
export const TRUNK_LEAN: Measure = {
  ...APPARENT_TRUNK_TILT,
  getValue: (joints, body, context) =>
    Math.sign(context.facing * (body.center.shoulder.x - body.center.hip.x)) *
    APPARENT_TRUNK_TILT.getValue(joints, body, context),
};

/** A standing athlete's hip angle from any view: from the front it is recovered from heights. */
export const STANDING_HIP_ANGLE: Measure = {
  ...HIP_ANGLE,
  getValue: (joints, body, context) =>
    context.view === 'front'
      ? 180 -
        TRUNK_TILT.getValue(body.center, body, context) -
        THIGH_ELEVATION.getValue(body.center, body, context)
      : HIP_ANGLE.getValue(joints, body, context),
};

export const SHOULDER_OVER_KNEE = createHeightMeasure('shoulder', 'knee');
export const SHOULDER_OVER_FLOOR = createExtremeSideMeasure(createHeightMeasure('shoulder', 'ankle'), 'max');
export const EAR_OVER_HIP = createHeightMeasure('ear', 'hip');
export const NOSE_OVER_EAR = createHeightMeasure('nose', 'ear');

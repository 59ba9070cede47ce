import { ELBOW_ANGLE, WRIST_OVER_ANKLE, WRIST_OVER_HIP } from './arms';
import { createExtremeSideMeasure } from './factories';
import { THIGH_ELEVATION } from './legs';
import type { Measure } from './measure';
import { HIP_ANGLE } from './trunk';

// Measures of one limb of a pair. Those that select the limb by its value are unaffected by left-right swaps.

export const STRAIGHTER_ELBOW_ANGLE = createExtremeSideMeasure(ELBOW_ANGLE, 'max');
export const HIGHER_WRIST_OVER_HIP = createExtremeSideMeasure(WRIST_OVER_HIP, 'max');
export const HANDS_OVER_HIGHER_FOOT = createExtremeSideMeasure(WRIST_OVER_ANKLE, 'min');
export const HIGHER_THIGH_ELEVATION = createExtremeSideMeasure(THIGH_ELEVATION, 'max');
export const LOWER_THIGH_ELEVATION = createExtremeSideMeasure(THIGH_ELEVATION, 'min');
export const MORE_BENT_HIP_ANGLE = createExtremeSideMeasure(HIP_ANGLE, 'min');

/** Peaks once per cycle of two alternating legs, whose mean is constant. */
export const LEFT_THIGH_ELEVATION: Measure = {
  ...THIGH_ELEVATION,
  getValue: (_, body, context) => THIGH_ELEVATION.getValue(body.left, body, context),
  getShapes: (_, body, context) => THIGH_ELEVATION.getShapes(body.left, body, context),
};

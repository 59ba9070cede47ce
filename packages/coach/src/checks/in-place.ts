import { FOOT_SEPARATION, HIP_POSITION } from '../measures';
import type { MetricRule } from '../movement';
import { createMetric } from './criteria';
import { WHOLE_REP } from './windows';

// Walking to and from the camera swings every limb, so an isolation movement must exclude it.
// The limits allow for the jitter of occluded joints.

export const HIPS_IN_PLACE: MetricRule = { metric: createMetric('spread', HIP_POSITION, WHOLE_REP), max: 70 };

export const BODY_IN_PLACE: MetricRule[] = [
  HIPS_IN_PLACE,
  { metric: createMetric('spread', FOOT_SEPARATION, WHOLE_REP), max: 80 },
];

/** For movements whose whole range is as small as the bounce of a walk. */
export const HIPS_STILL: MetricRule = { ...HIPS_IN_PLACE, max: 40 };

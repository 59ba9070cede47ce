import {
  ELBOW_ANGLE,
  FOOT_POSITION,
  FOOT_SEPARATION,
  SHOULDER_LEVEL,
  TRUNK_TILT,
  WRIST_OVER_SHOULDER,
} from '../measures';
import type { MetricRule, PostureRule } from '../movement';
import { createMetric } from './criteria';
import { AROUND_TURN, WHOLE_REP } from './windows';

export const UPRIGHT: PostureRule = { measure: TRUNK_TILT, max: 60 };
export const NOT_INVERTED: PostureRule = { measure: TRUNK_TILT, max: 125 };
export const HORIZONTAL: PostureRule = { measure: TRUNK_TILT, min: 35, max: 135 };
export const HANDS_BELOW_SHOULDERS: PostureRule = { measure: WRIST_OVER_SHOULDER, max: 10 };
export const HANDS_OVERHEAD: PostureRule = { measure: WRIST_OVER_SHOULDER, min: 30 };

/** Excludes walking, while allowing one step to regain balance. */
export const FEET_PLANTED: MetricRule[] = [
  { metric: createMetric('spread', FOOT_SEPARATION, AROUND_TURN), max: 70 },
];

export const FEET_STILL: MetricRule[] = [
  { metric: createMetric('spread', FOOT_POSITION, WHOLE_REP), max: 35 },
  { metric: createMetric('spread', FOOT_SEPARATION, WHOLE_REP), max: 30 },
];

/** Tells moving the body on fixed hands from waving the arms. */
export const BODY_TRAVELS: MetricRule = {
  metric: createMetric('spread', SHOULDER_LEVEL, WHOLE_REP),
  min: 6,
};

/** Tells a short rep from shifting position on straight arms. */
export const ELBOWS_BEND: MetricRule = { metric: createMetric('spread', ELBOW_ANGLE, WHOLE_REP), min: 20 };

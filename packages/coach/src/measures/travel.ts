import type { JointName } from '../motion/body';
import {
  createExtremeSideMeasure,
  createHorizontalLine,
  createMeasuredLine,
  createVerticalLine,
} from './factories';
import type { Measure } from './measure';

// Positions in the frame. Only their changes are meaningful, and a moving camera adds to those.

function createFrameHeightMeasure(joint: JointName): Measure {
  return {
    unit: 'percent',
    joints: [joint],
    getValue: (joints, _, { medianTrunkLength }) => (100 * joints[joint].y) / medianTrunkLength,
    getShapes: (joints, body) => [createHorizontalLine(joints[joint], body)],
  };
}

function createForwardPositionMeasure(joint: JointName): Measure {
  return {
    unit: 'percent',
    joints: [joint],
    needsBothSides: true,
    getValue: (_, { center }, { facing, medianTrunkLength }) =>
      (100 * facing * center[joint].x) / medianTrunkLength,
    getShapes: (_, { center, trunkLength }) => [
      createVerticalLine(center[joint], center[joint].y + trunkLength),
    ],
  };
}

export const ELAPSED_TIME: Measure = {
  unit: 'sec',
  joints: [],
  getValue: (_, { timeMs }) => timeMs / 1000,
  getShapes: () => [],
};

export const SHOULDER_LEVEL = createFrameHeightMeasure('shoulder');
export const HIP_LEVEL = createFrameHeightMeasure('hip');
export const TRUNK_LEVEL: Measure = {
  ...HIP_LEVEL,
  joints: ['shoulder', 'hip'],
  getValue: (...pose) => (SHOULDER_LEVEL.getValue(...pose) + HIP_LEVEL.getValue(...pose)) / 2,
};
export const LOWER_FOOT_LEVEL = createExtremeSideMeasure(createFrameHeightMeasure('ankle'), 'min');

export const HIP_POSITION = createForwardPositionMeasure('hip');
export const FOOT_POSITION = createForwardPositionMeasure('ankle');

/** The plate's forward position; NaN, and so unseen, where it was not tracked. */
export const BAR_POSITION: Measure = {
  unit: 'percent',
  joints: [],
  getValue: (_, { plate }, { facing, medianTrunkLength }) =>
    plate ? (100 * facing * plate.x) / medianTrunkLength : NaN,
  getShapes: (_, { plate, center: { ankle } }) =>
    plate ? [createVerticalLine(ankle, plate.y), createMeasuredLine({ x: ankle.x, y: plate.y }, plate)] : [],
};

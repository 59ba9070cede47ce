import {
  getAngleDeg,
  getDistance,
  getInclinationFromHeightDeg,
  getSignedAngleDeg,
  type Vector,
} from '../math/geometry';
import type { Body, JointName } from '../motion/body';
import { SEGMENTS, type SegmentName } from '../motion/scale';
import type { Measure, Shape } from './measure';

/** Side-on, a segment that looks this much shorter is noise rather than foreshortening. */
const SIDE_VIEW_LENGTH_NOISE = 0.3;
/** Near vertical, this relative error in a segment's height would otherwise read as a tilt of 30°. */
const HEIGHT_NOISE = 0.13;

export function getTrunkPercent(distance: number, body: Body): number {
  return (100 * distance) / body.trunkLength;
}

export function createMeasuredLine(from: Vector, to: Vector): Shape {
  return { kind: 'line', role: 'measured', from, to };
}

export function createHorizontalLine({ x, y }: Vector, { trunkLength }: Body): Shape {
  return { kind: 'line', role: 'reference', from: { x: x - trunkLength, y }, to: { x: x + trunkLength, y } };
}

export function createVerticalLine(from: Vector, toY: number): Shape {
  return { kind: 'line', role: 'reference', from, to: { x: from.x, y: toY } };
}

/** The angle in the picture; 180° is straight. */
export function createAngleMeasure(from: JointName, vertex: JointName, to: JointName): Measure {
  return {
    unit: 'deg',
    joints: [from, vertex, to],
    getValue: (joints) => getAngleDeg(joints[from], joints[vertex], joints[to]),
    getShapes: (joints) => [{ kind: 'angle', from: joints[from], vertex: joints[vertex], to: joints[to] }],
  };
}

/** The angle on the front of the body, from the joint nearer the head: above 180° is hyperextension. */
export function createAnteriorAngleMeasure(from: JointName, vertex: JointName, to: JointName): Measure {
  return {
    ...createAngleMeasure(from, vertex, to),
    getValue: (joints, _, { facing }) => {
      const angleDeg = -facing * getSignedAngleDeg(joints[from], joints[vertex], joints[to]);
      // No joint hyperextends by 70°, so a larger backward bend is flexion with a misjudged facing.
      return angleDeg < -110 ? angleDeg + 360 : Math.abs(angleDeg);
    },
  };
}

/** A segment's angle from its standing direction, recovered from heights, so valid from any azimuth. */
export function createElevationMeasure(segmentName: SegmentName): Measure {
  const { from, to } = SEGMENTS[segmentName];
  return {
    unit: 'deg',
    joints: [from, to],
    getValue: (joints, body, { view, segmentLengths }) => {
      const apparentLength = getDistance(joints[from], joints[to]);
      const fullLength = segmentLengths[segmentName] * body.trunkLength;
      const height = joints[to].y - joints[from].y;
      const noiseLength =
        view === 'side' ? SIDE_VIEW_LENGTH_NOISE * fullLength : HEIGHT_NOISE * Math.abs(height);
      return getInclinationFromHeightDeg(height, Math.max(apparentLength, fullLength - noiseLength));
    },
    getShapes: (joints, body) => [
      createHorizontalLine(joints[from], body),
      createMeasuredLine(joints[from], joints[to]),
    ],
  };
}

export function createHeightMeasure(joint: JointName, reference: JointName): Measure {
  return {
    unit: 'percent',
    joints: [joint, reference],
    getValue: (joints, body) => getTrunkPercent(joints[joint].y - joints[reference].y, body),
    getShapes: (joints, body) => [
      createHorizontalLine(joints[reference], body),
      createMeasuredLine({ x: joints[joint].x, y: joints[reference].y }, joints[joint]),
    ],
  };
}

/** Horizontal distance by which `joint` is in front of `reference`, between the two sides' midpoints. */
export function createForwardOffsetMeasure(joint: JointName, reference: JointName): Measure {
  return {
    unit: 'percent',
    joints: [joint, reference],
    getValue: (_, body, { facing }) =>
      getTrunkPercent(facing * (body.center[joint].x - body.center[reference].x), body),
    getShapes: (_, { center }) => [
      createVerticalLine(center[reference], center[joint].y),
      createMeasuredLine({ x: center[reference].x, y: center[joint].y }, center[joint]),
    ],
  };
}

export function createDistanceMeasure(from: JointName, to: JointName): Measure {
  return {
    unit: 'percent',
    joints: [from, to],
    getValue: (joints, body) => getTrunkPercent(getDistance(joints[from], joints[to]), body),
    getShapes: (joints) => [createMeasuredLine(joints[from], joints[to])],
  };
}

/** A quantity of the left and the right instance of one joint. */
export function createPairMeasure(
  joint: JointName,
  getLength: (left: Vector, right: Vector) => number,
): Measure {
  return {
    unit: 'percent',
    joints: [joint],
    needsBothSides: true,
    getValue: (_, body) => getTrunkPercent(getLength(body.left[joint], body.right[joint]), body),
    getShapes: (_, { left, right }) => [createMeasuredLine(left[joint], right[joint])],
  };
}

/** The larger or the smaller of the two sides' values, for movements in which the sides differ. */
export function createExtremeSideMeasure(measure: Measure, extreme: 'max' | 'min'): Measure {
  return {
    ...measure,
    getValue: (_, body, context) =>
      Math[extreme](measure.getValue(body.left, body, context), measure.getValue(body.right, body, context)),
    getShapes: (_, body, context) => {
      const isLeftLarger =
        measure.getValue(body.left, body, context) > measure.getValue(body.right, body, context);
      return measure.getShapes(isLeftLarger === (extreme === 'max') ? body.left : body.right, body, context);
    },
  };
}

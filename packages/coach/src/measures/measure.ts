import { interpolateValue, type MeasurementUnit } from '@formcoach/contract';
import { type Vector } from '../math/geometry';
import { getRightWeight, type Body, type JointName, type JointSet, type Side } from '../motion/body';
import type { ViewContext } from '../motion/context';

export type Shape =
  | { kind: 'line'; role: 'measured' | 'reference'; from: Vector; to: Vector }
  | { kind: 'angle'; from: Vector; vertex: Vector; to: Vector };

/** The limb that does the work: one side in a unilateral rep, otherwise both. */
export type WorkingSide = Side | 'both';

/** A quantity of one pose. Distances are in percent of the trunk's length unless the measure says otherwise. */
export interface Measure {
  unit: MeasurementUnit;
  /** Joints that must be visible. */
  joints: JointName[];
  /** True if the value compares the two sides, so that both must be visible. */
  needsBothSides?: boolean;
  getValue(joints: JointSet, body: Body, context: ViewContext): number;
  getShapes(joints: JointSet, body: Body, context: ViewContext): Shape[];
}

function getSideConfidence(measure: Measure, joints: JointSet): number {
  return measure.joints.reduce((lowest, name) => Math.min(lowest, joints[name].confidence), 1);
}

export function getMeasureConfidence(measure: Measure, body: Body, side: WorkingSide): number {
  const confidences = {
    left: getSideConfidence(measure, body.left),
    right: getSideConfidence(measure, body.right),
  };
  if (measure.needsBothSides) return Math.min(confidences.left, confidences.right);
  return side === 'both' ? Math.max(confidences.left, confidences.right) : confidences[side];
}

function getSideWeight(measure: Measure, body: Body, side: WorkingSide): number {
  if (side !== 'both') return side === 'right' ? 1 : 0;
  return getRightWeight(getSideConfidence(measure, body.left), getSideConfidence(measure, body.right));
}

export function getMeasureValue(
  measure: Measure,
  body: Body,
  side: WorkingSide,
  context: ViewContext,
): number {
  return interpolateValue(
    measure.getValue(body.left, body, context),
    measure.getValue(body.right, body, context),
    getSideWeight(measure, body, side),
  );
}

/** Shapes on the side that weighs more in the value. */
export function getMeasureShapes(
  measure: Measure,
  body: Body,
  side: WorkingSide,
  context: ViewContext,
): Shape[] {
  return measure.getShapes(getSideWeight(measure, body, side) > 0.5 ? body.right : body.left, body, context);
}

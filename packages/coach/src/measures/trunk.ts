import {
  createAnteriorAngleMeasure,
  createElevationMeasure,
  createHeightMeasure,
  createVerticalLine,
} from './factories';
import type { Measure } from './measure';

export const HIP_ANGLE = createAnteriorAngleMeasure('shoulder', 'hip', 'knee');
/** Below 180° the hips pike; above it they sag. */
export const BODY_LINE_ANGLE = createAnteriorAngleMeasure('shoulder', 'hip', 'ankle');

/** 0° upright, 90° horizontal, 180° inverted. */
export const TRUNK_TILT: Measure = {
  ...createElevationMeasure('trunk'),
  getShapes: ({ hip, shoulder }, { trunkLength }) => [
    createVerticalLine(hip, hip.y + trunkLength),
    { kind: 'angle', from: { x: hip.x, y: hip.y + trunkLength }, vertex: hip, to: shoulder },
  ],
};

export const SHOULDER_OVER_KNEE = createHeightMeasure('shoulder', 'knee');

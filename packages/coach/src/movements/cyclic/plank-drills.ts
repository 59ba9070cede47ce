import {
  AROUND_TURN,
  HORIZONTAL,
  WHOLE_REP,
  createConcentricFirstPhases,
  createHipPikeFault,
  createHipSagFault,
  createMetric,
} from '../../checks';
import { FOOT_SEPARATION, HIGHER_WRIST_OVER_SHOULDER, LOWER_WRIST_OVER_SHOULDER } from '../../measures';
import { defineMovement, type PostureRule } from '../../movement';

const IN_PLANK: PostureRule[] = [HORIZONTAL, { measure: LOWER_WRIST_OVER_SHOULDER, max: -30 }];
const HIPS_SAG = createHipSagFault('median', 'Squeeze your glutes and hold your hips in line.');

/** Each tap is one cycle. */
export const SHOULDER_TAP = defineMovement({
  pattern: 'other',
  kind: 'cyclic',
  bestView: 'oblique',
  sampleRateHz: 10,
  signal: [{ measure: HIGHER_WRIST_OVER_SHOULDER, start: -92, target: -30 }],
  maxRestMs: 300,
  posture: IN_PLANK,
  range: { metric: createMetric('max', HIGHER_WRIST_OVER_SHOULDER, AROUND_TURN), start: -110, target: -40 },
  phases: createConcentricFirstPhases('tap', 'return'),
  faults: [HIPS_SAG, createHipPikeFault('Bring your hips down in line with your shoulders.')],
});

export const PLANK_JACK = defineMovement({
  ...SHOULDER_TAP,
  signal: [{ measure: FOOT_SEPARATION, start: 0, target: 45, baselineRadiusMs: 1000 }],
  range: { metric: createMetric('spread', FOOT_SEPARATION, WHOLE_REP), start: 0, target: 20 },
  phases: createConcentricFirstPhases('out', 'in'),
  // The feet's motion cannot be seen from the side, which is the only view that shows a pike.
  faults: [HIPS_SAG],
});

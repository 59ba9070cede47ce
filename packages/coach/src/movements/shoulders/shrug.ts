import {
  AT_TURN,
  FEET_PLANTED,
  FROM_TURN,
  HIPS_STILL,
  TO_TURN,
  UPRIGHT,
  WHOLE_REP,
  createBentArmsFault,
  createConcentricFirstPhases,
  createFastLoweringFault,
  createMetric,
  createTrunkSwingFault,
  getCheck,
} from '../../checks';
import {
  ELBOW_OVER_HIP,
  SHOULDER_LEVEL,
  SHOULDER_OVER_EAR,
  WRIST_OVER_HIP,
  WRIST_OVER_KNEE,
  WRIST_OVER_SHOULDER,
} from '../../measures';
import { defineMovement } from '../../movement';
import { BENT_OVER_ROW } from '../pull/bent-over-row';

const RISE = { start: 0, target: 13, baselineRadiusMs: 2500 };

export const SHRUG = defineMovement({
  pattern: 'pull',
  isStationary: true,
  bestView: 'oblique',
  sampleRateHz: 7.5,
  // The motion is only a few times the model's noise, so three joints are averaged.
  signal: [
    { measure: SHOULDER_OVER_EAR, ...RISE },
    { measure: ELBOW_OVER_HIP, ...RISE },
    { measure: WRIST_OVER_KNEE, ...RISE },
  ],
  resetFraction: 0.55,
  posture: [UPRIGHT, { measure: WRIST_OVER_SHOULDER, max: -55 }],
  requirements: [
    { metric: createMetric('rise', SHOULDER_LEVEL, TO_TURN), min: 3 },
    HIPS_STILL,
    ...FEET_PLANTED,
  ],
  range: { metric: createMetric('spread', WRIST_OVER_HIP, WHOLE_REP), start: -10, target: 8 },
  phases: createConcentricFirstPhases('shrug', 'lowering'),
  standards: [
    {
      ...createBentArmsFault(130, AT_TURN, 'Let your arms hang and lift your shoulders towards your ears.'),
      id: 'straightArmsRequired',
      requirement: 'Shoulders lift the weight, with the arms long',
      severity: 4,
    },
  ],
  faults: [
    getCheck(BENT_OVER_ROW.faults, 'legsDrive'),
    createTrunkSwingFault(12, 'Shrug straight up and down, without rocking.'),
    createFastLoweringFault(FROM_TURN, 'Squeeze at the top, then let your shoulders down slowly.'),
  ],
});

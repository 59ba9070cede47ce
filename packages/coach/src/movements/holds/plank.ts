import {
  HEAD_DROP,
  HOLD_PHASES,
  WHOLE_REP,
  createHipPikeFault,
  createHipSagFault,
  createMetric,
} from '../../checks';
import { HIP_ANGLE, HIP_SAG, LOWER_WRIST_OVER_SHOULDER, TRUNK_TILT } from '../../measures';
import { defineMovement } from '../../movement';

export const PLANK = defineMovement({
  pattern: 'other',
  kind: 'hold',
  sampleRateHz: 3,
  testedOnRealFootage: true,
  signal: [{ measure: HIP_SAG, start: 90, target: 0 }],
  posture: [
    { measure: TRUNK_TILT, min: 50, max: 120 },
    { measure: HIP_SAG, min: -50, max: 50 },
    { measure: LOWER_WRIST_OVER_SHOULDER, max: -30 },
  ],
  range: { metric: createMetric('median', HIP_ANGLE, WHOLE_REP), start: 90, target: 160 },
  phases: HOLD_PHASES,
  standards: [
    {
      ...createHipSagFault('median', 'Squeeze your glutes and lift your hips into line.'),
      id: 'noSagRequired',
      requirement: 'Hips not sagging below the line of the body',
      severity: 5,
    },
    {
      ...createHipPikeFault('Bring your hips down in line with your shoulders.'),
      id: 'noPikeRequired',
      requirement: 'Hips not piked above the line of the body',
      severity: 4,
    },
  ],
  faults: [HEAD_DROP],
});

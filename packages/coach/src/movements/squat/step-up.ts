import {
  AT_TURN,
  FROM_TURN,
  WAY_OUT,
  createChestDropFault,
  createConcentricFirstPhases,
  createFastLoweringFault,
  createMetric,
  createSideLeanFault,
  requireAtLeast,
} from '../../checks';
import { DEEPER_THIGH_DEPTH, HIP_LEVEL, LOWER_FOOT_LEVEL, STRAIGHTER_KNEE_ANGLE } from '../../measures';
import { defineMovement } from '../../movement';
import { ONE_LEG_LOCKOUT } from './single-leg-squat';

export const STEP_UP = defineMovement({
  pattern: 'squat',
  testedOnRealFootage: true,
  signal: [
    { measure: LOWER_FOOT_LEVEL, start: 0, target: 70, baselineRadiusMs: 3000 },
    { measure: HIP_LEVEL, start: 0, target: 70, baselineRadiusMs: 3000 },
  ],
  resetFraction: 0.5,
  requirements: [{ metric: createMetric('max', DEEPER_THIGH_DEPTH, ['restStart', 'arrival']), min: 45 }],
  unreturnedCycle: 'rep',
  range: { metric: createMetric('rise', HIP_LEVEL, ['restStart', 'departure']), start: 0, target: 40 },
  phases: createConcentricFirstPhases('step up', 'step down'),
  standards: [
    {
      ...ONE_LEG_LOCKOUT,
      requirement: 'Standing tall on the box',
      criteria: [requireAtLeast(158, createMetric('max', STRAIGHTER_KNEE_ANGLE, AT_TURN), { tolerance: 10 })],
    },
  ],
  faults: [
    createChestDropFault(45, WAY_OUT, 'Stay tall and push through the foot on the box.'),
    createSideLeanFault(WAY_OUT, 'Keep your hips level as you step.'),
    createFastLoweringFault(FROM_TURN, 'Lower yourself with the top leg instead of dropping off.'),
  ],
});

import {
  AROUND_TURN,
  FROM_TURN,
  WAY_OUT,
  createChestDropFault,
  createConcentricFirstPhases,
  createFastLoweringFault,
  createKneeCaveFault,
  createMetric,
  createStandTallStandard,
} from '../../checks';
import { THIGH_ELEVATION } from '../../measures';
import { defineMovement } from '../../movement';

export const SIT_TO_STAND = defineMovement({
  pattern: 'squat',
  isStationary: true,
  testedOnRealFootage: true,
  signal: [{ measure: THIGH_ELEVATION, start: 75, target: 10 }],
  unreturnedCycle: 'rep',
  range: {
    metric: createMetric('min', THIGH_ELEVATION, AROUND_TURN),
    start: 80,
    target: 20,
    standardId: 'lockoutRequired',
  },
  phases: createConcentricFirstPhases('stand', 'sit'),
  standards: [createStandTallStandard(AROUND_TURN)],
  faults: [
    createChestDropFault(58, WAY_OUT, 'Bring your feet back under you and stand with your legs.'),
    createKneeCaveFault(['start', 'outbound']),
    createFastLoweringFault(FROM_TURN, 'Sit down quietly instead of dropping onto the seat.'),
  ],
});

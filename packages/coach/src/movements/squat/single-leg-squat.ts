import {
  AFTER_REP,
  AROUND_TURN,
  AT_TURN,
  NOT_INVERTED,
  TO_TURN,
  createChestDropFault,
  createEccentricFirstPhases,
  createFastLoweringFault,
  createMetric,
  createRangeToStandard,
  createSideLeanFault,
  createSquatDepthStandard,
  createStandTallStandard,
  requireAtLeast,
} from '../../checks';
import {
  HIP_OVER_FLOOR,
  SHALLOWER_THIGH_DEPTH,
  STRAIGHTER_KNEE_ANGLE,
  SUPPORT_THIGH_DEPTH,
} from '../../measures';
import { defineMovement, type Standard } from '../../movement';

const DEPTH: Standard = {
  ...createSquatDepthStandard(AROUND_TURN),
  criteria: [requireAtLeast(90, createMetric('max', SUPPORT_THIGH_DEPTH, AROUND_TURN), { tolerance: 10 })],
};

export const ONE_LEG_LOCKOUT: Standard = {
  ...createStandTallStandard(AFTER_REP),
  requirement: 'Standing tall on the working leg at the top',
  criteria: [requireAtLeast(150, createMetric('max', STRAIGHTER_KNEE_ANGLE, AFTER_REP), { tolerance: 10 })],
  met: { title: 'Standing tall', finding: 'came all the way back up', cue: 'Keep standing all the way up.' },
};

export const SINGLE_LEG_SQUAT = defineMovement({
  pattern: 'squat',
  signal: [
    { measure: HIP_OVER_FLOOR, start: 148, target: 60 },
    { measure: SHALLOWER_THIGH_DEPTH, start: 5, target: 90 },
  ],
  posture: [NOT_INVERTED],
  unreturnedCycle: 'attempt',
  range: createRangeToStandard(DEPTH, -25),
  phases: createEccentricFirstPhases('descent', 'ascent'),
  standards: [DEPTH, ONE_LEG_LOCKOUT],
  faults: [
    createChestDropFault(65, AROUND_TURN, 'Reach your arms forward and keep your chest lifted.'),
    createSideLeanFault(AT_TURN, 'Keep your hips level over the working foot.'),
    createFastLoweringFault(TO_TURN, 'Lower yourself slowly instead of dropping into the bottom.'),
  ],
});

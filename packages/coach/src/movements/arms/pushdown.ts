import {
  AROUND_TURN,
  AT_TURN,
  FROM_TURN,
  createArmLockoutStandard,
  createConcentricFirstPhases,
  createFastLoweringFault,
  createFastReturnFault,
  createMetric,
  createRangeToStandard,
  createTrunkSwingFault,
  createUpperArmDriftFault,
  requireAtLeast,
} from '../../checks';
import {
  ELBOW_ANGLE,
  FOREARM_ELEVATION,
  TRUNK_TILT,
  UPPER_ARM_ELEVATION,
  WRIST_OVER_SHOULDER,
} from '../../measures';
import { defineMovement, type Standard } from '../../movement';

const LOCKOUT: Standard = {
  ...createArmLockoutStandard(AROUND_TURN, 'Push until your arms are straight, and squeeze.'),
  criteria: [requireAtLeast(148, createMetric('max', ELBOW_ANGLE, AT_TURN), { tolerance: 10 })],
};

export const PUSHDOWN = defineMovement({
  pattern: 'press',
  isStationary: true,
  testedOnRealFootage: true,
  canBeUnilateral: true,
  signal: [
    { measure: FOREARM_ELEVATION, start: 105, target: 20 },
    { measure: WRIST_OVER_SHOULDER, start: -40, target: -95 },
  ],
  posture: [{ measure: WRIST_OVER_SHOULDER, max: 25 }],
  range: createRangeToStandard(LOCKOUT, 70),
  phases: createConcentricFirstPhases('push', 'return'),
  standards: [LOCKOUT],
  faults: [
    createUpperArmDriftFault(35, 'Pin your elbows to your ribs.'),
    createTrunkSwingFault(15, 'Hold your trunk still instead of leaning into the push.'),
    createFastReturnFault('Resist the pull on the way back.'),
  ],
});

export const TRICEPS_KICKBACK = defineMovement({
  ...PUSHDOWN,
  testedOnRealFootage: false,
  signal: [{ measure: ELBOW_ANGLE, start: 90, target: 165 }],
  posture: [
    { measure: TRUNK_TILT, min: 25 },
    { measure: UPPER_ARM_ELEVATION, min: 30 },
  ],
  faults: [
    createUpperArmDriftFault(30, 'Keep your upper arm level with your back.'),
    createTrunkSwingFault(15, 'Hold your back angle and move only your forearm.'),
    createFastLoweringFault(FROM_TURN, 'Bring the weight back slowly instead of letting it swing.'),
  ],
});

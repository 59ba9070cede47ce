import {
  BEFORE_REP,
  SIDE_VIEW,
  createFastReturnFault,
  createMetric,
  createShortStretchFault,
  createTrunkSwingFault,
  createUpperArmDriftFault,
  requireAtMost,
} from '../../checks';
import { ARM_REACH, ELBOW_ANGLE, UPPER_ARM_ELEVATION } from '../../measures';
import { defineMovement } from '../../movement';
import { TRICEPS_KICKBACK } from './pushdown';

/** An overhead extension against a cable or band, where the trunk may lean far forward. */
export const CABLE_TRICEPS_EXTENSION = defineMovement({
  ...TRICEPS_KICKBACK,
  signal: [
    { measure: ELBOW_ANGLE, start: 70, target: 165 },
    { measure: ARM_REACH, start: 55, target: 98 },
  ],
  posture: [{ measure: UPPER_ARM_ELEVATION, min: 60 }],
  faults: [
    createUpperArmDriftFault(35, 'Keep your upper arms beside your ears.'),
    createShortStretchFault(
      requireAtMost(95, createMetric('min', ELBOW_ANGLE, BEFORE_REP), { tolerance: 10, views: SIDE_VIEW }),
      'started with your elbows already open to about {measured}',
      'Let your hands travel well behind your head.',
    ),
    createTrunkSwingFault(15, 'Hold your lean and move only your forearms.'),
    createFastReturnFault('Let your elbows bend slowly against the pull.'),
  ],
});

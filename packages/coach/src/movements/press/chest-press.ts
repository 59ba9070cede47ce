import {
  AROUND_TURN,
  AT_TURN,
  BEFORE_REP,
  BODY_IN_PLACE,
  FEET_STILL,
  FROM_TURN,
  SIDE_OR_OBLIQUE_VIEW,
  SIDE_VIEW,
  UPRIGHT,
  WHOLE_REP,
  blendTermsByView,
  createArmLockoutStandard,
  createConcentricFirstPhases,
  createFastLoweringFault,
  createFastReturnFault,
  createLeanBackFault,
  createMetric,
  createRangeToStandard,
  createShortStretchFault,
  createTrunkSwingFault,
  replaceCue,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import {
  ELBOW_AHEAD_OF_SHOULDER,
  ELBOW_ANGLE,
  HIGHER_WRIST_OVER_SHOULDER,
  STRAIGHTER_ELBOW_ANGLE,
  UPPER_ARM_ELEVATION,
  WRIST_AHEAD_OF_SHOULDER,
  WRIST_OVER_SHOULDER,
} from '../../measures';
import { defineMovement, type Standard } from '../../movement';
import { ELBOWS_CLOSING } from '../shoulders/upright-fly';

const LOCKOUT: Standard = {
  ...createArmLockoutStandard(AROUND_TURN, 'Press until your arms are long.'),
  requirement: 'Arms extended at the finish',
  criteria: [
    requireAtLeast(142, createMetric('max', STRAIGHTER_ELBOW_ANGLE, AT_TURN), {
      tolerance: 12,
      views: SIDE_OR_OBLIQUE_VIEW,
    }),
  ],
};

/** A horizontal press with an upright trunk: machine, cable or band. */
export const CHEST_PRESS = defineMovement({
  pattern: 'press',
  isStationary: true,
  canBeUnilateral: true,
  signal: [
    ELBOWS_CLOSING,
    blendTermsByView({
      side: { measure: WRIST_AHEAD_OF_SHOULDER, start: 40, target: 95 },
      front: { measure: UPPER_ARM_ELEVATION, start: 50, target: 85 },
    }),
  ],
  posture: [UPRIGHT, { measure: HIGHER_WRIST_OVER_SHOULDER, min: -70 }],
  requirements: BODY_IN_PLACE,
  partialRequirements: FEET_STILL,
  unreturnedCycle: 'rep',
  range: createRangeToStandard(LOCKOUT, 30),
  phases: createConcentricFirstPhases('press', 'return'),
  standards: [LOCKOUT],
  faults: [
    createShortStretchFault(
      requireAtMost(22, createMetric('min', ELBOW_AHEAD_OF_SHOULDER, BEFORE_REP), {
        tolerance: 8,
        views: SIDE_VIEW,
      }),
      'started with your elbows {measured} of your torso’s length ahead of your shoulders',
      'Let your hands come back to your chest before each press.',
    ),
    createTrunkSwingFault(14, 'Keep your shoulders back instead of lunging into the press.'),
    createFastReturnFault('Bring your hands back slowly.'),
  ],
});

const LANDMINE_LOCKOUT: Standard = {
  ...replaceCue(LOCKOUT, 'Press up and forward until your arm is straight.'),
  criteria: [requireAtLeast(148, createMetric('max', ELBOW_ANGLE, AT_TURN), { tolerance: 12 })],
};

export const LANDMINE_PRESS = defineMovement({
  pattern: 'press',
  canBeUnilateral: true,
  signal: [
    { measure: UPPER_ARM_ELEVATION, start: 25, target: 125 },
    { measure: WRIST_OVER_SHOULDER, start: -10, target: 60 },
  ],
  posture: [UPRIGHT, { measure: WRIST_OVER_SHOULDER, min: -55 }],
  unreturnedCycle: 'rep',
  requirements: BODY_IN_PLACE,
  partialRequirements: FEET_STILL,
  range: createRangeToStandard(LANDMINE_LOCKOUT, 30),
  phases: createConcentricFirstPhases('press', 'lowering'),
  standards: [LANDMINE_LOCKOUT],
  faults: [
    createLeanBackFault(10, WHOLE_REP, 'Keep your ribs down and lean slightly into the bar.'),
    createFastLoweringFault(FROM_TURN, 'Bring the bar back to your shoulder under control.'),
  ],
});

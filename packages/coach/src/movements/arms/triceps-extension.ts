import {
  AFTER_REP,
  AROUND_TURN,
  SIDE_OR_OBLIQUE_VIEW,
  TO_TURN,
  WHOLE_REP,
  createArmLockoutStandard,
  createEccentricFirstPhases,
  createFastLoweringFault,
  createLeanBackFault,
  createMetric,
  createRangeToStandard,
  createUpperArmDriftFault,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import {
  ELBOW_ANGLE,
  FOREARM_ELEVATION,
  TRUNK_TILT,
  UPPER_ARM_ELEVATION,
  WRIST_OVER_SHOULDER,
} from '../../measures';
import { defineMovement, type Standard } from '../../movement';

const DEPTH: Standard = {
  id: 'fullDepthRequired',
  label: 'Depth',
  requirement: 'Forearms lowered to level or beyond',
  category: 'range',
  severity: 4,
  criteria: [
    requireAtMost(100, createMetric('min', FOREARM_ELEVATION, AROUND_TURN), {
      tolerance: 12,
      views: SIDE_OR_OBLIQUE_VIEW,
    }),
  ],
  missed: {
    title: 'Lower further',
    finding: 'stopped with your forearms about {margin} too high',
    cue: 'Bend your elbows until you feel a full stretch in your triceps.',
  },
  met: {
    title: 'Full stretch',
    finding: 'lowered your forearms to level or beyond',
    cue: 'Keep using that whole range.',
  },
};

export const LYING_TRICEPS_EXTENSION = defineMovement({
  pattern: 'press',
  testedOnRealFootage: true,
  canBeUnilateral: true,
  signal: [
    { measure: FOREARM_ELEVATION, start: 165, target: 80 },
    { measure: WRIST_OVER_SHOULDER, start: 95, target: 40 },
  ],
  posture: [{ measure: UPPER_ARM_ELEVATION, min: 85 }],
  range: createRangeToStandard(DEPTH, 180),
  phases: createEccentricFirstPhases('lowering', 'extension'),
  standards: [
    DEPTH,
    {
      ...createArmLockoutStandard(AFTER_REP, 'Extend until your arms are straight.'),
      criteria: [requireAtLeast(148, createMetric('max', ELBOW_ANGLE, AFTER_REP), { tolerance: 10 })],
    },
  ],
  faults: [
    createUpperArmDriftFault(35, 'Keep your elbows pointing at the ceiling.'),
    createFastLoweringFault(TO_TURN, 'Take two seconds to lower the weight.'),
  ],
});

export const OVERHEAD_TRICEPS_EXTENSION = defineMovement({
  ...LYING_TRICEPS_EXTENSION,
  testedOnRealFootage: false,
  posture: [...LYING_TRICEPS_EXTENSION.posture, { measure: TRUNK_TILT, max: 70 }],
  faults: [
    ...LYING_TRICEPS_EXTENSION.faults,
    createLeanBackFault(15, WHOLE_REP, 'Keep your ribs down and your abs tight.'),
  ],
});

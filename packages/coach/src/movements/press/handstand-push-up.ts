import {
  AFTER_REP,
  AROUND_TURN,
  ELBOWS_BEND,
  SIDE_OR_OBLIQUE_VIEW,
  SIDE_VIEW,
  TO_TURN,
  WAY_BACK,
  createArmLockoutStandard,
  createEccentricFirstPhases,
  createElbowFlareFault,
  createFastLoweringFault,
  createMetric,
  createRangeToStandard,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import { BODY_ANGLE, KNEE_ANGLE, TRUNK_TILT, UPPER_ARM_ELEVATION, WRIST_OVER_SHOULDER } from '../../measures';
import { defineMovement, type Standard } from '../../movement';

const DEPTH: Standard = {
  id: 'fullDepthRequired',
  label: 'Depth',
  requirement: 'Head down to the level of the hands',
  category: 'range',
  severity: 5,
  criteria: [requireAtLeast(-62, createMetric('max', WRIST_OVER_SHOULDER, AROUND_TURN), { tolerance: 10 })],
  missed: {
    title: 'Reach full depth',
    finding: 'turned around about {margin} of an arm’s length too high',
    cue: 'Lower until the top of your head touches lightly.',
  },
  met: {
    title: 'Full depth',
    finding: 'brought your head down near your hands',
    cue: 'Keep lowering to that same depth.',
  },
};

export const HANDSTAND_PUSH_UP = defineMovement({
  pattern: 'press',
  testedOnRealFootage: true,
  signal: [
    { measure: WRIST_OVER_SHOULDER, start: -97, target: -50 },
    { measure: UPPER_ARM_ELEVATION, start: 15, target: 80 },
  ],
  posture: [{ measure: TRUNK_TILT, min: 110 }],
  partialRequirements: [ELBOWS_BEND],
  range: createRangeToStandard(DEPTH, -110),
  phases: createEccentricFirstPhases('descent', 'press'),
  standards: [
    DEPTH,
    createArmLockoutStandard(AFTER_REP, 'Push tall until your elbows lock and your head is through.'),
    {
      id: 'noKipRequired',
      label: 'No kip',
      requirement: 'No leg drive',
      category: 'control',
      severity: 4,
      isOptional: true,
      criteria: [
        requireAtMost(40, createMetric('rise', KNEE_ANGLE, ['arrival', 'end']), {
          tolerance: 12,
          views: SIDE_OR_OBLIQUE_VIEW,
        }),
      ],
      missed: {
        title: 'Press without kicking',
        finding: 'kicked through about {measured} at your knees',
        cue: 'Keep your legs long and still.',
      },
      met: { finding: 'pressed up without a kip' },
    },
  ],
  faults: [
    {
      id: 'bodyArches',
      label: 'Body line',
      category: 'posture',
      severity: 2,
      criteria: [
        requireAtMost(205, createMetric('median', BODY_ANGLE, WAY_BACK), { tolerance: 8, views: SIDE_VIEW }),
      ],
      missed: {
        title: 'Stay hollow',
        finding: 'arched about {margin} too far at your hips',
        cue: 'Pull your ribs in and squeeze your glutes.',
      },
      met: { finding: 'kept your body from arching' },
    },
    createElbowFlareFault('Keep your elbows pointing forward, over your wrists.'),
    createFastLoweringFault(TO_TURN, 'Lower slowly and touch your head down softly.'),
  ],
});

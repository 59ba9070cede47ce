import {
  AFTER_REP,
  AROUND_TURN,
  BODY_TRAVELS,
  ELBOWS_BEND,
  HEAD_DROP,
  HORIZONTAL,
  SIDE_VIEW,
  createArmLockoutStandard,
  createEccentricFirstPhases,
  createElbowFlareFault,
  createHipPikeFault,
  createHipSagFault,
  createMetric,
  createRangeToStandard,
  requireAtLeast,
} from '../../checks';
import { PLANK_KNEE_HEIGHT, UPPER_ARM_ELEVATION, WRIST_OVER_SHOULDER } from '../../measures';
import { defineMovement, type Standard } from '../../movement';

const DEPTH: Standard = {
  id: 'fullDepthRequired',
  label: 'Depth',
  requirement: 'Chest down to the hands',
  category: 'range',
  severity: 5,
  criteria: [requireAtLeast(85, createMetric('max', UPPER_ARM_ELEVATION, AROUND_TURN), { tolerance: 8 })],
  missed: {
    title: 'Reach full depth',
    finding: 'stopped with your upper arms about {margin} short of level',
    cue: 'Lower until your chest is down between your hands.',
  },
  met: {
    title: 'Full depth',
    finding: 'brought your shoulders down to your elbows or lower',
    cue: 'Keep taking your chest all the way down.',
  },
};

export const PUSH_UP = defineMovement({
  pattern: 'press',
  testedOnRealFootage: true,
  sampleRateHz: 7.5,
  signal: [
    { measure: WRIST_OVER_SHOULDER, start: -97, target: -35 },
    { measure: UPPER_ARM_ELEVATION, start: 15, target: 95 },
  ],
  posture: [HORIZONTAL],
  requirements: [BODY_TRAVELS],
  partialRequirements: [ELBOWS_BEND],
  range: createRangeToStandard(DEPTH, 10),
  phases: createEccentricFirstPhases('descent', 'press'),
  standards: [
    DEPTH,
    createArmLockoutStandard(AFTER_REP, 'Press all the way up until your elbows are straight.'),
  ],
  faults: [
    createHipSagFault('max', 'Squeeze your glutes and move as one plank.'),
    createHipPikeFault('Bring your hips down in line with your shoulders and knees.'),
    HEAD_DROP,
    {
      id: 'kneesDown',
      label: 'Knees up',
      category: 'posture',
      severity: 3,
      criteria: [
        requireAtLeast(9, createMetric('median', PLANK_KNEE_HEIGHT, ['inbound', 'end']), {
          tolerance: 4,
          views: SIDE_VIEW,
        }),
      ],
      missed: {
        title: 'Keep your knees up',
        finding: 'pressed up with your knees on or near the floor',
        cue: 'Push your heels back and keep your knees off the floor.',
      },
      met: { finding: 'kept your knees up as you pressed' },
    },
    createElbowFlareFault('Point your elbows back at about 45°.'),
  ],
});

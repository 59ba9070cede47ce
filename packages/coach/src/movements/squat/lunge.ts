import {
  AROUND_TURN,
  AT_TURN,
  SIDE_VIEW,
  TO_TURN,
  createChestDropFault,
  createEccentricFirstPhases,
  createFastLoweringFault,
  createMetric,
  createSideLeanFault,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import {
  DEEPER_THIGH_DEPTH,
  FOOT_SEPARATION,
  HIP_OVER_FLOOR,
  KNEE_ANGLE,
  REAR_KNEE_HEIGHT,
  TRUNK_TILT,
} from '../../measures';
import { defineMovement, type Standard } from '../../movement';
import { ONE_LEG_LOCKOUT } from './single-leg-squat';

const LUNGE_DEPTH: Standard = {
  id: 'rearKneeDownRequired',
  label: 'Depth',
  requirement: 'Back knee down to the floor',
  category: 'range',
  severity: 5,
  criteria: [
    requireAtMost(15, createMetric('min', REAR_KNEE_HEIGHT, AROUND_TURN), {
      tolerance: 10,
      allowanceFromBest: 14,
    }),
  ],
  missed: {
    title: 'Reach full depth',
    finding: 'stopped with your back knee too high, by about {margin} of your torso’s length',
    cue: 'Drop straight down until your back knee brushes the floor.',
  },
  met: {
    title: 'Full depth',
    finding: 'took your back knee down to the floor',
    cue: 'Keep lowering to that same depth.',
  },
};

export const LUNGE = defineMovement({
  pattern: 'squat',
  testedOnRealFootage: true,
  signal: [
    { measure: DEEPER_THIGH_DEPTH, start: 15, target: 90 },
    { measure: HIP_OVER_FLOOR, start: 145, target: 80 },
    { measure: KNEE_ANGLE, start: 175, target: 90 },
  ],
  posture: [{ measure: TRUNK_TILT, max: 75 }],
  range: {
    metric: createMetric('max', DEEPER_THIGH_DEPTH, AROUND_TURN),
    start: 0,
    target: 85,
    standardId: LUNGE_DEPTH.id,
  },
  phases: createEccentricFirstPhases('descent', 'ascent'),
  standards: [LUNGE_DEPTH, ONE_LEG_LOCKOUT],
  faults: [
    createChestDropFault(35, AROUND_TURN, 'Keep your shoulders over your hips as you lower.'),
    {
      id: 'shortStep',
      label: 'Step length',
      category: 'posture',
      severity: 2,
      criteria: [
        requireAtLeast(95, createMetric('max', FOOT_SEPARATION, AROUND_TURN), {
          tolerance: 15,
          views: SIDE_VIEW,
        }),
      ],
      missed: {
        title: 'Take a longer step',
        finding: 'had your feet only {measured} of your torso’s length apart',
        cue: 'Step far enough that your front heel stays down.',
      },
      met: {
        title: 'Good step length',
        finding: 'had room for both knees to bend',
        cue: 'Keep that stride.',
      },
    },
    createSideLeanFault(AT_TURN, 'Keep your feet hip-width apart, as if on rails.'),
    createFastLoweringFault(TO_TURN, 'Lower softly, so your knee never hits the floor.'),
  ],
});

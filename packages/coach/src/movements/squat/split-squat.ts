import {
  AFTER_REP,
  AROUND_TURN,
  AT_TURN,
  FRONT_OR_OBLIQUE_VIEW,
  TO_TURN,
  createChestDropFault,
  createFastLoweringFault,
  createMetric,
  createRangeToStandard,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import { DEEPER_THIGH_DEPTH, HIP_OVER_FLOOR, STRAIGHTER_KNEE_ANGLE } from '../../measures';
import { defineMovement, type Standard } from '../../movement';
import { LUNGE } from './lunge';
import { ONE_LEG_LOCKOUT } from './single-leg-squat';

const DEPTH: Standard = {
  id: 'frontThighDepthRequired',
  label: 'Depth',
  requirement: 'Front thigh close to parallel',
  category: 'range',
  severity: 5,
  criteria: [requireAtLeast(76, createMetric('max', DEEPER_THIGH_DEPTH, AROUND_TURN), { tolerance: 8 })],
  missed: {
    title: 'Reach full depth',
    finding: 'stopped with your working thigh about {margin} too high',
    cue: 'Sink until your working thigh is level with the floor.',
  },
  met: {
    title: 'Full depth',
    finding: 'lowered your working thigh to about {measured} from vertical',
    cue: 'Keep sinking to that same depth.',
  },
};

export const SPLIT_SQUAT = defineMovement({
  ...LUNGE,
  signal: [
    { measure: DEEPER_THIGH_DEPTH, start: 35, target: 90 },
    { measure: HIP_OVER_FLOOR, start: 138, target: 78 },
  ],
  range: createRangeToStandard(DEPTH, 15),
  standards: [
    DEPTH,
    {
      ...ONE_LEG_LOCKOUT,
      requirement: 'Back up to a tall split stance',
      // Neither knee locks in a split stance.
      criteria: [
        requireAtLeast(140, createMetric('max', STRAIGHTER_KNEE_ANGLE, AFTER_REP), { tolerance: 10 }),
      ],
    },
  ],
});

export const LATERAL_LUNGE = defineMovement({
  ...LUNGE,
  bestView: 'oblique',
  testedOnRealFootage: false,
  range: createRangeToStandard(DEPTH, 0),
  standards: [
    DEPTH,
    {
      ...ONE_LEG_LOCKOUT,
      criteria: [requireAtMost(42, createMetric('min', DEEPER_THIGH_DEPTH, AFTER_REP), { tolerance: 10 })],
    },
  ],
  faults: [
    createChestDropFault(55, AROUND_TURN, 'Sit your hips back and keep your chest facing forward.'),
    {
      id: 'trailingKneeBends',
      label: 'Straight trailing leg',
      category: 'posture',
      severity: 2,
      criteria: [
        requireAtLeast(150, createMetric('median', STRAIGHTER_KNEE_ANGLE, AT_TURN), {
          tolerance: 10,
          views: FRONT_OR_OBLIQUE_VIEW,
        }),
      ],
      missed: {
        title: 'Keep the other leg long',
        finding: 'bent your trailing knee to about {measured}',
        cue: 'Step wider and keep the trailing leg straight.',
      },
      met: { finding: 'kept your trailing leg straight' },
    },
    createFastLoweringFault(TO_TURN, 'Ease into the bottom instead of dropping sideways.'),
  ],
});

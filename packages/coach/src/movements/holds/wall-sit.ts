import {
  HOLD_PHASES,
  SIDE_VIEW,
  UPRIGHT,
  WHOLE_REP,
  createChestDropFault,
  createMetric,
  createRangeToStandard,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import { SQUAT_DEPTH, TRUNK_LEAN } from '../../measures';
import { defineMovement, type Standard } from '../../movement';

const DEPTH: Standard = {
  id: 'thighsLevelRequired',
  label: 'Depth',
  requirement: 'Thighs close to parallel',
  category: 'range',
  severity: 5,
  criteria: [requireAtLeast(75, createMetric('median', SQUAT_DEPTH, WHOLE_REP), { tolerance: 10 })],
  missed: {
    title: 'Sit lower',
    finding: 'held your thighs about {margin} too high',
    cue: 'Slide down until your thighs are level with the floor.',
  },
  met: {
    title: 'Good depth',
    finding: 'held your thighs about {measured} from vertical',
    cue: 'Keep sitting that low.',
  },
};

export const WALL_SIT = defineMovement({
  pattern: 'other',
  kind: 'hold',
  sampleRateHz: 3,
  testedOnRealFootage: true,
  signal: [{ measure: SQUAT_DEPTH, start: 0, target: 85 }],
  posture: [UPRIGHT, { measure: SQUAT_DEPTH, min: 42 }],
  range: createRangeToStandard(DEPTH, 0),
  phases: HOLD_PHASES,
  standards: [DEPTH],
  faults: [
    {
      ...createChestDropFault(20, WHOLE_REP, 'Keep your back tall and your shoulders over your hips.'),
      criteria: [
        requireAtMost(20, createMetric('median', TRUNK_LEAN, WHOLE_REP), { tolerance: 6, views: SIDE_VIEW }),
      ],
    },
  ],
});

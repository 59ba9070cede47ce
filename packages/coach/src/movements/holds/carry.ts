import {
  FRONT_VIEW,
  HANDS_OVERHEAD,
  SIDE_OR_OBLIQUE_VIEW,
  SIDE_VIEW,
  WHOLE_REP,
  createLeanBackFault,
  createMetric,
  createRangeToStandard,
  createSideLeanFault,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import {
  APPARENT_TRUNK_TILT,
  FOOT_HEIGHT_DIFFERENCE,
  LOWER_THIGH_ELEVATION,
  TRUNK_LEAN,
  TRUNK_TILT,
  UPPER_ARM_ELEVATION,
} from '../../measures';
import { defineMovement, type Standard } from '../../movement';
import { createLockedArmsStandard } from './arm-holds';

const TALL: Standard = {
  id: 'uprightRequired',
  label: 'Posture',
  requirement: 'Walking with the trunk upright; the load itself is not seen',
  category: 'posture',
  severity: 5,
  criteria: [
    requireAtMost(22, createMetric('median', TRUNK_LEAN, WHOLE_REP), {
      tolerance: 6,
      views: SIDE_OR_OBLIQUE_VIEW,
    }),
  ],
  missed: {
    title: 'Walk tall',
    finding: 'leaned forward about {measured}',
    cue: 'Lift your chest and look ahead.',
  },
  met: { title: 'Tall posture', finding: 'walked with your trunk upright', cue: 'Keep walking tall.' },
};

export const CARRY = defineMovement({
  pattern: 'other',
  kind: 'hold',
  bestView: 'oblique',
  sampleRateHz: 5,
  signal: [{ measure: APPARENT_TRUNK_TILT, start: 90, target: 0 }],
  posture: [
    { measure: TRUNK_TILT, max: 45 },
    { measure: LOWER_THIGH_ELEVATION, max: 45 },
  ],
  // Standing still is not a carry.
  requirements: [{ metric: createMetric('spread', FOOT_HEIGHT_DIFFERENCE, WHOLE_REP), min: 8 }],
  range: createRangeToStandard(TALL, 90),
  phases: [{ name: 'carry', window: WHOLE_REP, action: 'isometric' }],
  standards: [TALL],
  faults: [
    {
      ...createSideLeanFault(WHOLE_REP, 'Brace your sides and keep your shoulders level.'),
      criteria: [
        requireAtMost(7, createMetric('median', APPARENT_TRUNK_TILT, WHOLE_REP), {
          tolerance: 4,
          views: FRONT_VIEW,
        }),
      ],
    },
    {
      ...createLeanBackFault(14, WHOLE_REP, 'Pull your ribs down over your hips.'),
      criteria: [requireAtLeast(-14, TALL.criteria[0].metric, { tolerance: 4, views: SIDE_VIEW })],
    },
  ],
});

export const OVERHEAD_CARRY = defineMovement({
  ...CARRY,
  canBeUnilateral: true,
  signal: [{ measure: UPPER_ARM_ELEVATION, start: 0, target: 170 }],
  posture: [...CARRY.posture, HANDS_OVERHEAD],
  standards: [TALL, createLockedArmsStandard('Lock out and push up into the weight as you walk.')],
});

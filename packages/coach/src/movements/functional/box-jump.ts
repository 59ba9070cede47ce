import {
  AT_TURN,
  FROM_TURN,
  SIDE_OR_OBLIQUE_VIEW,
  TO_TURN,
  createKneeCaveFault,
  createMetric,
  createStandTallStandard,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import {
  ELAPSED_TIME,
  HIP_ANGLE,
  HIP_LEVEL,
  KNEE_BEND,
  LOWER_FOOT_LEVEL,
  SHALLOWER_THIGH_DEPTH,
  SQUAT_DEPTH,
} from '../../measures';
import { defineMovement } from '../../movement';

export const BOX_JUMP = defineMovement({
  pattern: 'other',
  testedOnRealFootage: true,
  sampleRateHz: 10,
  signal: [{ measure: LOWER_FOOT_LEVEL, start: 0, target: 55, baselineRadiusMs: 4000 }],
  maxProgress: 1,
  resetFraction: 0.5,
  positions: [
    {
      position: 'dip',
      metric: createMetric('max', KNEE_BEND, ['restStart', 'start']),
      pick: 'last',
      match: 5,
    },
    {
      position: 'start',
      metric: createMetric('min', KNEE_BEND, ['restStart', 'dip']),
      pick: 'last',
      match: 10,
    },
    {
      position: 'bottom',
      metric: createMetric('max', SHALLOWER_THIGH_DEPTH, AT_TURN),
      pick: 'first',
      match: 3,
    },
    {
      position: 'turn',
      metric: createMetric('max', HIP_LEVEL, ['bottom', 'departure']),
      pick: 'first',
      match: 3,
    },
  ],
  requirements: [
    { metric: createMetric('change', ELAPSED_TIME, ['outbound', 'arrival']), max: 0.8 },
    { metric: createMetric('max', KNEE_BEND, ['start', 'turn']), min: 45 },
  ],
  unreturnedCycle: 'rep',
  range: { metric: createMetric('rise', LOWER_FOOT_LEVEL, TO_TURN), start: 0, target: 55 },
  phases: [
    { name: 'dip', window: ['start', 'dip'], action: 'eccentric' },
    { name: 'jump', window: ['dip', 'bottom'], action: 'concentric' },
    { name: 'stand', window: ['bottom', 'turn'], action: 'concentric' },
    { name: 'return', window: FROM_TURN, action: 'eccentric' },
  ],
  standards: [
    {
      ...createStandTallStandard(['bottom', 'departure']),
      requirement: 'Standing tall on the box',
      met: {
        title: 'Tall finish',
        finding: 'stood all the way up on the box',
        cue: 'Keep standing tall before you come down.',
      },
    },
  ],
  faults: [
    {
      id: 'deepLanding',
      label: 'Landing depth',
      category: 'control',
      severity: 2,
      criteria: [requireAtMost(105, createMetric('max', SQUAT_DEPTH, ['bottom', 'turn']), { tolerance: 8 })],
      missed: {
        title: 'Land higher',
        finding: 'landed about {margin} too deep',
        cue: 'Jump higher, or use a box that you can land on in a half squat.',
      },
      met: {
        title: 'Solid landing',
        finding: 'landed without collapsing into a deep squat',
        cue: 'Keep landing softly.',
      },
    },
    {
      id: 'weakHipDrive',
      label: 'Hip drive',
      category: 'range',
      severity: 2,
      criteria: [
        requireAtLeast(140, createMetric('max', HIP_ANGLE, ['dip', 'bottom']), {
          tolerance: 12,
          views: SIDE_OR_OBLIQUE_VIEW,
        }),
      ],
      missed: {
        title: 'Open your hips on take-off',
        finding: 'opened your hips to only about {measured}',
        cue: 'Jump tall before you pull your knees up.',
      },
      met: { title: 'Strong take-off', finding: 'opened your hips on take-off', cue: 'Keep jumping tall.' },
    },
    createKneeCaveFault(['bottom', 'bottom']),
  ],
});

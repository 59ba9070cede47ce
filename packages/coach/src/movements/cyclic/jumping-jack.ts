import {
  AROUND_TURN,
  FRONT_VIEW,
  UPRIGHT,
  WHOLE_REP,
  createConcentricFirstPhases,
  createMetric,
  requireAtLeast,
} from '../../checks';
import { ARM_ELEVATION, FOOT_SEPARATION, UPPER_ARM_ELEVATION, WRIST_OVER_SHOULDER } from '../../measures';
import { defineMovement } from '../../movement';

export const JUMPING_JACK = defineMovement({
  pattern: 'other',
  kind: 'cyclic',
  bestView: 'front',
  sampleRateHz: 10,
  testedOnRealFootage: true,
  signal: [
    { measure: UPPER_ARM_ELEVATION, start: 20, target: 140 },
    { measure: WRIST_OVER_SHOULDER, start: -90, target: 75 },
  ],
  posture: [UPRIGHT],
  range: { metric: createMetric('max', ARM_ELEVATION, AROUND_TURN), start: 10, target: 125 },
  phases: createConcentricFirstPhases('out', 'in'),
  faults: [
    {
      id: 'lowArms',
      label: 'Arm height',
      category: 'range',
      severity: 2,
      criteria: [requireAtLeast(125, createMetric('max', ARM_ELEVATION, AROUND_TURN), { tolerance: 12 })],
      missed: {
        title: 'Reach overhead',
        finding: 'stopped with your arms about {margin} too low',
        cue: 'Bring your hands together above your head.',
      },
      met: { title: 'Full reach', finding: 'took your hands overhead', cue: 'Keep reaching tall.' },
    },
    {
      id: 'narrowFeet',
      label: 'Foot width',
      category: 'range',
      severity: 2,
      criteria: [
        requireAtLeast(65, createMetric('max', FOOT_SEPARATION, WHOLE_REP), {
          tolerance: 10,
          views: FRONT_VIEW,
        }),
      ],
      missed: {
        title: 'Jump wider',
        finding: 'spread your feet only {measured} of your torso’s length',
        cue: 'Land with your feet wider than your shoulders.',
      },
      met: { finding: 'jumped your feet out wide' },
    },
  ],
});

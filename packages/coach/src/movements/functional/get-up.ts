import {
  AROUND_TURN,
  AT_TURN,
  WAY_OUT,
  createConcentricFirstPhases,
  createMetric,
  createStandTallStandard,
  requireAtLeast,
} from '../../checks';
import { ELAPSED_TIME, HIGHER_WRIST_OVER_SHOULDER, SHOULDER_OVER_FLOOR } from '../../measures';
import { defineMovement } from '../../movement';

export const GET_UP = defineMovement({
  pattern: 'other',
  bestView: 'oblique',
  sampleRateHz: 4,
  signal: [{ measure: SHOULDER_OVER_FLOOR, start: 5, target: 245 }],
  resetFraction: 0.35,
  unreturnedCycle: 'rep_if_similar',
  range: { metric: createMetric('max', SHOULDER_OVER_FLOOR, AROUND_TURN), start: 80, target: 230 },
  phases: createConcentricFirstPhases('rise', 'return'),
  standards: [createStandTallStandard(AT_TURN)],
  faults: [
    {
      id: 'armDrops',
      label: 'Vertical arm',
      category: 'posture',
      severity: 4,
      criteria: [
        requireAtLeast(70, createMetric('min', HIGHER_WRIST_OVER_SHOULDER, AROUND_TURN), { tolerance: 12 }),
      ],
      missed: {
        title: 'Keep your arm vertical',
        finding: 'let the weight sink about {margin} of an arm’s length too low',
        cue: 'Lock your elbow and keep your knuckles pointing at the ceiling.',
      },
      met: {
        title: 'Vertical arm',
        finding: 'kept the weight stacked over your shoulder',
        cue: 'Keep punching up.',
      },
    },
    {
      id: 'rushed',
      label: 'Pace',
      category: 'tempo',
      severity: 2,
      criteria: [requireAtLeast(2, createMetric('change', ELAPSED_TIME, WAY_OUT), { tolerance: 0.3 })],
      missed: {
        title: 'Own each position',
        finding: 'stood up in only {measured}',
        cue: 'Stop for a beat at the elbow, the hand and the knee.',
      },
      met: { finding: 'took about {measured} to stand up' },
    },
  ],
});

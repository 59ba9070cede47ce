import {
  BODY_IN_PLACE,
  FROM_TURN,
  SIDE_OR_OBLIQUE_VIEW,
  TO_TURN,
  WHOLE_REP,
  createChestDropFault,
  createMetric,
  requireAtMost,
} from '../../checks';
import { ELAPSED_TIME, HIGHER_WRIST_OVER_HIP, KNEE_ANGLE } from '../../measures';
import { defineMovement } from '../../movement';

/** Each wave is one cycle, whether the arms move together or in turn. */
export const BATTLE_ROPE = defineMovement({
  pattern: 'other',
  isStationary: true,
  kind: 'cyclic',
  bestView: 'oblique',
  sampleRateHz: 15,
  signal: [{ measure: HIGHER_WRIST_OVER_HIP, start: 0, target: 28, baselineRadiusMs: 600 }],
  maxRestMs: 200,
  requirements: [{ metric: createMetric('change', ELAPSED_TIME, WHOLE_REP), max: 1.8 }, ...BODY_IN_PLACE],
  range: { metric: createMetric('spread', HIGHER_WRIST_OVER_HIP, WHOLE_REP), start: 0, target: 8 },
  phases: [
    { name: 'lift', window: TO_TURN, action: 'concentric' },
    { name: 'whip', window: FROM_TURN, action: 'concentric' },
  ],
  faults: [
    {
      id: 'stiffLegs',
      label: 'Stance',
      category: 'posture',
      severity: 2,
      criteria: [
        requireAtMost(158, createMetric('min', KNEE_ANGLE, WHOLE_REP), {
          tolerance: 8,
          views: SIDE_OR_OBLIQUE_VIEW,
        }),
      ],
      missed: {
        title: 'Sit into your stance',
        finding: 'had your knees open to about {measured}',
        cue: 'Bend your knees and sit into a quarter squat.',
      },
      met: { title: 'Athletic stance', finding: 'came from bent knees', cue: 'Keep sitting into it.' },
    },
    createChestDropFault(55, WHOLE_REP, 'Keep your chest up and your eyes on the anchor.'),
  ],
});

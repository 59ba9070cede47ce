import {
  AT_TURN,
  FRONT_OR_OBLIQUE_VIEW,
  SIDE_OR_OBLIQUE_VIEW,
  UPRIGHT,
  WHOLE_REP,
  createConcentricFirstPhases,
  createMetric,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import {
  ELAPSED_TIME,
  HIP_LEVEL,
  HIP_POSITION,
  SHOULDER_LEVEL,
  STRAIGHTER_KNEE_ANGLE,
  UPPER_ARM_ELEVATION,
} from '../../measures';
import { defineMovement } from '../../movement';

export const JUMP_ROPE = defineMovement({
  pattern: 'other',
  kind: 'cyclic',
  sampleRateHz: 15,
  testedOnRealFootage: true,
  signal: [
    { measure: HIP_LEVEL, start: 0, target: 14, baselineRadiusMs: 400 },
    { measure: SHOULDER_LEVEL, start: 0, target: 14, baselineRadiusMs: 400 },
  ],
  maxRestMs: 200,
  posture: [UPRIGHT],
  requirements: [
    { metric: createMetric('change', ELAPSED_TIME, WHOLE_REP), max: 1.2 },
    { metric: createMetric('spread', HIP_POSITION, WHOLE_REP), max: 35 },
  ],
  range: { metric: createMetric('spread', SHOULDER_LEVEL, WHOLE_REP), start: 0, target: 6 },
  phases: createConcentricFirstPhases('take-off', 'landing'),
  faults: [
    {
      id: 'kneesTuck',
      label: 'Quiet legs',
      category: 'control',
      severity: 2,
      criteria: [
        requireAtLeast(120, createMetric('min', STRAIGHTER_KNEE_ANGLE, AT_TURN), {
          tolerance: 10,
          views: SIDE_OR_OBLIQUE_VIEW,
        }),
      ],
      missed: {
        title: 'Keep your legs long',
        finding: 'bent your knees to about {measured} in the air',
        cue: 'Bounce from your ankles with your legs long.',
      },
      met: {
        title: 'Efficient bounce',
        finding: 'kept your legs long in the air',
        cue: 'Keep bouncing from your ankles.',
      },
    },
    {
      id: 'armsWide',
      label: 'Elbow position',
      category: 'posture',
      severity: 2,
      criteria: [
        requireAtMost(40, createMetric('median', UPPER_ARM_ELEVATION, WHOLE_REP), {
          tolerance: 10,
          views: FRONT_OR_OBLIQUE_VIEW,
        }),
      ],
      missed: {
        title: 'Keep your elbows in',
        finding: 'held your upper arms about {measured} from your body',
        cue: 'Tuck your elbows and turn the rope with your wrists.',
      },
      met: { finding: 'kept your elbows close to your body' },
    },
  ],
});

import {
  AROUND_TURN,
  HANDS_BELOW_SHOULDERS,
  HORIZONTAL,
  SIDE_VIEW,
  UPRIGHT,
  WHOLE_REP,
  createChestDropFault,
  createConcentricFirstPhases,
  createLeanBackFault,
  createMetric,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import {
  ELBOW_ANGLE,
  FOOT_HEIGHT_DIFFERENCE,
  HIGHER_THIGH_ELEVATION,
  HIP_OVER_SHOULDER,
  KNEE_HEIGHT_DIFFERENCE,
  MORE_BENT_HIP_ANGLE,
  THIGH_SPLIT,
} from '../../measures';
import { defineMovement } from '../../movement';

// Each step is one cycle. The signals compare the legs, so they are unaffected by left-right swaps.

export const RUNNING = defineMovement({
  pattern: 'other',
  kind: 'cyclic',
  sampleRateHz: 15,
  signal: [{ measure: FOOT_HEIGHT_DIFFERENCE, start: 4, target: 32 }],
  maxRestMs: 200,
  posture: [UPRIGHT],
  range: { metric: createMetric('max', FOOT_HEIGHT_DIFFERENCE, AROUND_TURN), start: 0, target: 14 },
  phases: createConcentricFirstPhases('drive', 'landing'),
  faults: [
    createChestDropFault(22, WHOLE_REP, 'Run tall, with only a slight lean from the ankles.'),
    {
      id: 'straightArms',
      label: 'Arm carriage',
      category: 'control',
      severity: 1,
      criteria: [
        requireAtMost(130, createMetric('median', ELBOW_ANGLE, WHOLE_REP), {
          tolerance: 12,
          views: SIDE_VIEW,
        }),
      ],
      missed: {
        title: 'Bend your arms',
        finding: 'had your elbows open to about {measured}',
        cue: 'Hold your elbows near a right angle and swing them back.',
      },
      met: {
        title: 'Compact arms',
        finding: 'kept your elbows bent to about {measured}',
        cue: 'Keep your arms relaxed.',
      },
    },
  ],
});

const KNEE_HEIGHT = createMetric('max', HIGHER_THIGH_ELEVATION, AROUND_TURN);

export const HIGH_KNEES = defineMovement({
  ...RUNNING,
  signal: [
    { measure: KNEE_HEIGHT_DIFFERENCE, start: 4, target: 50 },
    { measure: FOOT_HEIGHT_DIFFERENCE, start: 4, target: 55 },
  ],
  range: { metric: KNEE_HEIGHT, start: -20, target: 68 },
  faults: [
    {
      id: 'lowKnees',
      label: 'Knee height',
      category: 'range',
      severity: 3,
      criteria: [requireAtLeast(68, KNEE_HEIGHT, { tolerance: 10 })],
      missed: {
        title: 'Lift your knees higher',
        finding: 'stopped with your thigh about {margin} too low',
        cue: 'Drive each knee up to hip height.',
      },
      met: {
        title: 'High knees',
        finding: 'drove your knee close to hip height',
        cue: 'Keep that knee drive.',
      },
    },
    createLeanBackFault(12, WHOLE_REP, 'Stay tall over your hips and bring your knees up to you.'),
  ],
});

const KNEE_DRIVE = createMetric('min', MORE_BENT_HIP_ANGLE, AROUND_TURN);

export const MOUNTAIN_CLIMBER = defineMovement({
  ...RUNNING,
  signal: [{ measure: THIGH_SPLIT, start: 0, target: 45, baselineRadiusMs: 1000 }],
  posture: [HORIZONTAL, HANDS_BELOW_SHOULDERS],
  range: { metric: KNEE_DRIVE, start: 220, target: 100 },
  phases: createConcentricFirstPhases('drive', 'switch'),
  faults: [
    {
      id: 'shortDrive',
      label: 'Knee drive',
      category: 'range',
      severity: 3,
      criteria: [requireAtMost(100, KNEE_DRIVE, { tolerance: 10, views: SIDE_VIEW })],
      missed: {
        title: 'Drive your knees further',
        finding: 'stopped with your knee about {margin} short',
        cue: 'Bring each knee up under your chest.',
      },
      met: {
        title: 'Full knee drive',
        finding: 'brought your knee under your body',
        cue: 'Keep that knee drive.',
      },
    },
    {
      id: 'hipsPike',
      label: 'Hip height',
      category: 'posture',
      severity: 2,
      criteria: [
        requireAtMost(18, createMetric('median', HIP_OVER_SHOULDER, WHOLE_REP), {
          tolerance: 8,
          views: SIDE_VIEW,
        }),
      ],
      missed: {
        title: 'Lower your hips',
        finding: 'had your hips {measured} of your torso’s length above your shoulders',
        cue: 'Keep your hips level with your shoulders.',
      },
      met: { title: 'Level hips', finding: 'kept your hips down', cue: 'Keep holding that plank.' },
    },
  ],
});

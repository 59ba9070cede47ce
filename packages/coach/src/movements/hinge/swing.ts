import {
  AROUND_TURN,
  AT_TURN,
  BEFORE_REP,
  SIDE_VIEW,
  WAY_OUT,
  createConcentricFirstPhases,
  createHipExtensionStandard,
  createLeanBackFault,
  createMetric,
  createRangeToStandard,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import {
  ARM_ELEVATION,
  ELAPSED_TIME,
  ELBOW_ANGLE,
  THIGH_ELEVATION,
  TRUNK_TILT,
  WRIST_OVER_KNEE,
  WRIST_OVER_SHOULDER,
} from '../../measures';
import { defineMovement, type Standard } from '../../movement';

const HEIGHT: Standard = {
  id: 'swingHeightRequired',
  label: 'Swing height',
  requirement: 'Arms up to the height that the variation asks for',
  category: 'range',
  severity: 5,
  criteria: [requireAtLeast(68, createMetric('max', ARM_ELEVATION, AROUND_TURN), { tolerance: 12 })],
  missed: {
    title: 'Swing higher',
    finding: 'stopped with your arms about {margin} too low',
    cue: 'Snap your hips harder and let the weight float up.',
  },
  met: {
    title: 'Full height',
    finding: 'swung your arms up about {measured} from hanging',
    cue: 'Keep that hip snap.',
  },
};

export const SWING = defineMovement({
  pattern: 'hinge',
  isStationary: true,
  testedOnRealFootage: true,
  sampleRateHz: 7.5,
  canBeUnilateral: true,
  signal: [
    { measure: WRIST_OVER_SHOULDER, start: -85, target: 0 },
    { measure: TRUNK_TILT, start: 60, target: 5 },
  ],
  maxRestMs: 500,
  requirements: [
    { metric: createMetric('max', ARM_ELEVATION, AROUND_TURN), min: 28 },
    { metric: createMetric('change', ELAPSED_TIME, AT_TURN), max: 1.5 },
  ],
  range: createRangeToStandard(HEIGHT, -20),
  phases: createConcentricFirstPhases('drive', 'backswing'),
  standards: [HEIGHT, { ...createHipExtensionStandard(AROUND_TURN), label: 'Hip extension', severity: 4 }],
  faults: [
    {
      id: 'squatsTheSwing',
      label: 'Hinge, not squat',
      category: 'posture',
      severity: 3,
      criteria: [requireAtMost(65, createMetric('max', THIGH_ELEVATION, BEFORE_REP), { tolerance: 8 })],
      missed: {
        title: 'Hinge, don’t squat',
        finding: 'sank until your thighs were {measured} from vertical',
        cue: 'Send your hips back, not down, and keep your shins upright.',
      },
      met: {
        title: 'True hinge',
        finding: 'loaded your hips without squatting',
        cue: 'Keep sending your hips back.',
      },
    },
    {
      id: 'armsLift',
      label: 'Long arms',
      category: 'control',
      severity: 2,
      criteria: [
        requireAtLeast(125, createMetric('median', ELBOW_ANGLE, WAY_OUT), {
          tolerance: 10,
          views: SIDE_VIEW,
        }),
      ],
      missed: {
        title: 'Let your hips do the lifting',
        finding: 'pulled with your elbows bent to about {measured}',
        cue: 'Keep your arms loose and throw the weight with your hips.',
      },
      met: { finding: 'kept your arms long' },
    },
    createLeanBackFault(18, AROUND_TURN, 'Finish in a standing plank: ribs down, glutes tight.'),
    {
      id: 'weightTooLow',
      label: 'Backswing height',
      category: 'control',
      severity: 2,
      criteria: [
        requireAtLeast(-15, createMetric('min', WRIST_OVER_KNEE, WAY_OUT), {
          tolerance: 10,
          views: SIDE_VIEW,
        }),
      ],
      missed: {
        title: 'Keep the weight high between your legs',
        finding: 'let your hands drop {measured} of your torso’s length below your knees',
        cue: 'Wait until your arms touch your body before you hinge.',
      },
      met: { finding: 'kept the weight high in the backswing' },
    },
  ],
});

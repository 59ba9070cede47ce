import {
  FEET_PLANTED,
  FROM_TURN,
  HIPS_STILL,
  SIDE_OR_OBLIQUE_VIEW,
  TO_TURN,
  UPRIGHT,
  createConcentricFirstPhases,
  createFastLoweringFault,
  createMetric,
  createTrunkSwingFault,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import {
  ANKLE_OVER_HIP,
  HIP_LEVEL,
  KNEE_OVER_HIP,
  LOWER_THIGH_ELEVATION,
  SHOULDER_LEVEL,
  STRAIGHTER_KNEE_ANGLE,
  THIGH_ELEVATION,
} from '../../measures';
import { defineMovement, type Check, type Metric } from '../../movement';

// The model has no heel or toe keypoints, so the lift is read from the joints that the heels raise.

const RISE = { start: 0, target: 15, baselineRadiusMs: 2500 };

const FAST_LOWERING = createFastLoweringFault(FROM_TURN, 'Lower your heels slowly, with no bounce.');

function createHeelHeightFault(metric: Metric): Check {
  return {
    id: 'lowHeels',
    label: 'Heel height',
    category: 'range',
    severity: 3,
    criteria: [requireAtLeast(10, metric, { tolerance: 2 })],
    missed: {
      title: 'Rise higher',
      finding: 'rose by only {measured} of your torso’s length',
      cue: 'Push up onto the balls of your feet, as high as you can.',
    },
    met: {
      title: 'Full height',
      finding: 'rose by about {measured} of your torso’s length',
      cue: 'Keep squeezing at the top.',
    },
  };
}

const BODY_RISE = createMetric('rise', SHOULDER_LEVEL, TO_TURN);

export const CALF_RAISE = defineMovement({
  pattern: 'other',
  isStationary: true,
  sampleRateHz: 7.5,
  signal: [
    { measure: HIP_LEVEL, ...RISE },
    { measure: SHOULDER_LEVEL, ...RISE },
  ],
  resetFraction: 0.55,
  posture: [{ measure: LOWER_THIGH_ELEVATION, max: 45 }],
  requirements: [HIPS_STILL, ...FEET_PLANTED, { metric: BODY_RISE, min: 4, max: 60 }],
  range: { metric: BODY_RISE, start: -12, target: 10 },
  phases: createConcentricFirstPhases('raise', 'lowering'),
  standards: [
    {
      id: 'straightKneesRequired',
      label: 'Straight knees',
      requirement: 'Heels lift with no push from the knees',
      category: 'control',
      severity: 4,
      criteria: [
        requireAtMost(28, createMetric('rise', STRAIGHTER_KNEE_ANGLE, TO_TURN), {
          tolerance: 8,
          views: SIDE_OR_OBLIQUE_VIEW,
        }),
      ],
      missed: {
        title: 'Keep your knees straight',
        finding: 'pushed through about {measured} at your knees',
        cue: 'Hold your knees still and lift with your calves alone.',
      },
      met: {
        title: 'Strict reps',
        finding: 'rose with no help from your knees',
        cue: 'Keep your knees still.',
      },
    },
  ],
  faults: [
    createHeelHeightFault(BODY_RISE),
    createTrunkSwingFault(12, 'Rise straight up instead of rocking forward.'),
    FAST_LOWERING,
  ],
});

const KNEE_RISE = createMetric('rise', KNEE_OVER_HIP, TO_TURN);

export const SEATED_CALF_RAISE = defineMovement({
  ...CALF_RAISE,
  signal: [
    { measure: KNEE_OVER_HIP, ...RISE },
    { measure: ANKLE_OVER_HIP, ...RISE },
  ],
  posture: [UPRIGHT, { measure: THIGH_ELEVATION, min: 50 }],
  requirements: [HIPS_STILL, { metric: KNEE_RISE, min: 4, max: 45 }],
  range: { ...CALF_RAISE.range, metric: KNEE_RISE },
  standards: [
    {
      ...createTrunkSwingFault(20, 'Sit still and lift with your calves alone.'),
      id: 'stillTrunkRequired',
      requirement: 'Heels lift with no rocking of the trunk',
      severity: 4,
    },
  ],
  faults: [createHeelHeightFault(KNEE_RISE), FAST_LOWERING],
});

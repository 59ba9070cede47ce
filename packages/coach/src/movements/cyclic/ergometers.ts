import {
  AROUND_TURN,
  BEFORE_REP,
  FROM_TURN,
  HIPS_STILL,
  SIDE_OR_OBLIQUE_VIEW,
  SIDE_VIEW,
  TO_TURN,
  WHOLE_REP,
  createBentArmsFault,
  createConcentricFirstPhases,
  createLeanBackFault,
  createMetric,
  createShortStretchFault,
  getCheck,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import {
  ELBOW_ANGLE,
  FOOT_TO_HAND_DISTANCE,
  HIP_LEVEL,
  LEFT_THIGH_ELEVATION,
  STRAIGHTER_KNEE_ANGLE,
  THIGH_ELEVATION,
  TRUNK_LEAN,
  TRUNK_TILT,
  WRIST_OVER_HIP,
  WRIST_OVER_KNEE,
  WRIST_OVER_SHOULDER,
} from '../../measures';
import { defineMovement, type Window } from '../../movement';
import { BALL_SLAM } from '../functional/floor-to-overhead';

const EARLY_DRIVE: Window = ['start', 'outbound'];

export const ROWING = defineMovement({
  pattern: 'pull',
  kind: 'cyclic',
  sampleRateHz: 7.5,
  signal: [
    { measure: THIGH_ELEVATION, start: 135, target: 85 },
    { measure: FOOT_TO_HAND_DISTANCE, start: 80, target: 160 },
  ],
  maxRestMs: 400,
  posture: [{ measure: THIGH_ELEVATION, min: 55 }],
  range: { metric: createMetric('spread', THIGH_ELEVATION, WHOLE_REP), start: 0, target: 30 },
  phases: createConcentricFirstPhases('drive', 'recovery'),
  faults: [
    {
      ...createBentArmsFault(138, EARLY_DRIVE, 'Legs first, then body, then arms.'),
      missed: {
        title: 'Push before you pull',
        finding: 'bent your elbows to about {measured} early in the drive',
        cue: 'Legs first, then body, then arms.',
      },
    },
    {
      id: 'seatShoots',
      label: 'Connected drive',
      category: 'posture',
      severity: 3,
      criteria: [
        requireAtMost(10, createMetric('rise', TRUNK_LEAN, TO_TURN), { tolerance: 4, views: SIDE_VIEW }),
      ],
      missed: {
        title: 'Move seat and handle together',
        finding: 'let the seat shoot back, tipping your trunk a further {measured}',
        cue: 'Brace at the catch, so that the handle moves as soon as the seat does.',
      },
      met: {
        title: 'Connected drive',
        finding: 'held your back angle as your legs drove',
        cue: 'Keep hanging off the handle.',
      },
    },
    {
      id: 'earlyKnees',
      label: 'Recovery order',
      category: 'control',
      severity: 2,
      criteria: [
        requireAtLeast(130, createMetric('median', ELBOW_ANGLE, ['inbound', 'inbound']), {
          tolerance: 12,
          views: SIDE_VIEW,
        }),
      ],
      missed: {
        title: 'Hands away first',
        finding: 'still had your elbows at about {measured} halfway up the slide',
        cue: 'Send your hands past your knees before your knees bend.',
      },
      met: {
        title: 'Tidy recovery',
        finding: 'sent your hands away before the slide',
        cue: 'Keep it arms, body, legs.',
      },
    },
    createLeanBackFault(42, AROUND_TURN, 'Finish with only a slight lean, at about eleven o’clock.'),
  ],
});

export const SKI_ERG = defineMovement({
  pattern: 'pull',
  kind: 'cyclic',
  sampleRateHz: 7.5,
  signal: [
    { measure: WRIST_OVER_SHOULDER, start: 50, target: -85 },
    { measure: WRIST_OVER_KNEE, start: 225, target: 20 },
  ],
  maxRestMs: 400,
  range: { metric: createMetric('spread', WRIST_OVER_HIP, WHOLE_REP), start: 0, target: 110 },
  phases: ROWING.phases,
  faults: [
    {
      ...getCheck(BALL_SLAM.faults, 'armsOnly'),
      criteria: [
        requireAtLeast(35, createMetric('max', TRUNK_TILT, AROUND_TURN), {
          tolerance: 8,
          views: SIDE_OR_OBLIQUE_VIEW,
        }),
      ],
    },
    {
      id: 'squatsThePull',
      label: 'Hinge, not squat',
      category: 'posture',
      severity: 2,
      criteria: [requireAtMost(65, createMetric('max', THIGH_ELEVATION, AROUND_TURN), { tolerance: 8 })],
      missed: {
        title: 'Hinge, don’t squat',
        finding: 'sank until your thighs were {measured} from vertical',
        cue: 'Keep a soft knee and fold at the hips.',
      },
      met: { finding: 'hinged without sinking into a squat' },
    },
    createShortStretchFault(
      requireAtLeast(25, createMetric('max', WRIST_OVER_SHOULDER, BEFORE_REP), { tolerance: 10 }),
      'started with your hands about {margin} of an arm’s length too low',
      'Stand tall and start each pull with your hands above your eyes.',
    ),
  ],
});

/** One cycle is one turn of the cranks, so the cadence is in revolutions per minute. */
export const CYCLING = defineMovement({
  pattern: 'other',
  kind: 'cyclic',
  sampleRateHz: 15,
  signal: [{ measure: LEFT_THIGH_ELEVATION, start: 0, target: 40, baselineRadiusMs: 1000 }],
  maxRestMs: 200,
  // Walking swings the thigh too, but carries the hips along.
  requirements: [HIPS_STILL],
  range: { metric: createMetric('spread', LEFT_THIGH_ELEVATION, WHOLE_REP), start: 0, target: 18 },
  phases: [
    { name: 'upstroke', window: TO_TURN, action: 'eccentric' },
    { name: 'downstroke', window: FROM_TURN, action: 'concentric' },
  ],
  faults: [
    {
      id: 'lowSaddle',
      label: 'Leg extension',
      category: 'range',
      severity: 2,
      criteria: [
        requireAtLeast(130, createMetric('max', STRAIGHTER_KNEE_ANGLE, WHOLE_REP), {
          tolerance: 8,
          views: SIDE_VIEW,
        }),
      ],
      missed: {
        title: 'Raise the saddle',
        finding: 'opened your knee to only about {measured}',
        cue: 'Set the saddle so that your knee is only slightly bent at the bottom.',
      },
      met: {
        title: 'Good leg extension',
        finding: 'opened your knee to about {measured}',
        cue: 'Keep that saddle height.',
      },
    },
    {
      id: 'hipsBounce',
      label: 'Quiet hips',
      category: 'control',
      severity: 2,
      criteria: [requireAtMost(12, createMetric('spread', HIP_LEVEL, WHOLE_REP), { tolerance: 4 })],
      missed: {
        title: 'Stay in the saddle',
        finding: 'bounced by {measured} of your torso’s length',
        cue: 'Sit heavy and pedal in smooth circles.',
      },
      met: { title: 'Quiet hips', finding: 'kept your hips steady', cue: 'Keep pedalling in circles.' },
    },
  ],
});

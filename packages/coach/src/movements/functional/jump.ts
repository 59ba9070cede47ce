import {
  AROUND_TURN,
  BEFORE_REP,
  FROM_TURN,
  SIDE_OR_OBLIQUE_VIEW,
  SIDE_VIEW,
  TO_TURN,
  createChestDropFault,
  createKneeCaveFault,
  createMetric,
  getCheck,
  replaceCue,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import {
  ARM_ELEVATION,
  ELAPSED_TIME,
  FOOT_SEPARATION,
  HIP_ANGLE,
  HIP_LEVEL,
  KNEE_ANGLE,
  LOWER_FOOT_LEVEL,
  SHALLOWER_THIGH_DEPTH,
  SQUAT_DEPTH,
  THIGH_ELEVATION,
} from '../../measures';
import { defineMovement, type Check, type Standard, type Window } from '../../movement';
import { BOX_JUMP } from './box-jump';
import { PARTIAL_SQUAT } from '../squat/partial-squat';

const TAKE_OFF: Window = ['start', 'outbound'];
const FLIGHT_HEIGHT = createMetric('rise', LOWER_FOOT_LEVEL, TO_TURN);
const LANDING: Window = ['inbound', 'restEnd'];

const LANDING_FAULTS: Check[] = [
  {
    id: 'stiffLanding',
    label: 'Landing',
    category: 'control',
    severity: 2,
    criteria: [
      requireAtMost(145, createMetric('min', KNEE_ANGLE, LANDING), { tolerance: 8, views: SIDE_VIEW }),
    ],
    missed: {
      title: 'Land softly',
      finding: 'landed with your knees open to about {measured}',
      cue: 'Bend your knees and hips as you land, and make no noise.',
    },
    met: {
      title: 'Soft landing',
      finding: 'absorbed the landing with your legs',
      cue: 'Keep landing quietly.',
    },
  },
  createKneeCaveFault(['dip', 'dip']),
];

const HIP_DRIVE: Standard = {
  ...getCheck(BOX_JUMP.faults, 'weakHipDrive'),
  id: 'hipExtensionRequired',
  requirement: 'Hips open on take-off',
  severity: 4,
  criteria: [
    requireAtLeast(145, createMetric('max', HIP_ANGLE, ['dip', 'inbound']), {
      tolerance: 12,
      views: SIDE_OR_OBLIQUE_VIEW,
    }),
  ],
};

/** Jumps in place. The flight finds the reps, since a landing bends the knees as a dip does. */
export const JUMP_SQUAT = defineMovement({
  pattern: 'squat',
  sampleRateHz: 10,
  signal: [{ measure: LOWER_FOOT_LEVEL, start: 0, target: 32, baselineRadiusMs: 700 }],
  resetFraction: 0.5,
  positions: [
    { position: 'dip', metric: createMetric('max', SQUAT_DEPTH, BEFORE_REP), pick: 'last', match: 3 },
    {
      position: 'start',
      metric: createMetric('min', SQUAT_DEPTH, ['restStart', 'dip']),
      pick: 'last',
      match: 10,
    },
  ],
  requirements: [
    { metric: createMetric('max', SHALLOWER_THIGH_DEPTH, TAKE_OFF), min: 22 },
    { metric: createMetric('rise', HIP_LEVEL, ['dip', 'inbound']), min: 28 },
    { metric: FLIGHT_HEIGHT, min: 12 },
    { metric: createMetric('change', ELAPSED_TIME, AROUND_TURN), max: 1 },
  ],
  range: { metric: FLIGHT_HEIGHT, start: 0, target: 15 },
  phases: [
    { name: 'dip', window: ['start', 'dip'], action: 'eccentric' },
    { name: 'jump', window: ['dip', 'turn'], action: 'concentric' },
    { name: 'landing', window: FROM_TURN, action: 'eccentric' },
  ],
  standards: [
    {
      ...replaceCue(
        getCheck(PARTIAL_SQUAT.standards, 'targetDepthRequired'),
        'Sit into at least a half squat before you jump.',
      ),
      requirement: 'At least a half squat before the jump',
      criteria: [requireAtLeast(50, createMetric('max', SQUAT_DEPTH, TAKE_OFF), { tolerance: 10 })],
    },
    HIP_DRIVE,
    {
      id: 'kneesUpRequired',
      label: 'Tuck',
      requirement: 'Knees pulled up to about hip height',
      category: 'range',
      severity: 4,
      isOptional: true,
      criteria: [requireAtLeast(70, createMetric('max', THIGH_ELEVATION, AROUND_TURN), { tolerance: 12 })],
      missed: {
        title: 'Pull your knees higher',
        finding: 'stopped with your thighs about {margin} too low',
        cue: 'Jump tall, then snap your knees up to your hips.',
      },
      met: {
        title: 'High tuck',
        finding: 'pulled your knees up to your hips',
        cue: 'Keep snapping your knees up.',
      },
    },
  ],
  faults: [...LANDING_FAULTS, createChestDropFault(60, TAKE_OFF, 'Keep your chest up as you load the jump.')],
});

export const BROAD_JUMP = defineMovement({
  ...JUMP_SQUAT,
  pattern: 'other',
  // Walking back changes the feet's height in the picture too, but with no dip just before.
  requirements: [
    ...JUMP_SQUAT.requirements,
    { metric: createMetric('change', ELAPSED_TIME, ['dip', 'outbound']), max: 0.8 },
  ],
  standards: [
    {
      id: 'twoFeetRequired',
      label: 'Two-foot jump',
      requirement: 'Both feet leave and land together',
      category: 'control',
      severity: 4,
      criteria: [
        requireAtMost(55, createMetric('median', FOOT_SEPARATION, AROUND_TURN), {
          tolerance: 15,
          views: SIDE_VIEW,
        }),
      ],
      missed: {
        title: 'Jump from both feet',
        finding: 'had your feet {measured} of your torso’s length apart in the air',
        cue: 'Push off and land with your feet side by side.',
      },
      met: { finding: 'jumped with both feet together' },
    },
  ],
  faults: [
    { ...getCheck(BOX_JUMP.faults, 'weakHipDrive'), criteria: HIP_DRIVE.criteria },
    {
      id: 'noArmSwing',
      label: 'Arm swing',
      category: 'control',
      severity: 2,
      criteria: [
        requireAtLeast(65, createMetric('max', ARM_ELEVATION, ['dip', 'inbound']), { tolerance: 15 }),
      ],
      missed: {
        title: 'Use your arms',
        finding: 'swung your arms up only {measured}',
        cue: 'Load your arms behind you and throw them forward.',
      },
      met: {
        title: 'Strong arm swing',
        finding: 'threw your arms into the jump',
        cue: 'Keep that arm swing.',
      },
    },
    ...LANDING_FAULTS,
  ],
});

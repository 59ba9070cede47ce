import type { Pose } from '../kinematics';
import type { MovementCases, RepScript } from '../script';
import {
  ARMS_DOWN,
  ARMS_UP,
  CAVED_SQUAT,
  CHEST_ON_FLOOR,
  DEADLIFT_SETUP,
  FORWARD_PRESS_LOCKOUT,
  FULL_SQUAT,
  HALF_SQUAT,
  HIGH_PLANK,
  PRESS_LOCKOUT,
  QUARTER_SQUAT,
  SOFT_KNEES,
  SOFT_PRESS_LOCKOUT,
} from './shared';

const THRUSTER: RepScript = {
  base: { arms: [55, 215, 15, 5] },
  dip: { ...FULL_SQUAT, trunk: 22 },
  turn: { arms: PRESS_LOCKOUT },
  steps: [
    ['dip', 0.8],
    ['extension', 0.55],
    ['turn', 0.4],
    ['turn', 0.3],
    ['start', 0.6],
  ],
};
const SQUAT_TO_OVERHEAD_MISSES: Record<string, RepScript> = {
  minDepthHipBelowKnee: { dip: HALF_SQUAT },
  standUpRequired: {
    start: { legs: SOFT_KNEES },
    extension: { legs: SOFT_KNEES },
    turn: { legs: SOFT_KNEES },
  },
  earlyPress: { extension: { trunk: 20, legs: [78, -30], arms: [0, 180, 150, 4] } },
  chestDrops: { dip: { trunk: 64 } },
  kneesCave: { view: 'front', dip: CAVED_SQUAT },
};

const HANDS_ON_FLOOR: Pose = { trunk: 78, legs: [100, -38], arms: [5, 5] };
const BURPEE: RepScript = {
  dip: HANDS_ON_FLOOR,
  outbound: { ...HIGH_PLANK, forward: -1.6 },
  turn: { ...CHEST_ON_FLOOR, forward: -1.6 },
  finish: { arms: ARMS_UP, up: 0.3 },
  steps: [
    ['dip', 0.5],
    ['outbound', 0.3],
    ['turn', 0.4],
    ['outbound', 0.4],
    ['dip', 0.3],
    ['finish', 0.6],
    ['start', 0.4],
  ],
};
const BURPEE_MISSES: Record<string, RepScript> = {
  lockoutRequired: { start: { trunk: 30, legs: [25, -12] }, finish: { trunk: 30, legs: [25, -12] } },
  restsOnFloor: { steps: BURPEE.steps.toSpliced(3, 0, ['turn', 4]) },
};

export const FULL_BODY_CASES: MovementCases[] = [
  {
    good: { ...THRUSTER, exercise: 'Thruster' },
    misses: {
      ...SQUAT_TO_OVERHEAD_MISSES,
      lockoutRequired: { turn: { arms: SOFT_PRESS_LOCKOUT } },
      elbowsDrop: { dip: { arms: [12, 185] } },
      loadForward: { turn: { arms: FORWARD_PRESS_LOCKOUT } },
    },
    attempt: { dip: QUARTER_SQUAT },
    variants: {
      Cluster: {
        start: DEADLIFT_SETUP,
        knee: { arms: [10, 10] },
        steps: [
          ['knee', 0.7],
          ['dip', 0.5],
          ['extension', 0.6],
          ['turn', 0.4],
          ['turn', 0.3],
          ['extension', 0.4],
          ['knee', 0.4],
          ['start', 0.6],
        ],
      },
      'Single-arm dumbbell thruster': { view: 'oblique', base: { leftArm: [10, 10, 30, 30] } },
    },
  },
  {
    good: {
      ...THRUSTER,
      exercise: 'Wall ball',
      base: { arms: [25, 165, 10, -10] },
      turn: { arms: [158, 162] },
    },
    misses: {
      ...SQUAT_TO_OVERHEAD_MISSES,
      earlyPress: { extension: { trunk: 20, legs: [78, -30], arms: [135, 162] } },
    },
    attempt: { dip: QUARTER_SQUAT },
  },
  {
    good: { ...BURPEE, exercise: 'Burpee' },
    misses: {
      ...BURPEE_MISSES,
      chestToFloorRequired: { turn: HIGH_PLANK },
      noReach: { finish: { arms: ARMS_DOWN } },
    },
    attempt: {
      dip: { trunk: 56, legs: [82, -34] },
      steps: [
        ['dip', 0.7],
        ['dip', 0.3],
        ['start', 0.7],
      ],
    },
    variants: {
      'Burpee box jump-over': {
        stand: { trunk: 20, legs: [25, -15] },
        finish: { trunk: 42, legs: [85, -30], up: 1, forward: 1 },
        steps: [...BURPEE.steps.slice(0, -2), ['stand', 0.5], ['finish', 0.5], ['start', 0.7]],
      },
      'Bar-facing burpee': {
        start: { trunk: 25, legs: [25, -12] },
        finish: { trunk: 25, legs: [55, -30], arms: [10, 60] },
      },
    },
  },
  {
    good: { ...BURPEE, exercise: 'Squat thrust', turn: BURPEE.outbound },
    misses: {
      ...BURPEE_MISSES,
      plankRequired: {
        outbound: { trunk: 92, legs: [5, -70], forward: -0.8 },
        turn: { trunk: 92, legs: [5, -70], forward: -0.8 },
      },
      hipsSag: { turn: { trunk: 48, legs: [-82, -82] } },
    },
    attempt: null,
  },
  {
    good: {
      ...BURPEE,
      exercise: 'Devil press',
      start: DEADLIFT_SETUP,
      knee: { trunk: 68, legs: [40, -8], arms: [-35, -35] },
      finish: { arms: ARMS_UP },
      steps: [
        ['dip', 0.3],
        ['outbound', 0.3],
        ['turn', 0.4],
        ['outbound', 0.4],
        ['dip', 0.3],
        ['knee', 0.5],
        ['finish', 0.8],
        ['finish', 0.4],
        ['start', 1],
      ],
    },
    misses: {
      chestToFloorRequired: { turn: HIGH_PLANK },
      lockoutRequired: { finish: { arms: [145, 205] } },
      standUpRequired: { finish: { legs: SOFT_KNEES } },
      loadForward: { finish: { arms: [148, 148] } },
      leanBack: { finish: { trunk: -30 } },
    },
    attempt: { finish: { arms: [85, 105] } },
  },
  {
    good: {
      exercise: 'Ball slam',
      start: { trunk: 60, legs: [85, -28], arms: [5, 5] },
      outbound: { trunk: 10, legs: [10, -6], arms: [15, 130] },
      turn: { arms: [172, 185] },
      steps: [
        ['outbound', 0.5],
        ['turn', 0.4],
        ['start', 0.5],
      ],
    },
    misses: {
      overheadRequired: { turn: { arms: [62, 165] } },
      armsOnly: { start: { trunk: 12, legs: [12, -8] } },
      leanBack: { turn: { trunk: -32 } },
    },
    attempt: { turn: { arms: [20, 155] } },
  },
  {
    good: {
      exercise: 'Turkish get-up',
      base: { arms: ARMS_UP, leftArm: [0, 0, 25, 25] },
      start: { trunk: -90, legs: [135, 42], leftLeg: [90, 90], leftArm: [90, 90, 40, 40] },
      outbound: { trunk: -35, legs: [135, 42], leftLeg: [90, 90] },
      knee: { legs: [88, 0], leftLeg: [0, -90] },
      steps: [
        ['outbound', 1.2],
        ['knee', 1.4],
        ['turn', 1],
        ['turn', 0.5],
        ['knee', 1],
        ['outbound', 1.2],
        ['start', 1],
      ],
    },
    misses: {
      lockoutRequired: { turn: { trunk: 10, legs: [28, -20] } },
      armDrops: { knee: { arms: [80, 170] } },
      rushed: {
        steps: [
          ['outbound', 0.4],
          ['knee', 0.5],
          ['turn', 0.4],
          ['turn', 0.5],
          ['knee', 1],
          ['outbound', 1],
          ['start', 1],
        ],
      },
    },
    attempt: {
      steps: [
        ['outbound', 1.2],
        ['outbound', 0.5],
        ['start', 1.2],
      ],
    },
  },
];

import type { MovementCases } from '../script';
import {
  ARMS_UP,
  FORWARD_PRESS_LOCKOUT,
  PRESS_LOCKOUT,
  PRESS_RACK,
  QUARTER_SQUAT,
  SOFT_PRESS_LOCKOUT,
} from './shared';
import {
  AT_KNEE,
  BAR_AT_CHIN,
  BAR_AT_RIBS,
  CLEAN,
  CLEAN_FAULTS,
  CROUCHED_FINISH,
  EXTENDED,
  FLOOR_PULL,
  FROM_HANG,
  HANG_PULL,
  HIPS_SHOOT_UP,
  HOLDING_BAR,
  LOWER,
  MUSCLE_CLEAN,
  MUSCLE_SNATCH,
  POWER_CATCH,
  PULL,
  PULL_FROM_HANG,
  PULL_MISSES,
  REBEND,
  RECEIVE,
  SNATCH,
  SNATCH_MISSES,
  SOFT_CATCH,
  createMissedLift,
  createStalledTurnover,
} from './olympic-scripts';

export const OLYMPIC_LIFT_CASES: MovementCases[] = [
  {
    good: { ...CLEAN, exercise: 'Clean' },
    misses: {
      ...CLEAN_FAULTS,
      hipsRiseFirst: HIPS_SHOOT_UP,
      standUpRequired: CROUCHED_FINISH,
      minDepthHipBelowKnee: { exercise: 'Squat clean', turn: POWER_CATCH },
    },
    attempt: createMissedLift(FLOOR_PULL),
    variants: {
      'Power clean': { turn: POWER_CATCH },
      'Squat clean': {},
      'Split clean': { turn: { trunk: 5, legs: [-18, -75], leftLeg: [72, -8] } },
    },
  },
  {
    good: { ...CLEAN, ...FROM_HANG, exercise: 'Hang clean' },
    misses: {
      ...CLEAN_FAULTS,
      standUpRequired: CROUCHED_FINISH,
      minDepthHipBelowKnee: { exercise: 'Hang squat clean', turn: POWER_CATCH },
    },
    attempt: createMissedLift(HANG_PULL),
    variants: {
      'Hang power clean': { turn: POWER_CATCH },
      'Block clean': { start: AT_KNEE },
      'High-hang clean': { knee: { trunk: 4, legs: [24, -22], arms: [12, 12] } },
      'Tall clean': { knee: HOLDING_BAR },
      'Kettlebell clean': {
        view: 'oblique',
        base: { leftArm: [0, 0, 20, 20] },
        outbound: { arms: [-5, 80] },
        turn: { trunk: 0, legs: [12, -10], arms: [10, 168] },
        stand: { arms: [10, 168] },
      },
    },
  },
  {
    good: { ...MUSCLE_CLEAN, exercise: 'Muscle clean' },
    misses: { ...CLEAN_FAULTS, hipsRiseFirst: HIPS_SHOOT_UP, noRebendRequired: REBEND },
    attempt: createStalledTurnover(FLOOR_PULL, BAR_AT_RIBS),
  },
  {
    good: { ...MUSCLE_CLEAN, ...FROM_HANG, exercise: 'Hang muscle clean' },
    misses: { ...CLEAN_FAULTS, noRebendRequired: REBEND },
    attempt: createStalledTurnover(HANG_PULL, BAR_AT_RIBS),
  },
  {
    good: { ...SNATCH, exercise: 'Snatch' },
    misses: {
      ...SNATCH_MISSES,
      softCatch: SOFT_CATCH,
      hipsRiseFirst: HIPS_SHOOT_UP,
      standUpRequired: CROUCHED_FINISH,
      minDepthHipBelowKnee: { exercise: 'Squat snatch', turn: POWER_CATCH },
    },
    attempt: createMissedLift(FLOOR_PULL),
    variants: {
      'Power snatch': { turn: POWER_CATCH },
      'Dumbbell snatch': {
        view: 'oblique',
        alternates: true,
        base: { leftArm: [-8, -8] },
        turn: { ...POWER_CATCH, arms: [0, 0, 174, 176] },
        stand: { arms: [0, 0, 174, 176] },
      },
    },
  },
  {
    good: { ...SNATCH, ...FROM_HANG, exercise: 'Hang snatch' },
    misses: {
      ...SNATCH_MISSES,
      softCatch: SOFT_CATCH,
      standUpRequired: CROUCHED_FINISH,
      minDepthHipBelowKnee: { exercise: 'Hang squat snatch', turn: POWER_CATCH },
    },
    attempt: createMissedLift(HANG_PULL),
  },
  {
    good: { ...MUSCLE_SNATCH, exercise: 'Muscle snatch' },
    misses: { ...SNATCH_MISSES, hipsRiseFirst: HIPS_SHOOT_UP, noRebendRequired: REBEND },
    attempt: createStalledTurnover(FLOOR_PULL, BAR_AT_CHIN),
  },
  {
    good: { ...MUSCLE_SNATCH, ...FROM_HANG, exercise: 'Hang muscle snatch' },
    misses: { ...SNATCH_MISSES, noRebendRequired: REBEND },
    attempt: createStalledTurnover(HANG_PULL, BAR_AT_CHIN),
    variants: {
      'Kettlebell snatch': {
        base: { leftArm: [0, 0, 20, 20] },
        knee: { arms: [-40, -40] },
        extension: { arms: [45, 45] },
        outbound: { arms: [100, 135] },
        turn: { arms: ARMS_UP },
        stand: { arms: ARMS_UP },
        inbound: { arms: [60, 110] },
      },
    },
  },
  {
    good: {
      ...CLEAN,
      exercise: 'Clean and jerk',
      dip: { legs: [28, -26], arms: PRESS_RACK },
      overhead: { arms: PRESS_LOCKOUT, legs: [-22, -58], leftLeg: [55, 0] },
      finish: { arms: PRESS_LOCKOUT },
      steps: [
        ...FLOOR_PULL,
        ...RECEIVE,
        ['dip', 0.4],
        ['overhead', 0.4],
        ['finish', 0.8],
        ['finish', 0.4],
        ...LOWER,
      ],
    },
    misses: {
      ...CLEAN_FAULTS,
      hipsRiseFirst: HIPS_SHOOT_UP,
      lockoutRequired: { overhead: { arms: SOFT_PRESS_LOCKOUT }, finish: { arms: SOFT_PRESS_LOCKOUT } },
      standUpRequired: {
        overhead: { ...POWER_CATCH, leftLeg: POWER_CATCH.legs },
        finish: QUARTER_SQUAT,
        inbound: QUARTER_SQUAT,
      },
      minDepthHipBelowKnee: { exercise: 'Squat clean and jerk', turn: POWER_CATCH },
      loadForward: { overhead: { arms: FORWARD_PRESS_LOCKOUT }, finish: { arms: FORWARD_PRESS_LOCKOUT } },
    },
    attempt: { steps: CLEAN.steps },
  },
  {
    good: { ...PULL, exercise: 'Clean pull' },
    misses: { ...PULL_MISSES, hipsRiseFirst: HIPS_SHOOT_UP },
    attempt: {
      steps: [
        ['knee', 0.7],
        ['knee', 0.2],
        ['start', 0.7],
      ],
    },
    variants: { 'Block clean pull': { start: AT_KNEE } },
  },
  {
    good: { ...PULL, ...PULL_FROM_HANG, exercise: 'Hang clean pull' },
    misses: {
      ...PULL_MISSES,
      lockoutRequired: {
        ...PULL_MISSES.lockoutRequired,
        start: { trunk: 26, legs: [14, -6] },
        knee: { trunk: 70 },
      },
    },
    attempt: null,
  },
  {
    good: { ...PULL, exercise: 'Snatch high pull', turn: { ...EXTENDED, arms: [-10, 45, 88, -25] } },
    misses: {
      ...PULL_MISSES,
      hipsRiseFirst: HIPS_SHOOT_UP,
      pullHeightRequired: { turn: { arms: [-25, 40, 58, -20] } },
      handsLead: { turn: { arms: [-10, 155, 45, 0] } },
    },
    attempt: { turn: { arms: [-25, 35, 36, -15] } },
    variants: {
      'Hang snatch high pull': PULL_FROM_HANG,
      'Sumo deadlift high pull': {
        view: 'oblique',
        start: { trunk: 48, legs: [72, -8, 38, 3] },
        knee: { trunk: 40, legs: [36, -3, 28, 12] },
        extension: { legs: [0, 0, 20, 20] },
        turn: { legs: [0, 0, 20, 20], arms: [-10, 50, 100, -60] },
      },
    },
  },
];

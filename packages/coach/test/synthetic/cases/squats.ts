import type { Pose } from '../kinematics';
import type { MovementCases, RepScript } from '../script';
import {
  ARMS_DOWN,
  ARMS_FORWARD,
  ARMS_UP,
  BACK_RACK,
  CAVED_SQUAT,
  FRONT_RACK,
  FULL_SQUAT,
  HALF_SQUAT,
  PAUSED,
  QUARTER_SQUAT,
  RUSHED,
  SOFT_KNEES,
  TO_END,
  VIA_INBOUND,
  VIA_OUTBOUND,
  createContinuousTiming,
} from './shared';

const SQUAT_MISSES: Record<string, RepScript> = {
  lockoutRequired: { ...TO_END, end: { trunk: 10, legs: SOFT_KNEES } },
  chestDrops: { turn: { trunk: 74 } },
  kneesCave: { view: 'front', turn: CAVED_SQUAT },
  lostBalance: { ...TO_END, end: { legs: [-10, -10], leftLeg: [12, 10] } },
  fastLowering: RUSHED,
  barDrifts: { turn: { trunk: 58 } },
};

const LUNGE_BOTTOM: Pose = { trunk: 6, legs: [-8, -95], leftLeg: [88, -8] };
const LUNGE_FAULTS: Record<string, RepScript> = {
  chestDrops: { turn: { trunk: 52 } },
  shortStep: { turn: { legs: [35, -95], leftLeg: [80, -52] } },
  sideLean: { view: 'front', turn: { sideLean: 28 } },
  fastLowering: RUSHED,
};
const SPLIT_STANCE: Pose = { legs: [-20, -38], leftLeg: [30, 12] };
const FOOT_ON_BOX: Pose = { trunk: 15, leftLeg: [85, -10] };

export const SQUAT_CASES: MovementCases[] = [
  {
    good: { exercise: 'Back squat', base: { arms: BACK_RACK }, turn: FULL_SQUAT },
    misses: {
      ...SQUAT_MISSES,
      minDepthHipBelowKnee: { turn: HALF_SQUAT },
      pauseRequired: { exercise: 'Paused back squat', ...createContinuousTiming(0.8) },
      hipsRiseFirst: { ...VIA_INBOUND, inbound: { trunk: 58, legs: [55, -10] } },
      elbowsDrop: { exercise: 'Front squat', start: { arms: FRONT_RACK }, turn: { arms: [15, 190] } },
      loadForward: { exercise: 'Overhead squat', start: { arms: ARMS_UP }, turn: { arms: [148, 148] } },
      softArms: { exercise: 'Overhead squat', view: 'front', base: { arms: [180, 180, 65, 0] } },
    },
    attempt: { turn: QUARTER_SQUAT },
    variants: {
      'Air squat': { start: { arms: ARMS_DOWN }, turn: { arms: ARMS_FORWARD } },
      'Front squat': { base: { arms: FRONT_RACK }, turn: { trunk: 22 } },
      'Overhead squat': { base: { arms: [185, 185, 30, 30] } },
      'Low-bar back squat': { turn: { trunk: 50, legs: [98, -16, 18, -8] } },
      'Paused back squat': PAUSED,
      'Speed squat': createContinuousTiming(0.5),
      'Sumo squat': {
        view: 'front',
        start: { legs: [0, 0, 22, 22] },
        turn: { trunk: 15, legs: [102, -15, 42, 4] },
      },
    },
  },
  {
    good: { exercise: 'Box squat', base: { arms: BACK_RACK }, turn: { trunk: 40, legs: [82, -12, 16, -6] } },
    misses: {
      ...SQUAT_MISSES,
      pauseRequired: { exercise: 'Paused box squat', ...createContinuousTiming(0.8) },
      targetDepthRequired: { turn: { trunk: 22, legs: [48, -15] } },
      barDrifts: { turn: { trunk: 62, legs: [82, -25] } },
      hipsRiseFirst: { ...VIA_INBOUND, inbound: { trunk: 66, legs: [48, -5] } },
      elbowsDrop: { exercise: 'Front box squat', start: { arms: FRONT_RACK }, turn: { arms: [15, 190] } },
    },
    attempt: { turn: { trunk: 14, legs: [30, -14] } },
    variants: { 'Half squat': { turn: HALF_SQUAT }, 'Quarter squat': { turn: QUARTER_SQUAT } },
  },
  {
    good: {
      exercise: 'Sit-to-stand',
      base: { arms: [15, 150, 10, -40] },
      start: { trunk: 20, legs: [85, -12, 14, -4] },
    },
    misses: {
      lockoutRequired: { turn: { trunk: 12, legs: SOFT_KNEES } },
      chestDrops: { ...VIA_OUTBOUND, outbound: { trunk: 76, legs: [55, -12] } },
      kneesCave: { view: 'front', start: { legs: [85, -12, -8, 19] } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { trunk: 35, legs: [50, -18] } },
  },
  {
    good: { exercise: 'Forward lunge', turn: LUNGE_BOTTOM, alternates: true },
    misses: {
      ...LUNGE_FAULTS,
      rearKneeDownRequired: { turn: { legs: [-22, -58], leftLeg: [60, 0] } },
      lockoutRequired: { ...TO_END, end: { legs: [28, -26] } },
    },
    attempt: { turn: { legs: [-20, -42], leftLeg: [42, 0] } },
    variants: {
      'Overhead lunge': { base: { arms: ARMS_UP } },
      'Jumping lunge': createContinuousTiming(0.5),
      'Skater squat': { turn: { trunk: 50, arms: ARMS_FORWARD, legs: [-5, -115], leftLeg: [80, -35] } },
    },
  },
  {
    good: { exercise: 'Split squat', start: SPLIT_STANCE, turn: LUNGE_BOTTOM },
    misses: {
      ...LUNGE_FAULTS,
      shortStep: { ...LUNGE_FAULTS.shortStep, start: { legs: [-2, -18], leftLeg: [14, 0] } },
      frontThighDepthRequired: { turn: { legs: [-15, -62], leftLeg: [57, 0] } },
      lockoutRequired: { ...TO_END, end: { legs: [2, -62], leftLeg: [48, -16] } },
    },
    attempt: { turn: { legs: [-16, -56], leftLeg: [49, -12] } },
    variants: {
      'Bulgarian split squat': {
        start: { trunk: 12, legs: [-22, -100], leftLeg: [20, 8] },
        turn: { trunk: 35, legs: [-10, -145], leftLeg: [88, -15] },
      },
    },
  },
  {
    good: {
      exercise: 'Cossack squat',
      view: 'oblique',
      alternates: true,
      base: { arms: [30, 140] },
      start: { legs: [0, 0, 26, 26] },
      turn: { trunk: 30, legs: [20, 20, 60, 60], leftLeg: [95, -25, 28, -10] },
    },
    misses: {
      frontThighDepthRequired: {
        turn: { legs: [10, 10, 40, 40], leftLeg: [56, -26, 25, 0] },
        start: { legs: [0, 0, 12, 12] },
        view: 'front',
      },
      lockoutRequired: {
        start: { trunk: 20, legs: [52, -22, 30, 10] },
        turn: { legs: [20, 20, 68, 68], leftLeg: [112, -30, 28, -10] },
        view: 'side',
      },
      chestDrops: { view: 'side', turn: { trunk: 72 } },
      trailingKneeBends: { view: 'front', turn: { legs: [40, -20, 75, 20] } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { legs: [5, 5, 36, 36], leftLeg: [44, -28, 20, 5] } },
    variants: {
      'Lateral lunge': {
        start: { legs: [0, 0] },
        turn: { legs: [15, 15, 48, 48], leftLeg: [70, -20, 20, 0] },
      },
    },
  },
  {
    good: {
      exercise: 'Pistol squat',
      base: { arms: ARMS_FORWARD },
      start: { leftLeg: [25, 20] },
      turn: { trunk: 40, legs: [110, -38], leftLeg: [88, 88] },
    },
    misses: {
      minDepthHipBelowKnee: { turn: { legs: [62, -28], leftLeg: [65, 65] } },
      lockoutRequired: { ...TO_END, end: { legs: [32, -28], leftLeg: [55, -10] } },
      chestDrops: { turn: { trunk: 80 } },
      sideLean: LUNGE_FAULTS.sideLean,
      fastLowering: RUSHED,
    },
    attempt: { turn: { trunk: 20, legs: [38, -22], leftLeg: [48, 48] } },
    variants: { 'Box pistol squat': { turn: { legs: [80, -18], leftLeg: [75, 75] } } },
  },
  {
    good: {
      exercise: 'Step-up',
      outbound: FOOT_ON_BOX,
      turn: { up: 0.75 },
      steps: [
        ['outbound', 0.5],
        ['turn', 0.8],
        ['turn', 0.3],
        ['outbound', 1],
        ['start', 0.5],
      ],
    },
    misses: {
      lockoutRequired: { turn: { trunk: 15, legs: [28, -20] } },
      chestDrops: { outbound: { trunk: 66 } },
      sideLean: { view: 'front', outbound: { trunk: 0, sideLean: 18 }, turn: { sideLean: 18 } },
      fastLowering: {
        steps: [
          ['outbound', 0.5],
          ['turn', 0.5],
          ['start', 0.2],
        ],
      },
    },
    attempt: { turn: { trunk: 20, up: 0.22, leftLeg: [68, -18] } },
  },
];

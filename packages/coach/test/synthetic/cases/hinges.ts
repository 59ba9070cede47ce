import type { Pose } from '../kinematics';
import type { MovementCases, RepScript } from '../script';
import {
  BACK_RACK,
  DEADLIFT_SETUP,
  HINGE,
  RUSHED,
  SEATED_LEGS,
  TO_END,
  VIA_OUTBOUND,
  createContinuousTiming,
} from './shared';

const HINGE_MISSES: Record<string, RepScript> = {
  hingeDepthRequired: { turn: { trunk: 36, legs: [12, 0] } },
  lockoutRequired: { ...TO_END, end: { trunk: 26, legs: [10, 0] } },
  kneesBend: { turn: { legs: [58, -18] } },
  leanBack: { ...TO_END, end: { trunk: -26 } },
  fastLowering: RUSHED,
};
const SHALLOW_HINGE: RepScript = { turn: { trunk: 27, legs: [10, 0] } };

const BRIDGE_BOTTOM: Pose = { trunk: -90, legs: [140, 35] };
const BRIDGE_TOP: Pose = { trunk: -116, neck: 26, legs: [114, 0] };

export const HINGE_CASES: MovementCases[] = [
  {
    good: { exercise: 'Deadlift', start: DEADLIFT_SETUP, turn: { trunk: -2, arms: [10, 10] } },
    misses: {
      lockoutRequired: { turn: { trunk: 28, legs: [8, 0], arms: [-8, -8] } },
      straightKneesRequired: { turn: { trunk: -12, legs: [22, -24] } },
      hipsRiseFirst: {
        ...VIA_OUTBOUND,
        start: { trunk: 52, legs: [82, -22] },
        outbound: { trunk: 82, legs: [22, 0], arms: [-20, -20] },
      },
      hipsTooHigh: { start: { trunk: 100, legs: [25, 0], arms: [-22, -22] } },
      leanBack: { turn: { trunk: -32, legs: [-8, -8] } },
      armsBend: { base: { arms: [-30, 30] } },
      hitching: {
        knee: { trunk: 30, legs: [12, 0] },
        dip: { trunk: 12, legs: [30, -25] },
        steps: [
          ['knee', 0.7],
          ['dip', 0.4],
          ['turn', 0.5],
          ['turn', 0.2],
          ['start', 1],
        ],
      },
      barDrifts: { ...VIA_OUTBOUND, outbound: { trunk: 52, legs: [35, -5], arms: [14, 14] } },
    },
    attempt: { turn: { trunk: 48, legs: [30, -3], arms: [-10, -10] } },
    variants: {
      'Sumo deadlift': {
        view: 'oblique',
        start: { trunk: 48, legs: [72, -8, 38, 3] },
        turn: { legs: [0, 0, 20, 20] },
      },
      'Trap bar deadlift': {
        start: { trunk: 48, legs: [75, -26], arms: [0, 0, 10, 10] },
        turn: { arms: [0, 0, 10, 10] },
      },
      'Rack pull': { start: { trunk: 45, legs: [28, -2] } },
      'Deficit deadlift': { start: { trunk: 76, legs: [72, -18] } },
    },
  },
  {
    good: {
      exercise: 'Romanian deadlift',
      start: { arms: [10, 10] },
      turn: { trunk: 72, legs: [28, 4], arms: [-16, -16] },
    },
    misses: { ...HINGE_MISSES, barDrifts: { turn: { arms: [12, 12] } } },
    attempt: SHALLOW_HINGE,
    variants: { 'Stiff-leg deadlift': { turn: { trunk: 92, legs: [18, 10], arms: [-20, -20] } } },
  },
  {
    good: {
      exercise: 'Good morning',
      start: { arms: BACK_RACK },
      turn: { ...HINGE, arms: [-95, 95, 35, 15] },
    },
    misses: HINGE_MISSES,
    attempt: { turn: { ...SHALLOW_HINGE.turn, arms: [-50, 140, 35, 15] } },
    variants: { 'Seated good morning': { anchor: 'Hip', base: { legs: SEATED_LEGS }, turn: { trunk: 52 } } },
  },
  {
    good: {
      exercise: 'Single-leg Romanian deadlift',
      turn: { trunk: 76, legs: [16, -2], leftLeg: [-72, -76] },
    },
    misses: {
      hingeDepthRequired: { turn: { trunk: 36, leftLeg: [-34, -38] } },
      lockoutRequired: { ...TO_END, turn: { trunk: 88 }, end: { trunk: 35, legs: [10, 0] } },
      rearLegDrops: { turn: { leftLeg: [-12, -50] } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { trunk: 27, leftLeg: [-25, -30] } },
  },
  {
    good: {
      exercise: 'Glute bridge',
      anchor: 'Shoulder',
      base: { arms: [88, 88] },
      start: BRIDGE_BOTTOM,
      turn: BRIDGE_TOP,
    },
    unsupportedViews: ['front'],
    misses: {
      lockoutRequired: { start: { legs: [150, 28] }, turn: { trunk: -101, legs: [133, 15] } },
      pauseRequired: { exercise: 'Paused hip thrust', ...createContinuousTiming(0.8) },
      feetTooFar: { start: { legs: [128, 52] }, turn: { trunk: -106, legs: [104, 55] } },
      fastLowering: RUSHED,
    },
    attempt: { start: { legs: [150, 28] }, turn: { trunk: -95, neck: 5, legs: [134, 28] } },
    variants: {
      'Hip thrust': {
        start: { trunk: -48, legs: [122, 22], arms: [45, 60] },
        turn: { trunk: -90, legs: [90, 0] },
      },
    },
  },
  {
    good: {
      exercise: 'Single-leg glute bridge',
      anchor: 'Shoulder',
      base: { arms: [88, 88], leftLeg: [175, 170] },
      start: BRIDGE_BOTTOM,
      turn: BRIDGE_TOP,
    },
    unsupportedViews: ['front'],
    misses: {
      lockoutRequired: { start: { legs: [152, 26] }, turn: { trunk: -101, legs: [134, 15] } },
      feetTooFar: { start: { legs: [128, 52] }, turn: { trunk: -106, legs: [104, 55] } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { trunk: -99, neck: 8, legs: [143, 20] } },
    variants: {
      'Single-leg hip thrust': {
        base: { leftLeg: [165, 70] },
        start: { trunk: -48, legs: [122, 22] },
        turn: { trunk: -90, legs: [90, 0] },
      },
    },
  },
  {
    good: {
      exercise: 'Back extension',
      anchor: 'Hip',
      base: { legs: [-45, -45] },
      start: { trunk: 45, arms: [-30, 110] },
      turn: { trunk: 128, arms: [-110, 30] },
    },
    unsupportedViews: ['front'],
    misses: {
      hingeDepthRequired: { turn: { trunk: 83 } },
      lockoutRequired: { ...TO_END, turn: { trunk: 145 }, end: { trunk: 83 } },
      overextension: { ...TO_END, end: { trunk: 6 } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { trunk: 73, arms: [-55, 85] } },
    variants: {
      'GHD hip extension': { base: { legs: [-90, -90] }, start: { trunk: 88 }, turn: { trunk: 168 } },
    },
  },
  {
    good: {
      exercise: 'Kettlebell swing',
      ...createContinuousTiming(0.75),
      start: { trunk: 65, legs: [36, -5], arms: [-42, -42, -8, -8] },
      turn: { trunk: -3, arms: [88, 90, -8, -8] },
    },
    misses: {
      swingHeightRequired: { turn: { arms: [48, 48] } },
      lockoutRequired: { turn: { trunk: 24, legs: [16, -5] } },
      squatsTheSwing: { start: { trunk: 40, legs: [88, -30] } },
      armsLift: { start: { arms: [-55, 0] }, turn: { arms: [55, 160] } },
      leanBack: { turn: { trunk: -30 } },
      weightTooLow: { start: { trunk: 84, legs: [58, -12], arms: [-10, -10] } },
    },
    attempt: { turn: { trunk: 10, arms: [38, 38] } },
    variants: {
      'American kettlebell swing': { ...createContinuousTiming(0.95), turn: { arms: [174, 176, -8, -8] } },
      'Single-arm kettlebell swing': { start: { leftArm: [-70, -70] }, turn: { leftArm: [10, 30] } },
    },
  },
];

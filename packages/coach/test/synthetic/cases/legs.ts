import type { Pose } from '../kinematics';
import type { MovementCases } from '../script';
import { RUSHED } from './shared';

const ALL_FOURS: Pose = { trunk: 76, legs: [0, -90], leftLeg: [0, -90] };
const KNEES_TOGETHER: Pose = { legs: [88, 0, -2, 0] };
const KNEES_APART: Pose = { legs: [88, 0, 36, 0] };

export const LEG_CASES: MovementCases[] = [
  {
    good: {
      exercise: 'Leg press',
      anchor: 'Hip',
      base: { trunk: -58, arms: [45, 70] },
      start: { legs: [136, 126, 8, 2] },
      turn: { legs: [188, 88, 18, -8] },
    },
    misses: {
      fullDepthRequired: { turn: { legs: [160, 102, 12, -2] } },
      fullExtensionRequired: { start: { legs: [164, 100] }, turn: { legs: [198, 80] } },
      kneesCave: { view: 'front', turn: { legs: [188, 88, -7, 18] } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { legs: [153, 108, 10, 0] } },
    variants: {
      'Seated leg press': {
        base: { trunk: -22 },
        start: { legs: [150, 50, 14, -4] },
        turn: { legs: [104, 92] },
      },
      'Hack squat': {
        anchor: 'Ankle',
        base: { trunk: -35 },
        start: { legs: [45, 38] },
        turn: { legs: [108, -2, 16, -6] },
      },
      'Single-leg press': { base: { leftLeg: [100, 20] } },
    },
  },
  {
    good: {
      exercise: 'Leg extension',
      anchor: 'Hip',
      base: { trunk: -14 },
      start: { legs: [94, -8] },
      turn: { legs: [94, 86] },
    },
    misses: {
      lockoutRequired: { turn: { legs: [94, 45] } },
      shortStretch: { start: { legs: [94, 46] }, turn: { legs: [94, 92] } },
      trunkSwings: { start: { trunk: 8 }, turn: { trunk: -24 } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { legs: [94, 32] } },
    variants: { 'Single-leg extension': { view: 'oblique', base: { leftLeg: [94, -8] } } },
  },
  {
    good: {
      exercise: 'Lying leg curl',
      anchor: 'Hip',
      base: { trunk: 96, arms: [15, 85] },
      start: { legs: [-82, -88] },
      turn: { legs: [-82, -195] },
    },
    misses: {
      fastLowering: RUSHED,
      fullCurlRequired: { turn: { legs: [-82, -140] } },
      hipsLift: { turn: { trunk: 114, legs: [-58, -180] } },
      shortStretch: { start: { legs: [-82, -142] }, turn: { legs: [-82, -205] } },
    },
    attempt: { turn: { legs: [-82, -122] } },
  },
  {
    good: {
      exercise: 'Seated leg curl',
      anchor: 'Hip',
      base: { trunk: -16 },
      start: { legs: [94, 84] },
      turn: { legs: [94, -12] },
    },
    misses: {
      fastLowering: RUSHED,
      fullCurlRequired: { turn: { legs: [94, 36] } },
      trunkSwings: { turn: { trunk: 16 } },
      shortStretch: { start: { legs: [94, 36] }, turn: { legs: [94, -20] } },
    },
    attempt: { turn: { legs: [94, 54] } },
    variants: {
      'Stability ball leg curl': {
        anchor: 'Shoulder',
        base: { arms: [88, 88], neck: 22 },
        start: { trunk: -110, legs: [112, 110] },
        turn: { trunk: -125, legs: [140, 55] },
      },
    },
  },
  {
    good: { exercise: 'Standing leg curl', base: { trunk: 12, leftLeg: [0, 0] }, turn: { legs: [4, -108] } },
    misses: {
      fastLowering: RUSHED,
      fullCurlRequired: { turn: { legs: [2, -53] } },
      trunkSwings: { turn: { trunk: 44 } },
      shortStretch: { start: { legs: [4, -60] }, turn: { legs: [4, -120] } },
    },
    attempt: { turn: { legs: [0, -44] } },
  },
  {
    good: {
      exercise: 'Nordic curl',
      anchor: 'Knee',
      base: { arms: [0, 120] },
      start: { legs: [0, -90] },
      turn: { trunk: 74, legs: [-68, -90] },
    },
    misses: {
      fullDepthRequired: { turn: { trunk: 38, legs: [-32, -90] } },
      hipsFold: { start: { trunk: 40 }, turn: { trunk: 118, legs: [-55, -90] } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { trunk: 30, legs: [-22, -90] } },
    variants: {
      'Glute-ham raise': { start: { legs: [0, -105] }, turn: { trunk: 90, legs: [-88, -92] } },
      'Reverse Nordic curl': { turn: { trunk: -46, legs: [48, -90] } },
    },
  },
  {
    good: { exercise: 'Calf raise', turn: { up: 0.17, forward: 0.06 } },
    misses: {
      straightKneesRequired: { start: { legs: [27, -24] } },
      lowHeels: { turn: { up: 0.06 } },
      trunkSwings: { start: { trunk: 24 } },
      fastLowering: { ...RUSHED, turn: { up: 0.24 } },
    },
    attempt: null,
    variants: { 'Single-leg calf raise': { base: { leftLeg: [5, -70] } } },
  },
  {
    good: {
      exercise: 'Seated calf raise',
      anchor: 'Hip',
      base: { arms: [25, 75] },
      start: { legs: [85, -5] },
      turn: { legs: [98, -3] },
    },
    misses: {
      stillTrunkRequired: { start: { trunk: 15 }, turn: { trunk: -22 } },
      lowHeels: { turn: { legs: [88.6, -5] } },
      fastLowering: { ...RUSHED, turn: { legs: [103, -3] } },
    },
    attempt: null,
  },
  {
    good: { exercise: 'Glute kickback', anchor: 'Hip', base: ALL_FOURS, turn: { legs: [-88, -170] } },
    misses: {
      legHeightRequired: { turn: { legs: [-49, -135] } },
      trunkSwings: { turn: { trunk: 106 } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { legs: [-36, -125] } },
    variants: {
      'Cable glute kickback': {
        base: { trunk: 40, arms: [50, 100], legs: [8, -10], leftLeg: [10, -4] },
        turn: { legs: [-50, -55] },
      },
      'Fire hydrant': { view: 'oblique', turn: { legs: [0, -90, 62, 0] } },
      'Bird dog': { alternates: true, turn: { legs: [-86, -88], leftArm: [95, 95] } },
      'Reverse hyperextension': {
        base: { trunk: 90, arms: [60, 100] },
        start: { legs: [0, 0], leftLeg: [0, 0] },
        turn: { legs: [-86, -88], leftLeg: [-86, -88] },
      },
    },
  },
  {
    good: {
      exercise: 'Hip abduction',
      view: 'front',
      anchor: 'Hip',
      base: { trunk: -10 },
      start: KNEES_TOGETHER,
      turn: KNEES_APART,
    },
    unsupportedViews: ['side'],
    misses: {
      kneeTravelRequired: { turn: { legs: [88, 0, 3.5, 0] } },
      trunkSwings: { turn: { sideLean: 28 } },
      fastLowering: RUSHED,
    },
    attempt: null,
    variants: {
      'Standing hip abduction': {
        base: { trunk: 0, legs: [0, 0], leftLeg: [0, 0] },
        turn: { legs: [0, 0, 40, 40] },
      },
      'Side-lying leg raise': {
        base: { trunk: 0, roll: 88, legs: [0, 0, -4, -4], leftLeg: [0, 0, 0, 0] },
        turn: { legs: [0, 0, 40, 40] },
      },
      Clamshell: {
        base: { trunk: 0, roll: 88, legs: [45, -45, -10, -5], leftLeg: [45, -45, 0, 0] },
        turn: { legs: [45, -45, 22, -38] },
      },
    },
  },
  {
    good: {
      exercise: 'Hip adduction',
      view: 'front',
      anchor: 'Hip',
      base: { trunk: -10 },
      start: KNEES_APART,
      turn: KNEES_TOGETHER,
    },
    unsupportedViews: ['side'],
    misses: {
      kneeTravelRequired: { start: { legs: [88, 0, 6, 0] }, turn: { legs: [88, 0, 0, 0] } },
      trunkSwings: { turn: { sideLean: 35 } },
      fastLowering: { ...RUSHED, start: { legs: [88, 0, 20, 0] } },
    },
    attempt: null,
  },
];

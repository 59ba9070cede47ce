import type { Limb } from '../kinematics';
import type { MovementCases } from '../script';
import { ARMS_FORWARD, HINGE, ON_BENCH, RUSHED, SEATED_LEGS, TRUNK_ROCKS } from './shared';

const ARMS_OUT: Limb = [20, 40, 84, 76];
const FLY_OPEN: Limb = [80, 90, 88, 62];
const FLY_CLOSED: Limb = [82, 90, -2, -28];

export const SHOULDER_CASES: MovementCases[] = [
  {
    good: {
      exercise: 'Lateral raise',
      view: 'front',
      start: { arms: [0, 12, 8, 5] },
      turn: { arms: ARMS_OUT },
    },
    misses: {
      armHeightRequired: { turn: { arms: [5, 20, 52, 46] } },
      trunkSwings: { ...TRUNK_ROCKS, view: 'side' },
      armsTooHigh: { turn: { arms: [0, 0, 142, 142] } },
      unevenArms: { turn: { arms: [0, 0, 100, 98], leftArm: [5, 20, 58, 52] } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { arms: [5, 15, 40, 36] } },
    variants: {
      'Seated lateral raise': { anchor: 'Hip', base: { legs: SEATED_LEGS } },
      'Cable lateral raise': { base: { leftArm: [0, 30, 30, -40] } },
      'Machine lateral raise': {
        anchor: 'Hip',
        base: { legs: SEATED_LEGS },
        start: { arms: [0, 90, 10, 0] },
        turn: { arms: [10, 90, 82, 0] },
      },
      'Lu raise': { turn: { arms: [0, 0, 170, 172] } },
    },
  },
  {
    good: { exercise: 'Front raise', start: { arms: [6, 12] }, turn: { arms: ARMS_FORWARD } },
    misses: {
      armHeightRequired: { turn: { arms: [52, 58] } },
      trunkSwings: TRUNK_ROCKS,
      armsBend: { turn: { arms: [80, 162] } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { arms: [39, 44] } },
    variants: {
      'Alternating front raise': { view: 'oblique', alternates: true, turn: { leftArm: [6, 12] } },
    },
  },
  {
    good: { exercise: 'Rear delt fly', base: HINGE, turn: { arms: [0, 20, 82, 70] } },
    misses: {
      armHeightRequired: { view: 'front', turn: { arms: [0, 10, 44, 38] } },
      trunkSwings: { start: { trunk: 85 }, turn: { trunk: 36 } },
      tooUpright: { base: { trunk: 27 } },
      unevenArms: { view: 'front', turn: { arms: [0, 0, 95, 90], leftArm: [0, 10, 52, 45] } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { arms: [0, 10, 52, 60] } },
    variants: {
      'Seated rear delt fly': { view: 'oblique', anchor: 'Hip', base: { trunk: 62, legs: SEATED_LEGS } },
    },
  },
  {
    good: {
      exercise: 'Upright row',
      view: 'oblique',
      start: { arms: [8, 10, 0, -5] },
      turn: { arms: [75, 35, 72, -50] },
    },
    misses: {
      armHeightRequired: { view: 'front', turn: { arms: [10, 30, 52, -42] } },
      handsLead: { turn: { arms: [45, 165, 65, -30] } },
      trunkSwings: { ...TRUNK_ROCKS, view: 'side' },
      fastLowering: RUSHED,
    },
    attempt: { turn: { arms: [5, 25, 42, -38] } },
  },
  {
    good: { exercise: 'Shrug', turn: { shrug: 0.14 } },
    misses: {
      straightArmsRequired: { turn: { arms: [-42, 34] } },
      legsDrive: { start: { legs: [28, -24] } },
      trunkSwings: { start: { trunk: 20 }, turn: { trunk: -8 } },
      fastLowering: RUSHED,
    },
    attempt: null,
  },
  {
    good: {
      exercise: 'Dumbbell fly',
      view: 'oblique',
      anchor: 'Hip',
      base: ON_BENCH,
      start: { arms: [180, 180, 6, -12] },
      turn: { arms: [180, 180, 94, 62] },
    },
    misses: {
      fullDepthRequired: { view: 'front', turn: { arms: [180, 180, 49, 30] } },
      fullReturnRequired: { start: { arms: [180, 180, 68, 58] }, turn: { arms: [180, 180, 105, 85] } },
      armsBend: { turn: { arms: [180, 180, 100, 0] } },
      unevenArms: { view: 'front', turn: { arms: [180, 180, 105, 80], leftArm: [180, 180, 65, 35] } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { arms: [180, 180, 42, 58] } },
    variants: { 'Incline dumbbell fly': { base: { trunk: -55 } } },
  },
  {
    good: {
      exercise: 'Dumbbell pullover',
      anchor: 'Hip',
      base: ON_BENCH,
      start: { arms: [174, 184] },
      turn: { arms: [260, 280] },
    },
    misses: {
      fullDepthRequired: { turn: { arms: [228, 242] } },
      fullReturnRequired: { start: { arms: [238, 248] }, turn: { arms: [275, 295] } },
      armsBend: { turn: { arms: [255, 345] } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { arms: [216, 232] } },
  },
  {
    good: {
      exercise: 'Cable fly',
      view: 'front',
      base: { trunk: 12, leftLeg: [22, 0], legs: [-10, -18] },
      start: { arms: FLY_OPEN },
      turn: { arms: FLY_CLOSED },
    },
    misses: {
      handsTogetherRequired: { turn: { arms: [82, 90, 28, -8] } },
      shortStretch: { start: { arms: [82, 90, 20, 40] } },
      trunkSwings: { view: 'side', turn: { trunk: 44 } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { arms: [82, 90, 30, 18] } },
    variants: {
      'Pec deck': {
        view: 'oblique',
        anchor: 'Hip',
        base: { trunk: -5, legs: SEATED_LEGS, leftLeg: SEATED_LEGS },
      },
      'High-to-low cable fly': { turn: { arms: [30, 40, -2, -28] } },
      'Low-to-high cable fly': { start: { arms: [-15, 0, 38, 35] }, turn: { arms: [85, 100, -2, -28] } },
    },
  },
  {
    good: {
      exercise: 'Reverse pec deck',
      anchor: 'Hip',
      base: { trunk: 5, legs: SEATED_LEGS },
      start: { arms: [85, 90, 4, -8] },
      turn: { arms: [82, 90, 92, 80] },
    },
    misses: {
      fullPullRequired: { turn: { arms: [85, 90, 61, 50] } },
      elbowsSink: { turn: { arms: [-5, 70, 32, 75] } },
      trunkSwings: { turn: { trunk: -25 } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { arms: [85, 90, 50, 56] } },
  },
];

import type { MovementCases, RepScript } from '../script';
import { ARMS_DOWN, HINGE, ON_BENCH, RUSHED, SEATED_LEGS, TO_END, TRUNK_ROCKS } from './shared';

const TRICEPS_MISSES: Record<string, RepScript> = {
  fullDepthRequired: { turn: { arms: [188, 242] } },
  lockoutRequired: { ...TO_END, end: { arms: [168, 222] } },
  elbowsDrift: { start: { arms: [175, 177] }, turn: { arms: [238, 330] } },
  fastLowering: RUSHED,
};
const TRICEPS_EXTENSION: RepScript = { start: { arms: [184, 186] }, turn: { arms: [192, 300] } };
const SHORT_TRICEPS_EXTENSION: RepScript = { turn: { arms: [186, 226] } };

export const ARM_CASES: MovementCases[] = [
  {
    good: { exercise: 'Barbell curl', start: { arms: [0, 10] }, turn: { arms: [14, 155] } },
    misses: {
      fullCurlRequired: { turn: { arms: [5, 97] } },
      fullExtensionRequired: { start: { arms: [-5, 62] } },
      trunkSwings: TRUNK_ROCKS,
      elbowsDrift: { turn: { arms: [68, 185] } },
      unevenArms: { view: 'front', turn: { leftArm: [5, 95] } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { arms: [3, 70] } },
    variants: {
      'Alternating dumbbell curl': { view: 'oblique', alternates: true, turn: { leftArm: [0, 10] } },
      'Incline dumbbell curl': {
        anchor: 'Hip',
        base: { trunk: -35, legs: SEATED_LEGS },
        turn: { arms: [5, 140] },
      },
      'Preacher curl': {
        anchor: 'Hip',
        base: { trunk: 15, legs: SEATED_LEGS },
        start: { arms: [45, 60] },
        turn: { arms: [45, 175] },
      },
      'Concentration curl': {
        view: 'oblique',
        anchor: 'Hip',
        base: { trunk: 45, legs: [88, 0, 30, 0], leftArm: [-20, 40] },
        turn: { arms: [0, 135, 0, -25] },
      },
      'Drag curl': { turn: { arms: [-45, 105] } },
    },
  },
  {
    good: {
      exercise: 'Triceps pushdown',
      base: { trunk: 12, legs: [10, -5] },
      start: { arms: [2, 112] },
      turn: { arms: [2, 8] },
    },
    misses: {
      lockoutRequired: { turn: { arms: [-4, 46] } },
      elbowsDrift: { start: { arms: [60, 150] } },
      trunkSwings: { turn: { trunk: 42 } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { arms: [0, 70] } },
    variants: {
      'Single-arm pushdown': { view: 'oblique', base: { leftArm: ARMS_DOWN } },
      'Machine dip': {
        anchor: 'Hip',
        base: { legs: SEATED_LEGS },
        start: { arms: [-80, 15] },
        turn: { arms: [-5, 3] },
      },
    },
  },
  {
    good: {
      exercise: 'Triceps kickback',
      base: { ...HINGE, leftArm: [10, 10] },
      start: { arms: [-78, 5] },
      turn: { arms: [-80, -76] },
    },
    unsupportedViews: ['front'],
    misses: {
      lockoutRequired: { turn: { arms: [-80, -30] } },
      elbowsDrift: { start: { arms: [-38, 55] }, turn: { arms: [-92, -88] } },
      trunkSwings: { turn: { trunk: 42 } },
      fastLowering: RUSHED,
    },
    attempt: { start: { arms: [-78, 15] }, turn: { arms: [-80, -16] } },
  },
  {
    good: { ...TRICEPS_EXTENSION, exercise: 'Skull crusher', anchor: 'Hip', base: ON_BENCH },
    misses: TRICEPS_MISSES,
    attempt: SHORT_TRICEPS_EXTENSION,
    variants: { 'Incline skull crusher': { base: { trunk: -58 } } },
  },
  {
    good: { exercise: 'Overhead triceps extension', start: { arms: [176, 180] }, turn: { arms: [168, 295] } },
    misses: {
      ...TRICEPS_MISSES,
      elbowsDrift: { turn: { arms: [118, 275] } },
      leanBack: { turn: { trunk: -28 } },
    },
    attempt: SHORT_TRICEPS_EXTENSION,
    variants: {
      'Seated overhead triceps extension': { anchor: 'Hip', base: { trunk: -12, legs: SEATED_LEGS } },
      'Single-arm overhead triceps extension': { view: 'oblique', base: { leftArm: ARMS_DOWN } },
    },
  },
  {
    good: {
      exercise: 'Cable overhead triceps extension',
      base: { trunk: 40, legs: [-15, -25], leftLeg: [30, -5] },
      start: { arms: [130, 255] },
      turn: { arms: [122, 126] },
    },
    unsupportedViews: ['front'],
    misses: {
      lockoutRequired: { turn: { arms: [125, 174] } },
      elbowsDrift: { start: { arms: [155, 275] }, turn: { arms: [98, 102] } },
      shortStretch: { start: { arms: [128, 192] } },
      trunkSwings: { start: { trunk: 10 } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { arms: [128, 200] } },
    variants: {
      'Banded overhead triceps extension': {
        base: { trunk: 0 },
        start: { arms: [168, 295] },
        turn: { arms: [176, 180] },
      },
    },
  },
];

import type { MovementCases, RepScript } from '../script';
import {
  ARMS_DOWN,
  ARMS_FORWARD,
  ARMS_UP,
  FULL_SQUAT,
  HIGH_PLANK,
  HOLD_STEPS,
  PRESS_RACK,
  SEATED_LEGS,
  createContinuousTiming,
} from './shared';

const WALKING: RepScript = {
  outbound: { legs: [-8, -10], leftLeg: [22, -42] },
  inbound: { legs: [22, -42], leftLeg: [-8, -10] },
  steps: [
    ['outbound', 0.6],
    ['inbound', 0.6],
    ['outbound', 0.6],
    ['inbound', 0.6],
    ['start', 0.6],
  ],
};
const CARRY_MISSES: Record<string, RepScript> = {
  uprightRequired: { base: { trunk: 36 } },
  sideLean: { view: 'front', base: { sideLean: 15 } },
  leanBack: { base: { trunk: -26 } },
};

export const HOLD_CASES: MovementCases[] = [
  {
    good: { exercise: 'Plank', steps: HOLD_STEPS, base: { trunk: 82, legs: [-80, -80], arms: [0, 90] } },
    unsupportedViews: ['front'],
    misses: {
      noSagRequired: { base: { trunk: 64, legs: [-92, -88] } },
      noPikeRequired: { base: { trunk: 104, legs: [-64, -64] } },
      headDrops: { base: { neck: 58 } },
    },
    attempt: null,
    variants: {
      'High plank': { base: HIGH_PLANK },
      'Knee plank': { base: { trunk: 74, legs: [-70, -115] } },
      'Reverse plank': { base: { trunk: -66, legs: [68, 68], arms: [-5, -5] } },
    },
  },
  {
    good: {
      exercise: 'Side plank',
      view: 'front',
      steps: HOLD_STEPS,
      base: { roll: 74, legs: [0, 0, -4, -4], leftArm: [0, 90, 74, 0] },
    },
    unsupportedViews: ['side'],
    misses: {
      noSagRequired: { base: { roll: 86, sideLean: -30 } },
      hipsPike: { base: { roll: 60, sideLean: 40 } },
    },
    attempt: null,
    variants: {
      'Straight-arm side plank': { base: { roll: 64, arms: [0, 0, 112, 112], leftArm: [0, 0, 64, 64] } },
    },
  },
  {
    good: { exercise: 'Wall sit', steps: HOLD_STEPS, base: { legs: SEATED_LEGS } },
    misses: { thighsLevelRequired: { base: { legs: [50, 0] } }, chestDrops: { base: { trunk: 38 } } },
    attempt: null,
    variants: { 'Squat hold': { base: { ...FULL_SQUAT, arms: ARMS_FORWARD } } },
  },
  {
    good: {
      exercise: 'Hollow hold',
      anchor: 'Hip',
      steps: HOLD_STEPS,
      base: { trunk: -74, neck: 12, legs: [106, 106], arms: [245, 245] },
    },
    misses: {
      shouldersUpRequired: { base: { trunk: -92, neck: 0 } },
      kneesBend: { base: { legs: [150, 80] } },
      legsTooHigh: { base: { legs: [152, 152] } },
    },
    attempt: null,
    variants: {
      'V-sit hold': { base: { trunk: -38, legs: [138, 138], arms: ARMS_FORWARD } },
      'Tuck hollow hold': { base: { legs: [178, 90] } },
    },
  },
  {
    good: {
      exercise: 'Arch hold',
      anchor: 'Hip',
      steps: HOLD_STEPS,
      base: { trunk: 75, neck: -10, legs: [-103, -106], arms: [108, 108] },
    },
    misses: {
      shouldersUpRequired: { base: { trunk: 91, neck: 5 } },
      kneesBend: { base: { legs: [-98, -170] } },
    },
    attempt: null,
  },
  {
    good: { exercise: 'L-sit', anchor: 'Wrist', steps: HOLD_STEPS, base: { trunk: 4, legs: [92, 92] } },
    misses: {
      thighsLevelRequired: { base: { legs: [60, 60] } },
      kneesBend: { base: { legs: [100, 25] } },
      armsBend: { base: { arms: [-30, 24] } },
    },
    attempt: null,
    variants: { 'Tuck L-sit': { base: { legs: [115, 5] } }, 'Hanging L-sit': { base: { arms: ARMS_UP } } },
  },
  {
    good: { exercise: 'Dead hang', anchor: 'Wrist', steps: HOLD_STEPS, base: { arms: ARMS_UP } },
    misses: {
      straightArmsRequired: { base: { arms: [138, 200] } },
      hipsTravel: {
        ...createContinuousTiming(1.2),
        start: { trunk: 14, arms: [166, 166] },
        turn: { trunk: -14, arms: [194, 194] },
      },
    },
    attempt: null,
  },
  {
    good: {
      exercise: 'Handstand hold',
      anchor: 'Wrist',
      steps: HOLD_STEPS,
      base: { trunk: 180, legs: [-182, -182] },
    },
    misses: {
      straightArmsRequired: { base: { arms: [-42, 16] } },
      bodyArches: { base: { trunk: 168, legs: [-208, -208] } },
      kneesBend: { base: { legs: [-175, -250] } },
    },
    attempt: null,
  },
  {
    good: { ...WALKING, exercise: 'Farmer’s carry' },
    misses: CARRY_MISSES,
    attempt: null,
    variants: { 'Front rack carry': { base: { arms: PRESS_RACK } } },
  },
  {
    good: { ...WALKING, exercise: 'Overhead carry', base: { arms: ARMS_UP } },
    misses: { ...CARRY_MISSES, straightArmsRequired: { base: { arms: [135, 198] } } },
    attempt: null,
    variants: { 'Waiter’s carry': { base: { leftArm: ARMS_DOWN } } },
  },
  {
    good: {
      exercise: 'Bear crawl',
      anchor: 'Hip',
      steps: WALKING.steps,
      base: { trunk: 84, legs: [0, -80] },
      outbound: { leftLeg: [28, -75], arms: [14, 14] },
      inbound: { legs: [28, -75], leftLeg: [-10, -80] },
    },
    misses: {
      lowHipsRequired: { base: { trunk: 128 } },
      headDrops: { base: { neck: 58 } },
      armsBend: { base: { arms: [-50, 22] } },
    },
    attempt: null,
  },
  {
    good: {
      exercise: 'Sled push',
      anchor: 'Hip',
      steps: WALKING.steps,
      base: { trunk: 62, legs: [-10, -50], arms: [80, 85] },
      outbound: { legs: [-35, -45], leftLeg: [40, -70] },
      inbound: { legs: [40, -70], leftLeg: [-35, -45] },
    },
    misses: {
      forwardLeanRequired: { base: { trunk: 22 } },
      hipsPike: { base: { trunk: 114 } },
      headDrops: { base: { neck: 58 } },
    },
    attempt: null,
  },
];

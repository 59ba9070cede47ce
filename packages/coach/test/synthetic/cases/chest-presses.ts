import type { Limb } from '../kinematics';
import type { MovementCases, RepScript } from '../script';
import {
  CHEST_ON_FLOOR,
  HIGH_PLANK,
  ON_BENCH,
  PAUSED,
  RUSHED,
  SEATED_LEGS,
  TO_END,
  VIA_INBOUND,
  createContinuousTiming,
} from './shared';

const BENCH_TOP: Limb = [180, 180, 14, 12];
const BENCH_BOTTOM: Limb = [62, 180, 50, -8];
const BENCH_PRESS: RepScript = {
  anchor: 'Hip',
  base: ON_BENCH,
  start: { arms: BENCH_TOP },
  turn: { arms: BENCH_BOTTOM },
};
const BENCH_MISSES: Record<string, RepScript> = {
  lockoutRequired: { ...TO_END, end: { arms: [142, 190, 25, -5] } },
  fastLowering: RUSHED,
  forearmsTilt: { turn: { arms: [75, 235, 30, -8] } },
  unevenArms: {
    steps: [
      ['turn', 0.8],
      ['inbound', 0.4],
      ['inbound', 0.7],
      ['start', 0.4],
    ],
    view: 'front',
    inbound: { arms: [175, 180, 15, -5], leftArm: [60, 180, 40, -15] },
  },
  weightSinks: {
    outbound: { arms: [108, 180, 42, -5] },
    inbound: { arms: [76, 180, 48, -8] },
    steps: [
      ['turn', 1],
      ['outbound', 0.5],
      ['inbound', 0.5],
      ['start', 0.7],
    ],
  },
};

export const CHEST_PRESS_CASES: MovementCases[] = [
  {
    good: { ...BENCH_PRESS, exercise: 'Bench press' },
    misses: {
      ...BENCH_MISSES,
      fullDepthRequired: { turn: { arms: [115, 180, 45, -5] } },
      pauseRequired: { exercise: 'Paused bench press', ...createContinuousTiming(0.8) },
    },
    attempt: { turn: { arms: [132, 180, 38, 0] } },
    variants: {
      'Incline bench press': { base: { trunk: -52 }, turn: { arms: [40, 180, 45, -8] } },
      'Decline bench press': { base: { trunk: -108, legs: [115, 20] }, turn: { arms: [80, 180, 50, -8] } },
      'Alternating dumbbell bench press': { view: 'oblique', alternates: true, turn: { leftArm: BENCH_TOP } },
      'Paused bench press': PAUSED,
    },
  },
  {
    good: {
      ...BENCH_PRESS,
      exercise: 'Floor press',
      base: { trunk: -90, legs: [135, 40] },
      turn: { arms: [88, 180, 45, -8] },
    },
    misses: {
      ...BENCH_MISSES,
      weightSinks: {
        ...BENCH_MISSES.weightSinks,
        turn: { arms: BENCH_BOTTOM },
        outbound: { arms: [114, 180, 42, -5] },
        inbound: { arms: [82, 180, 45, -8] },
      },
      pauseRequired: { exercise: 'Spoto press', ...createContinuousTiming(0.8) },
      targetDepthRequired: { turn: { arms: [138, 180, 36, 0] } },
    },
    attempt: null,
    variants: {
      'Board press': { base: ON_BENCH, turn: { arms: [115, 180, 45, -5] } },
      'Pin press': { ...PAUSED, base: ON_BENCH, turn: { arms: [110, 180, 45, -5] } },
    },
  },
  {
    good: {
      exercise: 'Machine chest press',
      anchor: 'Hip',
      base: { trunk: -10, legs: SEATED_LEGS },
      start: { arms: [-30, 95, 50, -5] },
      turn: { arms: [82, 90, 8, 0] },
    },
    misses: {
      lockoutRequired: { turn: { arms: [45, 105, 25, 0] } },
      shortStretch: { start: { arms: [42, 125, 10, 0] } },
      trunkSwings: { turn: { trunk: 20 } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { arms: [15, 105, 40, 0] } },
    variants: {
      'Single-arm cable press': { base: { trunk: 8, legs: [0, 0], leftArm: [0, 20] } },
      'Pallof press': {
        base: { trunk: 0, legs: [12, -10] },
        start: { arms: [-10, 115, 12, -40] },
        turn: { arms: [82, 86, -15, -15] },
      },
    },
  },
  {
    good: { exercise: 'Push-up', anchor: 'Wrist', start: HIGH_PLANK, turn: CHEST_ON_FLOOR },
    misses: {
      fullDepthRequired: { turn: { trunk: 78, legs: [-78, -78], arms: [-68, 15, 20, -10] } },
      lockoutRequired: { ...TO_END, end: { ...HIGH_PLANK, arms: [-35, 15, 15, -5] } },
      hipsSag: { start: { trunk: 52, legs: [-80, -80] }, turn: { trunk: 70, legs: [-95, -95] } },
      hipsPike: { start: { trunk: 95, legs: [-50, -50] }, turn: { trunk: 110, legs: [-68, -68] } },
      headDrops: { base: { neck: 58 } },
      kneesDown: { start: { trunk: 58, legs: [-58, -110] }, turn: { trunk: 82, legs: [-82, -125] } },
      elbowsFlare: { view: 'front', turn: { arms: [-140, 0, 75, -45] } },
    },
    attempt: { turn: { trunk: 73, legs: [-73, -73], arms: [-45, 18, 15, -5] } },
    variants: {
      'Knee push-up': { start: { trunk: 56, legs: [-56, -115] }, turn: { trunk: 80, legs: [-80, -125] } },
      'Incline push-up': {
        start: { trunk: 42, legs: [-42, -42], arms: [25, 25] },
        turn: { trunk: 58, legs: [-58, -58], arms: [-72, 30, 28, -15] },
      },
      'Decline push-up': {
        start: { trunk: 90, legs: [-90, -90] },
        turn: { trunk: 104, legs: [-104, -104], arms: [-95, -5, 28, -15] },
      },
    },
  },
  {
    good: {
      exercise: 'Dip',
      anchor: 'Wrist',
      base: { legs: [5, -40] },
      start: { trunk: 10, arms: [-3, -3] },
      turn: { trunk: 28, arms: [-98, 8, 12, -8] },
    },
    misses: {
      fullDepthRequired: { turn: { arms: [-63, 12, 10, -5] } },
      lockoutRequired: { ...TO_END, end: { trunk: 14, arms: [-34, 16] } },
      kipping: { ...VIA_INBOUND, inbound: { trunk: 22, legs: [75, -10], arms: [-65, 10] } },
      elbowsFlare: { view: 'front', turn: { arms: [-100, 8, 55, -48] } },
      chestDrops: { turn: { trunk: 68 } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { trunk: 18, arms: [-46, 14] } },
    variants: {
      'Bench dip': {
        start: { trunk: -5, legs: [65, 65], arms: [-14, -14] },
        turn: { trunk: 0, legs: [86, 86], arms: [-82, 5, 12, -8] },
      },
    },
  },
];

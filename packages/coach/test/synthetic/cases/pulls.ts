import type { Limb } from '../kinematics';
import type { MovementCases, RepScript } from '../script';
import { ARMS_DOWN, RUSHED, SEATED_LEGS, VIA_INBOUND, createContinuousTiming } from './shared';

const HANG: Limb = [180, 180, 14, 12];
const BENT_HANG: Limb = [135, 198, 25, 0];
const CHIN_OVER_BAR: Limb = [20, 170, 28, 0];
const KIP: RepScript = {
  dip: { trunk: 15, legs: [-30, -55], arms: [195, 195, 14, 12] },
  outbound: { trunk: -35, legs: [112, 85], arms: [130, 160, 20, 5] },
  steps: [
    ['dip', 0.4],
    ['outbound', 0.35],
    ['turn', 0.3],
    ['turn', 0.1],
    ['start', 0.45],
  ],
};
const ROW_TOP: Limb = [-98, -5, 15, 0];

export const PULL_CASES: MovementCases[] = [
  {
    good: {
      exercise: 'Pull-up',
      anchor: 'Wrist',
      start: { arms: HANG },
      turn: { trunk: -10, legs: [12, 5], arms: CHIN_OVER_BAR },
    },
    misses: {
      chinOverBarRequired: { turn: { arms: [68, 178, 35, 0] } },
      chestToBarRequired: { exercise: 'Chest-to-bar pull-up', turn: { arms: [48, 176, 32, 0] } },
      fullExtensionRequired: { start: { arms: BENT_HANG } },
      noKipRequired: { ...KIP, exercise: 'Strict pull-up' },
      neckCranes: { turn: { neck: -55 } },
      pullStalls: {
        outbound: { arms: [80, 180, 35, 0] },
        steps: [
          ['outbound', 0.6],
          ['outbound', 2],
          ['turn', 0.6],
          ['start', 0.9],
        ],
      },
      bodySwings: {
        ...VIA_INBOUND,
        exercise: 'Strict pull-up',
        inbound: { trunk: 25, legs: [-25, -25], arms: [115, 150, 20, 5] },
      },
      kneesKick: { exercise: 'Strict pull-up', turn: { trunk: -25, legs: [72, 0] } },
      unevenArms: { view: 'front', turn: { arms: [-25, 120, 20, -5], leftArm: [50, 178, 25, -5] } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { trunk: -5, arms: [108, 185, 32, 0] } },
    variants: {
      'Pull-up': KIP,
      'Chin-up': KIP,
      'Kipping pull-up': KIP,
      'Chest-to-bar pull-up': { ...KIP, turn: { trunk: -22, arms: [-15, 140, 25, 0] } },
      'Negative pull-up': {
        steps: [
          ['turn', 0.4],
          ['turn', 0.3],
          ['start', 3],
        ],
      },
      'L-sit pull-up': { base: { legs: [90, 90] } },
      'Assisted pull-up': { base: { legs: [5, -88] } },
    },
  },
  {
    good: {
      exercise: 'Bar muscle-up',
      anchor: 'Wrist',
      start: { arms: HANG },
      outbound: { trunk: -50, legs: [70, 65], arms: [75, 135, 20, 5] },
      dip: { trunk: 45, legs: [20, 15], arms: [-95, 10, 15, -5] },
      turn: { trunk: 10, arms: ARMS_DOWN },
      inbound: { trunk: -15, arms: CHIN_OVER_BAR },
      steps: [
        ['outbound', 0.5],
        ['dip', 0.4],
        ['turn', 0.5],
        ['turn', 0.3],
        ['dip', 0.4],
        ['inbound', 0.3],
        ['start', 0.5],
      ],
    },
    misses: {
      lockoutRequired: { turn: { trunk: 25, arms: [-42, 14] } },
      fullExtensionRequired: { start: { arms: BENT_HANG }, outbound: { arms: [70, 145, 20, 5] } },
      noKipRequired: { exercise: 'Strict bar muscle-up', outbound: { legs: [135, 120] } },
      oneArmFirst: { view: 'front', dip: { arms: [-110, 10, 15, -5], leftArm: [-10, 120, 20, 0] } },
      slowTurnover: {
        outbound: { arms: [30, 160, 20, 5] },
        steps: [
          ['outbound', 0.5],
          ['dip', 2.4],
          ['turn', 0.5],
          ['turn', 0.3],
          ['inbound', 0.6],
          ['start', 0.5],
        ],
      },
      lowHips: { outbound: { trunk: -4, legs: [10, 5] } },
    },
    attempt: {
      steps: [
        ['outbound', 0.5],
        ['inbound', 0.4],
        ['start', 0.7],
      ],
    },
  },
  {
    good: {
      exercise: 'Lat pulldown',
      anchor: 'Hip',
      base: { legs: SEATED_LEGS },
      start: { trunk: -8, arms: [0, 175, 155, 20] },
      turn: { trunk: -18, arms: [-10, 165, 35, 10] },
    },
    misses: {
      fullPullRequired: { view: 'front', turn: { arms: [0, 175, 87, 0] } },
      fullExtensionRequired: { view: 'front', start: { arms: [0, 178, 108, 0] } },
      trunkSwings: { start: { trunk: 5 }, turn: { trunk: -35 } },
      leanBack: { base: { trunk: -50 } },
      unevenArms: { view: 'front', turn: { arms: [-20, 135, 25, 0], leftArm: [0, 175, 92, -15] } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { arms: [0, 175, 108, 5] } },
    variants: {
      'Close-grip lat pulldown': { start: { arms: [170, 172, -5, -10] }, turn: { arms: [0, 150, 8, -20] } },
      'Single-arm lat pulldown': { view: 'oblique', base: { leftArm: [10, 60] } },
    },
  },
  {
    good: {
      exercise: 'Straight-arm pulldown',
      base: { trunk: 28, legs: [18, -6] },
      start: { arms: [118, 124] },
      turn: { arms: [-12, -5] },
    },
    misses: {
      fullPullRequired: { turn: { arms: [52, 58] } },
      armsBend: { start: { arms: [90, 160] }, turn: { arms: [-45, 35] } },
      trunkSwings: { start: { trunk: 10 }, turn: { trunk: 52 } },
      fastLowering: { ...RUSHED, turn: { arms: [10, 15] } },
    },
    attempt: { turn: { arms: [72, 78] } },
  },
  {
    good: { exercise: 'Barbell row', base: { trunk: 65, legs: [30, -6] }, turn: { arms: ROW_TOP } },
    misses: {
      fullPullRequired: { turn: { arms: [-46, 15] } },
      fullExtensionRequired: { start: { arms: [-35, 28] } },
      trunkSwings: { start: { trunk: 75 }, turn: { trunk: 36 } },
      tooUpright: { base: { trunk: 29, legs: [15, -6] } },
      legsDrive: { start: { legs: [52, -20] }, turn: { legs: [18, 0] } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { arms: [-37, 18] } },
    variants: {
      'Dumbbell row': { base: { trunk: 78, leftArm: [10, 10], leftLeg: [5, -90] } },
      'Pendlay row': { ...createContinuousTiming(0.5), base: { trunk: 86, legs: [42, -8] } },
      'Yates row': { base: { trunk: 35, legs: [18, -8] }, turn: { arms: [-62, 25] } },
      'Seal row': { anchor: 'Hip', base: { trunk: 90, legs: [-90, -90] } },
      'Renegade row': { alternates: true, base: { trunk: 70, legs: [-70, -70], leftArm: ARMS_DOWN } },
    },
  },
  {
    good: {
      exercise: 'Seated cable row',
      anchor: 'Hip',
      base: { legs: [100, 62] },
      start: { trunk: 8, arms: [66, 70, 0, -8] },
      turn: { trunk: -6, arms: [-25, 82, 12, -15] },
    },
    misses: {
      fullPullRequired: { turn: { arms: [29, 85] }, start: { arms: [78, 80] } },
      fullExtensionRequired: { start: { arms: [30, 102] } },
      trunkSwings: { start: { trunk: 32 }, turn: { trunk: -20 } },
      leanBack: { start: { trunk: -20 }, turn: { trunk: -40 } },
      fastLowering: RUSHED,
    },
    attempt: { start: { arms: [85, 85] }, turn: { arms: [39, 85] } },
    variants: {
      'Wide-grip cable row': {
        view: 'oblique',
        start: { arms: [75, 78, 15, 12] },
        turn: { arms: [-35, 88, 55, 0] },
      },
      'Single-arm cable row': { base: { leftArm: [-5, 0] } },
      'Standing cable row': { base: { legs: [20, -12] } },
    },
  },
  {
    good: {
      exercise: 'Face pull',
      base: { trunk: -4 },
      start: { arms: [98, 100, -5, -8] },
      turn: { arms: [90, 160, 92, -20] },
    },
    misses: {
      fullPullRequired: { turn: { arms: [92, 130, 61, -35] } },
      fullExtensionRequired: { start: { arms: [68, 152, 15, -15] } },
      elbowsSink: { turn: { arms: [0, 150, 28, -5] } },
      trunkSwings: { turn: { trunk: -32 } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { arms: [95, 120, 53, -30] } },
  },
  {
    good: {
      exercise: 'Inverted row',
      anchor: 'Wrist',
      start: { trunk: -76, legs: [76, 76], arms: [176, 176, 12, 10] },
      turn: { trunk: -60, legs: [60, 60], arms: [30, 175, 35, -5] },
    },
    misses: {
      fullPullRequired: { turn: { trunk: -70, legs: [70, 70], arms: [120, 198, 15, 0] } },
      fullExtensionRequired: { start: { arms: [125, 198, 20, 0] } },
      hipsSag: { start: { trunk: -55, legs: [88, 88] }, turn: { trunk: -40, legs: [74, 74] } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { trunk: -73, legs: [73, 73], arms: [130, 192, 15, 0] } },
    variants: {
      'Ring row': {
        start: { trunk: -48, legs: [48, 48], arms: [135, 135] },
        turn: { trunk: -28, legs: [28, 28], arms: [0, 130, 15, 0] },
      },
      'Suspension row': {
        view: 'oblique',
        start: { trunk: -32, legs: [32, 32], arms: [115, 115] },
        turn: { trunk: -14, legs: [14, 14], arms: [-12, 112, 15, 0] },
      },
      'Bent-knee inverted row': { start: { trunk: -88, legs: [90, 0] }, turn: { trunk: -68, legs: [70, 0] } },
    },
  },
];

import type { Limb } from '../kinematics';
import type { MovementCases, RepScript } from '../script';
import { HIGH_PLANK, SUPINE, createContinuousTiming } from './shared';

const RUNNING_ARMS: Limb = [-5, 85];
const STEPPING: RepScript = { ...createContinuousTiming(0.19), alternates: true };

const PLANK_FAULTS: Record<string, RepScript> = {
  hipsSag: { base: { trunk: 52, legs: [-80, -80] } },
  hipsPike: { base: { trunk: 95, legs: [-50, -50] } },
};

export const CONDITIONING_CASES: MovementCases[] = [
  {
    good: {
      exercise: 'Jump rope',
      anchor: 'Hip',
      ...createContinuousTiming(0.24),
      base: { arms: [-8, 65, 14, 35] },
      start: { legs: [12, -12] },
      turn: { legs: [4, -5], up: 0.18 },
    },
    misses: {
      kneesTuck: { turn: { legs: [25, -70] } },
      armsWide: { view: 'front', base: { arms: [0, 40, 62, 60] } },
    },
    attempt: null,
  },
  {
    good: {
      exercise: 'Jumping jack',
      view: 'front',
      ...createContinuousTiming(0.45),
      start: { legs: [0, 0, -2, -2] },
      turn: { arms: [0, 0, 155, 175], legs: [0, 0, 16, 16] },
    },
    misses: { lowArms: { turn: { arms: [0, 0, 98, 104] } }, narrowFeet: { turn: { legs: [0, 0, 0, 0] } } },
    attempt: { turn: { arms: [0, 0, 65, 70] } },
  },
  {
    good: {
      ...STEPPING,
      exercise: 'Running',
      anchor: 'Hip',
      base: { trunk: 7, arms: RUNNING_ARMS },
      start: { legs: [8, -28] },
      turn: { legs: [10, -14], leftLeg: [18, -82] },
    },
    misses: { chestDrops: { base: { trunk: 38 } }, straightArms: { base: { arms: [0, 12] } } },
    attempt: null,
    variants: { 'Butt kick': { turn: { leftLeg: [5, -140] } } },
  },
  {
    good: {
      ...STEPPING,
      exercise: 'High knees',
      anchor: 'Hip',
      base: { arms: RUNNING_ARMS },
      start: { legs: [20, -14] },
      turn: { leftLeg: [95, -8] },
    },
    misses: {
      lowKnees: { ...createContinuousTiming(0.3), turn: { leftLeg: [52, -50] } },
      leanBack: { base: { trunk: -24 } },
    },
    attempt: { turn: { leftLeg: [34, -70] } },
    variants: { 'High-knee march': { ...createContinuousTiming(0.5), start: { legs: [0, 0] } } },
  },
  {
    good: {
      ...STEPPING,
      exercise: 'Mountain climber',
      anchor: 'Wrist',
      base: { trunk: 80 },
      start: { legs: [-15, -85] },
      turn: { legs: [-56, -62], leftLeg: [42, -85] },
    },
    unsupportedViews: ['front'],
    misses: {
      shortDrive: { start: { legs: [-40, -75] }, turn: { legs: [-62, -64], leftLeg: [-22, -95] } },
      hipsPike: { base: { trunk: 114, arms: [20, 20] } },
    },
    attempt: null,
  },
  {
    good: {
      ...STEPPING,
      exercise: 'Flutter kick',
      anchor: 'Hip',
      base: { ...SUPINE, legs: [108, 106] },
      turn: { legs: [98, 97], leftLeg: [118, 116] },
    },
    misses: {
      kneesBend: { start: { legs: [125, 55] }, turn: { legs: [115, 45], leftLeg: [138, 68] } },
      legsTooHigh: { start: { legs: [148, 146] }, turn: { legs: [132, 130], leftLeg: [165, 163] } },
    },
    attempt: null,
  },
  {
    good: {
      exercise: 'Rowing machine',
      restSec: 0,
      start: { trunk: 24, legs: [140, 5], arms: [72, 74] },
      outbound: { trunk: 12, legs: [98, 62], arms: [68, 70] },
      turn: { trunk: -22, legs: [84, 80], arms: [-35, 88, 20, -5] },
      inbound: { trunk: 18, legs: [88, 76], arms: [66, 70] },
      steps: [
        ['outbound', 0.5],
        ['turn', 0.4],
        ['inbound', 0.6],
        ['start', 0.9],
      ],
    },
    unsupportedViews: ['front'],
    misses: {
      armsBend: { start: { arms: [35, 105] }, outbound: { arms: [15, 100] } },
      seatShoots: { start: { trunk: 8 }, outbound: { trunk: 52 } },
      earlyKnees: { inbound: { trunk: 0, legs: [135, 15], arms: [5, 100] } },
      leanBack: { turn: { trunk: -56 } },
    },
    attempt: {
      turn: { trunk: 0, legs: [122, 48], arms: [-20, 88] },
      steps: [
        ['turn', 0.6],
        ['start', 0.8],
      ],
    },
  },
  {
    good: {
      exercise: 'Ski erg',
      ...createContinuousTiming(0.7),
      start: { trunk: 6, arms: [115, 165] },
      turn: { trunk: 60, legs: [38, -14], arms: [-25, -10] },
    },
    misses: {
      armsOnly: { turn: { trunk: 14, legs: [8, -5] } },
      squatsThePull: { turn: { legs: [88, -32] } },
      shortStretch: { start: { arms: [48, 125] } },
    },
    attempt: { turn: { trunk: 22, legs: [14, -6], arms: [68, 118] } },
  },
  {
    good: {
      exercise: 'Stationary bike',
      anchor: 'Hip',
      restSec: 0,
      base: { trunk: 32, arms: [48, 62] },
      start: { legs: [72, -38], leftLeg: [28, -6] },
      outbound: { legs: [60, 2], leftLeg: [40, -45] },
      turn: { legs: [28, -6], leftLeg: [72, -38] },
      inbound: { legs: [40, -45], leftLeg: [60, 2] },
      steps: [
        ['outbound', 0.2],
        ['turn', 0.2],
        ['inbound', 0.2],
        ['start', 0.2],
      ],
    },
    misses: {
      lowSaddle: {
        start: { legs: [95, -35], leftLeg: [50, -25] },
        outbound: { legs: [84, 2], leftLeg: [58, -58] },
        turn: { legs: [50, -25], leftLeg: [95, -35] },
        inbound: { legs: [58, -58], leftLeg: [84, 2] },
      },
      hipsBounce: { turn: { up: 0.28 } },
    },
    attempt: null,
  },
  {
    good: {
      exercise: 'Battle rope',
      ...createContinuousTiming(0.15),
      alternates: true,
      base: { trunk: 25, legs: [42, -20, 14, 0], arms: [15, 75] },
      turn: { arms: [38, 118], leftArm: [0, 40] },
    },
    misses: { stiffLegs: { base: { trunk: 8, legs: [0, 0] } }, chestDrops: { base: { trunk: 70 } } },
    attempt: null,
    variants: {
      'Battle rope double wave': {
        ...createContinuousTiming(0.22),
        start: { arms: [0, 40] },
        turn: { leftArm: [38, 118] },
      },
    },
  },
  {
    good: {
      exercise: 'Plank shoulder tap',
      ...createContinuousTiming(0.4),
      alternates: true,
      base: HIGH_PLANK,
      turn: { leftArm: [-10, 160, -5, -60] },
    },
    misses: PLANK_FAULTS,
    attempt: { turn: { leftArm: [-20, 60, 0, -30] } },
  },
  {
    good: {
      exercise: 'Plank jack',
      ...createContinuousTiming(0.35),
      view: 'oblique',
      base: HIGH_PLANK,
      turn: { legs: [-68, -68, 24, 24] },
    },
    unsupportedViews: ['side', 'front'],
    misses: {
      hipsSag: { base: { trunk: 52, legs: [-80, -80] }, turn: { legs: [-80, -80, 24, 24] } },
    },
    attempt: null,
  },
];

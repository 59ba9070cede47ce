import type { Pose } from '../kinematics';
import type { MovementCases, RepScript } from '../script';
import { CHEST_ON_FLOOR, HALF_SQUAT, HIGH_PLANK, QUARTER_SQUAT, SOFT_KNEES } from './shared';

const JUMP_DIP: Pose = { trunk: 38, legs: [68, -28, 14, -4], arms: [-45, -40] };
const TAKE_OFF: Pose = { trunk: 4, arms: [130, 140], up: 0.12 };
const JUMP: RepScript = {
  dip: JUMP_DIP,
  extension: TAKE_OFF,
  turn: { ...TAKE_OFF, up: 0.6 },
  inbound: { legs: [10, -8], up: 0.05 },
  end: { ...HALF_SQUAT, arms: [40, 60] },
  steps: [
    ['dip', 0.6],
    ['extension', 0.25],
    ['turn', 0.2],
    ['inbound', 0.25],
    ['end', 0.25],
    ['start', 0.5],
  ],
};
const FOLDED: Pose = { trunk: 35, legs: [32, -15] };
const CAVED_DIP: RepScript = { view: 'front', dip: { legs: [68, -28, -6, 17] } };
const STIFF_LANDING: RepScript = { inbound: { trunk: 0, legs: [5, -3] }, end: { trunk: 3, legs: [6, -5] } };

export const JUMP_CASES: MovementCases[] = [
  {
    good: {
      exercise: 'Box jump',
      dip: JUMP_DIP,
      extension: TAKE_OFF,
      outbound: { trunk: 25, legs: [85, -25, 14, -4], arms: [60, 90], up: 1.2, forward: 0.7 },
      turn: { ...HALF_SQUAT, arms: [50, 80], up: 1, forward: 1 },
      stand: { up: 1, forward: 1 },
      steps: [
        ['dip', 0.5],
        ['extension', 0.25],
        ['outbound', 0.3],
        ['turn', 0.15],
        ['turn', 0.1],
        ['stand', 0.5],
        ['stand', 0.3],
        ['start', 0.7],
      ],
    },
    misses: {
      lockoutRequired: { stand: QUARTER_SQUAT, start: { legs: SOFT_KNEES } },
      deepLanding: { turn: { trunk: 42, legs: [122, -35] } },
      weakHipDrive: { extension: { trunk: 38, legs: [38, -15] } },
      kneesCave: { view: 'front', outbound: { legs: [85, -25, -6, 17] }, turn: { legs: [63, -27, -6, 17] } },
    },
    attempt: {
      outbound: { legs: [30, -15], arms: [70, 90], up: 0.36, forward: 0 },
      steps: [
        ['dip', 0.5],
        ['extension', 0.25],
        ['outbound', 0.2],
        ['start', 0.3],
      ],
    },
  },
  {
    good: { ...JUMP, exercise: 'Jump squat' },
    misses: {
      targetDepthRequired: { dip: { trunk: 14, legs: [28, -18] } },
      hipExtensionRequired: { extension: FOLDED, turn: FOLDED, inbound: FOLDED },
      kneesUpRequired: { exercise: 'Tuck jump', turn: { legs: [38, -30] } },
      stiffLanding: STIFF_LANDING,
      kneesCave: CAVED_DIP,
      chestDrops: { dip: { trunk: 76 } },
    },
    attempt: null,
    variants: {
      'Tuck jump': { dip: QUARTER_SQUAT, turn: { trunk: 15, legs: [100, -15], up: 1.4 } },
      'Vertical jump': { dip: { trunk: 50, legs: [45, -20] } },
    },
  },
  {
    good: {
      ...JUMP,
      exercise: 'Broad jump',
      extension: { ...TAKE_OFF, trunk: 32, legs: [-26, -34] },
      turn: { trunk: 20, legs: [55, -50], arms: [110, 120], up: 0.8, forward: 1.5 },
      inbound: { trunk: 28, legs: [62, 15], up: 0.05, forward: 3 },
      end: { ...JUMP.end, forward: 3 },
      finish: { forward: 3 },
      steps: [...JUMP.steps.slice(0, -1), ['finish', 0.5], ['start', 1.5]],
    },
    misses: {
      twoFeetRequired: { extension: { leftLeg: [60, 0] }, turn: { legs: [-25, -60], leftLeg: [65, 30] } },
      weakHipDrive: { extension: { trunk: 48, legs: [22, -35] } },
      noArmSwing: { base: { arms: [0, 15] } },
      stiffLanding: { ...STIFF_LANDING, turn: { legs: [10, -5] } },
      kneesCave: CAVED_DIP,
    },
    attempt: null,
  },
  {
    good: {
      exercise: 'Wall walk',
      anchor: 'Wrist',
      start: CHEST_ON_FLOOR,
      outbound: HIGH_PLANK,
      turn: { trunk: 172, legs: [-170, -170] },
      steps: [
        ['outbound', 0.5],
        ['turn', 1.6],
        ['turn', 0.2],
        ['outbound', 1.4],
        ['start', 0.4],
      ],
    },
    misses: {
      handstandRequired: { turn: { trunk: 137, legs: [-135, -135] } },
      armsBend: { outbound: { arms: [-45, 20] }, turn: { arms: [-45, 20] } },
      hipsSag: { outbound: { trunk: 50, legs: [-88, -88] }, turn: { trunk: 158, legs: [-195, -195] } },
    },
    attempt: { turn: { trunk: 118, legs: [-116, -116] } },
  },
  {
    good: {
      exercise: 'Inchworm',
      outbound: { trunk: 130, legs: [4, -4], arms: [10, 10] },
      turn: HIGH_PLANK,
      steps: [
        ['outbound', 0.7],
        ['turn', 1.2],
        ['turn', 0.2],
        ['outbound', 1.2],
        ['start', 0.7],
      ],
    },
    misses: {
      plankRequired: { turn: { trunk: 106, legs: [-42, -46] } },
      hipsSag: { turn: { trunk: 48, legs: [-82, -82] } },
      armsBend: { turn: { arms: [-45, 22] } },
    },
    attempt: { turn: { trunk: 122, legs: [-32, -42] } },
  },
];

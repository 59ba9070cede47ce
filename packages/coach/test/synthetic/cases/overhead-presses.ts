import type { Limb, Pose } from '../kinematics';
import type { MovementCases, RepScript, Step } from '../script';
import {
  ARMS_DOWN,
  FORWARD_PRESS_LOCKOUT,
  FULL_SQUAT,
  HALF_SQUAT,
  PRESS_LOCKOUT,
  PRESS_RACK,
  QUARTER_SQUAT,
  RUSHED,
  SEATED_LEGS,
  SOFT_KNEES,
  SOFT_PRESS_LOCKOUT,
  TO_END,
  VIA_OUTBOUND,
} from './shared';

const DIP: Pose = { legs: [28, -26, 10, 0], arms: PRESS_RACK };
const LEG_DRIVE_MISSES: Record<string, RepScript> = {
  chestDrops: { dip: { trunk: 34 } },
  deepDip: { dip: { legs: [76, -38] } },
  barDrifts: { extension: { arms: [60, 150, 15, 5] } },
};
const UNEVEN_LOCKOUT: Pose = { leftArm: [0, 180, 116, 64] };
const JERK_STEPS: Step[] = [
  ['dip', 0.4],
  ['extension', 0.2],
  ['turn', 0.3],
  ['turn', 0.3],
  ['stand', 0.8],
  ['stand', 0.4],
  ['start', 0.7],
];
const JERK_MISSES: Record<string, RepScript> = {
  chestDrops: LEG_DRIVE_MISSES.chestDrops,
  deepDip: LEG_DRIVE_MISSES.deepDip,
  lockoutRequired: { turn: { arms: SOFT_PRESS_LOCKOUT }, stand: { arms: SOFT_PRESS_LOCKOUT } },
  standUpRequired: {
    turn: FULL_SQUAT,
    stand: QUARTER_SQUAT,
    end: { ...QUARTER_SQUAT, arms: PRESS_RACK },
    steps: [...JERK_STEPS.slice(0, -1), ['end', 0.7]],
  },
  loadForward: { turn: { arms: FORWARD_PRESS_LOCKOUT }, stand: { arms: FORWARD_PRESS_LOCKOUT } },
  unevenArms: {
    view: 'front',
    turn: { arms: PRESS_LOCKOUT, ...UNEVEN_LOCKOUT },
    stand: { arms: PRESS_LOCKOUT, ...UNEVEN_LOCKOUT },
  },
};
const STALLED_PRESS: Limb = [85, 195, 35, 0];
const WIDE_LOCKOUT: Limb = [0, 180, 150, 30];

export const OVERHEAD_PRESS_CASES: MovementCases[] = [
  {
    good: {
      exercise: 'Handstand push-up',
      anchor: 'Wrist',
      base: { trunk: 180, legs: [-182, -182] },
      start: { arms: [0, 0, 10, 8] },
      turn: { arms: [-88, 8, 28, -15] },
    },
    misses: {
      fullDepthRequired: { turn: { arms: [-52, 14, 18, -8] } },
      lockoutRequired: { ...TO_END, end: { arms: [-32, 18] } },
      noKipRequired: { exercise: 'Strict handstand push-up', turn: { legs: [-80, -200] } },
      bodyArches: { base: { trunk: 165, legs: [-210, -210] } },
      elbowsFlare: { view: 'front', turn: { arms: [-88, 0, 75, -45] } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { arms: [-40, 14, 15, -5] } },
    variants: {
      'Kipping handstand push-up': { turn: { legs: [-80, -200] } },
    },
  },
  {
    good: {
      exercise: 'Pike push-up',
      anchor: 'Wrist',
      start: { trunk: 138, legs: [-35, -35], arms: [35, 35] },
      turn: { trunk: 142, legs: [-48, -48], arms: [-86, 10, 28, -15] },
    },
    misses: {
      fullDepthRequired: { turn: { arms: [-54, 22, 20, -10] } },
      lockoutRequired: { start: { arms: [-12, 40] }, turn: { arms: [-100, 15, 28, -15] } },
      lowHips: { turn: { trunk: 108, legs: [-68, -68] } },
      elbowsFlare: { view: 'front', turn: { arms: [-88, 0, 75, -45] } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { arms: [-36, 32, 18, -8] } },
    variants: {
      'Box pike push-up': {
        base: { legs: [-88, -88] },
        start: { trunk: 172, arms: [5, 5] },
        turn: { trunk: 165 },
      },
    },
  },
  {
    good: { exercise: 'Overhead press', start: { arms: PRESS_RACK }, turn: { arms: PRESS_LOCKOUT } },
    misses: {
      lockoutRequired: { turn: { arms: SOFT_PRESS_LOCKOUT } },
      noLegDriveRequired: {
        dip: DIP,
        steps: [
          ['dip', 0.4],
          ['turn', 0.7],
          ['turn', 0.2],
          ['start', 1],
        ],
      },
      leanBack: { turn: { trunk: -25 } },
      loadForward: { turn: { arms: FORWARD_PRESS_LOCKOUT } },
      unevenArms: { view: 'front', turn: { leftArm: [0, 180, 104, 76] } },
      shortLowering: { view: 'front', start: { arms: [0, 180, 118, -15] } },
      fastLowering: RUSHED,
      barDrifts: { ...VIA_OUTBOUND, outbound: { arms: [65, 150, 35, 5] } },
    },
    attempt: { turn: { arms: STALLED_PRESS } },
    variants: {
      'Seated dumbbell press': {
        view: 'oblique',
        anchor: 'Hip',
        base: { trunk: -14, legs: SEATED_LEGS },
        start: { arms: [20, 180, 68, 0] },
      },
      'Single-arm dumbbell press': { view: 'front', base: { leftArm: ARMS_DOWN } },
      'Alternating dumbbell press': { view: 'front', alternates: true, turn: { leftArm: PRESS_RACK } },
      'Half-kneeling press': {
        view: 'oblique',
        base: { legs: [-3, -92], leftLeg: [88, 0], leftArm: ARMS_DOWN },
      },
      'Curl to press': {
        start: { arms: ARMS_DOWN },
        outbound: { arms: PRESS_RACK },
        steps: [
          ['outbound', 0.8],
          ['turn', 0.8],
          ['outbound', 0.9],
          ['start', 0.8],
        ],
      },
      'Z press': { anchor: 'Hip', base: { legs: [90, 90, 15, 15] } },
      'Sots press': { base: { ...FULL_SQUAT, trunk: 20 } },
    },
  },
  {
    good: {
      exercise: 'Landmine press',
      base: { trunk: 8, legs: [8, -6], leftArm: ARMS_DOWN },
      start: { arms: [5, 155] },
      turn: { trunk: 14, arms: [130, 134] },
    },
    misses: {
      lockoutRequired: { turn: { arms: [98, 152] } },
      leanBack: { turn: { trunk: -22 } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { arms: [60, 150] } },
    variants: { 'Half-kneeling landmine press': { base: { legs: [-3, -92], leftLeg: [88, 0] } } },
  },
  {
    good: {
      exercise: 'Push press',
      start: { arms: PRESS_RACK },
      dip: DIP,
      extension: { arms: [18, 182, 45, 5] },
      turn: { arms: PRESS_LOCKOUT },
      steps: [
        ['dip', 0.4],
        ['extension', 0.25],
        ['turn', 0.45],
        ['turn', 0.4],
        ['start', 0.8],
      ],
    },
    misses: {
      ...LEG_DRIVE_MISSES,
      lockoutRequired: { turn: { arms: SOFT_PRESS_LOCKOUT } },
      standUpRequired: { base: { legs: SOFT_KNEES }, dip: { legs: [42, -32] } },
      loadForward: { turn: { arms: FORWARD_PRESS_LOCKOUT } },
      unevenArms: { view: 'front', turn: UNEVEN_LOCKOUT },
      leanBack: { turn: { trunk: -28 } },
    },
    attempt: { turn: { arms: STALLED_PRESS } },
  },
  {
    good: {
      exercise: 'Split jerk',
      start: { arms: PRESS_RACK },
      dip: DIP,
      extension: { arms: [18, 182, 45, 5] },
      turn: { arms: PRESS_LOCKOUT, legs: [-22, -58], leftLeg: [55, 0] },
      stand: { arms: PRESS_LOCKOUT },
      steps: JERK_STEPS,
    },
    misses: { ...LEG_DRIVE_MISSES, ...JERK_MISSES },
    attempt: { turn: { arms: STALLED_PRESS }, stand: { arms: PRESS_RACK } },
    variants: {
      'Push jerk': { turn: { legs: [42, -28], leftLeg: [42, -28] } },
      'Squat jerk': { turn: { ...FULL_SQUAT, leftLeg: FULL_SQUAT.legs } },
    },
  },
  {
    good: {
      exercise: 'Snatch balance',
      base: { arms: [-10, 175, 45, 30] },
      dip: { legs: DIP.legs },
      turn: { ...FULL_SQUAT, arms: WIDE_LOCKOUT },
      stand: { arms: WIDE_LOCKOUT },
      steps: JERK_STEPS,
    },
    misses: { ...JERK_MISSES, minDepthHipBelowKnee: { turn: HALF_SQUAT } },
    attempt: { turn: { arms: STALLED_PRESS }, stand: { arms: [-10, 175, 45, 30] } },
  },
  {
    good: {
      exercise: 'Wall push-up',
      start: { trunk: 12, legs: [-12, -12], arms: [82, 84] },
      turn: { trunk: 24, legs: [-24, -24], arms: [5, 130, 30, -15] },
    },
    misses: {
      fullDepthRequired: { turn: { arms: [50, 114] } },
      hipsSag: { start: { trunk: -4, legs: [-22, -22] }, turn: { trunk: 8, legs: [-34, -34] } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { trunk: 15, legs: [-15, -15], arms: [56, 108] } },
  },
];

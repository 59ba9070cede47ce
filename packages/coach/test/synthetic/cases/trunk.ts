import type { Limb, Pose } from '../kinematics';
import type { MovementCases } from '../script';
import { ARMS_UP, RUSHED, SEATED_LEGS, SUPINE, createContinuousTiming } from './shared';

const KNEES_BENT_SUPINE: Pose = { trunk: -90, legs: [135, 42], arms: [110, 230, 10, -35] };
const TABLETOP: Limb = [178, 90];
const ARMS_TO_BAR: Limb = [180, 180, 10, 10];

export const TRUNK_CASES: MovementCases[] = [
  {
    good: {
      exercise: 'Sit-up',
      anchor: 'Hip',
      base: KNEES_BENT_SUPINE,
      turn: { trunk: -8, arms: [28, 148, 10, -35] },
    },
    misses: {
      uprightRequired: { turn: { trunk: -47 } },
      shouldersDownRequired: { start: { trunk: -55 } },
      legsSwing: { turn: { legs: [140, 95] } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { trunk: -62, arms: [82, 202, 10, -35] } },
    variants: {
      'GHD sit-up': { base: { legs: [92, 70] }, start: { trunk: -118 } },
      'Decline sit-up': { base: { legs: [122, 30] }, start: { trunk: -115 }, turn: { trunk: -15 } },
    },
  },
  {
    good: { exercise: 'Crunch', anchor: 'Hip', base: KNEES_BENT_SUPINE, turn: { trunk: -66, neck: 20 } },
    misses: { legsSwing: { turn: { legs: [140, 95] } }, fastLowering: RUSHED },
    attempt: { turn: { trunk: -86, neck: 30 } },
    variants: { 'Tabletop crunch': { base: { legs: TABLETOP } } },
  },
  {
    good: {
      exercise: 'Cable crunch',
      anchor: 'Knee',
      base: { legs: [18, -90] },
      start: { trunk: 35, arms: [55, 195] },
      turn: { trunk: 95, neck: 20, arms: [-10, 130] },
    },
    misses: {
      fullCurlRequired: { turn: { trunk: 53 } },
      hipsTravel: { start: { legs: [0, -90] }, turn: { legs: [62, -90] } },
      fastLowering: RUSHED,
    },
    attempt: null,
    variants: {
      'Machine crunch': {
        anchor: 'Hip',
        base: { legs: SEATED_LEGS },
        start: { trunk: -5 },
        turn: { trunk: 38 },
      },
    },
  },
  {
    good: {
      exercise: 'Lying leg raise',
      anchor: 'Hip',
      base: SUPINE,
      start: { legs: [94, 93] },
      turn: { legs: [175, 170] },
    },
    misses: {
      legHeightRequired: { turn: { legs: [132, 130] } },
      kneesBend: { start: { legs: [110, 65] }, turn: { legs: [180, 100] } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { legs: [120, 118] } },
    variants: { 'Alternating leg raise': { alternates: true, turn: { leftLeg: [94, 93] } } },
  },
  {
    good: {
      exercise: 'Hanging leg raise',
      anchor: 'Wrist',
      base: { arms: ARMS_TO_BAR },
      turn: { trunk: -14, legs: [98, 94] },
    },
    misses: {
      legHeightRequired: { turn: { legs: [61, 58] } },
      hipsTravel: { start: { trunk: 18, arms: [165, 165] }, turn: { trunk: -32, arms: [190, 190] } },
      kneesBend: { turn: { legs: [105, 10] } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { trunk: -6, legs: [44, 42] } },
    variants: {
      'Hanging knee raise': { turn: { legs: [105, 0] } },
      'Knees-to-elbows': { turn: { trunk: -60, legs: [185, 60], arms: [150, 175] } },
      'Captain’s chair knee raise': {
        anchor: 'Hip',
        base: { arms: [0, 90] },
        turn: { trunk: -4, legs: [100, 0] },
      },
    },
  },
  {
    good: {
      exercise: 'Toes-to-bar',
      anchor: 'Wrist',
      ...createContinuousTiming(0.8),
      start: { trunk: 12, legs: [-22, -35], arms: [192, 192] },
      turn: { trunk: -68, legs: [192, 192], arms: [152, 154] },
    },
    misses: {
      feetToBarRequired: { turn: { trunk: -52, legs: [150, 105] } },
      feetBehindRequired: { start: { trunk: -5, legs: [25, 20], arms: ARMS_TO_BAR } },
      armsBend: { turn: { arms: [105, 195] } },
      passiveShoulders: { turn: { trunk: -18, legs: [172, 185], arms: [120, 185] } },
    },
    attempt: { turn: { trunk: -25, legs: [95, 70], arms: [170, 170] } },
    variants: {
      'Strict toes-to-bar': {
        ...createContinuousTiming(1.4),
        start: { trunk: 0, legs: [0, 0], arms: ARMS_TO_BAR },
      },
    },
  },
  {
    good: {
      exercise: 'Reverse crunch',
      anchor: 'Shoulder',
      base: SUPINE,
      start: { legs: [150, 65] },
      turn: { trunk: -110, neck: 20, legs: [238, 140] },
    },
    unsupportedViews: ['front'],
    misses: {
      kneesToChestRequired: { start: { legs: [125, 55] }, turn: { trunk: -90, legs: [174, 85] } },
      fastLowering: RUSHED,
    },
    attempt: { start: { legs: [135, 60] }, turn: { trunk: -90, neck: 0, legs: [164, 75] } },
    variants: {
      'Seated knee tuck': {
        anchor: 'Hip',
        base: { arms: [-15, 10] },
        start: { trunk: -52, legs: [102, 92] },
        turn: { trunk: -30, legs: [158, 60] },
      },
    },
  },
  {
    good: {
      exercise: 'V-up',
      anchor: 'Hip',
      start: { ...SUPINE, arms: [265, 265] },
      turn: { trunk: -38, legs: [152, 150], arms: [120, 120] },
    },
    misses: {
      legHeightRequired: { turn: { legs: [116, 114] } },
      shouldersUpRequired: { turn: { trunk: -86, legs: [170, 168] } },
      kneesBend: { turn: { legs: [158, 75] } },
      shortStretch: { start: { trunk: -64, legs: [118, 116] }, turn: { trunk: -28, legs: [160, 158] } },
    },
    attempt: { turn: { trunk: -66, legs: [106, 105], arms: [205, 205] } },
    variants: {
      'Tuck-up': { turn: { legs: [160, 65] } },
      'Alternating V-up': { alternates: true, turn: { trunk: -48, leftLeg: [90, 90] } },
    },
  },
  {
    good: {
      exercise: 'Russian twist',
      anchor: 'Hip',
      alternates: true,
      ...createContinuousTiming(0.5),
      base: { trunk: -38, legs: [132, 70] },
      start: { arms: [45, 115, 0, -38] },
      turn: { twist: 60, arms: [48, 85, 0, -38] },
    },
    misses: {
      leanBackRequired: {
        base: { trunk: 0 },
        start: { arms: [15, 90, 0, -38] },
        turn: { arms: [10, 45, 0, -38] },
      },
      legsSwing: { turn: { legs: [145, 112] } },
    },
    attempt: null,
  },
  {
    good: {
      exercise: 'Cable woodchop',
      view: 'front',
      base: { legs: [8, -6, 14, 12] },
      start: { twist: -45, arms: [125, 130, -15, -15] },
      turn: { trunk: 18, twist: 45, arms: [20, 25, -15, -15] },
    },
    misses: {
      fullArcRequired: { start: { arms: [88, 90, -15, -15] }, turn: { trunk: 0, arms: [58, 60, -15, -15] } },
      chestDrops: { view: 'side', turn: { trunk: 68 } },
      fastLowering: RUSHED,
    },
    attempt: null,
  },
  {
    good: { exercise: 'Dumbbell side bend', view: 'front', turn: { sideLean: 26 } },
    unsupportedViews: ['side'],
    misses: { fullBendRequired: { turn: { sideLean: 10 } }, fastLowering: RUSHED },
    attempt: { turn: { sideLean: 7 } },
  },
  {
    good: {
      exercise: 'Ab wheel rollout',
      anchor: 'Knee',
      start: { trunk: 72, legs: [-5, -95], arms: [5, 5] },
      turn: { trunk: 84, legs: [-70, -100], arms: [65, 66] },
    },
    unsupportedViews: ['front'],
    misses: {
      fullReachRequired: { turn: { trunk: 82, legs: [-34, -95], arms: [45, 46] } },
      hipsSag: { turn: { trunk: 56, legs: [-84, -100], arms: [58, 60] } },
      armsBend: { start: { arms: [-20, 35] }, turn: { arms: [20, 95] } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { trunk: 76, legs: [-20, -95], arms: [30, 30] } },
  },
  {
    good: {
      exercise: 'Superman',
      anchor: 'Hip',
      start: { trunk: 90, legs: [-90, -90], arms: [90, 90] },
      turn: { trunk: 74, neck: -10, legs: [-103, -106], arms: [108, 108] },
    },
    unsupportedViews: ['front'],
    misses: {
      shouldersUpRequired: { turn: { trunk: 90, neck: 5, legs: [-108, -112] } },
      kneesBend: { turn: { legs: [-98, -170] } },
      fastLowering: RUSHED,
    },
    attempt: { turn: { legs: [-90, -90] } },
  },
  {
    good: {
      exercise: 'Dead bug',
      anchor: 'Hip',
      alternates: true,
      base: { trunk: -90, legs: TABLETOP, leftLeg: TABLETOP, arms: ARMS_UP },
      turn: { legs: [100, 95], leftArm: [260, 260] },
    },
    misses: {
      fullReachRequired: {
        base: { leftLeg: [195, 100] },
        start: { legs: [195, 100] },
        turn: { legs: [145, 135] },
      },
      kneesBend: { turn: { legs: [118, 45] } },
      fastLowering: RUSHED,
    },
    attempt: null,
  },
  {
    good: {
      exercise: 'Bicycle crunch',
      anchor: 'Hip',
      alternates: true,
      ...createContinuousTiming(0.45),
      base: { trunk: -70, neck: 15, arms: [200, 320, 50, -50] },
      start: { legs: [155, 90] },
      turn: { twist: 25, legs: [108, 102], leftLeg: [200, 85] },
    },
    misses: {
      fullReachRequired: { turn: { legs: [146, 135], leftLeg: [215, 95] }, start: { legs: [178, 110] } },
      shouldersDown: { base: { trunk: -92, neck: 0 } },
      kneesBend: { turn: { legs: [122, 50] } },
    },
    attempt: null,
  },
];

import type { Limb, Pose } from '../kinematics';
import type { RepScript, Step } from '../script';
import { DEADLIFT_SETUP, FRONT_RACK, FULL_SQUAT, HALF_SQUAT, QUARTER_SQUAT } from './shared';

export const AT_KNEE: Pose = { trunk: 56, legs: [36, -3], arms: [-12, -12] };
export const EXTENDED: Pose = { trunk: -8, legs: [0, -3], arms: [12, 12], shrug: 0.06, up: 0.1 };
export const HOLDING_BAR: Pose = { trunk: 0, legs: [0, 0], arms: [10, 10] };
export const POWER_CATCH: Pose = { trunk: 14, legs: [48, -28, 14, -4] };
/** Reached with the elbows and hands passing out to the sides. */
const SNATCH_LOCKOUT: Limb = [2, 2, 150, 150];

export const FLOOR_PULL: Step[] = [
  ['knee', 0.5],
  ['extension', 0.3],
];
export const HANG_PULL: Step[] = [
  ['knee', 0.7],
  ['extension', 0.3],
];
export const RECEIVE: Step[] = [
  ['outbound', 0.15],
  ['turn', 0.35],
  ['turn', 0.2],
  ['stand', 0.9],
  ['stand', 0.5],
];
export const LOWER: Step[] = [
  ['inbound', 0.3],
  ['end', 0.3],
  ['start', 0.7],
];
const MISSED_LIFT: Step[] = [
  ['outbound', 0.15],
  ['turn', 0.35],
  ['turn', 0.4],
  ['end', 0.4],
  ['start', 0.8],
];

export const CLEAN: RepScript = {
  start: DEADLIFT_SETUP,
  knee: AT_KNEE,
  extension: EXTENDED,
  outbound: { legs: [20, -15], arms: [-40, 70, 55, -25] },
  turn: { ...FULL_SQUAT, trunk: 20, arms: FRONT_RACK },
  stand: { arms: FRONT_RACK },
  inbound: { arms: [-20, 100, 25, -5] },
  end: HOLDING_BAR,
  steps: [...FLOOR_PULL, ...RECEIVE, ...LOWER],
};
export const SNATCH: RepScript = {
  ...CLEAN,
  outbound: { legs: [20, -15], arms: [-10, 25, 80, 15] },
  turn: { ...FULL_SQUAT, arms: SNATCH_LOCKOUT },
  stand: { arms: SNATCH_LOCKOUT },
  inbound: { arms: [0, 40, 70, 30] },
};
export const FROM_HANG: RepScript = { start: HOLDING_BAR, steps: [...HANG_PULL, ...RECEIVE, ...LOWER] };

export const HIPS_SHOOT_UP: RepScript = {
  start: { trunk: 50, legs: [85, -25] },
  knee: { trunk: 82, legs: [26, 0] },
};
const EARLY_ARM_BEND: RepScript = {
  start: { arms: [-35, 25] },
  knee: { arms: [-50, 25] },
  extension: { arms: [-25, 50] },
};
const PULL_FAULTS: Record<string, RepScript> = {
  earlyArmBend: EARLY_ARM_BEND,
  incompleteExtension: {
    extension: { trunk: 28, legs: [25, -12], arms: [-8, -8] },
    outbound: { trunk: 25, legs: [35, -18] },
    turn: { trunk: 30 },
  },
  jumpsForward: { outbound: { forward: 0.3 }, turn: { forward: 0.5 }, stand: { forward: 0.5 } },
  barDrifts: { extension: { arms: [70, 70], trunk: 0 } },
};
export const CLEAN_FAULTS: Record<string, RepScript> = {
  ...PULL_FAULTS,
  elbowsDrop: { turn: { arms: [15, 185] }, stand: { arms: [15, 185] } },
};
export const SNATCH_MISSES: Record<string, RepScript> = {
  ...PULL_FAULTS,
  lockoutRequired: {
    view: 'front',
    turn: { arms: [0, 0, 118, 172] },
    stand: { arms: [0, 0, 118, 172] },
    outbound: { arms: [0, 0, 60, 140] },
    inbound: { arms: [0, 0, 60, 140] },
  },
  loadForward: { turn: { arms: [-30, -30, 150, 150] }, stand: { arms: [-30, -30, 150, 150] } },
};
export const SOFT_CATCH: RepScript = {
  view: 'front',
  turn: { arms: [0, 0, 112, 178] },
  finish: { arms: [0, 0, 112, 178] },
  steps: [
    ...FLOOR_PULL,
    ['outbound', 0.15],
    ['turn', 0.35],
    ['finish', 0.9],
    ['stand', 0.5],
    ['stand', 0.3],
    ...LOWER,
  ],
};
export const CROUCHED_FINISH: RepScript = {
  stand: QUARTER_SQUAT,
  inbound: QUARTER_SQUAT,
  end: QUARTER_SQUAT,
};
export const REBEND: RepScript = { outbound: HALF_SQUAT, turn: HALF_SQUAT };

export function createMissedLift(pullSteps: Step[]): RepScript {
  return { end: { ...FULL_SQUAT, arms: [25, 25] }, steps: [...pullSteps, ...MISSED_LIFT] };
}

/** The bar stalls at the chest and comes down again. */
export function createStalledTurnover(pullSteps: Step[], arms: Limb): RepScript {
  return {
    turn: { arms },
    steps: [...pullSteps, ['turn', 0.4], ['turn', 0.2], ['end', 0.5], ['start', 0.7]],
  };
}

export const MUSCLE_CLEAN: RepScript = {
  ...CLEAN,
  outbound: { arms: CLEAN.outbound.arms },
  turn: CLEAN.stand,
};
export const MUSCLE_SNATCH: RepScript = {
  ...SNATCH,
  outbound: { arms: SNATCH.outbound.arms },
  turn: SNATCH.stand,
};
export const BAR_AT_RIBS: Limb = [-40, 60, 50, -25];
export const BAR_AT_CHIN: Limb = [0, 70, 100, 30];
export const PULL: RepScript = {
  start: DEADLIFT_SETUP,
  knee: AT_KNEE,
  extension: EXTENDED,
  turn: EXTENDED,
  steps: [...FLOOR_PULL, ['turn', 0.25], ['extension', 0.25], ['start', 0.9]],
};
export const PULL_FROM_HANG: RepScript = {
  start: HOLDING_BAR,
  steps: [...HANG_PULL, ['turn', 0.25], ['start', 0.5]],
};
export const PULL_MISSES: Record<string, RepScript> = {
  lockoutRequired: { extension: { trunk: 24, legs: [14, -6] }, turn: { trunk: 24, legs: [14, -6] } },
  earlyArmBend: EARLY_ARM_BEND,
  leanBack: { extension: { trunk: -36 }, turn: { trunk: -36 } },
  barDrifts: { extension: { arms: [55, 55] } },
};

import type { Limb, Pose } from '../kinematics';
import type { RepScript, Step } from '../script';

export const BACK_RACK: Limb = [-25, 165, 35, 15];
export const FRONT_RACK: Limb = [75, 240, 10, 5];
export const PRESS_RACK: Limb = [20, 182, 15, 5];
/** Reached from `PRESS_RACK` with the elbows passing out to the sides. */
export const PRESS_LOCKOUT: Limb = [0, 180, 172, 4];
export const SOFT_PRESS_LOCKOUT: Limb = [142, 200, 15, -5];
export const FORWARD_PRESS_LOCKOUT: Limb = [-30, 150, 172, 4];
export const ARMS_UP: Limb = [180, 180, 10, 8];
export const ARMS_FORWARD: Limb = [88, 90, 0, 0];
export const ARMS_DOWN: Limb = [0, 0];

export const SEATED_LEGS: Limb = [88, 0, 12, 0];
export const SOFT_KNEES: Limb = [25, -17];

export const FULL_SQUAT: Pose = { trunk: 30, legs: [102, -32, 18, -8] };
export const HALF_SQUAT: Pose = { trunk: 24, legs: [63, -27, 14, -4] };
export const QUARTER_SQUAT: Pose = { trunk: 14, legs: [36, -19, 10, 0] };
export const CAVED_SQUAT: Pose = { legs: [102, -32, -6, 17] };
export const DEADLIFT_SETUP: Pose = { trunk: 65, legs: [68, -16], arms: [-8, -8] };
export const HINGE: Pose = { trunk: 72, legs: [24, 0] };
export const ON_BENCH: Pose = { trunk: -90, legs: [82, -10, 18, 0] };
export const SUPINE: Pose = { trunk: -90, legs: [90, 90], arms: [88, 88] };
export const HIGH_PLANK: Pose = { trunk: 68, legs: [-68, -68], arms: [0, 0, 8, 8] };
export const CHEST_ON_FLOOR: Pose = { trunk: 86, legs: [-86, -86], arms: [-108, -5, 28, -15] };

export const HOLD_STEPS: Step[] = [['start', 3]];

/** Out and back with no pause, each in `durationSec`. */
export function createContinuousTiming(durationSec: number): RepScript {
  return {
    steps: [
      ['turn', durationSec],
      ['start', durationSec],
    ],
    restSec: 0,
  };
}

/** Close to free fall, in both directions. */
export const RUSHED: RepScript = {
  steps: [
    ['turn', 0.2],
    ['turn', 0.05],
    ['start', 0.2],
  ],
};
export const PAUSED: RepScript = {
  steps: [
    ['turn', 1],
    ['turn', 1.5],
    ['start', 1],
  ],
};
/** The rep finishes in `end`, where the athlete rests. */
export const TO_END: RepScript = {
  steps: [
    ['turn', 1],
    ['turn', 0.2],
    ['end', 1],
    ['end', 1.4],
    ['start', 0.4],
  ],
};
export const VIA_OUTBOUND: RepScript = {
  steps: [
    ['outbound', 0.6],
    ['turn', 0.6],
    ['turn', 0.2],
    ['start', 1.1],
  ],
};
export const VIA_INBOUND: RepScript = {
  steps: [
    ['turn', 1],
    ['turn', 0.2],
    ['inbound', 0.6],
    ['start', 0.7],
  ],
};
export const TRUNK_ROCKS: RepScript = { start: { trunk: 18 }, turn: { trunk: -12 } };

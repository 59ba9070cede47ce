import type { MovementCases } from '../script';
import { ARM_CASES } from './arms';
import { CHEST_PRESS_CASES } from './chest-presses';
import { CONDITIONING_CASES } from './conditioning';
import { FULL_BODY_CASES } from './full-body';
import { HINGE_CASES } from './hinges';
import { HOLD_CASES } from './holds';
import { JUMP_CASES } from './jumps';
import { LEG_CASES } from './legs';
import { OLYMPIC_LIFT_CASES } from './olympic-lifts';
import { OVERHEAD_PRESS_CASES } from './overhead-presses';
import { PULL_CASES } from './pulls';
import { SHOULDER_CASES } from './shoulders';
import { SQUAT_CASES } from './squats';
import { TRUNK_CASES } from './trunk';

export const MOVEMENT_CASES: MovementCases[] = [
  ...ARM_CASES,
  ...SHOULDER_CASES,
  ...CONDITIONING_CASES,
  ...FULL_BODY_CASES,
  ...JUMP_CASES,
  ...HINGE_CASES,
  ...HOLD_CASES,
  ...LEG_CASES,
  ...OLYMPIC_LIFT_CASES,
  ...CHEST_PRESS_CASES,
  ...OVERHEAD_PRESS_CASES,
  ...PULL_CASES,
  ...SQUAT_CASES,
  ...TRUNK_CASES,
];

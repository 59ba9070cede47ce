import type { Movement } from '../movement';
import { CURL } from './arms/curl';
import { PUSHDOWN, TRICEPS_KICKBACK } from './arms/pushdown';
import { LYING_TRICEPS_EXTENSION, OVERHEAD_TRICEPS_EXTENSION } from './arms/triceps-extension';
import { JUMP_ROPE } from './cyclic/jump-rope';
import { JUMPING_JACK } from './cyclic/jumping-jack';
import { BOX_JUMP } from './functional/box-jump';
import { BURPEE } from './functional/burpee';
import { THRUSTER, WALL_BALL } from './functional/thruster';
import { BACK_EXTENSION } from './hinge/back-extension';
import { BRIDGE } from './hinge/bridge';
import { DEADLIFT } from './hinge/deadlift';
import { GOOD_MORNING, ROMANIAN_DEADLIFT, SINGLE_LEG_DEADLIFT } from './hinge/romanian-deadlift';
import { SWING } from './hinge/swing';
import { PLANK } from './holds/plank';
import { WALL_SIT } from './holds/wall-sit';
import { CLEAN_AND_JERK } from './olympic/clean-and-jerk';
import { CLEAN, HANG_CLEAN, MUSCLE_CLEAN } from './olympic/clean';
import { HANG_SNATCH, MUSCLE_SNATCH, SNATCH } from './olympic/snatch';
import { BENCH_PRESS } from './press/bench-press';
import { DIP } from './press/dip';
import { HANDSTAND_PUSH_UP } from './press/handstand-push-up';
import { OVERHEAD_PRESS } from './press/overhead-press';
import { JERK, PUSH_PRESS } from './press/push-press';
import { PUSH_UP } from './press/push-up';
import { BENT_OVER_ROW } from './pull/bent-over-row';
import { PULL_UP } from './pull/pull-up';
import { LUNGE } from './squat/lunge';
import { PARTIAL_SQUAT } from './squat/partial-squat';
import { SINGLE_LEG_SQUAT } from './squat/single-leg-squat';
import { SIT_TO_STAND } from './squat/sit-to-stand';
import { LATERAL_LUNGE, SPLIT_SQUAT } from './squat/split-squat';
import { SQUAT } from './squat/squat';
import { STEP_UP } from './squat/step-up';
import { CRUNCH, SIT_UP } from './trunk/sit-up';

export const MOVEMENTS = {
  'back-extension': BACK_EXTENSION,
  'bench-press': BENCH_PRESS,
  'bent-over-row': BENT_OVER_ROW,
  'box-jump': BOX_JUMP,
  bridge: BRIDGE,
  burpee: BURPEE,
  clean: CLEAN,
  'clean-and-jerk': CLEAN_AND_JERK,
  crunch: CRUNCH,
  curl: CURL,
  deadlift: DEADLIFT,
  dip: DIP,
  'good-morning': GOOD_MORNING,
  'handstand-push-up': HANDSTAND_PUSH_UP,
  'hang-clean': HANG_CLEAN,
  'hang-snatch': HANG_SNATCH,
  jerk: JERK,
  'jumping-jack': JUMPING_JACK,
  'jump-rope': JUMP_ROPE,
  'lateral-lunge': LATERAL_LUNGE,
  lunge: LUNGE,
  'lying-triceps-extension': LYING_TRICEPS_EXTENSION,
  'muscle-clean': MUSCLE_CLEAN,
  'muscle-snatch': MUSCLE_SNATCH,
  'overhead-press': OVERHEAD_PRESS,
  'overhead-triceps-extension': OVERHEAD_TRICEPS_EXTENSION,
  'partial-squat': PARTIAL_SQUAT,
  plank: PLANK,
  'pull-up': PULL_UP,
  pushdown: PUSHDOWN,
  'push-press': PUSH_PRESS,
  'push-up': PUSH_UP,
  'romanian-deadlift': ROMANIAN_DEADLIFT,
  'single-leg-deadlift': SINGLE_LEG_DEADLIFT,
  'single-leg-squat': SINGLE_LEG_SQUAT,
  'sit-to-stand': SIT_TO_STAND,
  'sit-up': SIT_UP,
  snatch: SNATCH,
  'split-squat': SPLIT_SQUAT,
  squat: SQUAT,
  'step-up': STEP_UP,
  swing: SWING,
  thruster: THRUSTER,
  'triceps-kickback': TRICEPS_KICKBACK,
  'wall-ball': WALL_BALL,
  'wall-sit': WALL_SIT,
} satisfies Record<string, Movement>;
export type MovementId = keyof typeof MOVEMENTS;

export function isMovementId(id: string): id is MovementId {
  return Object.hasOwn(MOVEMENTS, id);
}

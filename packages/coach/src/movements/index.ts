import type { Movement } from '../movement';
import { CABLE_TRICEPS_EXTENSION } from './arms/cable-triceps-extension';
import { CURL } from './arms/curl';
import { PUSHDOWN, TRICEPS_KICKBACK } from './arms/pushdown';
import { LYING_TRICEPS_EXTENSION, OVERHEAD_TRICEPS_EXTENSION } from './arms/triceps-extension';
import { BATTLE_ROPE } from './cyclic/battle-rope';
import { CYCLING, ROWING, SKI_ERG } from './cyclic/ergometers';
import { JUMP_ROPE } from './cyclic/jump-rope';
import { JUMPING_JACK } from './cyclic/jumping-jack';
import { PLANK_JACK, SHOULDER_TAP } from './cyclic/plank-drills';
import { HIGH_KNEES, MOUNTAIN_CLIMBER, RUNNING } from './cyclic/running';
import { BOX_JUMP } from './functional/box-jump';
import { BURPEE } from './functional/burpee';
import { BALL_SLAM, DEVIL_PRESS } from './functional/floor-to-overhead';
import { GET_UP } from './functional/get-up';
import { INCHWORM, WALL_WALK } from './functional/hand-walks';
import { BROAD_JUMP, JUMP_SQUAT } from './functional/jump';
import { SQUAT_THRUST } from './functional/squat-thrust';
import { THRUSTER, WALL_BALL } from './functional/thruster';
import { BACK_EXTENSION } from './hinge/back-extension';
import { BRIDGE } from './hinge/bridge';
import { DEADLIFT } from './hinge/deadlift';
import { GOOD_MORNING, ROMANIAN_DEADLIFT, SINGLE_LEG_DEADLIFT } from './hinge/romanian-deadlift';
import { SINGLE_LEG_BRIDGE } from './hinge/single-leg-bridge';
import { SWING } from './hinge/swing';
import { DEAD_HANG, HANDSTAND_HOLD, L_SIT } from './holds/arm-holds';
import { CARRY, OVERHEAD_CARRY } from './holds/carry';
import { BEAR_CRAWL, SLED_PUSH } from './holds/crawl';
import { ARCH_HOLD, HOLLOW_HOLD, SIDE_PLANK } from './holds/floor-holds';
import { PLANK } from './holds/plank';
import { WALL_SIT } from './holds/wall-sit';
import { CALF_RAISE, SEATED_CALF_RAISE } from './legs/calf-raise';
import { GLUTE_KICKBACK, HIP_ABDUCTION, HIP_ADDUCTION } from './legs/hip-isolation';
import { LYING_LEG_CURL, NORDIC_CURL, SEATED_LEG_CURL, STANDING_LEG_CURL } from './legs/leg-curl';
import { LEG_EXTENSION } from './legs/leg-extension';
import { LEG_PRESS } from './legs/leg-press';
import { CLEAN_AND_JERK } from './olympic/clean-and-jerk';
import { CLEAN, HANG_CLEAN, MUSCLE_CLEAN } from './olympic/clean';
import { HANG_MUSCLE_CLEAN, HANG_MUSCLE_SNATCH, SNATCH_BALANCE } from './olympic/drills';
import { HANG_PULL, HIGH_PULL, OLYMPIC_PULL } from './olympic/pull';
import { HANG_SNATCH, MUSCLE_SNATCH, SNATCH } from './olympic/snatch';
import { BENCH_PRESS } from './press/bench-press';
import { CHEST_PRESS, LANDMINE_PRESS } from './press/chest-press';
import { DIP } from './press/dip';
import { HANDSTAND_PUSH_UP } from './press/handstand-push-up';
import { OVERHEAD_PRESS } from './press/overhead-press';
import { PARTIAL_BENCH_PRESS } from './press/partial-bench-press';
import { PIKE_PUSH_UP } from './press/pike-push-up';
import { JERK, PUSH_PRESS } from './press/push-press';
import { PUSH_UP } from './press/push-up';
import { WALL_PUSH_UP } from './press/wall-push-up';
import { BENT_OVER_ROW } from './pull/bent-over-row';
import { INVERTED_ROW } from './pull/inverted-row';
import { MUSCLE_UP } from './pull/muscle-up';
import { PULL_UP } from './pull/pull-up';
import { LAT_PULLDOWN, STRAIGHT_ARM_PULLDOWN } from './pull/pulldown';
import { FACE_PULL, SEATED_ROW } from './pull/seated-row';
import { LYING_FLY, PULLOVER } from './shoulders/lying-fly';
import { FRONT_RAISE, LATERAL_RAISE, REAR_DELT_FLY, UPRIGHT_ROW } from './shoulders/raise';
import { SHRUG } from './shoulders/shrug';
import { UPRIGHT_FLY, UPRIGHT_REVERSE_FLY } from './shoulders/upright-fly';
import { LUNGE } from './squat/lunge';
import { PARTIAL_SQUAT } from './squat/partial-squat';
import { SINGLE_LEG_SQUAT } from './squat/single-leg-squat';
import { SIT_TO_STAND } from './squat/sit-to-stand';
import { LATERAL_LUNGE, SPLIT_SQUAT } from './squat/split-squat';
import { SQUAT } from './squat/squat';
import { STEP_UP } from './squat/step-up';
import { BICYCLE_CRUNCH, DEAD_BUG, FLUTTER_KICK } from './trunk/alternating-legs';
import { AB_ROLLOUT, CABLE_CRUNCH } from './trunk/kneeling-core';
import { HANGING_LEG_RAISE, KNEE_TUCK, LYING_LEG_RAISE } from './trunk/leg-raise';
import { RUSSIAN_TWIST, SIDE_BEND, WOODCHOP } from './trunk/rotation';
import { CRUNCH, SIT_UP } from './trunk/sit-up';
import { SUPERMAN } from './trunk/superman';
import { TOES_TO_BAR } from './trunk/toes-to-bar';
import { V_UP } from './trunk/v-up';

export const MOVEMENTS = {
  'ab-rollout': AB_ROLLOUT,
  'arch-hold': ARCH_HOLD,
  'back-extension': BACK_EXTENSION,
  'ball-slam': BALL_SLAM,
  'battle-rope': BATTLE_ROPE,
  'bear-crawl': BEAR_CRAWL,
  'bench-press': BENCH_PRESS,
  'bent-over-row': BENT_OVER_ROW,
  'bicycle-crunch': BICYCLE_CRUNCH,
  'box-jump': BOX_JUMP,
  bridge: BRIDGE,
  'broad-jump': BROAD_JUMP,
  burpee: BURPEE,
  'cable-crunch': CABLE_CRUNCH,
  'cable-triceps-extension': CABLE_TRICEPS_EXTENSION,
  'calf-raise': CALF_RAISE,
  carry: CARRY,
  'chest-press': CHEST_PRESS,
  clean: CLEAN,
  'clean-and-jerk': CLEAN_AND_JERK,
  crunch: CRUNCH,
  curl: CURL,
  cycling: CYCLING,
  'dead-bug': DEAD_BUG,
  'dead-hang': DEAD_HANG,
  deadlift: DEADLIFT,
  'devil-press': DEVIL_PRESS,
  dip: DIP,
  'face-pull': FACE_PULL,
  'flutter-kick': FLUTTER_KICK,
  'front-raise': FRONT_RAISE,
  'get-up': GET_UP,
  'glute-kickback': GLUTE_KICKBACK,
  'good-morning': GOOD_MORNING,
  'handstand-hold': HANDSTAND_HOLD,
  'handstand-push-up': HANDSTAND_PUSH_UP,
  'hang-clean': HANG_CLEAN,
  'hang-muscle-clean': HANG_MUSCLE_CLEAN,
  'hang-muscle-snatch': HANG_MUSCLE_SNATCH,
  'hang-pull': HANG_PULL,
  'hang-snatch': HANG_SNATCH,
  'hanging-leg-raise': HANGING_LEG_RAISE,
  'high-knees': HIGH_KNEES,
  'high-pull': HIGH_PULL,
  'hip-abduction': HIP_ABDUCTION,
  'hip-adduction': HIP_ADDUCTION,
  'hollow-hold': HOLLOW_HOLD,
  inchworm: INCHWORM,
  'inverted-row': INVERTED_ROW,
  jerk: JERK,
  'jump-rope': JUMP_ROPE,
  'jump-squat': JUMP_SQUAT,
  'jumping-jack': JUMPING_JACK,
  'knee-tuck': KNEE_TUCK,
  'l-sit': L_SIT,
  'landmine-press': LANDMINE_PRESS,
  'lat-pulldown': LAT_PULLDOWN,
  'lateral-lunge': LATERAL_LUNGE,
  'lateral-raise': LATERAL_RAISE,
  'leg-extension': LEG_EXTENSION,
  'leg-press': LEG_PRESS,
  lunge: LUNGE,
  'lying-fly': LYING_FLY,
  'lying-leg-curl': LYING_LEG_CURL,
  'lying-leg-raise': LYING_LEG_RAISE,
  'lying-triceps-extension': LYING_TRICEPS_EXTENSION,
  'mountain-climber': MOUNTAIN_CLIMBER,
  'muscle-clean': MUSCLE_CLEAN,
  'muscle-snatch': MUSCLE_SNATCH,
  'muscle-up': MUSCLE_UP,
  'nordic-curl': NORDIC_CURL,
  'olympic-pull': OLYMPIC_PULL,
  'overhead-carry': OVERHEAD_CARRY,
  'overhead-press': OVERHEAD_PRESS,
  'overhead-triceps-extension': OVERHEAD_TRICEPS_EXTENSION,
  'partial-bench-press': PARTIAL_BENCH_PRESS,
  'partial-squat': PARTIAL_SQUAT,
  'pike-push-up': PIKE_PUSH_UP,
  plank: PLANK,
  'plank-jack': PLANK_JACK,
  'pull-up': PULL_UP,
  pullover: PULLOVER,
  'push-press': PUSH_PRESS,
  'push-up': PUSH_UP,
  pushdown: PUSHDOWN,
  'rear-delt-fly': REAR_DELT_FLY,
  'romanian-deadlift': ROMANIAN_DEADLIFT,
  rowing: ROWING,
  running: RUNNING,
  'russian-twist': RUSSIAN_TWIST,
  'seated-calf-raise': SEATED_CALF_RAISE,
  'seated-leg-curl': SEATED_LEG_CURL,
  'seated-row': SEATED_ROW,
  'shoulder-tap': SHOULDER_TAP,
  shrug: SHRUG,
  'side-bend': SIDE_BEND,
  'side-plank': SIDE_PLANK,
  'single-leg-bridge': SINGLE_LEG_BRIDGE,
  'single-leg-deadlift': SINGLE_LEG_DEADLIFT,
  'single-leg-squat': SINGLE_LEG_SQUAT,
  'sit-to-stand': SIT_TO_STAND,
  'sit-up': SIT_UP,
  'ski-erg': SKI_ERG,
  'sled-push': SLED_PUSH,
  snatch: SNATCH,
  'snatch-balance': SNATCH_BALANCE,
  'split-squat': SPLIT_SQUAT,
  squat: SQUAT,
  'squat-thrust': SQUAT_THRUST,
  'standing-leg-curl': STANDING_LEG_CURL,
  'step-up': STEP_UP,
  'straight-arm-pulldown': STRAIGHT_ARM_PULLDOWN,
  superman: SUPERMAN,
  swing: SWING,
  thruster: THRUSTER,
  'toes-to-bar': TOES_TO_BAR,
  'triceps-kickback': TRICEPS_KICKBACK,
  'upright-fly': UPRIGHT_FLY,
  'upright-reverse-fly': UPRIGHT_REVERSE_FLY,
  'upright-row': UPRIGHT_ROW,
  'v-up': V_UP,
  'wall-ball': WALL_BALL,
  'wall-push-up': WALL_PUSH_UP,
  'wall-sit': WALL_SIT,
  'wall-walk': WALL_WALK,
  woodchop: WOODCHOP,
} satisfies Record<string, Movement>;
export type MovementId = keyof typeof MOVEMENTS;

export function isMovementId(id: string): id is MovementId {
  return Object.hasOwn(MOVEMENTS, id);
}

import { DEADLIFT } from './deadlift';
import { OVERHEAD_PRESS } from './overhead-press';
import { PULL_UP } from './pull-up';
import { PUSH_UP } from './push-up';
import { AIR_SQUAT, BACK_SQUAT } from './squat';

/** By exercise id in the catalog. */
export const MOTIONS = {
  'air-squat': AIR_SQUAT,
  'back-squat': BACK_SQUAT,
  deadlift: DEADLIFT,
  'push-up': PUSH_UP,
  'pull-up': PULL_UP,
  'overhead-press': OVERHEAD_PRESS,
};

export type AthleteExercise = keyof typeof MOTIONS;

import type { ExerciseGroup } from '../exercise-entry';
import { ARMS } from './arms';
import { CHEST_PRESSES } from './chest-presses';
import { CONDITIONING } from './conditioning';
import { CORE } from './core';
import { FULL_BODY } from './full-body';
import { HINGES } from './hinges';
import { HOLDS } from './holds';
import { JUMPS } from './jumps';
import { LEGS } from './legs';
import { OLYMPIC_DRILLS } from './olympic-drills';
import { OLYMPIC_LIFTS } from './olympic-lifts';
import { OVERHEAD_PRESSES } from './overhead-presses';
import { ROWS } from './rows';
import { SHOULDERS } from './shoulders';
import { SINGLE_LEG } from './single-leg';
import { SQUATS } from './squats';
import { VERTICAL_PULLS } from './vertical-pulls';

/** Catalog order breaks ties in search, so the main lifts lead, and each group starts with its plain form. */
export const EXERCISE_GROUPS: ExerciseGroup[] = [
  ...SQUATS,
  ...HINGES,
  ...CHEST_PRESSES,
  ...OVERHEAD_PRESSES,
  ...VERTICAL_PULLS,
  ...ROWS,
  ...OLYMPIC_LIFTS,
  ...SINGLE_LEG,
  ...ARMS,
  ...CORE,
  ...HOLDS,
  ...FULL_BODY,
  ...JUMPS,
  ...CONDITIONING,
  ...LEGS,
  ...SHOULDERS,
  ...OLYMPIC_DRILLS,
];

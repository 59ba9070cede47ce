import type { Movement } from '../movement';
import { DEADLIFT } from './deadlift';
import { OVERHEAD_PRESS } from './overhead-press';
import { PULL_UP } from './pull-up';
import { PUSH_UP } from './push-up';
import { SQUAT } from './squat';

export const MOVEMENTS = {
  squat: SQUAT,
  deadlift: DEADLIFT,
  'push-up': PUSH_UP,
  'pull-up': PULL_UP,
  'overhead-press': OVERHEAD_PRESS,
} satisfies Record<string, Movement>;
export type MovementId = keyof typeof MOVEMENTS;

export function isMovementId(id: string): id is MovementId {
  return Object.hasOwn(MOVEMENTS, id);
}

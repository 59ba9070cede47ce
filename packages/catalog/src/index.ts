import type { Exercise } from '@formcoach/contract';
import { expandGroup } from './exercise-entry';
import { EXERCISE_GROUPS } from './exercises';
import { getNameKey } from './search-normalization';

export const EXERCISES: Exercise[] = EXERCISE_GROUPS.flatMap(expandGroup);

const EXERCISES_BY_NAME_KEY = new Map(
  EXERCISES.flatMap((exercise) =>
    [exercise.id, exercise.name, ...exercise.aliases].map((name) => [getNameKey(name), exercise] as const),
  ),
);

/** Matches an id, name or alias, in any case or punctuation. */
export function findExercise(name: string): Exercise | undefined {
  return EXERCISES_BY_NAME_KEY.get(getNameKey(name));
}

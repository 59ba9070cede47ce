import type { Exercise } from '@formcoach/contract';
import { expandGroup } from './exercise-entry';
import { createExerciseLookup } from './exercise-lookup';
import { EXERCISE_GROUPS } from './exercises';

export const EXERCISES: Exercise[] = EXERCISE_GROUPS.flatMap(expandGroup);

/** Matches an id, name or alias, in any case, punctuation or word order. Unlike search, it never guesses. */
export const findExercise = createExerciseLookup(EXERCISES);

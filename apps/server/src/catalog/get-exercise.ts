import { findExercise } from '@formcoach/catalog';
import type { Exercise } from '@formcoach/contract';
import { ApiError } from '../http/api-error';

export function getExercise(exerciseId: string): Exercise {
  const exercise = findExercise(exerciseId);
  if (!exercise) throw new ApiError(422, 'unknown_exercise', 'This exercise is not in the catalog.');
  return exercise;
}

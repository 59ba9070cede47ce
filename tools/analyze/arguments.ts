import { statSync } from 'node:fs';
import { EXERCISES, findExercise } from '@formcoach/catalog';
import { createExerciseSearch } from '@formcoach/catalog/search';
import type { Exercise } from '@formcoach/contract';
import { resolveUserPath } from '../support/user-path';

const MAX_SUGGESTION_COUNT = 5;

/** An invalid command-line argument. `message` is user-facing. */
export class ArgumentError extends Error {
  readonly code: 'file_not_found' | 'unknown_exercise';

  constructor(code: ArgumentError['code'], message: string) {
    super(message);
    this.name = 'ArgumentError';
    this.code = code;
  }
}

export function parseVideoPath(argument: string): string {
  const videoPath = resolveUserPath(argument);
  if (!statSync(videoPath, { throwIfNoEntry: false })?.isFile()) {
    throw new ArgumentError('file_not_found', `There is no file at ${videoPath}.`);
  }
  return videoPath;
}

export function parseExercise(name: string): Exercise {
  const exercise = findExercise(name);
  if (exercise) return exercise;
  const suggestions = createExerciseSearch(EXERCISES)(name).slice(0, MAX_SUGGESTION_COUNT);
  const hint =
    suggestions.length > 0
      ? `Did you mean: ${suggestions.map((suggestion) => suggestion.name).join(', ')}?`
      : 'Run "npm run exercises" to list the catalog.';
  throw new ArgumentError('unknown_exercise', `No exercise is called "${name}". ${hint}`);
}

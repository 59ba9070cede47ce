import {
  exerciseCategorySchema,
  type Exercise,
  type ExerciseCategory,
  type Session,
} from '@formcoach/contract';
import type { ListEntry } from '../../ui';
import { capitalize, formatCount } from '../../ui/format';

const MAX_RECENT_EXERCISE_COUNT = 5;

function createSection(title: string, exercises: Exercise[]): ListEntry<Exercise>[] {
  if (exercises.length === 0) return [];
  return [
    { kind: 'heading', key: title, title, detail: formatCount(exercises.length, 'exercise') },
    ...exercises.map((item) => ({ kind: 'item' as const, key: `${title}/${item.id}`, item })),
  ];
}

function filterByCategory(exercises: Exercise[], category: ExerciseCategory | null): Exercise[] {
  return category ? exercises.filter((exercise) => exercise.category === category) : exercises;
}

export function sortByName(exercises: Exercise[]): Exercise[] {
  // localeCompare is a call into Java for each comparison on Android, and the names are English.
  return [...exercises].sort((left, right) => (left.name.toLowerCase() < right.name.toLowerCase() ? -1 : 1));
}

/** `sessions` is sorted newest first. */
export function getRecentExercises(exercises: Exercise[], sessions: Session[]): Exercise[] {
  const exerciseIds = [...new Set(sessions.map((session) => session.exerciseId))];
  return exerciseIds
    .slice(0, MAX_RECENT_EXERCISE_COUNT)
    .flatMap((exerciseId) => exercises.find(({ id }) => id === exerciseId) ?? []);
}

/** Lists the recent exercises, then one section for each category. */
export function getBrowseEntries(
  exercises: Exercise[],
  recentExercises: Exercise[],
  category: ExerciseCategory | null,
): ListEntry<Exercise>[] {
  const categories = category ? [category] : exerciseCategorySchema.options;
  return [
    ...createSection('Recent', filterByCategory(recentExercises, category)),
    ...categories.flatMap((name) => createSection(capitalize(name), filterByCategory(exercises, name))),
  ];
}

/** Matches outside `category` follow in a section of their own, so that a forgotten filter hides nothing. */
export function getSearchEntries(
  matches: Exercise[],
  category: ExerciseCategory | null,
): ListEntry<Exercise>[] {
  if (!category) return createSection('Results', matches);
  const otherMatches = matches.filter((exercise) => exercise.category !== category);
  return [
    ...createSection(capitalize(category), filterByCategory(matches, category)),
    ...createSection('Other categories', otherMatches),
  ];
}

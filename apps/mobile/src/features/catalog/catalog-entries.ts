import {
  exerciseCategorySchema,
  type Exercise,
  type ExerciseCategory,
  type Session,
} from '@formcoach/contract';
import type { ListEntry } from '../../ui';
import { capitalizeText, formatCount } from '../../ui/format';

const MAX_RECENT_EXERCISE_COUNT = 5;

export const MAIN_EXERCISE_IDS = [
  'air-squat',
  'back-squat',
  'deadlift',
  'bench-press',
  'overhead-press',
  'pull-up',
  'push-up',
  'power-clean',
  'clean-and-jerk',
  'snatch',
  'thruster',
  'burpee',
];

export function createSection(title: string, exercises: Exercise[]): ListEntry<Exercise>[] {
  if (exercises.length === 0) return [];
  return [
    { kind: 'heading', key: title, title, detail: formatCount(exercises.length, 'exercise') },
    ...exercises.map((item) => ({ kind: 'item' as const, key: `${title}/${item.id}`, item })),
  ];
}

function filterByCategory(exercises: Exercise[], category: ExerciseCategory | null): Exercise[] {
  return category ? exercises.filter((exercise) => exercise.category === category) : exercises;
}

function findExercises(exercises: Exercise[], exerciseIds: string[]): Exercise[] {
  return exerciseIds.flatMap((exerciseId) => exercises.find(({ id }) => id === exerciseId) ?? []);
}

export function sortByName(exercises: Exercise[]): Exercise[] {
  // localeCompare is a call into Java for each comparison on Android, and the names are English.
  return [...exercises].sort((left, right) => (left.name.toLowerCase() < right.name.toLowerCase() ? -1 : 1));
}

/** `sessions` is sorted newest first. */
export function getRecentExercises(exercises: Exercise[], sessions: Session[]): Exercise[] {
  const exerciseIds = [...new Set(sessions.map((session) => session.exerciseId))];
  return findExercises(exercises, exerciseIds.slice(0, MAX_RECENT_EXERCISE_COUNT));
}

/** Lists the recent exercises, the other main ones, then one section for each category. */
export function getBrowseEntries(
  exercises: Exercise[],
  recentExercises: Exercise[],
  category: ExerciseCategory | null,
): ListEntry<Exercise>[] {
  const categories = category ? [category] : exerciseCategorySchema.options;
  const mainExercises = findExercises(exercises, MAIN_EXERCISE_IDS).filter(
    (exercise) => !recentExercises.includes(exercise),
  );
  return [
    ...createSection('Recent', filterByCategory(recentExercises, category)),
    ...createSection('Essentials', filterByCategory(mainExercises, category)),
    ...categories.flatMap((name) => createSection(capitalizeText(name), filterByCategory(exercises, name))),
  ];
}

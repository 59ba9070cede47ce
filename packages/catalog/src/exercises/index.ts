import type { ExerciseGroup } from '../exercise-entry';

export const EXERCISE_GROUPS: ExerciseGroup[] = [
  {
    movement: 'squat',
    category: 'strength',
    exercises: [
      { name: 'Air squat', equipment: 'bodyweight', category: 'functional', aliases: ['Squat'] },
      { name: 'Back squat', equipment: 'barbell' },
    ],
  },
  { movement: 'deadlift', category: 'strength', exercises: [{ name: 'Deadlift', equipment: 'barbell' }] },
  { movement: 'push-up', category: 'gymnastics', exercises: [{ name: 'Push-up', equipment: 'bodyweight' }] },
  { movement: 'pull-up', category: 'gymnastics', exercises: [{ name: 'Pull-up', equipment: 'bodyweight' }] },
  {
    movement: 'overhead-press',
    category: 'strength',
    exercises: [{ name: 'Overhead press', equipment: 'barbell' }],
  },
];

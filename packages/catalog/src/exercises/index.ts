import type { ExerciseGroup } from '../exercise-entry';

export const EXERCISE_GROUPS: ExerciseGroup[] = [
  {
    movement: 'squat',
    category: 'strength',
    exercises: [
      { name: 'Air squat', equipment: 'bodyweight' },
      { name: 'Back squat', equipment: 'barbell' },
      { name: 'Front squat', equipment: 'barbell' },
      { name: 'Goblet squat', equipment: 'kettlebell' },
    ],
  },
  { movement: 'curl', category: 'strength', exercises: [{ name: 'Barbell curl', equipment: 'barbell' }] },
  {
    movement: 'bench-press',
    category: 'strength',
    exercises: [
      { name: 'Bench press', equipment: 'barbell' },
      { name: 'Incline bench press', equipment: 'barbell' },
      { name: 'Incline dumbbell press', equipment: 'dumbbell' },
    ],
  },
  { movement: 'box-jump', category: 'strength', exercises: [{ name: 'Box jump', equipment: 'other' }] },
  {
    movement: 'split-squat',
    category: 'strength',
    exercises: [{ name: 'Bulgarian split squat', equipment: 'dumbbell' }],
  },
  { movement: 'burpee', category: 'strength', exercises: [{ name: 'Burpee', equipment: 'bodyweight' }] },
  {
    movement: 'pull-up',
    category: 'strength',
    exercises: [
      { name: 'Pull-up', equipment: 'bodyweight' },
      { name: 'Chin-up', equipment: 'bodyweight' },
      { name: 'Kipping pull-up', equipment: 'bodyweight' },
    ],
  },
  {
    movement: 'clean',
    category: 'weightlifting',
    exercises: [
      { name: 'Clean', equipment: 'barbell' },
      { name: 'Power clean', equipment: 'barbell' },
    ],
  },
  {
    movement: 'clean-and-jerk',
    category: 'weightlifting',
    exercises: [{ name: 'Clean and jerk', equipment: 'barbell' }],
  },
  { movement: 'crunch', category: 'strength', exercises: [{ name: 'Crunch', equipment: 'bodyweight' }] },
  { movement: 'deadlift', category: 'strength', exercises: [{ name: 'Deadlift', equipment: 'barbell' }] },
  { movement: 'dip', category: 'strength', exercises: [{ name: 'Dip', equipment: 'bodyweight' }] },
  {
    movement: 'bent-over-row',
    category: 'strength',
    exercises: [{ name: 'Dumbbell row', equipment: 'dumbbell' }],
  },
  {
    movement: 'overhead-press',
    category: 'strength',
    exercises: [
      { name: 'Overhead press', equipment: 'barbell' },
      { name: 'Dumbbell shoulder press', equipment: 'dumbbell' },
    ],
  },
  {
    movement: 'lying-triceps-extension',
    category: 'strength',
    exercises: [{ name: 'Dumbbell skull crusher', equipment: 'dumbbell' }],
  },
  {
    movement: 'thruster',
    category: 'strength',
    exercises: [{ name: 'Dumbbell thruster', equipment: 'dumbbell' }],
  },
  {
    movement: 'lunge',
    category: 'strength',
    exercises: [
      { name: 'Forward lunge', equipment: 'bodyweight' },
      { name: 'Reverse lunge', equipment: 'bodyweight' },
      { name: 'Walking lunge', equipment: 'bodyweight' },
    ],
  },
  {
    movement: 'back-extension',
    category: 'strength',
    exercises: [{ name: 'GHD hip extension', equipment: 'machine' }],
  },
  {
    movement: 'bridge',
    category: 'strength',
    exercises: [{ name: 'Glute bridge', equipment: 'bodyweight' }],
  },
  {
    movement: 'good-morning',
    category: 'strength',
    exercises: [{ name: 'Good morning', equipment: 'barbell' }],
  },
  {
    movement: 'handstand-push-up',
    category: 'strength',
    exercises: [{ name: 'Handstand push-up', equipment: 'bodyweight' }],
  },
  {
    movement: 'hang-clean',
    category: 'weightlifting',
    exercises: [{ name: 'Hang clean', equipment: 'barbell' }],
  },
  { movement: 'jump-rope', category: 'strength', exercises: [{ name: 'Jump rope', equipment: 'other' }] },
  {
    movement: 'jumping-jack',
    category: 'strength',
    exercises: [{ name: 'Jumping jack', equipment: 'bodyweight' }],
  },
  {
    movement: 'swing',
    category: 'strength',
    exercises: [{ name: 'Kettlebell swing', equipment: 'kettlebell' }],
  },
  {
    movement: 'muscle-snatch',
    category: 'weightlifting',
    exercises: [{ name: 'Muscle snatch', equipment: 'barbell' }],
  },
  { movement: 'plank', category: 'strength', exercises: [{ name: 'Plank', equipment: 'bodyweight' }] },
  {
    movement: 'snatch',
    category: 'weightlifting',
    exercises: [
      { name: 'Snatch', equipment: 'barbell' },
      { name: 'Power snatch', equipment: 'barbell' },
    ],
  },
  { movement: 'push-press', category: 'strength', exercises: [{ name: 'Push press', equipment: 'barbell' }] },
  { movement: 'push-up', category: 'strength', exercises: [{ name: 'Push-up', equipment: 'bodyweight' }] },
  {
    movement: 'romanian-deadlift',
    category: 'strength',
    exercises: [{ name: 'Romanian deadlift', equipment: 'barbell' }],
  },
  {
    movement: 'sit-to-stand',
    category: 'strength',
    exercises: [{ name: 'Sit-to-stand', equipment: 'bodyweight' }],
  },
  { movement: 'sit-up', category: 'strength', exercises: [{ name: 'Sit-up', equipment: 'bodyweight' }] },
  { movement: 'jerk', category: 'weightlifting', exercises: [{ name: 'Split jerk', equipment: 'barbell' }] },
  { movement: 'step-up', category: 'strength', exercises: [{ name: 'Step-up', equipment: 'bodyweight' }] },
  {
    movement: 'pushdown',
    category: 'strength',
    exercises: [{ name: 'Triceps pushdown', equipment: 'cable' }],
  },
  { movement: 'wall-sit', category: 'strength', exercises: [{ name: 'Wall sit', equipment: 'bodyweight' }] },
];

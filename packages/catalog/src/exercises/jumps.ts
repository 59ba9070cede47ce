import type { ExerciseGroup } from '../exercise-entry';

export const JUMPS: ExerciseGroup[] = [
  {
    movement: 'box-jump',
    category: 'functional',
    equipment: 'other',
    exercises: [
      { name: 'Box jump', aliases: ['BJ', 'box jump step-down'] },
      {
        name: 'Box jump-over',
        aliases: ['BJO'],
        standards: { lockoutRequired: false, deepLanding: false, weakHipDrive: false },
      },
      { name: 'Rebounding box jump' },
      { name: 'High box jump', aliases: ['max-height box jump'], standards: { deepLanding: false } },
      { name: 'Seated box jump' },
      { name: 'Lateral box jump' },
      { name: 'Weighted box jump', aliases: ['dumbbell box jump'], equipment: 'dumbbell' },
    ],
  },
  {
    movement: 'jump-squat',
    category: 'functional',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Jump squat', aliases: ['squat jump', 'jumping squat'] },
      { name: 'Dumbbell jump squat', aliases: ['weighted jump squat'], equipment: 'dumbbell' },
      {
        name: 'Barbell jump squat',
        equipment: 'barbell',
        category: 'strength',
        standards: { targetDepthRequired: false },
      },
      {
        name: 'Trap bar jump',
        equipment: 'barbell',
        category: 'strength',
        standards: { targetDepthRequired: false },
      },
      {
        name: 'Vertical jump',
        aliases: ['countermovement jump', 'CMJ'],
        standards: { targetDepthRequired: false, chestDrops: false },
      },
      {
        name: 'Tuck jump',
        aliases: ['knee tuck jump'],
        category: 'conditioning',
        standards: { targetDepthRequired: false, hipExtensionRequired: false, kneesUpRequired: true },
      },
    ],
  },
  {
    movement: 'broad-jump',
    category: 'functional',
    equipment: 'bodyweight',
    exercises: [{ name: 'Broad jump', aliases: ['standing long jump'] }],
  },
];

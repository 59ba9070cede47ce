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
];

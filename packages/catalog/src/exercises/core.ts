import type { ExerciseGroup } from '../exercise-entry';
import { EXPLOSIVE } from './variants';

export const CORE: ExerciseGroup[] = [
  {
    movement: 'sit-up',
    category: 'gymnastics',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Sit-up', aliases: ['full sit-up'] },
      { name: 'AbMat sit-up', aliases: ['butterfly sit-up'], standards: EXPLOSIVE },
      { name: 'Anchored sit-up', aliases: ['military sit-up'] },
      { name: 'Straight-leg sit-up', aliases: ['roll-up'] },
      { name: 'Weighted sit-up', equipment: 'other', category: 'strength' },
      { name: 'Decline sit-up', aliases: ['incline sit-up'], category: 'strength' },
      { name: 'Medicine ball sit-up', equipment: 'other', category: 'functional', standards: EXPLOSIVE },
      { name: 'GHD sit-up', equipment: 'machine', standards: { ...EXPLOSIVE, legsSwing: false } },
    ],
  },
  {
    movement: 'crunch',
    category: 'strength',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Crunch', aliases: ['ab crunch', 'abdominal crunch', 'curl-up'] },
      { name: 'Weighted crunch', equipment: 'other' },
      { name: 'Decline crunch' },
      { name: 'Tabletop crunch', aliases: ['legs-up crunch'], standards: { legsSwing: false } },
      { name: 'Toe-touch crunch', aliases: ['toe touch', 'toe reach'], standards: { legsSwing: false } },
      {
        name: 'Oblique crunch',
        aliases: ['twisting crunch', 'cross-body crunch'],
        standards: { legsSwing: false },
      },
    ],
  },
];

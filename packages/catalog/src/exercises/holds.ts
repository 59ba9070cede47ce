import type { ExerciseGroup } from '../exercise-entry';

export const HOLDS: ExerciseGroup[] = [
  {
    movement: 'plank',
    category: 'gymnastics',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Plank', aliases: ['forearm plank', 'front plank', 'elbow plank', 'plank hold', 'low plank'] },
      { name: 'High plank', aliases: ['straight-arm plank', 'push-up hold'] },
      { name: 'Knee plank', aliases: ['kneeling plank', 'modified plank'] },
      { name: 'Weighted plank', equipment: 'other', category: 'strength' },
      { name: 'RKC plank', aliases: ['hardstyle plank'] },
      { name: 'Long-lever plank' },
      { name: 'Feet-elevated plank', aliases: ['decline plank'] },
      { name: 'Ring plank', aliases: ['suspension plank'], equipment: 'other' },
      { name: 'Stability ball plank', equipment: 'other' },
      { name: 'Reverse plank', standards: { headDrops: false } },
    ],
  },
  {
    movement: 'wall-sit',
    category: 'strength',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Wall sit', aliases: ['wall squat', 'wall squat hold'] },
      { name: 'Weighted wall sit', equipment: 'other' },
      { name: 'Squat hold', aliases: ['isometric squat'], standards: { chestDrops: 52 } },
      { name: 'Goblet squat hold', equipment: 'kettlebell', standards: { chestDrops: 45 } },
      { name: 'Horse stance', aliases: ['sumo squat hold'] },
    ],
  },
];

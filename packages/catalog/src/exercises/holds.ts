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
  {
    movement: 'side-plank',
    category: 'gymnastics',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Side plank', aliases: ['lateral plank', 'side bridge'] },
      { name: 'Straight-arm side plank', aliases: ['high side plank'] },
      { name: 'Kneeling side plank', aliases: ['modified side plank'] },
      { name: 'Copenhagen plank', category: 'strength', standards: { hipsPike: false } },
    ],
  },
  {
    movement: 'hollow-hold',
    category: 'gymnastics',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Hollow hold', aliases: ['hollow body hold', 'hollow body', 'dish hold'] },
      { name: 'Tuck hollow hold', standards: { kneesBend: false, legsTooHigh: false } },
      { name: 'V-sit hold', aliases: ['boat pose', 'boat hold'], standards: { legsTooHigh: false } },
    ],
  },
  {
    movement: 'arch-hold',
    category: 'gymnastics',
    equipment: 'bodyweight',
    exercises: [{ name: 'Arch hold', aliases: ['superman hold'] }],
  },
  {
    movement: 'l-sit',
    category: 'gymnastics',
    equipment: 'bodyweight',
    exercises: [
      { name: 'L-sit', aliases: ['L-sit hold', 'parallette L-sit'] },
      { name: 'Tuck L-sit', aliases: ['tuck sit'], standards: { kneesBend: false } },
      { name: 'Ring L-sit', equipment: 'other' },
      { name: 'Hanging L-sit', aliases: ['L-hang'] },
    ],
  },
  {
    movement: 'dead-hang',
    category: 'gymnastics',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Dead hang', aliases: ['bar hang', 'passive hang', 'hang'] },
      { name: 'Active hang', aliases: ['scapular hang'] },
      { name: 'Towel hang', equipment: 'other' },
      { name: 'Weighted dead hang', equipment: 'other' },
    ],
  },
  {
    movement: 'handstand-hold',
    category: 'gymnastics',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Handstand hold', aliases: ['handstand', 'wall handstand'] },
      { name: 'Freestanding handstand' },
      { name: 'Wall-facing handstand hold', aliases: ['chest-to-wall handstand'] },
    ],
  },
  {
    movement: 'carry',
    category: 'functional',
    equipment: 'dumbbell',
    exercises: [
      { name: 'Farmer’s carry', aliases: ['farmer’s walk', 'carry', 'loaded carry'] },
      { name: 'Kettlebell farmer’s carry', aliases: ['kettlebell farmer’s walk'], equipment: 'kettlebell' },
      {
        name: 'Suitcase carry',
        aliases: ['single-arm farmer’s carry'],
        equipment: 'kettlebell',
        bestView: 'front',
      },
      { name: 'Trap bar carry', equipment: 'barbell' },
      { name: 'Front rack carry', equipment: 'kettlebell' },
      { name: 'Goblet carry', equipment: 'kettlebell' },
      { name: 'Zercher carry', equipment: 'barbell' },
      {
        name: 'Sandbag carry',
        aliases: ['bear hug carry'],
        equipment: 'other',
        standards: { leanBack: -22 },
      },
      { name: 'Yoke carry', aliases: ['yoke walk'], equipment: 'other' },
    ],
  },
  {
    movement: 'overhead-carry',
    category: 'functional',
    equipment: 'dumbbell',
    exercises: [
      { name: 'Overhead carry', aliases: ['overhead walk'] },
      {
        name: 'Waiter’s carry',
        aliases: ['waiter’s walk', 'single-arm overhead carry'],
        equipment: 'kettlebell',
      },
      { name: 'Barbell overhead carry', equipment: 'barbell' },
    ],
  },
];

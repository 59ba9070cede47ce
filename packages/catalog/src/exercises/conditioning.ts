import type { ExerciseGroup } from '../exercise-entry';

export const CONDITIONING: ExerciseGroup[] = [
  {
    movement: 'jump-rope',
    category: 'conditioning',
    equipment: 'other',
    exercises: [
      {
        name: 'Jump rope',
        aliases: [
          'single-under',
          'skipping',
          'skipping rope',
          'rope skipping',
          'jumping rope',
          'skip rope',
          'SU',
        ],
      },
      { name: 'Double-under', aliases: ['DU', 'dubs'] },
      { name: 'Triple-under', standards: { kneesTuck: false } },
      { name: 'Crossover jump rope', aliases: ['crossover single-under'], standards: { armsWide: false } },
      { name: 'Boxer skip', aliases: ['boxer step'] },
      { name: 'Heavy rope jump', aliases: ['weighted jump rope'] },
      {
        name: 'Pogo jump',
        aliases: ['pogo hop', 'ankle hop'],
        equipment: 'bodyweight',
        standards: { armsWide: false },
      },
    ],
  },
  {
    movement: 'jumping-jack',
    category: 'conditioning',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Jumping jack', aliases: ['jack', 'star jump', 'side-straddle hop'] },
      { name: 'Step jack', aliases: ['low-impact jumping jack'], standards: { narrowFeet: false } },
    ],
  },
];

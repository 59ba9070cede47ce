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
  {
    movement: 'running',
    category: 'conditioning',
    equipment: 'bodyweight',
    exercises: [
      {
        name: 'Running',
        aliases: ['run', 'treadmill run', 'treadmill', 'treadmill running', 'jogging', 'jog'],
      },
      { name: 'Running in place', aliases: ['jogging in place', 'jog in place', 'running on the spot'] },
      { name: 'Butt kick', aliases: ['butt kicker', 'heel flick'] },
    ],
  },
  {
    movement: 'high-knees',
    category: 'conditioning',
    equipment: 'bodyweight',
    exercises: [
      { name: 'High knees', aliases: ['high knee run'] },
      { name: 'High-knee march', aliases: ['marching in place', 'A-march'] },
    ],
  },
  {
    movement: 'mountain-climber',
    category: 'conditioning',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Mountain climber' },
      { name: 'Cross-body mountain climber' },
      { name: 'Slider mountain climber', equipment: 'other' },
    ],
  },
  {
    movement: 'rowing',
    category: 'conditioning',
    equipment: 'machine',
    exercises: [
      {
        name: 'Rowing machine',
        aliases: [
          'rowing',
          'rower',
          'erg',
          'row erg',
          'indoor rowing',
          'ergometer',
          'Concept2',
          'calorie row',
        ],
      },
    ],
  },
  {
    movement: 'ski-erg',
    category: 'conditioning',
    equipment: 'machine',
    exercises: [{ name: 'Ski erg', aliases: ['ski', 'ski machine', 'ski ergometer'] }],
  },
  {
    movement: 'cycling',
    category: 'conditioning',
    equipment: 'machine',
    exercises: [
      {
        name: 'Stationary bike',
        aliases: ['bike', 'cycling', 'exercise bike', 'spin bike', 'spinning', 'indoor cycling'],
      },
      { name: 'Air bike', aliases: ['assault bike', 'echo bike', 'fan bike', 'Airdyne'] },
      { name: 'Bike erg' },
    ],
  },
  {
    movement: 'battle-rope',
    category: 'conditioning',
    equipment: 'other',
    exercises: [
      { name: 'Battle rope', aliases: ['battle rope wave', 'alternating wave', 'battling rope'] },
      { name: 'Battle rope double wave', aliases: ['double wave'] },
      { name: 'Battle rope slam', aliases: ['rope slam'], standards: { chestDrops: false } },
    ],
  },
  {
    movement: 'shoulder-tap',
    category: 'functional',
    equipment: 'bodyweight',
    exercises: [{ name: 'Plank shoulder tap', aliases: ['shoulder tap'] }],
  },
  {
    movement: 'plank-jack',
    category: 'conditioning',
    equipment: 'bodyweight',
    exercises: [{ name: 'Plank jack' }],
  },
];

import type { ExerciseGroup } from '../exercise-entry';

export const OLYMPIC_DRILLS: ExerciseGroup[] = [
  {
    movement: 'olympic-pull',
    category: 'weightlifting',
    equipment: 'barbell',
    exercises: [
      { name: 'Clean pull' },
      { name: 'Snatch pull' },
      { name: 'Deficit clean pull' },
      { name: 'Deficit snatch pull' },
      { name: 'Block clean pull', aliases: ['clean pull from blocks'] },
      { name: 'Block snatch pull', aliases: ['snatch pull from blocks'] },
    ],
  },
  {
    movement: 'hang-pull',
    category: 'weightlifting',
    equipment: 'barbell',
    exercises: [{ name: 'Hang clean pull', aliases: ['jump shrug'] }, { name: 'Hang snatch pull' }],
  },
  {
    movement: 'high-pull',
    category: 'weightlifting',
    equipment: 'barbell',
    exercises: [
      { name: 'Snatch high pull', aliases: ['snatch-grip high pull'] },
      { name: 'Clean high pull', aliases: ['high pull'], standards: { pullHeightRequired: -52 } },
      { name: 'Hang snatch high pull' },
      { name: 'Hang clean high pull', aliases: ['hang high pull'], standards: { pullHeightRequired: -52 } },
      {
        name: 'Sumo deadlift high pull',
        aliases: ['SDHP', 'SDLHP', 'sumo high pull'],
        category: 'functional',
      },
      {
        name: 'Kettlebell sumo deadlift high pull',
        aliases: ['kettlebell SDHP'],
        equipment: 'kettlebell',
        category: 'functional',
      },
      { name: 'Dumbbell high pull', equipment: 'dumbbell', category: 'functional' },
    ],
  },
  {
    movement: 'hang-muscle-snatch',
    category: 'weightlifting',
    equipment: 'barbell',
    exercises: [
      { name: 'Hang muscle snatch' },
      {
        name: 'Kettlebell snatch',
        aliases: ['single-arm kettlebell snatch'],
        equipment: 'kettlebell',
        category: 'functional',
        standards: { earlyArmBend: false, noRebendRequired: false },
      },
      {
        name: 'Double kettlebell snatch',
        equipment: 'kettlebell',
        category: 'functional',
        standards: { earlyArmBend: false, noRebendRequired: false },
      },
    ],
  },
  {
    movement: 'hang-muscle-clean',
    category: 'weightlifting',
    equipment: 'barbell',
    exercises: [{ name: 'Hang muscle clean' }],
  },
  {
    movement: 'snatch-balance',
    category: 'weightlifting',
    equipment: 'barbell',
    exercises: [{ name: 'Snatch balance' }, { name: 'Heaving snatch balance' }, { name: 'Drop snatch' }],
  },
];

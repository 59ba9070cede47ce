import type { Standards } from '@formcoach/contract';
import type { ExerciseGroup } from '../exercise-entry';

/** The rep ends by clearing an obstacle, with no need to stand tall. */
const OVER_OBSTACLE: Standards = { lockoutRequired: false, noReach: false };

export const FULL_BODY: ExerciseGroup[] = [
  {
    movement: 'thruster',
    category: 'functional',
    equipment: 'barbell',
    exercises: [
      { name: 'Thruster', aliases: ['squat to press', 'squat press'] },
      {
        name: 'Dumbbell thruster',
        aliases: ['dumbbell squat to press'],
        equipment: 'dumbbell',
        standards: { elbowsDrop: false },
      },
      {
        name: 'Single-arm dumbbell thruster',
        aliases: ['single-arm thruster'],
        equipment: 'dumbbell',
        standards: { elbowsDrop: false },
      },
      {
        name: 'Kettlebell thruster',
        aliases: ['double kettlebell thruster'],
        equipment: 'kettlebell',
        standards: { elbowsDrop: false },
      },
      { name: 'Medicine ball thruster', equipment: 'other', standards: { elbowsDrop: false } },
      { name: 'Sandbag thruster', equipment: 'other', standards: { elbowsDrop: false } },
      {
        name: 'Landmine thruster',
        aliases: ['landmine squat to press'],
        equipment: 'other',
        standards: { elbowsDrop: false, loadForward: false },
      },
      { name: 'Cluster', aliases: ['squat clean thruster'] },
    ],
  },
  {
    movement: 'wall-ball',
    category: 'functional',
    equipment: 'other',
    exercises: [{ name: 'Wall ball', aliases: ['wall ball shot', 'WB', 'WBS'] }],
  },
  {
    movement: 'burpee',
    category: 'conditioning',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Burpee', aliases: ['chest-to-floor burpee', 'push-up burpee'] },
      { name: 'Burpee to target', aliases: ['target burpee'] },
      { name: 'Step-back burpee', aliases: ['low-impact burpee'] },
      { name: 'Bar-facing burpee', aliases: ['BFB'], standards: OVER_OBSTACLE },
      {
        name: 'Lateral burpee over bar',
        aliases: ['burpee over bar', 'bar-over burpee', 'lateral burpee'],
        standards: OVER_OBSTACLE,
      },
      { name: 'Burpee over dumbbell', standards: OVER_OBSTACLE },
      { name: 'Burpee over rower', standards: OVER_OBSTACLE },
      { name: 'Burpee box jump-over', aliases: ['BBJO'], equipment: 'other', standards: OVER_OBSTACLE },
      { name: 'Burpee box jump', equipment: 'other', standards: OVER_OBSTACLE },
      { name: 'Burpee pull-up' },
      { name: 'Burpee broad jump', standards: OVER_OBSTACLE },
      { name: 'Burpee tuck jump', standards: { noReach: false } },
    ],
  },
  {
    movement: 'squat-thrust',
    category: 'conditioning',
    equipment: 'bodyweight',
    exercises: [{ name: 'Squat thrust', aliases: ['up-down', 'sprawl', 'no-push-up burpee'] }],
  },
  {
    movement: 'devil-press',
    category: 'functional',
    equipment: 'dumbbell',
    exercises: [{ name: 'Devil press' }],
  },
  {
    movement: 'ball-slam',
    category: 'functional',
    equipment: 'other',
    exercises: [{ name: 'Ball slam', aliases: ['medicine ball slam', 'slam ball', 'overhead slam'] }],
  },
  {
    movement: 'get-up',
    category: 'functional',
    equipment: 'kettlebell',
    exercises: [
      { name: 'Turkish get-up', aliases: ['TGU', 'get-up'] },
      { name: 'Dumbbell Turkish get-up', aliases: ['dumbbell get-up'], equipment: 'dumbbell' },
    ],
  },
  {
    movement: 'inchworm',
    category: 'functional',
    equipment: 'bodyweight',
    exercises: [{ name: 'Inchworm', aliases: ['walkout', 'plank walkout'] }],
  },
  {
    movement: 'bear-crawl',
    category: 'functional',
    equipment: 'bodyweight',
    exercises: [{ name: 'Bear crawl' }, { name: 'Bear plank', aliases: ['bear hold'] }],
  },
  {
    movement: 'sled-push',
    category: 'conditioning',
    equipment: 'other',
    exercises: [{ name: 'Sled push', aliases: ['prowler push', 'prowler'] }],
  },
];

import type { ExerciseGroup } from '../exercise-entry';
import { ONE_ARM } from './variants';

export const SHOULDERS: ExerciseGroup[] = [
  {
    movement: 'lateral-raise',
    category: 'strength',
    equipment: 'dumbbell',
    exercises: [
      {
        name: 'Lateral raise',
        aliases: [
          'side raise',
          'side lateral raise',
          'lat raise',
          'shoulder lateral raise',
          'side delt raise',
          'shoulder raise',
          'arm raise',
          'side lateral',
        ],
      },
      { name: 'Seated lateral raise' },
      { name: 'Single-arm lateral raise', standards: ONE_ARM },
      {
        name: 'Lean-away lateral raise',
        aliases: ['leaning lateral raise', 'Egyptian lateral raise'],
        standards: { ...ONE_ARM, armsTooHigh: false },
      },
      {
        name: 'Cable lateral raise',
        aliases: ['single-arm cable lateral raise', 'cable side raise'],
        equipment: 'cable',
        standards: ONE_ARM,
      },
      { name: 'Machine lateral raise', equipment: 'machine' },
      { name: 'Banded lateral raise', equipment: 'band' },
      { name: 'Scaption raise', aliases: ['scaption', 'full can'], standards: { armsTooHigh: false } },
      {
        name: 'Lu raise',
        aliases: ['overhead lateral raise'],
        category: 'weightlifting',
        standards: { armsTooHigh: false },
      },
      { name: 'Y raise', standards: { armsTooHigh: false } },
    ],
  },
  {
    movement: 'front-raise',
    category: 'strength',
    equipment: 'dumbbell',
    exercises: [
      { name: 'Front raise', aliases: ['front delt raise', 'shoulder front raise', 'frontal raise'] },
      { name: 'Alternating front raise', aliases: ['single-arm front raise'] },
      { name: 'Plate front raise', aliases: ['plate raise'], equipment: 'other' },
      { name: 'Barbell front raise', equipment: 'barbell' },
      { name: 'Cable front raise', equipment: 'cable' },
      { name: 'Banded front raise', equipment: 'band' },
    ],
  },
  {
    movement: 'rear-delt-fly',
    category: 'strength',
    equipment: 'dumbbell',
    exercises: [
      {
        name: 'Rear delt fly',
        aliases: [
          'reverse fly',
          'bent-over lateral raise',
          'rear delt raise',
          'bent-over reverse fly',
          'rear lateral raise',
          'bent-over fly',
        ],
      },
      { name: 'Seated rear delt fly', aliases: ['seated reverse fly', 'seated rear delt raise'] },
      {
        name: 'Chest-supported reverse fly',
        aliases: ['incline reverse fly', 'incline rear delt fly', 'T raise'],
        standards: { tooUpright: false },
      },
      {
        name: 'Bent-over cable fly',
        aliases: ['bent-over cable lateral raise'],
        equipment: 'cable',
        standards: ONE_ARM,
      },
    ],
  },
  {
    movement: 'upright-reverse-fly',
    category: 'strength',
    equipment: 'machine',
    exercises: [
      { name: 'Reverse pec deck', aliases: ['machine rear delt fly', 'machine reverse fly'] },
      { name: 'Cable reverse fly', aliases: ['cable rear delt fly'], equipment: 'cable' },
      { name: 'Band pull-apart', aliases: ['pull-apart'], equipment: 'band' },
    ],
  },
  {
    movement: 'face-pull',
    category: 'strength',
    equipment: 'cable',
    exercises: [
      { name: 'Face pull', aliases: ['rope face pull'] },
      { name: 'Seated face pull' },
      { name: 'Banded face pull', equipment: 'band' },
    ],
  },
  {
    movement: 'upright-row',
    category: 'strength',
    equipment: 'barbell',
    exercises: [
      { name: 'Upright row', aliases: ['EZ-bar upright row'] },
      { name: 'Dumbbell upright row', equipment: 'dumbbell' },
      { name: 'Cable upright row', equipment: 'cable' },
      { name: 'Kettlebell upright row', equipment: 'kettlebell' },
    ],
  },
  {
    movement: 'shrug',
    category: 'strength',
    equipment: 'dumbbell',
    exercises: [
      { name: 'Shrug', aliases: ['shoulder shrug'] },
      { name: 'Barbell shrug', equipment: 'barbell' },
      { name: 'Trap bar shrug', aliases: ['hex bar shrug'], equipment: 'barbell' },
      { name: 'Behind-the-back shrug', equipment: 'barbell' },
      { name: 'Smith machine shrug', aliases: ['machine shrug'], equipment: 'machine' },
      { name: 'Cable shrug', equipment: 'cable' },
    ],
  },
];

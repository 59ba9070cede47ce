import type { Standards } from '@formcoach/contract';
import type { ExerciseGroup } from '../exercise-entry';
import { EXPLOSIVE } from './variants';

/** A bench sets the back angle and takes the legs out. */
const CHEST_SUPPORTED: Standards = { tooUpright: false, legsDrive: false };
/** With a higher trunk, the elbows reach it at a lower elevation. */
const HIGH_TRUNK: Standards = { fullPullRequired: 48, tooUpright: false };

export const ROWS: ExerciseGroup[] = [
  {
    movement: 'bent-over-row',
    category: 'strength',
    equipment: 'barbell',
    exercises: [
      { name: 'Barbell row', aliases: ['row', 'bent-over row', 'BOR', 'bent row'] },
      { name: 'Dumbbell row', aliases: ['single-arm row', 'single-arm dumbbell row'], equipment: 'dumbbell' },
      { name: 'Bent-over dumbbell row', aliases: ['two-arm dumbbell row'], equipment: 'dumbbell' },
      { name: 'Pendlay row', aliases: ['dead-stop row'], standards: { ...EXPLOSIVE, tooUpright: 62 } },
      {
        name: 'Underhand barbell row',
        aliases: ['reverse-grip row', 'underhand row'],
        standards: HIGH_TRUNK,
      },
      { name: 'Yates row', standards: HIGH_TRUNK },
      { name: 'T-bar row', aliases: ['landmine row'], equipment: 'other', standards: HIGH_TRUNK },
      { name: 'Meadows row', standards: { unilateral: true } },
      {
        name: 'Kroc row',
        equipment: 'dumbbell',
        standards: { ...EXPLOSIVE, ...HIGH_TRUNK, trunkSwings: false, legsDrive: false },
      },
      {
        name: 'Kettlebell row',
        aliases: ['kettlebell bent-over row', 'single-arm kettlebell row'],
        equipment: 'kettlebell',
      },
      { name: 'Gorilla row', equipment: 'kettlebell', category: 'functional' },
      { name: 'Renegade row', aliases: ['plank row'], equipment: 'dumbbell', category: 'functional' },
      {
        name: 'Chest-supported row',
        aliases: ['incline dumbbell row', 'incline row'],
        equipment: 'dumbbell',
        standards: CHEST_SUPPORTED,
      },
      {
        name: 'Chest-supported T-bar row',
        equipment: 'machine',
        standards: { ...CHEST_SUPPORTED, ...HIGH_TRUNK },
      },
      { name: 'Seal row', aliases: ['bench pull', 'prone row'], standards: CHEST_SUPPORTED },
      { name: 'Smith machine row', equipment: 'machine' },
      { name: 'Trap bar row' },
      { name: 'Banded bent-over row', equipment: 'band' },
    ],
  },
  {
    movement: 'seated-row',
    category: 'strength',
    equipment: 'cable',
    exercises: [
      { name: 'Seated cable row', aliases: ['seated row', 'cable row', 'low row'] },
      { name: 'Wide-grip cable row', aliases: ['wide-grip seated row'] },
      { name: 'Close-grip cable row', aliases: ['V-bar row', 'close-grip seated row'] },
      { name: 'Single-arm cable row', aliases: ['single-arm seated row'] },
      { name: 'Standing cable row' },
      { name: 'Machine row', aliases: ['seated machine row', 'iso-lateral row'], equipment: 'machine' },
      { name: 'Banded row', aliases: ['seated banded row'], equipment: 'band' },
    ],
  },
  {
    movement: 'inverted-row',
    category: 'gymnastics',
    equipment: 'bodyweight',
    exercises: [
      {
        name: 'Inverted row',
        aliases: ['bodyweight row', 'Australian pull-up', 'body row', 'horizontal pull-up'],
      },
      { name: 'Ring row', equipment: 'other' },
      { name: 'Suspension row', aliases: ['TRX row'], equipment: 'other', category: 'functional' },
      { name: 'Feet-elevated inverted row' },
      { name: 'Feet-elevated ring row', equipment: 'other' },
      { name: 'Underhand inverted row', aliases: ['Australian chin-up'] },
      { name: 'Bent-knee inverted row' },
    ],
  },
];

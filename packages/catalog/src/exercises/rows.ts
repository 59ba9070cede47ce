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
];

import type { Standards } from '@formcoach/contract';
import type { ExerciseGroup } from '../exercise-entry';
import { EXPLOSIVE } from './variants';

const STRICT: Standards = { noKipRequired: true };
const KIPPING: Standards = { ...EXPLOSIVE, bodySwings: false, kneesKick: false };

export const VERTICAL_PULLS: ExerciseGroup[] = [
  {
    movement: 'pull-up',
    category: 'gymnastics',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Pull-up', aliases: ['overhand pull-up'] },
      { name: 'Chin-up', aliases: ['underhand pull-up', 'chin'] },
      { name: 'Strict pull-up', aliases: ['dead-hang pull-up'], standards: STRICT },
      { name: 'Strict chin-up', standards: STRICT },
      { name: 'Kipping pull-up', standards: KIPPING },
      { name: 'Butterfly pull-up', standards: KIPPING },
      {
        name: 'Chest-to-bar pull-up',
        aliases: ['C2B', 'CTB', 'chest-to-bar'],
        standards: { ...KIPPING, chestToBarRequired: true },
      },
      {
        name: 'Strict chest-to-bar pull-up',
        aliases: ['strict C2B', 'strict chest-to-bar'],
        standards: {
          ...STRICT,
          chestToBarRequired: true,
          bodySwings: false,
          kneesKick: false,
          fastLowering: false,
        },
      },
      {
        name: 'Butterfly chest-to-bar pull-up',
        aliases: ['butterfly C2B'],
        standards: { ...KIPPING, chestToBarRequired: true },
      },
      { name: 'Jumping pull-up', standards: KIPPING },
      { name: 'Weighted pull-up', equipment: 'other', category: 'strength', standards: STRICT },
      { name: 'Weighted chin-up', equipment: 'other', category: 'strength', standards: STRICT },
      { name: 'Wide-grip pull-up', aliases: ['wide pull-up'] },
      { name: 'Close-grip pull-up', aliases: ['narrow pull-up'] },
      { name: 'Neutral-grip pull-up', aliases: ['hammer-grip pull-up', 'parallel-grip pull-up'] },
      { name: 'Assisted pull-up', equipment: 'machine', category: 'strength' },
      { name: 'Assisted chin-up', equipment: 'machine', category: 'strength' },
      { name: 'Band-assisted pull-up', aliases: ['banded pull-up'], equipment: 'band' },
      { name: 'Ring pull-up', equipment: 'other' },
      { name: 'Towel pull-up', equipment: 'other' },
      { name: 'L-sit pull-up', aliases: ['L pull-up'] },
    ],
  },
];

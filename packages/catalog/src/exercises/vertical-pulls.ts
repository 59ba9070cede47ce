import type { Standards } from '@formcoach/contract';
import type { ExerciseGroup } from '../exercise-entry';
import { EXPLOSIVE, ONE_ARM } from './variants';

const STRICT: Standards = { noKipRequired: true };
const STRICT_PULL_UP: Standards = { ...STRICT, bodySwings: true, kneesKick: true };

export const VERTICAL_PULLS: ExerciseGroup[] = [
  {
    movement: 'pull-up',
    category: 'gymnastics',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Pull-up', aliases: ['overhand pull-up'] },
      { name: 'Chin-up', aliases: ['underhand pull-up', 'chin'] },
      { name: 'Strict pull-up', aliases: ['dead-hang pull-up'], standards: STRICT_PULL_UP },
      { name: 'Strict chin-up', standards: STRICT_PULL_UP },
      { name: 'Kipping pull-up', standards: EXPLOSIVE },
      { name: 'Butterfly pull-up', standards: EXPLOSIVE },
      {
        name: 'Chest-to-bar pull-up',
        aliases: ['C2B', 'CTB', 'chest-to-bar'],
        standards: { ...EXPLOSIVE, chestToBarRequired: true },
      },
      {
        name: 'Strict chest-to-bar pull-up',
        aliases: ['strict C2B', 'strict chest-to-bar'],
        standards: {
          ...STRICT,
          chestToBarRequired: true,
          fastLowering: false,
        },
      },
      {
        name: 'Butterfly chest-to-bar pull-up',
        aliases: ['butterfly C2B'],
        standards: { ...EXPLOSIVE, chestToBarRequired: true },
      },
      { name: 'Jumping pull-up', standards: EXPLOSIVE },
      {
        name: 'Negative pull-up',
        aliases: ['eccentric pull-up'],
        standards: { fullExtensionRequired: false, pullStalls: false, fastLowering: 1.5 },
      },
      { name: 'Weighted pull-up', equipment: 'other', category: 'strength', standards: STRICT_PULL_UP },
      { name: 'Weighted chin-up', equipment: 'other', category: 'strength', standards: STRICT_PULL_UP },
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
  {
    movement: 'lat-pulldown',
    category: 'strength',
    equipment: 'cable',
    exercises: [
      { name: 'Lat pulldown', aliases: ['pulldown', 'lateral pulldown', 'lat pull', 'front pulldown'] },
      { name: 'Wide-grip lat pulldown', aliases: ['wide-grip pulldown'] },
      { name: 'Close-grip lat pulldown', aliases: ['close-grip pulldown', 'V-bar pulldown'] },
      { name: 'Neutral-grip lat pulldown', aliases: ['neutral-grip pulldown'] },
      {
        name: 'Reverse-grip lat pulldown',
        aliases: ['underhand lat pulldown', 'reverse-grip pulldown', 'underhand pulldown'],
      },
      {
        name: 'Behind-the-neck pulldown',
        aliases: ['behind-the-neck lat pulldown'],
        standards: { fullPullRequired: 36 },
      },
      { name: 'Single-arm lat pulldown', aliases: ['single-arm pulldown'], standards: ONE_ARM },
      { name: 'Kneeling lat pulldown', aliases: ['half-kneeling pulldown'], standards: ONE_ARM },
      { name: 'Machine lat pulldown', aliases: ['machine pulldown'], equipment: 'machine' },
      { name: 'Banded lat pulldown', equipment: 'band' },
    ],
  },
  {
    movement: 'straight-arm-pulldown',
    category: 'strength',
    equipment: 'cable',
    exercises: [
      {
        name: 'Straight-arm pulldown',
        aliases: ['cable pullover', 'lat prayer', 'straight-arm lat pulldown', 'straight-arm pushdown'],
      },
      { name: 'Banded straight-arm pulldown', equipment: 'band' },
    ],
  },
  {
    movement: 'pullover',
    category: 'strength',
    equipment: 'dumbbell',
    exercises: [
      { name: 'Dumbbell pullover', aliases: ['pullover'] },
      { name: 'Barbell pullover', equipment: 'barbell' },
      { name: 'Bent-arm pullover', standards: { armsBend: false } },
    ],
  },
  {
    movement: 'muscle-up',
    category: 'gymnastics',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Bar muscle-up', aliases: ['muscle-up', 'BMU', 'MU'] },
      { name: 'Ring muscle-up', aliases: ['RMU'], equipment: 'other' },
      {
        name: 'Strict bar muscle-up',
        aliases: ['strict muscle-up'],
        standards: { ...STRICT, slowTurnover: false, lowHips: false },
      },
      {
        name: 'Strict ring muscle-up',
        equipment: 'other',
        standards: { noKipRequired: 70, slowTurnover: false, lowHips: false },
      },
      { name: 'Band-assisted muscle-up', aliases: ['banded muscle-up'], equipment: 'band' },
      { name: 'Jumping muscle-up', aliases: ['jumping bar muscle-up'], standards: { lowHips: false } },
    ],
  },
];

import type { Standards } from '@formcoach/contract';
import type { ExerciseGroup } from '../exercise-entry';
import { EXPLOSIVE, ONE_ARM, PAUSED } from './variants';

/** A machine fixes the path and keeps the hands level. */
const GUIDED: Standards = { forearmsTilt: false, unevenArms: false };
const ON_KNEES: Standards = { kneesDown: false };
/** With the hands raised, the chest arrives before the upper arms are level. */
const HANDS_RAISED: Standards = { fullDepthRequired: 58 };
/** Bending the hips is part of a dip with the feet supported. */
const FEET_SUPPORTED: Standards = { fullDepthRequired: 68, kipping: false };

export const CHEST_PRESSES: ExerciseGroup[] = [
  {
    movement: 'bench-press',
    category: 'strength',
    equipment: 'barbell',
    exercises: [
      { name: 'Bench press', aliases: ['bench', 'BP', 'flat bench', 'flat bench press'] },
      { name: 'Incline bench press', aliases: ['incline bench', 'incline press'] },
      {
        name: 'Decline bench press',
        aliases: ['decline bench', 'decline press'],
        standards: { fullDepthRequired: 58 },
      },
      { name: 'Close-grip bench press', aliases: ['CGBP', 'close-grip bench', 'narrow-grip bench press'] },
      { name: 'Wide-grip bench press', aliases: ['wide-grip bench'] },
      {
        name: 'Paused bench press',
        aliases: ['pause bench', 'paused bench', 'pause bench press', 'competition bench press'],
        standards: PAUSED,
      },
      { name: 'Touch-and-go bench press', aliases: ['TnG bench'] },
      { name: 'Tempo bench press', standards: { fastLowering: 1.5 } },
      { name: 'Speed bench press', aliases: ['speed bench', 'dynamic effort bench'], standards: EXPLOSIVE },
      { name: 'Reverse-grip bench press', aliases: ['underhand bench press'] },
      { name: 'Larsen press', aliases: ['feet-up bench press'], standards: { weightSinks: false } },
      { name: 'Swiss bar bench press', aliases: ['football bar bench press'] },
      { name: 'Bench press with chains', aliases: ['chain bench press'] },
      {
        name: 'Dumbbell bench press',
        aliases: ['dumbbell bench', 'dumbbell press', 'dumbbell chest press', 'flat dumbbell press'],
        equipment: 'dumbbell',
      },
      {
        name: 'Incline dumbbell press',
        aliases: ['incline dumbbell bench press', 'incline dumbbell chest press', 'incline chest press'],
        equipment: 'dumbbell',
      },
      {
        name: 'Decline dumbbell press',
        aliases: ['decline dumbbell bench press'],
        equipment: 'dumbbell',
        standards: { fullDepthRequired: 58 },
      },
      { name: 'Neutral-grip dumbbell press', aliases: ['hammer press'], equipment: 'dumbbell' },
      {
        name: 'Single-arm dumbbell bench press',
        aliases: ['single-arm bench press'],
        equipment: 'dumbbell',
        standards: ONE_ARM,
      },
      { name: 'Alternating dumbbell bench press', equipment: 'dumbbell', standards: ONE_ARM },
      {
        name: 'Dumbbell squeeze press',
        aliases: ['hex press', 'crush press'],
        equipment: 'dumbbell',
        standards: { forearmsTilt: false },
      },
      {
        name: 'Smith machine bench press',
        aliases: ['Smith bench'],
        equipment: 'machine',
        standards: GUIDED,
      },
      {
        name: 'Smith machine incline press',
        aliases: ['Smith machine incline bench press'],
        equipment: 'machine',
        standards: GUIDED,
      },
    ],
  },
  {
    movement: 'push-up',
    category: 'gymnastics',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Push-up', aliases: ['press-up', 'standard push-up', 'strict push-up'] },
      { name: 'Knee push-up', aliases: ['kneeling push-up', 'modified push-up'], standards: ON_KNEES },
      {
        name: 'Incline push-up',
        aliases: ['hands-elevated push-up', 'box push-up', 'bench push-up'],
        standards: HANDS_RAISED,
      },
      { name: 'Decline push-up', aliases: ['feet-elevated push-up'] },
      {
        name: 'Diamond push-up',
        aliases: ['triangle push-up'],
        standards: { fullDepthRequired: 72, elbowsFlare: false },
      },
      { name: 'Close-grip push-up', aliases: ['narrow push-up', 'triceps push-up'] },
      { name: 'Wide push-up', aliases: ['wide-grip push-up'] },
      { name: 'Hand-release push-up', aliases: ['HRPU'], category: 'functional' },
      { name: 'Deficit push-up' },
      { name: 'Parallette push-up', equipment: 'other' },
      { name: 'Ring push-up', equipment: 'other', standards: { fullDepthRequired: 72 } },
      { name: 'Suspension push-up', aliases: ['TRX push-up'], equipment: 'other', standards: HANDS_RAISED },
      { name: 'Weighted push-up', equipment: 'other', category: 'strength' },
      { name: 'Banded push-up', equipment: 'band', category: 'strength' },
      { name: 'Knuckle push-up' },
      {
        name: 'Medicine ball push-up',
        equipment: 'other',
        category: 'functional',
        standards: { fullDepthRequired: 68, elbowsFlare: false },
      },
      {
        name: 'Plyometric push-up',
        aliases: ['plyo push-up', 'explosive push-up', 'clap push-up'],
        category: 'functional',
      },
      { name: 'Pseudo planche push-up' },
    ],
  },
  {
    movement: 'dip',
    category: 'gymnastics',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Dip', aliases: ['triceps dip', 'bar dip', 'parallel bar dip', 'strict dip'] },
      { name: 'Chest dip', standards: { chestDrops: false, elbowsFlare: false } },
      { name: 'Weighted dip', equipment: 'other', category: 'strength' },
      { name: 'Assisted dip', equipment: 'machine', category: 'strength' },
      { name: 'Band-assisted dip', aliases: ['banded dip'], equipment: 'band' },
      { name: 'Ring dip', aliases: ['strict ring dip'], equipment: 'other' },
      {
        name: 'Kipping ring dip',
        aliases: ['kipping dip'],
        equipment: 'other',
        standards: { ...EXPLOSIVE, kipping: false },
      },
      { name: 'Straight bar dip', standards: { chestDrops: false, elbowsFlare: false, kipping: false } },
      {
        name: 'Bench dip',
        aliases: ['chair dip', 'box dip', 'triceps bench dip'],
        category: 'strength',
        standards: FEET_SUPPORTED,
      },
      { name: 'Feet-elevated bench dip', category: 'strength', standards: FEET_SUPPORTED },
    ],
  },
  {
    movement: 'partial-bench-press',
    category: 'strength',
    equipment: 'barbell',
    exercises: [
      { name: 'Floor press' },
      { name: 'Dumbbell floor press', equipment: 'dumbbell' },
      {
        name: 'Kettlebell floor press',
        aliases: ['single-arm floor press'],
        equipment: 'kettlebell',
        standards: ONE_ARM,
      },
      { name: 'Board press', standards: { targetDepthRequired: 74 } },
      { name: 'Pin press', aliases: ['pin bench press'], standards: { targetDepthRequired: 74 } },
      { name: 'Spoto press', standards: { ...PAUSED, targetDepthRequired: 62 } },
    ],
  },
  {
    movement: 'chest-press',
    category: 'strength',
    equipment: 'machine',
    exercises: [
      { name: 'Machine chest press', aliases: ['chest press', 'seated chest press'] },
      { name: 'Cable chest press', aliases: ['cable press', 'standing chest press'], equipment: 'cable' },
      {
        name: 'Single-arm cable press',
        aliases: ['single-arm cable chest press'],
        equipment: 'cable',
        standards: { shortStretch: false },
      },
      { name: 'Banded chest press', equipment: 'band' },
      { name: 'Svend press', aliases: ['plate press'], equipment: 'other' },
    ],
  },
  {
    movement: 'lying-fly',
    category: 'strength',
    equipment: 'dumbbell',
    exercises: [
      { name: 'Dumbbell fly', aliases: ['fly', 'chest fly', 'flat dumbbell fly'] },
      { name: 'Incline dumbbell fly', aliases: ['incline fly', 'incline chest fly'] },
      { name: 'Decline dumbbell fly', aliases: ['decline fly'] },
      { name: 'Floor fly' },
      { name: 'Lying cable fly', aliases: ['flat cable fly'], equipment: 'cable' },
      { name: 'Incline cable fly', equipment: 'cable' },
    ],
  },
  {
    movement: 'upright-fly',
    category: 'strength',
    equipment: 'cable',
    exercises: [
      {
        name: 'Cable fly',
        aliases: ['cable crossover', 'cable chest fly', 'crossover', 'standing chest fly'],
      },
      {
        name: 'Pec deck',
        aliases: [
          'machine fly',
          'chest fly machine',
          'pec fly',
          'pec deck fly',
          'butterfly machine',
          'seated chest fly',
        ],
        equipment: 'machine',
      },
      { name: 'High-to-low cable fly', aliases: ['high cable fly', 'high cable crossover'] },
      {
        name: 'Low-to-high cable fly',
        aliases: ['low cable fly', 'low cable crossover'],
        standards: { shortStretch: false },
      },
      { name: 'Banded chest fly', equipment: 'band' },
    ],
  },
  {
    movement: 'wall-push-up',
    category: 'functional',
    equipment: 'bodyweight',
    exercises: [{ name: 'Wall push-up' }],
  },
];

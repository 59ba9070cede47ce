import type { Standards } from '@formcoach/contract';
import type { ExerciseGroup } from '../exercise-entry';
import { ONE_ARM } from './variants';

/** A pad or bench holds the trunk, and the elbows are not at the sides. */
const SUPPORTED: Standards = { trunkSwings: false, elbowsDrift: false };

export const ARMS: ExerciseGroup[] = [
  {
    movement: 'curl',
    category: 'strength',
    equipment: 'dumbbell',
    exercises: [
      { name: 'Biceps curl', aliases: ['curl', 'dumbbell curl', 'arm curl'], standards: ONE_ARM },
      { name: 'Barbell curl', aliases: ['barbell biceps curl', 'straight bar curl'], equipment: 'barbell' },
      { name: 'Hammer curl', aliases: ['neutral-grip curl'], standards: ONE_ARM },
      {
        name: 'Alternating dumbbell curl',
        aliases: ['alternating curl', 'alternating biceps curl', 'single-arm curl', 'single-arm biceps curl'],
        standards: ONE_ARM,
      },
      { name: 'Alternating hammer curl', standards: ONE_ARM },
      {
        name: 'Cross-body hammer curl',
        aliases: ['pinwheel curl'],
        standards: { ...ONE_ARM, fullCurlRequired: 108 },
      },
      { name: 'EZ-bar curl', aliases: ['EZ curl', 'EZ-bar biceps curl'], equipment: 'barbell' },
      { name: 'Reverse curl', aliases: ['reverse-grip curl', 'overhand curl'], equipment: 'barbell' },
      { name: 'Strict curl', aliases: ['wall curl'], equipment: 'barbell' },
      { name: 'Drag curl', equipment: 'barbell', standards: { fullCurlRequired: 88, elbowsDrift: false } },
      { name: 'Zottman curl', standards: ONE_ARM },
      {
        name: 'Seated dumbbell curl',
        aliases: ['seated curl', 'seated biceps curl'],
        standards: { ...ONE_ARM, trunkSwings: false },
      },
      {
        name: 'Incline dumbbell curl',
        aliases: ['incline curl', 'incline biceps curl'],
        standards: { ...ONE_ARM, trunkSwings: false },
      },
      { name: 'Concentration curl', standards: { ...ONE_ARM, ...SUPPORTED, fullCurlRequired: 108 } },
      {
        name: 'Preacher curl',
        aliases: ['Scott curl', 'EZ-bar preacher curl'],
        equipment: 'barbell',
        standards: SUPPORTED,
      },
      {
        name: 'Dumbbell preacher curl',
        aliases: ['single-arm preacher curl'],
        standards: { ...ONE_ARM, ...SUPPORTED },
      },
      {
        name: 'Machine preacher curl',
        aliases: ['machine curl', 'machine biceps curl'],
        equipment: 'machine',
        standards: SUPPORTED,
      },
      { name: 'Spider curl', standards: { ...SUPPORTED, fullCurlRequired: 108 } },
      { name: 'Cable curl', aliases: ['cable biceps curl'], equipment: 'cable' },
      { name: 'Rope hammer curl', aliases: ['cable hammer curl', 'rope curl'], equipment: 'cable' },
      {
        name: 'Bayesian curl',
        aliases: ['behind-the-back cable curl'],
        equipment: 'cable',
        standards: { ...ONE_ARM, fullCurlRequired: 95 },
      },
      { name: 'Banded curl', aliases: ['banded biceps curl'], equipment: 'band' },
      { name: 'Kettlebell curl', equipment: 'kettlebell' },
    ],
  },
  {
    movement: 'pushdown',
    category: 'strength',
    equipment: 'cable',
    exercises: [
      {
        name: 'Triceps pushdown',
        aliases: [
          'pushdown',
          'pressdown',
          'triceps pressdown',
          'cable triceps extension',
          'triceps pulldown',
        ],
      },
      { name: 'Rope pushdown', aliases: ['rope triceps pushdown', 'rope triceps extension'] },
      { name: 'Straight bar pushdown', aliases: ['bar pushdown'] },
      { name: 'V-bar pushdown' },
      { name: 'Reverse-grip pushdown', aliases: ['underhand pushdown'] },
      { name: 'Single-arm pushdown', aliases: ['single-arm triceps pushdown'] },
      { name: 'Banded pushdown', aliases: ['banded triceps pushdown'], equipment: 'band' },
      {
        name: 'Machine dip',
        aliases: ['seated dip'],
        equipment: 'machine',
        standards: { elbowsDrift: false },
      },
    ],
  },
  {
    movement: 'lying-triceps-extension',
    category: 'strength',
    equipment: 'barbell',
    exercises: [
      { name: 'Skull crusher', aliases: ['lying triceps extension', 'EZ-bar skull crusher', 'nose breaker'] },
      {
        name: 'Dumbbell skull crusher',
        aliases: ['dumbbell lying triceps extension'],
        equipment: 'dumbbell',
      },
      { name: 'Incline skull crusher', aliases: ['incline triceps extension'] },
      { name: 'Decline skull crusher', aliases: ['decline triceps extension'] },
      { name: 'Cable skull crusher', aliases: ['cable lying triceps extension'], equipment: 'cable' },
      { name: 'Floor skull crusher', aliases: ['dead-stop skull crusher'] },
      { name: 'Rolling triceps extension', equipment: 'dumbbell', standards: { elbowsDrift: false } },
      { name: 'Tate press', equipment: 'dumbbell', standards: { elbowsDrift: false } },
      { name: 'JM press', standards: { fullDepthRequired: 115, elbowsDrift: false } },
    ],
  },
  {
    movement: 'overhead-triceps-extension',
    category: 'strength',
    equipment: 'dumbbell',
    exercises: [
      { name: 'Overhead triceps extension', aliases: ['triceps extension', 'overhead extension'] },
      {
        name: 'Seated overhead triceps extension',
        aliases: ['seated triceps extension', 'seated triceps press'],
        standards: { leanBack: -28 },
      },
      { name: 'Single-arm overhead triceps extension', aliases: ['single-arm triceps extension'] },
      {
        name: 'French press',
        aliases: ['EZ-bar overhead extension', 'barbell overhead triceps extension'],
        equipment: 'barbell',
      },
    ],
  },
  {
    movement: 'cable-triceps-extension',
    category: 'strength',
    equipment: 'cable',
    exercises: [
      { name: 'Cable overhead triceps extension', aliases: ['rope overhead extension'] },
      { name: 'Banded overhead triceps extension', equipment: 'band' },
    ],
  },
  {
    movement: 'triceps-kickback',
    category: 'strength',
    equipment: 'dumbbell',
    exercises: [
      { name: 'Triceps kickback', aliases: ['kickback'] },
      { name: 'Cable triceps kickback', equipment: 'cable' },
    ],
  },
];

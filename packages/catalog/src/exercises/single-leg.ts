import type { Standards } from '@formcoach/contract';
import type { ExerciseGroup } from '../exercise-entry';
import { EXPLOSIVE } from './variants';

/** A forward lean is a style of these, chosen to load the hips. */
const LEAN_ALLOWED: Standards = { chestDrops: 55 };
/** The back foot stays off the floor. */
const NO_STEP: Standards = { chestDrops: 65, shortStep: false, sideLean: false };

export const SINGLE_LEG: ExerciseGroup[] = [
  {
    movement: 'lunge',
    category: 'strength',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Forward lunge', aliases: ['lunge', 'front lunge', 'alternating lunge'] },
      { name: 'Reverse lunge', aliases: ['backward lunge', 'back lunge', 'step-back lunge', 'rear lunge'] },
      { name: 'Walking lunge', aliases: ['lunge walk'] },
      {
        name: 'Dumbbell lunge',
        aliases: ['dumbbell forward lunge', 'weighted lunge'],
        equipment: 'dumbbell',
      },
      { name: 'Dumbbell reverse lunge', equipment: 'dumbbell' },
      { name: 'Dumbbell walking lunge', aliases: ['farmer’s lunge'], equipment: 'dumbbell' },
      { name: 'Barbell lunge', aliases: ['back rack lunge', 'barbell forward lunge'], equipment: 'barbell' },
      { name: 'Barbell reverse lunge', equipment: 'barbell' },
      { name: 'Barbell walking lunge', equipment: 'barbell' },
      {
        name: 'Front rack lunge',
        aliases: ['front rack walking lunge'],
        equipment: 'barbell',
        category: 'functional',
      },
      { name: 'Front rack reverse lunge', equipment: 'barbell', category: 'functional' },
      {
        name: 'Overhead lunge',
        aliases: ['overhead walking lunge', 'OH lunge'],
        equipment: 'barbell',
        category: 'functional',
      },
      {
        name: 'Dumbbell overhead lunge',
        aliases: ['single-arm overhead lunge', 'dumbbell overhead walking lunge'],
        equipment: 'dumbbell',
        category: 'functional',
      },
      {
        name: 'Goblet lunge',
        aliases: ['kettlebell lunge', 'goblet reverse lunge'],
        equipment: 'kettlebell',
      },
      {
        name: 'Sandbag lunge',
        aliases: ['sandbag walking lunge'],
        equipment: 'other',
        category: 'functional',
      },
      { name: 'Deficit reverse lunge', equipment: 'dumbbell', standards: LEAN_ALLOWED },
      { name: 'Slider reverse lunge', equipment: 'other', standards: LEAN_ALLOWED },
      { name: 'Landmine reverse lunge', equipment: 'other' },
      { name: 'Smith machine reverse lunge', aliases: ['Smith machine lunge'], equipment: 'machine' },
      {
        name: 'Curtsy lunge',
        aliases: ['curtsey lunge', 'crossover lunge'],
        standards: { ...LEAN_ALLOWED, shortStep: false, sideLean: false },
      },
      {
        name: 'Jumping lunge',
        aliases: ['jump lunge', 'split jump', 'plyo lunge', 'split squat jump'],
        category: 'conditioning',
        standards: EXPLOSIVE,
      },
      { name: 'Skater squat', aliases: ['airborne lunge'], standards: NO_STEP },
      { name: 'Shrimp squat', category: 'gymnastics', standards: NO_STEP },
    ],
  },
  {
    movement: 'split-squat',
    category: 'strength',
    equipment: 'dumbbell',
    exercises: [
      { name: 'Split squat', aliases: ['static lunge', 'stationary lunge'], equipment: 'bodyweight' },
      {
        name: 'Bulgarian split squat',
        aliases: ['BSS', 'Bulgarian squat', 'Bulgarian lunge', 'rear-foot-elevated split squat', 'RFESS'],
        standards: LEAN_ALLOWED,
      },
      { name: 'Dumbbell split squat' },
      { name: 'Barbell split squat', equipment: 'barbell' },
      { name: 'Goblet split squat', equipment: 'kettlebell' },
      { name: 'Barbell Bulgarian split squat', equipment: 'barbell', standards: LEAN_ALLOWED },
      { name: 'Bodyweight Bulgarian split squat', equipment: 'bodyweight', standards: LEAN_ALLOWED },
      {
        name: 'Smith machine split squat',
        aliases: ['Smith machine Bulgarian split squat'],
        equipment: 'machine',
        standards: LEAN_ALLOWED,
      },
      { name: 'Front-foot-elevated split squat', aliases: ['FFESS'] },
      { name: 'ATG split squat', aliases: ['knees-over-toes split squat'] },
    ],
  },
  {
    movement: 'lateral-lunge',
    category: 'strength',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Lateral lunge', aliases: ['side lunge'], standards: { frontThighDepthRequired: 62 } },
      {
        name: 'Dumbbell lateral lunge',
        aliases: ['dumbbell side lunge'],
        equipment: 'dumbbell',
        standards: { frontThighDepthRequired: 62 },
      },
      { name: 'Lateral squat', aliases: ['side squat'], standards: { frontThighDepthRequired: 62 } },
      { name: 'Cossack squat' },
      { name: 'Goblet Cossack squat', aliases: ['weighted Cossack squat'], equipment: 'kettlebell' },
    ],
  },
  {
    movement: 'single-leg-squat',
    category: 'gymnastics',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Pistol squat', aliases: ['pistol', 'single-leg squat', 'alternating pistol'] },
      {
        name: 'Weighted pistol squat',
        aliases: ['goblet pistol', 'kettlebell pistol squat'],
        equipment: 'kettlebell',
      },
      { name: 'Assisted pistol squat', aliases: ['TRX pistol squat'], equipment: 'other' },
      {
        name: 'Box pistol squat',
        aliases: ['single-leg box squat'],
        standards: { minDepthHipBelowKnee: 68 },
      },
    ],
  },
  {
    movement: 'step-up',
    category: 'strength',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Step-up', aliases: ['box step-up', 'bench step-up'] },
      {
        name: 'Dumbbell step-up',
        aliases: ['weighted step-up', 'dumbbell box step-up'],
        equipment: 'dumbbell',
      },
      { name: 'Barbell step-up', equipment: 'barbell' },
      { name: 'Goblet step-up', aliases: ['kettlebell step-up'], equipment: 'kettlebell' },
      { name: 'Lateral step-up', aliases: ['side step-up'], standards: { sideLean: false } },
      { name: 'Step-up with knee drive', category: 'functional' },
      { name: 'High step-up', standards: { chestDrops: 60 } },
    ],
  },
];

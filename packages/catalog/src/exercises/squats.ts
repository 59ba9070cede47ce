import type { Standards } from '@formcoach/contract';
import type { ExerciseGroup } from '../exercise-entry';
import { EXPLOSIVE, PAUSED } from './variants';

const FRONT_RACK: Standards = { elbowsDrop: true, chestDrops: 45 };
const OVERHEAD: Standards = { loadForward: true, softArms: true, chestDrops: 48 };
/** In a wide stance, knees that track well are still inside the ankles. */
const WIDE_STANCE: Standards = { kneesCave: 72 };

export const SQUATS: ExerciseGroup[] = [
  {
    movement: 'squat',
    category: 'strength',
    equipment: 'barbell',
    exercises: [
      { name: 'Back squat', aliases: ['squat', 'barbell squat', 'BS', 'weighted squat'] },
      {
        name: 'Air squat',
        aliases: ['bodyweight squat', 'BW squat', 'deep squat', 'full squat'],
        equipment: 'bodyweight',
        category: 'functional',
      },
      { name: 'Front squat', aliases: ['FS'], standards: FRONT_RACK },
      {
        name: 'Overhead squat',
        aliases: ['OHS', 'OH squat'],
        category: 'weightlifting',
        standards: OVERHEAD,
      },
      { name: 'Goblet squat', aliases: ['kettlebell squat'], equipment: 'kettlebell' },
      { name: 'Dumbbell goblet squat', equipment: 'dumbbell' },
      { name: 'Dumbbell squat', aliases: ['suitcase squat'], equipment: 'dumbbell' },
      { name: 'High-bar back squat', aliases: ['high-bar squat', 'Olympic squat', 'ATG squat'] },
      {
        name: 'Low-bar back squat',
        aliases: ['low-bar squat', 'powerlifting squat'],
        standards: { chestDrops: false },
      },
      {
        name: 'Paused back squat',
        aliases: ['pause squat', 'paused squat', 'pause back squat'],
        standards: PAUSED,
      },
      { name: 'Paused front squat', aliases: ['pause front squat'], standards: { ...FRONT_RACK, ...PAUSED } },
      { name: 'Tempo back squat', aliases: ['tempo squat'], standards: { fastLowering: 1.5 } },
      { name: 'Speed squat', aliases: ['dynamic effort squat'], standards: EXPLOSIVE },
      { name: 'Narrow-stance squat', aliases: ['close-stance squat'] },
      { name: 'Wide-stance squat', standards: WIDE_STANCE },
      { name: 'Cross-arm front squat', aliases: ['bodybuilder front squat'], standards: FRONT_RACK },
      { name: 'Zombie squat', aliases: ['Frankenstein squat'], standards: FRONT_RACK },
      { name: 'Zercher squat' },
      { name: 'Safety bar squat', aliases: ['SSB squat', 'safety squat bar squat'] },
      { name: 'Cambered bar squat', standards: { barDrifts: false } },
      { name: 'Hatfield squat' },
      { name: 'Squat with chains', aliases: ['chain squat'] },
      { name: 'Smith machine squat', aliases: ['Smith squat'], equipment: 'machine' },
      { name: 'Belt squat', equipment: 'machine' },
      { name: 'Landmine squat', equipment: 'other' },
      { name: 'Sumo squat', aliases: ['plié squat'], equipment: 'bodyweight', standards: WIDE_STANCE },
      {
        name: 'Dumbbell sumo squat',
        aliases: ['dumbbell plié squat', 'goblet sumo squat'],
        equipment: 'dumbbell',
        standards: WIDE_STANCE,
      },
      { name: 'Kettlebell sumo squat', equipment: 'kettlebell', standards: WIDE_STANCE },
      {
        name: 'Heel-elevated squat',
        aliases: ['cyclist squat', 'heel-elevated goblet squat', 'slant board squat'],
        equipment: 'dumbbell',
      },
      { name: 'Dumbbell front squat', equipment: 'dumbbell', category: 'functional' },
      {
        name: 'Double kettlebell front squat',
        aliases: ['kettlebell front squat'],
        equipment: 'kettlebell',
        category: 'functional',
      },
      {
        name: 'Single-arm overhead squat',
        aliases: ['dumbbell overhead squat', 'kettlebell overhead squat'],
        equipment: 'dumbbell',
        category: 'functional',
      },
      {
        name: 'Clean-grip overhead squat',
        aliases: ['narrow-grip overhead squat'],
        category: 'weightlifting',
        standards: OVERHEAD,
      },
      {
        name: 'PVC overhead squat',
        aliases: ['dowel overhead squat'],
        equipment: 'other',
        category: 'functional',
        standards: OVERHEAD,
      },
      { name: 'Sandbag squat', aliases: ['bear hug squat'], equipment: 'other', category: 'functional' },
      { name: 'Medicine ball squat', equipment: 'other', category: 'functional' },
      { name: 'Prisoner squat', equipment: 'bodyweight', category: 'functional' },
      { name: 'Banded squat', equipment: 'band' },
      { name: 'Spanish squat', equipment: 'band' },
      {
        name: 'Suspension squat',
        aliases: ['TRX squat', 'assisted squat'],
        equipment: 'other',
        category: 'functional',
      },
    ],
  },
  {
    movement: 'partial-squat',
    category: 'strength',
    equipment: 'barbell',
    exercises: [
      { name: 'Box squat', aliases: ['bench squat'], standards: { targetDepthRequired: 68 } },
      { name: 'Half squat', aliases: ['partial squat'], standards: { targetDepthRequired: 50 } },
      { name: 'Quarter squat', aliases: ['mini squat'], standards: { targetDepthRequired: 28 } },
      { name: 'Parallel squat', standards: { targetDepthRequired: 84 } },
      { name: 'Pin squat', standards: { targetDepthRequired: 62 } },
      { name: 'Paused box squat', standards: { ...PAUSED, targetDepthRequired: 68 } },
      { name: 'Front box squat', standards: { ...FRONT_RACK, targetDepthRequired: 68 } },
      { name: 'High box squat', standards: { targetDepthRequired: 45 } },
      {
        name: 'Chair squat',
        aliases: ['bodyweight box squat'],
        equipment: 'bodyweight',
        category: 'functional',
        standards: { targetDepthRequired: 62 },
      },
    ],
  },
  {
    movement: 'sit-to-stand',
    category: 'functional',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Sit-to-stand', aliases: ['chair stand', 'chair rise', 'STS'] },
      { name: 'Goblet sit-to-stand', aliases: ['weighted sit-to-stand'], equipment: 'dumbbell' },
    ],
  },
];

import type { Standards } from '@formcoach/contract';
import type { ExerciseGroup } from '../exercise-entry';
import { ONE_ARM } from './variants';

const SQUAT_CATCH: Standards = { minDepthHipBelowKnee: true };
/** Only a barbell is racked on high elbows. */
const LOW_RACK: Standards = { elbowsDrop: false };
/** The elbow bends early by design, to keep the bell's arc tight. */
const KETTLEBELL_ARC: Standards = { earlyArmBend: false };
/** A drill that starts fully extended has no pull to judge. */
const NO_PULL: Standards = { earlyArmBend: false, incompleteExtension: false };
/** The feet land apart, so their midpoint says nothing about balance. */
const SPLIT_CATCH: Standards = { jumpsForward: false };
/** May be taken straight to the lockout, with no dip under it to judge. */
const OPTIONAL_CATCH: Standards = { softCatch: false, loadForward: false };

export const OLYMPIC_LIFTS: ExerciseGroup[] = [
  {
    movement: 'clean',
    category: 'weightlifting',
    equipment: 'barbell',
    exercises: [
      { name: 'Clean' },
      { name: 'Power clean', aliases: ['PC'] },
      { name: 'Squat clean', aliases: ['full clean'], standards: SQUAT_CATCH },
      { name: 'Split clean', standards: SPLIT_CATCH },
      { name: 'Deficit clean', aliases: ['clean from deficit'] },
      { name: 'Pause clean', aliases: ['paused clean', 'segment clean'] },
      { name: 'No-feet clean', aliases: ['no-jump clean'] },
      {
        name: 'Dumbbell clean',
        aliases: ['dumbbell power clean'],
        equipment: 'dumbbell',
        category: 'functional',
        standards: LOW_RACK,
      },
      {
        name: 'Dumbbell squat clean',
        equipment: 'dumbbell',
        category: 'functional',
        standards: { ...LOW_RACK, ...SQUAT_CATCH },
      },
      {
        name: 'Medicine ball clean',
        equipment: 'other',
        category: 'functional',
        standards: { ...LOW_RACK, ...SQUAT_CATCH },
      },
      {
        name: 'Sandbag clean',
        equipment: 'other',
        category: 'functional',
        standards: { ...LOW_RACK, earlyArmBend: false },
      },
      {
        name: 'Kettlebell dead clean',
        equipment: 'kettlebell',
        category: 'functional',
        standards: { ...LOW_RACK, ...KETTLEBELL_ARC },
      },
    ],
  },
  {
    movement: 'hang-clean',
    category: 'weightlifting',
    equipment: 'barbell',
    exercises: [
      { name: 'Hang clean', aliases: ['HC'] },
      { name: 'Hang power clean', aliases: ['HPC'] },
      { name: 'Hang squat clean', aliases: ['HSC'], standards: SQUAT_CATCH },
      { name: 'High-hang clean', aliases: ['hip clean'] },
      { name: 'Low-hang clean', aliases: ['below-the-knee clean'] },
      { name: 'Block clean', aliases: ['clean from blocks'] },
      { name: 'Block power clean', aliases: ['power clean from blocks'] },
      { name: 'Tall clean', standards: NO_PULL },
      {
        name: 'Dumbbell hang clean',
        aliases: ['dumbbell hang power clean'],
        equipment: 'dumbbell',
        category: 'functional',
        standards: LOW_RACK,
      },
      {
        name: 'Dumbbell hang squat clean',
        equipment: 'dumbbell',
        category: 'functional',
        standards: { ...LOW_RACK, ...SQUAT_CATCH },
      },
      {
        name: 'Kettlebell clean',
        aliases: ['single-arm kettlebell clean'],
        equipment: 'kettlebell',
        category: 'functional',
        standards: { ...LOW_RACK, ...KETTLEBELL_ARC },
      },
      {
        name: 'Double kettlebell clean',
        equipment: 'kettlebell',
        category: 'functional',
        standards: { ...LOW_RACK, ...KETTLEBELL_ARC },
      },
    ],
  },
  {
    movement: 'muscle-clean',
    category: 'weightlifting',
    equipment: 'barbell',
    exercises: [{ name: 'Muscle clean' }],
  },
  {
    movement: 'snatch',
    category: 'weightlifting',
    equipment: 'barbell',
    exercises: [
      { name: 'Snatch' },
      { name: 'Power snatch', aliases: ['PS'] },
      { name: 'Squat snatch', aliases: ['full snatch'], standards: SQUAT_CATCH },
      { name: 'Split snatch', standards: SPLIT_CATCH },
      { name: 'Deficit snatch', aliases: ['snatch from deficit'] },
      { name: 'Pause snatch', aliases: ['paused snatch', 'segment snatch'] },
      { name: 'No-feet snatch', aliases: ['no-jump snatch'] },
      { name: 'Clean-grip snatch', aliases: ['close-grip snatch'] },
      {
        name: 'Dumbbell snatch',
        aliases: ['dumbbell power snatch', 'single-arm dumbbell snatch', 'alternating dumbbell snatch'],
        equipment: 'dumbbell',
        category: 'functional',
        standards: OPTIONAL_CATCH,
      },
      {
        name: 'Dumbbell squat snatch',
        equipment: 'dumbbell',
        category: 'functional',
        standards: SQUAT_CATCH,
      },
      {
        name: 'Kettlebell dead snatch',
        equipment: 'kettlebell',
        category: 'functional',
        standards: { ...OPTIONAL_CATCH, ...KETTLEBELL_ARC },
      },
    ],
  },
  {
    movement: 'hang-snatch',
    category: 'weightlifting',
    equipment: 'barbell',
    exercises: [
      { name: 'Hang snatch' },
      { name: 'Hang power snatch', aliases: ['HPS'] },
      { name: 'Hang squat snatch', standards: SQUAT_CATCH },
      { name: 'High-hang snatch', aliases: ['hip snatch'] },
      { name: 'Low-hang snatch', aliases: ['below-the-knee snatch'] },
      { name: 'Block snatch', aliases: ['snatch from blocks'] },
      { name: 'Block power snatch', aliases: ['power snatch from blocks'] },
      { name: 'Tall snatch', standards: NO_PULL },
      {
        name: 'Dumbbell hang snatch',
        aliases: ['dumbbell hang power snatch'],
        equipment: 'dumbbell',
        category: 'functional',
        standards: OPTIONAL_CATCH,
      },
    ],
  },
  {
    movement: 'muscle-snatch',
    category: 'weightlifting',
    equipment: 'barbell',
    exercises: [
      { name: 'Muscle snatch' },
      {
        name: 'Plate ground-to-overhead',
        aliases: ['ground-to-overhead', 'GTOH', 'G2OH'],
        equipment: 'other',
        category: 'functional',
        standards: { earlyArmBend: false, noRebendRequired: false },
      },
    ],
  },
  {
    movement: 'clean-and-jerk',
    category: 'weightlifting',
    equipment: 'barbell',
    exercises: [
      { name: 'Clean and jerk', aliases: ['C&J', 'CJ', 'CnJ', 'clean jerk'] },
      { name: 'Power clean and jerk', aliases: ['power clean and push jerk'] },
      { name: 'Squat clean and jerk', standards: SQUAT_CATCH },
      { name: 'Clean and press', aliases: ['clean and push press'], category: 'strength' },
      {
        name: 'Dumbbell clean and jerk',
        aliases: ['dumbbell clean and press'],
        equipment: 'dumbbell',
        category: 'functional',
        standards: LOW_RACK,
      },
      {
        name: 'Kettlebell clean and jerk',
        aliases: ['long cycle', 'kettlebell clean and press'],
        equipment: 'kettlebell',
        category: 'functional',
        standards: { ...LOW_RACK, ...KETTLEBELL_ARC, hipsRiseFirst: false },
      },
    ],
  },
  {
    movement: 'jerk',
    category: 'weightlifting',
    equipment: 'barbell',
    exercises: [
      { name: 'Split jerk', aliases: ['jerk', 'rack jerk'] },
      { name: 'Push jerk', aliases: ['PJ', 'shoulder-to-overhead', 'STOH', 'S2OH'] },
      { name: 'Power jerk' },
      { name: 'Squat jerk' },
      { name: 'Pause jerk', aliases: ['paused split jerk'] },
      {
        name: 'Behind-the-neck jerk',
        aliases: ['BTN jerk', 'behind-the-neck split jerk'],
        standards: { barDrifts: false },
      },
      {
        name: 'Dumbbell push jerk',
        aliases: ['dumbbell jerk'],
        equipment: 'dumbbell',
        category: 'functional',
      },
      { name: 'Dumbbell split jerk', equipment: 'dumbbell', category: 'functional' },
      { name: 'Kettlebell jerk', equipment: 'kettlebell', category: 'functional', standards: ONE_ARM },
      { name: 'Double kettlebell jerk', equipment: 'kettlebell', category: 'functional' },
    ],
  },
];

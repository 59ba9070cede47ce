import type { ExerciseGroup } from '../exercise-entry';
import { EXPLOSIVE } from './variants';

export const LEGS: ExerciseGroup[] = [
  {
    movement: 'leg-press',
    category: 'strength',
    equipment: 'machine',
    exercises: [
      { name: 'Leg press', aliases: ['45-degree leg press', 'sled leg press', 'incline leg press'] },
      { name: 'Seated leg press', aliases: ['horizontal leg press'] },
      { name: 'Single-leg press', aliases: ['single-leg leg press'], standards: { kneesCave: false } },
      { name: 'Wide-stance leg press', aliases: ['sumo leg press'], standards: { kneesCave: 72 } },
      { name: 'Vertical leg press' },
      { name: 'Hack squat' },
      { name: 'Pendulum squat' },
      { name: 'V-squat' },
    ],
  },
  {
    movement: 'leg-extension',
    category: 'strength',
    equipment: 'machine',
    exercises: [
      { name: 'Leg extension', aliases: ['knee extension', 'quad extension', 'seated leg extension'] },
      { name: 'Single-leg extension', aliases: ['single-leg leg extension'] },
      { name: 'Banded leg extension', equipment: 'band' },
    ],
  },
  {
    movement: 'lying-leg-curl',
    category: 'strength',
    equipment: 'machine',
    exercises: [
      {
        name: 'Lying leg curl',
        aliases: ['leg curl', 'hamstring curl', 'prone leg curl', 'lying hamstring curl'],
      },
      { name: 'Single-leg lying curl', aliases: ['single-leg curl'] },
      { name: 'Dumbbell leg curl', aliases: ['dumbbell hamstring curl'], equipment: 'dumbbell' },
      { name: 'Banded leg curl', aliases: ['banded hamstring curl'], equipment: 'band' },
    ],
  },
  {
    movement: 'seated-leg-curl',
    category: 'strength',
    equipment: 'machine',
    exercises: [
      { name: 'Seated leg curl', aliases: ['seated hamstring curl'] },
      {
        name: 'Stability ball leg curl',
        aliases: ['stability ball hamstring curl'],
        equipment: 'other',
        standards: { trunkSwings: false },
      },
      {
        name: 'Slider leg curl',
        aliases: ['slider hamstring curl'],
        equipment: 'other',
        standards: { trunkSwings: false },
      },
    ],
  },
  {
    movement: 'standing-leg-curl',
    category: 'strength',
    equipment: 'machine',
    exercises: [
      { name: 'Standing leg curl', aliases: ['standing hamstring curl'] },
      { name: 'Cable leg curl', equipment: 'cable' },
    ],
  },
  {
    movement: 'nordic-curl',
    category: 'strength',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Nordic curl', aliases: ['Nordic hamstring curl', 'Nordic'] },
      { name: 'Glute-ham raise', aliases: ['GHR'], equipment: 'machine' },
      { name: 'Band-assisted Nordic curl', aliases: ['assisted Nordic curl'], equipment: 'band' },
      { name: 'Reverse Nordic curl', aliases: ['reverse Nordic'], standards: { fullDepthRequired: 35 } },
    ],
  },
  {
    movement: 'calf-raise',
    category: 'strength',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Calf raise', aliases: ['standing calf raise', 'heel raise'] },
      { name: 'Machine calf raise', equipment: 'machine' },
      { name: 'Dumbbell calf raise', equipment: 'dumbbell' },
      { name: 'Barbell calf raise', equipment: 'barbell' },
      { name: 'Smith machine calf raise', equipment: 'machine' },
      { name: 'Single-leg calf raise' },
      { name: 'Deficit calf raise', aliases: ['step calf raise'] },
    ],
  },
  {
    movement: 'seated-calf-raise',
    category: 'strength',
    equipment: 'machine',
    exercises: [
      { name: 'Seated calf raise', aliases: ['soleus raise'] },
      { name: 'Dumbbell seated calf raise', equipment: 'dumbbell' },
    ],
  },
  {
    movement: 'glute-kickback',
    category: 'strength',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Glute kickback', aliases: ['donkey kick', 'quadruped hip extension'] },
      {
        name: 'Cable glute kickback',
        aliases: ['cable kickback', 'cable hip extension'],
        equipment: 'cable',
        standards: { legHeightRequired: 40 },
      },
      { name: 'Machine glute kickback', equipment: 'machine', standards: { legHeightRequired: 40 } },
      {
        name: 'Banded glute kickback',
        aliases: ['banded donkey kick'],
        equipment: 'band',
        standards: { legHeightRequired: 40 },
      },
      { name: 'Fire hydrant', bestView: 'oblique', standards: { legHeightRequired: 45 } },
      { name: 'Bird dog', category: 'functional' },
      {
        name: 'Reverse hyperextension',
        aliases: ['reverse hyper'],
        equipment: 'machine',
        standards: EXPLOSIVE,
      },
    ],
  },
  {
    movement: 'hip-abduction',
    category: 'strength',
    equipment: 'machine',
    exercises: [
      { name: 'Hip abduction', aliases: ['abductor machine', 'seated hip abduction', 'hip abductor'] },
      { name: 'Cable hip abduction', equipment: 'cable' },
      { name: 'Standing hip abduction', aliases: ['standing side leg raise'], equipment: 'bodyweight' },
      {
        name: 'Side-lying leg raise',
        aliases: ['side-lying hip abduction', 'side leg raise', 'lateral leg raise'],
        equipment: 'bodyweight',
      },
      { name: 'Banded hip abduction', equipment: 'band', standards: { kneeTravelRequired: 22 } },
      {
        name: 'Lateral band walk',
        aliases: ['banded side step'],
        equipment: 'band',
        standards: { ...EXPLOSIVE, kneeTravelRequired: 20 },
      },
      { name: 'Clamshell', aliases: ['clam'], equipment: 'band', standards: { kneeTravelRequired: 20 } },
    ],
  },
  {
    movement: 'hip-adduction',
    category: 'strength',
    equipment: 'machine',
    exercises: [
      { name: 'Hip adduction', aliases: ['adductor machine', 'seated hip adduction', 'hip adductor'] },
      { name: 'Cable hip adduction', equipment: 'cable' },
    ],
  },
];

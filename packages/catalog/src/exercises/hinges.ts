import type { Standards } from '@formcoach/contract';
import type { ExerciseGroup } from '../exercise-entry';
import { EXPLOSIVE, PAUSED } from './variants';

/** The load travels beside or between the legs, not up them. */
const NO_BAR_CONTACT: Standards = { barDrifts: false };
/** Weightlifters bring the knees back under the bar on purpose. */
const DOUBLE_KNEE_BEND: Standards = { hitching: false };

export const HINGES: ExerciseGroup[] = [
  {
    movement: 'deadlift',
    category: 'strength',
    equipment: 'barbell',
    exercises: [
      { name: 'Deadlift', aliases: ['DL', 'conventional deadlift'] },
      { name: 'Sumo deadlift', aliases: ['sumo DL'] },
      { name: 'Trap bar deadlift', aliases: ['hex bar deadlift'], standards: NO_BAR_CONTACT },
      { name: 'Deficit deadlift' },
      { name: 'Paused deadlift', aliases: ['pause deadlift'] },
      { name: 'Touch-and-go deadlift', aliases: ['TnG deadlift'] },
      { name: 'Speed deadlift', aliases: ['dynamic effort deadlift'] },
      { name: 'Deadlift with chains', aliases: ['chain deadlift'] },
      { name: 'Rack pull', aliases: ['rack deadlift'] },
      { name: 'Block pull', aliases: ['block deadlift'] },
      { name: 'Sumo block pull' },
      { name: 'Axle deadlift', aliases: ['fat bar deadlift'] },
      {
        name: 'Snatch-grip deadlift',
        aliases: ['snatch deadlift'],
        category: 'weightlifting',
        standards: DOUBLE_KNEE_BEND,
      },
      {
        name: 'Clean deadlift',
        aliases: ['clean-grip deadlift'],
        category: 'weightlifting',
        standards: DOUBLE_KNEE_BEND,
      },
      { name: 'Dumbbell deadlift', equipment: 'dumbbell' },
      { name: 'Kettlebell deadlift', equipment: 'kettlebell', category: 'functional' },
      { name: 'Kettlebell sumo deadlift', equipment: 'kettlebell', category: 'functional' },
      { name: 'Suitcase deadlift', equipment: 'kettlebell', category: 'functional' },
      {
        name: 'Sandbag deadlift',
        equipment: 'other',
        category: 'functional',
        standards: { armsBend: false },
      },
      { name: 'Smith machine deadlift', equipment: 'machine' },
      { name: 'Banded deadlift', equipment: 'band' },
    ],
  },
  {
    movement: 'romanian-deadlift',
    category: 'strength',
    equipment: 'barbell',
    exercises: [
      { name: 'Romanian deadlift', aliases: ['RDL'] },
      { name: 'Dumbbell Romanian deadlift', aliases: ['dumbbell RDL'], equipment: 'dumbbell' },
      { name: 'Kettlebell Romanian deadlift', aliases: ['kettlebell RDL'], equipment: 'kettlebell' },
      {
        name: 'Stiff-leg deadlift',
        aliases: ['SLDL', 'stiff-legged deadlift', 'straight-leg deadlift'],
        standards: { kneesBend: 140 },
      },
      {
        name: 'Dumbbell stiff-leg deadlift',
        aliases: ['dumbbell straight-leg deadlift'],
        equipment: 'dumbbell',
        standards: { kneesBend: 140 },
      },
      {
        name: 'Snatch-grip Romanian deadlift',
        aliases: ['snatch RDL', 'snatch-grip RDL'],
        category: 'weightlifting',
      },
      { name: 'Deficit Romanian deadlift', aliases: ['deficit RDL'] },
      { name: 'Trap bar Romanian deadlift', aliases: ['trap bar RDL'], standards: NO_BAR_CONTACT },
      {
        name: 'Smith machine Romanian deadlift',
        aliases: ['Smith RDL', 'Smith machine RDL'],
        equipment: 'machine',
      },
      { name: 'Landmine Romanian deadlift', aliases: ['landmine RDL'], equipment: 'other' },
      {
        name: 'B-stance Romanian deadlift',
        aliases: ['B-stance RDL', 'kickstand RDL', 'staggered-stance RDL'],
        equipment: 'dumbbell',
        standards: { kneesBend: false },
      },
      { name: 'Cable pull-through', aliases: ['pull-through'], equipment: 'cable' },
      { name: 'Hip hinge', aliases: ['dowel hip hinge'], equipment: 'bodyweight', category: 'functional' },
    ],
  },
  {
    movement: 'good-morning',
    category: 'strength',
    equipment: 'barbell',
    exercises: [
      { name: 'Good morning', aliases: ['GM'] },
      { name: 'Safety bar good morning', aliases: ['SSB good morning'] },
      { name: 'Banded good morning', equipment: 'band' },
      { name: 'Bodyweight good morning', equipment: 'bodyweight', category: 'functional' },
      {
        name: 'Seated good morning',
        standards: { hingeDepthRequired: 35, lockoutRequired: false, kneesBend: false },
      },
    ],
  },
  {
    movement: 'single-leg-deadlift',
    category: 'strength',
    equipment: 'dumbbell',
    exercises: [
      { name: 'Single-leg Romanian deadlift', aliases: ['single-leg RDL', 'SL RDL', 'single-leg deadlift'] },
      {
        name: 'Kettlebell single-leg deadlift',
        aliases: ['kettlebell single-leg RDL'],
        equipment: 'kettlebell',
      },
      { name: 'Barbell single-leg deadlift', aliases: ['barbell single-leg RDL'], equipment: 'barbell' },
      { name: 'Landmine single-leg deadlift', aliases: ['landmine single-leg RDL'], equipment: 'other' },
      {
        name: 'Bodyweight single-leg deadlift',
        aliases: ['single-leg hip hinge'],
        equipment: 'bodyweight',
        category: 'functional',
      },
    ],
  },
  {
    movement: 'bridge',
    category: 'strength',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Glute bridge', aliases: ['bridge', 'hip bridge', 'hip raise', 'hip lift'] },
      { name: 'Hip thrust', aliases: ['glute thrust', 'hip thruster'], equipment: 'barbell' },
      { name: 'Barbell glute bridge', aliases: ['weighted glute bridge'], equipment: 'barbell' },
      { name: 'Dumbbell glute bridge', equipment: 'dumbbell' },
      { name: 'Dumbbell hip thrust', equipment: 'dumbbell' },
      { name: 'Bodyweight hip thrust' },
      { name: 'Paused hip thrust', aliases: ['pause hip thrust'], equipment: 'barbell', standards: PAUSED },
      { name: 'Machine hip thrust', aliases: ['glute drive'], equipment: 'machine' },
      { name: 'Smith machine hip thrust', equipment: 'machine' },
      { name: 'Banded hip thrust', equipment: 'band' },
      { name: 'Banded glute bridge', equipment: 'band' },
      { name: 'B-stance hip thrust', aliases: ['staggered hip thrust'], equipment: 'barbell' },
      { name: 'Feet-elevated glute bridge', aliases: ['hamstring bridge'], standards: { feetTooFar: false } },
      { name: 'Frog pump', standards: EXPLOSIVE },
    ],
  },
  {
    movement: 'back-extension',
    category: 'strength',
    equipment: 'machine',
    exercises: [
      {
        name: 'Back extension',
        aliases: ['hyperextension', '45-degree back extension', 'Roman chair back extension'],
      },
      { name: 'GHD hip extension', aliases: ['hip extension', 'GHD back extension'], category: 'gymnastics' },
      { name: 'Weighted back extension', aliases: ['weighted hyperextension'] },
      { name: 'Stability ball back extension', equipment: 'other', standards: { hingeDepthRequired: 150 } },
    ],
  },
  {
    movement: 'swing',
    category: 'functional',
    equipment: 'kettlebell',
    exercises: [
      { name: 'Kettlebell swing', aliases: ['swing', 'KBS', 'two-hand swing'] },
      { name: 'Russian kettlebell swing', aliases: ['Russian swing', 'RKBS'] },
      {
        name: 'American kettlebell swing',
        aliases: ['American swing', 'AKBS', 'overhead swing'],
        standards: { swingHeightRequired: 150 },
      },
      { name: 'Single-arm kettlebell swing', aliases: ['single-arm swing'] },
      { name: 'Hand-to-hand kettlebell swing', aliases: ['alternating swing'] },
      { name: 'Double kettlebell swing' },
      { name: 'Dumbbell swing', equipment: 'dumbbell' },
    ],
  },
  {
    movement: 'single-leg-bridge',
    category: 'strength',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Single-leg glute bridge', aliases: ['single-leg bridge'] },
      { name: 'Single-leg hip thrust' },
    ],
  },
];

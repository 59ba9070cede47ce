import type { ExerciseGroup } from '../exercise-entry';
import { EXPLOSIVE } from './variants';

export const CORE: ExerciseGroup[] = [
  {
    movement: 'sit-up',
    category: 'gymnastics',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Sit-up', aliases: ['full sit-up'] },
      { name: 'AbMat sit-up', aliases: ['butterfly sit-up'], standards: EXPLOSIVE },
      { name: 'Anchored sit-up', aliases: ['military sit-up'] },
      { name: 'Straight-leg sit-up', aliases: ['roll-up'] },
      { name: 'Weighted sit-up', equipment: 'other', category: 'strength' },
      { name: 'Decline sit-up', aliases: ['incline sit-up'], category: 'strength' },
      { name: 'Medicine ball sit-up', equipment: 'other', category: 'functional', standards: EXPLOSIVE },
      { name: 'GHD sit-up', equipment: 'machine', standards: { ...EXPLOSIVE, legsSwing: false } },
    ],
  },
  {
    movement: 'crunch',
    category: 'strength',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Crunch', aliases: ['ab crunch', 'abdominal crunch', 'curl-up'] },
      { name: 'Weighted crunch', equipment: 'other' },
      { name: 'Decline crunch' },
      { name: 'Tabletop crunch', aliases: ['legs-up crunch'], standards: { legsSwing: false } },
      { name: 'Toe-touch crunch', aliases: ['toe touch', 'toe reach'], standards: { legsSwing: false } },
      {
        name: 'Oblique crunch',
        aliases: ['twisting crunch', 'side crunch', 'cross-body crunch'],
        standards: { legsSwing: false },
      },
    ],
  },
  {
    movement: 'cable-crunch',
    category: 'strength',
    equipment: 'cable',
    exercises: [
      { name: 'Cable crunch', aliases: ['kneeling cable crunch', 'rope crunch'] },
      {
        name: 'Machine crunch',
        aliases: ['ab crunch machine', 'ab machine', 'seated crunch'],
        equipment: 'machine',
        standards: { fullCurlRequired: 20 },
      },
      { name: 'Standing cable crunch' },
      { name: 'Banded crunch', equipment: 'band' },
    ],
  },
  {
    movement: 'lying-leg-raise',
    category: 'strength',
    equipment: 'bodyweight',
    exercises: [
      {
        name: 'Lying leg raise',
        aliases: [
          'leg raise',
          'leg lift',
          'lying leg lift',
          'supine leg raise',
          'floor leg raise',
          'straight-leg raise',
          'double leg raise',
        ],
      },
      { name: 'Bench leg raise' },
      { name: 'Alternating leg raise', aliases: ['single-leg raise'] },
      { name: 'Weighted leg raise', equipment: 'other' },
    ],
  },
  {
    movement: 'hanging-leg-raise',
    category: 'gymnastics',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Hanging leg raise', aliases: ['HLR', 'hanging straight-leg raise'] },
      {
        name: 'Hanging knee raise',
        aliases: ['knee raise', 'hanging knee tuck'],
        standards: { kneesBend: false },
      },
      { name: 'Kipping knee raise', standards: { ...EXPLOSIVE, kneesBend: false, hipsTravel: false } },
      {
        name: 'Knees-to-elbows',
        aliases: ['K2E', 'KTE'],
        standards: { ...EXPLOSIVE, legHeightRequired: 130, kneesBend: false, hipsTravel: false },
      },
      {
        name: 'Knees-to-chest',
        standards: { ...EXPLOSIVE, legHeightRequired: 108, kneesBend: false, hipsTravel: false },
      },
      {
        name: 'Captain’s chair leg raise',
        aliases: ['vertical leg raise', 'dip bar leg raise'],
        equipment: 'machine',
        category: 'strength',
      },
      {
        name: 'Captain’s chair knee raise',
        aliases: ['vertical knee raise', 'captain’s chair'],
        equipment: 'machine',
        category: 'strength',
        standards: { kneesBend: false },
      },
    ],
  },
  {
    movement: 'toes-to-bar',
    category: 'gymnastics',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Toes-to-bar', aliases: ['T2B', 'TTB', 'kipping toes-to-bar'] },
      { name: 'Strict toes-to-bar', aliases: ['strict T2B'] },
      { name: 'Toes-to-rings', aliases: ['T2R'], equipment: 'other' },
    ],
  },
  {
    movement: 'knee-tuck',
    category: 'strength',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Reverse crunch' },
      { name: 'Seated knee tuck', aliases: ['knee tuck', 'in-and-out', 'leg pull-in'] },
    ],
  },
  {
    movement: 'v-up',
    category: 'gymnastics',
    equipment: 'bodyweight',
    exercises: [
      { name: 'V-up', aliases: ['jackknife', 'jackknife sit-up', 'V sit-up'] },
      { name: 'Tuck-up', standards: { kneesBend: false } },
      { name: 'Alternating V-up', aliases: ['single-leg V-up'] },
      { name: 'Weighted V-up', aliases: ['medicine ball V-up'], equipment: 'other' },
    ],
  },
  {
    movement: 'russian-twist',
    category: 'functional',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Russian twist', aliases: ['seated twist'] },
      {
        name: 'Medicine ball Russian twist',
        aliases: ['weighted Russian twist', 'plate Russian twist'],
        equipment: 'other',
      },
      { name: 'Dumbbell Russian twist', equipment: 'dumbbell' },
      { name: 'Kettlebell Russian twist', equipment: 'kettlebell' },
    ],
  },
  {
    movement: 'woodchop',
    category: 'functional',
    equipment: 'cable',
    exercises: [
      { name: 'Cable woodchop', aliases: ['woodchop', 'woodchopper', 'cable chop'] },
      { name: 'Half-kneeling cable chop' },
      { name: 'Banded woodchop', equipment: 'band' },
      { name: 'Dumbbell woodchop', equipment: 'dumbbell', standards: { ...EXPLOSIVE, chestDrops: 65 } },
      { name: 'Medicine ball woodchop', equipment: 'other', standards: { ...EXPLOSIVE, chestDrops: 65 } },
    ],
  },
  {
    movement: 'chest-press',
    category: 'functional',
    equipment: 'cable',
    exercises: [
      { name: 'Pallof press', aliases: ['anti-rotation press'] },
      { name: 'Banded Pallof press', equipment: 'band' },
      { name: 'Half-kneeling Pallof press' },
    ],
  },
  {
    movement: 'side-bend',
    category: 'strength',
    equipment: 'dumbbell',
    exercises: [
      { name: 'Dumbbell side bend', aliases: ['side bend'] },
      { name: 'Cable side bend', equipment: 'cable' },
    ],
  },
  {
    movement: 'ab-rollout',
    category: 'strength',
    equipment: 'other',
    exercises: [
      { name: 'Ab wheel rollout', aliases: ['ab rollout', 'ab wheel', 'rollout', 'ab roller'] },
      { name: 'Barbell rollout', equipment: 'barbell' },
      {
        name: 'Ring rollout',
        aliases: ['ring fallout'],
        category: 'gymnastics',
        standards: { fullReachRequired: 40 },
      },
    ],
  },
  {
    movement: 'superman',
    category: 'strength',
    equipment: 'bodyweight',
    exercises: [{ name: 'Superman', aliases: ['arch-up', 'prone back extension'] }],
  },
  {
    movement: 'dead-bug',
    category: 'functional',
    equipment: 'bodyweight',
    exercises: [{ name: 'Dead bug' }, { name: 'Weighted dead bug', equipment: 'dumbbell' }],
  },
  {
    movement: 'bicycle-crunch',
    category: 'strength',
    equipment: 'bodyweight',
    exercises: [{ name: 'Bicycle crunch', aliases: ['bicycle', 'bicycle kick'] }],
  },
  {
    movement: 'flutter-kick',
    category: 'conditioning',
    equipment: 'bodyweight',
    exercises: [{ name: 'Flutter kick', aliases: ['scissor kick', 'scissors'] }],
  },
];

import type { Standards } from '@formcoach/contract';
import type { ExerciseGroup } from '../exercise-entry';
import { EXPLOSIVE, ONE_ARM } from './variants';

/** The legs cannot drive, and the feet are not under the load. */
const NOT_STANDING: Standards = { noLegDriveRequired: false, loadForward: false, barDrifts: false };
/** A backrest reclines the trunk. */
const SEATED: Standards = { ...NOT_STANDING, leanBack: -28 };

/** The name does not say which, and the legs are often out of the picture. */
const SEATED_OR_STANDING: Standards = { ...SEATED, loadForward: true };

export const OVERHEAD_PRESSES: ExerciseGroup[] = [
  {
    movement: 'overhead-press',
    category: 'strength',
    equipment: 'barbell',
    exercises: [
      {
        name: 'Overhead press',
        aliases: ['press', 'OHP', 'strict press', 'shoulder press', 'military press'],
      },
      {
        name: 'Dumbbell shoulder press',
        aliases: ['dumbbell overhead press'],
        equipment: 'dumbbell',
        standards: SEATED_OR_STANDING,
      },
      {
        name: 'Standing dumbbell press',
        aliases: ['dumbbell strict press', 'dumbbell military press', 'standing dumbbell shoulder press'],
        equipment: 'dumbbell',
      },
      {
        name: 'Seated dumbbell press',
        aliases: [
          'seated dumbbell shoulder press',
          'seated shoulder press',
          'seated dumbbell overhead press',
        ],
        equipment: 'dumbbell',
        standards: SEATED,
      },
      {
        name: 'Seated barbell press',
        aliases: ['seated overhead press', 'seated military press'],
        standards: SEATED,
      },
      { name: 'Arnold press', equipment: 'dumbbell', standards: SEATED_OR_STANDING },
      { name: 'Seated Arnold press', equipment: 'dumbbell', standards: SEATED },
      { name: 'Curl to press', aliases: ['biceps curl to shoulder press'], equipment: 'dumbbell' },
      {
        name: 'Single-arm dumbbell press',
        aliases: ['single-arm shoulder press', 'single-arm overhead press'],
        equipment: 'dumbbell',
        standards: ONE_ARM,
      },
      {
        name: 'Alternating dumbbell press',
        aliases: ['seesaw press', 'alternating shoulder press'],
        equipment: 'dumbbell',
        standards: ONE_ARM,
      },
      {
        name: 'Kettlebell press',
        aliases: ['kettlebell strict press', 'kettlebell overhead press', 'kettlebell shoulder press'],
        equipment: 'kettlebell',
        standards: ONE_ARM,
      },
      { name: 'Double kettlebell press', equipment: 'kettlebell' },
      {
        name: 'Bottoms-up kettlebell press',
        aliases: ['bottoms-up press'],
        equipment: 'kettlebell',
        category: 'functional',
        standards: ONE_ARM,
      },
      {
        name: 'Half-kneeling press',
        aliases: ['half-kneeling shoulder press'],
        equipment: 'dumbbell',
        category: 'functional',
        standards: { ...NOT_STANDING, ...ONE_ARM },
      },
      {
        name: 'Tall-kneeling press',
        aliases: ['kneeling shoulder press'],
        equipment: 'dumbbell',
        category: 'functional',
        standards: NOT_STANDING,
      },
      { name: 'Z press', standards: NOT_STANDING },
      { name: 'Dumbbell Z press', equipment: 'dumbbell', standards: NOT_STANDING },
      { name: 'Behind-the-neck press', aliases: ['BTN press'], standards: { barDrifts: false } },
      {
        name: 'Snatch-grip press',
        aliases: ['snatch press'],
        category: 'weightlifting',
        standards: { barDrifts: false },
      },
      {
        name: 'Sots press',
        aliases: ['press in snatch', 'press in clean'],
        category: 'weightlifting',
        standards: { noLegDriveRequired: false, barDrifts: false },
      },
      { name: 'Press in split', category: 'weightlifting', standards: { noLegDriveRequired: false } },
      {
        name: 'Machine shoulder press',
        aliases: ['machine overhead press'],
        equipment: 'machine',
        standards: SEATED,
      },
      {
        name: 'Smith machine shoulder press',
        aliases: ['Smith machine overhead press'],
        equipment: 'machine',
        standards: SEATED,
      },
      { name: 'Cable shoulder press', equipment: 'cable' },
      { name: 'Banded overhead press', aliases: ['banded shoulder press'], equipment: 'band' },
      { name: 'Axle press' },
    ],
  },
  {
    movement: 'push-press',
    category: 'weightlifting',
    equipment: 'barbell',
    exercises: [
      { name: 'Push press', aliases: ['PP'] },
      { name: 'Behind-the-neck push press', aliases: ['BTN push press'], standards: { barDrifts: false } },
      { name: 'Snatch push press', aliases: ['snatch-grip push press'], standards: { barDrifts: false } },
      { name: 'Dumbbell push press', equipment: 'dumbbell', category: 'functional' },
      {
        name: 'Single-arm dumbbell push press',
        aliases: ['single-arm push press'],
        equipment: 'dumbbell',
        category: 'functional',
        standards: ONE_ARM,
      },
      { name: 'Kettlebell push press', equipment: 'kettlebell', category: 'functional', standards: ONE_ARM },
      {
        name: 'Log press',
        aliases: ['log lift'],
        equipment: 'other',
        category: 'strength',
        standards: { leanBack: false },
      },
    ],
  },
  {
    movement: 'handstand-push-up',
    category: 'gymnastics',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Handstand push-up', aliases: ['HSPU', 'wall handstand push-up'] },
      {
        name: 'Strict handstand push-up',
        aliases: ['strict HSPU', 'SHSPU'],
        standards: { noKipRequired: true },
      },
      { name: 'Kipping handstand push-up', aliases: ['kipping HSPU'], standards: EXPLOSIVE },
      { name: 'Deficit handstand push-up', aliases: ['deficit HSPU', 'parallette handstand push-up'] },
      {
        name: 'Wall-facing handstand push-up',
        aliases: ['chest-to-wall handstand push-up', 'wall-facing HSPU'],
        standards: { noKipRequired: true },
      },
      { name: 'Freestanding handstand push-up', aliases: ['freestanding HSPU'] },
    ],
  },
  {
    movement: 'pike-push-up',
    category: 'gymnastics',
    equipment: 'bodyweight',
    exercises: [
      { name: 'Pike push-up', aliases: ['pike press'] },
      { name: 'Box pike push-up', aliases: ['feet-elevated pike push-up', 'box handstand push-up'] },
    ],
  },
  {
    movement: 'landmine-press',
    category: 'strength',
    equipment: 'other',
    exercises: [
      { name: 'Landmine press', aliases: ['single-arm landmine press', 'landmine shoulder press'] },
      { name: 'Half-kneeling landmine press', aliases: ['kneeling landmine press'] },
      { name: 'Landmine push press', category: 'functional', standards: EXPLOSIVE },
    ],
  },
  {
    movement: 'wall-walk',
    category: 'gymnastics',
    equipment: 'bodyweight',
    exercises: [{ name: 'Wall walk', aliases: ['wall climb'] }],
  },
];

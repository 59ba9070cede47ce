import { z } from 'zod';

export const exerciseCategorySchema = z.enum([
  'strength',
  'weightlifting',
  'gymnastics',
  'functional',
  'conditioning',
]);
export type ExerciseCategory = z.infer<typeof exerciseCategorySchema>;

export const movementPatternSchema = z.enum(['squat', 'hinge', 'press', 'pull', 'olympic', 'other']);
export type MovementPattern = z.infer<typeof movementPatternSchema>;

/** `front` includes the rear view. */
export const cameraViewSchema = z.enum(['side', 'oblique', 'front']);
export type CameraView = z.infer<typeof cameraViewSchema>;

export const equipmentSchema = z.enum([
  'barbell',
  'dumbbell',
  'kettlebell',
  'machine',
  'cable',
  'band',
  'bodyweight',
  'other',
]);
export type Equipment = z.infer<typeof equipmentSchema>;

/** By standard id: a boolean enables or disables it, a number enables it with that threshold. */
export const standardsSchema = z.record(z.string(), z.union([z.boolean(), z.number()]));
export type Standards = z.infer<typeof standardsSchema>;

export const exerciseSchema = z.object({
  id: z.string(),
  name: z.string(),
  category: exerciseCategorySchema,
  aliases: z.array(z.string()),
  movementPattern: movementPatternSchema,
  movement: z.string(),
  equipment: equipmentSchema,
  standards: standardsSchema,
  bestView: cameraViewSchema,
  /** User-facing descriptions of the standards that decide the verdict. */
  checkedStandards: z.array(z.string()),
  /** User-facing names of the faults that affect score and cues. */
  checkedFaults: z.array(z.string()),
  /** False if the movement has been tested on generated pose tracks only. */
  testedOnRealFootage: z.boolean(),
});
export type Exercise = z.infer<typeof exerciseSchema>;

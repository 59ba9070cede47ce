import type { Exercise, Standards } from '@formcoach/contract';
import type { Check, Movement } from './movement';
import { MOVEMENTS, isMovementId } from './movements';

export type ExerciseRules = Pick<Exercise, 'movement' | 'standards'>;

/** A number replaces the limit of the first criterion; the alternatives, which use other measures, are dropped. */
function applySettings<Item extends Check>(checks: Item[], standards: Standards): Item[] {
  return checks.flatMap((check) => {
    const setting = standards[check.id] ?? !check.isOptional;
    if (typeof setting === 'boolean') return setting ? [check] : [];
    return [{ ...check, criteria: [{ ...check.criteria[0], limit: setting }] }];
  });
}

/** The exercise's movement, with only the checks that apply to the exercise. */
export function resolveMovement({ movement: movementId, standards: settings }: ExerciseRules): Movement {
  if (!isMovementId(movementId))
    throw new Error(`exercise.movement "${movementId}" is not a key of MOVEMENTS`);
  const movement: Movement = MOVEMENTS[movementId];
  const standards = applySettings(movement.standards, settings);
  const rangeStandard = standards.find(({ id }) => id === movement.range.standardId);
  return {
    ...movement,
    standards,
    faults: applySettings(movement.faults, settings),
    range: { ...movement.range, target: rangeStandard?.criteria[0].limit ?? movement.range.target },
  };
}

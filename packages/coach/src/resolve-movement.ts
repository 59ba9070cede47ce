import type { Exercise, Standards } from '@formcoach/contract';
import type { Check, Movement, RangeRule } from './movement';
import { MOVEMENTS, isMovementId } from './movements';

export type ExerciseRules = Pick<Exercise, 'movement' | 'standards' | 'equipment'>;

/** A number replaces the limit of the first criterion; the alternatives, which use other measures, are dropped. */
function applySettings<Item extends Check>(checks: Item[], standards: Standards): Item[] {
  return checks.flatMap((check) => {
    const setting = standards[check.id] ?? !check.isOptional;
    if (typeof setting === 'boolean') return setting ? [check] : [];
    return [{ ...check, criteria: [{ ...check.criteria[0], limit: setting }] }];
  });
}

/** Moves the range's target to an adjusted limit of its standard. */
function adjustRange({ range, standards }: Movement, settings: Standards): RangeRule {
  const standard = standards.find(({ id }) => id === range.standardId);
  const limit = standard && settings[standard.id];
  if (!standard || typeof limit !== 'number') return range;
  if (standard.criteria[0].metric.measure !== range.metric.measure) {
    throw new Error(`standards.${standard.id} must be a boolean, because the range uses another measure`);
  }
  return { ...range, target: limit };
}

/** The exercise's movement, with only the checks that apply to the exercise. */
export function resolveMovement({
  movement: movementId,
  standards: settings,
  equipment,
}: ExerciseRules): Movement {
  if (!isMovementId(movementId))
    throw new Error(`exercise.movement "${movementId}" is not a key of MOVEMENTS`);
  const movement = MOVEMENTS[movementId];
  return {
    ...movement,
    canBeUnilateral: movement.canBeUnilateral && (equipment !== 'barbell' || settings.unilateral === true),
    // Dumbbells are set down at the bottom after the last rep, which is not a failed lift.
    unreturnedCycle:
      equipment === 'dumbbell' && movement.unreturnedCycle === 'attempt' ? 'none' : movement.unreturnedCycle,
    standards: applySettings(movement.standards, settings),
    faults: applySettings(movement.faults, { barDrifts: equipment === 'barbell', ...settings }),
    range: adjustRange(movement, settings),
  };
}

import { resolveMovement, type MovementId } from '@formcoach/coach';
import type { CameraView, Equipment, Exercise, ExerciseCategory, Standards } from '@formcoach/contract';

export interface ExerciseEntry {
  name: string;
  aliases?: string[];
  /** Default: the group's. */
  equipment?: Equipment;
  /** Merged over the group's. */
  standards?: Standards;
  /** Default: the group's. */
  category?: ExerciseCategory;
  /** Default: the movement's. */
  bestView?: CameraView;
}

export interface ExerciseGroup {
  movement: MovementId;
  category: ExerciseCategory;
  equipment: Equipment;
  /** Adjustments to the movement's defaults, by check id. */
  standards?: Standards;
  exercises: ExerciseEntry[];
}

/** Sessions store this id, so a released exercise's name may change only in case or punctuation. */
function createExerciseId(name: string): string {
  return name
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[^a-z0-9]+/)
    .filter(Boolean)
    .join('-');
}

export function expandGroup(group: ExerciseGroup): Exercise[] {
  return group.exercises.map((entry) => {
    const settings = { ...group.standards, ...entry.standards };
    const equipment = entry.equipment ?? group.equipment;
    const movement = resolveMovement({ movement: group.movement, standards: settings, equipment });
    return {
      id: createExerciseId(entry.name),
      name: entry.name,
      category: entry.category ?? group.category,
      aliases: entry.aliases ?? [],
      movementPattern: movement.pattern,
      movement: group.movement,
      equipment,
      standards: { ...Object.fromEntries(movement.standards.map(({ id }) => [id, true])), ...settings },
      bestView: entry.bestView ?? movement.bestView,
      checkedStandards: movement.standards.map(({ requirement }) => requirement),
      checkedFaults: movement.faults.map(({ label }) => label),
      testedOnRealFootage: movement.testedOnRealFootage,
    };
  });
}

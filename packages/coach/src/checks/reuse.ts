import type { Check } from '../movement';

/** A check of another movement, for a movement that shares it. */
export function getCheck<Item extends Check>(checks: Item[], id: string): Item {
  const check = checks.find((candidate) => candidate.id === id);
  if (!check) throw new Error(`checks has no item with id "${id}"`);
  return check;
}

export function replaceCue<Item extends Check>(check: Item, cue: string): Item {
  return { ...check, missed: { ...check.missed, cue } };
}

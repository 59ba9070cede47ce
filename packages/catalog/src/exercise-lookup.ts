import type { Exercise } from '@formcoach/contract';
import { getCanonicalWords, getNameKey, getWordsKey } from './search-normalization';

/** Words that restate the default, as in "standing curl with dumbbells". */
const FILLER_WORDS = new Set(['standing', 'regular', 'with', 'on', 'a', 'the', 'exercise']);

/** One key that ignores spacing and one that ignores word order. */
function getLooseKeys(name: string): string[] {
  const words = [...new Set(getCanonicalWords(name))].filter((word) => !FILLER_WORDS.has(word));
  return [getWordsKey(words), words.toSorted().join(' ')];
}

/** Where exercises share a key, the first keeps it. */
function indexByKeys(
  exercises: readonly Exercise[],
  getKeys: (exercise: Exercise) => string[],
): Map<string, Exercise> {
  return new Map(
    exercises.toReversed().flatMap((exercise) => getKeys(exercise).map((key) => [key, exercise])),
  );
}

/** Indexes `exercises` and returns the lookup function. A name may be prefixed with its exercise's equipment. */
export function createExerciseLookup(exercises: readonly Exercise[]): (name: string) => Exercise | undefined {
  const exactIndex = indexByKeys(exercises, ({ id, name, aliases }) =>
    [id, name, ...aliases].map(getNameKey),
  );
  const looseIndex = indexByKeys(exercises, ({ name, aliases, equipment }) =>
    [name, ...aliases].flatMap((text) => [text, `${equipment} ${text}`]).flatMap(getLooseKeys),
  );
  return (name) =>
    exactIndex.get(getNameKey(name)) ?? getLooseKeys(name).flatMap((key) => looseIndex.get(key) ?? [])[0];
}

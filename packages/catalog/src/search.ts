import type { Exercise } from '@formcoach/contract';
import { buildTermIndex, findByPrefix, findWithTypo, type Occurrence, type TermIndex } from './search-index';
import { getCanonicalWords, getWordsKey } from './search-normalization';

/** Longer than any exercise name; bounds the work for pasted text. */
const MAX_QUERY_LENGTH = 100;

interface Match {
  exerciseIndex: number;
  /** The query is the exercise's name or one of its aliases. */
  isExact: boolean;
  typoCount: number;
  extraWordCount: number;
}

/** Returns `words` as typed, and with each adjacent pair joined ("dead lift" as "deadlift"). */
function getSpacingVariants(words: string[]): string[][] {
  const joinedVariants = words
    .slice(1)
    .map((word, index) => [...words.slice(0, index), `${words[index]}${word}`, ...words.slice(index + 2)]);
  return [words, ...joinedVariants];
}

function groupByExercise(occurrences: Occurrence[]): Map<number, Occurrence[]> {
  const groups = new Map<number, Occurrence[]>();
  for (const occurrence of occurrences) {
    const { exerciseIndex } = occurrence.phrase;
    groups.set(exerciseIndex, [...(groups.get(exerciseIndex) ?? []), occurrence]);
  }
  return groups;
}

/** Counts the words that the query and the exercise's closest phrase do not share. */
function countExtraWords(occurrencesByWord: Occurrence[][]): number {
  const phrases = new Set(occurrencesByWord.flat().map(({ phrase }) => phrase));
  const counts = [...phrases].map((phrase) => {
    let phraseOnlyCount = phrase.words.length;
    let queryOnlyCount = 0;
    for (const occurrences of occurrencesByWord) {
      const inPhrase = occurrences.filter((occurrence) => occurrence.phrase === phrase);
      if (inPhrase.length === 0) queryOnlyCount++;
      else phraseOnlyCount -= Math.min(...inPhrase.map(({ wordCount }) => wordCount));
    }
    return Math.abs(phraseOnlyCount) + queryOnlyCount;
  });
  return Math.min(...counts);
}

/** Finds the exercises in which each of `words` occurs, in the name or in any alias. */
function findMatches(index: TermIndex, words: string[], { allowTypos }: { allowTypos: boolean }): Match[] {
  const queryKey = getWordsKey(words);
  const lookups = words.map((word) => ({
    literal: groupByExercise(findByPrefix(index, word)),
    fuzzy: groupByExercise(allowTypos ? findWithTypo(index, word) : []),
  }));
  const candidates = new Set(lookups.flatMap(({ literal, fuzzy }) => [...literal.keys(), ...fuzzy.keys()]));

  return [...candidates].flatMap((exerciseIndex) => {
    const occurrencesByWord = lookups.map(
      ({ literal, fuzzy }) => literal.get(exerciseIndex) ?? fuzzy.get(exerciseIndex) ?? [],
    );
    if (occurrencesByWord.some((occurrences) => occurrences.length === 0)) return [];
    return {
      exerciseIndex,
      isExact: occurrencesByWord.flat().some(({ phrase }) => getWordsKey(phrase.words) === queryKey),
      typoCount: lookups.filter(({ literal }) => !literal.has(exerciseIndex)).length,
      extraWordCount: countExtraWords(occurrencesByWord),
    };
  });
}

function compareMatches(first: Match, second: Match): number {
  return (
    Number(second.isExact) - Number(first.isExact) ||
    first.typoCount - second.typoCount ||
    first.extraWordCount - second.extraWordCount ||
    first.exerciseIndex - second.exerciseIndex
  );
}

/**
 * Indexes `exercises` and returns the search function. Results are ordered by exact name or alias, then the
 * fewest extra words, then the order of `exercises`. A blank query returns all of them.
 */
export function createExerciseSearch<Entry extends Pick<Exercise, 'name' | 'aliases'>>(
  exercises: readonly Entry[],
): (query: string) => Entry[] {
  const index = buildTermIndex(
    exercises.flatMap(({ name, aliases }, exerciseIndex) =>
      [name, ...aliases].map((text) => ({ exerciseIndex, words: getCanonicalWords(text) })),
    ),
  );

  return (query) => {
    if (query.trim() === '') return [...exercises];
    const variants = getSpacingVariants(getCanonicalWords(query.trim().slice(0, MAX_QUERY_LENGTH)));
    let matches = variants.flatMap((words) => findMatches(index, words, { allowTypos: false }));
    // Typos are a fallback, so that "back squat" does not list "hack squat".
    if (matches.length === 0) {
      matches = variants.flatMap((words) => findMatches(index, words, { allowTypos: true }));
    }
    const rankedIndexes = new Set(matches.sort(compareMatches).map(({ exerciseIndex }) => exerciseIndex));
    return [...rankedIndexes].flatMap((exerciseIndex) => exercises[exerciseIndex] ?? []);
  };
}

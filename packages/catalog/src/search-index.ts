import SearchableMap from 'minisearch/SearchableMap';

/** Unspaced input matches up to this many consecutive words, as in "chesttobarpullup". */
const MAX_JOINED_WORD_COUNT = 5;
/** Shorter words are within one edit of too many terms. */
const MIN_FUZZY_WORD_LENGTH = 4;
const MIN_TWO_EDIT_WORD_LENGTH = 8;

/** The normalized words of an exercise's name, or of one alias. */
export interface Phrase {
  exerciseIndex: number;
  words: string[];
}

/** An occurrence of a term, which is `wordCount` consecutive words of `phrase` joined together. */
export interface Occurrence {
  phrase: Phrase;
  wordCount: number;
}

export type TermIndex = SearchableMap<Occurrence[]>;

export function buildTermIndex(phrases: readonly Phrase[]): TermIndex {
  const occurrencesByTerm = new Map<string, Occurrence[]>();
  for (const phrase of phrases) {
    for (let start = 0; start < phrase.words.length; start++) {
      const maxWordCount = Math.min(MAX_JOINED_WORD_COUNT, phrase.words.length - start);
      let term = '';
      for (let wordCount = 1; wordCount <= maxWordCount; wordCount++) {
        term += phrase.words[start + wordCount - 1];
        const occurrences = occurrencesByTerm.get(term);
        if (occurrences) occurrences.push({ phrase, wordCount });
        else occurrencesByTerm.set(term, [{ phrase, wordCount }]);
      }
    }
  }
  return SearchableMap.from(occurrencesByTerm);
}

export function findByPrefix(index: TermIndex, word: string): Occurrence[] {
  return [...index.atPrefix(word).values()].flat();
}

function getTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

function getMaxEditDistance(word: string): number {
  if (word.length < MIN_FUZZY_WORD_LENGTH) return 0;
  return word.length < MIN_TWO_EDIT_WORD_LENGTH ? 1 : 2;
}

/** Levenshtein distance counts a transposition as two edits, so transpositions are looked up separately. */
export function findWithTypo(index: TermIndex, word: string): Occurrence[] {
  const fuzzyResults = [...index.fuzzyGet(word, getMaxEditDistance(word)).values()];
  return [
    ...fuzzyResults.flatMap(([occurrences]) => occurrences),
    ...getTranspositions(word).flatMap((transposition) => findByPrefix(index, transposition)),
  ];
}

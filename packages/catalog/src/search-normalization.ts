const COMBINING_MARKS_AND_APOSTROPHES = /[\u0300-\u036f]|['‘’]/g;

/** Words this short keep a final "s", because they are abbreviations such as OHS. */
const MAX_UNINFLECTED_WORD_LENGTH = 3;
/** Keys this short keep each "s", which distinguishes abbreviations such as HSC and HC. */
const MAX_ABBREVIATION_LENGTH = 5;

const IRREGULAR_SINGULARS = new Map([
  ['abs', 'ab'],
  ['calves', 'calf'],
  ['ins', 'in'],
  ['ups', 'up'],
]);

/** Abbreviations and synonyms, matched in space-separated stems, and the catalog's term for each. */
const SYNONYMS: [pattern: RegExp, replacement: string][] = [
  [/\bbb\b/g, 'barbell'],
  [/\bdb\b/g, 'dumbbell'],
  [/\bkb\b/g, 'kettlebell'],
  [/\b(resistance )?band\b/g, 'banded'],
  [/\bmed ball\b/g, 'medicine ball'],
  [/\b(swiss|exercise|physio) ball\b/g, 'stability ball'],
  [/\b(one|1|single) (arm|leg)(ed|ged)?\b/g, 'single $2'],
  [/\balternate\b/g, 'alternating'],
];

/** Maps a word's singular and plural to one stem, which need not be a word itself. */
function getStem(word: string): string {
  const irregularSingular = IRREGULAR_SINGULARS.get(word);
  if (irregularSingular) return irregularSingular;
  if (word.length <= MAX_UNINFLECTED_WORD_LENGTH || !/(s|[iy]e)$/.test(word)) return word;
  return word
    .replace(/[iy]es?$/, 'y')
    .replace(/(ss|sh|ch|x)es$/, '$1')
    .replace(/([^s])s$/, '$1');
}

/** Splits `name` into lowercase ASCII stems. "&" becomes "and". */
export function getNameWords(name: string): string[] {
  const words = name
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS_AND_APOSTROPHES, '')
    .replace(/&/g, ' and ')
    .match(/[a-z0-9]+/g);
  return (words ?? []).map(getStem);
}

/** `getNameWords`, with each abbreviation and synonym replaced by the catalog's term. */
export function getCanonicalWords(name: string): string[] {
  const text = SYNONYMS.reduce(
    (current, [pattern, replacement]) => current.replace(pattern, replacement),
    getNameWords(name).join(' '),
  );
  return text.split(' ').filter(Boolean);
}

/** `getNameKey` for the output of `getNameWords`. */
export function getWordsKey(words: readonly string[]): string {
  const key = words.join('');
  // Unspaced input hides inner plurals ("toestobar"), so no "s" after the first character is significant.
  return key.length > MAX_ABBREVIATION_LENGTH ? key.replace(/\Bs/g, '') : key;
}

/** Names that differ only in case, accents, punctuation, spacing or plurals have equal keys. */
export function getNameKey(name: string): string {
  return getWordsKey(getNameWords(name));
}

import { getAthleteLabelKey } from '@formcoach/contract';

const MAX_SUGGESTION_COUNT = 4;

/** The first `knownLabels` that have a word starting with `typedText`, except an exact match. */
export function suggestAthleteLabels(knownLabels: string[], typedText: string): string[] {
  const typedKey = getAthleteLabelKey(typedText);
  return knownLabels
    .filter((label) => {
      const key = getAthleteLabelKey(label);
      return key !== typedKey && (key.startsWith(typedKey) || key.includes(` ${typedKey}`));
    })
    .slice(0, MAX_SUGGESTION_COUNT);
}

import { z } from 'zod';

export const MAX_ATHLETE_LABEL_LENGTH = 60;

function normalizeAthleteLabel(label: string): string {
  return label
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** An empty result means no label. */
export const athleteLabelSchema = z
  .string()
  .overwrite(normalizeAthleteLabel)
  .max(MAX_ATHLETE_LABEL_LENGTH, `Use at most ${MAX_ATHLETE_LABEL_LENGTH} characters.`);

/** Labels with equal keys name the same athlete. */
export function getAthleteLabelKey(label: string): string {
  return normalizeAthleteLabel(label).toLowerCase();
}

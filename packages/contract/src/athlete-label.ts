import { z } from 'zod';

export const MAX_ATHLETE_LABEL_LENGTH = 60;

/** Zero-width spaces and direction marks, which a name copied from a contact or chat can carry. */
const INVISIBLE_MARK_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

function normalizeAthleteLabel(label: string): string {
  return label
    .replace(INVISIBLE_MARK_PATTERN, '')
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** An empty result means no label. */
export const athleteLabelSchema = z
  .string()
  .overwrite(normalizeAthleteLabel)
  .max(MAX_ATHLETE_LABEL_LENGTH, `Use at most ${MAX_ATHLETE_LABEL_LENGTH} characters.`);

/** Labels with equal keys name the same athlete. An iPhone's keyboard types ’ for an apostrophe. */
export function getAthleteLabelKey(label: string): string {
  return normalizeAthleteLabel(label).toLowerCase().replace(/’/g, "'");
}

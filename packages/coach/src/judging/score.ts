import type { CueCategory, ScoreParts, Verdict } from '@formcoach/contract';
import { sum } from 'simple-statistics';

export interface ScorePart {
  name: keyof ScoreParts;
  /** The category of the checks that reduce it. */
  category: CueCategory;
  /** In tenths of the score. */
  weight: number;
}

export const SCORE_PARTS = [
  { name: 'range', category: 'range', weight: 4 },
  { name: 'postureStability', category: 'posture', weight: 3 },
  { name: 'tempoConsistency', category: 'tempo', weight: 2 },
  { name: 'control', category: 'control', weight: 1 },
] as const satisfies ScorePart[];

const MAX_INVALID_REP_SCORE = 59;

export function calculateScore(parts: ScoreParts, verdict: Verdict): number {
  const score = Math.round(sum(SCORE_PARTS.map(({ name, weight }) => weight * parts[name])) / 10);
  return verdict === 'valid' ? score : Math.min(score, MAX_INVALID_REP_SCORE);
}

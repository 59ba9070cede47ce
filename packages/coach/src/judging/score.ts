import type { ScoreParts, Verdict } from '@formcoach/contract';

const MAX_INVALID_REP_SCORE = 59;

export function calculateScore(
  { range, postureStability, tempoConsistency, control }: ScoreParts,
  verdict: Verdict,
): number {
  const score = Math.round(0.4 * range + 0.3 * postureStability + 0.2 * tempoConsistency + 0.1 * control);
  return verdict === 'valid' ? score : Math.min(score, MAX_INVALID_REP_SCORE);
}

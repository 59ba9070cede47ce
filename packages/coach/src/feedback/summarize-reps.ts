import type { Analysis, Rep, Verdict } from '@formcoach/contract';
import { mean } from 'simple-statistics';
import { findMaximumBy, getItem, getMedian } from '../math/series';
import { writeValidatedFeedback, type CueInput, type CueWriter } from './cue-writer';
import { writeNotices } from './notices';
import { RULE_BASED_CUE_WRITER } from './rule-based-writer';

type SetSummary = Omit<Analysis, 'analyzerVersion' | 'exerciseId' | 'view'>;

const MIN_FADE_POINTS = 10;
const MIN_BASELINE_REP_COUNT = 2;
/** An interval this many times the median is a break, not part of the rhythm. */
const BREAK_INTERVAL_RATIO = 1.5;

/** The first rep from which every score stays under every earlier score, and clearly under their mean. */
function findFormFadeRep(reps: Rep[]): Rep | undefined {
  const scores = reps.map(({ score }) => score);
  return reps.find((_, order) => {
    if (order < MIN_BASELINE_REP_COUNT) return false;
    const earlierScores = scores.slice(0, order);
    const bestLaterScore = Math.max(...scores.slice(order));
    return (
      bestLaterScore <= mean(earlierScores) - MIN_FADE_POINTS && bestLaterScore < Math.min(...earlierScores)
    );
  });
}

function getCadencePerMin(reps: Rep[]): number | null {
  const intervalsMs = reps.slice(1).map(({ turnMs }, order) => turnMs - getItem(reps, order).turnMs);
  if (intervalsMs.length === 0) return null;
  const maxIntervalMs = BREAK_INTERVAL_RATIO * getMedian(intervalsMs);
  return Math.round(60_000 / mean(intervalsMs.filter((intervalMs) => intervalMs <= maxIntervalMs)));
}

/** Everything in a report that follows from its reps. Struck reps are kept in `reps` and ignored otherwise. */
export function summarizeReps(input: CueInput, cueWriter: CueWriter = RULE_BASED_CUE_WRITER): SetSummary {
  const reps = input.reps.filter(({ edit }) => !edit?.struck);
  const filterByVerdict = (expected: Verdict): Rep[] => reps.filter(({ verdict }) => verdict === expected);
  const validReps = filterByVerdict('valid');
  const scoredReps = [...validReps, ...filterByVerdict('no_rep')];
  const bestCandidates = [validReps, scoredReps, reps].find(({ length }) => length > 0) ?? [];
  const hold = input.movement.kind === 'hold' ? reps[0] : undefined;

  return {
    avgScore: scoredReps.length === 0 ? 0 : Number(mean(scoredReps.map(({ score }) => score)).toFixed(1)),
    validCount: validReps.length,
    noRepCount: filterByVerdict('no_rep').length,
    attemptCount: filterByVerdict('attempt').length,
    bestRepIndex: findMaximumBy(bestCandidates, ({ score }) => score)?.index ?? null,
    formFadeRepIndex: findFormFadeRep(reps)?.index ?? null,
    holdSec: hold ? Math.round((hold.endMs - hold.startMs) / 100) / 10 : null,
    cadencePerMin: input.movement.kind === 'cyclic' ? getCadencePerMin(reps) : null,
    notices: writeNotices(reps, input.movement),
    ...writeValidatedFeedback(cueWriter, { ...input, reps }),
    reps: input.reps,
  };
}

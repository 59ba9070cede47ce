import type { Analysis, AnalysisErrorCode, Rep } from '@formcoach/contract';
import type { Label, LabelledRep } from '../labels';
import { getTurnMs, matchReps, type RepMatching, type RepPair } from './match-reps';

const HOLD_TOLERANCE_MS = 1000;
const NEGATIVE_ERROR_CODES: readonly string[] = ['no_reps', 'no_person'] satisfies AnalysisErrorCode[];

/** What the pipeline made of a clip. */
export type Outcome =
  | { analysis: Pick<Analysis, 'reps' | 'holdSec' | 'view'>; error?: undefined }
  | { analysis?: undefined; error: { code: string; message: string } };

export const ZERO_COUNTS = {
  found: 0,
  missed: 0,
  ghosts: 0,
  countedClips: 0,
  exactClips: 0,
  judgedReps: 0,
  correctVerdicts: 0,
  goodReps: 0,
  goodRepsRefused: 0,
  badReps: 0,
  badRepsCaught: 0,
  holds: 0,
  holdsWithinTolerance: 0,
  negatives: 0,
  negativesRefused: 0,
};
export type Counts = typeof ZERO_COUNTS;

export type Miss =
  | { kind: 'missed'; timeMs: number; labelled: LabelledRep }
  | { kind: 'ghost'; timeMs: number; detected: Rep }
  | { kind: 'verdict'; timeMs: number; labelled: LabelledRep; detected: Rep }
  | { kind: 'hold'; timeMs: number; labelledSec: number; measuredSec: number | null }
  | { kind: 'negative'; timeMs: number };

export interface ClipScore {
  counts: Counts;
  misses: Miss[];
}

function isJudged({ verdict }: LabelledRep): boolean {
  return verdict !== 'unsure';
}

function isGood({ verdict }: LabelledRep): boolean {
  return verdict === 'valid';
}

function isBad(rep: LabelledRep): boolean {
  return isJudged(rep) && !isGood(rep);
}

function isVerdictCorrect({ labelled, detected }: RepPair): boolean {
  return labelled.verdict === 'not_valid'
    ? detected.verdict !== 'valid'
    : labelled.verdict === detected.verdict;
}

function countReps({ found, missed, ghosts }: RepMatching): Counts {
  const requiredReps = [...found.map(({ labelled }) => labelled), ...missed];
  const refusedReps = found
    .filter(({ detected }) => detected.verdict !== 'valid')
    .map((pair) => pair.labelled);
  return {
    ...ZERO_COUNTS,
    found: found.length,
    missed: missed.length,
    ghosts: ghosts.length,
    countedClips: 1,
    exactClips: Number(missed.length === ghosts.length),
    judgedReps: requiredReps.filter(isJudged).length,
    correctVerdicts: found.filter(isVerdictCorrect).length,
    goodReps: requiredReps.filter(isGood).length,
    goodRepsRefused: refusedReps.filter(isGood).length,
    badReps: requiredReps.filter(isBad).length,
    badRepsCaught: refusedReps.filter(isBad).length,
  };
}

function listRepMisses({ found, missed, ghosts }: RepMatching): Miss[] {
  const misjudged = found.filter((pair) => isJudged(pair.labelled) && !isVerdictCorrect(pair));
  return [
    ...missed.map((labelled): Miss => ({ kind: 'missed', timeMs: getTurnMs(labelled), labelled })),
    ...ghosts.map((detected): Miss => ({ kind: 'ghost', timeMs: detected.turnMs, detected })),
    ...misjudged.map((pair): Miss => ({ kind: 'verdict', timeMs: getTurnMs(pair.labelled), ...pair })),
  ].sort((a, b) => a.timeMs - b.timeMs);
}

function scoreReps(label: Label, { analysis }: Outcome): ClipScore {
  const matching = matchReps(label, analysis?.reps ?? []);
  return { counts: countReps(matching), misses: listRepMisses(matching) };
}

function scoreHold([fromSec, toSec]: [number, number], { analysis }: Outcome): ClipScore {
  const labelledSec = toSec - fromSec;
  const measuredSec = analysis?.holdSec ?? null;
  const isWithinTolerance =
    measuredSec !== null && Math.round(Math.abs(measuredSec - labelledSec) * 1000) <= HOLD_TOLERANCE_MS;
  return {
    counts: { ...ZERO_COUNTS, holds: 1, holdsWithinTolerance: Number(isWithinTolerance) },
    misses: isWithinTolerance ? [] : [{ kind: 'hold', timeMs: fromSec * 1000, labelledSec, measuredSec }],
  };
}

function scoreNegative(label: Label, outcome: Outcome): ClipScore {
  const { counts, misses } = scoreReps(label, outcome);
  const isRefused = outcome.error !== undefined && NEGATIVE_ERROR_CODES.includes(outcome.error.code);
  return {
    counts: { ...counts, negatives: 1, negativesRefused: Number(isRefused) },
    misses: isRefused ? [] : [{ kind: 'negative', timeMs: 0 }, ...misses],
  };
}

/** Scores one clip by the method in docs/accuracy.md. */
export function scoreClip(label: Label, outcome: Outcome): ClipScore {
  if (label.reps.length > 0) return scoreReps(label, outcome);
  return label.holdSec ? scoreHold(label.holdSec, outcome) : scoreNegative(label, outcome);
}

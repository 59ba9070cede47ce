import type { Rep } from '@formcoach/contract';
import { SCORE_PARTS, type ScorePart } from '../judging/score';
import { findMaximumBy } from '../math/series';
import type { Check, Wording } from '../movement';
import { findMeasurements } from './findings';
import { formatRepSubject } from './format';
import { createImprovement, type UnrankedItem } from './report-items';

/** A valid rep that scores less is given a reason. */
const MIN_UNEXPLAINED_SCORE = 90;
/** Below that of any fault. */
const SEVERITY = 0.2;

const PART_WORDINGS: Record<ScorePart['name'], Wording> = {
  range: {
    title: 'Use the whole range',
    finding: 'counted, but stopped short of the full range',
    cue: 'Go a little further before you turn around.',
  },
  postureStability: {
    title: 'Steady your trunk',
    finding: 'strayed from your usual trunk angle',
    cue: 'Brace first, and find the same position every time.',
  },
  tempoConsistency: {
    title: 'Even out your tempo',
    finding: 'moved at an uneven pace',
    cue: 'Find one rhythm and stay with it.',
  },
  control: {
    title: 'Stay steady',
    finding: 'wavered instead of staying smooth',
    cue: 'Stay tight from start to finish.',
  },
};

interface Reason extends Pick<UnrankedItem, 'checkId' | 'category'> {
  rep: Rep;
  wording: Wording;
  atMs: number;
}

/** The score part that costs the rep most or, if one reduces that part, the close call. */
function findReason(rep: Rep, checks: Check[]): Reason {
  const { name, category } =
    findMaximumBy(SCORE_PARTS, (part) => part.weight * (100 - rep.parts[part.name])) ?? SCORE_PARTS[0];
  for (const check of checks.filter((candidate) => candidate.category === category)) {
    const measurement = findMeasurements([rep], check.id)[0]?.measurement;
    if (measurement?.result !== 'close') continue;
    const wording = { ...check.missed, finding: `only just passed the check for “${check.label}”` };
    return { rep, checkId: check.id, category, wording, atMs: measurement.atMs };
  }
  return { rep, checkId: name, category, wording: PART_WORDINGS[name], atMs: rep.turnMs };
}

/** Items for the low scores of valid reps that `improvements` do not account for. */
export function describeLowScores(
  reps: Rep[],
  checks: Check[],
  improvements: UnrankedItem[],
): UnrankedItem[] {
  const reasons = reps
    .filter(({ verdict, score, edit }) => verdict === 'valid' && !edit && score < MIN_UNEXPLAINED_SCORE)
    .filter(({ index }) => !improvements.some(({ repIndexes }) => repIndexes.includes(index)))
    .map((rep) => findReason(rep, checks))
    .filter((reason) => !improvements.some(({ checkId }) => checkId === reason.checkId));

  return [...new Set(reasons.map(({ checkId }) => checkId))].flatMap((checkId) => {
    const sameReasons = reasons.filter((reason) => reason.checkId === checkId);
    const worst = findMaximumBy(sameReasons, ({ rep }) => -rep.score);
    if (!worst) return [];
    const affectedReps = sameReasons.map(({ rep }) => rep);
    const { title, finding, cue } = worst.wording;
    const detail = `${formatRepSubject(affectedReps, reps.length)} ${finding}.`;
    const content = { checkId, category: worst.category, severity: SEVERITY, title, detail, cue };
    return [createImprovement(content, affectedReps, worst.rep, worst.atMs)];
  });
}

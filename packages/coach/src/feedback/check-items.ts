import type { Rep } from '@formcoach/contract';
import { getMargin } from '../judging/run-check';
import { findMaximumBy } from '../math/series';
import type { Check, Wording } from '../movement';
import { findMeasurements, findMisses, type Finding } from './findings';
import { formatFinding, formatRepSubject } from './format';
import { createImprovement, createStrength, type ItemContent, type UnrankedItem } from './report-items';

/** Share of the completed reps that must clearly pass a check before it is praised. */
const MIN_PRAISED_FRACTION = 0.6;

function getReps(findings: Finding[]): Rep[] {
  return findings.map(({ rep }) => rep);
}

/** Prefers a completed rep, which shows a fault better than an attempt does. */
function findWorstFinding(findings: Finding[]): Finding | undefined {
  const completed = findings.filter(({ rep }) => rep.verdict !== 'attempt');
  return findMaximumBy(
    completed.length > 0 ? completed : findings,
    ({ measurement }) => -getMargin(measurement),
  );
}

function createContent(
  check: Check,
  wording: Wording,
  findings: Finding[],
  worst: Finding,
  setRepCount: number,
): ItemContent {
  const { required, unit } = worst.measurement;
  // A rep judged by an alternative criterion has a value of another measure.
  const measuredValues = findings
    .filter(({ measurement }) => measurement.required === required)
    .map(({ measurement }) => measurement.measured ?? 0);
  return {
    checkId: check.id,
    category: check.category,
    severity: check.severity,
    title: wording.title,
    detail: `${formatRepSubject(getReps(findings), setRepCount)} ${formatFinding(wording.finding, measuredValues, required, unit)}.`,
    cue: wording.cue,
  };
}

export function describeMisses(check: Check, reps: Rep[]): UnrankedItem[] {
  const misses = findMisses(reps, check.id);
  const worst = findWorstFinding(misses);
  if (!worst) return [];
  const content = createContent(check, check.missed, misses, worst, reps.length);
  return [createImprovement(content, getReps(misses), worst.rep, worst.measurement.atMs)];
}

export function describePasses(check: Check, reps: Rep[]): UnrankedItem[] {
  const completedReps = reps.filter(({ verdict }) => verdict !== 'attempt');
  const passes = findMeasurements(completedReps, check.id).filter(
    ({ measurement }) => measurement.result === 'met',
  );
  const worst = findWorstFinding(passes);
  if (!worst || !('title' in check.met) || passes.length < MIN_PRAISED_FRACTION * completedReps.length)
    return [];
  return [createStrength(createContent(check, check.met, passes, worst, reps.length), getReps(passes))];
}

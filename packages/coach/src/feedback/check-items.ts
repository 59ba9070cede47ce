import type { Rep } from '@formcoach/contract';

import { getMargin } from '../judging/run-check';
import { findMaximumBy } from '../math/series';
import type { Check, Wording } from '../movement';
import { findMeasurements, findMisses, type Finding, type WeightedItem } from './findings';
import { formatFinding, formatRepSubject } from './format';

/** Share of the set's reps that must clearly pass a check before it is praised. */
const MIN_PRAISED_FRACTION = 0.6;

function createItem(
  check: Check,
  wording: Wording,
  findings: Finding[],
  setRepCount: number,
): WeightedItem[] {
  // A completed rep shows a fault better than an attempt does.
  const completed = findings.filter(({ rep }) => rep.verdict !== 'attempt');
  const worst = findMaximumBy(
    completed.length > 0 ? completed : findings,
    ({ measurement }) => -getMargin(measurement),
  );
  if (!worst) return [];
  const repIndexes = findings.map(({ rep }) => rep.index);
  const { required, unit, atMs, result } = worst.measurement;
  const measuredValues = findings
    .filter(({ measurement }) => measurement.required === required)
    .map(({ measurement }) => measurement.measured ?? 0);
  return [
    {
      title: wording.title,
      detail: `${formatRepSubject(repIndexes, setRepCount)} ${formatFinding(wording.finding, measuredValues, required, unit)}.`,
      cue: wording.cue,
      category: check.category,
      checkId: check.id,
      repIndexes,
      evidence: result === 'missed' ? { repIndex: worst.rep.index, atMs } : null,
      weight: repIndexes.length * check.severity,
    },
  ];
}

export function describeMisses(check: Check, reps: Rep[]): WeightedItem[] {
  return createItem(check, check.missed, findMisses(reps, check.id), reps.length);
}

export function describePasses(check: Check, reps: Rep[]): WeightedItem[] {
  const passes = findMeasurements(reps, check.id).filter(
    ({ rep, measurement }) => measurement.result === 'met' && rep.verdict !== 'attempt',
  );
  const isEarned =
    passes.length >= MIN_PRAISED_FRACTION * reps.length && findMisses(reps, check.id).length === 0;
  return check.met && isEarned ? createItem(check, check.met, passes, reps.length) : [];
}

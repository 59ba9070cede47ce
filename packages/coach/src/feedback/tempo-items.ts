import type { Rep } from '@formcoach/contract';
import { getMovingSec } from '../judging/timing';
import { findMaximumBy, getMedian } from '../math/series';
import type { Movement } from '../movement';
import { formatRepSubject, formatValue } from './format';
import { createImprovement, createStrength, type UnrankedItem } from './report-items';

const MIN_COMPARED_REP_COUNT = 3;
const MIN_CONSISTENT_TEMPO_PART = 82;
const MAX_UNEVEN_TEMPO_PART = 62;
const TEMPO_ITEM = { checkId: 'tempoConsistency', category: 'tempo', severity: 1.5 } as const;

/** The valid reps, since a short rep is quicker for that reason alone. Empty if a fault already covers tempo. */
function selectComparableReps(reps: Rep[]): Rep[] {
  const validReps = reps.filter(({ verdict }) => verdict === 'valid');
  const hasTempoFault = reps.some(({ faultChecks }) =>
    faultChecks.some(({ unit, result }) => unit === 'sec' && result === 'missed'),
  );
  return validReps.length < MIN_COMPARED_REP_COUNT || hasTempoFault ? [] : validReps;
}

function getTempoNoun({ kind }: Movement): string {
  return kind === 'cyclic' ? 'rhythm' : 'tempo';
}

/** An explosive rep has no lowering-speed check, and is never told to slow down. */
function canBeTooFast({ faultChecks }: Rep): boolean {
  return faultChecks.some(({ fault }) => fault === 'fastLowering');
}

export function describeUnevenTempo(reps: Rep[], movement: Movement): UnrankedItem[] {
  const comparableReps = selectComparableReps(reps);
  const typicalSec = getMedian(comparableReps.map(getMovingSec));
  const unevenReps = comparableReps.filter(
    (rep) =>
      rep.parts.tempoConsistency <= MAX_UNEVEN_TEMPO_PART &&
      (canBeTooFast(rep) || getMovingSec(rep) > typicalSec),
  );
  const worstRep = findMaximumBy(unevenReps, ({ parts }) => -parts.tempoConsistency);
  if (!worstRep) return [];
  const noun = getTempoNoun(movement);
  const content = {
    ...TEMPO_ITEM,
    title: `Even out your ${noun}`,
    detail: `${formatRepSubject(unevenReps, reps.length)} broke the ${noun}: ${formatValue(getMovingSec(worstRep), 'sec')} against your usual ${formatValue(typicalSec, 'sec')}.`,
    cue: 'Move at the same pace on every rep.',
  };
  return [createImprovement(content, unevenReps, worstRep)];
}

export function describeEvenTempo(reps: Rep[], movement: Movement): UnrankedItem[] {
  const comparableReps = selectComparableReps(reps);
  const isEven = comparableReps.every(({ parts }) => parts.tempoConsistency >= MIN_CONSISTENT_TEMPO_PART);
  if (comparableReps.length === 0 || !isEven) return [];
  const noun = getTempoNoun(movement);
  const typicalDuration = formatValue(getMedian(comparableReps.map(getMovingSec)), 'sec');
  const content = {
    ...TEMPO_ITEM,
    title: `Consistent ${noun}`,
    detail: `${formatRepSubject(comparableReps, reps.length)} took about ${typicalDuration} each, pauses aside.`,
    cue: `Keep that ${noun}.`,
  };
  return [createStrength(content, comparableReps)];
}

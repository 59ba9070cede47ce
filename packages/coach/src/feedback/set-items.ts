import type { Rep } from '@formcoach/contract';
import { mean } from 'simple-statistics';
import { getMovingSec } from '../judging/timing';
import { MIN_COMPLETED_RANGE } from '../judging/verdict';
import { findMaximumBy, getMedian } from '../math/series';
import type { Movement } from '../movement';
import type { WeightedItem } from './findings';
import { formatRepSubject, formatValue } from './format';

// Items about the set as a whole, which no single check measures.

const MIN_REP_COUNT_FOR_TEMPO = 3;
const MIN_CONSISTENT_TEMPO_PART = 82;
const MAX_UNEVEN_TEMPO_PART = 62;
const UNFINISHED_SEVERITY = 6;
const STEADY_HOLD_SEVERITY = 6;
const TEMPO_SEVERITY = 1.5;
const MIN_STEADY_CONTROL_PART = 88;

export const UNFINISHED_REP_CUE = 'Choose a load or a pace at which you can finish every rep.';

type ItemText = Pick<WeightedItem, 'checkId' | 'category' | 'title' | 'detail' | 'cue'>;

function createItem(text: ItemText, reps: Rep[], severity: number, worstRep?: Rep): WeightedItem {
  return {
    ...text,
    repIndexes: reps.map(({ index }) => index),
    evidence: worstRep ? { repIndex: worstRep.index, atMs: worstRep.turnMs } : null,
    weight: reps.length * severity,
  };
}

/** Attempts that no missed standard explains. */
function describeUnfinishedReps(reps: Rep[]): WeightedItem[] {
  const attempts = reps.filter(
    ({ verdict, checks, edit }) =>
      verdict === 'attempt' && !edit && checks.every(({ result }) => result !== 'missed'),
  );
  if (attempts.length === 0) return [];
  const meanRange = mean(attempts.map(({ rangeMetric }) => rangeMetric));
  const finding =
    meanRange < MIN_COMPLETED_RANGE
      ? `covered only about ${formatValue(100 * meanRange, 'percent')} of the range`
      : 'did not reach the finish position';
  const text: ItemText = {
    checkId: 'unfinishedRep',
    category: 'range',
    title: 'Finish the rep',
    detail: `${formatRepSubject(
      attempts.map(({ index }) => index),
      reps.length,
    )} ${finding}.`,
    cue: UNFINISHED_REP_CUE,
  };
  return [
    createItem(
      text,
      attempts,
      UNFINISHED_SEVERITY,
      findMaximumBy(attempts, ({ rangeMetric }) => -rangeMetric),
    ),
  ];
}

/** Only valid reps are compared, since a short rep is quicker for that reason alone. */
function describeTempo(reps: Rep[], { kind, faults }: Movement): WeightedItem[] {
  const validReps = reps.filter(({ verdict }) => verdict === 'valid');
  const hasTempoFault = reps.some(({ faultChecks }) =>
    faultChecks.some(({ unit, result }) => unit === 'sec' && result === 'missed'),
  );
  if (validReps.length < MIN_REP_COUNT_FOR_TEMPO || hasTempoFault) return [];
  const noun = kind === 'cyclic' ? 'rhythm' : 'tempo';
  const typicalSec = getMedian(validReps.map(getMovingSec));
  const typicalDuration = formatValue(typicalSec, 'sec');
  const formatSubject = (subset: Rep[]): string =>
    formatRepSubject(
      subset.map(({ index }) => index),
      reps.length,
    );

  // An explosive movement has no lowering-speed check, and is never told to slow down.
  const canBeTooFast = faults.some(({ id }) => id === 'fastLowering');
  const unevenReps = validReps.filter(
    (rep) =>
      rep.parts.tempoConsistency <= MAX_UNEVEN_TEMPO_PART && (canBeTooFast || getMovingSec(rep) > typicalSec),
  );
  const worstRep = findMaximumBy(unevenReps, ({ parts }) => -parts.tempoConsistency);
  if (worstRep) {
    const text: ItemText = {
      checkId: 'tempoConsistency',
      category: 'tempo',
      title: `Even out your ${noun}`,
      detail: `${formatSubject(unevenReps)} broke the ${noun}: ${formatValue(getMovingSec(worstRep), 'sec')} against your usual ${typicalDuration}.`,
      cue: 'Move at the same pace on every rep.',
    };
    return [createItem(text, unevenReps, TEMPO_SEVERITY, worstRep)];
  }

  if (validReps.some(({ parts }) => parts.tempoConsistency < MIN_CONSISTENT_TEMPO_PART)) return [];
  const text: ItemText = {
    checkId: 'tempoConsistency',
    category: 'tempo',
    title: `Consistent ${noun}`,
    detail: `${formatSubject(validReps)} took about ${typicalDuration} each, pauses aside.`,
    cue: `Keep that ${noun}.`,
  };
  return [createItem(text, validReps, TEMPO_SEVERITY)];
}

function describeSteadyHold(reps: Rep[]): WeightedItem[] {
  return reps
    .filter(({ verdict, parts }) => verdict === 'valid' && parts.control >= MIN_STEADY_CONTROL_PART)
    .map((rep) => {
      const text: ItemText = {
        checkId: 'steadyHold',
        category: 'control',
        title: 'Steady position',
        detail: `You held your position for ${formatValue((rep.endMs - rep.startMs) / 1000, 'sec')}.`,
        cue: 'Keep breathing, and add a few seconds next time.',
      };
      return createItem(text, [rep], STEADY_HOLD_SEVERITY);
    });
}

export function describeSet(reps: Rep[], movement: Movement): WeightedItem[] {
  return movement.kind === 'hold'
    ? describeSteadyHold(reps)
    : [...describeUnfinishedReps(reps), ...describeTempo(reps, movement)];
}

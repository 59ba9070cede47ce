import type { Analysis, Rep } from '@formcoach/contract';
import { isStruck } from './reps';

export type TimedRep = Rep & { relativeSpeed: number };

export function getTimedReps(reps: Rep[]): TimedRep[] {
  return reps.filter((rep): rep is TimedRep => rep.relativeSpeed !== null && !isStruck(rep));
}

export function formatSpeed({ relativeSpeed }: TimedRep): string {
  return `${Math.round(relativeSpeed * 100)}%`;
}

/** `timedReps` must not be empty. */
export function describeSpeed(timedReps: TimedRep[]): string {
  const slowest = timedReps.reduce((a, b) => (b.relativeSpeed < a.relativeSpeed ? b : a));
  const fastest = timedReps.reduce((a, b) => (b.relativeSpeed > a.relativeSpeed ? b : a));
  return formatSpeed(slowest) === formatSpeed(fastest)
    ? 'Every rep moved at the same speed.'
    : `Rep ${fastest.index} was the fastest. Rep ${slowest.index} was the slowest, at ${formatSpeed(slowest)} of that speed.`;
}

export function describeFormFade({ formFadeRepIndex }: Pick<Analysis, 'formFadeRepIndex'>): string {
  return formFadeRepIndex === null
    ? 'No lasting drop in form.'
    : `Form began to fade at rep ${formFadeRepIndex}.`;
}

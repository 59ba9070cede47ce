import type { MeasurementUnit } from '@formcoach/contract';

/** Beyond this many reps, a list of numbers is harder to read than a count. */
const MAX_LISTED_REP_COUNT = 5;

export function formatValue(value: number, unit: MeasurementUnit): string {
  if (unit === 'sec') return `${Math.abs(value).toFixed(1)} s`;
  return `${Math.round(Math.abs(value))}${unit === 'deg' ? '°' : '%'}`;
}

export function formatFinding(
  template: string,
  measured: number,
  required: number,
  unit: MeasurementUnit,
): string {
  return template
    .replace('{measured}', formatValue(measured, unit))
    .replace('{margin}', formatValue(measured - required, unit));
}

/** The subject of a sentence about some reps, such as "Reps 2 and 4". */
export function formatRepSubject(repIndexes: number[], setRepCount: number): string {
  if (setRepCount === 1) return 'You';
  if (repIndexes.length === setRepCount) return setRepCount === 2 ? 'Both reps' : `All ${setRepCount} reps`;
  if (repIndexes.length === 1) return `Rep ${repIndexes.join('')}`;
  if (repIndexes.length > MAX_LISTED_REP_COUNT) return `${repIndexes.length} of ${setRepCount} reps`;
  return `Reps ${repIndexes.slice(0, -1).join(', ')} and ${repIndexes.at(-1)}`;
}

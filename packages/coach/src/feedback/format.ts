import type { MeasurementUnit, Rep } from '@formcoach/contract';
import { extent } from 'simple-statistics';

/** Beyond this many reps, a list of numbers is harder to read than a count. */
const MAX_LISTED_REP_COUNT = 5;

const MAX_ALIKE_SPREAD: Record<MeasurementUnit, number> = { deg: 8, percent: 10, sec: 0.3 };

const UNIT_SUFFIXES: Record<MeasurementUnit, string> = { deg: '°', percent: '%', sec: ' s' };

function formatNumber(value: number, unit: MeasurementUnit): string {
  return Math.abs(value).toFixed(unit === 'sec' ? 1 : 0);
}

export function formatValue(value: number, unit: MeasurementUnit): string {
  return formatNumber(value, unit) + UNIT_SUFFIXES[unit];
}

/** Their midpoint where the values are alike, otherwise their range, so that the text is true of each. */
function formatValues(values: number[], unit: MeasurementUnit): string {
  const [min, max] = extent(values.map(Math.abs));
  return max - min <= MAX_ALIKE_SPREAD[unit]
    ? formatValue((min + max) / 2, unit)
    : `${formatNumber(min, unit)}–${formatValue(max, unit)}`;
}

export function hasPlaceholder(template: string): boolean {
  return template.includes('{');
}

export function formatFinding(
  template: string,
  measuredValues: number[],
  required: number,
  unit: MeasurementUnit,
): string {
  const margins = measuredValues.map((value) => value - required);
  return template
    .replace('{measured}', formatValues(measuredValues, unit))
    .replace('{margin}', formatValues(margins, unit))
    .replace('{maximum}', formatValue(Math.max(...measuredValues), unit));
}

/** The subject of a sentence about some reps, such as "Reps 2 and 4". */
export function formatRepSubject(reps: Rep[], setRepCount: number): string {
  const repIndexes = reps.map(({ index }) => index);
  if (setRepCount === 1) return 'You';
  if (repIndexes.length === setRepCount) return setRepCount === 2 ? 'Both reps' : `All ${setRepCount} reps`;
  if (repIndexes.length === 1) return `Rep ${repIndexes.join('')}`;
  if (repIndexes.length > MAX_LISTED_REP_COUNT) return `${repIndexes.length} of ${setRepCount} reps`;
  return `Reps ${repIndexes.slice(0, -1).join(', ')} and ${repIndexes.at(-1)}`;
}

import type { Measurement, MeasurementUnit } from '@formcoach/contract';

export function formatSeconds(seconds: number): string {
  return `${seconds.toFixed(seconds < 1 ? 2 : 1)}\u00A0s`;
}

function formatQuantity(value: number, unit: MeasurementUnit): string {
  if (unit === 'sec') return formatSeconds(value);
  return `${Math.round(value)}${unit === 'deg' ? '°' : '%'}`;
}

/** States a measurement beside its limit, such as "Measured 71°, at least 90° needed". */
export function formatReading({ measured, required, comparison, unit }: Measurement): string | null {
  // A negative value means something only with the measure's sign convention, which users do not know.
  if (measured === null || Math.min(measured, required) < 0) return null;
  const limit = formatQuantity(required, unit);
  const requirement = comparison === 'at_least' ? `at least ${limit} needed` : `at most ${limit} allowed`;
  return `Measured ${formatQuantity(measured, unit)}, ${requirement}`;
}

/** Describes how far a measurement lies from its limit, such as "Missed by 15°". */
export function formatMargin({ result, measured, required, unit }: Measurement): string {
  if (result === 'unseen' || measured === null) return 'Not checked';
  if (result === 'close') return 'Close call';

  const margin = formatQuantity(Math.abs(measured - required), unit);
  return result === 'met' ? `${margin} to spare` : `Missed by ${margin}`;
}

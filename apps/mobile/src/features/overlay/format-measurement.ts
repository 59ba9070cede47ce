import type { Measurement, MeasurementUnit } from '@formcoach/contract';

export function formatSeconds(seconds: number): string {
  return `${seconds.toFixed(seconds < 1 ? 2 : 1)}\u00A0s`;
}

export function formatQuantity(value: number, unit: MeasurementUnit): string {
  if (unit === 'sec') return formatSeconds(value);
  return `${Math.round(value)}${unit === 'deg' ? '°' : '%'}`;
}

/** Describes how far a measurement lies from its limit, such as "15° short". */
export function formatMargin({ result, measured, required, comparison, unit }: Measurement): string {
  if (result === 'unseen' || measured === null) return 'Not checked';
  if (result === 'close') return 'Close call';

  const margin = formatQuantity(Math.abs(measured - required), unit);
  if (result === 'met') return `${margin} to spare`;
  return comparison === 'at_least' ? `${margin} short` : `${margin} over`;
}

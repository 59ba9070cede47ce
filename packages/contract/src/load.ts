import { z } from 'zod';
import type { Units } from './account';

const KG_PER_UNIT: Record<Units, number> = { kg: 1, lb: 0.45359237 };
const MAX_LOAD_KG = 1000;
const LOAD_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)\s*(?:(kg|lb)s?\.?)?$/;
const THOUSANDS_OR_DECIMAL_PATTERN = /^[1-9][.,]\d{3}$/;

export const loadKgSchema = z.number().min(0).max(MAX_LOAD_KG);

export type LoadParseResult = { success: true; loadKg: number | null } | { success: false; message: string };

/** Rounds to two decimals, so that a load entered in either unit converts back unchanged. */
export function convertLoad(loadKg: number, units: Units): number {
  return Math.round((loadKg / KG_PER_UNIT[units]) * 100) / 100;
}

export function formatLoad(loadKg: number, units: Units): string {
  return `${convertLoad(loadKg, units)} ${units}`;
}

/** Parses a typed load. A unit suffix overrides `defaultUnits`; blank text means no load. */
export function parseLoad(text: string, defaultUnits: Units): LoadParseResult {
  const normalizedText = text.normalize('NFKC').trim().toLowerCase();
  if (normalizedText === '') return { success: true, loadKg: null };

  const [, amount, suffix] = LOAD_PATTERN.exec(normalizedText) ?? [];
  if (amount === undefined) return { success: false, message: 'Enter the load as a number, such as 102.5.' };
  if (THOUSANDS_OR_DECIMAL_PATTERN.test(amount)) {
    return {
      success: false,
      message: `“${amount}” can be read two ways. Leave out the thousands separator, or use up to two decimals.`,
    };
  }

  const units = (suffix as Units | undefined) ?? defaultUnits;
  const loadKg = Number(amount.replace(',', '.')) * KG_PER_UNIT[units];
  return loadKg > MAX_LOAD_KG
    ? { success: false, message: `The load can be at most ${formatLoad(MAX_LOAD_KG, units)}.` }
    : { success: true, loadKg };
}

import type { PaidPlan } from '@formcoach/contract';
import type { StorePlan } from '../../data';

const MONTHS_PER_YEAR = 12;

export const BILLING_PERIODS: Record<PaidPlan, string> = { monthly: 'month', yearly: 'year' };

/** Compares the yearly price with 12 monthly payments, rounding down. Returns 0 if there is no saving. */
export function getYearlySavingPercent(storePlans: StorePlan[]): number {
  const monthlyPrice = storePlans.find(({ plan }) => plan === 'monthly')?.price;
  const yearlyPrice = storePlans.find(({ plan }) => plan === 'yearly')?.price;
  if (!monthlyPrice || !yearlyPrice) return 0;
  return Math.max(0, Math.floor(100 - (100 * yearlyPrice) / (monthlyPrice * MONTHS_PER_YEAR)));
}

export function describeRenewalTerms({ plan, displayPrice }: StorePlan): string {
  return (
    `Your store account is charged ${displayPrice} now and every ${BILLING_PERIODS[plan]} after that. ` +
    'To stop the renewal, cancel in the store’s subscription settings at least 24 hours before the period ends.'
  );
}

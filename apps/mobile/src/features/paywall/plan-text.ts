import type { Entitlement, Store } from '@formcoach/contract';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { capitalizeText, formatCount, formatDate } from '../../ui/format';

export const STALE_PLAN_MESSAGE = 'Connect to check your plan.';

export const STORE_NAMES: Record<Store, string> = { app_store: 'the App Store', play_store: 'Google Play' };

export function isSubscribed(entitlement: Entitlement | null): boolean {
  return entitlement?.analysesRemaining === null;
}

export function formatRemainingAnalyses(remainingCount: number): string {
  return `${formatCount(remainingCount, 'free analysis', 'free analyses')} left`;
}

/** `quotaResetsAt` starts the 1st in the account's time zone, which is at most 26 hours from the device's. */
export function formatQuotaResetDate(quotaResetsAt: string): string {
  return `1 ${format(addDays(quotaResetsAt, 2), 'MMM')}`;
}

export function describePlan(entitlement: Entitlement): { name: string; detail: string } {
  const { plan, status, periodEnd, analysesRemaining, quotaResetsAt } = entitlement;
  if (analysesRemaining !== null) {
    const quotaText = `${formatRemainingAnalyses(analysesRemaining)}. Resets ${formatQuotaResetDate(quotaResetsAt)}.`;
    return {
      name: 'Free plan',
      detail: status === 'past_due' ? `Your last payment failed. ${quotaText}` : quotaText,
    };
  }
  const endDate = formatDate(periodEnd);
  const detailsByStatus = {
    active: `Unlimited analyses. Renews ${endDate}.`,
    canceled: `Canceled. Unlimited analyses until ${endDate}.`,
    past_due: `Your last payment failed. Update it by ${endDate} to keep unlimited analyses.`,
  };
  return { name: `${capitalizeText(plan)} plan`, detail: detailsByStatus[status] };
}

import type { Entitlement, Store } from '@formcoach/contract';
import { capitalize, formatCount, formatDate } from '../../ui/format';

export const STALE_PLAN_MESSAGE = 'Connect to check your plan.';

export const STORE_NAMES: Record<Store, string> = { app_store: 'the App Store', play_store: 'Google Play' };

export function isSubscribed(entitlement: Entitlement | null): boolean {
  return entitlement?.analysesRemaining === null;
}

export function formatRemainingAnalyses(remainingCount: number): string {
  return `${formatCount(remainingCount, 'free analysis', 'free analyses')} left`;
}

/** The quota's month follows the account's `timeZone`, in which the date is always the 1st. */
export function formatQuotaResetDate(quotaResetsAt: string, timeZone: string): string {
  return `1 ${new Date(quotaResetsAt).toLocaleDateString('en-US', { month: 'short', timeZone })}`;
}

export function describePlan(entitlement: Entitlement, timeZone: string): { name: string; detail: string } {
  const { plan, status, periodEnd, analysesRemaining, quotaResetsAt } = entitlement;
  if (analysesRemaining !== null) {
    const quotaText = `${formatRemainingAnalyses(analysesRemaining)}. Resets ${formatQuotaResetDate(quotaResetsAt, timeZone)}.`;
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
  return { name: `${capitalize(plan)} plan`, detail: detailsByStatus[status] };
}

import type { PaidPlan } from '@formcoach/contract';
import { saveSubscription, type Services } from '@formcoach/server';
import { addMonths } from 'date-fns';

const MONTH_COUNT_BY_PLAN: Record<PaidPlan, number> = { monthly: 1, yearly: 12 };

/** Stand-in for a store purchase: gives `userId` an active plan for one period, without verification. */
export async function grantPlan(
  { database, clock }: Services,
  userId: string,
  plan: PaidPlan,
): Promise<void> {
  const now = clock.getCurrentTime();
  await saveSubscription(database, {
    store: 'app_store',
    id: `dev:${userId}`,
    userId,
    plan,
    status: 'active',
    periodEnd: addMonths(now, MONTH_COUNT_BY_PLAN[plan]),
    orderId: null,
    fetchedAt: now,
    refreshAt: null,
  });
}

import { and, desc, eq, gt, notExists, or } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { revokedPurchases, subscriptions, type SubscriptionRow } from './schema';

export type PaidAccess = Pick<SubscriptionRow, 'plan' | 'status' | 'periodEnd' | 'store'>;

/** Returns the user's longest-lasting subscription that gives access at `now`, or null. */
export async function findPaidAccess(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<PaidAccess | null> {
  const { id, orderId, plan, status, periodEnd, store } = subscriptions;
  const revocations = executor
    .select()
    .from(revokedPurchases)
    .where(or(eq(revokedPurchases.id, id), eq(revokedPurchases.id, orderId)));
  const [paidAccess] = await executor
    .select({ plan, status, periodEnd, store })
    .from(subscriptions)
    .where(and(eq(subscriptions.userId, userId), gt(periodEnd, now), notExists(revocations)))
    .orderBy(desc(periodEnd))
    .limit(1);
  return paidAccess ?? null;
}

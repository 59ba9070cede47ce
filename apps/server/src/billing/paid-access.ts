import { and, desc, eq, gt, notExists, or, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import { revokedPurchases, subscriptions, type SubscriptionRow } from './schema';

export type PaidAccess = Pick<SubscriptionRow, 'plan' | 'status' | 'periodEnd' | 'store'>;

const getPaidAccessQuery = definePreparedQuery((executor) => {
  const { id, userId, orderId, plan, status, periodEnd, store } = subscriptions;
  const revocations = executor
    .select()
    .from(revokedPurchases)
    .where(or(eq(revokedPurchases.id, id), eq(revokedPurchases.id, orderId)));
  return executor
    .select({ plan, status, periodEnd, store })
    .from(subscriptions)
    .where(
      and(
        eq(userId, sql.placeholder('userId')),
        gt(periodEnd, sql.placeholder('now')),
        notExists(revocations),
      ),
    )
    .orderBy(desc(periodEnd))
    .prepare('find_paid_access');
});

/** Returns the user's longest-lasting subscription that gives access at `now`, or null. */
export async function findPaidAccess(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<PaidAccess | null> {
  const [paidAccess] = await getPaidAccessQuery(executor).execute({ userId, now });
  return paidAccess ?? null;
}

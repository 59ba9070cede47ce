import { and, eq, gt, notExists, or, type Placeholder, type SQL } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { revokedPurchases, subscriptions } from './schema';

/** Matches the subscriptions that give access at `now`. */
export function matchPaidAccess(executor: Executor, now: Placeholder): SQL | undefined {
  const revocations = executor
    .select()
    .from(revokedPurchases)
    .where(or(eq(revokedPurchases.id, subscriptions.id), eq(revokedPurchases.id, subscriptions.orderId)));
  return and(gt(subscriptions.periodEnd, now), notExists(revocations));
}

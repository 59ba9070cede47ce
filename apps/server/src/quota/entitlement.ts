import { TZDate } from '@date-fns/tz';
import { FREE_ANALYSES_PER_MONTH, type Entitlement } from '@formcoach/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import { users, type UserRow } from '../accounts/schema';
import { matchPaidAccess } from '../billing/paid-access';
import { subscriptions } from '../billing/schema';
import type { Executor } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import { quotaUsage } from './schema';

/** The first row has the longest-lasting subscription, if there is one. */
const getEntitlementQuery = definePreparedQuery((executor) => {
  const { plan, status, store, periodEnd } = subscriptions;
  return executor
    .select({ analysisCount: quotaUsage.analysisCount, subscription: { plan, status, store, periodEnd } })
    .from(users)
    .leftJoin(
      quotaUsage,
      and(eq(quotaUsage.userId, users.id), eq(quotaUsage.month, sql.placeholder('month'))),
    )
    .leftJoin(
      subscriptions,
      and(eq(subscriptions.userId, users.id), matchPaidAccess(executor, sql.placeholder('now'))),
    )
    .where(eq(users.id, sql.placeholder('userId')))
    .orderBy(desc(periodEnd))
    .prepare('find_entitlement');
});

/** The calendar month of `now` in `timeZone`, and the instant at which it ends. */
export function getQuotaPeriod(timeZone: string, now: Date): { month: string; resetsAt: Date } {
  const localNow = new TZDate(now, timeZone);
  const year = localNow.getFullYear();
  const monthIndex = localNow.getMonth();
  return {
    month: `${year}-${String(monthIndex + 1).padStart(2, '0')}`,
    resetsAt: new Date(new TZDate(year, monthIndex + 1, 1, timeZone).getTime()),
  };
}

export async function getEntitlement(executor: Executor, user: UserRow, now: Date): Promise<Entitlement> {
  const { month, resetsAt } = getQuotaPeriod(user.timeZone, now);
  const [row] = await getEntitlementQuery(executor).execute({ userId: user.id, month, now });
  const usage = {
    userId: user.id,
    analysesThisMonth: row?.analysisCount ?? 0,
    quotaResetsAt: resetsAt.toISOString(),
  };

  if (row?.subscription) {
    const { plan, status, store, periodEnd } = row.subscription;
    return { ...usage, plan, status, store, periodEnd: periodEnd.toISOString(), analysesRemaining: null };
  }
  return {
    ...usage,
    plan: 'free',
    status: 'active',
    store: null,
    periodEnd: usage.quotaResetsAt,
    analysesRemaining: Math.max(0, FREE_ANALYSES_PER_MONTH - usage.analysesThisMonth),
  };
}

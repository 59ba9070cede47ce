import { TZDate } from '@date-fns/tz';
import { FREE_ANALYSES_PER_MONTH, type Entitlement } from '@formcoach/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { UserRow } from '../accounts/schema';
import { findPaidAccess } from '../billing/paid-access';
import type { Executor } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import { quotaUsage } from './schema';

const getUsageQuery = definePreparedQuery((executor) =>
  executor
    .select({ analysisCount: quotaUsage.analysisCount })
    .from(quotaUsage)
    .where(
      and(eq(quotaUsage.userId, sql.placeholder('userId')), eq(quotaUsage.month, sql.placeholder('month'))),
    )
    .prepare('find_quota_usage'),
);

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
  const [usageRow] = await getUsageQuery(executor).execute({ userId: user.id, month });
  const usage = {
    userId: user.id,
    analysesThisMonth: usageRow?.analysisCount ?? 0,
    quotaResetsAt: resetsAt.toISOString(),
  };

  const paidAccess = await findPaidAccess(executor, user.id, now);
  if (paidAccess) {
    const { plan, status, store, periodEnd } = paidAccess;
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

import { FREE_ANALYSES_PER_MONTH } from '@formcoach/contract';
import { secondsInDay } from 'date-fns/constants';
import { and, eq, sql } from 'drizzle-orm';
import type { LockedUser } from '../accounts/user-lock';
import { ApiError } from '../http/api-error';
import {
  assertBelowRateLimit,
  enforceRateLimit,
  recordRateLimitEvent,
  type RateLimit,
  type RateLimitContext,
} from '../rate-limits/rate-limit';
import { getEntitlement, getQuotaPeriod } from './entitlement';
import { quotaUsage } from './schema';

/** Failed analyses and early re-analyses cost no quota, so a daily limit bounds their CPU time. */
const FREE_WORK_LIMIT = { maxCount: 200, windowSec: secondsInDay };

export const FAILED_ANALYSIS_LIMIT: RateLimit = {
  ...FREE_WORK_LIMIT,
  name: 'failed-analyses',
  reason: 'Too many videos could not be analyzed today.',
};

export const FREE_REANALYSIS_LIMIT: RateLimit = {
  ...FREE_WORK_LIMIT,
  name: 'free-reanalyses',
  reason: 'You have re-analyzed too many sets today.',
};

function getRateLimitContext({ services, transaction }: LockedUser): RateLimitContext {
  return { database: transaction, clock: services.clock };
}

export async function assertQuotaAvailable(locked: LockedUser): Promise<void> {
  const { services, transaction, user } = locked;
  const { analysesRemaining } = await getEntitlement(transaction, user, services.clock.getCurrentTime());
  if (analysesRemaining === 0) {
    const message = `You have used your ${FREE_ANALYSES_PER_MONTH} free analyses this month.`;
    throw new ApiError(402, 'quota_exhausted', message);
  }
  await assertBelowRateLimit(getRateLimitContext(locked), FAILED_ANALYSIS_LIMIT, user.id);
}

/** Returns the month that was charged. */
export async function chargeQuota(locked: LockedUser): Promise<string> {
  await assertQuotaAvailable(locked);

  const { services, transaction, user } = locked;
  const { month } = getQuotaPeriod(user.timeZone, services.clock.getCurrentTime());
  await transaction
    .insert(quotaUsage)
    .values({ userId: user.id, month, analysisCount: 1 })
    .onConflictDoUpdate({
      target: [quotaUsage.userId, quotaUsage.month],
      set: { analysisCount: sql`${quotaUsage.analysisCount} + 1` },
    });
  return month;
}

export async function refundQuota({ transaction, user }: LockedUser, month: string): Promise<void> {
  await transaction
    .update(quotaUsage)
    .set({ analysisCount: sql`${quotaUsage.analysisCount} - 1` })
    .where(and(eq(quotaUsage.userId, user.id), eq(quotaUsage.month, month)));
}

export async function enforceFreeReanalysisLimit(locked: LockedUser): Promise<void> {
  await enforceRateLimit(getRateLimitContext(locked), FREE_REANALYSIS_LIMIT, locked.user.id);
}

export async function recordFailedAnalysis(locked: LockedUser): Promise<void> {
  await recordRateLimitEvent(getRateLimitContext(locked), FAILED_ANALYSIS_LIMIT, locked.user.id);
}

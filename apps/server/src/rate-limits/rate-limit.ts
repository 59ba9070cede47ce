import { addSeconds, differenceInSeconds, formatDistanceStrict } from 'date-fns';
import { and, eq, gt, gte, sql } from 'drizzle-orm';
import assert from 'node:assert';
import type { Clock } from '../clock';
import type { Executor } from '../database/database';
import { ApiError } from '../http/api-error';
import { rateLimitWindows } from './schema';

/** At most `maxCount` events per subject in a window that starts with the first event. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowSec: number;
  /** User-facing reason for a refusal. */
  reason?: string;
}

export interface RateLimitContext {
  database: Executor;
  clock: Clock;
}

export class RateLimitError extends ApiError {
  readonly retryAfterSec: number;

  constructor(retryAfterSec: number, reason = 'Too many requests.') {
    const delay = formatDistanceStrict(0, retryAfterSec * 1000, { roundingMethod: 'ceil' });
    super(429, 'rate_limited', `${reason} Try again in ${delay}.`);
    this.retryAfterSec = retryAfterSec;
  }
}

function getWindowKey(limit: RateLimit, subject: string): string {
  return `${limit.name}:${subject}`;
}

function createRateLimitError(limit: RateLimit, expiresAt: Date, now: Date): RateLimitError {
  return new RateLimitError(differenceInSeconds(expiresAt, now, { roundingMethod: 'ceil' }), limit.reason);
}

/** Counts one event in the database, so that the limit holds across processes. */
export async function recordRateLimitEvent(
  { database, clock }: RateLimitContext,
  limit: RateLimit,
  subject: string,
): Promise<typeof rateLimitWindows.$inferSelect> {
  const now = clock.getCurrentTime();
  const isOpen = gt(rateLimitWindows.expiresAt, now);
  const [window] = await database
    .insert(rateLimitWindows)
    .values({ key: getWindowKey(limit, subject), eventCount: 1, expiresAt: addSeconds(now, limit.windowSec) })
    .onConflictDoUpdate({
      target: rateLimitWindows.key,
      set: {
        eventCount: sql`case when ${isOpen} then ${rateLimitWindows.eventCount} + 1 else 1 end`,
        expiresAt: sql`case when ${isOpen} then ${rateLimitWindows.expiresAt} else excluded.expires_at end`,
      },
    })
    .returning();
  assert(window);
  return window;
}

/** Counts one event and throws if it exceeds `limit`. */
export async function enforceRateLimit(
  context: RateLimitContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const { eventCount, expiresAt } = await recordRateLimitEvent(context, limit, subject);
  if (eventCount > limit.maxCount)
    throw createRateLimitError(limit, expiresAt, context.clock.getCurrentTime());
}

/** Throws if `limit` is reached, without counting an event. */
export async function assertBelowRateLimit(
  { database, clock }: RateLimitContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = clock.getCurrentTime();
  const [fullWindow] = await database
    .select()
    .from(rateLimitWindows)
    .where(
      and(
        eq(rateLimitWindows.key, getWindowKey(limit, subject)),
        gt(rateLimitWindows.expiresAt, now),
        gte(rateLimitWindows.eventCount, limit.maxCount),
      ),
    );
  if (fullWindow) throw createRateLimitError(limit, fullWindow.expiresAt, now);
}

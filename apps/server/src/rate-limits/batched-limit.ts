import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { enforceRateLimit, RateLimitError, type RateLimit, type RateLimitContext } from './rate-limit';

const BATCHES_PER_WINDOW = 100;

/**
 * Returns a function like `enforceRateLimit` for frequent events. It counts them in memory and writes once
 * per batch, so each process can exceed `limit` by up to two batches of 1%.
 */
export function createBatchedLimiter(
  context: RateLimitContext,
  limit: RateLimit,
): (subject: string) => Promise<void> {
  const batchSize = Math.ceil(limit.maxCount / BATCHES_PER_WINDOW);
  const batchLimit = { ...limit, maxCount: Math.floor(limit.maxCount / batchSize) };
  const localLimiter = new RateLimiterMemory({ points: limit.maxCount, duration: limit.windowSec });

  return async (subject) => {
    const { consumedPoints } = await localLimiter
      .consume(subject)
      .catch(({ msBeforeNext }: RateLimiterRes) => {
        throw new RateLimitError(Math.ceil(msBeforeNext / 1000));
      });
    if (consumedPoints % batchSize !== 0) return;

    try {
      await enforceRateLimit(context, batchLimit, subject);
    } catch (error) {
      if (error instanceof RateLimitError) await localLimiter.block(subject, error.retryAfterSec);
      throw error;
    }
  };
}

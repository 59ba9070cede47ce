import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Api } from '../http/api-type';
import { requiresBearerToken } from '../http/authentication';
import type { Services } from '../services';
import { getClientNetwork } from './client-network';
import { enforceRateLimit, RateLimitError } from './rate-limit';

const WINDOW_SEC = 60;
const READ_METHODS = ['GET', 'HEAD'];

/**
 * Limits a user's writes across processes. All other requests are counted in this process's memory, per
 * user or client address, so that a read never writes to the database.
 */
export function registerRequestLimits(api: Api, services: Services): void {
  const { RATE_LIMIT_READS_PER_MINUTE, RATE_LIMIT_WRITES_PER_MINUTE } = services.settings;
  const readLimiter = new RateLimiterMemory({ points: RATE_LIMIT_READS_PER_MINUTE, duration: WINDOW_SEC });
  const writeLimit = { name: 'writes', maxCount: RATE_LIMIT_WRITES_PER_MINUTE, windowSec: WINDOW_SEC };

  api.addHook('onRequest', async (request) => {
    const userId = requiresBearerToken(request) ? request.user.id : null;
    if (userId && !READ_METHODS.includes(request.method)) {
      await enforceRateLimit(services, writeLimit, userId);
    } else {
      await readLimiter
        .consume(userId ?? getClientNetwork(request.ip))
        .catch(({ msBeforeNext }: RateLimiterRes) => {
          throw new RateLimitError(Math.ceil(msBeforeNext / 1000));
        });
    }
  });
}

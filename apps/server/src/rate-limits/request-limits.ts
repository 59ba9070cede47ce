import type { Api } from '../http/api-type';
import { requiresBearerToken } from '../http/authentication';
import type { Services } from '../services';
import { createBatchedLimiter } from './batched-limit';
import { getClientNetwork } from './client-network';
import { enforceRateLimit } from './rate-limit';

const WINDOW_SEC = 60;
const READ_METHODS = ['GET', 'HEAD'];

/** Limits each user's writes and reads. A request without a bearer token is a read of its client address. */
export function registerRequestLimits(api: Api, services: Services): void {
  const { RATE_LIMIT_READS_PER_MINUTE, RATE_LIMIT_WRITES_PER_MINUTE } = services.settings;
  const readLimit = { name: 'reads', maxCount: RATE_LIMIT_READS_PER_MINUTE, windowSec: WINDOW_SEC };
  const writeLimit = { name: 'writes', maxCount: RATE_LIMIT_WRITES_PER_MINUTE, windowSec: WINDOW_SEC };
  const enforceReadLimit = createBatchedLimiter(services, readLimit);

  api.addHook('onRequest', async (request) => {
    // Liveness must not depend on the database.
    if (request.routeOptions.url === '/healthz') return;

    if (!requiresBearerToken(request)) await enforceReadLimit(getClientNetwork(request.ip));
    else if (READ_METHODS.includes(request.method)) await enforceReadLimit(request.user.id);
    else await enforceRateLimit(services, writeLimit, request.user.id);
  });
}

import { sql } from 'drizzle-orm';
import type { Registry } from 'prom-client';
import { z } from 'zod';
import { ApiError } from '../http/api-error';
import type { Api } from '../http/api-type';
import { getBearerToken } from '../http/authentication';
import { NO_BEARER_TOKEN } from '../http/schemas';
import type { Services } from '../services';
import { areSecretsEqual } from '../signing';

const STATUS_RESPONSE = { 200: z.object({ status: z.literal('ok') }) };

async function assertReady({ database, mediaStore }: Services): Promise<void> {
  try {
    await Promise.all([database.execute(sql`select 1`), mediaStore.assertWritable()]);
  } catch (cause) {
    throw new ApiError(503, 'unavailable', 'The database or the media volume is not available.', { cause });
  }
}

export function registerMonitoringRoutes(api: Api, services: Services, registry: Registry): void {
  api.get('/healthz', {
    schema: {
      summary: 'Check that the process responds',
      security: NO_BEARER_TOKEN,
      response: STATUS_RESPONSE,
    },
    logLevel: 'warn',
    handler: async () => ({ status: 'ok' as const }),
  });

  api.get('/readyz', {
    schema: {
      summary: 'Check the database and the media volume',
      security: NO_BEARER_TOKEN,
      response: STATUS_RESPONSE,
    },
    logLevel: 'warn',
    async handler() {
      await assertReady(services);
      return { status: 'ok' as const };
    },
  });

  api.get('/metrics', {
    schema: { hide: true, security: NO_BEARER_TOKEN },
    logLevel: 'warn',
    async handler(request, reply) {
      const { METRICS_TOKEN } = services.settings;
      if (!METRICS_TOKEN || !areSecretsEqual(getBearerToken(request), METRICS_TOKEN)) {
        throw new ApiError(401, 'unauthorized', 'Send METRICS_TOKEN as the bearer token.');
      }
      const metrics = await registry.metrics();
      return reply.type(registry.contentType).send(metrics);
    },
  });
}

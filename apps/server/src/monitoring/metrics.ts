import { count, eq } from 'drizzle-orm';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Api } from '../http/api-type';
import { JOB_KINDS, jobs } from '../jobs/schema';
import type { Services } from '../services';

/** Process metrics and the queue's depth. */
export function createMetricsRegistry({ database }: Services): Registry {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  new Gauge({
    name: 'formcoach_jobs',
    help: 'Unfinished jobs of all workers',
    labelNames: ['kind', 'state'],
    registers: [registry],
    async collect() {
      for (const kind of JOB_KINDS) {
        const [{ totalCount = 0, runningCount = 0 } = {}] = await database
          .select({ totalCount: count(), runningCount: count(jobs.leaseExpiresAt) })
          .from(jobs)
          .where(eq(jobs.kind, kind));
        this.set({ kind, state: 'queued' }, totalCount - runningCount);
        this.set({ kind, state: 'running' }, runningCount);
      }
    },
  });
  return registry;
}

export function createAttemptHistogram(registry: Registry): Histogram<'kind' | 'outcome'> {
  return new Histogram({
    name: 'formcoach_job_attempt_duration_seconds',
    help: 'Duration of the job attempts of this worker',
    labelNames: ['kind', 'outcome'],
    buckets: [0.25, 0.5, 1, 2.5, 5, 10, 20, 40, 80, 300],
    registers: [registry],
  });
}

/** Records each response in a histogram and in one log line. */
export function registerRequestMetrics(api: Api, registry: Registry): void {
  const requestDurations = new Histogram({
    name: 'formcoach_http_request_duration_seconds',
    help: 'Duration of the HTTP requests of this process',
    labelNames: ['method', 'route', 'status_code'],
    registers: [registry],
  });

  api.addHook('onResponse', async (request, { statusCode, elapsedTime }) => {
    const route = request.routeOptions.url ?? 'unmatched';
    requestDurations.observe({ method: request.method, route, status_code: statusCode }, elapsedTime / 1000);
    request.log.info({ req: request, statusCode, durationMs: Math.round(elapsedTime) }, 'Request completed');
  });
}

import type { Registry } from 'prom-client';
import { createAnalysisHandler } from './analysis/analysis-job';
import type { Analyzer } from './analysis/analyzer';
import { refreshDueSubscriptions } from './billing/refresh-subscriptions';
import { deleteExpiredRows } from './database/expired-rows';
import { createHttpServer } from './http/create-http-server';
import { startJobConsumer } from './jobs/job-consumer';
import { retryMediaRemovals } from './media/media-removal';
import { createPlaybackHandler } from './media/playback-job';
import { createAttemptHistogram, createMetricsRegistry } from './monitoring/metrics';
import { registerMonitoringRoutes } from './monitoring/routes';
import { startPeriodicTask, type Stoppable } from './periodic-task';
import type { Services } from './services';
import { rethrowAsStartupError } from './startup-error';
import { finishCompleteUploads } from './uploads/finish-upload';
import { removeExpiredUploads } from './uploads/upload-expiry';

const RECOVERY_INTERVAL_MS = 15_000;
const CLEANUP_INTERVAL_MS = 5 * 60_000;

export interface WorkerServices extends Services {
  analyzer: Analyzer;
}

/** Every worker runs these tasks; each is safe to run concurrently with itself. */
const PERIODIC_TASKS: [name: string, intervalMs: number, task: (services: Services) => Promise<void>][] = [
  ['finish-complete-uploads', RECOVERY_INTERVAL_MS, finishCompleteUploads],
  ['retry-media-removals', RECOVERY_INTERVAL_MS, retryMediaRemovals],
  ['remove-expired-uploads', CLEANUP_INTERVAL_MS, removeExpiredUploads],
  ['delete-expired-rows', CLEANUP_INTERVAL_MS, deleteExpiredRows],
  ['refresh-due-subscriptions', CLEANUP_INTERVAL_MS, refreshDueSubscriptions],
  ['remove-unregistered-tokens', CLEANUP_INTERVAL_MS, ({ notifier }) => notifier.removeUnregisteredTokens()],
];

async function startMonitoringServer(
  services: Services,
  registry: Registry,
  port: number,
): Promise<Stoppable> {
  const server = createHttpServer(services);
  registerMonitoringRoutes(server, services, registry);
  await server
    .listen({ host: services.settings.HOST, port })
    .catch(rethrowAsStartupError('listen', 'HOST and WORKER_PORT'));
  return { stop: () => server.close() };
}

/** Starts the job consumers and periodic tasks. The caller closes `services` after `stop`. */
export async function startWorker(services: WorkerServices): Promise<Stoppable> {
  const { settings, logger, analyzer } = services;
  const registry = createMetricsRegistry(services);
  const attemptDurations = createAttemptHistogram(registry);

  const components: Stoppable[] = [];
  if (settings.WORKER_PORT !== undefined) {
    components.push(await startMonitoringServer(services, registry, settings.WORKER_PORT));
  }
  for (const handler of [createAnalysisHandler(services, analyzer), createPlaybackHandler(services)]) {
    components.push(startJobConsumer(services, handler, attemptDurations));
  }
  for (const [name, intervalMs, task] of PERIODIC_TASKS) {
    components.push(startPeriodicTask(logger, name, intervalMs, () => task(services)));
  }

  logger.info('Worker started');
  return {
    async stop() {
      await Promise.all(components.map((component) => component.stop()));
    },
  };
}

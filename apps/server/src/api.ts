import compress, { type FastifyCompressOptions } from '@fastify/compress';
import staticFiles from '@fastify/static';
import { registerAccountRoutes, registerAuthRoutes } from './accounts/routes';
import { registerAnalysisRoutes } from './analysis/routes';
import { registerBillingRoutes } from './billing/routes';
import { registerCatalogRoutes } from './catalog/routes';
import { registerExportRoutes } from './export/routes';
import type { Api } from './http/api-type';
import { registerAuthentication } from './http/authentication';
import { registerBrowserPolicies } from './http/browser-policies';
import { createHttpServer } from './http/create-http-server';
import { registerEmptyBodyDefault } from './http/empty-body';
import { registerOpenApi } from './http/openapi';
import { registerWebApp } from './http/web-app';
import { registerMediaRoutes } from './media/routes';
import { createMetricsRegistry, registerRequestMetrics } from './monitoring/metrics';
import { registerMonitoringRoutes } from './monitoring/routes';
import { registerRequestLimits } from './rate-limits/request-limits';
import { registerReportRoutes } from './reports/routes';
import type { Services } from './services';
import { registerHistoryRoutes, registerSessionRoutes } from './sessions/routes';
import { registerUploadRoutes } from './uploads/routes';

/** Higher levels and smaller responses cost more CPU time than they save in transfer time. */
const COMPRESSION_OPTIONS: FastifyCompressOptions = {
  encodings: ['gzip'],
  zlibOptions: { level: 1 },
  threshold: 4096,
  syncThreshold: 64 * 1024,
  globalDecompression: false,
};

/** Builds the API. The caller may add routes, and then calls `listen`. */
export async function buildApi(services: Services): Promise<Api> {
  const api = createHttpServer(services);
  const metricsRegistry = createMetricsRegistry(services);

  await registerBrowserPolicies(api, services.settings);
  await api.register(compress, COMPRESSION_OPTIONS);
  await api.register(staticFiles, { serve: false });
  await registerOpenApi(api);
  registerRequestMetrics(api, metricsRegistry);
  registerAuthentication(api, services);
  registerRequestLimits(api, services);
  registerEmptyBodyDefault(api);

  registerAuthRoutes(api, services);
  registerAccountRoutes(api, services);
  registerCatalogRoutes(api);
  registerSessionRoutes(api, services);
  registerHistoryRoutes(api, services);
  registerUploadRoutes(api, services);
  registerAnalysisRoutes(api, services);
  registerReportRoutes(api, services);
  registerMediaRoutes(api, services);
  registerExportRoutes(api, services);
  registerBillingRoutes(api, services);
  registerMonitoringRoutes(api, services, metricsRegistry);
  registerWebApp(api, services.settings);
  return api;
}

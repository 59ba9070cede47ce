import { fastify, LogController, type FastifyBaseLogger } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Server } from 'node:http';
import type { Services } from '../services';
import type { Api } from './api-type';
import { registerErrorHandlers, sendError } from './error-response';

const IDLE_SOCKET_TIMEOUT_MS = 120_000;
export const DRAIN_TIMEOUT_MS = 10_000;

/** Node's `close` ends only the connections that are idle at that moment, and waits for all others. */
function drainConnections(httpServer: Server): void {
  // Applies as each response in flight ends. A value of 0 would disable the timeout.
  httpServer.keepAliveTimeout = 1;
  // A paused video player never reads the rest of its response.
  setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
}

/** The Fastify set-up that the API and the worker's monitoring endpoint share. */
export function createHttpServer({ settings, logger }: Services): Api {
  const server = fastify({
    loggerInstance: logger as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES,
    connectionTimeout: IDLE_SOCKET_TIMEOUT_MS,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  // Responses are checked against their schemas at compile time; parsing them again would dominate a read.
  server.setSerializerCompiler(() => (body) => JSON.stringify(body));
  registerErrorHandlers(server);
  server.addHook('preClose', async () => drainConnections(server.server));
  return server;
}

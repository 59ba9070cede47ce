import { fastify, LogController, type FastifyBaseLogger } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Services } from '../services';
import type { Api } from './api-type';
import { registerErrorHandlers, sendError } from './error-response';

const IDLE_SOCKET_TIMEOUT_MS = 120_000;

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
  return server;
}

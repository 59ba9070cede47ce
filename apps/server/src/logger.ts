import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

/** Keeps an allow-list of fields: libraries attach query parameters, credentials and messages to errors. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { ...serializeError(error.cause), query: error.query };
  if (!(error instanceof Error)) return { message: String(error) };

  const { name, message, stack, code, cause } = error as NodeJS.ErrnoException;
  return { type: name, message, stack, code, cause: cause ? serializeError(cause) : undefined };
}

/** Omits the query string, which holds the signature of a signed URL. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, path: request.url.split('?')[0] };
}

export function createLogger(level: Settings['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}

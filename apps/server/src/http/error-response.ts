import type { ApiErrorBody } from '@formcoach/contract';
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasErrorCode } from '../error-code';
import { RateLimitError } from '../rate-limits/rate-limit';
import { ApiError, NotFoundError } from './api-error';
import type { Api } from './api-type';

/** Maps any error to a response that reveals no internals, and logs it if the fault is the server's. */
export function convertToApiError(error: unknown, logger: FastifyBaseLogger): ApiError {
  if (error instanceof ApiError) {
    if (error.cause) logger.warn({ err: error }, 'Request refused');
    return error;
  }

  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode < 500) return new ApiError(statusCode, 'invalid_request', message);

  logger.error({ err: error }, 'Request failed');
  if (hasErrorCode(error, 'ENOSPC', 'EDQUOT')) {
    return new ApiError(507, 'storage_full', 'We can’t store your video right now. Try again later.');
  }
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Try again.');
}

export function serializeApiError({ code, message }: ApiError): ApiErrorBody {
  return { error: { code, message } };
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = convertToApiError(error, request.log);
  if (apiError instanceof RateLimitError) reply.header('retry-after', apiError.retryAfterSec);
  reply.status(apiError.statusCode).send(serializeApiError(apiError));
}

export function registerErrorHandlers(api: Api): void {
  api.setSchemaErrorFormatter(([issue], requestPart) => {
    const { instancePath = '', message = 'Invalid input' } = issue ?? {};
    // The contract's own messages are whole sentences for users. Zod's defaults need the field's name.
    return new Error(message.endsWith('.') ? message : `${instancePath.slice(1) || requestPart}: ${message}`);
  });
  api.setNotFoundHandler((request, reply) => {
    sendError(new NotFoundError('There is nothing at this address.'), request, reply);
  });
  api.setErrorHandler(sendError);
}

import type { FastifyRequest } from 'fastify';
import { verifyAuthToken } from '../accounts/auth-tokens';
import type { UserRow } from '../accounts/schema';
import type { Services } from '../services';
import { ApiError } from './api-error';
import type { Api } from './api-type';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that requires a bearer token. */
    user: UserRow;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function requiresBearerToken(request: FastifyRequest): boolean {
  return !request.is404 && request.routeOptions.schema?.security?.length !== 0;
}

/** Routes are private by default. The OpenAPI `security` field opts out, so the document cannot disagree. */
export function registerAuthentication(api: Api, services: Services): void {
  api.decorateRequest('user');
  api.addHook('onRequest', async (request, reply) => {
    if (!requiresBearerToken(request)) return;

    const user = await verifyAuthToken(services, getBearerToken(request));
    if (!user) {
      reply.header('www-authenticate', 'Bearer');
      throw new ApiError(401, 'unauthorized', 'Your sign-in has expired. Sign in again.');
    }
    request.user = user;
    reply.header('cache-control', 'no-store');
  });
}

import type { FastifyRequest } from 'fastify';
import type { Api } from './api-type';

const OPTIONAL_BODY_METHODS = ['POST', 'DELETE'];

function hasBody({ headers }: FastifyRequest): boolean {
  return headers['transfer-encoding'] !== undefined || Number(headers['content-length']) > 0;
}

/** Reads a missing body as `{}`. Many clients send a Content-Type without a body, which Fastify would refuse. */
export function registerEmptyBodyDefault(api: Api): void {
  api.addHook('onRequest', async (request) => {
    if (!OPTIONAL_BODY_METHODS.includes(request.method) || hasBody(request)) return;
    delete request.raw.headers['content-type'];
    request.body = {};
  });
}

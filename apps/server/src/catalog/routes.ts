import { EXERCISES } from '@formcoach/catalog';
import { exerciseSchema } from '@formcoach/contract';
import { createHash } from 'node:crypto';
import { z } from 'zod';
import type { Api } from '../http/api-type';
import { NO_BEARER_TOKEN } from '../http/schemas';

export function registerCatalogRoutes(api: Api): void {
  const quotedHash = `"${createHash('sha256').update(JSON.stringify(EXERCISES)).digest('base64url')}"`;

  api.get('/api/exercises', {
    schema: {
      summary: 'Get the exercise catalog',
      security: NO_BEARER_TOKEN,
      response: { 200: z.array(exerciseSchema), 304: z.undefined().describe('Not modified') },
    },
    async handler(request, reply) {
      // The tag is weak because it covers every content encoding.
      reply.headers({ etag: `W/${quotedHash}`, 'cache-control': 'public, no-cache' });
      if (request.headers['if-none-match']?.includes(quotedHash)) return reply.status(304).send();
      return EXERCISES;
    },
  });
}

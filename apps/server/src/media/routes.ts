import { signedUrlSchema } from '@formcoach/contract';
import path from 'node:path';
import { z } from 'zod';
import type { Api } from '../http/api-type';
import { NO_BEARER_TOKEN, sessionParamsSchema } from '../http/schemas';
import type { Services } from '../services';
import { getOwnedSession, getSessionById, getSessionKey } from '../sessions/get-session';
import { extractSessionFrame } from './extract-frame';
import { getVideoKey } from './media-keys';
import { createPlaybackUrl } from './playback-url';
import { createSignedUrl, signatureQuerySchema, URL_LIFETIME_MINUTES, verifySignedUrl } from './signed-url';
import { assertVideoViewable } from './stored-video';

export function registerMediaRoutes(api: Api, services: Services): void {
  api.post('/api/sessions/:id/playback-url', {
    schema: {
      summary: 'Create a signed URL for playback',
      params: sessionParamsSchema,
      response: { 200: signedUrlSchema },
    },
    handler: (request) => createPlaybackUrl(services, getSessionKey(request)),
  });

  api.get('/api/videos/:id', {
    schema: {
      summary: 'Stream the video as MP4, with Range support',
      security: NO_BEARER_TOKEN,
      params: sessionParamsSchema,
      querystring: signatureQuerySchema,
    },
    async handler({ params, query }, reply) {
      verifySignedUrl(services, 'videos', params.id, query);
      const session = await getSessionById(services.database, params.id);
      const { base, dir } = path.parse(services.mediaStore.getPath(getVideoKey(session)));
      // `no-cache` makes a client revalidate, so its cached copy stops working after a deletion.
      return reply.header('cache-control', 'private, no-cache').sendFile(base, dir, { cacheControl: false });
    },
  });

  api.post('/api/sessions/:id/frame-url', {
    schema: {
      summary: 'Create a signed URL for frames; the client appends &ms=',
      params: sessionParamsSchema,
      response: { 200: signedUrlSchema },
    },
    async handler(request) {
      const session = await getOwnedSession(services.database, getSessionKey(request));
      assertVideoViewable(session);
      return createSignedUrl(services, 'frames', session.id);
    },
  });

  api.get('/api/frames/:id', {
    schema: {
      summary: 'Get the frame at `ms` as a JPEG',
      security: NO_BEARER_TOKEN,
      params: sessionParamsSchema,
      querystring: signatureQuerySchema.extend({ ms: z.coerce.number().min(0).default(0) }),
    },
    async handler({ params, query }, reply) {
      verifySignedUrl(services, 'frames', params.id, query);
      const jpeg = await extractSessionFrame(services, params.id, query.ms);
      reply.header('cache-control', `private, max-age=${URL_LIFETIME_MINUTES * 60}`);
      return reply.type('image/jpeg').send(jpeg);
    },
  });
}

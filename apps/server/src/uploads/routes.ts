import { signedUrlSchema, uploadUrlBodySchema } from '@formcoach/contract';
import type { Api } from '../http/api-type';
import { NO_BEARER_TOKEN, sessionParamsSchema } from '../http/schemas';
import { signatureQuerySchema } from '../media/signed-url';
import type { Services } from '../services';
import { getSessionKey } from '../sessions/get-session';
import { startUpload } from './start-upload';
import { createTusServer } from './tus-server';
import { createUploadLocker } from './upload-locker';

const TUS_OPERATIONS = [
  { method: 'HEAD', summary: 'Get the offset of an upload (tus 1.0)' },
  { method: 'PATCH', summary: 'Append to an upload (tus 1.0); the last byte queues the analysis' },
];

export function registerUploadRoutes(api: Api, services: Services): void {
  api.post('/api/sessions/:id/upload-url', {
    schema: {
      summary: 'Create or renew the signed URL of a resumable upload',
      params: sessionParamsSchema,
      body: uploadUrlBodySchema,
      response: { 200: signedUrlSchema },
    },
    handler: (request) => startUpload(services, getSessionKey(request), request.body.sizeBytes),
  });

  const locker = createUploadLocker(services);
  const tusServer = createTusServer(services, locker);
  // Uploads would delay a graceful stop for minutes; their clients resume on another process instead.
  api.addHook('preClose', async () => locker.requestReleaseOfAll());
  api.addHook('onClose', () => locker.close());

  // The tus server reads the body from the raw request.
  api.addContentTypeParser('application/offset+octet-stream', (_request, _payload, done) => done(null));
  for (const { method, summary } of TUS_OPERATIONS) {
    api.route({
      method,
      url: '/api/uploads/:id',
      schema: {
        summary,
        security: NO_BEARER_TOKEN,
        params: sessionParamsSchema,
        querystring: signatureQuerySchema,
      },
      config: { swagger: { exposeHeadRoute: true } },
      async handler(request, reply) {
        reply.hijack();
        await tusServer.handle(request.raw, reply.raw);
      },
    });
  }
}

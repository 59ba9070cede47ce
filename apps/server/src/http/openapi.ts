import swagger from '@fastify/swagger';
import { apiErrorSchema } from '@formcoach/contract';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Api } from './api-type';
import { NO_BEARER_TOKEN } from './schemas';

/** Documents the routes that are registered after this call. */
export async function registerOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Form Coach API', version: '1' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearerToken: [] }],
    },
    transform(route) {
      const response = { ...(route.schema?.response as object), default: apiErrorSchema.describe('Error') };
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
  });

  api.get('/api/openapi.json', { schema: { summary: 'Get this document', security: NO_BEARER_TOKEN } }, () =>
    api.swagger(),
  );
}

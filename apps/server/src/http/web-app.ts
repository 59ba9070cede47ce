import path from 'node:path';
import { z } from 'zod';
import type { Settings } from '../settings';
import type { Api } from './api-type';
import { NO_BEARER_TOKEN } from './schemas';

/** Expo puts a content hash into the name of every file in these directories. */
const HASHED_FILE_PATTERN = /^(_expo\/static|assets)\//;
const IMMUTABLE_CACHE_OPTIONS = { maxAge: '1y', immutable: true };

/** Serves the exported web app. A path without a file extension is a client-side route. */
export function registerWebApp(api: Api, settings: Settings): void {
  const schema = { hide: true, security: NO_BEARER_TOKEN, params: z.object({ '*': z.string() }) };
  api.get('/*', { schema, compress: { encodings: ['br', 'gzip'] } }, (request, reply) => {
    const relativePath = request.params['*'];
    if (relativePath.startsWith('api/')) return reply.callNotFound();

    const fileName = path.extname(relativePath) ? relativePath : 'index.html';
    const cacheOptions = HASHED_FILE_PATTERN.test(fileName) ? IMMUTABLE_CACHE_OPTIONS : { maxAge: 0 };
    return reply.sendFile(fileName, path.resolve(settings.WEB_APP_DIRECTORY), cacheOptions);
  });
}

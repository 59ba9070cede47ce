import { EXERCISES } from '@formcoach/catalog';
import { describe, expect, test, vi } from 'vitest';
import { expectError } from '../../test/expect-error';
import { TUS_HEADERS } from '../../test/test-client';
import { setUpTestServer } from '../../test/test-server';

const APP_ORIGIN = 'http://localhost:8081';
const server = await setUpTestServer({ CORS_ORIGINS: `${APP_ORIGIN}/` });
const { anonymous } = server;

test('a large response is compressed', async () => {
  const { headers } = await anonymous.get('/api/openapi.json', { 'accept-encoding': 'gzip' });
  expect(headers.get('content-encoding')).toBe('gzip');
});

test('the whole catalog is served', async () => {
  expect((await anonymous.get('/api/exercises')).body).toEqual(EXERCISES);
});

test('the catalog answers 304 only to its current ETag', async () => {
  const etag = (await anonymous.get('/api/exercises')).headers.get('etag');
  expect((await anonymous.get('/api/exercises', { 'if-none-match': etag })).status).toBe(304);
  expect((await anonymous.get('/api/exercises', { 'if-none-match': '"stale"' })).status).toBe(200);
});

test.each([
  [APP_ORIGIN, APP_ORIGIN],
  ['https://other.example', null],
])('the origin %s gets Access-Control-Allow-Origin %s', async (origin, expectedHeader) => {
  const user = await server.createUser();
  const { url } = await user.startUpload();

  const responses = [
    await anonymous.get('/api/account', { origin }),
    await anonymous.request('OPTIONS', url, undefined, { origin, 'access-control-request-method': 'PATCH' }),
    await anonymous.request('HEAD', url, undefined, { origin, ...TUS_HEADERS }),
  ];

  expect(
    responses.map(({ status, headers }) => [status, headers.get('access-control-allow-origin')]),
  ).toEqual([
    [401, expectedHeader],
    [204, expectedHeader],
    [200, expectedHeader],
  ]);
});

test('another origin can read the ETag and tus headers', async () => {
  const user = await server.createUser();
  const catalogResponse = await anonymous.get('/api/exercises', { origin: APP_ORIGIN });
  const uploadResponse = await user.uploadChunk((await user.startUpload()).url);

  expect(catalogResponse.headers.get('access-control-expose-headers')).toContain('ETag');
  expect(uploadResponse.headers.get('access-control-expose-headers')).toContain('Upload-Offset');
});

test('a private response has security headers and is not cached', async () => {
  const user = await server.createUser();
  expect(Object.fromEntries((await user.get('/api/account')).headers)).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    'strict-transport-security': expect.stringContaining('max-age'),
    'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
  });
});

test.each([
  ['malformed JSON', '{"email":', 'application/json', 400],
  ['an unsupported type', '<email/>', 'application/xml', 415],
])('a body with %s gets a JSON error', async (_, text, contentType, expectedStatus) => {
  const response = await anonymous.post('/api/auth/codes', Buffer.from(text), {
    'content-type': contentType,
  });
  expectError(response, expectedStatus, 'invalid_request');
});

describe.each([undefined, 'application/json', 'application/x-www-form-urlencoded'])(
  'without a body and with the Content-Type %s',
  (contentType) => {
    test.each([
      ['POST', '/submit', 200],
      ['POST', '/reanalyses', 200],
      ['DELETE', '', 204],
    ])('%s /api/sessions/:id%s answers %i', async (method, pathSuffix, expectedStatus) => {
      const user = await server.createUser();
      const url = `/api/sessions/${await user.uploadSet()}${pathSuffix}`;
      const headers = contentType ? { 'content-type': contentType } : {};
      expect((await user.request(method, url, undefined, headers)).status).toBe(expectedStatus);
    });
  },
);

test('a malformed URL gets a JSON error', async () => {
  expectError(await anonymous.get('/api/sessions/%zz'), 400, 'invalid_request');
});

test('an internal error is logged and not revealed', async () => {
  const user = await server.createUser();
  const { id } = await user.createSession();
  vi.spyOn(server.services.mediaStore, 'createEmptyFile').mockRejectedValueOnce(new Error('EIO /srv/media'));

  const response = await user.post(`/api/sessions/${id}/upload-url`, { sizeBytes: 10 });

  expectError(response, 500, 'internal_error');
  expect(response.body.error.message).not.toContain('/srv/media');
  expect(server.logLines.join()).toContain('EIO /srv/media');
});

import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { expectError } from '../../test/expect-error';
import { setUpTestServer } from '../../test/test-server';

const INDEX_HTML = '<!doctype html><title>Form Coach</title>';
const BUNDLE_PATH = '/_expo/static/js/web/entry-0123abcd.js';
const WASM_PATH = '/assets/canvaskit.0123abcd.wasm';
const FILES = {
  'outside.txt': 'private',
  'dist/index.html': INDEX_HTML,
  'dist/service-worker.js': 'void 0;',
  [`dist${WASM_PATH}`]: 'wasm'.repeat(2000),
  [`dist${BUNDLE_PATH}`]: 'void 0;'.repeat(1000),
};

const directory = await mkdtemp(path.join(tmpdir(), 'formcoach-web-'));
for (const [relativePath, content] of Object.entries(FILES)) {
  await mkdir(path.dirname(path.join(directory, relativePath)), { recursive: true });
  await writeFile(path.join(directory, relativePath), content);
}
afterAll(() => rm(directory, { recursive: true }));
const { anonymous } = await setUpTestServer({ WEB_APP_DIRECTORY: path.join(directory, 'dist') });

test.each(['/', '/settings', '/sets/1/reps/2?version=1.5'])(
  'the client route %s gets index.html',
  async (url) => {
    const { status, body } = await anonymous.get(url);
    expect([status, body.toString()]).toEqual([200, INDEX_HTML]);
  },
);

test.each(['/api/unknown', '/_expo/static/js/web/entry-stale.js'])('%s is not found', async (url) => {
  expectError(await anonymous.get(url), 404, 'not_found');
});

test('a file outside the directory is not served', async () => {
  expect((await anonymous.get('/..%2Foutside.txt')).status).toBe(403);
});

test.each([
  [BUNDLE_PATH, 'public, max-age=31536000, immutable'],
  [WASM_PATH, 'public, max-age=31536000, immutable'],
  ['/service-worker.js', 'public, max-age=0'],
  ['/', 'public, max-age=0'],
])('%s is cached as %s', async (url, expectedHeader) => {
  expect((await anonymous.get(url)).headers.get('cache-control')).toBe(expectedHeader);
});

test.each([BUNDLE_PATH, WASM_PATH])('%s is compressed', async (url) => {
  expect((await anonymous.get(url, { 'accept-encoding': 'br' })).headers.get('content-encoding')).toBe('br');
});

test('the content security policy works over plain HTTP', async () => {
  const { headers } = await anonymous.get('/');
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
});

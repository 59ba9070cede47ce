import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { expectError } from '../../test/expect-error';
import { TestClient } from '../../test/test-client';
import { setUpTestServer } from '../../test/test-server';
import { waitUntil } from '../../test/wait-until';

const METRICS_TOKEN = 'test-metrics-token';
const server = await setUpTestServer({ METRICS_TOKEN });
const { anonymous, services } = server;

async function readMetrics(origin) {
  return (await new TestClient(origin, METRICS_TOKEN).get('/metrics')).body.toString();
}

test('an unwritable volume fails readiness but not liveness', async () => {
  expect((await anonymous.get('/readyz')).status).toBe(200);

  vi.spyOn(services.mediaStore, 'assertWritable').mockRejectedValue(new Error('EROFS'));

  expectError(await anonymous.get('/readyz'), 503, 'unavailable');
  expect((await anonymous.get('/healthz')).status).toBe(200);
});

test('metrics need the metrics token', async () => {
  for (const client of [anonymous, await server.createUser()]) {
    expectError(await client.get('/metrics'), 401, 'unauthorized');
  }
});

test('metrics are closed if no token is set', async () => {
  const { origin } = await server.startApi({ settings: { ...services.settings, METRICS_TOKEN: undefined } });
  expectError(await anonymous.connectTo(origin).get('/metrics'), 401, 'unauthorized');
});

test('the API’s metrics show the queue depth and requests by route', async () => {
  await (await server.createUser()).uploadSet();

  const metrics = await readMetrics(server.origin);

  expect(metrics).toContain('formcoach_jobs{kind="analysis",state="queued"} 1');
  expect(metrics).toContain('_count{method="PUT",route="/api/sessions/:id",status_code="200"}');
});

test('a worker serves metrics of its attempts', async () => {
  await server.startWorker({ settings: { ...services.settings, WORKER_PORT: 0 } });
  const [workerOrigin] = /http:\/\/127\.0\.0\.1:\d+/.exec(server.logLines.join());
  await (await server.createUser()).analyzeSet();
  await waitUntil(() => /"kind":"analysis".*"outcome"/.test(server.logLines.join()));

  expect(await readMetrics(workerOrigin)).toContain('_count{kind="analysis",outcome="finished"} 1');
});

test('logs hold no address, code, token or signature', async () => {
  const email = 'ana@example.com';
  await anonymous.post('/api/auth/codes', { email });
  const [code] = /\d{8}/.exec(server.mailer.sendMail.mock.lastCall[0].text);
  const { token } = await anonymous.requestBody('POST', '/api/auth/tokens', { email, code });
  const user = new TestClient(server.origin, token);
  const { id, url: uploadUrl } = await user.startUpload();
  vi.spyOn(services.mediaStore, 'write').mockRejectedValueOnce(new Error('EIO'));
  await user.uploadChunk(uploadUrl);
  await user.uploadChunk(uploadUrl);
  await server.startWorker();
  await server.waitForEmptyQueue();
  const urls = [uploadUrl, await user.createMediaUrl(id, 'playback'), await user.createMediaUrl(id, 'frame')];
  for (const url of urls) await Promise.all([user.get(url), user.post(url)]);

  const log = server.logLines.join();

  expect(log).toContain(`/api/videos/${id}`);
  const signatures = urls.map((url) => url.split('signature=')[1]);
  expect(log).not.toMatch(new RegExp([email, `\\b${code}\\b`, token, ...signatures].join('|')));
});

test('a failed query is logged without its parameters', async () => {
  const error = await services.database
    .execute(sql`select missing_column, ${'secret-value'}`)
    .catch((cause) => cause);

  services.logger.error({ err: error }, 'Query failed');

  expect(server.logLines.join()).toContain('missing_column');
  expect(server.logLines.join()).not.toContain('secret-value');
});

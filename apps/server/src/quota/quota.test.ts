import { AnalysisError } from '@formcoach/contract';
import { expect, test } from 'vitest';
import { expectError } from '../../test/expect-error';
import { setUpTestServer } from '../../test/test-server';
import { removeExpiredUploads } from '../uploads/upload-expiry';
import { FAILED_ANALYSIS_LIMIT, FREE_REANALYSIS_LIMIT } from './quota';

const server = await setUpTestServer();

async function setRemainingQuota(user, remainingCount) {
  await server.queryRows(
    `insert into quota_usage (user_id, month, analysis_count) values ($1, '2026-03', $2)
     on conflict (user_id, month) do update set analysis_count = $2`,
    [user.userId, 3 - remainingCount],
  );
}

async function exhaustRateLimit({ name, maxCount }) {
  await server.queryRows(`update rate_limit_windows set event_count = $1 where key like $2`, [
    maxCount,
    `${name}:%`,
  ]);
}

function failNextAnalysis() {
  server.analyzer.analyzeVideo.mockRejectedValueOnce(new AnalysisError('no_reps'));
}

/** Returns the id of a fully uploaded session whose user ran out of quota during the upload. */
async function uploadWithoutQuota(user) {
  const { id, url } = await user.startUpload();
  await setRemainingQuota(user, 0);
  await user.uploadChunk(url);
  return id;
}

test('the quota is charged at queuing', async () => {
  const user = await server.createUser();
  const { url } = await user.startUpload();
  expect(await user.getRemainingQuota()).toBe(3);

  await user.uploadChunk(url);

  expect(await user.getRemainingQuota()).toBe(2);
});

test('without quota no upload starts', async () => {
  const user = await server.createUser();
  await setRemainingQuota(user, 0);
  const { id } = await user.createSession();

  expectError(await user.post(`/api/sessions/${id}/upload-url`, { sizeBytes: 10 }), 402, 'quota_exhausted');
  expect(await server.listMediaKeys()).toEqual([]);
});

test('20 simultaneous uploads to two APIs with 1 analysis left queue exactly one', async () => {
  const user = await server.createUser();
  const clients = [user, user.connectTo((await server.startApi()).origin)];
  await setRemainingQuota(user, 1);
  const uploads = await Promise.all(Array.from({ length: 20 }, () => user.startUpload()));

  await Promise.all(uploads.map(({ url }, index) => clients[index % 2].uploadChunk(url)));

  const { sessions } = (await user.get('/api/sessions')).body;
  expect(sessions.map(({ status, errorCode }) => [status, errorCode]).sort()).toEqual([
    ...Array(19).fill(['pending_upload', 'quota_exhausted']),
    ['queued', null],
  ]);
  expect((await user.get('/api/account')).body.entitlement.analysesThisMonth).toBe(3);
});

test('20 simultaneous retries of one session charge once', async () => {
  const user = await server.createUser();
  await server.startWorker();
  failNextAnalysis();
  const { id } = await user.analyzeSet();

  await Promise.all(Array.from({ length: 20 }, () => user.post(`/api/sessions/${id}/submit`)));

  expect(await user.waitForAnalysis(id)).toMatchObject({
    status: 'done',
    analysisVersion: 1,
    errorCode: null,
  });
  expect(await user.getRemainingQuota()).toBe(2);
});

test('submitting without quota is refused', async () => {
  const user = await server.createUser();
  const id = await uploadWithoutQuota(user);
  expectError(await user.post(`/api/sessions/${id}/submit`), 402, 'quota_exhausted');
});

test('a set that lost the race keeps its bytes until after the quota resets', async () => {
  const user = await server.createUser();
  const id = await uploadWithoutQuota(user);

  server.clock.advanceTime({ days: 32 });
  await removeExpiredUploads(server.services);

  expect((await user.post(`/api/sessions/${id}/submit`)).body.status).toBe('queued');
});

test('a subscriber has no limit', async () => {
  const user = await server.createUser({ isSubscriber: true });
  await setRemainingQuota(user, 0);

  await user.uploadSet();

  const { entitlement } = (await user.get('/api/account')).body;
  expect(entitlement).toMatchObject({ plan: 'yearly', analysesThisMonth: 4, analysesRemaining: null });
});

test.each([
  ['UTC', '2026-04-01T00:00:00.000Z'],
  ['Europe/Madrid', '2026-03-31T22:00:00.000Z'],
  ['America/Los_Angeles', '2026-04-01T07:00:00.000Z'],
  ['Asia/Kathmandu', '2026-03-31T18:15:00.000Z'],
])('in %s the quota resets at %s', async (timeZone, expectedResetTime) => {
  const user = await server.createUser({ timeZone });
  await setRemainingQuota(user, 0);

  server.clock.setTime(expectedResetTime);
  server.clock.advanceTime({ seconds: -1 });
  const { entitlement } = (await user.get('/api/account')).body;
  expect(entitlement).toMatchObject({ analysesRemaining: 0, quotaResetsAt: expectedResetTime });

  server.clock.setTime(expectedResetTime);
  expect(await user.getRemainingQuota()).toBe(3);
});

test('a failure refunds the month that was charged', async () => {
  const user = await server.createUser();
  await user.uploadSet();
  server.clock.setTime('2026-04-01T00:00:00Z');
  const aprilId = await user.uploadSet();

  failNextAnalysis();
  await server.startWorker();
  await user.waitForAnalysis(aprilId);

  expect(await server.queryRows('select month, analysis_count from quota_usage order by month')).toEqual([
    { month: '2026-03', analysis_count: 0 },
    { month: '2026-04', analysis_count: 1 },
  ]);
});

test('deleting a queued set refunds it', async () => {
  const user = await server.createUser();
  await user.delete(`/api/sessions/${await user.uploadSet()}`);
  expect(await user.getRemainingQuota()).toBe(3);
});

test('deleting a set during its analysis does not refund it', async () => {
  const user = await server.createUser();
  const analysis = server.analyzer.blockNextAnalysis();
  const worker = await server.startWorker();
  const id = await user.uploadSet();
  await analysis.waitForRequest();

  await user.delete(`/api/sessions/${id}`);
  await worker.stop();

  expect(await user.getRemainingQuota()).toBe(2);
});

test('deleting a failed set does not refund it twice', async () => {
  const user = await server.createUser();
  await setRemainingQuota(user, 2);
  await server.startWorker();
  failNextAnalysis();

  await user.delete(`/api/sessions/${(await user.analyzeSet()).id}`);

  expect(await user.getRemainingQuota()).toBe(2);
});

test('a re-analysis within 24 hours is free, even without quota', async () => {
  const user = await server.createUser();
  await server.startWorker();
  const { id } = await user.analyzeSet();
  await setRemainingQuota(user, 0);
  server.clock.advanceTime({ hours: 24 });

  expect((await user.reanalyzeSet(id)).analysisVersion).toBe(2);
});

test('a re-analysis is charged by the age of the latest version', async () => {
  const user = await server.createUser();
  await server.startWorker();
  const { id } = await user.analyzeSet();
  server.clock.advanceTime({ days: 2 });

  await user.reanalyzeSet(id);
  expect(await user.getRemainingQuota()).toBe(1);
  await user.reanalyzeSet(id);
  expect(await user.getRemainingQuota()).toBe(1);
});

test('a charged re-analysis without quota is refused', async () => {
  const user = await server.createUser();
  await server.startWorker();
  const { id } = await user.analyzeSet();
  await setRemainingQuota(user, 0);
  server.clock.advanceTime({ hours: 24, seconds: 1 });

  expectError(await user.post(`/api/sessions/${id}/reanalyses`, {}), 402, 'quota_exhausted');
});

test('a failed free re-analysis refunds nothing', async () => {
  const user = await server.createUser();
  await server.startWorker();
  const { id } = await user.analyzeSet();
  failNextAnalysis();

  await user.reanalyzeSet(id);

  expect(await user.getRemainingQuota()).toBe(2);
});

test('free re-analyses have a daily limit', async () => {
  const user = await server.createUser();
  await server.startWorker();
  const { id } = await user.analyzeSet();
  await user.reanalyzeSet(id);
  await exhaustRateLimit(FREE_REANALYSIS_LIMIT);

  expectError(await user.post(`/api/sessions/${id}/reanalyses`, {}), 429, 'rate_limited');
});

test('failed analyses have a daily limit', async () => {
  const user = await server.createUser();
  await server.startWorker();
  failNextAnalysis();
  const { id } = await user.analyzeSet();
  await exhaustRateLimit(FAILED_ANALYSIS_LIMIT);

  expectError(await user.post(`/api/sessions/${id}/submit`), 429, 'rate_limited');
  server.clock.advanceTime({ days: 1 });
  expect((await user.post(`/api/sessions/${id}/submit`)).status).toBe(200);
});

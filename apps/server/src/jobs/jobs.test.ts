import { expect, onTestFinished, test, vi } from 'vitest';
import { runAdminStatement } from '../../test/test-database';
import { setUpTestServer } from '../../test/test-server';
import { waitUntil } from '../../test/wait-until';
import { createAnalysisHandler } from '../analysis/analysis-job';
import { createListener } from '../database/listener';
import { claimNextJob, recoverExpiredJobs, runAttempt } from './attempts';
import { getJobChannel } from './enqueue-job';

const server = await setUpTestServer();
const { services, analyzer } = server;
const handler = createAnalysisHandler(services, analyzer);

/** Claims a job and never renews its lease, like a worker that was killed or frozen. */
async function claimAndExpireJob() {
  await server.queryRows(`update pgboss.job set start_after = created_on`);
  const attempt = await claimNextJob(services, handler);
  await server.queryRows(`update jobs set lease_expires_at = now() - interval '1 second'`);
  return attempt;
}

async function claimSessionIds(jobCount) {
  const sessionIds = [];
  while (sessionIds.length < jobCount) sessionIds.push((await claimNextJob(services, handler)).session.id);
  return sessionIds;
}

async function uploadSets(user, setCount) {
  const sessionIds = [];
  while (sessionIds.length < setCount) sessionIds.push(await user.uploadSet());
  return sessionIds;
}

async function getLeaseExpiry() {
  return (await server.queryRows('select lease_expires_at from jobs'))[0].lease_expires_at;
}

test('queuing a set notifies the workers', async () => {
  const user = await server.createUser();
  const onNotification = vi.fn();
  const listener = createListener(services, { channel: getJobChannel('analysis'), onNotification });
  onTestFinished(listener.close);
  await listener.connect();

  const id = await user.uploadSet();
  await waitUntil(() => onNotification.mock.lastCall);

  expect(await claimSessionIds(1)).toEqual([id]);
});

test('a running analysis renews its lease', async () => {
  const user = await server.createUser();
  const analysis = analyzer.blockNextAnalysis();
  await server.startWorker();
  await user.uploadSet();
  await analysis.waitForRequest();
  const initialExpiry = await getLeaseExpiry();

  await waitUntil(async () => (await getLeaseExpiry()) - initialExpiry > 500);

  expect(analyzer.analyzeVideo).toHaveBeenCalledOnce();
});

test('another worker finishes the set of a killed worker', async () => {
  const user = await server.createUser();
  const id = await user.uploadSet();
  await claimAndExpireJob();

  await server.startWorker();

  expect(await user.waitForAnalysis(id)).toMatchObject({ status: 'done', analysisVersion: 1 });
  expect(await user.getRemainingQuota()).toBe(2);
});

test('a worker that lost its lease cannot save a report', async () => {
  const user = await server.createUser();
  const id = await user.uploadSet();
  const staleAttempt = await claimAndExpireJob();
  await recoverExpiredJobs(services, handler);
  await claimNextJob(services, handler);

  const outcome = await runAttempt(services, handler, staleAttempt, new AbortController());

  expect(outcome).toBe('lease_lost');
  expect(await user.getSession(id)).toMatchObject({ status: 'analyzing', analysisVersion: 0 });
});

test('a video that kills its worker three times fails and is refunded', async () => {
  const user = await server.createUser();
  const id = await user.uploadSet();

  for (let crashCount = 0; crashCount < 3; crashCount++) {
    await claimAndExpireJob();
    await Promise.all([recoverExpiredJobs(services, handler), recoverExpiredJobs(services, handler)]);
  }

  expect(await user.getSession(id)).toMatchObject({ status: 'failed', errorCode: 'analysis_failed' });
  expect(await user.getRemainingQuota()).toBe(3);
});

test('an unexpected error is retried', async () => {
  const user = await server.createUser();
  analyzer.analyzeVideo.mockRejectedValueOnce(new Error('Inference thread exited'));
  await server.startWorker();

  expect(await user.analyzeSet()).toMatchObject({ status: 'done', errorCode: null });
});

test('an attempt that exceeds its timeout is aborted and requeued', async () => {
  const user = await server.createUser();
  const id = await user.uploadSet();
  const attempt = await claimNextJob(services, handler);
  analyzer.blockNextAnalysis();

  const outcome = await runAttempt(services, { ...handler, timeoutMs: 1 }, attempt, new AbortController());

  expect([outcome, (await user.getSession(id)).status]).toEqual(['failed', 'queued']);
});

test('an error after the session’s deletion is not a failure', async () => {
  const user = await server.createUser();
  const id = await user.uploadSet();
  const attempt = await claimNextJob(services, handler);
  await user.delete(`/api/sessions/${id}`);
  analyzer.analyzeVideo.mockRejectedValueOnce(new Error('ENOENT'));

  expect(await runAttempt(services, handler, attempt, new AbortController())).toBe('lease_lost');
});

test('a stopping worker returns its job to the queue without counting a failure', async () => {
  const user = await server.createUser();
  const analysis = analyzer.blockNextAnalysis();
  const worker = await server.startWorker();
  const id = await user.uploadSet();
  await analysis.waitForRequest();

  await worker.stop();

  expect((await user.getSession(id)).status).toBe('queued');
  expect((await claimNextJob(services, handler)).job.failureCount).toBe(0);
});

test('several workers analyze each set once', async () => {
  const user = await server.createUser({ isSubscriber: true });
  await uploadSets(user, 6);

  await Promise.all([server.startWorker(), server.startWorker(), server.startWorker()]);
  await server.waitForEmptyQueue();

  expect(analyzer.analyzeVideo).toHaveBeenCalledTimes(6);
  expect(await server.queryRows('select version from reports')).toEqual(Array(6).fill({ version: 1 }));
});

test('one user’s 50 queued sets delay another’s by one analysis', async () => {
  const [coach, athlete] = [await server.createUser({ isSubscriber: true }), await server.createUser()];
  const coachIds = await uploadSets(coach, 50);
  const athleteId = await athlete.uploadSet();

  expect(await claimSessionIds(3)).toEqual([coachIds[0], athleteId, coachIds[1]]);
});

test('a user who joins later alternates with a partly processed backlog', async () => {
  const [coach, athlete] = [await server.createUser({ isSubscriber: true }), await server.createUser()];
  const coachIds = await uploadSets(coach, 5);
  for (const id of coachIds.slice(0, 3)) await coach.delete(`/api/sessions/${id}`);
  const athleteIds = await uploadSets(athlete, 2);

  expect(await claimSessionIds(4)).toEqual([coachIds[3], athleteIds[0], coachIds[4], athleteIds[1]]);
});

test('API and worker continue after all database connections are dropped', async () => {
  const user = await server.createUser();
  const analysis = analyzer.blockNextAnalysis();
  await server.startWorker();
  const interruptedId = await user.uploadSet();
  await analysis.waitForRequest();

  await runAdminStatement(
    'select pg_terminate_backend(pid, 60000) from pg_stat_activity where datname = $1',
    [server.databaseName],
  );
  await waitUntil(async () => (await user.get('/readyz')).status === 200);
  analysis.release();

  expect((await user.waitForAnalysis(interruptedId)).status).toBe('done');
  expect((await user.analyzeSet()).status).toBe('done');
});

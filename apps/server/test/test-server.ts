import { milliseconds, type Duration } from 'date-fns';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeEach, inject, onTestFinished, vi } from 'vitest';
import { grantPlan } from '../../../dev/server/grant-plan';
import { buildApi, createServices, parseSettings, signIn, type Services } from '../src';
import { createLogger } from '../src/logger';
import { startWorker } from '../src/worker';
import { getLocalDatabaseUrl } from './local-database';
import { createScriptedAnalyzer } from './scripted-analyzer';
import { TestClient } from './test-client';
import { dropDatabase, runAdminStatement } from './test-database';
import { TEST_ENVIRONMENT } from './test-environment';
import { waitUntil } from './wait-until';

export const START_TIME = '2026-03-10T12:00:00.000Z';

function createTestClock() {
  let timeMs = Date.parse(START_TIME);
  return {
    getCurrentTime: () => new Date(timeMs),
    setTime: (isoTime: string) => (timeMs = Date.parse(isoTime)),
    advanceTime: (duration: Duration) => (timeMs += milliseconds(duration)),
  };
}

async function listenOnLoopback(services: Services) {
  const api = await buildApi(services);
  const origin = await api.listen({ host: '127.0.0.1', port: 0 });
  return { origin, stop: () => api.close() };
}

/**
 * Starts an API on its own database and media directory, for one test file. Every test begins with no rows,
 * no files, no worker, and the clock at START_TIME.
 */
export async function setUpTestServer(extraEnvironment = {}, serviceOverrides: Partial<Services> = {}) {
  const templateName = inject('templateDatabaseName');
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  await runAdminStatement(`create database ${databaseName} template ${templateName}`);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'formcoach-media-'));
  const environment = {
    ...TEST_ENVIRONMENT,
    DATABASE_URL: getLocalDatabaseUrl(databaseName),
    MEDIA_DIRECTORY: mediaDirectory,
    ...extraEnvironment,
  };

  const clock = createTestClock();
  const logLines: string[] = [];
  const mailer = { sendMail: vi.fn(async () => {}) };
  const notifier = { notifySetFinished: vi.fn(async () => {}), removeUnregisteredTokens: async () => {} };
  const analyzer = createScriptedAnalyzer();
  const services = {
    ...(await createServices(parseSettings(environment), clock)),
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
    mailer,
    notifier,
    ...serviceOverrides,
  };
  const api = await listenOnLoopback(services);

  async function queryRows(text: string, values: unknown[] = []) {
    return (await services.database.$client.query(text, values)).rows;
  }

  beforeEach(async () => {
    const tables = await queryRows(`select tablename from pg_tables where schemaname = 'public'`);
    const tableNames = ['pgboss.job', ...tables.map(({ tablename }) => tablename)];
    await queryRows(tableNames.map((name) => `delete from ${name};`).join(''));
    await services.mediaStore.remove('users');
    clock.setTime(START_TIME);
    logLines.length = 0;
    for (const mock of [mailer.sendMail, notifier.notifySetFinished, analyzer.analyzeVideo]) mock.mockReset();
  });

  afterAll(async () => {
    await api.stop();
    await services.close();
    await Promise.all([dropDatabase(databaseName), rm(mediaDirectory, { recursive: true })]);
  });

  return {
    origin: api.origin,
    anonymous: new TestClient(api.origin),
    services,
    environment,
    databaseName,
    clock,
    mailer,
    notifier,
    analyzer,
    logLines,
    queryRows,

    /** Creates a user and returns a client that is signed in as that user. */
    async createUser({ timeZone = 'UTC', isSubscriber = false } = {}) {
      const email = `${randomUUID()}@example.com`;
      const { token, account } = await signIn(services, { authSubject: email, email, timeZone });
      if (isSubscriber) await grantPlan(services, account.user.id, 'yearly');
      return new TestClient(api.origin, token, account.user.id);
    },

    /** Starts another API on the same database and volume, until the test ends. */
    async startApi(overrides: Partial<Services> = {}) {
      const otherApi = await listenOnLoopback({ ...services, ...overrides });
      onTestFinished(otherApi.stop);
      return otherApi;
    },

    /** Starts a worker with the scripted analyzer, until the test ends. */
    async startWorker(overrides = {}) {
      const worker = await startWorker({ ...services, analyzer, ...overrides });
      onTestFinished(worker.stop);
      return worker;
    },

    waitForEmptyQueue() {
      return waitUntil(
        async () => (await queryRows('select id from jobs union select id from pgboss.job')).length === 0,
      );
    },

    async listMediaKeys() {
      const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
      const files = entries.filter((entry) => entry.isFile());
      return files.map((file) => path.relative(mediaDirectory, path.join(file.parentPath, file.name)));
    },
  };
}

import { getAthleteVideo, SAMPLE_SET } from '@formcoach/athlete';
import { execa } from 'execa';
import { readFile, rm } from 'node:fs/promises';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { startMailbox } from '../../../dev/server/mailbox';
import { getLocalDatabaseUrl } from '../test/local-database';
import { TEST_VIDEO, TestClient } from '../test/test-client';
import { setUpTestServer } from '../test/test-server';
import { waitUntil } from '../test/wait-until';
import { resolvePackagePath } from './package-path';

const mailbox = await startMailbox();
afterAll(() => mailbox.close());
const server = await setUpTestServer({ SMTP_URL: mailbox.smtpUrl });

const bundleDirectory = resolvePackagePath(`.cache/${server.databaseName}`);
await execa('tsdown', ['--out-dir', bundleDirectory], { cwd: resolvePackagePath('.'), preferLocal: true });
afterAll(() => rm(bundleDirectory, { recursive: true }));

function spawnEntryPoint(name, extraEnvironment = {}) {
  return execa(process.execPath, [`${bundleDirectory}/${name}.mjs`], {
    env: {
      PATH: process.env.PATH,
      PGPASSWORD: process.env.PGPASSWORD,
      ...server.environment,
      LOG_LEVEL: 'info',
      PORT: '0',
      WORKER_PORT: '0',
      ...extraEnvironment,
    },
    extendEnv: false,
    forceKillAfterDelay: false,
    reject: false,
  });
}

async function waitForOrigin(subprocess) {
  let output = '';
  subprocess.stdout.on('data', (chunk) => (output += chunk));
  subprocess.stderr.on('data', (chunk) => (output += chunk));
  return waitUntil(() => {
    expect(subprocess.exitCode, output).toBeNull();
    return /listening at (http[^"]+)/.exec(output)?.[1];
  });
}

test.concurrent.each([
  ['api', 'SIGNING_SECRET', '', /^Invalid settings .*\n {2}SIGNING_SECRET: Required$/m],
  ['api', 'PATH', bundleDirectory, /^FFmpeg was not found/m],
  [
    'api',
    'DATABASE_URL',
    getLocalDatabaseUrl(`${server.databaseName}_missing`),
    /_missing.* Check DATABASE_URL\.$/,
  ],
  ['api', 'MEDIA_DIRECTORY', `${bundleDirectory}/api.mjs/media`, /ENOTDIR.* Check MEDIA_DIRECTORY\.$/],
  ['api', 'PORT', new URL(server.origin).port, /EADDRINUSE.* Check HOST and PORT\.$/],
  ['worker', 'MODEL_DIRECTORY', bundleDirectory, /ENOENT.* Check MODEL_DIRECTORY\.$/],
])('the %s with an unusable %s exits with the cause', async (entryPoint, name, value, expectedMessage) => {
  const { exitCode, stderr } = await spawnEntryPoint(entryPoint, { [name]: value });
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(expectedMessage);
});

describe('the built API and worker', () => {
  let subprocesses;
  let origin;

  beforeAll(async () => {
    subprocesses = [spawnEntryPoint('api'), spawnEntryPoint('worker', { ANALYSIS_THREAD_COUNT: '2' })];
    [origin] = await Promise.all(subprocesses.map(waitForOrigin));
  });

  afterEach(() => server.waitForEmptyQueue());

  afterAll(async () => {
    for (const subprocess of subprocesses) subprocess.kill('SIGTERM');
    expect(await Promise.all(subprocesses), 'graceful stop').toMatchObject([
      { exitCode: 0 },
      { exitCode: 0 },
    ]);
  });

  async function signInByMail() {
    const email = 'ana@example.com';
    const anonymous = new TestClient(origin);
    await anonymous.post('/api/auth/codes', { email });
    const code = await mailbox.takeSignInCode(email);
    return new TestClient(
      origin,
      (await anonymous.requestBody('POST', '/api/auth/tokens', { email, code })).token,
    );
  }

  test('turn a video into a report, which a re-analysis reproduces', async () => {
    const user = await signInByMail();

    const { id } = await user.analyzeSet({}, await readFile(await getAthleteVideo(SAMPLE_SET)));
    await user.reanalyzeSet(id);

    const [report, secondReport] = [await user.getReport(id, 1), await user.getReport(id, 2)];
    expect(report.reps.map(({ verdict }) => verdict)).toEqual(SAMPLE_SET.reps);
    expect(secondReport.reps.map(({ checks }) => checks)).toEqual(report.reps.map(({ checks }) => checks));
  });

  test.each([
    ['a video without a person', async () => TEST_VIDEO, 'No reps detected. Check framing.'],
    [
      'a 2 s video',
      async () => readFile(await getAthleteVideo({ ...SAMPLE_SET, durationSec: 2 })),
      'Video must be 3–120 seconds.',
    ],
    ['a text file', async () => Buffer.from('Monday: squats'), 'not a video'],
  ])('refuse %s with its cause and at no cost', async (_, getVideo, expectedMessage) => {
    const user = await signInByMail();

    const session = await user.analyzeSet({}, await getVideo());

    expect(session).toMatchObject({
      status: 'failed',
      errorMessage: expect.stringContaining(expectedMessage),
    });
    expect(await user.getRemainingQuota()).toBe(3);
  });
});

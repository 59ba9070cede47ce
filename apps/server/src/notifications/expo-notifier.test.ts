import { AnalysisError } from '@formcoach/contract';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startFakePushService } from '../../test/fake-push-service';
import { setUpTestServer } from '../../test/test-server';
import { waitUntil } from '../../test/wait-until';
import { createExpoNotifier } from './expo-notifier';

const PUSH_TOKEN = 'ExponentPushToken[device-1]';
const UNREGISTERED_ERROR = {
  status: 'error',
  message: `"${PUSH_TOKEN}" is not registered`,
  details: { error: 'DeviceNotRegistered' },
};

const server = await setUpTestServer();
const pushService = await startFakePushService();
const notifier = createExpoNotifier(server.services, pushService.client);
beforeEach(() => pushService.reset());
afterAll(() => pushService.close());

async function createUserWithDevice(pushToken = PUSH_TOKEN) {
  const user = await server.createUser();
  expect((await user.put('/api/account/push-token', { pushToken })).status).toBe(204);
  return user;
}

async function listPushTokens() {
  const rows = await server.queryRows('select push_token from auth_tokens where push_token is not null');
  return rows.map((row) => row.push_token);
}

async function notifyNewUser() {
  const user = await createUserWithDevice();
  await notifier.notifySetFinished(await user.createSession());
}

test('a finished set sends its result and session id', async () => {
  await server.startWorker({ notifier });
  const user = await createUserWithDevice();
  const session = await user.analyzeSet({ athleteLabel: 'Ana' });
  expect(await waitUntil(() => pushService.messages[0])).toMatchObject({
    title: expect.stringMatching(/^Air squat \(Ana\): report ready$/i),
    body: expect.stringContaining('3 of 5 reps valid.'),
    data: { sessionId: session.id },
  });
});

test('a failed re-analysis sends its cause, not the earlier result', async () => {
  await server.startWorker();
  const user = await createUserWithDevice();
  const { id } = await user.analyzeSet();
  server.analyzer.analyzeVideo.mockRejectedValueOnce(new AnalysisError('no_reps'));
  await notifier.notifySetFinished(await user.reanalyzeSet(id));
  expect(pushService.messages).toMatchObject([
    { title: expect.stringContaining('analysis failed'), body: 'No reps detected. Check framing.' },
  ]);
});

test('only the owner’s device is notified', async () => {
  await createUserWithDevice('ExponentPushToken[other-user]');
  await notifyNewUser();
  expect(pushService.messages.map((message) => message.to)).toEqual([PUSH_TOKEN]);
});

test('a token that the ticket reports as unregistered is dropped', async () => {
  pushService.ticketError = UNREGISTERED_ERROR;
  await notifyNewUser();
  expect(await listPushTokens()).toEqual([]);
});

test.each([
  ['unregistered', UNREGISTERED_ERROR, []],
  ['rate-limited', { status: 'error', details: { error: 'MessageRateExceeded' } }, [PUSH_TOKEN]],
  ['delivered', { status: 'ok' }, [PUSH_TOKEN]],
])('a receipt of the kind "%s" leaves the expected tokens', async (_kind, receipt, expectedTokens) => {
  pushService.receipt = receipt;
  await notifyNewUser();
  server.clock.advanceTime({ minutes: 15 });
  await notifier.removeUnregisteredTokens();
  expect(await listPushTokens()).toEqual(expectedTokens);
});

test('a ticket is kept until its receipt is due', async () => {
  await notifyNewUser();
  server.clock.advanceTime({ minutes: 14 });
  await notifier.removeUnregisteredTokens();
  expect(await server.queryRows('select id from push_tickets')).toHaveLength(1);
});

test('a service error is logged without the token and does not reject', async () => {
  pushService.requestError = { code: 'VALIDATION_ERROR', message: `Invalid message to ${PUSH_TOKEN}` };
  await notifyNewUser();
  expect(server.logLines.join()).toContain('VALIDATION_ERROR');
  expect(server.logLines.join()).not.toContain(PUSH_TOKEN);
});

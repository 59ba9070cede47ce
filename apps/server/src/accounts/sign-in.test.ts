import { signInResponseSchema } from '@formcoach/contract';
import { expect, test } from 'vitest';
import { expectError } from '../../test/expect-error';
import { TestClient } from '../../test/test-client';
import { setUpTestServer } from '../../test/test-server';

const server = await setUpTestServer();
const EMAIL = 'ana@example.com';

function postCodeRequest(email = EMAIL) {
  return server.anonymous.post('/api/auth/codes', { email });
}

async function requestCode(email = EMAIL) {
  expect((await postCodeRequest(email)).status).toBe(204);
  return /\d{8}/.exec(server.mailer.sendMail.mock.lastCall[0].text)[0];
}

function redeemCode(code, fields = {}) {
  return server.anonymous.post('/api/auth/tokens', { email: EMAIL, code, ...fields });
}

async function signInByCode() {
  const { body } = await redeemCode(await requestCode());
  return new TestClient(server.origin, body.token, body.account.user.id);
}

function getWrongCode(code) {
  return code === '00000000' ? '11111111' : '00000000';
}

test('the first sign-in creates a free account with 3 analyses', async () => {
  const { body } = await redeemCode(await requestCode(), { timeZone: 'Europe/Madrid' });

  expect(signInResponseSchema.parse(body)).toEqual(body);
  expect(body.account).toMatchObject({
    user: { email: EMAIL, timeZone: 'Europe/Madrid', coachMode: false, units: 'kg' },
    entitlement: { plan: 'free', analysesRemaining: 3 },
  });
});

test('case and outer spaces of an address name the same account', async () => {
  const { userId } = await signInByCode();

  const code = await requestCode(' Ana@Example.com ');
  const { body } = await redeemCode(code, { email: 'ANA@EXAMPLE.COM' });

  expect(server.mailer.sendMail.mock.lastCall[0].to).toBe(EMAIL);
  expect(body.account.user.id).toBe(userId);
});

test('a later sign-in keeps the time zone of the first', async () => {
  await redeemCode(await requestCode(), { timeZone: 'Europe/Madrid' });
  const { body } = await redeemCode(await requestCode(), { timeZone: 'Pacific/Auckland' });
  expect(body.account.user.timeZone).toBe('Europe/Madrid');
});

test('an unknown time zone becomes UTC', async () => {
  const { body } = await redeemCode(await requestCode(), { timeZone: 'Etc/Unknown' });
  expect(body.account.user.timeZone).toBe('UTC');
});

test('known and unknown addresses get the same responses', async () => {
  await signInByCode();

  const responses = [];
  for (const email of [EMAIL, 'unknown@example.com']) {
    const { status, body } = await redeemCode(getWrongCode(await requestCode(email)), { email });
    responses.push({ status, body });
  }

  expect(responses[0]).toEqual(responses[1]);
});

test.each(['ana', 'ana@example.com, bo@example.com', 'ana@example.com\r\nBcc: bo@example.com'])(
  'the invalid address %j is refused',
  async (email) => {
    const { status, body } = await postCodeRequest(email);
    expect([status, body.error.message]).toEqual([400, 'Enter a valid e-mail address.']);
  },
);

test('a code works once, also under concurrent requests', async () => {
  const code = await requestCode();
  const responses = await Promise.all([redeemCode(code), redeemCode(code), redeemCode(code)]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

test('a code works only for its own address', async () => {
  const code = await requestCode();
  expectError(await redeemCode(code, { email: 'bo@example.com' }), 400, 'invalid_code');
});

test('a code expires after 10 minutes', async () => {
  const code = await requestCode();
  server.clock.advanceTime({ minutes: 10 });
  expectError(await redeemCode(code), 400, 'invalid_code');
});

test('a new code replaces the previous one', async () => {
  const firstCode = await requestCode();
  const secondCode = await requestCode();

  expectError(await redeemCode(firstCode), 400, 'invalid_code');
  expect((await redeemCode(secondCode)).status).toBe(200);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i concurrent wrong attempts the right code gives %i', async (attemptCount, expectedStatus) => {
  const code = await requestCode();
  await Promise.all(Array.from({ length: attemptCount }, () => redeemCode(getWrongCode(code))));
  expect((await redeemCode(code)).status).toBe(expectedStatus);
});

test('an address gets at most 5 codes in 15 minutes', async () => {
  for (let sendCount = 0; sendCount < 5; sendCount++) await requestCode();

  const response = await postCodeRequest();
  expect(response.body.error.message).toBe(
    'Too many codes were sent to this address. Try again in 15 minutes.',
  );
  expect([response.status, response.headers.get('retry-after')]).toEqual([429, '900']);

  server.clock.advanceTime({ minutes: 15 });
  expect((await postCodeRequest()).status).toBe(204);
});

test('a mail failure is reported to the user', async () => {
  server.mailer.sendMail.mockRejectedValueOnce(new Error('Connection refused'));
  expectError(await postCodeRequest(), 503, 'mail_failed');
});

test('a rejected recipient is logged without its address', async () => {
  server.mailer.sendMail.mockImplementationOnce(({ to }) => Promise.reject(new Error(`550 <${to}> unknown`)));
  await postCodeRequest();
  expect(server.logLines.join()).toContain('550 <[recipient]> unknown');
});

test('codes and tokens are stored only as hashes', async () => {
  const { token } = await signInByCode();
  const code = await requestCode();

  const rows = await server.queryRows('select * from auth_tokens, sign_in_codes');

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${token}|${code}`));
});

test('signing out revokes only the token of that device', async () => {
  const phone = await signInByCode();
  const tablet = await signInByCode();

  expect((await phone.delete('/api/auth/token')).status).toBe(204);

  expectError(await phone.get('/api/account'), 401, 'unauthorized');
  expect((await tablet.get('/api/account')).status).toBe(200);
});

test('a token expires only after 180 days without use', async () => {
  const activeDevice = await signInByCode();
  const idleDevice = await signInByCode();

  server.clock.advanceTime({ days: 100 });
  await activeDevice.get('/api/account');
  server.clock.advanceTime({ days: 100 });

  expect((await activeDevice.get('/api/account')).status).toBe(200);
  expectError(await idleDevice.get('/api/account'), 401, 'unauthorized');
});

test('a push token belongs to the account that registered it last', async () => {
  const users = [await server.createUser(), await server.createUser()];
  for (const user of users) await user.put('/api/account/push-token', { pushToken: 'ExponentPushToken[a]' });

  const rows = await server.queryRows('select user_id from auth_tokens where push_token is not null');

  expect(rows).toEqual([{ user_id: users[1].userId }]);
});

test('a push token with a control character is refused', async () => {
  const user = await server.createUser();
  expectError(await user.put('/api/account/push-token', { pushToken: 'a\u0000b' }), 400, 'invalid_request');
});

test('an account update changes only the given fields', async () => {
  const user = await server.createUser();
  await user.patch('/api/account', { units: 'lb' });
  await user.patch('/api/account', { coachMode: true });
  expect((await user.get('/api/account')).body.user).toMatchObject({ units: 'lb', coachMode: true });
});

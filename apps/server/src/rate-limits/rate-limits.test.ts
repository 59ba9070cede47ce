import { expect, test } from 'vitest';
import { TestClient } from '../../test/test-client';
import { setUpTestServer } from '../../test/test-server';
import { deleteExpiredRows } from '../database/expired-rows';

const server = await setUpTestServer({
  RATE_LIMIT_WRITES_PER_MINUTE: '2',
  RATE_LIMIT_SIGN_INS_PER_HOUR: '1',
});

async function startApiWithSettings(settings) {
  return (await server.startApi({ settings: { ...server.services.settings, ...settings } })).origin;
}

async function sendWrites(clients) {
  const statuses = [];
  for (const client of clients) statuses.push((await client.patch('/api/account', {})).status);
  return statuses;
}

test('the write limit holds across processes', async () => {
  const user = await server.createUser();
  const otherApiUser = user.connectTo((await server.startApi()).origin);
  expect(await sendWrites([user, user, otherApiUser])).toEqual([200, 200, 429]);
});

test('one user’s writes do not limit another’s', async () => {
  const [user, otherUser] = [await server.createUser(), await server.createUser()];
  expect(await sendWrites([user, user, otherUser])).toEqual([200, 200, 200]);
});

test('the write limit resets after a minute', async () => {
  const user = await server.createUser();
  await sendWrites([user, user, user]);
  server.clock.advanceTime({ minutes: 1 });
  expect(await sendWrites([user, user, user])).toEqual([200, 200, 429]);
});

test('reads are limited without a database write', async () => {
  const origin = await startApiWithSettings({ RATE_LIMIT_READS_PER_MINUTE: 1 });
  const user = (await server.createUser()).connectTo(origin);

  const responses = [await user.get('/api/sessions'), await user.get('/api/sessions')];

  expect(responses.map(({ status }) => status)).toEqual([200, 429]);
  expect(await server.queryRows('select key from rate_limit_windows')).toEqual([]);
});

test.each([
  { trustedProxies: [], addresses: ['192.0.2.1', '192.0.2.2'], expectedStatus: 429 },
  { trustedProxies: ['127.0.0.1'], addresses: ['192.0.2.1', '192.0.2.2'], expectedStatus: 204 },
  { trustedProxies: ['127.0.0.1'], addresses: ['192.0.2.1', '::ffff:192.0.2.1'], expectedStatus: 429 },
  { trustedProxies: ['127.0.0.1'], addresses: ['2001:db8::1', '2001:db8::2'], expectedStatus: 429 },
  { trustedProxies: ['127.0.0.1'], addresses: ['2001:db8::1', '2001:db8:1::1'], expectedStatus: 204 },
])(
  'with trusted proxies $trustedProxies, the second sign-in request from $addresses gives $expectedStatus',
  async ({ trustedProxies, addresses, expectedStatus }) => {
    const client = new TestClient(await startApiWithSettings({ TRUSTED_PROXIES: trustedProxies }));
    const requestCodeFrom = (address) =>
      client.post('/api/auth/codes', { email: 'ana@example.com' }, { 'x-forwarded-for': address });

    await requestCodeFrom(addresses[0]);

    expect((await requestCodeFrom(addresses[1])).status).toBe(expectedStatus);
  },
);

test('cleanup deletes expired codes and windows, and keeps valid tokens', async () => {
  const user = await server.createUser();
  await server.anonymous.post('/api/auth/codes', { email: 'ana@example.com' });

  server.clock.advanceTime({ hours: 1 });
  await deleteExpiredRows(server.services);

  expect(
    await server.queryRows('select key from rate_limit_windows union select email from sign_in_codes'),
  ).toEqual([]);
  expect((await user.get('/api/account')).status).toBe(200);
});

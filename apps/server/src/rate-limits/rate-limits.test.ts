import { describe, expect, test } from 'vitest';
import { expectError } from '../../test/expect-error';
import { TestClient } from '../../test/test-client';
import { setUpTestServer } from '../../test/test-server';
import { deleteExpiredRows } from '../database/expired-rows';
import { createBatchedLimiter } from './batched-limit';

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

test('the read limit holds across processes', async () => {
  const user = await server.createUser();
  const settings = { RATE_LIMIT_READS_PER_MINUTE: 1 };
  await user.connectTo(await startApiWithSettings(settings)).requestBody('GET', '/api/sessions');

  const response = await user.connectTo(await startApiWithSettings(settings)).get('/api/sessions');

  expectError(response, 429, 'rate_limited');
});

test('liveness checks are not limited', async () => {
  const client = new TestClient(await startApiWithSettings({ RATE_LIMIT_READS_PER_MINUTE: 1 }));
  await client.get('/healthz');
  expect((await client.get('/healthz')).status).toBe(200);
});

describe('a batched limit of 1000 events', () => {
  const limit = { name: 'events', maxCount: 1000, windowSec: 3600 };

  /** Sends `eventCount` events through a new limiter, as another process would. */
  async function countAcceptedEvents(eventCount) {
    const enforceLimit = createBatchedLimiter(server.services, limit);
    let acceptedCount = eventCount;
    for (let index = 0; index < eventCount; index++)
      await enforceLimit('subject').catch(() => acceptedCount--);
    return acceptedCount;
  }

  test('writes to the database once per 10 events', async () => {
    await countAcceptedEvents(29);
    expect(await server.queryRows('select event_count from rate_limit_windows')).toEqual([
      { event_count: 2 },
    ]);
  });

  test('that one process has reached admits less than one batch in another', async () => {
    expect([await countAcceptedEvents(1001), await countAcceptedEvents(100)]).toEqual([1000, 9]);
  });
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

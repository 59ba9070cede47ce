import { sessionSchema } from '@formcoach/contract';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { SESSION_BODY } from '../../test/test-client';
import { setUpTestServer, START_TIME } from '../../test/test-server';

const server = await setUpTestServer();

test('a new session is pending upload', async () => {
  const user = await server.createUser();
  const session = await user.createSession();

  expect(sessionSchema.parse(session)).toEqual(session);
  expect(session).toMatchObject({
    ...SESSION_BODY,
    status: 'pending_upload',
    videoKey: `users/${user.userId}/sessions/${session.id}.mp4`,
  });
});

test('concurrent creations with one id give one session', async () => {
  const user = await server.createUser();
  const url = `/api/sessions/${randomUUID()}`;

  const [first, second] = await Promise.all([user.put(url, SESSION_BODY), user.put(url, SESSION_BODY)]);

  expect(second.body).toEqual(first.body);
  expect((await user.get('/api/sessions')).body.sessions).toEqual([first.body]);
});

test('a repeated creation does not undo an edit', async () => {
  const user = await server.createUser();
  const { id } = await user.createSession();
  await user.patch(`/api/sessions/${id}`, { loadKg: 60 });

  expect((await user.put(`/api/sessions/${id}`, SESSION_BODY)).body.loadKg).toBe(60);
});

test('an uppercase id names the same session', async () => {
  const user = await server.createUser();
  const session = await user.createSession();
  expect(await user.getSession(session.id.toUpperCase())).toEqual(session);
});

test.each([
  [{ exerciseId: 'no-such-lift' }, 422, 'This exercise is not in the catalog.'],
  [{ durationSec: 2 }, 422, 'Video must be 3–120 seconds.'],
  [{ durationSec: 130 }, 422, 'Video must be 3–120 seconds.'],
  [{ athleteLabel: 'x'.repeat(61) }, 400, 'Use at most 60 characters.'],
  [{ loadKg: -1 }, 400, 'loadKg: Too small'],
  [{ recordedAt: 'yesterday' }, 400, 'recordedAt: Invalid ISO datetime'],
])('creation with %j is refused with its cause', async (fields, expectedStatus, expectedMessage) => {
  const user = await server.createUser();
  const { status, body } = await user.put(`/api/sessions/${randomUUID()}`, { ...SESSION_BODY, ...fields });

  expect(status).toBe(expectedStatus);
  expect(body.error.message).toContain(expectedMessage);
});

test.each(['1904-01-01T00:00:00Z', '1970-01-01T00:00:00Z', '2099-01-01T00:00:00Z'])(
  'the impossible recording time %s becomes the current time',
  async (recordedAt) => {
    const user = await server.createUser();
    expect((await user.createSession({ recordedAt })).recordedAt).toBe(START_TIME);
  },
);

test.each([
  [{ loadKg: 102.05828325 }, { loadKg: 102.05828325, athleteLabel: 'Ana' }],
  [{ loadKg: null }, { loadKg: null, athleteLabel: 'Ana' }],
  [{ athleteLabel: " O'Neil\u0000 %_ 🏋️ " }, { loadKg: 60, athleteLabel: "O'Neil %_ 🏋️" }],
  [{ athleteLabel: '  ' }, { loadKg: 60, athleteLabel: null }],
  [{ status: 'done' }, { loadKg: 60, athleteLabel: 'Ana', status: 'pending_upload' }],
])('the edit %j gives %j', async (edit, expectedFields) => {
  const user = await server.createUser();
  const { id } = await user.createSession({ loadKg: 60, athleteLabel: 'Ana' });

  await user.patch(`/api/sessions/${id}`, edit);

  expect(await user.getSession(id)).toMatchObject(expectedFields);
});

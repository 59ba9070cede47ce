import { expect, test } from 'vitest';
import { setUpTestServer } from '../../test/test-server';
import { CHANGE_PAGE_SIZE } from './change-feed';

const server = await setUpTestServer();

function getChanges(user, sinceRevision = 0) {
  return user.requestBody('GET', `/api/session-changes?sinceRevision=${sinceRevision}`);
}

test('lists only what was edited or deleted after the given revision', async () => {
  const user = await server.createUser();
  const [edited, deleted] = [await user.createSession(), await user.createSession()];
  await user.createSession();
  const { revision } = await getChanges(user);

  await user.patch(`/api/sessions/${edited.id}`, { loadKg: 20 });
  await user.delete(`/api/sessions/${deleted.id}`);

  expect(await getChanges(user, revision)).toMatchObject({
    sessions: [{ id: edited.id, loadKg: 20 }],
    deletedSessionIds: [deleted.id],
    hasMore: false,
  });
});

test('is empty at the latest revision', async () => {
  const user = await server.createUser();
  const { revision } = await user.createSession();
  expect(await getChanges(user, revision)).toEqual({
    sessions: [],
    deletedSessionIds: [],
    revision,
    hasMore: false,
  });
});

test('splits a long history into pages', async () => {
  const user = await server.createUser();
  const sessionCount = CHANGE_PAGE_SIZE + 1;
  await server.queryRows(
    `insert into sessions (id, user_id, revision, exercise_id, recorded_at, duration_sec)
     select gen_random_uuid(), $1, generate_series(1, $2::int), 'air-squat', now(), 10`,
    [user.userId, sessionCount],
  );
  await server.queryRows('update users set session_revision = $1', [sessionCount]);

  const firstPage = await getChanges(user);
  const secondPage = await getChanges(user, firstPage.revision);

  expect([firstPage.sessions.length, firstPage.hasMore]).toEqual([CHANGE_PAGE_SIZE, true]);
  expect([secondPage.sessions.length, secondPage.hasMore]).toEqual([1, false]);
});

test('a replica that follows the feed during concurrent writes ends equal to the server', async () => {
  const user = await server.createUser();
  const replica = new Map();
  let revision = 0;
  async function synchronizeReplica() {
    const changes = await getChanges(user, revision);
    for (const session of changes.sessions) replica.set(session.id, session);
    for (const id of changes.deletedSessionIds) replica.delete(id);
    revision = changes.revision;
  }

  let isWriting = true;
  const writes = Promise.all(
    Array.from({ length: 30 }, async (_, index) => {
      const url = `/api/sessions/${(await user.createSession()).id}`;
      await (index % 3 === 0 ? user.delete(url) : user.patch(url, { loadKg: index }));
    }),
  ).finally(() => (isWriting = false));
  while (isWriting) await synchronizeReplica();
  await writes;
  await synchronizeReplica();

  const { sessions } = (await user.get('/api/sessions')).body;
  expect(replica.size).toBe(20);
  expect(replica).toEqual(new Map(sessions.map((session) => [session.id, session])));
});

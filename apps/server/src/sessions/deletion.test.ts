import { describe, expect, test, vi } from 'vitest';
import { expectError } from '../../test/expect-error';
import { startStalledUpload } from '../../test/stalled-upload';
import { SESSION_BODY } from '../../test/test-client';
import { setUpTestServer } from '../../test/test-server';
import { waitUntil } from '../../test/wait-until';

const server = await setUpTestServer();
const { mediaStore } = server.services;

async function expectNoSessionData() {
  for (const table of ['sessions', 'reports', 'jobs', 'pgboss.job']) {
    expect(await server.queryRows(`select id from ${table}`), table).toEqual([]);
  }
  expect(await server.listMediaKeys()).toEqual([]);
}

describe.each([
  ['a session', (id) => `/api/sessions/${id}`],
  ['an account', () => '/api/account'],
])('deleting %s', (_, getDeletionUrl) => {
  test('removes its rows and files', async () => {
    const user = await server.createUser();
    await server.startWorker();
    const { id } = await user.analyzeSet();
    await server.waitForEmptyQueue();

    expect((await user.delete(getDeletionUrl(id))).status).toBe(204);

    await expectNoSessionData();
  });

  test('invalidates its signed URLs', async () => {
    const user = await server.createUser();
    await server.startWorker();
    const { id, url: uploadUrl } = await user.startUpload();
    await user.uploadChunk(uploadUrl);
    await server.waitForEmptyQueue();
    const mediaUrls = [await user.createMediaUrl(id, 'playback'), await user.createMediaUrl(id, 'frame')];

    await user.delete(getDeletionUrl(id));

    for (const url of mediaUrls) expectError(await server.anonymous.get(url), 404, 'not_found');
    expect((await server.anonymous.uploadChunk(uploadUrl)).status).toBe(404);
  });

  test('during an upload leaves nothing', async () => {
    const user = await server.createUser();
    const upload = await startStalledUpload(user, mediaStore);

    await user.delete(getDeletionUrl(upload.id));

    expect((await upload.sendRemainder()).statusCode).toBe(404);
    await expectNoSessionData();
  });

  test('while it is queued removes the job', async () => {
    const user = await server.createUser();
    await user.delete(getDeletionUrl(await user.uploadSet()));
    await expectNoSessionData();
  });

  test('during an analysis aborts it', async () => {
    const user = await server.createUser();
    const analysis = server.analyzer.blockNextAnalysis();
    await server.startWorker();
    const id = await user.uploadSet();
    const { signal } = await analysis.waitForRequest();

    await user.delete(getDeletionUrl(id));

    await waitUntil(() => signal.aborted);
    await expectNoSessionData();
  });

  test('is completed by a worker if the API fails to remove the files', async () => {
    const user = await server.createUser();
    const id = await user.uploadSet();
    vi.spyOn(mediaStore, 'remove').mockRejectedValueOnce(new Error('EIO'));
    await user.delete(getDeletionUrl(id));
    expect(await server.listMediaKeys()).toHaveLength(1);

    await server.startWorker();
    await server.waitForEmptyQueue();

    await expectNoSessionData();
  });

  test('keeps the data of other users', async () => {
    const [user, otherUser] = [await server.createUser(), await server.createUser()];
    const otherId = await otherUser.uploadSet();

    await user.delete(getDeletionUrl(await user.uploadSet()));

    expect((await otherUser.getSession(otherId)).status).toBe('queued');
    expect(await server.listMediaKeys()).toEqual([expect.stringContaining(otherId)]);
  });
});

test('deleting a session is idempotent', async () => {
  const user = await server.createUser();
  const { id } = await user.createSession();
  await user.delete(`/api/sessions/${id}`);
  expect((await user.delete(`/api/sessions/${id}`)).status).toBe(204);
});

test('a late creation request cannot restore a deleted session', async () => {
  const user = await server.createUser();
  const { id } = await user.createSession();
  await user.delete(`/api/sessions/${id}`);
  expectError(await user.put(`/api/sessions/${id}`, SESSION_BODY), 410, 'session_deleted');
});

test('deleting an account revokes its tokens', async () => {
  const user = await server.createUser();
  await user.delete('/api/account');
  expectError(await user.get('/api/account'), 401, 'unauthorized');
});

import { MAX_VIDEO_SIZE_BYTES } from '@formcoach/contract';
import { readFile, writeFile } from 'node:fs/promises';
import { describe, expect, test, vi } from 'vitest';
import { expectError } from '../../test/expect-error';
import { SENT_BYTE_COUNT, startStalledUpload } from '../../test/stalled-upload';
import { TEST_VIDEO } from '../../test/test-client';
import { setUpTestServer } from '../../test/test-server';
import { getOriginalKey } from '../media/media-keys';
import { finishCompleteUploads } from './finish-upload';
import { removeExpiredUploads } from './upload-expiry';

const server = await setUpTestServer();
const { mediaStore } = server.services;
const FIRST_CHUNK = TEST_VIDEO.subarray(0, 100);
const LAST_CHUNK = TEST_VIDEO.subarray(100);

function getOriginalPath(user, id) {
  return mediaStore.getPath(getOriginalKey({ id, userId: user.userId }));
}

function postUploadUrl(user, id, sizeBytes = TEST_VIDEO.length) {
  return user.post(`/api/sessions/${id}/upload-url`, { sizeBytes });
}

async function expectQueuedWithTestVideo(user, id) {
  expect((await user.getSession(id)).status).toBe('queued');
  expect(TEST_VIDEO.equals(await readFile(getOriginalPath(user, id)))).toBe(true);
}

async function uploadFirstChunk() {
  const user = await server.createUser();
  const { id, url } = await user.startUpload();
  await user.uploadChunk(url, FIRST_CHUNK);
  return { user, id, url };
}

test('the last chunk queues the session', async () => {
  const { user, id, url } = await uploadFirstChunk();
  expect((await user.getSession(id)).status).toBe('uploading');

  await server.anonymous.uploadChunk(url, LAST_CHUNK, FIRST_CHUNK.length);

  await expectQueuedWithTestVideo(user, id);
});

test.each([
  ['at a wrong offset', FIRST_CHUNK, 0, 409],
  ['beyond the declared size', TEST_VIDEO, FIRST_CHUNK.length, 413],
])('a chunk %s changes nothing', async (_, chunk, offset, expectedStatus) => {
  const { user, url } = await uploadFirstChunk();
  expect((await user.uploadChunk(url, chunk, offset)).status).toBe(expectedStatus);
  expect(await user.getUploadOffset(url)).toBe(FIRST_CHUNK.length);
});

test('a URL answers 403 after 15 minutes', async () => {
  const { user, url } = await uploadFirstChunk();
  server.clock.advanceTime({ minutes: 15 });
  expect((await user.uploadChunk(url, LAST_CHUNK, FIRST_CHUNK.length)).status).toBe(403);
});

test('a renewed URL keeps the offset', async () => {
  const { user, id } = await uploadFirstChunk();
  server.clock.advanceTime({ hours: 1 });
  expect(await user.getUploadOffset(await user.createUploadUrl(id))).toBe(FIRST_CHUNK.length);
});

test('a different size restarts the upload', async () => {
  const { user, id } = await uploadFirstChunk();
  expect(await user.getUploadOffset(await user.createUploadUrl(id, 5000))).toBe(0);
});

test.each([
  [0, 422, 'video_empty'],
  [MAX_VIDEO_SIZE_BYTES + 1, 413, 'video_too_large'],
])('a size of %i bytes is refused', async (sizeBytes, expectedStatus, expectedCode) => {
  const user = await server.createUser();
  const { id } = await user.createSession();
  expectError(await postUploadUrl(user, id, sizeBytes), expectedStatus, expectedCode);
});

test('a queued video cannot be replaced', async () => {
  const user = await server.createUser();
  expectError(await postUploadUrl(user, await user.uploadSet(), 5000), 409, 'upload_complete');
});

test('a dropped connection keeps the bytes that arrived', async () => {
  const user = await server.createUser();
  const upload = await startStalledUpload(user, mediaStore);

  upload.dropConnection();

  expect(await user.getUploadOffset(upload.url)).toBe(SENT_BYTE_COUNT);
});

test('a request takes over from a stalled one on the same API', async () => {
  const user = await server.createUser();
  const upload = await startStalledUpload(user, mediaStore);

  await upload.resumeUpload(user);

  await expectQueuedWithTestVideo(user, upload.id);
});

test('a stalled request stops writing once another API takes its lock', async () => {
  const user = await server.createUser();
  const otherApiUser = user.connectTo((await server.startApi()).origin);
  const upload = await startStalledUpload(user, mediaStore);

  await otherApiUser.getUploadOffset(upload.url);
  await upload.sendRemainder();

  expect(await otherApiUser.getUploadOffset(upload.url)).toBe(SENT_BYTE_COUNT);
});

test('an upload resumes on another API after its own stops', async () => {
  const user = await server.createUser();
  const stoppingApi = await server.startApi();
  const upload = await startStalledUpload(user.connectTo(stoppingApi.origin), mediaStore);

  await stoppingApi.stop();
  await upload.resumeUpload(user);

  await expectQueuedWithTestVideo(user, upload.id);
});

test('a full disk answers 507, and the upload continues later', async () => {
  const { user, id, url } = await uploadFirstChunk();
  vi.spyOn(mediaStore, 'write').mockRejectedValueOnce(
    Object.assign(new Error('No space'), { code: 'ENOSPC' }),
  );

  expect((await user.uploadChunk(url, LAST_CHUNK, FIRST_CHUNK.length)).status).toBe(507);
  await user.uploadChunk(url, LAST_CHUNK, FIRST_CHUNK.length);

  await expectQueuedWithTestVideo(user, id);
});

describe('after an API dies between the last byte and the queuing', () => {
  async function storeWithoutQueuing() {
    const upload = await uploadFirstChunk();
    await writeFile(getOriginalPath(upload.user, upload.id), TEST_VIDEO);
    return upload;
  }

  test('the client’s offset request queues the session', async () => {
    const { user, id, url } = await storeWithoutQueuing();
    await user.getUploadOffset(url);
    await expectQueuedWithTestVideo(user, id);
  });

  test('a URL request tells the client to submit', async () => {
    const { user, id } = await storeWithoutQueuing();
    expectError(await postUploadUrl(user, id), 409, 'upload_complete');
    await user.post(`/api/sessions/${id}/submit`);
    await expectQueuedWithTestVideo(user, id);
  });

  test('a worker queues the session if the client never returns', async () => {
    const { user, id } = await storeWithoutQueuing();
    await server.startWorker();
    expect((await user.waitForAnalysis(id)).status).toBe('done');
  });

  test('an unreadable upload does not block the recovery of others', async () => {
    await storeWithoutQueuing();
    await storeWithoutQueuing();
    vi.spyOn(server.services.mediaStore, 'getSizeBytes').mockRejectedValueOnce(new Error('EIO'));

    await finishCompleteUploads(server.services);

    expect(await server.queryRows(`select id from sessions where status = 'queued'`)).toHaveLength(1);
  });
});

test.each(['submit', 'reanalyses'])('%s is refused for an incomplete upload', async (action) => {
  const { user, id } = await uploadFirstChunk();
  expectError(await user.post(`/api/sessions/${id}/${action}`, {}), 409, 'upload_incomplete');
});

test.each([
  [2, 'uploading', 1],
  [4, 'pending_upload', 0],
])('an upload abandoned for %i days is %s with %i files', async (days, expectedStatus, expectedFileCount) => {
  const { user, id } = await uploadFirstChunk();

  server.clock.advanceTime({ days });
  await removeExpiredUploads(server.services);

  expect((await user.getSession(id)).status).toBe(expectedStatus);
  expect(await server.listMediaKeys()).toHaveLength(expectedFileCount);
});

test('an upload that cannot be removed does not block the expiry of others', async () => {
  await uploadFirstChunk();
  await uploadFirstChunk();
  vi.spyOn(server.services.mediaStore, 'remove').mockRejectedValueOnce(new Error('EIO'));

  server.clock.advanceTime({ days: 4 });
  await removeExpiredUploads(server.services);

  expect(await server.listMediaKeys()).toHaveLength(1);
});

test('the total size of a user’s open uploads is bounded', async () => {
  const user = await server.createUser();
  for (let index = 0; index < 10; index++) {
    await user.createUploadUrl((await user.createSession()).id, MAX_VIDEO_SIZE_BYTES);
  }

  expectError(await postUploadUrl(user, (await user.createSession()).id), 429, 'too_many_uploads');
});

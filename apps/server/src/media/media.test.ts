import { AnalysisError } from '@formcoach/contract';
import { execa } from 'execa';
import { describe, expect, test, vi } from 'vitest';
import { expectError } from '../../test/expect-error';
import { TEST_VIDEO } from '../../test/test-client';
import { setUpTestServer } from '../../test/test-server';
import { waitUntil } from '../../test/wait-until';
import { removeExpiredUploads } from '../uploads/upload-expiry';

const server = await setUpTestServer();
const JPEG_SIGNATURE = 'ffd8ff';

async function createProcessedSet(video = TEST_VIDEO) {
  const user = await server.createUser();
  await server.startWorker();
  const session = await user.analyzeSet({}, video);
  await server.waitForEmptyQueue();
  return { user, ...session };
}

async function readFormatTags(video) {
  const args = ['-v', 'error', '-show_entries', 'format_tags', '-of', 'json', 'pipe:0'];
  return JSON.parse((await execa('ffprobe', args, { input: video })).stdout).format.tags;
}

test('only the playback copy remains, under the session’s video key', async () => {
  const { videoKey } = await createProcessedSet();
  expect(await server.listMediaKeys()).toEqual([videoKey]);
});

test('the video that is served has no location metadata', async () => {
  const { user, id } = await createProcessedSet();

  const { body } = await server.anonymous.get(await user.createMediaUrl(id, 'playback'));

  expect(await readFormatTags(TEST_VIDEO)).toHaveProperty('location');
  expect(await readFormatTags(body)).not.toHaveProperty('location');
});

test('playback supports Range requests', async () => {
  const { user, id } = await createProcessedSet();
  const url = await user.createMediaUrl(id, 'playback');

  const { status, headers, body } = await server.anonymous.get(url, { range: 'bytes=4-7' });

  expect([status, headers.get('content-type'), body.toString()]).toEqual([206, 'video/mp4', 'ftyp']);
  expect((await server.anonymous.get(url, { range: 'bytes=99999999-' })).status).toBe(416);
});

test.each(['playback', 'frame'])('a shared cache may not store a %s response', async (kind) => {
  const { user, id } = await createProcessedSet();
  const { headers } = await server.anonymous.get(await user.createMediaUrl(id, kind));
  expect(headers.get('cache-control')).toMatch(/^private/);
});

test.each(['playback', 'frame'])('a %s URL answers 403 after 15 minutes', async (kind) => {
  const { user, id } = await createProcessedSet();
  const url = await user.createMediaUrl(id, kind);
  server.clock.advanceTime({ minutes: 15 });
  expectError(await server.anonymous.get(url), 403, 'url_expired');
});

test.each([
  ['purpose', 'frames', 'videos'],
  ['session', /[0-9a-f]{12}\?/, '000000000000?'],
  ['expiry', 'expires=', 'expires=9'],
])('a URL with another %s is refused', async (_, pattern, replacement) => {
  const user = await server.createUser();
  const url = await user.createMediaUrl(await user.uploadSet(), 'frame');
  expectError(await server.anonymous.get(url.replace(pattern, replacement)), 403, 'url_invalid');
});

test('frames are served before the playback copy exists', async () => {
  const user = await server.createUser();
  const url = await user.createMediaUrl(await user.uploadSet(), 'frame');

  const frames = await Promise.all([0, 2000].map(async (ms) => (await user.get(`${url}&ms=${ms}`)).body));

  expect(frames.map((frame) => frame.toString('hex', 0, 3))).toEqual([JPEG_SIGNATURE, JPEG_SIGNATURE]);
  expect(frames[0].equals(frames[1])).toBe(false);
});

test('the client is told to wait while there is no playback copy', async () => {
  const user = await server.createUser();
  const id = await user.uploadSet();
  expectError(await user.post(`/api/sessions/${id}/playback-url`), 409, 'video_processing');
});

test.each(['playback', 'frame'])('an incomplete upload has no %s URL', async (kind) => {
  const user = await server.createUser();
  const { id } = await user.startUpload();
  expectError(await user.post(`/api/sessions/${id}/${kind}-url`), 404, 'not_found');
});

test('a failed write of the playback copy is retried and does not affect the report', async () => {
  vi.spyOn(server.services.mediaStore, 'move').mockRejectedValueOnce(new Error('ENOSPC'));

  const { status, videoKey } = await createProcessedSet();

  expect(status).toBe('done');
  expect(await server.listMediaKeys()).toEqual([videoKey]);
});

describe('with spare cores, the playback copy is written during the first analysis', () => {
  async function blockAnalysisUntilCopyExists() {
    const user = await server.createUser();
    const analysis = server.analyzer.blockNextAnalysis();
    const worker = await server.startWorker();
    const id = await user.uploadSet();
    await analysis.waitForRequest();
    await waitUntil(
      async () => (await server.queryRows(`select id from jobs where kind = 'playback'`)).length === 0,
    );
    return { user, id, analysis, worker };
  }

  test('and is served before the report exists', async () => {
    const { user, id } = await blockAnalysisUntilCopyExists();
    expect((await user.get(await user.createMediaUrl(id, 'playback'))).status).toBe(200);
  });

  test('and the original stays until that analysis has ended', async () => {
    const { analysis } = await blockAnalysisUntilCopyExists();
    expect(await server.listMediaKeys()).toHaveLength(2);

    analysis.release();
    await server.waitForEmptyQueue();
    expect(await server.listMediaKeys()).toHaveLength(1);
  });

  test('and a second attempt still reads the original', async () => {
    const { user, id, worker } = await blockAnalysisUntilCopyExists();

    await worker.stop();
    await server.startWorker();
    await user.waitForAnalysis(id);

    expect(server.analyzer.analyzeVideo.mock.calls[1][0].videoPath).toMatch(/original$/);
  });
});

test('without spare cores, the playback copy waits for the analysis', async () => {
  const user = await server.createUser();
  const analysis = server.analyzer.blockNextAnalysis();
  await server.startWorker({ analyzer: { ...server.analyzer, hasSpareCores: false } });
  const id = await user.uploadSet();
  await analysis.waitForRequest();
  expect(await server.queryRows('select kind from jobs')).toEqual([{ kind: 'analysis' }]);

  analysis.release();
  await server.waitForEmptyQueue();
  expect(await server.listMediaKeys()).toEqual([(await user.getSession(id)).videoKey]);
});

test('a set without reps gets a playback copy too', async () => {
  server.analyzer.analyzeVideo.mockRejectedValueOnce(new AnalysisError('no_reps'));
  const { videoKey } = await createProcessedSet();
  expect(await server.listMediaKeys()).toEqual([videoKey]);
});

test('a file that is not a video expires', async () => {
  server.analyzer.analyzeVideo.mockRejectedValueOnce(new AnalysisError('video_unsupported'));
  await createProcessedSet(Buffer.from('not a video'));

  server.clock.advanceTime({ days: 4 });
  await removeExpiredUploads(server.services);

  expect(await server.listMediaKeys()).toEqual([]);
});

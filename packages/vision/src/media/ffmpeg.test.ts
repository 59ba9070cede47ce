import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { assertFfmpegInstalled } from './assert-ffmpeg-installed';
import { runFfmpeg, runFfprobe, streamFfmpeg, streamRawFrames } from './ffmpeg';
import { probeVideo } from './probe-video';
import { createFile, createPath, createVideo, readMetadata } from './test/test-videos';

const inputPath = await createVideo();
const outputArgs = ['-vf', 'extractplanes=y', '-f', 'rawvideo', 'pipe:1'];
const endlessJob = { inputPath, inputArgs: ['-re', '-stream_loop', '-1'], outputArgs };

afterEach(() => vi.unstubAllEnvs());

test('splits raw output into whole frames', async () => {
  const lumas = [];
  for await (const frame of streamRawFrames({ inputPath, outputArgs }, 64 * 48)) lumas.push(frame.at(-1));
  expect(lumas).toEqual(Array.from({ length: 40 }, (_, index) => 20 + 5 * index));
});

test('kills the process when the consumer stops reading', async () => {
  const chunks = streamFfmpeg(endlessJob);
  await chunks.next();
  await expect(chunks.return(undefined)).resolves.toMatchObject({ done: true });
});

test('kills the process after timeoutMs', async () => {
  await expect(runFfmpeg({ ...endlessJob, timeoutMs: 50 })).rejects.toThrow('timed out');
});

test('rejects with the abort reason', async () => {
  const controller = new AbortController();
  const result = runFfmpeg({ ...endlessJob, signal: controller.signal });
  controller.abort(new Error('session deleted'));
  await expect(result).rejects.toBe(controller.signal.reason);
});

test('does not open the file that a playlist names', async () => {
  const playlistPath = await createFile(`ffconcat version 1.0\nfile ${basename(inputPath)}\n`);
  await expect(runFfprobe(playlistPath, [])).rejects.toThrow('Format not on whitelist');
});

test('reports video_damaged when a quarter of the frames cannot be decoded', async () => {
  const { packets } = await readMetadata(inputPath);
  const corruptPath = createPath();
  await writeFile(
    corruptPath,
    (await readFile(inputPath)).fill(0, Number(packets[20].pos), Number(packets[30].pos)),
  );
  await expect(runFfmpeg({ inputPath: corruptPath, outputArgs })).rejects.toMatchObject({
    code: 'video_damaged',
  });
});

test.runIf(existsSync('/dev/full'))('reports a full disk as a retryable error', async () => {
  const job = { inputPath, outputArgs: ['-f', 'mp4', '/dev/full'] };
  await expect(runFfmpeg(job)).rejects.toMatchObject({ name: 'FfmpegError' });
});

test('reports a missing FFmpeg as a retryable error', async () => {
  vi.stubEnv('PATH', createPath('d'));
  await expect(probeVideo(inputPath)).rejects.toMatchObject({ name: 'FfmpegError' });
  await expect(runFfmpeg({ inputPath, outputArgs })).rejects.toMatchObject({ name: 'FfmpegError' });
});

test('assertFfmpegInstalled names the remedy', async () => {
  vi.stubEnv('PATH', createPath('d'));
  await expect(assertFfmpegInstalled()).rejects.toThrow('install FFmpeg 5.1 or later');
});

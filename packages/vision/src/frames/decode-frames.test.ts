import { readlinkSync } from 'node:fs';
import { Readable } from 'node:stream';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { probeVideo } from '../media';
import { addRotationTag, createVideo, H264_ARGS } from '../media/test/test-videos';
import { decodeFrames } from './decode-frames';
import { getProxySize, runWithVideoProxy } from './video-proxy';

/** Wider than the proxy. */
const LARGE_SOURCE = 'testsrc2=size=800x80:rate=2:duration=3';
const NO_PROXY_REASON = 'This system has no suitable temporary directory.';

function readFrames(video, frameIndexes) {
  return Readable.from(decodeFrames(video, frameIndexes, getProxySize(video))).toArray();
}

function createLargeVideo(args = H264_ARGS) {
  return createVideo({ source: LARGE_SOURCE, args });
}

describe('decodeFrames', () => {
  it('yields exactly the requested frames, with their times', async () => {
    const video = await probeVideo(await createVideo());
    const allFrames = await readFrames(video, [...video.frameTimesMs.keys()]);
    const oddIndexes = [...video.frameTimesMs.keys()].filter((index) => index % 2 === 1);

    const frames = await readFrames(video, oddIndexes);

    expect(frames).toEqual(oddIndexes.map((index) => ({ ...allFrames[index], timeMs: index * 100 })));
  });

  it.runIf(process.platform === 'linux')(
    'yields every frame of each pass if the disk of the proxy is full',
    async () => {
      const proxy = { path: '/dev/full', status: 'empty' };
      const video = { ...(await probeVideo(await createLargeVideo())), proxy };

      const frames = [...(await readFrames(video, [0, 5])), ...(await readFrames(video, [4]))];

      expect(frames.map(({ timeMs }) => timeMs)).toEqual([0, 2500, 2000]);
    },
  );
});

describe('runWithVideoProxy', () => {
  afterEach(() => vi.unstubAllEnvs());

  it.for([
    ['BT.709', () => createLargeVideo(`${H264_ARGS} -colorspace bt709`)],
    ['full-range', () => createLargeVideo('-c:v libx264 -pix_fmt yuvj420p')],
    [
      'HLG',
      () =>
        createLargeVideo(`${H264_ARGS} -colorspace bt2020nc -color_primaries bt2020 -color_trc arib-std-b67`),
    ],
    ['rotated', async () => addRotationTag(await createLargeVideo(), 90)],
  ])('does not change the pixels of a %s video', async ([, createFile], { skip }) => {
    const video = await probeVideo(await createFile());
    const [expectedFrame] = await readFrames(video, [3]);

    const frames = await runWithVideoProxy(video, async (proxiedVideo) => {
      skip(!proxiedVideo.proxy, NO_PROXY_REASON);
      const writingPassFrames = await readFrames(proxiedVideo, [3]);
      return [...writingPassFrames, ...(await readFrames(proxiedVideo, [3]))];
    });

    expect(frames.map(({ pixels }) => Buffer.compare(pixels, expectedFrame.pixels))).toEqual([0, 0]);
  });

  it('does not read the original after the first pass', async ({ skip }) => {
    const video = await probeVideo(await createLargeVideo());

    const frames = await runWithVideoProxy(video, async (proxiedVideo) => {
      skip(!proxiedVideo.proxy, NO_PROXY_REASON);
      await readFrames(proxiedVideo, [0]);
      return readFrames({ ...proxiedVideo, path: '/missing.mp4' }, [5]);
    });

    expect(frames.map(({ timeMs }) => timeMs)).toEqual([2500]);
  });

  it('keeps no directory entry that a killed process would leave', async ({ skip }) => {
    const video = await probeVideo(await createLargeVideo());

    const linkTarget = await runWithVideoProxy(video, async ({ proxy }) => {
      skip(!proxy, NO_PROXY_REASON);
      return readlinkSync(proxy.path);
    });

    expect(linkTarget).toMatch(/\(deleted\)$/);
  });

  it('runs without a proxy if the temporary directory is missing', async () => {
    const video = await probeVideo(await createLargeVideo());
    vi.stubEnv('TMPDIR', '/missing-directory');

    expect(await runWithVideoProxy(video, async (proxiedVideo) => proxiedVideo)).toEqual(video);
  });
});

import { readlinkSync } from 'node:fs';
import { Readable } from 'node:stream';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { probeVideo } from '../media';
import { addRotationTag, createVideo, H264_ARGS } from '../media/test/test-videos';
import { decodeFrames } from './decode-frames';
import { getProxySize, runWithVideoProxy } from './video-proxy';

/** Wider than the proxy. */
const LARGE_SOURCE = 'testsrc2=size=800x80:rate=2:duration=3';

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

    const [frame] = await runWithVideoProxy(video, {}, (proxiedVideo) => {
      skip(!proxiedVideo.proxyPath, 'This system has no suitable temporary directory.');
      return readFrames(proxiedVideo, [3]);
    });

    expect(Buffer.compare(frame.pixels, expectedFrame.pixels)).toBe(0);
  });

  it('keeps no directory entry that a killed process would leave', async ({ skip }) => {
    const video = await probeVideo(await createLargeVideo());

    const linkTarget = await runWithVideoProxy(video, {}, async ({ proxyPath }) => {
      skip(!proxyPath, 'This system has no suitable temporary directory.');
      return readlinkSync(proxyPath);
    });

    expect(linkTarget).toMatch(/\(deleted\)$/);
  });

  it('runs without a proxy if the temporary directory is missing', async () => {
    const video = await probeVideo(await createLargeVideo());
    vi.stubEnv('TMPDIR', '/missing-directory');

    expect(await runWithVideoProxy(video, {}, async (proxiedVideo) => proxiedVideo)).toEqual(video);
  });
});

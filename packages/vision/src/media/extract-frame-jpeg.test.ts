import { writeFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { extractFrameJpeg } from './extract-frame-jpeg';
import { createPath, createVideo, H264_ARGS, readFrameIndexes, readMetadata } from './test/test-videos';

async function writeFrameJpeg(videoPath: string, timeMs: number) {
  const path = createPath('jpg');
  await writeFile(path, await extractFrameJpeg(videoPath, timeMs, { maxSidePx: 32 }));
  return path;
}

describe.concurrent('extractFrameJpeg', () => {
  test.each([
    ['an MP4', {}],
    ['an AVI with B-frames', { extension: 'avi' }],
    ['a container that starts at 7 s', { args: `${H264_ARGS} -output_ts_offset 7` }],
    [
      'a video that starts after its audio',
      { args: `-f lavfi -i sine=duration=5 -vf setpts=PTS+0.5/TB -fps_mode passthrough ${H264_ARGS}` },
    ],
  ])('returns the nearest frame of %s', async (_, options) => {
    expect(await readFrameIndexes(await writeFrameJpeg(await createVideo(options), 1930))).toEqual([19]);
  });

  test('returns the last frame for a time past the end', async () => {
    expect(await readFrameIndexes(await writeFrameJpeg(await createVideo(), 60_000))).toEqual([39]);
  });

  test('limits the long side to maxSidePx', async () => {
    const { streams } = await readMetadata(await writeFrameJpeg(await createVideo(), 0));
    expect(streams[0]).toMatchObject({ codec_name: 'mjpeg', width: 32, height: 24 });
  });
});

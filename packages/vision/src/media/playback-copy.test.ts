import { mkdir, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { writePlaybackCopy } from './playback-copy';
import { probeVideo } from './probe-video';
import {
  addRotationTag,
  createPath,
  createVideo,
  H264_ARGS,
  readFrameIndexes,
  readMetadata,
  readPixels,
} from './test/test-videos';

const AUDIO_INPUT_ARGS = '-f lavfi -i sine=duration=5';
const MPEG4_ARGS = '-c:v mpeg4 -q:v 1';

async function createPlaybackCopy(sourcePath: string) {
  const video = await probeVideo(sourcePath);
  const path = createPath();
  await writePlaybackCopy(video, path);
  const { streams, packets } = await readMetadata(path);
  const timesMs = packets.map((packet) => Math.round(packet.pts_time * 1000)).sort((a, b) => a - b);
  return { video, path, streams, packets, timesMs };
}

describe.concurrent.each([
  ['remuxing', H264_ARGS, true],
  ['transcoding', MPEG4_ARGS, false],
])('%s', (_, codecArgs, canRemux) => {
  test('keeps irregular frame times and starts them at 0', async () => {
    const timingArgs =
      '-vf settb=1/1000,setpts=500+100*N+37*mod(N\\,2) -fps_mode passthrough -enc_time_base:v 1:1000';
    const sourcePath = await createVideo({ args: `${AUDIO_INPUT_ARGS} ${timingArgs} ${codecArgs}` });
    const { video, path, timesMs } = await createPlaybackCopy(sourcePath);

    const frameIndexes = await readFrameIndexes(path);
    expect(video.canRemux).toBe(canRemux);
    expect(frameIndexes).toHaveLength(40);
    expect(timesMs).toEqual(frameIndexes.map((index) => 100 * index + 37 * (index % 2)));
    expect(timesMs).toEqual(video.frameTimesMs);
  });

  test('drops audio and location', async () => {
    const locationArgs = '-metadata location=+48.8577+002.2950/ -movflags use_metadata_tags';
    const sourcePath = await createVideo({ args: `${AUDIO_INPUT_ARGS} ${codecArgs} ${locationArgs}` });
    const { path, streams } = await createPlaybackCopy(sourcePath);

    expect(streams.map((stream) => stream.codec_name)).toEqual(['h264']);
    expect((await readMetadata(sourcePath)).format.tags).toHaveProperty('location');
    expect((await readMetadata(path)).format.tags).not.toHaveProperty('location');
  });
});

describe.concurrent('writePlaybackCopy', () => {
  test('writes the index before the frames', async () => {
    const content = await readFile((await createPlaybackCopy(await createVideo())).path);
    expect(content.indexOf('moov')).toBeLessThan(content.indexOf('mdat'));
  });

  test('omits the frames that an edit list hides', async () => {
    const { path, timesMs } = await createPlaybackCopy(
      await createVideo({ args: `${H264_ARGS} -output_ts_offset -0.5` }),
    );
    expect((await readFrameIndexes(path))[0]).toBe(5);
    expect(timesMs).toEqual(Array.from({ length: 35 }, (_, index) => index * 100));
  });

  test('applies a rotation tag to the pixels', async () => {
    const source = 'color=black:size=64x48:rate=1:duration=3,drawbox=width=32:color=white:thickness=fill';
    const { path, streams } = await createPlaybackCopy(
      await addRotationTag(await createVideo({ source }), 90),
    );

    const [topLuma, bottomLuma] = await readPixels(path, 'format=gray,scale=1:2:flags=neighbor');
    expect(bottomLuma - topLuma).toBeGreaterThan(200);
    expect(streams[0]).not.toHaveProperty('side_data_list');
  });

  test('scales the short side down to 720 px', async () => {
    const source = 'color=size=1080x1920:rate=1:duration=3';
    const { streams } = await createPlaybackCopy(await createVideo({ source }));
    expect(streams[0]).toMatchObject({ width: 720, height: 1280 });
  });

  test('adds a keyframe every second to a long GOP', async () => {
    const { packets } = await createPlaybackCopy(
      await createVideo({ source: 'color=size=64x48:duration=4', args: '-g 250' }),
    );
    const keyframes = packets.filter((packet) => packet.flags.includes('K'));
    expect(keyframes.map((packet) => Number(packet.pts_time))).toEqual([0, 1, 2, 3]);
  });

  test('reduces 240 fps to 60 fps', async () => {
    const source = 'color=size=64x48:rate=240:duration=3';
    const { timesMs } = await createPlaybackCopy(await createVideo({ source }));
    expect(timesMs).toEqual(Array.from({ length: 180 }, (_, index) => Math.round((index * 1000) / 60)));
  });

  test.each([
    ['arib-std-b67', 721],
    ['smpte2084', 573],
  ])('maps the reference white of 10-bit %s to near white in 8-bit BT.709', async (transfer, whiteLuma) => {
    const source = `color=size=64x48:rate=1:duration=3,format=yuv420p10le,geq=lum=${whiteLuma}:cb=512:cr=512`;
    const args = `-vf setparams=color_trc=${transfer}:color_primaries=bt2020:colorspace=bt2020nc -c:v libx264`;
    const sourcePath = await createVideo({ source, args });
    const { path, streams } = await createPlaybackCopy(sourcePath);

    const [luma] = await readPixels(path, 'format=gray,scale=1:1');
    expect(streams[0]).toMatchObject({ pix_fmt: 'yuv420p', color_transfer: 'bt709' });
    expect(luma / 255).toBeCloseTo(0.87, 1);
  });

  test('removes its temporary file when the target cannot be replaced', async () => {
    const outputDirectory = createPath('d');
    const targetPath = join(outputDirectory, 'video.mp4');
    await mkdir(targetPath, { recursive: true });

    await expect(writePlaybackCopy(await probeVideo(await createVideo()), targetPath)).rejects.toThrow(
      'rename',
    );
    expect(await readdir(outputDirectory)).toEqual(['video.mp4']);
  });
});

import { rename, truncate } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { MAX_VIDEO_SIZE_BYTES } from '@formcoach/contract';
import { describe, expect, test } from 'vitest';
import { probeVideo } from './probe-video';
import {
  addRotationTag,
  createFile,
  createPath,
  createVideo,
  H264_ARGS,
  readMetadata,
  truncateFile,
} from './test/test-videos';

const DETAILED_SOURCE = 'testsrc2=size=128x96:rate=10:duration=8';
const FASTSTART_ARGS = `${H264_ARGS} -movflags faststart`;
const FRAGMENTED_ARGS = `${H264_ARGS} -movflags frag_keyframe+empty_moov`;

async function createTruncatedVideo(args: string, extension = 'mp4') {
  return truncateFile(await createVideo({ source: DETAILED_SOURCE, args, extension }), 0.7);
}

async function createVideoTruncatedAtPacketBoundary() {
  const path = await createVideo({ source: DETAILED_SOURCE, args: FASTSTART_ARGS });
  const { packets } = await readMetadata(path);
  await truncate(path, Number(packets[50].pos));
  return path;
}

async function createOversizedFile() {
  const path = await createFile('');
  await truncate(path, MAX_VIDEO_SIZE_BYTES + 1);
  return path;
}

describe.concurrent('accepted videos', () => {
  test.each([
    ['an MP4', {}],
    ['a fragmented MP4', { args: FRAGMENTED_ARGS }],
    ['a WebM without a duration', { args: '-c:v libvpx -live 1', extension: 'webm' }],
    ['an AVI', { extension: 'avi' }],
    ['a video that starts at 7 s', { args: `${H264_ARGS} -output_ts_offset 7` }],
    [
      'a video after a longer audio stream',
      { args: `-f lavfi -i sine=duration=6 -map 1 -map 0 ${H264_ARGS}` },
    ],
  ])('reads the size and timeline of %s', async (_, options) => {
    expect(await probeVideo(await createVideo(options))).toMatchObject({
      widthPx: 64,
      heightPx: 48,
      durationMs: 4000,
      frameRate: 10,
      frameTimesMs: Array.from({ length: 40 }, (_, index) => index * 100),
    });
  });

  test('swaps width and height for a 90° rotation tag', async () => {
    const path = await addRotationTag(await createVideo(), 90);
    expect(await probeVideo(path)).toMatchObject({ widthPx: 48, heightPx: 64 });
  });

  test('reports the display width of non-square pixels', async () => {
    const path = await createVideo({ args: `-vf setsar=3/2 ${H264_ARGS}` });
    expect(await probeVideo(path)).toMatchObject({ widthPx: 96, heightPx: 48 });
  });

  test('accepts a file name with special characters', async () => {
    const sourcePath = await createVideo();
    const path = join(dirname(sourcePath), '-sentadilla: é (1) 100%d.mp4');
    await rename(sourcePath, path);
    expect(await probeVideo(path)).toMatchObject({ durationMs: 4000 });
  });
});

describe.concurrent('rejected files', () => {
  test.each([
    ['an empty file', 'video_empty', () => createFile('')],
    ['a file over 300 MB', 'video_too_large', createOversizedFile],
    ['2 s of video', 'video_duration', () => createVideo({ source: 'color=size=16x16:duration=2' })],
    [
      '125 s of video',
      'video_duration',
      () => createVideo({ source: 'color=size=16x16:rate=1:duration=125' }),
    ],
    [
      '8K video',
      'video_resolution',
      () => createVideo({ source: 'color=size=7680x4320:rate=1/2:duration=4', args: '-preset ultrafast' }),
    ],
    [
      'an audio-only MP4',
      'video_is_audio',
      () => createVideo({ source: 'sine=duration=4', args: '-c:a aac' }),
    ],
    ['a WAV', 'video_is_audio', () => createVideo({ source: 'sine=duration=4', args: '-f wav' })],
    [
      'audio with cover art',
      'video_is_audio',
      () =>
        createVideo({
          source: 'color=rate=1:duration=1',
          args: '-f lavfi -i sine=duration=4 -c:v mjpeg -disposition:v attached_pic',
        }),
    ],
    ['a JPEG', 'video_is_photo', () => createVideo({ args: '-frames:v 1 -f mjpeg' })],
    [
      'a playlist that names a valid video',
      'video_is_playlist',
      async () => createFile(`ffconcat version 1.0\nfile ${basename(await createVideo())}\n`),
    ],
    ['text', 'video_unsupported', () => createFile('5 x 5 at 100 kg')],
    ['an FLV', 'video_unsupported', () => createVideo({ args: '-f flv' })],
    ['an MP4 truncated before its index', 'video_damaged', () => createTruncatedVideo(H264_ARGS)],
    ['an MP4 truncated after its index', 'video_damaged', () => createTruncatedVideo(FASTSTART_ARGS)],
    ['an MP4 truncated at a packet boundary', 'video_damaged', createVideoTruncatedAtPacketBoundary],
    ['a truncated fragmented MP4', 'video_damaged', () => createTruncatedVideo(FRAGMENTED_ARGS)],
    ['a truncated Matroska file', 'video_damaged', () => createTruncatedVideo(H264_ARGS, 'mkv')],
  ])('rejects %s with %s', async (_, expectedCode, createInput) => {
    await expect(probeVideo(await createInput())).rejects.toMatchObject({
      name: 'AnalysisError',
      code: expectedCode,
    });
  });

  test('does not attribute a missing file to the video', async () => {
    await expect(probeVideo(createPath())).rejects.toMatchObject({ code: 'ENOENT' });
  });
});

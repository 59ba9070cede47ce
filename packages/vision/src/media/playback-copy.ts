import { randomUUID } from 'node:crypto';
import { open, rename, rm } from 'node:fs/promises';
import { runFfmpeg, createFileUrl } from './ffmpeg';
import { buildPictureFilters, fitFrameSize } from './filters';
import { MAX_PLAYBACK_FRAME_RATE, MAX_PLAYBACK_SHORT_SIDE_PX } from './playback-format';
import type { VideoInfo } from './video-info';

const TRANSCODE_TIMEOUT_MS = 30 * 60_000;
const KEYFRAME_INTERVAL_SEC = 1;

const REMUX_ARGS = ['-c:v', 'copy', '-bsf:v', 'setts=pts=PTS-STARTPTS:dts=DTS-STARTPTS'];

function buildTranscodeArgs(video: VideoInfo): string[] {
  const size = fitFrameSize(video, { maxShortSidePx: MAX_PLAYBACK_SHORT_SIDE_PX });
  const filters = [
    'setpts=PTS-STARTPTS',
    // Unlike the fps filter, select leaves the timestamps of the remaining frames unchanged.
    `select='isnan(prev_selected_t)+gte(t-prev_selected_t,1/${MAX_PLAYBACK_FRAME_RATE})'`,
    ...buildPictureFilters(video, size, 'yuv420p'),
  ];
  return [
    ['-vf', filters.join(',')],
    // The default time base, 1 / frame rate, would round the timestamps of variable frame rate video.
    ['-fps_mode', 'passthrough', '-enc_time_base', '1:90000'],
    ['-c:v', 'libx264', '-preset', 'superfast', '-crf', '25', '-bf', '0', '-threads', '2'],
    ['-force_key_frames', `expr:gte(t,n_forced*${KEYFRAME_INTERVAL_SEC})`],
  ].flat();
}

async function syncFile(path: string): Promise<void> {
  const file = await open(path, 'r+');
  try {
    await file.sync();
  } finally {
    await file.close();
  }
}

/**
 * Writes an upright H.264 MP4 without audio or metadata, in which each frame has its time in
 * `video.frameTimesMs`. `targetPath` is replaced atomically; its directory must exist.
 */
export async function writePlaybackCopy(
  video: VideoInfo,
  targetPath: string,
  { signal }: { signal?: AbortSignal } = {},
): Promise<void> {
  const temporaryPath = `${targetPath}.${randomUUID()}.tmp`;
  const outputArgs = [
    video.canRemux ? REMUX_ARGS : buildTranscodeArgs(video),
    ['-map_metadata', '-1', '-map_chapters', '-1'],
    ['-movflags', '+faststart', '-f', 'mp4', createFileUrl(temporaryPath)],
  ].flat();
  try {
    await runFfmpeg({
      inputPath: video.path,
      inputArgs: ['-threads', '2'],
      outputArgs,
      signal,
      timeoutMs: TRANSCODE_TIMEOUT_MS,
      // A transcode would otherwise slow down the next analysis.
      isLowPriority: !video.canRemux,
    });
    await syncFile(temporaryPath);
    await rename(temporaryPath, targetPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import {
  AnalysisError,
  type AnalysisErrorCode,
  isVideoDurationAllowed,
  MAX_VIDEO_SIZE_BYTES,
} from '@formcoach/contract';
import { fileTypeFromBuffer } from 'file-type';
import { MAX_PIXEL_COUNT } from './ffmpeg';
import { FfmpegError } from './ffmpeg-error';
import { canRemuxStream, getHdrTransfer } from './playback-format';
import {
  hasAudioStream,
  MAX_PACKET_COUNT,
  readVideoStream,
  type VideoStream,
  type VideoStreamProbe,
} from './read-video-stream';
import { buildTimeline, type Timeline } from './timeline';
import type { FrameSize, VideoInfo } from './video-info';

const SIGNATURE_SIZE_BYTES = 4100;
const PLAYLIST_PATTERN = /^\s*(ffconcat|#EXTM3U|\[playlist\])/;
const PIXEL_LIMIT_PATTERN = /exceeds specified max pixel count/;
/** Demuxers log these and then report a normal end of file. */
const TRUNCATION_PATTERN = /partial file|Packet corrupt|File ended prematurely/;
const MAX_MISSING_DURATION_MS = 500;

/**
 * Validates a video file and describes it. Throws AnalysisError with the cause if the file is unacceptable;
 * any other error (file or FFmpeg missing, I/O failure) is retryable.
 */
export async function probeVideo(
  path: string,
  { signal }: { signal?: AbortSignal } = {},
): Promise<VideoInfo> {
  const { stream, packets, containerStartSec, warnings } = await readContainer(path, signal);
  if (!stream)
    throw new AnalysisError((await hasAudioStream(path, signal)) ? 'video_is_audio' : 'video_damaged');
  assertDecodable(stream, warnings);

  const timeline = buildTimeline(packets, stream.has_b_frames);
  if (!timeline || TRUNCATION_PATTERN.test(warnings)) throw new AnalysisError('video_damaged');
  const hasReadAllPackets = packets.length < MAX_PACKET_COUNT;
  if (hasReadAllPackets && isShorterThanDeclared(stream, timeline)) throw new AnalysisError('video_damaged');
  if (packets.length === 1) throw new AnalysisError('video_is_photo');
  if (!isVideoDurationAllowed(timeline.durationMs / 1000)) throw new AnalysisError('video_duration');
  if (!hasReadAllPackets) throw new AnalysisError('video_unsupported');

  return {
    path,
    ...getDisplaySize(stream),
    durationMs: timeline.durationMs,
    frameRate: timeline.frameRate,
    frameTimesMs: timeline.frameTimesMs,
    startOffsetMs: (timeline.firstFrameSec - containerStartSec) * 1000,
    hdrTransfer: getHdrTransfer(stream),
    canRemux: canRemuxStream(stream, timeline),
  };
}

async function readContainer(path: string, signal?: AbortSignal): Promise<VideoStreamProbe> {
  const { size: sizeBytes } = await stat(path);
  if (sizeBytes === 0) throw new AnalysisError('video_empty');
  if (sizeBytes > MAX_VIDEO_SIZE_BYTES) throw new AnalysisError('video_too_large');

  const signature = await buffer(createReadStream(path, { end: SIGNATURE_SIZE_BYTES - 1 }));
  if (PLAYLIST_PATTERN.test(signature.toString())) throw new AnalysisError('video_is_playlist');
  const mimeType = (await fileTypeFromBuffer(signature))?.mime ?? '';
  if (mimeType.startsWith('image/') && mimeType !== 'image/gif') throw new AnalysisError('video_is_photo');

  try {
    return await readVideoStream(path, signal);
  } catch (error) {
    if (error instanceof FfmpegError && error.isCausedByInput) {
      throw new AnalysisError(classifyUnreadableFile(mimeType, error.stderr));
    }
    throw error;
  }
}

function classifyUnreadableFile(mimeType: string, stderr: string): AnalysisErrorCode {
  if (PIXEL_LIMIT_PATTERN.test(stderr)) return 'video_resolution';
  if (mimeType.startsWith('audio/')) return 'video_is_audio';
  const isAllowedContainer = mimeType.startsWith('video/') && !stderr.includes('Format not on whitelist');
  return isAllowedContainer ? 'video_damaged' : 'video_unsupported';
}

function assertDecodable(stream: VideoStream, warnings: string): void {
  const pixelCount = stream.width * stream.height;
  // The pixel format is known only if ffprobe's decoder accepted the stream.
  const isDecodable = pixelCount > 0 && stream.pix_fmt !== undefined;
  if (pixelCount > MAX_PIXEL_COUNT || (!isDecodable && PIXEL_LIMIT_PATTERN.test(warnings))) {
    throw new AnalysisError('video_resolution');
  }
  if (stream.codec_name === undefined) throw new AnalysisError('video_unsupported');
  if (!isDecodable) throw new AnalysisError('video_damaged');
}

/** Detects truncation at a packet boundary, for which the demuxer logs nothing. */
function isShorterThanDeclared({ nb_frames = 0, duration = 0 }: VideoStream, timeline: Timeline): boolean {
  const storedFrameCount = timeline.frameTimesMs.length + timeline.hiddenFrameCount;
  return storedFrameCount < nb_frames && duration * 1000 - timeline.durationMs > MAX_MISSING_DURATION_MS;
}

function getDisplaySize({ width, height, sample_aspect_ratio, side_data_list }: VideoStream): FrameSize {
  const [numerator, denominator] = sample_aspect_ratio.split(':').map(Number);
  const displayWidth = numerator && denominator ? Math.round((width * numerator) / denominator) : width;
  const isTransposed = side_data_list.some(({ rotation = 0 }) => Math.abs(rotation) % 180 === 90);
  return isTransposed
    ? { widthPx: height, heightPx: displayWidth }
    : { widthPx: displayWidth, heightPx: height };
}

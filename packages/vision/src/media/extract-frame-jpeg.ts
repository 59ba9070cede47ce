import { AnalysisError } from '@formcoach/contract';
import { runFfmpeg } from './ffmpeg';
import { buildPictureFilters, fitFrameSize } from './filters';
import { findFrameIndex } from './find-frame-index';
import { probeVideo } from './probe-video';

/** Demuxers seek by decoding time, so with B-frames a seek to the frame itself can land after it. */
const SEEK_PREROLL_MS = 250;
const TIMEOUT_MS = 60_000;

function formatDuration(durationMs: number): string {
  return (durationMs / 1000).toFixed(6);
}

/** Returns the frame nearest to `timeMs` as an upright JPEG. `path` is an upload or its playback copy. */
export async function extractFrameJpeg(
  path: string,
  timeMs: number,
  { maxSidePx, signal }: { maxSidePx: number; signal?: AbortSignal },
): Promise<Buffer> {
  const video = await probeVideo(path, { signal });
  const snapToFrameTime = (ms: number): number => video.frameTimesMs[findFrameIndex(video, ms)] ?? 0;
  // FFmpeg rounds both times to the stream's time base, in which only frame times are exact.
  const frameTimeMs = snapToFrameTime(timeMs);
  const seekTimeMs = snapToFrameTime(frameTimeMs - SEEK_PREROLL_MS);
  const seekArgs = seekTimeMs > 0 ? ['-ss', formatDuration(video.startOffsetMs + seekTimeMs)] : [];
  const trimStartMs = seekTimeMs > 0 ? frameTimeMs - seekTimeMs : video.startOffsetMs + frameTimeMs;
  const filters = [
    `trim=start=${formatDuration(trimStartMs)}`,
    // The step through RGB converts the video's color matrix to JPEG's.
    ...buildPictureFilters(video, fitFrameSize(video, { maxLongSidePx: maxSidePx }), 'rgb24'),
    'format=yuvj420p',
  ];
  const jpeg = await runFfmpeg({
    inputPath: path,
    inputArgs: ['-threads', '1', ...seekArgs],
    outputArgs: ['-vf', filters.join(','), '-frames:v', '1', '-q:v', '4', '-f', 'mjpeg', 'pipe:1'],
    signal,
    timeoutMs: TIMEOUT_MS,
  });
  if (jpeg.length === 0) throw new AnalysisError('video_damaged');
  return jpeg;
}

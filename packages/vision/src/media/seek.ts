import type { VideoInfo } from './video-info';

/** Covers the rounding of timestamps, which Matroska stores in whole milliseconds. */
const SEEK_MARGIN_MS = 1;

/** Returns input options after which the first decoded frame is the one at `frameTimesMs[frameIndex]`. */
export function buildSeekArgs(video: VideoInfo, frameIndex: number): string[] {
  const timeMs = video.frameTimesMs[frameIndex];
  if (timeMs === undefined) {
    throw new RangeError(`frameIndex must be in [0, ${video.frameTimesMs.length}), got ${frameIndex}`);
  }
  if (frameIndex === 0) return [];
  return ['-ss', ((video.startOffsetMs + timeMs - SEEK_MARGIN_MS) / 1000).toFixed(6)];
}

/** Returns the index of the frame whose presentation time is nearest to `timeMs`. */
export function findFrameIndex({ frameTimesMs }: Pick<VideoInfo, 'frameTimesMs'>, timeMs: number): number {
  return frameTimesMs.findIndex(
    (frameTimeMs, index) => timeMs <= (frameTimeMs + (frameTimesMs[index + 1] ?? Infinity)) / 2,
  );
}

import type { VideoInfo } from './video-info';

/** Returns the index of the frame whose presentation time is nearest to `timeMs`. */
export function findFrameIndex({ frameTimesMs }: Pick<VideoInfo, 'frameTimesMs'>, timeMs: number): number {
  return frameTimesMs.findIndex(
    (frameTimeMs, index) => timeMs <= (frameTimeMs + (frameTimesMs[index + 1] ?? Infinity)) / 2,
  );
}

import { findFrameIndex, type VideoInfo } from '../media';

type VideoTimeline = Pick<VideoInfo, 'durationMs' | 'frameTimesMs'>;

export function getFrameTimeMs({ frameTimesMs }: VideoTimeline, frameIndex: number): number {
  const timeMs = frameTimesMs[frameIndex];
  if (timeMs === undefined) {
    throw new RangeError(`frameIndex must be in [0, ${frameTimesMs.length}), got ${frameIndex}`);
  }
  return Math.round(timeMs);
}

/** Returns the index of the frame nearest to each time, ascending and without duplicates. */
export function findFrameIndexes(video: VideoTimeline, timesMs: number[]): number[] {
  return [...new Set(timesMs.map((timeMs) => findFrameIndex(video, timeMs)))].sort((a, b) => a - b);
}

/** Returns the time of the frame nearest to each time, ascending and without duplicates. */
export function snapToFrameTimes(video: VideoTimeline, timesMs: number[]): number[] {
  return findFrameIndexes(video, timesMs).map((frameIndex) => getFrameTimeMs(video, frameIndex));
}

/** Returns frame times at about `rateHz`, from the first frame to the last. */
export function getSampleTimes(video: VideoTimeline, rateHz: number): number[] {
  const sampleCount = Math.ceil((video.durationMs / 1000) * rateHz) + 1;
  const timesMs = Array.from({ length: sampleCount }, (_, index) => (index * 1000) / rateHz);
  return snapToFrameTimes(video, timesMs);
}

import pMap from 'p-map';
import type { FrameSize, VideoInfo } from '../media';
import { decodeFrames, type VideoFrame } from './decode-frames';
import { findFrameIndexes } from './frame-times';
import type { PassOptions } from './pass-options';

interface FramePass extends PassOptions {
  video: VideoInfo;
  timesMs: number[];
  frameSize: FrameSize;
  /** The most frames that are in memory at once. */
  concurrency: number;
}

/** Calls `mapFrame` with the frame nearest to each time, while decoding. The results are sorted by time. */
export async function mapFrames<Result>(
  { video, timesMs, frameSize, concurrency, signal, onProgress }: FramePass,
  mapFrame: (frame: VideoFrame) => Promise<Result>,
): Promise<Result[]> {
  const frameIndexes = findFrameIndexes(video, timesMs);
  const frames = decodeFrames(video, frameIndexes, frameSize, signal);
  let completedCount = 0;

  async function mapFrameWithProgress(frame: VideoFrame): Promise<Result> {
    const result = await mapFrame(frame);
    completedCount += 1;
    onProgress?.(completedCount / frameIndexes.length);
    return result;
  }

  try {
    return await pMap(frames, mapFrameWithProgress, { concurrency, signal });
  } finally {
    // Kills FFmpeg if the pass failed.
    await frames.return(undefined);
  }
}

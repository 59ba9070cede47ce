import { FfmpegError, type FfmpegJob, type FrameSize, streamRawFrames } from '../media';
import { buildDirectJob, buildProxyReadJob, buildProxyWriteJob, isLargerThanProxy } from './decode-jobs';
import { getFrameTimeMs } from './frame-times';
import type { ProxiedVideo } from './video-proxy';

/** An upright RGB frame with square pixels. */
export interface VideoFrame extends FrameSize {
  timeMs: number;
  pixels: Uint8Array;
}

/** Streams the frames at `frameIndexes`, which must be ascending and distinct. Fills or reads `video.proxy`. */
export async function* decodeFrames(
  video: ProxiedVideo,
  frameIndexes: number[],
  size: FrameSize,
  signal?: AbortSignal,
): AsyncGenerator<VideoFrame> {
  if (frameIndexes.length === 0) return;
  const selection = { video, frameIndexes, size };
  const pendingIndexes = [...frameIndexes];

  async function* runJob(job: FfmpegJob): AsyncGenerator<VideoFrame> {
    for await (const pixels of streamRawFrames({ ...job, signal }, size.widthPx * size.heightPx * 3)) {
      yield { ...size, timeMs: getFrameTimeMs(video, pendingIndexes.shift() ?? NaN), pixels };
    }
  }

  const { proxy } = video;
  if (!proxy || proxy.status === 'incomplete' || isLargerThanProxy(selection)) {
    yield* runJob(buildDirectJob(selection));
  } else if (proxy.status === 'complete') {
    yield* runJob(buildProxyReadJob(selection, proxy.path));
  } else {
    proxy.status = 'incomplete';
    try {
      yield* runJob(buildProxyWriteJob(selection, proxy.path));
      proxy.status = 'complete';
    } catch (error) {
      // For example, the disk filled up. An undecodable video is an AnalysisError instead.
      if (!(error instanceof FfmpegError)) throw error;
      yield* decodeFrames(video, pendingIndexes, size, signal);
    }
  }
}

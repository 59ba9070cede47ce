import { buildPictureFilters, type FrameSize, streamRawFrames, type VideoInfo } from '../media';
import { getFrameTimeMs } from './frame-times';

/** FFmpeg's expression parser limits recursion depth, and each term of a sum is one level. */
const MAX_SUM_TERM_COUNT = 16;
/** Above the pixel rate of 720p60, a single decoder thread cannot keep the inference threads busy. */
const MAX_SINGLE_THREAD_PIXEL_RATE = 1280 * 720 * 61;

/** An upright RGB frame with square pixels. */
export interface VideoFrame extends FrameSize {
  timeMs: number;
  pixels: Uint8Array;
}

/** Streams the frames at `frameIndexes`, which must be ascending and distinct. */
export async function* decodeFrames(
  video: VideoInfo,
  frameIndexes: number[],
  size: FrameSize,
  signal?: AbortSignal,
): AsyncGenerator<VideoFrame> {
  if (frameIndexes.length === 0) return;
  const filters = [
    `select='${buildSelectExpression(frameIndexes)}'`,
    ...buildPictureFilters(video, size, 'yuv420p'),
    // A separate conversion without scaling takes FFmpeg's SIMD path.
    'format=rgb24',
  ];
  const pixelRate = video.widthPx * video.heightPx * video.frameRate;
  const threadCount = pixelRate > MAX_SINGLE_THREAD_PIXEL_RATE ? 2 : 1;
  const job = {
    inputPath: video.path,
    // Reinitializing the filters at a resolution change would reset the frame counter.
    inputArgs: ['-threads', String(threadCount), '-filter_threads', '1', '-reinit_filter', '0'],
    outputArgs: [
      ['-vf', filters.join(',')],
      ['-fps_mode', 'passthrough', '-frames:v', String(frameIndexes.length)],
      ['-threads', '1', '-f', 'rawvideo', 'pipe:1'],
    ].flat(),
    signal,
  };
  const pendingIndexes = frameIndexes.values();
  for await (const pixels of streamRawFrames(job, size.widthPx * size.heightPx * 3)) {
    yield { ...size, timeMs: getFrameTimeMs(video, pendingIndexes.next().value ?? NaN), pixels };
  }
}

/** Builds a binary search over the frame counter `n`. */
function buildSelectExpression(frameIndexes: number[]): string {
  if (frameIndexes.length <= MAX_SUM_TERM_COUNT)
    return frameIndexes.map((index) => `eq(n,${index})`).join('+');
  const middle = Math.floor(frameIndexes.length / 2);
  const lowerHalf = buildSelectExpression(frameIndexes.slice(0, middle));
  const upperHalf = buildSelectExpression(frameIndexes.slice(middle));
  return `if(lt(n,${frameIndexes[middle]}),${lowerHalf},${upperHalf})`;
}

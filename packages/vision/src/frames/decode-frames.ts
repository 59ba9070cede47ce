import { buildPictureFilters, type FrameSize, streamRawFrames } from '../media';
import { getFrameTimeMs } from './frame-times';
import { buildProxyFilters, getProxySize, type ProxiedVideo } from './video-proxy';

/** FFmpeg's expression parser limits recursion depth, and each term of a sum is one level. */
const MAX_SUM_TERM_COUNT = 16;

/** An upright RGB frame with square pixels. */
export interface VideoFrame extends FrameSize {
  timeMs: number;
  pixels: Uint8Array;
}

/** Streams the frames at `frameIndexes`, which must be ascending and distinct. */
export async function* decodeFrames(
  video: ProxiedVideo,
  frameIndexes: number[],
  size: FrameSize,
  signal?: AbortSignal,
): AsyncGenerator<VideoFrame> {
  if (frameIndexes.length === 0) return;
  const source = selectSource(video, size);
  const filters = [
    `select='${buildSelectExpression(frameIndexes)}'`,
    ...source.filters,
    // A separate conversion without scaling takes FFmpeg's SIMD path.
    'format=rgb24',
  ];
  const job = {
    inputPath: source.path,
    // Reinitializing the filters at a resolution change would reset the frame counter.
    inputArgs: ['-threads', '2', '-filter_threads', '1', '-reinit_filter', '0'],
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

/** Returns the file to read, and the filters that produce yuv420p frames of `size` from it. */
function selectSource(video: ProxiedVideo, size: FrameSize): { path: string; filters: string[] } {
  if (size.widthPx > getProxySize(video).widthPx) {
    return { path: video.path, filters: buildPictureFilters(video, size, 'yuv420p') };
  }
  const filters = buildPictureFilters({ hdrTransfer: null }, size, 'yuv420p');
  // Without a proxy, the same two scaling steps give the same pixels.
  return video.proxyPath
    ? { path: video.proxyPath, filters }
    : { path: video.path, filters: [...buildProxyFilters(video), ...filters] };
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

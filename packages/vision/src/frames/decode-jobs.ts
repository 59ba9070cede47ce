import { buildPictureFilters, type FfmpegJob, type FrameSize, type VideoInfo } from '../media';
import { getProxySize } from './video-proxy';

/** FFmpeg's expression parser limits recursion depth, and each term of a sum is one level. */
const MAX_SUM_TERM_COUNT = 16;
/** From this factor on, downscaling hides block edges, so the decoder's deblocking filter is skipped. */
const MIN_DEBLOCKING_DOWNSCALE_FACTOR = 2;

const DECODER_ARGS = [
  ['-threads', '4', '-filter_threads', '1', '-filter_complex_threads', '1'],
  // Reinitializing the filters at a resolution change would reset the frame counter.
  ['-reinit_filter', '0'],
].flat();
const RAW_VIDEO_ARGS = ['-fps_mode', 'passthrough', '-c:v', 'rawvideo', '-threads', '1'];
const STDOUT_ARGS = [...RAW_VIDEO_ARGS, '-f', 'rawvideo', 'pipe:1'];

/** The RGB frames that a job writes to stdout. */
export interface FrameSelection {
  video: VideoInfo;
  /** Ascending and distinct. */
  frameIndexes: number[];
  size: FrameSize;
}

export function isLargerThanProxy({ video, size }: FrameSelection): boolean {
  return size.widthPx > getProxySize(video).widthPx;
}

/** Decodes the original video. */
export function buildDirectJob(selection: FrameSelection): FfmpegJob {
  const { video, size } = selection;
  // Scaling by way of the proxy's size gives the same pixels as the other jobs.
  const scaledSize = isLargerThanProxy(selection) ? size : getProxySize(video);
  return {
    inputPath: video.path,
    inputArgs: buildDecoderArgs(video, scaledSize),
    outputArgs: buildOutputArgs(selection, buildPictureFilters(video, scaledSize, 'yuv420p')),
  };
}

/** Decodes the original video, and also writes all of its frames to `proxyPath`. */
export function buildProxyWriteJob(selection: FrameSelection, proxyPath: string): FfmpegJob {
  const { video } = selection;
  const proxySize = getProxySize(video);
  const proxyFilters = buildPictureFilters(video, proxySize, 'yuv420p').join(',');
  return {
    inputPath: video.path,
    inputArgs: buildDecoderArgs(video, proxySize),
    filterGraph: `${proxyFilters},split[proxy][all];[all]${buildSelectionFilters(selection)}[selected]`,
    outputArgs: [
      ['-map', '[selected]', ...STDOUT_ARGS],
      ['-map', '[proxy]', ...RAW_VIDEO_ARGS, '-map_metadata', '-1'],
      // ext4 flushes a truncated file to disk when it is closed.
      ['-f', 'matroska', '-write_crc32', '0', '-truncate', '0', proxyPath],
    ].flat(),
  };
}

export function buildProxyReadJob(selection: FrameSelection, proxyPath: string): FfmpegJob {
  return {
    inputPath: proxyPath,
    inputArgs: DECODER_ARGS,
    outputArgs: buildOutputArgs(selection),
  };
}

function buildDecoderArgs(video: VideoInfo, scaledSize: FrameSize): string[] {
  const canSkipDeblocking = video.widthPx >= MIN_DEBLOCKING_DOWNSCALE_FACTOR * scaledSize.widthPx;
  return [...DECODER_ARGS, '-skip_loop_filter', canSkipDeblocking ? 'all' : 'default'];
}

/** `pictureFilters` convert the selected frames to SDR yuv420p, unless they already are. */
function buildSelectionFilters(
  { frameIndexes, size }: FrameSelection,
  pictureFilters: string[] = [],
): string {
  return [
    `select='${buildSelectExpression(frameIndexes)}'`,
    ...pictureFilters,
    ...buildPictureFilters({ hdrTransfer: null }, size, 'yuv420p'),
    // A separate conversion without scaling takes FFmpeg's SIMD path.
    'format=rgb24',
  ].join(',');
}

/** Writes the selected frames to stdout, and stops after the last. */
function buildOutputArgs(selection: FrameSelection, pictureFilters?: string[]): string[] {
  const filters = buildSelectionFilters(selection, pictureFilters);
  return ['-vf', filters, '-frames:v', String(selection.frameIndexes.length), ...STDOUT_ARGS];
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

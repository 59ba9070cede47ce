import { constants, setPriority } from 'node:os';
import { resolve } from 'node:path';
import { AnalysisError } from '@formcoach/contract';
import { execa } from 'execa';
import { FfmpegError, type ProcessFailure } from './ffmpeg-error';

/** Admits 4K in any aspect ratio. */
export const MAX_PIXEL_COUNT = 4096 * 4096;
/** Fraction of frames that may fail to decode before the video counts as damaged. */
const MAX_DECODE_ERROR_RATE = 0.05;
const DEFAULT_TIMEOUT_MS = 10 * 60_000;
const PROBE_TIMEOUT_MS = 60_000;
/** The capital V excludes cover art. */
const VIDEO_STREAM = '0:V:0';

export interface FfmpegJob {
  inputPath: string;
  /** Options that precede `-i`, such as `-ss` and the decoder's `-threads`. */
  inputArgs?: string[];
  /** For several outputs: a graph that receives the video stream, and whose labels `outputArgs` maps. */
  filterGraph?: string;
  /** Filters, encoder options and the output (`pipe:1` for stdout). The video stream is already mapped. */
  outputArgs: string[];
  signal?: AbortSignal;
  /** Wall-clock time after which the process is killed. */
  timeoutMs?: number;
  isLowPriority?: boolean;
}

/** The protocol prefix keeps a name such as `-a.mp4` or `concat:a.mp4` from being interpreted. */
export function createFileUrl(path: string): string {
  return `file:${resolve(path)}`;
}

function buildGuardedInputArgs(inputPath: string): string[] {
  return [
    ['-protocol_whitelist', 'file'],
    // Playlist demuxers, which are not listed, would open other files.
    ['-format_whitelist', 'mov,matroska,avi'],
    ['-max_pixels', String(MAX_PIXEL_COUNT)],
    ['-i', createFileUrl(inputPath)],
  ].flat();
}

function lowerPriority(pid: number): void {
  try {
    setPriority(pid, constants.priority.PRIORITY_BELOW_NORMAL);
  } catch {
    // The process has exited, or it inherited an even lower priority.
  }
}

function createJobError(failure: ProcessFailure): Error {
  const error = new FfmpegError('ffmpeg', failure);
  return error.isCausedByInput ? new AnalysisError('video_damaged') : error;
}

/**
 * Runs FFmpeg on the first video stream of `inputPath` and yields its stdout, with backpressure. Leaving the
 * loop kills the process. Throws `signal.reason` on abort, AnalysisError if the video cannot be decoded, and
 * FfmpegError for any other failure.
 */
export async function* streamFfmpeg(job: FfmpegJob): AsyncGenerator<Buffer> {
  const { inputPath, inputArgs = [], filterGraph, outputArgs, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = job;
  signal?.throwIfAborted();
  const args = [
    ['-nostdin', '-y', '-loglevel', 'error', '-max_error_rate', String(MAX_DECODE_ERROR_RATE)],
    inputArgs,
    buildGuardedInputArgs(inputPath),
    filterGraph ? ['-filter_complex', `[${VIDEO_STREAM}]${filterGraph}`] : ['-map', VIDEO_STREAM],
    outputArgs,
  ].flat();
  const subprocess = execa('ffmpeg', args, {
    stdin: 'ignore',
    buffer: { stdout: false },
    timeout: timeoutMs,
    cancelSignal: signal,
    killSignal: 'SIGKILL',
    reject: false,
  });
  if (job.isLowPriority && subprocess.pid !== undefined) lowerPriority(subprocess.pid);

  try {
    yield* subprocess.stdout;
    const result = await subprocess;
    signal?.throwIfAborted();
    if (result.failed) throw createJobError(result);
  } finally {
    subprocess.kill();
    await subprocess;
  }
}

/** Like streamFfmpeg, but resolves with all of stdout. */
export async function runFfmpeg(job: FfmpegJob): Promise<Buffer> {
  const chunks: Buffer[] = [];
  for await (const chunk of streamFfmpeg(job)) chunks.push(chunk);
  return Buffer.concat(chunks);
}

/** Like streamFfmpeg, but splits `-f rawvideo` output into frames, each with its own ArrayBuffer. */
export async function* streamRawFrames(
  job: FfmpegJob,
  frameSizeBytes: number,
): AsyncGenerator<Uint8Array<ArrayBuffer>> {
  let frame = new Uint8Array(frameSizeBytes);
  let frameOffset = 0;
  for await (const chunk of streamFfmpeg(job)) {
    let chunkOffset = 0;
    while (chunkOffset < chunk.length) {
      const copiedByteCount = chunk.copy(frame, frameOffset, chunkOffset);
      chunkOffset += copiedByteCount;
      frameOffset += copiedByteCount;
      if (frameOffset === frameSizeBytes) {
        yield frame;
        frame = new Uint8Array(frameSizeBytes);
        frameOffset = 0;
      }
    }
  }
}

/** Runs ffprobe with the same input guards. `stderr` includes warnings, which reveal truncation. */
export async function runFfprobe(
  inputPath: string,
  args: string[],
  signal?: AbortSignal,
): Promise<{ stdout: string; stderr: string }> {
  signal?.throwIfAborted();
  const result = await execa(
    'ffprobe',
    ['-loglevel', 'warning', ...args, ...buildGuardedInputArgs(inputPath)],
    {
      stdin: 'ignore',
      timeout: PROBE_TIMEOUT_MS,
      cancelSignal: signal,
      killSignal: 'SIGKILL',
      reject: false,
    },
  );
  signal?.throwIfAborted();
  if (result.failed) throw new FfmpegError('ffprobe', result);
  return result;
}

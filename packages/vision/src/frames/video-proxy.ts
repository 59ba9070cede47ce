import { randomUUID } from 'node:crypto';
import { type FileHandle, open, realpath, statfs, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  buildPictureFilters,
  FfmpegError,
  fitFrameSize,
  type FrameSize,
  streamFfmpeg,
  type VideoInfo,
} from '../media';
import type { PassOptions } from './pass-options';

const PROXY_LONG_SIDE_PX = 640;
const YUV420_BYTES_PER_PIXEL = 1.5;
/** Fits 120 s of 16:9 video at 30 fps. */
const MAX_PROXY_SIZE_BYTES = 1.3e9;
/** Leaves room for other workers' proxies. */
const MAX_FREE_SPACE_FRACTION = 0.1;
/** The `type` that statfs reports for tmpfs, whose files occupy memory. */
const TMPFS_TYPE = 0x01021994;

export interface ProxiedVideo extends VideoInfo {
  /** An uncompressed copy of every frame, at the size from getProxySize. */
  proxyPath?: string;
}

export function getProxySize(video: VideoInfo): FrameSize {
  return fitFrameSize(video, { maxLongSidePx: PROXY_LONG_SIDE_PX });
}

export function buildProxyFilters(video: VideoInfo): string[] {
  return buildPictureFilters(video, getProxySize(video), 'yuv420p');
}

/**
 * Decodes `video` once into a temporary file, from which each pass in `run` then reads its frames. The frames
 * are identical with and without a proxy, so none is written where it would not pay or fit.
 */
export async function runWithVideoProxy<Result>(
  video: VideoInfo,
  options: PassOptions,
  run: (video: ProxiedVideo) => Promise<Result>,
): Promise<Result> {
  const file = await openProxyFile(video);
  if (!file) return run(video);
  try {
    return await run(await attachProxy(video, file, options));
  } finally {
    await file.close();
  }
}

async function attachProxy(video: VideoInfo, file: FileHandle, options: PassOptions): Promise<ProxiedVideo> {
  const proxyPath = `${await realpath('/proc/self')}/fd/${file.fd}`;
  try {
    await writeProxy(video, proxyPath, options);
    return { ...video, proxyPath };
  } catch (error) {
    // For example, the disk filled up. An undecodable video is an AnalysisError instead.
    if (error instanceof FfmpegError) return video;
    throw error;
  }
}

/** The file is unlinked at once, so that even a killed process leaves nothing. Only Linux can reopen it. */
async function openProxyFile(video: VideoInfo): Promise<FileHandle | undefined> {
  const { widthPx, heightPx } = getProxySize(video);
  const sizeBytes = video.frameTimesMs.length * widthPx * heightPx * YUV420_BYTES_PER_PIXEL;
  if (process.platform !== 'linux' || widthPx === video.widthPx || sizeBytes > MAX_PROXY_SIZE_BYTES)
    return undefined;
  try {
    const { type, bavail, bsize } = await statfs(tmpdir());
    if (type === TMPFS_TYPE || sizeBytes > MAX_FREE_SPACE_FRACTION * bavail * bsize) return undefined;
    const filePath = path.join(tmpdir(), `formcoach-proxy-${randomUUID()}`);
    const file = await open(filePath, 'wx', 0o600);
    await unlink(filePath);
    return file;
  } catch {
    // The temporary directory is missing or read-only, as in a hardened container.
    return undefined;
  }
}

async function writeProxy(
  video: VideoInfo,
  proxyPath: string,
  { signal, onProgress }: PassOptions,
): Promise<void> {
  const job = {
    inputPath: video.path,
    inputArgs: ['-threads', '2', '-filter_threads', '1', '-reinit_filter', '0', '-progress', 'pipe:1'],
    outputArgs: [
      ['-vf', buildProxyFilters(video).join(','), '-fps_mode', 'passthrough'],
      ['-c:v', 'rawvideo', '-threads', '1', '-map_metadata', '-1'],
      // ext4 flushes a truncated file to disk when it is closed.
      ['-f', 'matroska', '-write_crc32', '0', '-truncate', '0', proxyPath],
    ].flat(),
    signal,
  };
  for await (const progressReport of streamFfmpeg(job)) {
    const [, frameCount] = /^frame=(\d+)$/m.exec(progressReport.toString()) ?? [];
    if (frameCount) onProgress?.(Math.min(1, Number(frameCount) / video.frameTimesMs.length));
  }
}

import { randomUUID } from 'node:crypto';
import { type FileHandle, open, realpath, statfs, unlink } from 'node:fs/promises';
import path from 'node:path';
import { fitFrameSize, type FrameSize, type VideoInfo } from '../media';

const PROXY_LONG_SIDE_PX = 640;
const YUV420_BYTES_PER_PIXEL = 1.5;
/** Fits 120 s of 16:9 video at 30 fps. */
const MAX_PROXY_SIZE_BYTES = 1.3e9;
/** Leaves room for other workers' proxies. */
const MAX_FREE_SPACE_FRACTION = 0.1;
/** The `type` that statfs reports for tmpfs, whose files occupy memory. */
const TMPFS_TYPE = 0x01021994;
/** Many distributions mount /tmp as tmpfs and keep /var/tmp on disk. */
const DEFAULT_DIRECTORIES = ['/tmp', '/var/tmp'];

/** A file for an uncompressed copy of every frame, at the size from getProxySize. */
export interface VideoProxy {
  path: string;
  /** Updated by decodeFrames. */
  status: 'empty' | 'incomplete' | 'complete';
}

export interface ProxiedVideo extends VideoInfo {
  proxy?: VideoProxy;
}

export function getProxySize(video: VideoInfo): FrameSize {
  return fitFrameSize(video, { maxLongSidePx: PROXY_LONG_SIDE_PX });
}

/**
 * Attaches a proxy, which the first pass in `run` writes and the later passes read, so that `video` is decoded
 * once. The frames are identical with and without a proxy, so there is none where it would not fit.
 */
export async function runWithVideoProxy<Result>(
  video: VideoInfo,
  run: (video: ProxiedVideo) => Promise<Result>,
): Promise<Result> {
  const file = await openProxyFile(video);
  if (!file) return run(video);
  try {
    const proxyPath = `${await realpath('/proc/self')}/fd/${file.fd}`;
    return await run({ ...video, proxy: { path: proxyPath, status: 'empty' } });
  } finally {
    await file.close();
  }
}

/** The file is unlinked at once, so that even a killed process leaves nothing. Only Linux can reopen it. */
async function openProxyFile(video: VideoInfo): Promise<FileHandle | undefined> {
  const { widthPx, heightPx } = getProxySize(video);
  const sizeBytes = video.frameTimesMs.length * widthPx * heightPx * YUV420_BYTES_PER_PIXEL;
  if (process.platform !== 'linux' || sizeBytes > MAX_PROXY_SIZE_BYTES) return undefined;

  for (const directory of process.env.TMPDIR ? [process.env.TMPDIR] : DEFAULT_DIRECTORIES) {
    try {
      const { type, bavail, bsize } = await statfs(directory);
      if (type === TMPFS_TYPE || sizeBytes > MAX_FREE_SPACE_FRACTION * bavail * bsize) continue;
      const filePath = path.join(directory, `formcoach-proxy-${randomUUID()}`);
      const file = await open(filePath, 'wx', 0o600);
      await unlink(filePath);
      return file;
    } catch {
      // The directory is missing or read-only, as in a hardened container.
    }
  }
  return undefined;
}

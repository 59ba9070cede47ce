import type { MediaStore } from '@formcoach/server';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';

/** While the media directory holds a file of this name, every process treats the volume as full. */
export const DISK_FULL_FLAG_KEY = 'disk-full';

/** An MP4 `free` box of 20 bytes, which decoders skip. */
const CRASH_MARKER = Buffer.from('\0\0\0\x14freecrash-worker');

export function addCrashMarker(video: Buffer): Buffer {
  return Buffer.concat([video, CRASH_MARKER]);
}

/** Ends this process as a segmentation fault would, if the video has the crash marker. */
export async function crashIfMarked(videoPath: string): Promise<void> {
  if ((await readFile(videoPath)).includes(CRASH_MARKER)) process.kill(process.pid, 'SIGKILL');
}

/** Wraps `mediaStore` so that writes fail with ENOSPC, also midway, while the flag file exists. */
export function injectDiskFullErrors(mediaStore: MediaStore): MediaStore {
  function assertSpaceAvailable(): void {
    if (!existsSync(mediaStore.getPath(DISK_FULL_FLAG_KEY))) return;
    throw Object.assign(new Error('ENOSPC: no space left on device (injected)'), { code: 'ENOSPC' });
  }

  async function* readWhileSpaceAvailable(source: Readable): AsyncGenerator<Buffer> {
    for await (const chunk of source) {
      assertSpaceAvailable();
      yield chunk;
    }
  }

  return {
    ...mediaStore,
    write: (key, offset, source) =>
      mediaStore.write(key, offset, Readable.from(readWhileSpaceAvailable(source))),
    async createEmptyFile(key) {
      assertSpaceAvailable();
      await mediaStore.createEmptyFile(key);
    },
    async move(sourceKey, targetKey) {
      assertSpaceAvailable();
      await mediaStore.move(sourceKey, targetKey);
    },
  };
}

import { constants, createWriteStream } from 'node:fs';
import { access, mkdir, open, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { hasErrorCode } from '../error-code';

/** The volume that all API and worker processes share. Keys are relative paths. */
export interface MediaStore {
  getPath(key: string): string;
  /** Returns null if the file does not exist. */
  getSizeBytes(key: string): Promise<number | null>;
  /** Replaces an existing file with a new inode, so that a writer that still has it open cannot affect it. */
  createEmptyFile(key: string): Promise<void>;
  /** Writes `source` into an existing file from `offset`, and returns the number of bytes written. */
  write(key: string, offset: number, source: Readable): Promise<number>;
  /** Flushes a file or directory to stable storage. */
  flush(key: string): Promise<void>;
  /** Renames atomically and durably. */
  move(sourceKey: string, targetKey: string): Promise<void>;
  /** Removes a file or a directory tree, if it exists. */
  remove(key: string): Promise<void>;
  assertWritable(): Promise<void>;
}

export async function createDiskMediaStore(directory: string): Promise<MediaStore> {
  const rootPath = path.resolve(directory);
  await mkdir(rootPath, { recursive: true, mode: 0o750 });
  await assertWritable();

  function assertWritable(): Promise<void> {
    return access(rootPath, constants.W_OK);
  }

  function getPath(key: string): string {
    return path.join(rootPath, key);
  }

  async function flush(key: string): Promise<void> {
    const handle = await open(getPath(key));
    await handle.sync().finally(() => handle.close());
  }

  async function remove(key: string): Promise<void> {
    // The retries cover ENOTEMPTY, raised if FFmpeg creates its output file during the removal.
    await rm(getPath(key), { recursive: true, force: true, maxRetries: 3 });
  }

  return {
    assertWritable,
    getPath,
    flush,
    remove,
    async getSizeBytes(key) {
      try {
        return (await stat(getPath(key))).size;
      } catch (error) {
        if (hasErrorCode(error, 'ENOENT')) return null;
        throw error;
      }
    },
    async createEmptyFile(key) {
      await mkdir(path.dirname(getPath(key)), { recursive: true });
      await remove(key);
      await writeFile(getPath(key), '');
    },
    async write(key, offset, source) {
      const target = createWriteStream(getPath(key), { flags: 'r+', start: offset });
      await pipeline(source, target);
      return target.bytesWritten;
    },
    async move(sourceKey, targetKey) {
      await mkdir(path.dirname(getPath(targetKey)), { recursive: true });
      await rename(getPath(sourceKey), getPath(targetKey));
      await flush(path.dirname(targetKey));
    },
  };
}

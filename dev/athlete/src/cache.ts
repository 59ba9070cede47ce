import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type { ResolvedScript } from './script';

const SOURCE_DIRECTORY = path.dirname(fileURLToPath(import.meta.url));
const CACHE_DIRECTORY = path.resolve(SOURCE_DIRECTORY, '../../../.cache/athlete');

/** Hashes `script` with this package's source, so that a change to the drawing invalidates the cache. */
async function computeCacheKey(script: ResolvedScript): Promise<string> {
  const hash = createHash('sha256').update(JSON.stringify(script));
  const fileNames = await readdir(SOURCE_DIRECTORY, { recursive: true });
  const sourceFileNames = fileNames.filter((name) => name.endsWith('.ts') && !name.endsWith('.test.ts'));
  for (const name of sourceFileNames.sort()) hash.update(await readFile(path.join(SOURCE_DIRECTORY, name)));
  return hash.digest('hex').slice(0, 16);
}

/**
 * Returns the path of the cached file for `script`, and calls `writeFile` first if there is none.
 * The file appears by an atomic rename, so a concurrent process never reads a partial one.
 */
export async function getCachedFile(
  script: ResolvedScript,
  extension: string,
  writeFile: (targetPath: string) => Promise<unknown>,
): Promise<string> {
  const fileName = `${script.exercise}-${await computeCacheKey(script)}.${extension}`;
  const filePath = path.join(CACHE_DIRECTORY, fileName);
  if (existsSync(filePath)) return filePath;

  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const temporaryPath = path.join(CACHE_DIRECTORY, `partial-${randomUUID()}.${extension}`);
  try {
    await writeFile(temporaryPath);
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
  return filePath;
}

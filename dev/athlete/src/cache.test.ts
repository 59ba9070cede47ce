import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { describe, expect, it, onTestFinished } from 'vitest';
import { getCachedFile } from './cache';
import { resolveScript, SAMPLE_SET } from './script';

/** A unique extension isolates each test's entries in the shared cache directory. */
function createCacheReader() {
  const extension = randomUUID();
  return async (script, write) => {
    const filePath = await getCachedFile(resolveScript(script), extension, write);
    onTestFinished(() => rm(filePath, { force: true }));
    return readFile(filePath, 'utf8');
  };
}

const createWriter = (text) => (targetPath) => writeFile(targetPath, text);

describe('getCachedFile', () => {
  it('reuses the file of an equivalent script', async () => {
    const readCached = createCacheReader();
    await readCached(SAMPLE_SET, createWriter('first'));
    expect(await readCached({ facing: 'right', ...SAMPLE_SET }, createWriter('second'))).toBe('first');
  });

  it('writes a new file for a different script', async () => {
    const readCached = createCacheReader();
    await readCached(SAMPLE_SET, createWriter('first'));
    expect(await readCached({ ...SAMPLE_SET, facing: 'left' }, createWriter('second'))).toBe('second');
  });

  it('hides a partial file from a concurrent caller', async () => {
    const readCached = createCacheReader();
    let concurrentText;
    await readCached(SAMPLE_SET, async (targetPath) => {
      await writeFile(targetPath, 'partial');
      concurrentText = await readCached(SAMPLE_SET, createWriter('complete'));
    });
    expect(concurrentText).toBe('complete');
  });
});

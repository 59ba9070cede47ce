import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

/** Metro names each source by its path from the repository root. */
const DEV_SOURCE_PREFIX = '/dev/';

export interface BundleSources {
  sourceCount: number;
  devSources: string[];
}

/** Reads the source maps of every bundle that an export holds for `platform`. */
export async function readBundleSources(exportDirectory: string, platform: string): Promise<BundleSources> {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const mapFileNames = (await readdir(bundleDirectory)).filter((fileName) => fileName.endsWith('.map'));
  if (mapFileNames.length === 0) throw new Error(`${bundleDirectory} holds no source map.`);

  const sources: string[] = [];
  for (const fileName of mapFileNames) {
    sources.push(...JSON.parse(await readFile(path.join(bundleDirectory, fileName), 'utf8')).sources);
  }
  return {
    sourceCount: sources.length,
    devSources: sources.filter((source) => source.startsWith(DEV_SOURCE_PREFIX)),
  };
}

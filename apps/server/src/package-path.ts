import { createRequire } from 'node:module';
import path from 'node:path';

/** Resolves `relativePath` against this package's directory, from source and from the bundle alike. */
export function resolvePackagePath(relativePath: string): string {
  const manifestPath = createRequire(import.meta.url).resolve('@formcoach/server/package.json');
  return path.resolve(path.dirname(manifestPath), relativePath);
}

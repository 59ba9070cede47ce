import path from 'node:path';

/** Resolves against the directory that npm was started in; npm itself runs scripts in the project's root. */
export function resolveUserPath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', userPath);
}

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createTemporaryDatabase,
  startDevServer,
  type DevServer,
  type DevServerOptions,
} from '../../dev/server';
import type { CleanupStack } from '../../dev/server/cleanup-stack';

export async function createTemporaryDirectory(cleanup: CleanupStack): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'formcoach-'));
  cleanup.defer(() => rm(directory, { recursive: true }));
  return directory;
}

/** Starts a dev server on a free port. Disposing `cleanup` stops it and deletes its database and media. */
export async function startTemporaryServer(
  cleanup: CleanupStack,
  options: Omit<DevServerOptions, 'databaseUrl' | 'mediaDirectory'>,
): Promise<DevServer> {
  const mediaDirectory = await createTemporaryDirectory(cleanup);
  const database = await createTemporaryDatabase('formcoach_web');
  cleanup.defer(() => database.drop());
  const server = await startDevServer({ ...options, databaseUrl: database.url, mediaDirectory });
  cleanup.defer(() => server.stop());
  return server;
}

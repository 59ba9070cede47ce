import { randomBytes } from 'node:crypto';
import { mkdir, open } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import type { CleanupStack } from '../../dev/server/cleanup-stack';
import { createTemporaryDatabase } from '../../dev/server/database';
import { createTemporaryDirectory } from '../support/temporary-server';
import { Supervisor } from './supervisor';

export const LOG_DIRECTORY = fileURLToPath(new URL('../../.data/logs', import.meta.url));
const UNREACHABLE_RATE_LIMIT = '100000000';

/** Server processes on loopback that share a temporary database and media directory. */
export interface Cluster {
  supervisor: Supervisor;
  /** The tool's own connection to the cluster's database. */
  database: pg.Pool;
  mediaDirectory: string;
}

/** Creates a cluster with no processes yet. Their output goes to `name`.log in LOG_DIRECTORY. */
export async function createCluster(
  cleanup: CleanupStack,
  name: string,
  extraEnvironment: NodeJS.ProcessEnv = {},
): Promise<Cluster> {
  const mediaDirectory = await createTemporaryDirectory(cleanup);
  const { url: databaseUrl, drop: dropDatabase } = await createTemporaryDatabase('formcoach_cluster');
  cleanup.defer(dropDatabase);
  const database = new pg.Pool({ connectionString: databaseUrl, max: 1, idleTimeoutMillis: 0 });
  database.on('error', (error) => console.error(`Database connection lost: ${error.message}`));
  cleanup.defer(() => database.end());

  await mkdir(LOG_DIRECTORY, { recursive: true });
  const logFile = await open(path.join(LOG_DIRECTORY, `${name}.log`), 'w');
  cleanup.defer(() => logFile.close());

  const environment = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    SIGNING_SECRET: randomBytes(32).toString('hex'),
    // Required settings. No mail is sent, because users sign in through the dev route.
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'dev@example.com',
    WORKER_PORT: undefined,
    RATE_LIMIT_READS_PER_MINUTE: UNREACHABLE_RATE_LIMIT,
    RATE_LIMIT_WRITES_PER_MINUTE: UNREACHABLE_RATE_LIMIT,
    ...extraEnvironment,
  };
  const supervisor = new Supervisor(environment, logFile.fd);
  cleanup.defer(() => supervisor.stop());
  return { supervisor, database, mediaDirectory };
}

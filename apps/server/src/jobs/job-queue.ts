import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Database, Executor } from '../database/database';
import { JOB_KINDS } from './schema';

const QUEUE_NAMES = [...JOB_KINDS, 'media-removal'] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

/** A message that a worker fetched but did not acknowledge is delivered again after `expireInSeconds`. */
const QUEUE_OPTIONS = {
  expireInSeconds: 30,
  retryLimit: 10_000,
  retryDelay: 5,
  retentionMinutes: 365 * 24 * 60,
};
const MAINTENANCE_INTERVAL_SEC = 10;

/** pg-boss's `db` option. With a transaction, a queue operation commits or rolls back with it. */
export function createQueueAdapter(executor: Executor): PgBoss.Db {
  return { executeSql: (text, values) => executor.$client.query(text, values) };
}

function createPgBoss(database: Database, options: PgBoss.ConstructorOptions): PgBoss {
  return new PgBoss({ db: createQueueAdapter(database), schedule: false, ...options });
}

/** Creates or migrates pg-boss's schema and queues. */
export async function installJobQueue(database: Database): Promise<void> {
  const jobQueue = await createPgBoss(database, { supervise: false }).start();
  for (const name of QUEUE_NAMES) await jobQueue.createQueue(name, { name, ...QUEUE_OPTIONS });
  await jobQueue.stop();
}

export async function startJobQueue(database: Database, logger: Logger): Promise<PgBoss> {
  const jobQueue = createPgBoss(database, {
    migrate: false,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SEC,
  });
  jobQueue.on('error', (error) => logger.error({ err: error }, 'Job queue maintenance failed'));
  return jobQueue.start();
}

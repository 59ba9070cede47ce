import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { installJobQueue } from '../jobs/job-queue';
import { resolvePackagePath } from '../package-path';
import type { Database } from './database';

/** Applies pending migrations. Processes that start together wait for each other on an advisory lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const lockClient = await database.$client.connect();
  try {
    await lockClient.query(`select pg_advisory_lock(hashtextextended('migrations', 0))`);
    await migrate(database, { migrationsFolder: resolvePackagePath('migrations') });
    await installJobQueue(database);
  } finally {
    // Destroying the connection releases the lock.
    lockClient.release(true);
  }
}

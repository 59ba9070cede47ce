import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { createSmtpMailer, type Mailer } from './accounts/mailer';
import { createStores } from './billing/stores';
import type { Stores } from './billing/store-gateway';
import { systemClock, type Clock } from './clock';
import { createDatabase, type Database } from './database/database';
import { migrateDatabase } from './database/migrate';
import { startJobQueue } from './jobs/job-queue';
import { createLogger } from './logger';
import { createDiskMediaStore, type MediaStore } from './media/media-store';
import { createExpoNotifier } from './notifications/expo-notifier';
import type { Notifier } from './notifications/notifier';
import type { Settings } from './settings';
import { rethrowAsStartupError } from './startup-error';

/** Everything outside the process that the API and the worker depend on. */
export interface Services {
  settings: Settings;
  logger: Logger;
  clock: Clock;
  database: Database;
  jobQueue: PgBoss;
  mediaStore: MediaStore;
  mailer: Mailer;
  notifier: Notifier;
  stores: Stores;
  close(): Promise<void>;
}

/** Creates the production services and migrates the database. */
export async function createServices(settings: Settings, clock: Clock = systemClock): Promise<Services> {
  const logger = createLogger(settings.LOG_LEVEL);
  const stores = await createStores(settings);
  const mediaStore = await createDiskMediaStore(settings.MEDIA_DIRECTORY).catch(
    rethrowAsStartupError('write to the media directory', 'MEDIA_DIRECTORY'),
  );
  const database = createDatabase(settings, logger);
  await migrateDatabase(database).catch(
    rethrowAsStartupError('open and migrate the database', 'DATABASE_URL'),
  );
  const jobQueue = await startJobQueue(database, logger);

  return {
    settings,
    logger,
    clock,
    database,
    jobQueue,
    mediaStore,
    stores,
    mailer: createSmtpMailer(settings),
    notifier: createExpoNotifier({ database, logger, clock, settings }),
    async close() {
      await jobQueue.stop();
      await database.$client.end();
    },
  };
}

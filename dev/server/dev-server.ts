import { createServices, parseSettings, type Clock, type Services } from '@formcoach/server';
import { createAnalyzer, startWorker } from '@formcoach/server/worker';
import { randomBytes } from 'node:crypto';
import { createCleanupStack } from './cleanup-stack';
import { ensureDatabaseExists } from './database';
import { buildDevApi } from './dev-api';
import { startMailbox, type Mailbox, type SignInCodeListener } from './mailbox';

export interface DevServerOptions {
  /** The database is created if it does not exist, and migrated. */
  databaseUrl: string;
  mediaDirectory: string;
  /** Default: 127.0.0.1. */
  host?: string;
  /** Default: a free port. */
  port?: number;
  /** An `expo export` directory to serve at the API's origin. */
  webAppDirectory?: string;
  /** Further server settings, by their environment variable names. */
  environment?: Record<string, string | undefined>;
  clock?: Clock;
  onSignInCode?: SignInCodeListener;
}

export interface DevServer {
  url: string;
  services: Services;
  mailbox: Mailbox;
  stop(): Promise<void>;
}

/** Starts the API with the dev routes, a worker and an SMTP catcher in this process. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, host = '127.0.0.1', port = 0 } = options;
  await ensureDatabaseExists(databaseUrl);

  const cleanup = createCleanupStack();
  try {
    const mailbox = await startMailbox(options.onSignInCode);
    cleanup.defer(() => mailbox.close());

    const settings = parseSettings({
      LOG_LEVEL: 'warn',
      ...options.environment,
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: options.mediaDirectory,
      WEB_APP_DIRECTORY: options.webAppDirectory,
      SIGNING_SECRET: randomBytes(32).toString('hex'),
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: 'Form Coach <dev@example.com>',
    });
    const services = await createServices(settings, options.clock);
    cleanup.defer(() => services.close());

    const analyzer = await createAnalyzer(settings);
    cleanup.defer(() => analyzer.close());
    const worker = await startWorker({ ...services, analyzer });
    cleanup.defer(() => worker.stop());

    const api = await buildDevApi(services);
    cleanup.defer(() => api.close());
    return { url: await api.listen({ host, port }), services, mailbox, stop: cleanup.dispose };
  } catch (error) {
    await cleanup.dispose();
    throw error;
  }
}

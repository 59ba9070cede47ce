import { assertFfmpegInstalled } from '@formcoach/vision/media';
import closeWithGrace from 'close-with-grace';
import { createLogger } from './logger';
import type { Stoppable } from './periodic-task';
import { createServices, type Services } from './services';
import { parseSettings } from './settings';
import { StartupError } from './startup-error';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Runs a production entry point with the real services, and stops it gracefully on a signal. */
export async function runProcess(start: (services: Services) => Promise<Stoppable>): Promise<void> {
  try {
    const settings = parseSettings(process.env);
    await assertFfmpegInstalled().catch(({ message }: Error) => {
      throw new StartupError(message);
    });
    const services = await createServices(settings);
    const program = await start(services);

    const { logger } = services;
    closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
      if (err) logger.fatal({ err }, 'Stopping after an uncaught error');
      else logger.info({ signal }, 'Stopping');
      await program.stop();
      await services.close();
    });
  } catch (error) {
    if (error instanceof StartupError) console.error(error.message);
    else createLogger('error').fatal({ err: error }, 'Start-up failed');
    process.exit(1);
  }
}

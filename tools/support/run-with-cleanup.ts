import { StartupError } from '@formcoach/server';
import { createCleanupStack, type CleanupStack } from '../../dev/server/cleanup-stack';
import { SetupError } from '../../dev/server/setup-error';
import { waitForStopSignal } from './stop-signal';

/**
 * Runs a command until it returns its exit code, throws or is interrupted. In every case it then runs the
 * deferred cleanups and ends the process.
 */
export async function runWithCleanup(
  command: (cleanup: CleanupStack) => Promise<number>,
  { interruptExitCode = 130 } = {},
): Promise<never> {
  const cleanup = createCleanupStack();
  try {
    process.exitCode = await Promise.race([
      command(cleanup),
      waitForStopSignal().then(() => interruptExitCode),
    ]);
  } catch (error) {
    console.error(error instanceof SetupError || error instanceof StartupError ? error.message : error);
    process.exitCode = 1;
  }
  await cleanup.dispose();
  process.exit();
}

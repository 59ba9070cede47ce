import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';

export interface Stoppable {
  /** Resolves once the work in progress has ended. */
  stop(): Promise<void>;
}

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export async function sleepUnlessAborted(durationMs: number, signal: AbortSignal): Promise<void> {
  await setTimeout(durationMs, undefined, { signal }).catch(() => undefined);
}

/** Runs `task` now, and again `intervalMs` after each run. A failed run is logged. */
export function startPeriodicTask(
  logger: Logger,
  name: string,
  intervalMs: number,
  task: () => Promise<unknown>,
): Stoppable {
  const controller = new AbortController();

  async function runLoop(): Promise<void> {
    while (!controller.signal.aborted) {
      await task().catch((error) => logger.error({ err: error, task: name }, 'Periodic task failed'));
      await sleepUnlessAborted(intervalMs, controller.signal);
    }
  }

  const loop = runLoop();
  return {
    stop() {
      controller.abort();
      return loop;
    },
  };
}

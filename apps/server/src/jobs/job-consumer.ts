import type { Histogram } from 'prom-client';
import { createListener } from '../database/listener';
import { sleepUnlessAborted, startPeriodicTask, type Stoppable } from '../periodic-task';
import type { Services } from '../services';
import { claimNextJob, recoverExpiredJobs, runAttempt, WorkerStoppingError } from './attempts';
import { getJobChannel } from './enqueue-job';
import type { JobHandler } from './job-handler';

/** NOTIFY wakes an idle consumer at once. Polling covers delayed retries and a lost connection. */
const POLL_INTERVAL_MS = 1000;
const RECOVERY_INTERVAL_MS = 2000;

/** Runs the jobs of one kind, one at a time. Stopping returns the running job to the queue. */
export function startJobConsumer(
  services: Services,
  handler: JobHandler,
  attemptDurations: Histogram<'kind' | 'outcome'>,
): Stoppable {
  const { kind } = handler;
  const { logger } = services;
  let isStopping = false;
  let sleepController = new AbortController();
  let attemptController = new AbortController();
  const listener = createListener(services, {
    channel: getJobChannel(kind),
    onNotification: () => sleepController.abort(),
  });

  /** Returns whether there was a job. */
  async function runNextJob(): Promise<boolean> {
    await listener.connect();
    const attempt = await claimNextJob(services, handler);
    if (!attempt) return false;

    const stopTimer = attemptDurations.startTimer({ kind });
    const outcome = await runAttempt(services, handler, attempt, attemptController);
    const durationSec = stopTimer({ outcome });
    logger.info({ kind, sessionId: attempt.session.id, outcome, durationSec }, 'Job attempt ended');
    return true;
  }

  async function runLoop(): Promise<void> {
    while (!isStopping) {
      // Created before the fetch, so that a notification or a stop during the fetch is not missed.
      sleepController = new AbortController();
      attemptController = new AbortController();
      const hadJob = await runNextJob().catch((error) =>
        logger.error({ err: error, kind }, 'Job loop failed'),
      );
      if (!hadJob) await sleepUnlessAborted(POLL_INTERVAL_MS, sleepController.signal);
    }
  }

  const loop = runLoop();
  const recovery = startPeriodicTask(logger, 'recover-jobs', RECOVERY_INTERVAL_MS, () =>
    recoverExpiredJobs(services, handler),
  );
  return {
    async stop() {
      isStopping = true;
      sleepController.abort();
      attemptController.abort(new WorkerStoppingError());
      await Promise.all([loop, recovery.stop()]);
      await listener.close();
    },
  };
}

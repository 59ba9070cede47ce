import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;

/** Polls `condition` until the test's own timeout. */
export async function waitUntil(condition: () => unknown): Promise<void> {
  while (!condition()) await setTimeout(POLL_INTERVAL_MS);
}

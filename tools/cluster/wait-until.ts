import { setTimeout } from 'node:timers/promises';

const DEFAULT_TIMEOUT_MS = 10 * 60_000;

/** Polls `getValue` and returns its first truthy result. `description` names the condition in a timeout. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Promise<Value | false | undefined> | Value | false | undefined,
  { intervalMs = 50, timeoutMs = DEFAULT_TIMEOUT_MS } = {},
): Promise<Value> {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(intervalMs);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}

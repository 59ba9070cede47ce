import { vi } from 'vitest';

/** Returns the first truthy result of `getValue`. */
export function waitUntil<Value>(getValue: () => Value | Promise<Value>) {
  return vi.waitUntil(getValue, { timeout: 100_000, interval: 25 });
}

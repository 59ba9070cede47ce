import { ERRORS, type Lock, type Locker, type RequestRelease } from '@tus/server';
import { setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';
import { createListener } from '../database/listener';
import type { Services } from '../services';

const RELEASE_CHANNEL = 'upload_release_requested';
const RETRY_INTERVAL_MS = 100;
const ACQUIRE_TIMEOUT_MS = 30_000;

export interface UploadLocker extends Locker {
  /** Asks every request that holds a lock in this process to stop writing. */
  requestReleaseOfAll(): void;
  close(): Promise<void>;
}

/**
 * Allows one request per upload across all API processes. A waiter asks the holder to stop, since the
 * holder is usually the dead connection of the same device. The advisory locks share one connection, so
 * PostgreSQL releases them when a process dies.
 */
export function createUploadLocker(services: Services): UploadLocker {
  const holders = new Map<string, RequestRelease>();
  const runSerially = pLimit(1);
  const listener = createListener(services, {
    channel: RELEASE_CHANNEL,
    onNotification: (uploadId) => void holders.get(uploadId)?.(),
    onDisconnect: requestReleaseOfAll,
  });

  function requestReleaseOfAll(): void {
    for (const requestRelease of holders.values()) void requestRelease();
  }

  async function tryAcquire(uploadId: string, requestRelease: RequestRelease): Promise<boolean> {
    const client = await listener.connect();
    // Advisory locks are re-entrant on one connection, so `holders` excludes requests of this process.
    if (!holders.has(uploadId)) {
      const { rowCount } = await client.query('select where pg_try_advisory_lock(hashtextextended($1, 0))', [
        uploadId,
      ]);
      if (rowCount) {
        holders.set(uploadId, requestRelease);
        return true;
      }
    }
    await client.query('select pg_notify($1, $2)', [RELEASE_CHANNEL, uploadId]);
    return false;
  }

  async function releaseLock(uploadId: string): Promise<void> {
    holders.delete(uploadId);
    const client = await listener.connect();
    await client.query('select pg_advisory_unlock(hashtextextended($1, 0))', [uploadId]);
  }

  function newLock(uploadId: string): Lock {
    return {
      async lock(signal, requestRelease) {
        const timeoutSignal = AbortSignal.timeout(ACQUIRE_TIMEOUT_MS);
        while (!(await runSerially(() => tryAcquire(uploadId, requestRelease)))) {
          if (signal.aborted) throw ERRORS.ABORTED;
          if (timeoutSignal.aborted) throw ERRORS.ERR_LOCK_TIMEOUT;
          await setTimeout(RETRY_INTERVAL_MS);
        }
      },
      unlock: () => runSerially(() => releaseLock(uploadId)),
    };
  }

  return { newLock, requestReleaseOfAll, close: () => runSerially(() => listener.close()) };
}

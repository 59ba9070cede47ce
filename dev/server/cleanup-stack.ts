type Cleanup = () => PromiseLike<unknown>;

/** The subset of `AsyncDisposableStack` that the dev tools use. Node 20 does not have that class. */
export interface CleanupStack {
  defer(cleanup: Cleanup): void;
  /** Runs every deferred function once, in reverse order, even if one rejects. */
  dispose(): Promise<void>;
}

export function createCleanupStack(): CleanupStack {
  const cleanups: Cleanup[] = [];

  async function dispose(): Promise<void> {
    const cleanup = cleanups.pop();
    if (!cleanup) return;
    try {
      await cleanup();
    } finally {
      await dispose();
    }
  }

  return { defer: (cleanup) => cleanups.push(cleanup), dispose };
}

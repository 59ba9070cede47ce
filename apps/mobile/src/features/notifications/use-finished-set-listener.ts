import { useEffect, useEffectEvent } from 'react';
import { isAwaitingAnalysis } from '../../data';
import { useAccountScope } from '../../data/auth-context';

export interface FinishedSet {
  /** The route of the set's screen. */
  url: string;
  message: string;
}

/** Calls `listener` when an analysis that this device was waiting for succeeds or fails. */
export function useFinishedSetListener(listener: (finishedSet: FinishedSet) => void): void {
  const { sessionList, cache } = useAccountScope();
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    function getUnfinishedIds(): Set<string> {
      const sessions = sessionList.get().filter((session) => session.isUnsent || isAwaitingAnalysis(session));
      return new Set(sessions.map(({ id }) => id));
    }

    let previousIds = getUnfinishedIds();
    return sessionList.subscribe(() => {
      const currentIds = getUnfinishedIds();
      for (const { id, exerciseId, errorMessage } of sessionList.get()) {
        if (!previousIds.has(id) || currentIds.has(id)) continue;
        const name = cache.catalog.get()?.find((exercise) => exercise.id === exerciseId)?.name ?? 'Your set';
        const message = errorMessage
          ? `${name} couldn’t be analyzed. ${errorMessage}`
          : `${name}: your report is ready.`;
        notifyListener({ url: `/sets/${id}`, message });
      }
      previousIds = currentIds;
    });
  }, [sessionList, cache]);
}

import { getAthleteLabelKey, sessionSchema } from '@formcoach/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { isNotFound, UserFacingError } from '../api/errors';
import { useAccountScope } from './auth-context';
import { useObservable } from './observable';
import { type Resource, createResource } from './resource';
import { isAwaitingAnalysis, type SessionView } from './session-list';

const SESSION_POLL_INTERVAL_MS = 400;

/** All sets, newest first, including those that are still only on this device. */
export function useSessions(): SessionView[] {
  return useObservable(useAccountScope().sessionList);
}

/** Reads only the cache, and renders again only when the selected row changes. */
export function useCachedSession(sessionId: string | null | undefined): SessionView | undefined {
  const { sessionList } = useAccountScope();
  return useSyncExternalStore(sessionList.subscribe, () =>
    sessionId ? sessionList.get().find(({ id }) => id === sessionId) : undefined,
  );
}

/** Fetches the session if it is not cached, and polls its progress while it is queued or being analyzed. */
export function useSession(sessionId: string): Resource<SessionView> {
  const { api, cache } = useAccountScope();
  const cachedSession = useCachedSession(sessionId);
  const isPolling = cachedSession !== undefined && isAwaitingAnalysis(cachedSession);

  const query = useQuery({
    queryKey: ['session', sessionId],
    async queryFn() {
      if (!sessionSchema.shape.id.safeParse(sessionId).success)
        throw new UserFacingError('This link does not lead to a set.');
      if (cache.isSessionDeleted(sessionId)) throw new UserFacingError('This set was deleted.');
      try {
        const session = await api.getSession(sessionId);
        cache.saveSession(session);
        return { revision: session.revision, progress: session.progress };
      } catch (error) {
        if (isNotFound(error)) cache.deleteSession(sessionId);
        throw error;
      }
    },
    enabled: isPolling || !cachedSession,
    refetchInterval: isPolling && SESSION_POLL_INTERVAL_MS,
  });

  const polled = query.data;
  const session = useMemo(
    () =>
      cachedSession && polled?.revision === cachedSession.revision
        ? { ...cachedSession, progress: polled.progress }
        : cachedSession,
    [cachedSession, polled],
  );
  return createResource(session, query);
}

/** Distinct athlete labels, most recently used first, each in its latest spelling. */
export function useAthleteLabels(): string[] {
  const sessions = useSessions();
  return useMemo(() => {
    const labelsByKey = new Map<string, string>();
    for (const label of new Set(sessions.flatMap(({ athleteLabel }) => athleteLabel ?? []))) {
      const key = getAthleteLabelKey(label);
      if (!labelsByKey.has(key)) labelsByKey.set(key, label);
    }
    return [...labelsByKey.values()];
  }, [sessions]);
}

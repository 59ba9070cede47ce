import { useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { AccountScope } from './account-scope';
import { useAccountScope } from './auth-context';
import { type Resource, createResource } from './resource';
import { isAwaitingAnalysis } from './session-list';
import { useCatalog } from './use-catalog';
import { useSessions } from './use-sessions';

const ACTIVE_SYNC_INTERVAL_MS = 1500;
const IDLE_SYNC_INTERVAL_MS = 60_000;
const ACCOUNT_QUERY_KEY = ['account'];

function getSessionSyncOptions({ api, cache }: AccountScope): UseQueryOptions<null> {
  return {
    queryKey: ['session-changes'],
    async queryFn() {
      let hasMore = true;
      while (hasMore) {
        const changes = await api.getSessionChanges(cache.getSyncRevision() ?? 0);
        cache.applySessionChanges(changes);
        hasMore = changes.hasMore;
      }
      return null;
    },
    // A list that was synchronized in an earlier run is `ready`, even if it is empty.
    initialData: cache.getSyncRevision() === undefined ? undefined : null,
  };
}

/** The state of the session list as a whole. `refresh` never rejects. */
export function useSessionSync(): Resource<null> & { refresh: () => Promise<void> } {
  const queryClient = useQueryClient();
  const query = useQuery(getSessionSyncOptions(useAccountScope()));

  async function refresh(): Promise<void> {
    await Promise.all([query.refetch(), queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY })]);
  }

  return { ...createResource(query.data, query), refresh };
}

/** Keeps the cached account, catalog and sessions current. Mounted once while an account is signed in. */
export function useCacheSync(): void {
  const scope = useAccountScope();
  const queryClient = useQueryClient();
  const hasRunningAnalysis = useSessions().some(isAwaitingAnalysis);

  useCatalog();
  useQuery({
    ...getSessionSyncOptions(scope),
    refetchInterval: hasRunningAnalysis ? ACTIVE_SYNC_INTERVAL_MS : IDLE_SYNC_INTERVAL_MS,
    refetchIntervalInBackground: hasRunningAnalysis,
  });
  useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    async queryFn({ signal }) {
      const account = await scope.api.getAccount();
      // An aborted request was superseded by a newer one.
      if (!signal.aborted) scope.cache.saveAccount(account);
      return null;
    },
    initialData: null,
    refetchInterval: IDLE_SYNC_INTERVAL_MS,
  });

  // Queuing, failing or deleting a session changes the quota.
  useEffect(
    () =>
      scope.cache.sessions.subscribe(() => queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY })),
    [scope, queryClient],
  );
}

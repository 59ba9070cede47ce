import type { ReanalyzeBody, Session } from '@formcoach/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { getErrorMessage, isQuotaExhausted, useEntitlement, useSessionActions } from '../../data';
import { describeReanalysisCost } from './reanalysis-cost';

interface Reanalysis {
  start: (body: ReanalyzeBody) => void;
  isPending: boolean;
  costText: string;
  errorMessage: string | null;
}

/** Queues another analysis of `session`, or opens the paywall if the quota does not allow it. */
export function useReanalysis(session: Session, onQueued?: () => void): Reanalysis {
  const { reanalyzeSession } = useSessionActions();
  const entitlement = useEntitlement();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (body: ReanalyzeBody) => reanalyzeSession(session.id, body),
  });

  function handleError(cause: Error): void {
    if (isQuotaExhausted(cause)) router.navigate('/paywall');
  }

  return {
    // Callbacks given to `mutate` do not run after an unmount, so they never navigate from another screen.
    start: (body) => mutate(body, { onSuccess: onQueued, onError: handleError }),
    isPending,
    costText: describeReanalysisCost(session, entitlement),
    errorMessage: error && !isQuotaExhausted(error) ? getErrorMessage(error) : null,
  };
}

import { decodePoseTrack, type PoseTrack, type Report } from '@formcoach/contract';
import { useQuery } from '@tanstack/react-query';
import { useAccountScope } from './auth-context';
import { loadDocument } from './document-cache';
import { type Resource, createResource } from './resource';
import { useCachedSession, useSession } from './use-sessions';

/** `requestedVersion` defaults to the latest. The previous data stays `ready` while an edit refreshes it. */
export function useReport(sessionId: string, requestedVersion?: number): Resource<Report> {
  const { api, userId } = useAccountScope();
  const session = useSession(sessionId);
  const previousSession = useCachedSession(session.data?.previousSessionId);
  const version = requestedVersion ?? session.data?.analysisVersion ?? 0;
  // The report's `followUp` also depends on the previous set. Revisions increase across the whole account.
  const revision = Math.max(session.data?.revision ?? 0, previousSession?.revision ?? 0);

  const query = useQuery<Report>({
    queryKey: ['report', sessionId, version, revision],
    queryFn: () =>
      loadDocument({
        userId,
        sessionId,
        tableId: 'reports',
        version,
        revision,
        fetchDocument: () => api.getReport(sessionId, version),
      }),
    enabled: session.status === 'ready',
    placeholderData: (report) =>
      report?.sessionId === sessionId && report.version === version ? report : undefined,
  });
  return session.status === 'ready' ? createResource(query.data, query) : session;
}

/** `requestedVersion` defaults to the latest. */
export function usePoseTrack(sessionId: string, requestedVersion?: number): Resource<PoseTrack> {
  const { api, userId } = useAccountScope();
  const session = useSession(sessionId);
  const version = requestedVersion ?? session.data?.analysisVersion ?? 0;

  const query = useQuery({
    queryKey: ['pose-track', sessionId, version],
    async queryFn() {
      const encodedTrack = await loadDocument({
        userId,
        sessionId,
        tableId: 'poseTracks',
        version,
        // A version's track never changes.
        revision: 0,
        fetchDocument: () => api.getPoseTrack(sessionId, version),
      });
      return decodePoseTrack(encodedTrack);
    },
    enabled: session.status === 'ready',
    staleTime: Infinity,
  });
  return session.status === 'ready' ? createResource(query.data, query) : session;
}

import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { hasErrorCode } from '../api/errors';
import { useAccountScope } from './auth-context';
import { type Resource, toResource } from './resource';

/** Signed URLs last 15 minutes. Their age is used instead of `expiresAt`, since the device clock may be wrong. */
const RENEWAL_AGE_MS = 12 * 60_000;
const MIN_RENEWAL_INTERVAL_MS = 30_000;
/** Short enough that a URL is dropped from memory before it expires unobserved. */
const UNUSED_URL_LIFETIME_MS = 2 * 60_000;
const PROCESSING_POLL_INTERVAL_MS = 1000;

/** `renew` requests a new signature, for use after the media failed to load. */
export type MediaUrl = Resource<string> & { renew: () => void };

function useSignedUrlQuery(queryKey: QueryKey, createUrl: () => Promise<string>): UseQueryResult<string> {
  return useQuery({
    queryKey,
    queryFn: createUrl,
    retry: (_failureCount, error) => hasErrorCode(error, 'video_processing'),
    retryDelay: PROCESSING_POLL_INTERVAL_MS,
    staleTime: RENEWAL_AGE_MS,
    gcTime: UNUSED_URL_LIFETIME_MS,
    refetchInterval: ({ state }) =>
      Date.now() - state.dataUpdatedAt < RENEWAL_AGE_MS
        ? state.dataUpdatedAt + RENEWAL_AGE_MS - Date.now()
        : MIN_RENEWAL_INTERVAL_MS,
  });
}

export function usePlaybackUrl(sessionId: string): MediaUrl {
  const { api } = useAccountScope();
  const query = useSignedUrlQuery(['playback-url', sessionId], () => api.createPlaybackUrl(sessionId));
  return { ...toResource(query.data, query), renew: () => void query.refetch() };
}

/** URL of the frame at `timeMs` as a JPEG. All frames of a session share one signature. */
export function useFrameUrl(sessionId: string, timeMs: number): MediaUrl {
  const { api } = useAccountScope();
  const query = useSignedUrlQuery(['frame-url', sessionId], () => api.createFrameUrl(sessionId));
  const url = query.data && `${query.data}&ms=${Math.round(timeMs)}`;
  return { ...toResource(url, query), renew: () => void query.refetch() };
}

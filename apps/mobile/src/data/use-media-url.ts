import { type QueryKey, useQuery, useQueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '../api/errors';
import { useAccountScope } from './auth-context';
import { type Resource, createResource } from './resource';

/** Signed URLs last 15 minutes. Their age is used instead of `expiresAt`, since the device clock may be wrong. */
const RENEWAL_AGE_MS = 12 * 60_000;
const MIN_RENEWAL_INTERVAL_MS = 30_000;
/** Short enough that a URL is dropped from memory before it expires unobserved. */
const UNUSED_URL_LIFETIME_MS = 2 * 60_000;
const PROCESSING_POLL_INTERVAL_MS = 1000;

/** `renew` discards the URL and requests a new one, for use after the media failed to load. */
export type MediaUrl = Resource<string> & { renew: () => void };

function useSignedUrl(queryKey: QueryKey, createUrl: () => Promise<string>): MediaUrl {
  const queryClient = useQueryClient();
  const query = useQuery({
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
  return { ...createResource(query.data, query), renew: () => void queryClient.resetQueries({ queryKey }) };
}

export function usePlaybackUrl(sessionId: string): MediaUrl {
  const { api } = useAccountScope();
  return useSignedUrl(['playback-url', sessionId], () => api.createPlaybackUrl(sessionId));
}

/** URL of the frame at `timeMs` as a JPEG. All frames of a session share one signature. */
export function useFrameUrl(sessionId: string, timeMs: number): MediaUrl {
  const { api } = useAccountScope();
  const url = useSignedUrl(['frame-url', sessionId], () => api.createFrameUrl(sessionId));
  return url.status === 'ready' ? { ...url, data: `${url.data}&ms=${Math.round(timeMs)}` } : url;
}

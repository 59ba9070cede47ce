import { useState } from 'react';
import { useIsOnline, type Resource } from '../../data';
import type { MediaUrl } from '../../data/use-media-url';

interface MediaLoadState {
  loadState: Resource<null>;
  handleLoad: () => void;
  handleError: () => void;
}

/** Tracks the loading of a signed URL. Its first failure is retried with a new URL, as it may have expired. */
export function useMediaLoadState(url: MediaUrl): MediaLoadState {
  const isOnline = useIsOnline();
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const [failedUrl, setFailedUrl] = useState<string>();
  const [hasRetried, setHasRetried] = useState(false);

  function retry(): void {
    setHasRetried(true);
    setLoadedUrl(undefined);
    setFailedUrl(undefined);
    url.renew();
  }

  function getLoadState(): Resource<null> {
    if (url.status !== 'ready') return url;
    if (url.data === failedUrl) {
      return isOnline
        ? { status: 'error', message: 'Check your connection and try again.', retry }
        : { status: 'offline', retry };
    }
    return url.data === loadedUrl ? { status: 'ready', data: null } : { status: 'loading' };
  }

  return {
    loadState: getLoadState(),
    handleLoad: () => setLoadedUrl(url.data),
    handleError: hasRetried ? () => setFailedUrl(url.data) : retry,
  };
}

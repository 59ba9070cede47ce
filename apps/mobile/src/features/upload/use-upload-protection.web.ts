import { useEffect } from 'react';

/** While `isUploading`, holds a Web Lock, which stops the browser from freezing a background tab. */
export function useUploadProtection(isUploading: boolean): void {
  useEffect(() => {
    if (!isUploading) return;
    const controller = new AbortController();
    const released = new Promise((resolve) => controller.signal.addEventListener('abort', resolve));
    // `locks` is undefined on plain HTTP.
    void navigator.locks?.request('uploading', { mode: 'shared' }, () => released);
    return () => controller.abort();
  }, [isUploading]);
}

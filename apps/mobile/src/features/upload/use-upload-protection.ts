import { useEffect } from 'react';
import { Video } from 'react-native-compressor';

function logFailure(error: unknown): void {
  console.warn('Changing the background execution request failed.', error);
}

/** While `isUploading`, asks the OS to keep the app running for a short time after the user leaves it. */
export function useUploadProtection(isUploading: boolean): void {
  useEffect(() => {
    if (!isUploading) return;
    Video.activateBackgroundTask().catch(logFailure);
    return () => void Video.deactivateBackgroundTask().catch(logFailure);
  }, [isUploading]);
}

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { Video } from 'react-native-compressor';

const KEEP_AWAKE_TAG = 'upload';

function logFailure(error: unknown): void {
  console.warn('Changing the keep-awake or background execution request failed.', error);
}

/**
 * While `isUploading`, prevents the auto-lock, which would suspend the app, and asks the OS to keep the app
 * running for a short time after the user leaves it.
 */
export function useUploadProtection(isUploading: boolean): void {
  useEffect(() => {
    if (!isUploading) return;
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(logFailure);
    Video.activateBackgroundTask().catch(logFailure);
    return () => {
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(logFailure);
      Video.deactivateBackgroundTask().catch(logFailure);
    };
  }, [isUploading]);
}

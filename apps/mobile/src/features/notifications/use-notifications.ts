import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { isAwaitingAnalysis, isUploadingFromDevice, useSessions } from '../../data';
import { useAuthStore } from '../../data/auth-context';
import { useSnackbar } from '../../ui';
import { dismissSystemNotifications, useSystemNotifications } from './system-notifications';
import { useFinishedSetListener } from './use-finished-set-listener';

/** Announces a finished set: by a snackbar on another screen, and by a notification outside the app. */
export function useNotifications(): void {
  const pathname = usePathname();
  const showSnackbar = useSnackbar();
  useFinishedSetListener(({ url, message }) => {
    if (!pathname.startsWith(url))
      showSnackbar(message, { label: 'Open', onPress: () => router.navigate(url) });
  });

  // Permission is requested when its purpose is evident: while the user first waits for a report.
  const isWaitingForReport = useSessions().some(
    (session) => isUploadingFromDevice(session) || isAwaitingAnalysis(session),
  );
  // Android's prompt pauses the activity, which would stop a recording.
  const isCapturing = pathname.startsWith('/capture/');
  const [shouldAskPermission, setShouldAskPermission] = useState(false);
  if (isWaitingForReport && !isCapturing && !shouldAskPermission) setShouldAskPermission(true);
  useSystemNotifications(shouldAskPermission);

  // The next account on this device must not see this account's notifications.
  const { state: authState } = useAuthStore();
  useEffect(() => authState.subscribe(dismissSystemNotifications), [authState]);
}

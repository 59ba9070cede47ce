import { router } from 'expo-router';
import { useEffect } from 'react';
import { useFinishedSetListener } from './use-finished-set-listener';

/** False on plain HTTP, and in iOS Safari unless the app was added to the home screen. */
const IS_SUPPORTED = 'Notification' in window && 'serviceWorker' in navigator;

/** The service worker posts the route of a tapped notification. */
function openTappedRoute({ data }: MessageEvent<{ url: string }>): void {
  router.navigate(data.url);
}

/** Shows a browser notification when a set finishes while this tab is hidden. */
export function useSystemNotifications(shouldAskPermission: boolean): void {
  useEffect(() => {
    if (IS_SUPPORTED && shouldAskPermission) void Notification.requestPermission();
  }, [shouldAskPermission]);

  useEffect(() => {
    if (!IS_SUPPORTED) return;
    navigator.serviceWorker.addEventListener('message', openTappedRoute);
    return () => navigator.serviceWorker.removeEventListener('message', openTappedRoute);
  }, []);

  useFinishedSetListener(async ({ url, message }) => {
    if (!IS_SUPPORTED || !document.hidden || Notification.permission !== 'granted') return;
    const registration = await navigator.serviceWorker.ready;
    await registration.showNotification('Form Coach', { body: message, tag: url, data: { url } });
  });
}

export async function dismissSystemNotifications(): Promise<void> {
  if (!IS_SUPPORTED) return;
  const notifications = await (await navigator.serviceWorker.ready).getNotifications();
  notifications.forEach((notification) => notification.close());
}

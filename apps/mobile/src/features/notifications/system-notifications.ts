import { notificationDataSchema } from '@formcoach/contract';
import { useQuery } from '@tanstack/react-query';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useAccountScope } from '../../data/auth-context';

/** Equals `defaultChannel` in app.json. */
const ANDROID_CHANNEL_ID = 'default';

async function ensurePermission(shouldAsk: boolean): Promise<boolean> {
  // Android 13 and later show the permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Finished reports',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || !shouldAsk) return granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}

function usePushTokenRegistration(shouldAskPermission: boolean): void {
  const { api } = useAccountScope();
  const hasAsked = useRef(false);
  useQuery({
    queryKey: ['push-token', shouldAskPermission],
    async queryFn() {
      const shouldAsk = shouldAskPermission && !hasAsked.current;
      hasAsked.current ||= shouldAsk;
      if (!(await ensurePermission(shouldAsk))) return { isRegistered: false };
      const { data: pushToken } = await Notifications.getExpoPushTokenAsync();
      await api.savePushToken(pushToken);
      return { isRegistered: true };
    },
    // Until it succeeds, registration is repeated on foreground and on reconnect.
    staleTime: ({ state }) => (state.data?.isRegistered ? Infinity : 0),
  });
}

/** Also handles the tap that launched the app. */
function useNotificationTapNavigation(): void {
  const response = Notifications.useLastNotificationResponse();
  useEffect(() => {
    const { data } = notificationDataSchema.safeParse(response?.notification.request.content.data);
    if (!data) return;
    Notifications.clearLastNotificationResponse();
    router.navigate(`/sets/${data.sessionId}`);
  }, [response]);
}

/** Registers this device for push notifications, and opens the set that a tapped one names. */
export function useSystemNotifications(shouldAskPermission: boolean): void {
  usePushTokenRegistration(shouldAskPermission);
  useNotificationTapNavigation();
}

export function dismissSystemNotifications(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}

import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAuthState } from '../../data/auth-context';
import { DataProvider } from '../../data/data-provider';
import { AppThemeProvider, useAppFonts } from '../../ui';
import { AccountEffects } from './account-effects';

export function RootLayout(): ReactElement | null {
  const { status } = useAuthState();
  const isReady = useAppFonts() && status !== 'loading';
  const isSignedIn = status === 'signed_in';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <DataProvider>
        <AppThemeProvider>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(tabs)" options={{ orientation: 'portrait_up' }} />
              <Stack.Screen name="catalog" />
              <Stack.Screen name="capture/[exerciseId]" />
              <Stack.Screen name="sets/[id]/index" />
              <Stack.Screen name="sets/[id]/reps/[index]" options={{ gestureEnabled: false }} />
              <Stack.Screen name="sets/[id]/compare" options={{ gestureEnabled: false }} />
              <Stack.Screen name="sets/[id]/reanalyze" />
              <Stack.Screen name="sets/[id]/share" />
              <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="sign-in" />
            </Stack.Protected>
          </Stack>
          {isSignedIn && <AccountEffects />}
        </AppThemeProvider>
      </DataProvider>
    </GestureHandlerRootView>
  );
}

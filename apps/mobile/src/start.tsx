import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppRoot } from './app-root';
import { createAuthStore } from './data/auth-store';
import { observeDeviceState } from './data/device-state';
import { registerBackgroundWorker } from './platform/background-worker';
import { handlePlaybackInterruptions } from './platform/playback-interruptions';
import type { Services } from './services/services';

/** Starts the app. The OS also runs this without mounting the UI, to execute the background upload task. */
export function start(services: Services): void {
  // The root layout hides the splash screen once the fonts and the stored account have loaded.
  void preventAutoHideAsync();
  observeDeviceState();
  handlePlaybackInterruptions();
  const authStore = createAuthStore(services);
  registerBackgroundWorker(authStore).catch((error) => {
    console.warn('Registering the background worker failed.', error);
  });
  registerRootComponent(() => <AppRoot services={services} authStore={authStore} />);
}

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import { AuthStoreContext } from '../../src/data/auth-context';
import { createAuthStore } from '../../src/data/auth-store';
import { writeCredentials } from '../../src/data/credentials';
import { createServices } from '../../src/services/create-services';
import { ServicesContext } from '../../src/services/services-context';
import { API_URL, type FakeApi } from './fake-api';

// `renderRouter` enables fake timers, so this timeout is simulated time.
configure({ asyncUtilTimeout: 30_000 });

// A request that ends after its test schedules a real 5-minute cache timer, which must not keep Node running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

const authStores = [];
afterEach(() => Promise.all(authStores.splice(0).map(({ state }) => state.get().scope?.close())));

/** Renders the real routes with the production services. */
export async function renderApp(api: FakeApi, { initialUrl = '/', isSignedIn = true } = {}) {
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  if (isSignedIn) await writeCredentials({ userId: api.account.user.id, token: api.token });
  const services = createServices();
  const authStore = createAuthStore(services);
  authStores.push(authStore);
  await authStore.restored;

  function Providers({ children }) {
    return (
      <ServicesContext value={services}>
        <AuthStoreContext value={authStore}>{children}</AuthStoreContext>
      </ServicesContext>
    );
  }

  renderRouter(path.join(__dirname, '../../src/app'), { initialUrl, wrapper: Providers });
  return authStore;
}

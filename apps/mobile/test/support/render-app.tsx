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

/** Renders the real routes with the production services. */
export async function renderApp(api: FakeApi, { initialUrl = '/', isSignedIn = true } = {}) {
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  if (isSignedIn) await writeCredentials({ userId: api.account.user.id, token: api.token });
  const services = createServices();
  const authStore = createAuthStore(services);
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

import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { AuthStoreContext } from './data/auth-context';
import type { AuthStore } from './data/auth-store';
import type { Services } from './services/services';
import { ServicesContext } from './services/services-context';

const routes = require.context('./app');

export function AppRoot({ services, authStore }: { services: Services; authStore: AuthStore }): ReactElement {
  return (
    <ServicesContext value={services}>
      <AuthStoreContext value={authStore}>
        <ExpoRoot context={routes} />
      </AuthStoreContext>
    </ServicesContext>
  );
}

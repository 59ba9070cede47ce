import { createContext } from 'react';
import { useRequiredContext } from '../services/use-required-context';
import type { AccountScope } from './account-scope';
import type { AuthState, AuthStore } from './auth-store';
import { useObservable } from './observable';

export const AuthStoreContext = createContext<AuthStore | null>(null);
export const AccountScopeContext = createContext<AccountScope | null>(null);

export function useAuthStore(): AuthStore {
  return useRequiredContext(AuthStoreContext, 'AuthStoreContext');
}

export function useAuthState(): AuthState {
  return useObservable(useAuthStore().state);
}

export function useAccountScope(): AccountScope {
  return useRequiredContext(AccountScopeContext, 'AccountScopeContext');
}

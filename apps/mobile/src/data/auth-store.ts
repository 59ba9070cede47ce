import type { Account } from '@formcoach/contract';
import { onlineManager } from '@tanstack/react-query';
import { deleteUnsentSet, readUnsentSets } from '../features/upload/unsent-sets';
import { keyValueStorage } from '../platform/key-value-storage';
import type { Services, SignInPrompt } from '../services/services';
import { type AccountScope, openAccountScope } from './account-scope';
import { CACHE_KEY_PREFIX } from './cache-keys';
import {
  type Credentials,
  deleteCredentials,
  readCredentials,
  revokeScheduledTokens,
  scheduleRevocation,
  writeCredentials,
} from './credentials';
import { Observable } from './observable';

export type AuthState =
  | { status: 'loading'; scope?: undefined }
  | { status: 'signed_out'; isExpired: boolean; scope?: undefined }
  | { status: 'signed_in'; scope: AccountScope };

export interface AuthStore {
  state: Observable<AuthState>;
  /** Resolves when `state` has left `loading`. */
  restored: Promise<void>;
  signIn(showPrompt: SignInPrompt): Promise<void>;
  /** Works offline. Unsent sets stay on the device for the account's next sign-in. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function createAuthStore({ apiUrl, auth }: Pick<Services, 'apiUrl' | 'auth'>): AuthStore {
  const state = new Observable<AuthState>({ status: 'loading' });
  // A sign-in waits for this, so that the previous account's cleanup cannot delete its data.
  let cleanup = Promise.resolve();

  async function openScope(credentials: Credentials, account?: Account): Promise<void> {
    function onUnauthorized(): void {
      const { scope } = state.get();
      if (scope?.token === credentials.token) void closeScope(scope, { isExpired: true });
    }
    const scope = await openAccountScope({ apiUrl, credentials, account, onUnauthorized });
    state.set({ status: 'signed_in', scope });
  }

  async function deleteLocalData(scope: AccountScope): Promise<void> {
    await scope.close();
    // Another browser tab may have signed in since, and the stored data is then its own.
    const storedCredentials = await readCredentials();
    if (storedCredentials && storedCredentials.token !== scope.token) return;
    await deleteCredentials();
    await keyValueStorage.deleteByPrefix(CACHE_KEY_PREFIX);
  }

  function closeScope(scope: AccountScope, { isExpired }: { isExpired: boolean }): Promise<void> {
    cleanup = deleteLocalData(scope).catch((error) => console.warn('Deleting local data failed.', error));
    state.set({ status: 'signed_out', isExpired });
    return cleanup;
  }

  async function restoreAccount(): Promise<void> {
    try {
      const credentials = await readCredentials();
      if (credentials) return await openScope(credentials);
    } catch (error) {
      console.warn('Restoring the stored account failed.', error);
    }
    state.set({ status: 'signed_out', isExpired: false });
  }

  void revokeScheduledTokens(auth);
  onlineManager.subscribe((isOnline) => {
    if (isOnline) void revokeScheduledTokens(auth);
  });

  return {
    state,
    restored: restoreAccount(),

    async signIn(showPrompt) {
      const response = await auth.signIn(showPrompt);
      if (!response) return;
      await cleanup;
      const credentials = { userId: response.account.user.id, token: response.token };
      await writeCredentials(credentials);
      await openScope(credentials, response.account);
    },

    async signOut() {
      const { scope } = state.get();
      if (!scope) return;
      await scheduleRevocation(scope.token);
      await closeScope(scope, { isExpired: false });
      await revokeScheduledTokens(auth);
    },

    async deleteAccount() {
      const { scope } = state.get();
      if (!scope) return;
      await scope.api.deleteAccount();
      await closeScope(scope, { isExpired: false });
      await Promise.all((await readUnsentSets(scope.userId)).map(deleteUnsentSet));
    },
  };
}

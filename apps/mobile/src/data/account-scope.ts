import type { Account } from '@formcoach/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { ApiClient } from '../api/api-client';
import { createHttpClient } from '../api/http-client';
import { readUnsentSets } from '../features/upload/unsent-sets';
import { UploadQueue } from '../features/upload/upload-queue';
import { createUploadSteps } from '../features/upload/upload-steps';
import { AccountCache } from './account-cache';
import { getMainStoreKeyPrefix } from './cache-keys';
import type { Credentials } from './credentials';
import type { Observable } from './observable';
import { openPersistedStore } from './persisted-store';
import { observeSessionList, type SessionView } from './session-list';

/** Everything that belongs to the signed-in account. It lives from sign-in to sign-out, outside any screen. */
export interface AccountScope extends Credentials {
  api: ApiClient;
  cache: AccountCache;
  uploadQueue: UploadQueue;
  sessionList: Observable<SessionView[]>;
  close(): Promise<void>;
}

interface AccountScopeOptions {
  apiUrl: string;
  credentials: Credentials;
  /** From a sign-in response. Without it, the account comes from the cache or the server. */
  account?: Account;
  onUnauthorized: () => void;
}

/** Retries waiting uploads on reconnect, on foreground, and when quota becomes available. */
function subscribeToRetryTriggers(uploadQueue: UploadQueue, cache: AccountCache): (() => void)[] {
  const hasQuota = (): boolean => cache.account.get()?.account.entitlement.analysesRemaining !== 0;
  let hadQuota = hasQuota();
  return [
    onlineManager.subscribe((isOnline) => {
      if (isOnline) uploadQueue.resumeAll();
    }),
    focusManager.subscribe((isFocused) => {
      if (isFocused) uploadQueue.resumeAll();
    }),
    cache.account.subscribe(() => {
      const hasRegainedQuota = hasQuota() && !hadQuota;
      hadQuota = hasQuota();
      if (hasRegainedQuota) uploadQueue.resumeAll();
    }),
  ];
}

export async function openAccountScope(options: AccountScopeOptions): Promise<AccountScope> {
  const { apiUrl, credentials, account, onUnauthorized } = options;
  const api = new ApiClient(createHttpClient(apiUrl, { token: credentials.token, onUnauthorized }));
  const [mainStore, unsentSets] = await Promise.all([
    openPersistedStore(getMainStoreKeyPrefix(credentials.userId)),
    readUnsentSets(credentials.userId),
  ]);

  const cache = new AccountCache(credentials.userId, mainStore.store);
  if (account || !cache.account.get()) {
    cache.saveAccount(account ?? (await api.getAccount()));
    await mainStore.flush();
  }

  const uploadQueue = new UploadQueue({
    steps: createUploadSteps(api, cache),
    isQuotaUnlimited: () => cache.account.get()?.account.entitlement.analysesRemaining === null,
  });
  const unsubscribers = subscribeToRetryTriggers(uploadQueue, cache);
  uploadQueue.add(...unsentSets);

  return {
    ...credentials,
    api,
    cache,
    uploadQueue,
    sessionList: observeSessionList(cache.sessions, uploadQueue.uploads),
    async close() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      uploadQueue.stop();
      await mainStore.close();
    },
  };
}

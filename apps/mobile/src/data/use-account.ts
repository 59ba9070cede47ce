import type { Account, Entitlement, ExportFormat, UpdateAccountBody } from '@formcoach/contract';
import { useEffect, useMemo, useState } from 'react';
import { shareFile } from '../platform/share-file';
import type { CachedAccount } from './account-cache';
import { useAccountScope, useAuthStore } from './auth-context';
import { useObservable } from './observable';

const ENTITLEMENT_MAX_AGE_MS = 24 * 60 * 60 * 1000;
const ENTITLEMENT_AGE_CHECK_INTERVAL_MS = 60_000;
const EXPORT_MIME_TYPES: Record<ExportFormat, string> = { csv: 'text/csv', json: 'application/json' };

export interface AccountActions {
  updateAccount: (body: UpdateAccountBody) => Promise<void>;
  deleteAccount: () => Promise<void>;
  signOut: () => Promise<void>;
  /** Downloads all sets and reps, and opens the share sheet with the file. */
  exportSessions: (format: ExportFormat) => Promise<void>;
}

function useCachedAccount(): CachedAccount {
  const cachedAccount = useObservable(useAccountScope().cache.account);
  if (!cachedAccount) throw new Error('An open AccountScope must have a cached account.');
  return cachedAccount;
}

export function useAccount(): Account {
  return useCachedAccount().account;
}

/** Null once the server has not confirmed the entitlement for 24 hours. */
export function useEntitlement(): Entitlement | null {
  const { account, fetchedAtMs } = useCachedAccount();
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), ENTITLEMENT_AGE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs - fetchedAtMs <= ENTITLEMENT_MAX_AGE_MS ? account.entitlement : null;
}

export function useAccountActions(): AccountActions {
  const { api, cache } = useAccountScope();
  const { signOut, deleteAccount } = useAuthStore();
  return useMemo(
    () => ({
      signOut,
      deleteAccount,
      async updateAccount(body) {
        cache.saveAccount(await api.updateAccount(body));
      },
      async exportSessions(format) {
        const bytes = await api.downloadExport(format);
        await shareFile({
          fileName: `form-coach-sets.${format}`,
          mimeType: EXPORT_MIME_TYPES[format],
          bytes,
        });
      },
    }),
    [api, cache, signOut, deleteAccount],
  );
}

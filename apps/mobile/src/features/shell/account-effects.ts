import { isUploadingFromDevice, useSessions } from '../../data';
import { useOfflineStatePolling } from '../../data/device-state';
import { useUnfinishedPurchaseSync } from '../../data/use-billing';
import { useCacheSync } from '../../data/use-sync';
import { useNotifications } from '../notifications/use-notifications';
import { useUploadProtection } from '../upload/use-upload-protection';

/** Runs the work that continues on every screen while an account is signed in. */
export function AccountEffects(): null {
  useOfflineStatePolling();
  useCacheSync();
  useUnfinishedPurchaseSync();
  useNotifications();
  useUploadProtection(useSessions().some(isUploadingFromDevice));
  return null;
}

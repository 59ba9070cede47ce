import { useSessions } from '../../data';
import { useUnfinishedPurchaseSync } from '../../data/use-billing';
import { useCacheSync } from '../../data/use-sync';
import { useNotifications } from '../notifications/use-notifications';
import { useUploadProtection } from '../upload/use-upload-protection';

/** Runs the work that continues on every screen while an account is signed in. */
export function AccountEffects(): null {
  useCacheSync();
  useUnfinishedPurchaseSync();
  useNotifications();
  useUploadProtection(useSessions().some(({ isUnsent, status }) => isUnsent && status === 'uploading'));
  return null;
}

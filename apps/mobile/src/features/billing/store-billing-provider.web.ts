import { UserFacingError } from '../../api/errors';
import type { BillingProvider } from '../../services/services';

async function rejectWithoutStore(): Promise<never> {
  throw new UserFacingError(
    'Plans are sold in the iPhone and Android apps. Subscribe there, and your plan works here too.',
  );
}

/** A browser has no access to the App Store or Google Play. */
export const storeBillingProvider: BillingProvider = {
  getPlans: rejectWithoutStore,
  purchase: rejectWithoutStore,
  restore: rejectWithoutStore,
  completeUnfinishedPurchases: async () => 0,
};

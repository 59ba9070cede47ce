import {
  accountSchema,
  purchaseSchema,
  restoreBodySchema,
  storeSchema,
  type Store,
} from '@formcoach/contract';
import { getAccount } from '../accounts/account';
import type { Api } from '../http/api-type';
import { NO_BEARER_TOKEN } from '../http/schemas';
import { enforceRateLimit, type RateLimit } from '../rate-limits/rate-limit';
import type { Services } from '../services';
import { claimPurchase, handleStoreNotification, restorePurchases } from './purchases';

/** Keeps one account from using up the stores' API quotas. */
const VERIFICATION_LIMIT: RateLimit = { name: 'purchase-verification', maxCount: 60, windowSec: 3600 };

const NOTIFICATION_PATHS: Record<Store, string> = {
  app_store: '/api/billing/notifications/app-store',
  play_store: '/api/billing/notifications/play-store',
};

export function registerBillingRoutes(api: Api, services: Services): void {
  api.post(
    '/api/billing/purchases',
    { schema: { summary: 'Verify a purchase', body: purchaseSchema, response: { 200: accountSchema } } },
    async ({ user, body }) => {
      await enforceRateLimit(services, VERIFICATION_LIMIT, user.id);
      await claimPurchase(services, user.id, body);
      return getAccount(services, user);
    },
  );

  api.post(
    '/api/billing/restore',
    { schema: { summary: 'Restore purchases', body: restoreBodySchema, response: { 200: accountSchema } } },
    async ({ user, body }) => {
      await enforceRateLimit(services, VERIFICATION_LIMIT, user.id);
      await restorePurchases(services, user.id, body.purchases);
      return getAccount(services, user);
    },
  );

  for (const store of storeSchema.options) {
    api.post(
      NOTIFICATION_PATHS[store],
      { schema: { summary: 'Receive a notification signed by the store', security: NO_BEARER_TOKEN } },
      async ({ headers, body }, reply) => {
        await handleStoreNotification(services, store, { authorization: headers.authorization, body });
        return reply.code(204).send();
      },
    );
  }
}

import type { Purchase, Store } from '@formcoach/contract';
import type { Services } from '../services';
import { BillingError } from './billing-error';
import type { StoreNotificationRequest } from './store-gateway';
import { getStoreGateway, revokePurchase, syncSubscription } from './sync-subscription';

/** Verifies `purchase` with its store and makes `userId` its only holder. */
export async function claimPurchase(services: Services, userId: string, purchase: Purchase): Promise<void> {
  const { store, purchaseToken } = purchase;
  const id = await getStoreGateway(services, store).identifyPurchase(purchaseToken);
  const outcome = await syncSubscription(services, { store, id }, userId);
  if (outcome === 'pending') throw new BillingError('purchase_pending');
  if (outcome === 'unknown') throw new BillingError('purchase_invalid');
}

function isUnconfirmedPurchaseError(error: unknown): boolean {
  return error instanceof BillingError && ['purchase_invalid', 'purchase_pending'].includes(error.code);
}

/** Claims every purchase that the store confirms. A device also lists pending and long-expired ones. */
export async function restorePurchases(
  services: Services,
  userId: string,
  purchases: Purchase[],
): Promise<void> {
  const results = await Promise.allSettled(
    purchases.map((purchase) => claimPurchase(services, userId, purchase)),
  );
  for (const result of results) {
    if (result.status === 'fulfilled') continue;
    if (!isUnconfirmedPurchaseError(result.reason)) throw result.reason;
    services.logger.info({ err: result.reason, userId }, 'Restore skipped a purchase');
  }
}

/** A rejection produces an error response, after which the store sends the notification again. */
export async function handleStoreNotification(
  services: Services,
  store: Store,
  request: StoreNotificationRequest,
): Promise<void> {
  const notification = await getStoreGateway(services, store).readNotification(request);
  if (!notification) return;
  if (notification.refundedOrderId) await revokePurchase(services.database, notification.refundedOrderId);
  await syncSubscription(services, { store, id: notification.subscriptionId });
}

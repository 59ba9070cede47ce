import { PRODUCT_IDS, type PaidPlan } from '@formcoach/contract';
import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { compareDesc, min } from 'date-fns';
import { BillingError } from './billing-error';
import { readPlayNotification, type PlayNotificationOptions } from './play-notification';
import {
  findPlan,
  STORE_REQUEST_TIMEOUT_MS,
  type StoreGateway,
  type StoreSubscription,
} from './store-gateway';

/** Responses to a malformed token, a token of no purchase, and one that expired over 60 days ago. */
const UNKNOWN_TOKEN_STATUS_CODES = [400, 404, 410];

type PlayPurchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

interface PlayRequestError {
  status?: number;
  code?: string | number;
}

export interface PlayStoreOptions extends PlayNotificationOptions {
  rootUrl?: string;
}

/** Omits the original error, whose message can contain the purchase token. */
function createUnavailableError({ status, code }: PlayRequestError): BillingError {
  return new BillingError('store_unavailable', `Play request failed: status ${status}, code ${code}`);
}

function getAccessPeriod(
  { subscriptionState }: PlayPurchase,
  expiryTime: Date,
  now: Date,
): Pick<StoreSubscription, 'status' | 'periodEnd'> {
  const elapsedPeriodEnd = min([expiryTime, now]);
  switch (subscriptionState) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
      return { status: 'active', periodEnd: expiryTime };
    case 'SUBSCRIPTION_STATE_CANCELED':
      return { status: 'canceled', periodEnd: expiryTime };
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      // Play extends `expiryTime` through the grace period.
      return { status: 'past_due', periodEnd: expiryTime };
    case 'SUBSCRIPTION_STATE_ON_HOLD':
      return { status: 'past_due', periodEnd: elapsedPeriodEnd };
    default:
      return { status: 'canceled', periodEnd: elapsedPeriodEnd };
  }
}

function parseSubscription(purchase: PlayPurchase, now: Date): StoreSubscription | null {
  // Its `linkedPurchaseToken` names a subscription that remains in force.
  if (purchase.subscriptionState === 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED') return null;

  // A deferred plan change lists both plans. The one that has not started has no `expiryTime`.
  const [currentItem] = (purchase.lineItems ?? []).toSorted((a, b) =>
    compareDesc(a.expiryTime ?? 0, b.expiryTime ?? 0),
  );
  const plan = findPlan(currentItem?.productId);
  if (!plan || !currentItem?.expiryTime) return null;

  const resubscription = purchase.outOfAppPurchaseContext;
  const accountIds = purchase.externalAccountIdentifiers ?? resubscription?.expiredExternalAccountIdentifiers;
  return {
    plan,
    ...getAccessPeriod(purchase, new Date(currentItem.expiryTime), now),
    orderId: currentItem.latestSuccessfulOrderId ?? null,
    purchaserId: accountIds?.obfuscatedExternalAccountId ?? null,
    replacedSubscriptionId: purchase.linkedPurchaseToken ?? resubscription?.expiredPurchaseToken ?? null,
  };
}

export function createPlayStoreGateway(options: PlayStoreOptions): StoreGateway {
  const { packageName, authClient, rootUrl } = options;
  const { purchases } = androidpublisher({
    version: 'v3',
    auth: authClient,
    rootUrl,
    timeout: STORE_REQUEST_TIMEOUT_MS,
    // Every caller (the app, Pub/Sub, the periodic refresh) has its own retries.
    retry: false,
  });

  async function fetchPurchase(token: string): Promise<PlayPurchase | null> {
    try {
      return (await purchases.subscriptionsv2.get({ packageName, token })).data;
    } catch (error) {
      const requestError = error as PlayRequestError;
      if (UNKNOWN_TOKEN_STATUS_CODES.includes(requestError.status ?? 0)) return null;
      throw createUnavailableError(requestError);
    }
  }

  async function acknowledgePurchase(token: string, plan: PaidPlan): Promise<void> {
    try {
      await purchases.subscriptions.acknowledge({ packageName, subscriptionId: PRODUCT_IDS[plan], token });
    } catch (error) {
      throw createUnavailableError(error as PlayRequestError);
    }
  }

  return {
    identifyPurchase: async (purchaseToken) => purchaseToken,
    readNotification: (request) => readPlayNotification(request, options),

    async fetchSubscription(token, now) {
      const purchase = await fetchPurchase(token);
      if (purchase?.subscriptionState === 'SUBSCRIPTION_STATE_PENDING') return 'pending';
      const subscription = purchase && parseSubscription(purchase, now);
      if (!subscription) return 'unknown';

      const needsAcknowledgement =
        purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' && subscription.periodEnd > now;
      return needsAcknowledgement
        ? { ...subscription, acknowledge: () => acknowledgePurchase(token, subscription.plan) }
        : subscription;
    },
  };
}

import {
  paidPlanSchema,
  PRODUCT_IDS,
  type Entitlement,
  type PaidPlan,
  type Store,
} from '@formcoach/contract';

export const STORE_REQUEST_TIMEOUT_MS = 10_000;

/** A subscription's current state, as its store reports it. */
export interface StoreSubscription {
  plan: PaidPlan;
  status: Entitlement['status'];
  /** End of paid access, grace period included. Not in the future if the store withholds access. */
  periodEnd: Date;
  /** Id of the payment for the current period. */
  orderId: string | null;
  /** The user id that the app attached to the purchase. */
  purchaserId: string | null;
  /** The earlier subscription that this one replaces or resumes. */
  replacedSubscriptionId: string | null;
  /** Present while the store awaits confirmation that the plan was granted. */
  acknowledge?: () => Promise<void>;
}

export interface StoreNotification {
  subscriptionId: string;
  refundedOrderId?: string;
}

export interface StoreNotificationRequest {
  authorization: string | undefined;
  body: unknown;
}

/** A store's server API. Expected failures are `BillingError`s. */
export interface StoreGateway {
  /** Returns the id of the subscription that a device's `purchaseToken` belongs to. */
  identifyPurchase(purchaseToken: string): Promise<string>;
  /** Authenticates a notification. Returns null if it concerns no subscription of this app. */
  readNotification(request: StoreNotificationRequest): Promise<StoreNotification | null>;
  /** `pending`: the first payment is outstanding. `unknown`: the store has no such subscription to a plan. */
  fetchSubscription(subscriptionId: string, now: Date): Promise<StoreSubscription | 'pending' | 'unknown'>;
}

/** Gateways of the configured stores. */
export type Stores = Partial<Record<Store, StoreGateway>>;

export function findPlan(productId: string | null | undefined): PaidPlan | undefined {
  return paidPlanSchema.options.find((plan) => PRODUCT_IDS[plan] === productId);
}

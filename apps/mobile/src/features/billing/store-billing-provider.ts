import { paidPlanSchema, PRODUCT_IDS, type Purchase, type Store } from '@formcoach/contract';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { hasErrorCode, isServerUnavailable, UserFacingError } from '../../api/errors';
import type { BillingCustomer, BillingProvider, PurchaseOutcome } from '../../services/services';

const SKUS = Object.values(PRODUCT_IDS);

function getStore(): Store {
  return Platform.OS === 'ios' ? 'app_store' : 'play_store';
}

function canVerifyPurchases({ account }: BillingCustomer): boolean {
  return account.availableStores.includes(getStore());
}

/** Refuses before any payment if the server could not verify it. `initConnection` is idempotent. */
async function connectToStore(customer: BillingCustomer): Promise<void> {
  if (!canVerifyPurchases(customer)) throw new UserFacingError('Subscriptions aren’t on sale yet.');
  await Iap.initConnection();
}

async function fetchSubscriptions(): Promise<Iap.ProductSubscription[]> {
  const products: Iap.ProductOrSubscription[] = (await Iap.fetchProducts({ skus: SKUS, type: 'subs' })) ?? [];
  return products.filter((product) => product.type === 'subs');
}

/** Play lists the base plan as an offer whose id is the base plan's id. Other offers are promotions. */
function findBasePlanOffer(product: Iap.ProductSubscription | undefined): Iap.SubscriptionOffer | undefined {
  return product?.subscriptionOffers?.find(({ id, basePlanIdAndroid }) => id === basePlanIdAndroid);
}

function isPaidSubscription({ productId, purchaseState }: Iap.Purchase): boolean {
  return purchaseState === 'purchased' && SKUS.includes(productId);
}

function createPurchaseBody({ purchaseToken }: Iap.Purchase): Purchase {
  return { store: getStore(), purchaseToken: purchaseToken ?? '' };
}

/** On Android, finishing means acknowledging, which the server does. */
async function finishTransaction(purchase: Iap.Purchase): Promise<void> {
  if (Platform.OS === 'ios') await Iap.finishTransaction({ purchase, isConsumable: false });
}

/** The transaction is finished only after the server has verified it; until then the store keeps it. */
async function deliverPurchase(purchase: Iap.Purchase, { httpClient }: BillingCustomer): Promise<void> {
  try {
    await httpClient.post('/api/billing/purchases', createPurchaseBody(purchase));
  } catch (error) {
    // StoreKit can replay an unfinished transaction instead of making a new purchase.
    if (hasErrorCode(error, 'purchase_invalid')) await finishTransaction(purchase);
    if (!isServerUnavailable(error)) throw error;
    const message = 'Your payment went through. Your plan starts once the app reaches our server.';
    throw new UserFacingError(message, { cause: error });
  }
  await finishTransaction(purchase);
}

async function getUnfinishedPurchases(): Promise<Iap.Purchase[]> {
  if (Platform.OS === 'ios') return Iap.getPendingTransactionsIOS();
  const purchases = await Iap.getAvailablePurchases();
  return purchases.filter(
    (purchase) => 'isAcknowledgedAndroid' in purchase && !purchase.isAcknowledgedAndroid,
  );
}

/** Delivering a purchase moves it to the signed-in account, which only an explicit restore may do. */
function belongsToAnotherUser(purchase: Iap.Purchase, userId: string): boolean {
  const { appAccountToken, obfuscatedAccountIdAndroid } = purchase as Partial<
    Iap.PurchaseIOS & Iap.PurchaseAndroid
  >;
  const buyerId = appAccountToken || obfuscatedAccountIdAndroid || userId;
  return buyerId.toLowerCase() !== userId;
}

async function requestSubscription(sku: string, userId: string): Promise<Iap.Purchase[]> {
  const product = (await fetchSubscriptions()).find(({ id }) => id === sku);
  const offerToken = findBasePlanOffer(product)?.offerTokenAndroid;
  const result = await Iap.requestPurchase({
    type: 'subs',
    request: {
      apple: { sku, appAccountToken: userId },
      google: {
        skus: [sku],
        obfuscatedAccountId: userId,
        subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
      },
    },
  });
  return result ? [result].flat() : [];
}

function getOutcomeOfStoreError(error: unknown): PurchaseOutcome {
  switch ((error as Iap.ExpoPurchaseError).code) {
    case Iap.ErrorCode.UserCancelled:
      return 'canceled';
    case Iap.ErrorCode.DeferredPayment:
    case Iap.ErrorCode.Pending:
      return 'pending';
    case Iap.ErrorCode.AlreadyOwned:
      throw new UserFacingError('You already have this plan. Tap Restore to use it here.', { cause: error });
    default:
      throw new UserFacingError('The store couldn’t complete the purchase. Try again.', { cause: error });
  }
}

export const storeBillingProvider: BillingProvider = {
  async getPlans(customer) {
    await connectToStore(customer);
    const products = await fetchSubscriptions();
    const plans = paidPlanSchema.options.flatMap((plan) => {
      const product = products.find(({ id }) => id === PRODUCT_IDS[plan]);
      if (!product) return [];
      const { displayPrice, price } = findBasePlanOffer(product) ?? product;
      return { plan, displayPrice, price: price ?? 0 };
    });
    if (plans.length === 0) throw new UserFacingError('The store has no plans to show right now.');
    return plans;
  },

  async purchase(plan, customer) {
    await connectToStore(customer);
    let purchases: Iap.Purchase[];
    try {
      purchases = await requestSubscription(PRODUCT_IDS[plan], customer.account.user.id);
    } catch (error) {
      return getOutcomeOfStoreError(error);
    }
    const purchase = purchases.find(isPaidSubscription);
    if (!purchase) return purchases.length > 0 ? 'pending' : 'canceled';
    await deliverPurchase(purchase, customer);
    return 'purchased';
  },

  async restore(customer) {
    await connectToStore(customer);
    await Iap.restorePurchases();
    const purchases = (await Iap.getAvailablePurchases()).filter(isPaidSubscription);
    await customer.httpClient.post('/api/billing/restore', { purchases: purchases.map(createPurchaseBody) });
  },

  async completeUnfinishedPurchases(customer) {
    if (!canVerifyPurchases(customer)) return 0;
    await connectToStore(customer);
    const purchases = (await getUnfinishedPurchases()).filter(
      (purchase) => isPaidSubscription(purchase) && !belongsToAnotherUser(purchase, customer.account.user.id),
    );
    await Promise.all(purchases.map((purchase) => deliverPurchase(purchase, customer)));
    return purchases.length;
  },
};

import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { ApiError, ConnectionError } from '../src/api/errors';
import { storeBillingProvider as billing } from '../src/features/billing/store-billing-provider';
import { buildAccount } from './support/builders';

const IS_IOS = Platform.OS === 'ios';
const SKU = 'formcoach.monthly';
const PURCHASE = {
  productId: SKU,
  purchaseState: 'purchased',
  purchaseToken: 'store-token',
  ...(!IS_IOS && { isAcknowledgedAndroid: false }),
};
const EXPECTED_BODY = { store: IS_IOS ? 'app_store' : 'play_store', purchaseToken: 'store-token' };
const IOS_PRODUCT = { id: SKU, type: 'subs', displayPrice: '9,99 €', price: 9.99 };
const ANDROID_PRODUCT = {
  ...IOS_PRODUCT,
  displayPrice: 'Free',
  price: 0,
  subscriptionOffers: [
    {
      id: 'trial',
      basePlanIdAndroid: 'base',
      offerTokenAndroid: 'trial-offer',
      displayPrice: 'Free',
      price: 0,
    },
    {
      id: 'base',
      basePlanIdAndroid: 'base',
      offerTokenAndroid: 'base-offer',
      displayPrice: '9,99 €',
      price: 9.99,
    },
  ],
};

const customer = { account: buildAccount(), httpClient: { post: jest.fn() } };

beforeEach(() => {
  Iap.fetchProducts.mockResolvedValue([IS_IOS ? IOS_PRODUCT : ANDROID_PRODUCT]);
  Iap.requestPurchase.mockResolvedValue(IS_IOS ? PURCHASE : [PURCHASE]);
});

test('lists a plan at the store’s recurring price', async () => {
  expect(await billing.getPlans(customer)).toEqual([
    { plan: 'monthly', displayPrice: '9,99 €', price: 9.99 },
  ]);
});

test('ties a purchase to the account', async () => {
  await billing.purchase('monthly', customer);
  const userId = customer.account.user.id;
  expect(Iap.requestPurchase.mock.calls[0][0].request).toMatchObject(
    IS_IOS
      ? { apple: { sku: SKU, appAccountToken: userId } }
      : {
          google: {
            obfuscatedAccountId: userId,
            subscriptionOffers: [{ sku: SKU, offerToken: 'base-offer' }],
          },
        },
  );
});

test('sends a purchase to the server for verification', async () => {
  expect(await billing.purchase('monthly', customer)).toBe('purchased');
  expect(customer.httpClient.post).toHaveBeenCalledWith('/api/billing/purchases', EXPECTED_BODY);
  expect(Iap.finishTransaction).toHaveBeenCalledTimes(IS_IOS ? 1 : 0);
});

test('leaves the transaction unfinished if verification fails', async () => {
  customer.httpClient.post.mockRejectedValueOnce(new Error('Network Error'));
  await expect(billing.purchase('monthly', customer)).rejects.toThrow();
  expect(Iap.finishTransaction).not.toHaveBeenCalled();
});

test('says that the payment went through if the server is unreachable', async () => {
  customer.httpClient.post.mockRejectedValueOnce(new ConnectionError());
  await expect(billing.purchase('monthly', customer)).rejects.toThrow('Your payment went through');
});

test('finishes an invalid transaction, so that StoreKit stops replaying it', async () => {
  customer.httpClient.post.mockRejectedValueOnce(new ApiError(422, 'purchase_invalid'));
  await expect(billing.purchase('monthly', customer)).rejects.toThrow(ApiError);
  expect(Iap.finishTransaction).toHaveBeenCalledTimes(IS_IOS ? 1 : 0);
});

test.each([
  [Iap.ErrorCode.UserCancelled, 'canceled'],
  [Iap.ErrorCode.DeferredPayment, 'pending'],
])('maps the store error %s to the outcome %s', async (code, expectedOutcome) => {
  Iap.requestPurchase.mockRejectedValueOnce({ code });
  expect(await billing.purchase('monthly', customer)).toBe(expectedOutcome);
});

test('does not send an unpaid purchase to the server', async () => {
  Iap.requestPurchase.mockResolvedValueOnce([{ ...PURCHASE, purchaseState: 'pending' }]);
  expect(await billing.purchase('monthly', customer)).toBe('pending');
  expect(customer.httpClient.post).not.toHaveBeenCalled();
});

test('takes no payment that the server could not verify', async () => {
  const account = { ...customer.account, availableStores: [] };
  await expect(billing.purchase('monthly', { ...customer, account })).rejects.toThrow('aren’t on sale');
  expect(Iap.requestPurchase).not.toHaveBeenCalled();
});

test('restores the store account’s active purchases', async () => {
  Iap.getAvailablePurchases.mockResolvedValueOnce([PURCHASE]);
  await billing.restore(customer);
  expect(customer.httpClient.post).toHaveBeenCalledWith('/api/billing/restore', {
    purchases: [EXPECTED_BODY],
  });
});

test('delivers a purchase that was interrupted after payment', async () => {
  (IS_IOS ? Iap.getPendingTransactionsIOS : Iap.getAvailablePurchases).mockResolvedValueOnce([PURCHASE]);
  expect(await billing.completeUnfinishedPurchases(customer)).toBe(1);
  expect(customer.httpClient.post).toHaveBeenCalledWith('/api/billing/purchases', EXPECTED_BODY);
});

test('does not move another account’s unfinished purchase or renewal to this account', async () => {
  const ownerField = IS_IOS ? 'appAccountToken' : 'obfuscatedAccountIdAndroid';
  const purchase = { ...PURCHASE, [ownerField]: buildAccount().user.id };
  (IS_IOS ? Iap.getPendingTransactionsIOS : Iap.getAvailablePurchases).mockResolvedValueOnce([purchase]);
  expect(await billing.completeUnfinishedPurchases(customer)).toBe(0);
});

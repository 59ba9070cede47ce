import { PRODUCT_IDS } from '@formcoach/contract';
import { generateKeyPairSync } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { expectError } from '../../test/expect-error';
import {
  getEntitlement,
  getPlan,
  getTimeAfterDays,
  postPurchase,
  postRestore,
} from '../../test/stores/billing-requests';
import { getExpiryAfterDays, setUpPlayTestServer } from '../../test/stores/play-test-server';

const {
  server,
  playStore,
  createSubscription,
  createSubscriber,
  postPush,
  updateAndNotify,
  refundFirstOrder,
} = await setUpPlayTestServer();

describe('purchase', () => {
  test.each(['monthly', 'yearly'])('grants the %s plan until the period ends', async (plan) => {
    const subscription = createSubscription({ lineItem: { productId: PRODUCT_IDS[plan] } });
    expect((await postPurchase(await server.createUser(), subscription)).body.entitlement).toMatchObject({
      plan,
      status: 'active',
      store: 'play_store',
      periodEnd: getTimeAfterDays(30).toISOString(),
      analysesRemaining: null,
    });
  });

  test('is acknowledged', async () => {
    const { subscription } = await createSubscriber();
    expect(subscription.isAcknowledged()).toBe(true);
  });

  test('is neither granted nor acknowledged while its payment is pending', async () => {
    const user = await server.createUser();
    const subscription = createSubscription({ subscriptionState: 'SUBSCRIPTION_STATE_PENDING' });
    expectError(await postPurchase(user, subscription), 409, 'purchase_pending');
    expect(await getPlan(user)).toBe('free');
    expect(subscription.isAcknowledged()).toBe(false);
  });

  test('is rejected if Play does not know its token', async () => {
    const user = await server.createUser();
    const response = await user.post('/api/billing/purchases', {
      store: 'play_store',
      purchaseToken: 'unknown',
    });
    expectError(response, 422, 'purchase_invalid');
  });

  test('of another product is rejected', async () => {
    const subscription = createSubscription({ lineItem: { productId: 'formcoach.other' } });
    expectError(await postPurchase(await server.createUser(), subscription), 422, 'purchase_invalid');
  });

  test('logs a store outage without the token', async () => {
    const subscription = createSubscription();
    subscription.fetchStatusCode = 500;
    expectError(await postPurchase(await server.createUser(), subscription), 503, 'store_unavailable');
    expect(server.logLines.join()).toContain('status 500');
    expect(server.logLines.join()).not.toContain(subscription.purchaseToken);
  });
});

describe('subscription state', () => {
  test.each([
    ['CANCELED', { plan: 'monthly', status: 'canceled' }],
    ['IN_GRACE_PERIOD', { plan: 'monthly', status: 'past_due' }],
    ['ON_HOLD', { plan: 'free' }],
    ['PAUSED', { plan: 'free' }],
    ['EXPIRED', { plan: 'free' }],
  ])('%s gives %j', async (state, expectedEntitlement) => {
    const { user, subscription } = await createSubscriber();
    await updateAndNotify(subscription, { subscriptionState: `SUBSCRIPTION_STATE_${state}` });
    expect(await getEntitlement(user)).toMatchObject(expectedEntitlement);
  });

  test('a payment that completes outside the app grants the plan to the purchaser', async () => {
    const user = await server.createUser();
    await updateAndNotify(
      createSubscription({ externalAccountIdentifiers: { obfuscatedExternalAccountId: user.userId } }),
    );
    expect(await getPlan(user)).toBe('monthly');
  });

  test('a purchase without a holder is not acknowledged, so Play refunds it', async () => {
    const subscription = createSubscription({
      externalAccountIdentifiers: { obfuscatedExternalAccountId: 'not-a-uuid' },
    });
    await updateAndNotify(subscription);
    expect(subscription.isAcknowledged()).toBe(false);
  });
});

describe('linked token', () => {
  test('passes its holder to the new token', async () => {
    const { user, subscription } = await createSubscriber();
    const linkedPurchaseToken = subscription.purchaseToken;
    await updateAndNotify(
      createSubscription({ linkedPurchaseToken, lineItem: { productId: PRODUCT_IDS.yearly } }),
    );
    expect(await getPlan(user)).toBe('yearly');
  });

  test('gives no access once another account holds the new token', async () => {
    const { user, subscription } = await createSubscriber();
    await postPurchase(
      await server.createUser(),
      createSubscription({ linkedPurchaseToken: subscription.purchaseToken }),
    );
    expect((await postRestore(user, subscription)).body.entitlement.plan).toBe('free');
  });

  test.each(['PENDING', 'PENDING_PURCHASE_CANCELED'])('stays valid if the new token is %s', async (state) => {
    const { user, subscription } = await createSubscriber();
    const linkedPurchaseToken = subscription.purchaseToken;
    await updateAndNotify(
      createSubscription({ linkedPurchaseToken, subscriptionState: `SUBSCRIPTION_STATE_${state}` }),
    );
    expect(await getPlan(user)).toBe('monthly');
  });

  test('keeps its plan until a deferred change starts', async () => {
    const { user, subscription } = await createSubscriber();
    const lineItems = [
      { productId: PRODUCT_IDS.yearly },
      { productId: PRODUCT_IDS.monthly, ...getExpiryAfterDays(30) },
    ];
    await updateAndNotify(createSubscription({ linkedPurchaseToken: subscription.purchaseToken, lineItems }));
    expect(await getPlan(user)).toBe('monthly');
  });

  test('of a resubscription in the Play Store app passes on its holder', async () => {
    const { user, subscription } = await createSubscriber();
    await updateAndNotify(subscription, { subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' });
    await updateAndNotify(
      createSubscription({ outOfAppPurchaseContext: { expiredPurchaseToken: subscription.purchaseToken } }),
    );
    expect(await getPlan(user)).toBe('monthly');
  });
});

describe('voided purchase', () => {
  test('ends access although Play reports the subscription as active', async () => {
    const { user, subscription } = await createSubscriber();
    await refundFirstOrder(subscription);
    expect(await getPlan(user)).toBe('free');
  });

  test('cannot be restored by a new account', async () => {
    const { user, subscription } = await createSubscriber();
    await refundFirstOrder(subscription);
    await user.delete('/api/account');
    expect((await postRestore(await server.createUser(), subscription)).body.entitlement.plan).toBe('free');
  });

  test('does not affect a later paid period', async () => {
    const { user, subscription } = await createSubscriber();
    await updateAndNotify(subscription, {
      lineItem: { latestSuccessfulOrderId: `${subscription.firstOrderId}..0` },
    });
    await refundFirstOrder(subscription);
    expect(await getPlan(user)).toBe('monthly');
  });
});

describe('push request', () => {
  const testNotificationBody = playStore.buildPushBody({ testNotification: { version: '1.0' } });

  test('with a test notification is accepted', async () => {
    expect((await postPush(testNotificationBody)).status).toBe(204);
  });

  test.each([
    { aud: 'other-audience' },
    { email: 'other@example.com' },
    { email_verified: false },
    { iss: 'https://issuer.example.com' },
    { exp: 1 },
  ])('is rejected with the claim %j', async (claims) => {
    expectError(
      await postPush(testNotificationBody, playStore.signIdToken(claims)),
      401,
      'notification_unauthenticated',
    );
  });

  test('is rejected if another key signed its token', async () => {
    const idToken = playStore.signIdToken({}, generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey);
    expectError(await postPush(testNotificationBody, idToken), 401, 'notification_unauthenticated');
  });

  test('is rejected without a token', async () => {
    expectError(await postPush(testNotificationBody, ''), 401, 'notification_unauthenticated');
  });

  test('is rejected if its data is not JSON', async () => {
    expectError(await postPush({ message: { data: btoa('text') } }), 400, 'notification_malformed');
  });

  test('for another package is ignored', async () => {
    const { user, subscription } = await createSubscriber();
    const voidedPurchaseNotification = {
      purchaseToken: subscription.purchaseToken,
      orderId: subscription.firstOrderId,
    };
    await postPush(playStore.buildPushBody({ packageName: 'com.example.other', voidedPurchaseNotification }));
    expect(await getPlan(user)).toBe('monthly');
  });
});

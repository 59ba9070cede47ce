import { AutoRenewStatus, Status } from '@apple/app-store-server-library';
import { PRODUCT_IDS } from '@formcoach/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { expectError } from '../../test/expect-error';
import {
  getEntitlement,
  getPlan,
  getTimeAfterDays,
  postPurchase,
  postRestore,
} from '../../test/stores/billing-requests';
import { createCertificateChain } from '../../test/stores/certificate-chain';
import { startFakeAppStore } from '../../test/stores/fake-app-store';
import { setUpTestServer } from '../../test/test-server';

const PERIOD_END = getTimeAfterDays(30);
const REFUNDED_STATE = {
  status: Status.REVOKED,
  transaction: { revocationDate: getTimeAfterDays(0).getTime() },
};

const appStore = await startFakeAppStore();
const untrustedChain = createCertificateChain();
const server = await setUpTestServer({}, { stores: { app_store: appStore.gateway } });
afterAll(() => appStore.close());

function createSubscription(transaction = {}) {
  return appStore.createSubscription({ transaction: { expiresDate: PERIOD_END.getTime(), ...transaction } });
}

async function createSubscriber(transaction = {}) {
  const user = await server.createUser();
  const subscription = createSubscription({ appAccountToken: user.userId, ...transaction });
  expect((await postPurchase(user, subscription)).status).toBe(200);
  return { user, subscription };
}

function postNotification(notification, signPayload = appStore.signPayload) {
  return server.anonymous.post('/api/billing/notifications/app-store', {
    signedPayload: signPayload(notification),
  });
}

async function updateAndNotify(subscription, notificationType, state = {}) {
  subscription.update(state);
  expect((await postNotification(subscription.buildNotification(notificationType))).status).toBe(204);
}

describe('purchase', () => {
  test.each(['monthly', 'yearly'])('grants the %s plan until the period ends', async (plan) => {
    const response = await postPurchase(
      await server.createUser(),
      createSubscription({ productId: PRODUCT_IDS[plan] }),
    );
    expect(response.body.entitlement).toMatchObject({
      plan,
      status: 'active',
      store: 'app_store',
      periodEnd: PERIOD_END.toISOString(),
      analysesRemaining: null,
    });
  });

  test('is accepted from the sandbox', async () => {
    const { user } = await createSubscriber({ environment: 'Sandbox' });
    expect(await getPlan(user)).toBe('monthly');
  });

  test.each([
    ['purchase', postPurchase],
    ['restore', postRestore],
  ])('a %s that fails verification logs the reason', async (_, postRequest) => {
    await postRequest(await server.createUser(), createSubscription({ bundleId: 'com.example.other' }));
    expect(server.logLines.join()).toContain('INVALID_APP_IDENTIFIER');
  });

  test.each([
    { environment: 'Xcode' },
    { environment: 'LocalTesting' },
    { bundleId: 'com.example.other' },
    { productId: 'formcoach.other' },
  ])('is rejected with %j', async (transaction) => {
    const response = await postPurchase(await server.createUser(), createSubscription(transaction));
    expectError(response, 422, 'purchase_invalid');
  });

  test.each([
    ['is not a JWS', () => 'not-a-jws'],
    ['has an untrusted root', (transaction) => untrustedChain.signPayload(transaction)],
    ['has no signature', (transaction) => appStore.signPayload(transaction).replace(/[^.]+$/, '')],
  ])('is rejected if its token %s', async (_name, createToken) => {
    const user = await server.createUser();
    const purchaseToken = createToken(createSubscription().transaction);
    expectError(
      await user.post('/api/billing/purchases', { store: 'app_store', purchaseToken }),
      422,
      'purchase_invalid',
    );
  });

  test('grants nothing for a token that was signed before a refund', async () => {
    const user = await server.createUser();
    const subscription = createSubscription();
    const purchase = subscription.getPurchase();
    subscription.update(REFUNDED_STATE);
    expect((await user.post('/api/billing/purchases', purchase)).body.entitlement.plan).toBe('free');
  });

  test('reports a store outage', async () => {
    const subscription = createSubscription();
    subscription.isUnavailable = true;
    expectError(await postPurchase(await server.createUser(), subscription), 503, 'store_unavailable');
  });
});

describe('notification', () => {
  test('grants the plan to the purchaser if the app never posted the purchase', async () => {
    const user = await server.createUser();
    await updateAndNotify(createSubscription({ appAccountToken: user.userId }), 'SUBSCRIBED');
    expect(await getPlan(user)).toBe('monthly');
  });

  test.each(['Production', 'Sandbox'])('of a renewal in %s extends the period', async (environment) => {
    const { user, subscription } = await createSubscriber({ environment });
    await updateAndNotify(subscription, 'DID_RENEW', {
      transaction: { expiresDate: getTimeAfterDays(60).getTime() },
    });
    expect((await getEntitlement(user)).periodEnd).toBe(getTimeAfterDays(60).toISOString());
  });

  test('of an upgrade changes the plan', async () => {
    const { user, subscription } = await createSubscriber();
    await updateAndNotify(subscription, 'DID_CHANGE_RENEWAL_PREF', {
      transaction: { productId: PRODUCT_IDS.yearly },
    });
    expect(await getPlan(user)).toBe('yearly');
  });

  test('of a cancellation keeps access until the period ends', async () => {
    const { user, subscription } = await createSubscriber();
    await updateAndNotify(subscription, 'DID_CHANGE_RENEWAL_STATUS', {
      renewalInfo: { autoRenewStatus: AutoRenewStatus.OFF },
    });
    expect(await getEntitlement(user)).toMatchObject({ plan: 'monthly', status: 'canceled' });
    server.clock.advanceTime({ days: 30 });
    expect(await getPlan(user)).toBe('free');
  });

  test('of a grace period keeps access until that period ends', async () => {
    const { user, subscription } = await createSubscriber();
    server.clock.advanceTime({ days: 30 });
    await updateAndNotify(subscription, 'DID_FAIL_TO_RENEW', {
      status: Status.BILLING_GRACE_PERIOD,
      renewalInfo: { gracePeriodExpiresDate: getTimeAfterDays(46).getTime() },
    });
    expect(await getEntitlement(user)).toMatchObject({ plan: 'monthly', status: 'past_due' });
    server.clock.advanceTime({ days: 16 });
    expect(await getPlan(user)).toBe('free');
  });

  test.each([
    ['DID_FAIL_TO_RENEW', { status: Status.BILLING_RETRY }],
    ['EXPIRED', { status: Status.EXPIRED }],
    ['REFUND', REFUNDED_STATE],
  ])('%s without a grace period ends access', async (notificationType, state) => {
    const { user, subscription } = await createSubscriber();
    await updateAndNotify(subscription, notificationType, state);
    expect(await getPlan(user)).toBe('free');
  });

  test('of a reversed refund restores access', async () => {
    const { user, subscription } = await createSubscriber();
    await updateAndNotify(subscription, 'REFUND', REFUNDED_STATE);
    await updateAndNotify(subscription, 'REFUND_REVERSED', {
      status: Status.ACTIVE,
      transaction: { revocationDate: undefined },
    });
    expect(await getPlan(user)).toBe('monthly');
  });

  test('that is repeated after a later one has no effect', async () => {
    const { user, subscription } = await createSubscriber();
    const earlierNotification = subscription.buildNotification('SUBSCRIBED');
    await postNotification(earlierNotification);
    await updateAndNotify(subscription, 'REFUND', REFUNDED_STATE);
    expect((await postNotification(earlierNotification)).status).toBe(204);
    expect(await getPlan(user)).toBe('free');
  });

  test('does not return a restored subscription to its purchaser', async () => {
    const { user: purchaser, subscription } = await createSubscriber();
    const holder = await server.createUser();
    await postRestore(holder, subscription);
    await updateAndNotify(subscription, 'DID_RENEW');
    expect([await getPlan(purchaser), await getPlan(holder)]).toEqual(['free', 'monthly']);
  });

  test('for a deleted account is accepted and stores nothing', async () => {
    const { user, subscription } = await createSubscriber();
    await user.delete('/api/account');
    await updateAndNotify(subscription, 'DID_RENEW');
    expect(await server.queryRows('select id from subscriptions')).toEqual([]);
  });

  test('without a transaction is accepted', async () => {
    const notification = createSubscription().buildNotification('TEST');
    delete notification.data.signedTransactionInfo;
    expect((await postNotification(notification)).status).toBe(204);
  });

  test('with an untrusted root is rejected', async () => {
    const notification = createSubscription().buildNotification('SUBSCRIBED');
    expectError(
      await postNotification(notification, untrustedChain.signPayload),
      401,
      'notification_unauthenticated',
    );
  });

  test('for another app is rejected', async () => {
    const notification = createSubscription().buildNotification('SUBSCRIBED');
    notification.data.appAppleId += 1;
    expectError(await postNotification(notification), 401, 'notification_unauthenticated');
  });

  test('fails during a store outage, so that the store repeats it', async () => {
    const subscription = createSubscription();
    subscription.isUnavailable = true;
    expectError(
      await postNotification(subscription.buildNotification('DID_RENEW')),
      503,
      'store_unavailable',
    );
  });
});

import { PRODUCT_IDS } from '@formcoach/contract';
import { describe, expect, test, vi } from 'vitest';
import { expectError } from '../../test/expect-error';
import { getPlan, postPurchase, postRestore } from '../../test/stores/billing-requests';
import { getExpiryAfterDays, setUpPlayTestServer } from '../../test/stores/play-test-server';
import { waitUntil } from '../../test/wait-until';
import { refreshDueSubscriptions } from './refresh-subscriptions';

const { server, createSubscription, createSubscriber, updateAndNotify } = await setUpPlayTestServer();

describe('a store that is not configured', () => {
  const purchase = { store: 'app_store', purchaseToken: 'token' };

  test('is not listed in the account', async () => {
    const user = await server.createUser();
    expect((await user.get('/api/account')).body.availableStores).toEqual(['play_store']);
  });

  test.each([
    ['purchases', purchase],
    ['restore', { purchases: [purchase] }],
    ['notifications/app-store', { signedPayload: 'token' }],
  ])('makes /api/billing/%s say so and grant nothing', async (route, body) => {
    const user = await server.createUser();
    expectError(await user.post(`/api/billing/${route}`, body), 501, 'store_not_configured');
    expect(await getPlan(user)).toBe('free');
  });
});

describe('restore', () => {
  test('moves a subscription to the restoring account', async () => {
    const { user: purchaser, subscription } = await createSubscriber();
    const otherUser = await server.createUser();
    await postRestore(otherUser, subscription);
    expect([await getPlan(purchaser), await getPlan(otherUser)]).toEqual(['free', 'monthly']);
  });

  test('by several accounts at once leaves one holder', async () => {
    const subscription = createSubscription();
    const users = await Promise.all(Array.from({ length: 8 }, () => server.createUser()));
    await Promise.all(users.map((user) => postRestore(user, subscription)));
    const plans = await Promise.all(users.map(getPlan));
    expect(plans.filter((plan) => plan !== 'free')).toEqual(['monthly']);
  });

  test('recovers the subscription of a deleted account', async () => {
    const { user, subscription } = await createSubscriber();
    await user.delete('/api/account');
    expect((await postRestore(await server.createUser(), subscription)).body.entitlement.plan).toBe(
      'monthly',
    );
  });

  test('skips a purchase that the store no longer knows', async () => {
    const expiredSubscription = createSubscription();
    expiredSubscription.fetchStatusCode = 410;
    const response = await postRestore(await server.createUser(), expiredSubscription, createSubscription());
    expect(response.body.entitlement.plan).toBe('monthly');
  });

  test('reports a store outage', async () => {
    const subscription = createSubscription();
    subscription.fetchStatusCode = 503;
    expectError(await postRestore(await server.createUser(), subscription), 503, 'store_unavailable');
  });

  test('of two subscriptions gives the one that lasts longer', async () => {
    const yearlySubscription = createSubscription({
      lineItem: { productId: PRODUCT_IDS.yearly, ...getExpiryAfterDays(365) },
    });
    const response = await postRestore(await server.createUser(), createSubscription(), yearlySubscription);
    expect(response.body.entitlement.plan).toBe('yearly');
  });
});

test('a delayed store response does not replace a later state', async () => {
  const { user, subscription } = await createSubscriber();
  let releaseResponse;
  subscription.beforeResponse = vi
    .fn()
    .mockImplementationOnce(() => new Promise((resolve) => (releaseResponse = resolve)));
  const delayedNotification = updateAndNotify(subscription);
  await waitUntil(() => releaseResponse);

  server.clock.advanceTime({ seconds: 1 });
  await updateAndNotify(subscription, { subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' });
  releaseResponse();
  await delayedNotification;
  expect(await getPlan(user)).toBe('free');
});

describe('periodic refresh', () => {
  test('finds a renewal whose notification was lost', async () => {
    const { user, subscription } = await createSubscriber();
    await refreshDueSubscriptions(server.services);
    subscription.update({ lineItem: getExpiryAfterDays(60) });
    server.clock.advanceTime({ days: 30 });
    await refreshDueSubscriptions(server.services);
    expect(await getPlan(user)).toBe('monthly');
  });

  test('repeats a failed acknowledgement', async () => {
    const subscription = createSubscription();
    subscription.acknowledgeStatusCode = 500;
    expect((await postPurchase(await server.createUser(), subscription)).body.entitlement.plan).toBe(
      'monthly',
    );
    subscription.acknowledgeStatusCode = 204;
    await refreshDueSubscriptions(server.services);
    expect(subscription.isAcknowledged()).toBe(true);
  });

  test('is retried an hour after a store outage', async () => {
    const { user, subscription } = await createSubscriber();
    subscription.update({ lineItem: getExpiryAfterDays(60) });
    server.clock.advanceTime({ days: 30 });
    subscription.fetchStatusCode = 503;
    await refreshDueSubscriptions(server.services);

    subscription.fetchStatusCode = 200;
    server.clock.advanceTime({ hours: 1 });
    await refreshDueSubscriptions(server.services);
    expect(await getPlan(user)).toBe('monthly');
  });

  test('does not query the store for an ended subscription', async () => {
    const { subscription } = await createSubscriber();
    await updateAndNotify(subscription, { subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' });
    subscription.beforeResponse = vi.fn();
    server.clock.advanceTime({ days: 30 });
    await refreshDueSubscriptions(server.services);
    expect(subscription.beforeResponse).not.toHaveBeenCalled();
  });
});

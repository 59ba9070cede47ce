import { afterAll, expect } from 'vitest';
import { setUpTestServer } from '../test-server';
import { getTimeAfterDays, postPurchase } from './billing-requests';
import { startFakePlayStore } from './fake-play-store';

export function getExpiryAfterDays(dayCount: number) {
  return { expiryTime: getTimeAfterDays(dayCount).toISOString() };
}

/** Starts a test server whose only store is the fake Play. A new subscription lasts 30 days. */
export async function setUpPlayTestServer() {
  const playStore = await startFakePlayStore();
  const server = await setUpTestServer({}, { stores: { play_store: playStore.gateway } });
  afterAll(() => playStore.close());

  function createSubscription(state = {}) {
    const subscription = playStore.createSubscription({ lineItem: getExpiryAfterDays(30) });
    subscription.update(state);
    return subscription;
  }

  async function createSubscriber() {
    const user = await server.createUser();
    const subscription = createSubscription();
    expect((await postPurchase(user, subscription)).status).toBe(200);
    return { user, subscription };
  }

  function postPush(body, idToken = playStore.signIdToken()) {
    return server.anonymous.post('/api/billing/notifications/play-store', body, {
      authorization: `Bearer ${idToken}`,
    });
  }

  async function sendNotification(notification) {
    expect((await postPush(playStore.buildPushBody(notification))).status).toBe(204);
  }

  function updateAndNotify(subscription, state = {}) {
    subscription.update(state);
    return sendNotification({ subscriptionNotification: { purchaseToken: subscription.purchaseToken } });
  }

  function refundFirstOrder({ purchaseToken, firstOrderId }) {
    return sendNotification({ voidedPurchaseNotification: { purchaseToken, orderId: firstOrderId } });
  }

  return {
    server,
    playStore,
    createSubscription,
    createSubscriber,
    postPush,
    updateAndNotify,
    refundFirstOrder,
  };
}

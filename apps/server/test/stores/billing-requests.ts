import { milliseconds } from 'date-fns';
import type { TestClient } from '../test-client';
import { START_TIME } from '../test-server';

/** Returns the time `dayCount` days after the test clock's start. */
export function getTimeAfterDays(dayCount: number) {
  return new Date(Date.parse(START_TIME) + milliseconds({ days: dayCount }));
}

export async function getEntitlement(user: TestClient) {
  return (await user.requestBody('GET', '/api/account')).entitlement;
}

export async function getPlan(user: TestClient) {
  return (await getEntitlement(user)).plan;
}

export function postPurchase(user: TestClient, subscription) {
  return user.post('/api/billing/purchases', subscription.getPurchase());
}

export function postRestore(user: TestClient, ...subscriptions) {
  return user.post('/api/billing/restore', { purchases: subscriptions.map((entry) => entry.getPurchase()) });
}

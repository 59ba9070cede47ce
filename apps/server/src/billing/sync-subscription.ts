import type { Store } from '@formcoach/contract';
import { addDays, addHours, min } from 'date-fns';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../accounts/schema';
import { runTransaction, type Executor } from '../database/database';
import type { Services } from '../services';
import { BillingError } from './billing-error';
import { revokedPurchases, subscriptions, type SubscriptionKey, type SubscriptionRow } from './schema';
import type { StoreGateway, StoreSubscription } from './store-gateway';

const MAX_REFRESH_INTERVAL_DAYS = 7;
export const REFRESH_RETRY_INTERVAL_HOURS = 1;

export function getStoreGateway({ stores }: Services, store: Store): StoreGateway {
  const gateway = stores[store];
  if (!gateway) throw new BillingError('store_not_configured');
  return gateway;
}

export function matchSubscription({ store, id }: SubscriptionKey): SQL | undefined {
  return and(eq(subscriptions.store, store), eq(subscriptions.id, id));
}

export async function revokePurchase(executor: Executor, subscriptionOrOrderId: string): Promise<void> {
  await executor.insert(revokedPurchases).values({ id: subscriptionOrOrderId }).onConflictDoNothing();
}

/** Inserts `row`, or updates its state unless a later request's is stored. An update keeps the holder. */
export async function saveSubscription(executor: Executor, row: SubscriptionRow): Promise<void> {
  const { store, id, userId, ...state } = row;
  await executor
    .insert(subscriptions)
    .values(row)
    .onConflictDoUpdate({
      target: [subscriptions.store, subscriptions.id],
      set: state,
      setWhere: lte(subscriptions.fetchedAt, row.fetchedAt),
    });
}

/** Returns the current holder, else the holder of the replaced subscription, else the purchaser. */
async function findHolderId(
  executor: Executor,
  key: SubscriptionKey,
  { replacedSubscriptionId, purchaserId }: StoreSubscription,
): Promise<string | undefined> {
  for (const id of [key.id, replacedSubscriptionId]) {
    if (id === null) continue;
    const [row] = await executor
      .select()
      .from(subscriptions)
      .where(matchSubscription({ ...key, id }));
    if (row) return row.userId;
  }

  const { data: userId } = z.uuid().safeParse(purchaserId);
  if (userId === undefined) return undefined;
  const [purchaser] = await executor.select().from(users).where(eq(users.id, userId));
  return purchaser?.id;
}

function getRefreshTime({ acknowledge, periodEnd, status }: StoreSubscription, now: Date): Date | null {
  if (acknowledge) return now;
  if (periodEnd > now) return min([periodEnd, addDays(now, MAX_REFRESH_INTERVAL_DAYS)]);
  return status === 'canceled' ? null : addHours(now, REFRESH_RETRY_INTERVAL_HOURS);
}

/**
 * Stores a subscription's current state as its store reports it. Purchases and notifications only name
 * the subscription, so their order and repetition have no effect. `claimantId` becomes the holder.
 */
export async function syncSubscription(
  services: Services,
  key: SubscriptionKey,
  claimantId?: string,
): Promise<'saved' | 'unclaimed' | 'pending' | 'unknown'> {
  const { database, clock, logger } = services;
  const fetchedAt = clock.getCurrentTime();
  const subscription = await getStoreGateway(services, key.store).fetchSubscription(key.id, fetchedAt);
  if (subscription === 'pending' || subscription === 'unknown') return subscription;

  const { plan, status, periodEnd, orderId, replacedSubscriptionId } = subscription;
  const state = {
    plan,
    status,
    periodEnd,
    orderId,
    fetchedAt,
    refreshAt: getRefreshTime(subscription, fetchedAt),
  };
  const userId = claimantId ?? (await findHolderId(database, key, subscription));
  await runTransaction(database, async (transaction) => {
    if (replacedSubscriptionId) await revokePurchase(transaction, replacedSubscriptionId);
    if (userId) await saveSubscription(transaction, { ...key, userId, ...state });
    if (claimantId) await transaction.update(subscriptions).set({ userId }).where(matchSubscription(key));
  });
  if (!userId) return 'unclaimed';

  // The plan is granted either way, and `refreshAt` schedules another attempt.
  await subscription.acknowledge?.().catch((error) => logger.warn({ err: error }, 'Acknowledgement failed'));
  return 'saved';
}

import { storeSchema } from '@formcoach/contract';
import { addHours } from 'date-fns';
import { and, inArray, lte } from 'drizzle-orm';
import type { Services } from '../services';
import { subscriptions, type SubscriptionKey } from './schema';
import { matchSubscription, REFRESH_RETRY_INTERVAL_HOURS, syncSubscription } from './sync-subscription';

const BATCH_SIZE = 40;

/** Postpones the returned rows, so that other workers skip them and a failed refresh is retried later. */
function claimDueSubscriptions({ database, clock, stores }: Services): Promise<SubscriptionKey[]> {
  const now = clock.getCurrentTime();
  const { store, id, refreshAt } = subscriptions;
  const configuredStores = storeSchema.options.filter((name) => stores[name]);
  const dueIds = database
    .select({ id })
    .from(subscriptions)
    .where(and(inArray(store, configuredStores), lte(refreshAt, now)))
    .orderBy(refreshAt)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  return database
    .update(subscriptions)
    .set({ refreshAt: addHours(now, REFRESH_RETRY_INTERVAL_HOURS) })
    .where(and(inArray(store, configuredStores), inArray(id, dueIds)))
    .returning({ store, id });
}

async function refreshSubscription(services: Services, key: SubscriptionKey): Promise<void> {
  try {
    if ((await syncSubscription(services, key)) === 'unknown') {
      await services.database.update(subscriptions).set({ refreshAt: null }).where(matchSubscription(key));
    }
  } catch (error) {
    services.logger.warn({ err: error, store: key.store }, 'Subscription refresh failed');
  }
}

/** Recovers from lost notifications and failed acknowledgements by querying the stores for due rows. */
export async function refreshDueSubscriptions(services: Services): Promise<void> {
  const keys = await claimDueSubscriptions(services);
  await Promise.all(keys.map((key) => refreshSubscription(services, key)));
}

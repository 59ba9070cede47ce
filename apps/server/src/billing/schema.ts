import type { Entitlement, PaidPlan, Store } from '@formcoach/contract';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { createTimestampColumn } from '../database/columns';

/** The last known state of each store subscription. The primary key gives a purchase one holder. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text().$type<Store>().notNull(),
    /** App Store: `ENVIRONMENT:originalTransactionId`. Play: the purchase token. */
    id: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    plan: text().$type<PaidPlan>().notNull(),
    status: text().$type<Entitlement['status']>().notNull(),
    periodEnd: createTimestampColumn().notNull(),
    orderId: text(),
    /** Start of the store request that returned this state. */
    fetchedAt: createTimestampColumn().notNull(),
    /** Time of the next store request if no notification arrives; null once the subscription has ended. */
    refreshAt: createTimestampColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.id] }),
    index('subscriptions_user_index').on(table.userId),
    index('subscriptions_refresh_index').on(table.refreshAt),
  ],
);
export type SubscriptionRow = typeof subscriptions.$inferSelect;
export type SubscriptionKey = Pick<SubscriptionRow, 'store' | 'id'>;

/**
 * Ids of replaced subscriptions and refunded orders, which Play may still report as paid. They name no
 * user and outlast account deletion, so that a new account cannot restore them.
 */
export const revokedPurchases = pgTable('revoked_purchases', { id: text().primaryKey() });

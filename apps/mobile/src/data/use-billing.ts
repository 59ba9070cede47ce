import type { PaidPlan, Store } from '@formcoach/contract';
import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { UserFacingError } from '../api/errors';
import type { BillingCustomer, PurchaseOutcome, StorePlan } from '../services/services';
import { useServices } from '../services/services-context';
import { useAccountScope } from './auth-context';
import { type Resource, createResource } from './resource';
import { useAccount } from './use-account';

const SUBSCRIPTION_MANAGEMENT_URLS: Record<Store, string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play_store: 'https://play.google.com/store/account/subscriptions',
};

export interface BillingActions {
  purchase: (plan: PaidPlan) => Promise<PurchaseOutcome>;
  restore: () => Promise<'restored' | 'nothing_to_restore'>;
  /** Opens the subscription page of the store that sold the plan. */
  manageSubscription: () => Promise<void>;
}

function useBillingCustomer(): BillingCustomer {
  return { account: useAccount(), httpClient: useAccountScope().api.httpClient };
}

export function usePlans(): Resource<StorePlan[]> {
  const { billing } = useServices();
  const customer = useBillingCustomer();
  const query = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans(customer) });
  return createResource(query.data, query);
}

export function useBillingActions(): BillingActions {
  const { billing } = useServices();
  const { api, cache } = useAccountScope();
  const customer = useBillingCustomer();

  async function refreshIsSubscribed(): Promise<boolean> {
    const account = await api.getAccount();
    cache.saveAccount(account);
    return account.entitlement.analysesRemaining === null;
  }

  return {
    async purchase(plan) {
      const outcome = await billing.purchase(plan, customer);
      // The store may have replayed an expired transaction, which grants nothing.
      if (outcome === 'purchased' && !(await refreshIsSubscribed())) {
        throw new UserFacingError('The store didn’t start your plan. Try again.');
      }
      return outcome;
    },

    async restore() {
      await billing.restore(customer);
      return (await refreshIsSubscribed()) ? 'restored' : 'nothing_to_restore';
    },

    async manageSubscription() {
      const { store } = customer.account.entitlement;
      if (!store)
        throw new UserFacingError('This plan wasn’t bought in a store, so there is nothing to manage.');
      await Linking.openURL(SUBSCRIPTION_MANAGEMENT_URLS[store]);
    },
  };
}

/** At start, on foreground and on reconnect, delivers purchases that were paid but not yet verified. */
export function useUnfinishedPurchaseSync(): void {
  const { billing } = useServices();
  const { api, cache } = useAccountScope();
  const customer = useBillingCustomer();
  useQuery({
    queryKey: ['unfinished-purchases'],
    async queryFn() {
      const purchaseCount = await billing.completeUnfinishedPurchases(customer);
      if (purchaseCount > 0) cache.saveAccount(await api.getAccount());
      return null;
    },
  });
}

import type { BillingProvider } from '@formcoach/mobile/src';

/** Grants a plan without a store or a payment, through a route that only the dev server has. */
export const localBillingProvider: BillingProvider = {
  getPlans: async () => [
    { plan: 'monthly', displayPrice: '$9.99', price: 9.99 },
    { plan: 'yearly', displayPrice: '$69.99', price: 69.99 },
  ],
  async purchase(plan, { httpClient }) {
    await httpClient.post('/dev/grant-plan', { plan });
    return 'purchased';
  },
  async restore({ httpClient }) {
    await httpClient.post('/dev/grant-plan', { plan: 'monthly' });
  },
  completeUnfinishedPurchases: async () => 0,
};

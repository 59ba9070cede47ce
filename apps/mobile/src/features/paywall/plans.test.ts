import { buildAccount } from '../../../test/support/builders';
import { getLocalTimestamp } from '../../../test/support/scored-session-builder';
import { getYearlySavingPercent } from './plan-pricing';
import { describePlan, formatQuotaResetDate } from './plan-text';

test.each([
  ['Pacific/Auckland', '2026-03-31T11:00:00.000Z'],
  ['America/Los_Angeles', '2026-04-01T07:00:00.000Z'],
])('the quota of an account in %s resets on the 1st', (_timeZone, quotaResetsAt) => {
  expect(formatQuotaResetDate(quotaResetsAt)).toBe('1 Apr');
});

test.each([
  ['active', null, 'Unlimited analyses. Renews 20 Mar 2026.'],
  ['canceled', null, 'Canceled. Unlimited analyses until 20 Mar 2026.'],
  ['past_due', null, 'Your last payment failed. Update it by 20 Mar 2026 to keep unlimited analyses.'],
  ['past_due', 1, 'Your last payment failed. 1 free analysis left. Resets 1 Apr.'],
])(
  'describes a plan with status %s and analysesRemaining %j',
  (status, analysesRemaining, expectedDetail) => {
    const entitlement = {
      ...buildAccount().entitlement,
      plan: 'yearly',
      periodEnd: getLocalTimestamp(20),
      status,
      analysesRemaining,
    };
    expect(describePlan(entitlement).detail).toBe(expectedDetail);
  },
);

test.each([
  [9.99, 69.99, 41],
  [5, 70, 0],
])('monthly %d against yearly %d saves %i percent', (monthlyPrice, yearlyPrice, expectedPercent) => {
  const storePlans = [
    { plan: 'monthly', price: monthlyPrice },
    { plan: 'yearly', price: yearlyPrice },
  ];
  expect(getYearlySavingPercent(storePlans)).toBe(expectedPercent);
});

import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { getErrorMessage, useBillingActions, useEntitlement } from '../../data';
import { Row, SectionHeading, useSnackbar } from '../../ui';
import { describePlan, isSubscribed, STALE_PLAN_MESSAGE } from '../paywall/plan-text';
import { useRestorePurchases } from '../paywall/use-restore-purchases';
import { ActionRow } from './action-row';

export function SubscriptionSection(): ReactElement {
  const entitlement = useEntitlement();
  const billing = useBillingActions();
  const showSnackbar = useSnackbar();
  const { restore, isRestoring } = useRestorePurchases();
  const manageSubscription = useMutation({
    mutationFn: () => billing.manageSubscription(),
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });
  const plan = entitlement ? describePlan(entitlement) : { name: 'Your plan', detail: STALE_PLAN_MESSAGE };

  return (
    <>
      <SectionHeading title="Subscription" />
      <Row title={plan.name} subtitle={plan.detail} />
      {(isSubscribed(entitlement) || entitlement?.status === 'past_due') && (
        <ActionRow title="Manage subscription" icon="open-in-new" onPress={manageSubscription.mutate} />
      )}
      {!isSubscribed(entitlement) && (
        <>
          <ActionRow
            title="Get unlimited analyses"
            icon="chevron-right"
            onPress={() => router.navigate('/paywall')}
          />
          <ActionRow title="Restore purchases" icon="restore" loading={isRestoring} onPress={restore} />
        </>
      )}
    </>
  );
}

import type { PaidPlan } from '@formcoach/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import {
  getErrorMessage,
  useBillingActions,
  useEntitlement,
  usePlans,
  type Resource,
  type StorePlan,
} from '../../data';
import { Button, EmptyState, goBack, Notice, ResourceStatus, Screen, useSnackbar } from '../../ui';
import { LegalLinks } from './legal-links';
import { PaywallPitch } from './paywall-pitch';
import { PlanOptions } from './plan-options';
import { isSubscribed } from './plan-text';
import { useRestorePurchases } from './use-restore-purchases';

function PlansUnavailable({ plans }: { plans: Resource<StorePlan[]> }): ReactElement {
  if (plans.status === 'error')
    return (
      <EmptyState
        title="Plans aren’t available"
        message={plans.message}
        action={{ label: 'Try again', onPress: plans.retry }}
      />
    );
  if (plans.data) return <EmptyState title="The store has no plans for your region" />;
  return (
    <ResourceStatus
      subject="plans"
      resources={[plans]}
      offlineMessage="Connect to see the plans and their prices."
    />
  );
}

export function PaywallScreen(): ReactElement {
  const entitlement = useEntitlement();
  const plans = usePlans();
  const billing = useBillingActions();
  const showSnackbar = useSnackbar();
  const { restore, isRestoring } = useRestorePurchases(goBack);
  const purchase = useMutation({ mutationFn: (plan: PaidPlan) => billing.purchase(plan) });
  const [preferredPlan, setPreferredPlan] = useState<PaidPlan>('yearly');
  const storePlans = plans.data ?? [];
  const selectedPlan = storePlans.find(({ plan }) => plan === preferredPlan) ?? storePlans[0];

  function buyPlan(plan: PaidPlan): void {
    purchase.mutate(plan, {
      onSuccess: (result) => {
        if (result !== 'purchased') return;
        showSnackbar('You’re subscribed. Thank you!');
        goBack();
      },
    });
  }

  if (isSubscribed(entitlement) && !purchase.isPending && !isRestoring) {
    return (
      <Screen kind="modal" footer={<Button label="Done" onPress={goBack} />}>
        <EmptyState
          icon="infinity"
          title="You have unlimited analyses"
          message="Manage your plan in Settings."
        />
      </Screen>
    );
  }

  const footer = selectedPlan && (
    <>
      {purchase.error && <Notice tone="error" message={getErrorMessage(purchase.error)} />}
      {purchase.data === 'pending' && (
        <Notice message="Your payment is pending. Your plan starts when the store confirms it." />
      )}
      <Button
        label="Subscribe"
        loading={purchase.isPending}
        disabled={isRestoring}
        onPress={() => buyPlan(selectedPlan.plan)}
      />
    </>
  );
  return (
    <Screen
      kind="modal"
      headerActions={
        <Button
          variant="text"
          label="Restore"
          loading={isRestoring}
          disabled={purchase.isPending}
          onPress={restore}
        />
      }
      footer={footer}
    >
      <PaywallPitch />
      {selectedPlan ? (
        <PlanOptions storePlans={storePlans} selectedPlan={selectedPlan} onSelect={setPreferredPlan} />
      ) : (
        <PlansUnavailable plans={plans} />
      )}
      <LegalLinks />
    </Screen>
  );
}

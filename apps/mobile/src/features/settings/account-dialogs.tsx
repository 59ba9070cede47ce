import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorMessage, useAccount, useAccountActions, useSessions } from '../../data';
import { ConfirmDialog, formatCount, Notice } from '../../ui';
import { STORE_NAMES } from '../paywall/plan-text';

interface AccountDialogProps {
  onDismiss: () => void;
}

export function SignOutDialog({ onDismiss }: AccountDialogProps): ReactElement {
  const { signOut } = useAccountActions();
  const { mutate, isPending, error } = useMutation({ mutationFn: () => signOut() });
  const unsentCount = useSessions().filter((session) => session.isUnsent).length;
  return (
    <ConfirmDialog
      visible
      title="Sign out?"
      message="Your reports stay in your account."
      confirmLabel="Sign out"
      loading={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={mutate}
      onDismiss={onDismiss}
    >
      {unsentCount > 0 && (
        <Notice
          message={`${formatCount(unsentCount, 'unsent set')} will wait on this device until you sign in again.`}
        />
      )}
    </ConfirmDialog>
  );
}

export function DeleteAccountDialog({ onDismiss }: AccountDialogProps): ReactElement {
  const { store } = useAccount().entitlement;
  const { deleteAccount } = useAccountActions();
  const { mutate, isPending, error } = useMutation({ mutationFn: () => deleteAccount() });
  const storeName = store ? STORE_NAMES[store] : Object.values(STORE_NAMES).join(' or ');
  return (
    <ConfirmDialog
      visible
      destructive
      title="Delete your account?"
      message="All your videos and reports are removed for good. This can’t be undone."
      confirmLabel="Delete account"
      loading={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={mutate}
      onDismiss={onDismiss}
    >
      <Notice
        icon="credit-card-outline"
        message={`This does not cancel a subscription. Billing goes on until you cancel it in ${storeName}.`}
      />
    </ConfirmDialog>
  );
}

import { useMutation } from '@tanstack/react-query';
import { getErrorMessage, useBillingActions } from '../../data';
import { useSnackbar } from '../../ui';

const RESULT_MESSAGES = {
  restored: 'Your subscription is restored.',
  nothing_to_restore: 'Your store account has no active subscription to restore.',
};

/** Restores purchases and reports the result in a snackbar. */
export function useRestorePurchases(onRestored?: () => void): { restore: () => void; isRestoring: boolean } {
  const billing = useBillingActions();
  const showSnackbar = useSnackbar();
  const { mutate, isPending } = useMutation({
    mutationFn: () => billing.restore(),
    onSuccess: (result) => showSnackbar(RESULT_MESSAGES[result]),
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });

  function restore(): void {
    // Unlike the mutation's own callbacks, this one is skipped after the component unmounts.
    mutate(undefined, { onSuccess: (result) => result === 'restored' && onRestored?.() });
  }
  return { restore, isRestoring: isPending };
}

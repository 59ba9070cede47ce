import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorMessage, useSessionActions } from '../../data';
import { ConfirmDialog, goBack, useSnackbar } from '../../ui';

interface DeleteSetDialogProps {
  sessionId: string;
  onDismiss: () => void;
}

/** Confirms and deletes a set, then leaves its screen. */
export function DeleteSetDialog({ sessionId, onDismiss }: DeleteSetDialogProps): ReactElement {
  const { deleteSession } = useSessionActions();
  const showSnackbar = useSnackbar();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => deleteSession(sessionId),
    onSuccess() {
      goBack();
      showSnackbar('Set deleted');
    },
  });

  return (
    <ConfirmDialog
      visible
      destructive
      title="Delete this set?"
      message="Its video and reports will be removed. This can’t be undone."
      confirmLabel="Delete"
      loading={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={mutate}
      onDismiss={onDismiss}
    />
  );
}

import type { Session, UpdateSessionBody } from '@formcoach/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { getErrorMessage, useSessionActions } from '../../data';
import { Button, Dialog, Notice } from '../../ui';
import { SetDetailsFields, useSetDetailsForm } from '../set-details';

interface EditSetDialogProps {
  title: string;
  session: Session;
  onDismiss: () => void;
}

export function EditSetDialog({ title, session, onDismiss }: EditSetDialogProps): ReactElement {
  const { updateSession } = useSessionActions();
  const form = useSetDetailsForm(session);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (details: UpdateSessionBody) => updateSession(session.id, details),
    onSuccess: onDismiss,
  });

  const actions = (
    <>
      <Button variant="neutral" label="Cancel" onPress={onDismiss} />
      <Button
        variant="text"
        label="Save"
        loading={isPending}
        onPress={form.handleSubmit((details) => mutate(details))}
      />
    </>
  );
  // Only Cancel discards typed text; a tap outside then just closes the keyboard.
  const handleDismiss = form.formState.isDirty ? Keyboard.dismiss : onDismiss;

  return (
    <Dialog visible title={title} actions={actions} onDismiss={handleDismiss}>
      <SetDetailsFields form={form} />
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
    </Dialog>
  );
}

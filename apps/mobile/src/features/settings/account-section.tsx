import { useState, type ReactElement } from 'react';
import { useAccount } from '../../data';
import { SectionHeading } from '../../ui';
import { DeleteAccountDialog, SignOutDialog } from './account-dialogs';
import { ActionRow } from './action-row';

export function AccountSection(): ReactElement {
  const { email } = useAccount().user;
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deleteAccount' | null>(null);
  return (
    <>
      <SectionHeading title="Account" />
      <ActionRow title="Sign out" subtitle={email} icon="logout" onPress={() => setOpenDialog('signOut')} />
      <ActionRow
        destructive
        title="Delete account"
        icon="trash-can-outline"
        onPress={() => setOpenDialog('deleteAccount')}
      />
      {openDialog === 'signOut' && <SignOutDialog onDismiss={() => setOpenDialog(null)} />}
      {openDialog === 'deleteAccount' && <DeleteAccountDialog onDismiss={() => setOpenDialog(null)} />}
    </>
  );
}

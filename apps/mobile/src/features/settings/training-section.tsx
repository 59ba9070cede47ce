import { unitsSchema, type UpdateAccountBody } from '@formcoach/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';
import { getErrorMessage, useAccount, useAccountActions } from '../../data';
import { Row, SectionHeading, SegmentedControl, useSnackbar } from '../../ui';

const UNIT_OPTIONS = unitsSchema.options.map((units) => ({ value: units, label: units }));

export function TrainingSection(): ReactElement {
  const { user } = useAccount();
  const { updateAccount } = useAccountActions();
  const showSnackbar = useSnackbar();
  const update = useMutation({
    mutationFn: (changes: UpdateAccountBody) => updateAccount(changes),
    onError: (error) => showSnackbar(`Not saved. ${getErrorMessage(error)}`),
  });
  // Optimistic: the controls show the requested value until the server responds.
  const preferences = update.isPending ? { ...user, ...update.variables } : user;

  return (
    <>
      <SectionHeading title="Training" />
      <Row
        title="Coach mode"
        subtitle="Label and filter sets by athlete."
        trailing={
          <Switch
            aria-label="Coach mode"
            value={preferences.coachMode}
            onValueChange={(coachMode) => update.mutate({ coachMode })}
          />
        }
      />
      <Row
        title="Units"
        trailing={
          <SegmentedControl
            label="Units"
            options={UNIT_OPTIONS}
            value={preferences.units}
            onChange={(units) => update.mutate({ units })}
          />
        }
      />
    </>
  );
}

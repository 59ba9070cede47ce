import type { ExportFormat } from '@formcoach/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorMessage, useAccountActions } from '../../data';
import { SectionHeading, useSnackbar } from '../../ui';
import { ActionRow } from './action-row';

function ExportRow({ format, subtitle }: { format: ExportFormat; subtitle: string }): ReactElement {
  const { exportSessions } = useAccountActions();
  const showSnackbar = useSnackbar();
  const { mutate, isPending } = useMutation({
    mutationFn: () => exportSessions(format),
    onError: (error) => showSnackbar(`Export failed. ${getErrorMessage(error)}`),
  });
  return (
    <ActionRow
      title={`Export as ${format.toUpperCase()}`}
      subtitle={subtitle}
      icon="tray-arrow-down"
      loading={isPending}
      onPress={mutate}
    />
  );
}

export function ExportSection(): ReactElement {
  return (
    <>
      <SectionHeading title="Your data" />
      <ExportRow format="csv" subtitle="Every set and rep, for a spreadsheet." />
      <ExportRow format="json" subtitle="Every set and rep, for another program." />
    </>
  );
}

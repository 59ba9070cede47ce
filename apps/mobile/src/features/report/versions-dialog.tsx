import type { ReactElement } from 'react';
import { Button, Dialog, Icon, joinDetails, Row } from '../../ui';
import type { VersionProps } from './report-status';

export function VersionsDialog({
  session,
  version: selectedVersion,
  onVersionChange,
  onDismiss,
}: VersionProps & { onDismiss: () => void }): ReactElement {
  const latestVersion = session.analysisVersion;
  const versions = Array.from({ length: latestVersion }, (_, index) => latestVersion - index);

  return (
    <Dialog
      visible
      title="Versions of this report"
      onDismiss={onDismiss}
      actions={<Button variant="neutral" label="Cancel" onPress={onDismiss} />}
    >
      {versions.map((version) => (
        <Row
          key={version}
          role="radio"
          aria-checked={version === selectedVersion}
          title={joinDetails(`Version ${version}`, version === latestVersion && 'latest')}
          trailing={version === selectedVersion && <Icon name="check" color="accent" />}
          onPress={() => {
            onDismiss();
            onVersionChange(version);
          }}
        />
      ))}
    </Dialog>
  );
}

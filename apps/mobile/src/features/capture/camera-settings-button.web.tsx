import { type ReactElement, useState } from 'react';
import { Button, ConfirmDialog } from '../../ui';

/** A page cannot open the browser's settings, so this shows where they are. */
export function CameraSettingsButton(): ReactElement {
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="cog-outline"
        label="Open settings"
        onPress={() => setIsHelpVisible(true)}
      />
      <ConfirmDialog
        visible={isHelpVisible}
        title="Allow the camera"
        message="Select the icon at the start of your browser’s address bar, allow Camera for this site, then reload."
        cancelLabel="Close"
        confirmLabel="Reload"
        onConfirm={() => window.location.reload()}
        onDismiss={() => setIsHelpVisible(false)}
      />
    </>
  );
}

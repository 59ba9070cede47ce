import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button } from '../../ui';

/** The camera checks its permission again when the app returns to the foreground. */
export function CameraSettingsButton(): ReactElement {
  return (
    <Button
      variant="secondary"
      icon="cog-outline"
      label="Open settings"
      onPress={() => Linking.openSettings()}
    />
  );
}

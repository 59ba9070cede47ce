import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, EmptyState, SPACING } from '../../ui';
import { CameraSettingsButton } from './camera-settings-button';

const DENIED_TEXT = {
  title: 'Camera access is off',
  message: 'Form Coach needs the camera to film your set. Allow it in settings, or import a video instead.',
};
const UNAVAILABLE_TEXT = {
  title: 'No camera available',
  message:
    'Form Coach needs the camera to film, but it is missing, in use or blocked in settings. You can still import a video.',
};

interface CameraProblemProps {
  isDenied: boolean;
  onRetry: () => void;
}

export function CameraProblem({ isDenied, onRetry }: CameraProblemProps): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <View>
        <EmptyState icon="camera-off-outline" {...(isDenied ? DENIED_TEXT : UNAVAILABLE_TEXT)} />
      </View>
      <View style={styles.actions}>
        {!isDenied && <Button variant="secondary" icon="refresh" label="Try again" onPress={onRetry} />}
        <CameraSettingsButton />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});

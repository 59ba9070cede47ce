import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../ui';
import { CameraSettingsButton } from './camera-settings-button';

const DENIED_TEXT = {
  title: 'Camera access is off',
  message: 'Form Coach needs the camera to film your set. Allow it in settings, or import a video instead.',
};
const UNAVAILABLE_TEXT = {
  title: 'No camera available',
  message: 'This device has no camera, or another app is using it. You can still import a video.',
};

export function CameraProblem({ isDenied }: { isDenied: boolean }): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <View>
        <EmptyState icon="camera-off-outline" {...(isDenied ? DENIED_TEXT : UNAVAILABLE_TEXT)} />
      </View>
      {isDenied && <CameraSettingsButton />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});

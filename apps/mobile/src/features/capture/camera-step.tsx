import { useMachine } from '@xstate/react';
import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getErrorMessage, useIsAppActive } from '../../data';
import { IconButton, Notice, Screen, SPACING } from '../../ui';
import { ExerciseDetailsDialog } from '../catalog/exercise-details-dialog';
import { getMaxFrameRate } from '../upload/compression-plan';
import { CameraControls } from './camera-controls';
import { CameraProblem } from './camera-problem';
import { CameraView } from './camera-view';
import type { CameraHandle, CameraStatus } from './camera-view.types';
import type { CaptureContext, CapturedVideo } from './captured-video';
import { FramingGuide } from './framing-guide';
import { PreviousSetCue } from './previous-set-cue';
import { recordingMachine } from './recording-machine';
import { useCameraPreferences } from './use-camera-preferences';
import { useCountdownBeeps } from './use-countdown-beeps';
import { useVideoCapture } from './use-video-capture';
import { VideoSourceButtons } from './video-source-buttons';

/** A window lower than this is a phone held sideways, where the controls move beside the picture. */
const MIN_STACKED_LAYOUT_HEIGHT = 500;

interface CameraStepProps {
  context: CaptureContext;
  onCaptured: (video: CapturedVideo) => void;
}

export function CameraStep({ context, onCaptured }: CameraStepProps): ReactElement {
  const { exercise, previousSession } = context;
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>('starting');
  const [preferences, savePreferences] = useCameraPreferences();
  const [areDetailsVisible, setAreDetailsVisible] = useState(false);
  const isSideBySide = useWindowDimensions().height < MIN_STACKED_LAYOUT_HEIGHT;
  const isAppActive = useIsAppActive();
  const isVisible = useIsFocused() && isAppActive;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const capture = useVideoCapture(context, onCaptured);
  const [recording, send] = useMachine(recordingMachine);
  const isRecording = recording.matches('recording');
  useCountdownBeeps(recording, preferences.countdownSec > 0);

  // Going back or leaving the app stops the recording and opens its preview, so the video is kept.
  usePreventRemove(isRecording, () => send({ type: 'stop' }));
  useEffect(() => {
    if (!isVisible) send({ type: 'stop' });
  }, [isVisible, send]);

  function startRecording(): void {
    const camera = cameraRef.current;
    if (!camera) return;
    capture.clearError();
    send({
      type: 'start',
      countdownSec: preferences.countdownSec,
      recordSet: (options) => capture.recordVideo(camera, options),
    });
  }

  const hasCamera = isRecording || cameraStatus === 'starting' || cameraStatus === 'ready';
  // A denied camera stays mounted to observe its permission. A failed one is mounted again on retry.
  const isCameraMounted = hasCamera || cameraStatus === 'denied';
  return (
    <Screen
      title={exercise.name}
      layout={isSideBySide ? 'full' : 'fixed'}
      headerActions={
        <IconButton
          icon="information-outline"
          label="What is checked"
          onPress={() => setAreDetailsVisible(true)}
        />
      }
    >
      <View style={[styles.fill, isSideBySide && styles.row]}>
        <View style={styles.viewfinder}>
          {isCameraMounted && (
            <CameraView
              ref={cameraRef}
              facing={preferences.facing}
              frameRate={getMaxFrameRate(exercise)}
              isActive={isVisible || isRecording}
              onStatusChange={setCameraStatus}
            />
          )}
          {previousSession?.summary && <PreviousSetCue session={previousSession} />}
          {hasCamera ? (
            <FramingGuide exercise={exercise} recording={recording} />
          ) : (
            <CameraProblem isDenied={cameraStatus === 'denied'} onRetry={() => setCameraStatus('starting')} />
          )}
          {capture.error && (
            <Notice tone="error" message={getErrorMessage(capture.error)} style={styles.notice} />
          )}
        </View>
        <View style={[styles.controls, isSideBySide && styles.sideControls]}>
          {hasCamera && (
            <CameraControls
              recording={recording}
              canStart={cameraStatus === 'ready' && !capture.pendingSource}
              preferences={preferences}
              onPreferencesChange={savePreferences}
              onStart={startRecording}
              onStop={() => send({ type: 'stop' })}
            />
          )}
          <VideoSourceButtons
            isPrimary={!hasCamera}
            pendingSource={capture.pendingSource}
            disabled={!recording.matches('idle')}
            onSelect={capture.importVideo}
          />
        </View>
      </View>
      {areDetailsVisible && (
        <ExerciseDetailsDialog exercise={exercise} onDismiss={() => setAreDetailsVisible(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  viewfinder: { flex: 1, overflow: 'hidden' },
  notice: { marginHorizontal: SPACING.md, marginBottom: SPACING.md },
  controls: { gap: SPACING.xs, padding: SPACING.md },
  sideControls: { width: 260, justifyContent: 'center' },
});

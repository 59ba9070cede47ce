import { useMutation } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getErrorMessage, useIsAppActive } from '../../data';
import type { SelectedVideo, VideoSource } from '../../services/services';
import { IconButton, Notice, Screen, SPACING } from '../../ui';
import { ExerciseDetailsDialog } from '../catalog/exercise-details-dialog';
import { getMaxFrameRate } from '../upload/compression-plan';
import { CameraControls } from './camera-controls';
import { CameraProblem } from './camera-problem';
import { CameraView } from './camera-view';
import type { CameraHandle, CameraStatus } from './camera-view.types';
import { type CaptureContext, type CapturedVideo, createCapturedVideo, storeDraft } from './captured-video';
import { FramingGuide } from './framing-guide';
import { PreviousSetCue } from './previous-set-cue';
import { useCameraPreferences } from './use-camera-preferences';
import { useRecording } from './use-recording';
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

  const capture = useMutation({ mutationFn: (captureVideo: () => Promise<void>) => captureVideo() });

  async function acceptRecording(video: SelectedVideo): Promise<void> {
    const capturedVideo = createCapturedVideo(video, context);
    await storeDraft(capturedVideo);
    onCaptured(capturedVideo);
  }

  async function importVideo(source: VideoSource): Promise<void> {
    const video = await source.selectVideo();
    if (video) onCaptured(createCapturedVideo(video, context));
  }

  const recording = useRecording(isVisible, (video) => capture.mutate(() => acceptRecording(video)));
  const isRecording = recording.snapshot.matches('recording');
  // Back stops the recording and opens its preview, instead of discarding it.
  usePreventRemove(isRecording, recording.stop);

  function startRecording(): void {
    capture.reset();
    if (cameraRef.current) recording.start(cameraRef.current, preferences.countdownSec);
  }

  const hasCamera = isRecording || cameraStatus === 'starting' || cameraStatus === 'ready';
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
          <CameraView
            ref={cameraRef}
            facing={preferences.facing}
            frameRate={getMaxFrameRate(exercise)}
            isActive={isVisible || isRecording}
            onStatusChange={setCameraStatus}
          />
          {previousSession?.summary && <PreviousSetCue session={previousSession} />}
          {hasCamera ? (
            <FramingGuide exercise={exercise} recording={recording.snapshot} />
          ) : (
            <CameraProblem isDenied={cameraStatus === 'denied'} />
          )}
          {capture.isError && (
            <Notice tone="error" message={getErrorMessage(capture.error)} style={styles.notice} />
          )}
          {recording.snapshot.matches({ idle: 'failed' }) && (
            <Notice
              tone="error"
              message="The recording failed. Check your free space, then try again."
              style={styles.notice}
            />
          )}
        </View>
        <View style={[styles.controls, isSideBySide && styles.sideControls]}>
          {hasCamera && (
            <CameraControls
              recording={recording.snapshot}
              canStart={cameraStatus === 'ready' && !capture.isPending}
              preferences={preferences}
              onPreferencesChange={savePreferences}
              onStart={startRecording}
              onStop={recording.stop}
            />
          )}
          <VideoSourceButtons
            isPrimary={!hasCamera}
            disabled={capture.isPending || !recording.snapshot.matches('idle')}
            onSelect={(source) => capture.mutate(() => importVideo(source))}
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

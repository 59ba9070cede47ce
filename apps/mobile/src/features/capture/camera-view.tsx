import { MAX_VIDEO_DURATION_SEC } from '@formcoach/contract';
import { File } from 'expo-file-system';
import { memo, type ReactElement, useEffect, useImperativeHandle } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  type CameraVideoOutput,
  CommonResolutions,
  useCameraPermission,
  useVideoOutput,
} from 'react-native-vision-camera';
import { TARGET_BITS_PER_SECOND } from '../upload/compression-plan';
import type { CameraViewProps, RecordingOptions } from './camera-view.types';

async function recordVideo(
  output: CameraVideoOutput,
  { stopSignal, onStarted }: RecordingOptions,
): Promise<string> {
  // iOS defaults to HEVC, which the server would have to transcode for playback.
  if (Platform.OS === 'ios' && output.getSupportedVideoCodecs().includes('h264')) {
    await output.setOutputSettings({ codec: 'h264' });
  }
  const recorder = await output.createRecorder({ maxDuration: MAX_VIDEO_DURATION_SEC });

  // `stopRecording` rejects if the recorder has just reached `maxDuration`; the file is delivered either way.
  function stopRecording(): void {
    recorder.stopRecording().catch((error) => console.warn('stopRecording failed.', error));
  }

  const file = new File(`file://${recorder.filePath}`);
  try {
    await new Promise((resolve, reject) => {
      recorder.startRecording(resolve, reject).then(() => {
        onStarted();
        if (stopSignal.aborted) stopRecording();
        else stopSignal.addEventListener('abort', stopRecording);
      }, reject);
    });
  } catch (error) {
    // An interruption, such as a phone call, is reported as an error although the file holds the set so far.
    if (!file.exists || file.size === 0) throw error;
  }
  return file.uri;
}

/** Memoized because each render of `Camera` sets the orientation of its outputs, also during a recording. */
export const CameraView = memo(function CameraView({
  ref,
  facing,
  frameRate,
  isActive,
  onStatusChange,
}: CameraViewProps): ReactElement | null {
  const { hasPermission, requestPermission } = useCameraPermission();
  // Recording at the upload size makes compression unnecessary. Without audio, the user's music keeps playing.
  const output = useVideoOutput({
    targetResolution: CommonResolutions.HD_16_9,
    targetBitRate: TARGET_BITS_PER_SECOND,
    enableAudio: false,
    fileType: 'mp4',
  });
  useImperativeHandle(ref, () => ({ recordVideo: (options) => recordVideo(output, options) }), [output]);

  useEffect(() => {
    onStatusChange('starting');
    if (hasPermission) return;
    void requestPermission().then((isGranted) => {
      if (!isGranted) onStatusChange('denied');
    });
  }, [hasPermission, requestPermission, onStatusChange]);

  function handleError(error: Error): void {
    console.warn('The camera session failed.', error);
    onStatusChange('unavailable');
  }

  if (!hasPermission) return null;
  return (
    <Camera
      device={facing}
      outputs={[output]}
      constraints={[{ fps: frameRate }]}
      isActive={isActive}
      resizeMode="cover"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={() => onStatusChange('ready')}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
});

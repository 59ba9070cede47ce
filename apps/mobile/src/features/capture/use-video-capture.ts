import { MAX_VIDEO_DURATION_SEC } from '@formcoach/contract';
import { useMutation } from '@tanstack/react-query';
import { UserFacingError } from '../../api/errors';
import type { VideoSource } from '../../services/services';
import type { CameraHandle, RecordingOptions } from './camera-view.types';
import { type CaptureContext, type CapturedVideo, createCapturedVideo, storeDraft } from './captured-video';

export interface VideoCapture {
  recordVideo: (camera: CameraHandle, options: RecordingOptions) => Promise<void>;
  importVideo: (source: VideoSource) => void;
  /** The source whose video is being chosen or copied. */
  pendingSource: VideoSource | undefined;
  /** The failure of the latest recording or import. */
  error: Error | null;
  clearError: () => void;
}

async function recordDraft(
  camera: CameraHandle,
  options: RecordingOptions,
  context: CaptureContext,
): Promise<CapturedVideo> {
  let startedAtMs = Date.now();
  function onStarted(): void {
    startedAtMs = Date.now();
    options.onStarted();
  }

  const uri = await camera.recordVideo({ ...options, onStarted }).catch((error) => {
    throw new UserFacingError('The recording failed. Check your free space, then try again.', {
      cause: error,
    });
  });
  // A suspended app receives the file late, but the recorder itself never exceeds the maximum.
  const durationSec = Math.min(MAX_VIDEO_DURATION_SEC, (Date.now() - startedAtMs) / 1000);
  const video = createCapturedVideo({ uri, durationSec }, context);
  await storeDraft(video);
  return video;
}

export function useVideoCapture(
  context: CaptureContext,
  onCaptured: (video: CapturedVideo) => void,
): VideoCapture {
  const recording = useMutation({
    async mutationFn({ camera, options }: { camera: CameraHandle; options: RecordingOptions }) {
      onCaptured(await recordDraft(camera, options, context));
    },
  });
  const importing = useMutation({
    async mutationFn(source: VideoSource) {
      const video = await source.selectVideo();
      if (video) onCaptured(createCapturedVideo(video, context));
    },
    onMutate: recording.reset,
  });

  return {
    recordVideo: (camera, options) => recording.mutateAsync({ camera, options }),
    importVideo: importing.mutate,
    pendingSource: importing.isPending ? importing.variables : undefined,
    error: recording.error ?? importing.error,
    clearError() {
      recording.reset();
      importing.reset();
    },
  };
}

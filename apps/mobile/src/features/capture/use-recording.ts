import { useMachine } from '@xstate/react';
import { useEffect, useEffectEvent } from 'react';
import type { SelectedVideo } from '../../services/services';
import type { CameraHandle } from './camera-view.types';
import { recordingMachine, type RecordingSnapshot } from './recording-machine';

export interface Recording {
  snapshot: RecordingSnapshot;
  start: (camera: CameraHandle, countdownSec: number) => void;
  stop: () => void;
}

/** When `isVisible` turns false the recording stops, so that its video is kept if the OS takes the camera. */
export function useRecording(isVisible: boolean, onRecorded: (video: SelectedVideo) => void): Recording {
  const [snapshot, send, actor] = useMachine(recordingMachine);
  const handleRecorded = useEffectEvent(onRecorded);

  useEffect(() => actor.on('recorded', ({ video }) => handleRecorded(video)).unsubscribe, [actor]);
  useEffect(() => {
    if (!isVisible) send({ type: 'stop' });
  }, [isVisible, send]);

  return {
    snapshot,
    start: (camera, countdownSec) => send({ type: 'start', camera, countdownSec }),
    stop: () => send({ type: 'stop' }),
  };
}

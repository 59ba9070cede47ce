import { useEffect } from 'react';
import { createTemporaryVideo } from './device';

function createRecorder() {
  // VisionCamera reports a path, not a URI.
  const filePath = createTemporaryVideo().uri.replace('file://', '');
  let onRecordingFinished;
  return {
    filePath,
    async startRecording(onFinished, onError) {
      onRecordingFinished = onFinished;
      fakeCamera.interruptRecording = () => onError(new Error('Session was interrupted'));
    },
    stopRecording: async () => onRecordingFinished(filePath, 'stopped'),
  };
}

export const fakeCamera = {
  hasPermission: true,
  interruptRecording: () => undefined,
  videoOutput: {
    getSupportedVideoCodecs: () => ['h264', 'h265'],
    setOutputSettings: jest.fn(),
    createRecorder: jest.fn(async () => createRecorder()),
  },
};

async function requestPermission() {
  return fakeCamera.hasPermission;
}

function Camera({ isActive, onStarted }) {
  useEffect(() => {
    // The native session starts asynchronously.
    if (isActive) void Promise.resolve().then(onStarted);
  }, [isActive, onStarted]);
  return null;
}

export const visionCameraMock = {
  CommonResolutions: { HD_16_9: { width: 720, height: 1280 } },
  useCameraPermission: () => ({ hasPermission: fakeCamera.hasPermission, requestPermission }),
  useVideoOutput: jest.fn(() => fakeCamera.videoOutput),
  Camera: jest.fn(Camera),
};

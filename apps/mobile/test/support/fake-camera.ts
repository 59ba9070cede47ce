import { useEffect } from 'react';
import { createTemporaryVideo } from './device';

function createRecorder() {
  let onRecordingFinished;
  return {
    async startRecording(onFinished) {
      onRecordingFinished = onFinished;
    },
    async stopRecording() {
      // VisionCamera reports a path, not a URI.
      onRecordingFinished(createTemporaryVideo().uri.replace('file://', ''), 'stopped');
    },
  };
}

export const fakeCamera = {
  hasPermission: true,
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
    if (isActive) onStarted();
  }, [isActive, onStarted]);
  return null;
}

export const visionCameraMock = {
  CommonResolutions: { HD_16_9: { width: 720, height: 1280 } },
  useCameraPermission: () => ({ hasPermission: fakeCamera.hasPermission, requestPermission }),
  useVideoOutput: jest.fn(() => fakeCamera.videoOutput),
  Camera: jest.fn(Camera),
};

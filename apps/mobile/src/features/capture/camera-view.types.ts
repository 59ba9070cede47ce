import type { Ref } from 'react';

export type CameraFacing = 'back' | 'front';
export type CameraStatus = 'starting' | 'ready' | 'denied' | 'unavailable';

export interface RecordingOptions {
  /** Aborting it stops the recording and keeps the video. */
  stopSignal: AbortSignal;
  onStarted: () => void;
}

export interface CameraHandle {
  /** Records without audio. Resolves to the URI of a temporary file. */
  recordVideo(options: RecordingOptions): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  facing: CameraFacing;
  frameRate: number;
  isActive: boolean;
  /** Must keep its identity between renders. */
  onStatusChange: (status: CameraStatus) => void;
}

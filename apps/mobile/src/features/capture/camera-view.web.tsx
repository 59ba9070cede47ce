import { type CSSProperties, type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';
import { TARGET_BITS_PER_SECOND, TARGET_SHORT_SIDE_PX } from '../upload/compression-plan';
import type { CameraFacing, CameraViewProps, RecordingOptions } from './camera-view.types';

/** In order of preference: the server keeps H.264 without transcoding it. */
const RECORDING_MIME_TYPES = ['video/mp4;codecs=avc1', 'video/webm'];
const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

async function openStream(facing: CameraFacing, frameRate: number): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: false,
    video: {
      facingMode: facing,
      frameRate,
      width: (TARGET_SHORT_SIDE_PX * 16) / 9,
      height: TARGET_SHORT_SIDE_PX,
    },
  });
}

function closeStream(stream: MediaStream | undefined): void {
  stream?.getTracks().forEach((track) => track.stop());
}

/** A recorder also emits its data and `stop` after an error, so a partial recording is kept. */
function recordVideo(stream: MediaStream, { stopSignal, onStarted }: RecordingOptions): Promise<string> {
  return new Promise((resolve) => {
    const mimeType = RECORDING_MIME_TYPES.find((type) => MediaRecorder.isTypeSupported(type));
    const recorder = new MediaRecorder(stream, { mimeType, videoBitsPerSecond: TARGET_BITS_PER_SECOND });
    const chunks: Blob[] = [];
    recorder.onstart = onStarted;
    recorder.ondataavailable = ({ data }) => chunks.push(data);
    recorder.onstop = () => resolve(URL.createObjectURL(new Blob(chunks, { type: mimeType })));
    stopSignal.addEventListener('abort', () => recorder.stop());
    recorder.start();
  });
}

export function CameraView({
  ref,
  facing,
  frameRate,
  isActive,
  onStatusChange,
}: CameraViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useImperativeHandle(ref, () => ({
    recordVideo: (options) => recordVideo(videoRef.current?.srcObject as MediaStream, options),
  }));

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || !video) return;
    let isCanceled = false;
    let stream: MediaStream | undefined;

    onStatusChange('starting');
    openStream(facing, frameRate).then(
      (openedStream) => {
        stream = openedStream;
        if (isCanceled) closeStream(stream);
        else video.srcObject = stream;
      },
      (error: Error) => {
        if (!isCanceled) onStatusChange(error.name === 'NotAllowedError' ? 'denied' : 'unavailable');
      },
    );
    return () => {
      isCanceled = true;
      closeStream(stream);
    };
  }, [facing, frameRate, isActive, onStatusChange]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={() => onStatusChange('ready')}
      style={{ ...VIDEO_STYLE, transform: facing === 'front' ? 'scaleX(-1)' : undefined }}
    />
  );
}

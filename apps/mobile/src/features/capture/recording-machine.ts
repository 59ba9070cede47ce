import { MAX_VIDEO_DURATION_SEC } from '@formcoach/contract';
import { assign, emit, fromCallback, sendTo, setup, type SnapshotFrom } from 'xstate';
import type { SelectedVideo } from '../../services/services';
import type { CameraHandle } from './camera-view.types';

const TICK_INTERVAL_MS = 200;

interface RecordingContext {
  camera: CameraHandle | null;
  countdownSec: number;
  startedAtMs: number | null;
  elapsedSec: number;
}

type RecordingEvent =
  | { type: 'start'; camera: CameraHandle; countdownSec: number }
  | { type: 'stop' }
  | { type: 'recorder.started' }
  | { type: 'recorder.finished'; uri: string }
  | { type: 'recorder.failed' };

interface RecordedEvent {
  type: 'recorded';
  video: SelectedVideo;
}

const recorder = fromCallback<{ type: 'stop' }, CameraHandle | null>(
  ({ input: camera, sendBack, receive }) => {
    const controller = new AbortController();
    receive(() => controller.abort());
    camera
      ?.recordVideo({
        stopSignal: controller.signal,
        onStarted: () => sendBack({ type: 'recorder.started' }),
      })
      .then(
        (uri) => sendBack({ type: 'recorder.finished', uri }),
        (error) => {
          console.warn('Recording failed.', error);
          sendBack({ type: 'recorder.failed' });
        },
      );
    return () => controller.abort();
  },
);

/** Countdown, recording and the stop at the maximum duration. Emits `recorded` with each video. */
export const recordingMachine = setup({
  types: { context: {} as RecordingContext, events: {} as RecordingEvent, emitted: {} as RecordedEvent },
  actors: { recorder },
  actions: {
    updateElapsedTime: assign({
      elapsedSec: ({ context }) =>
        Math.min(MAX_VIDEO_DURATION_SEC, (Date.now() - (context.startedAtMs ?? Date.now())) / 1000),
    }),
  },
}).createMachine({
  id: 'recording',
  context: { camera: null, countdownSec: 0, startedAtMs: null, elapsedSec: 0 },
  initial: 'idle',
  states: {
    idle: {
      initial: 'ready',
      states: { ready: {}, failed: {} },
      on: {
        start: {
          target: 'countdown',
          actions: assign(({ event }) => ({
            camera: event.camera,
            countdownSec: event.countdownSec,
            startedAtMs: null,
            elapsedSec: 0,
          })),
        },
      },
    },
    countdown: {
      always: { guard: ({ context }) => context.countdownSec === 0, target: 'recording' },
      after: {
        1000: {
          target: 'countdown',
          reenter: true,
          actions: assign({ countdownSec: ({ context }) => context.countdownSec - 1 }),
        },
      },
      on: { stop: 'idle' },
    },
    recording: {
      invoke: { id: 'recorder', src: 'recorder', input: ({ context }) => context.camera },
      initial: 'running',
      states: {
        running: {
          exit: 'updateElapsedTime',
          always: {
            guard: ({ context }) => context.elapsedSec >= MAX_VIDEO_DURATION_SEC,
            target: 'stopping',
          },
          after: { [TICK_INTERVAL_MS]: { target: 'running', reenter: true } },
          on: { stop: 'stopping' },
        },
        stopping: { entry: sendTo('recorder', { type: 'stop' }) },
      },
      on: {
        'recorder.started': { actions: assign({ startedAtMs: () => Date.now() }) },
        'recorder.finished': {
          target: 'idle',
          actions: emit(({ context, event }) => ({
            type: 'recorded',
            video: { uri: event.uri, durationSec: context.elapsedSec },
          })),
        },
        'recorder.failed': 'idle.failed',
      },
    },
  },
});

export type RecordingSnapshot = SnapshotFrom<typeof recordingMachine>;

import { MAX_VIDEO_DURATION_SEC } from '@formcoach/contract';
import { assign, fromCallback, sendTo, setup, type SnapshotFrom } from 'xstate';
import type { RecordingOptions } from './camera-view.types';

const TICK_INTERVAL_MS = 200;

/** Records a video and delivers it. It runs to completion even if the machine is stopped. */
type RecordSet = (options: RecordingOptions) => Promise<void>;

interface RecordingContext {
  recordSet: RecordSet | null;
  countdownSec: number;
  startedAtMs: number | null;
  elapsedSec: number;
}

type RecordingEvent =
  | { type: 'start'; recordSet: RecordSet; countdownSec: number }
  | { type: 'stop' }
  | { type: 'recorder.started' }
  | { type: 'recorder.finished' };

const recorder = fromCallback<{ type: 'stop' }, RecordingContext>(
  ({ input: { recordSet }, sendBack, receive }) => {
    const controller = new AbortController();
    const onStarted = (): void => sendBack({ type: 'recorder.started' });
    const onFinished = (): void => sendBack({ type: 'recorder.finished' });
    receive(() => controller.abort());
    recordSet?.({ stopSignal: controller.signal, onStarted }).then(onFinished, onFinished);
    return () => controller.abort();
  },
);

/** Times the countdown, the recording and the stop at the maximum duration. */
export const recordingMachine = setup({
  types: { context: {} as RecordingContext, events: {} as RecordingEvent },
  actors: { recorder },
  actions: {
    updateElapsedTime: assign({
      elapsedSec: ({ context: { startedAtMs } }) =>
        startedAtMs === null ? 0 : (Date.now() - startedAtMs) / 1000,
    }),
  },
}).createMachine({
  id: 'recording',
  context: { recordSet: null, countdownSec: 0, startedAtMs: null, elapsedSec: 0 },
  initial: 'idle',
  states: {
    idle: {
      entry: assign({ startedAtMs: null, elapsedSec: 0 }),
      on: {
        start: {
          target: 'countdown',
          actions: assign(({ event: { recordSet, countdownSec } }) => ({ recordSet, countdownSec })),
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
      invoke: { id: 'recorder', src: 'recorder', input: ({ context }) => context },
      initial: 'running',
      states: {
        running: {
          always: {
            guard: ({ context }) => context.elapsedSec >= MAX_VIDEO_DURATION_SEC,
            target: 'stopping',
          },
          after: { [TICK_INTERVAL_MS]: { target: 'running', reenter: true, actions: 'updateElapsedTime' } },
          on: { stop: 'stopping' },
        },
        stopping: { entry: sendTo('recorder', { type: 'stop' }) },
      },
      on: {
        'recorder.started': { actions: assign({ startedAtMs: () => Date.now() }) },
        'recorder.finished': 'idle',
      },
    },
  },
});

export type RecordingSnapshot = SnapshotFrom<typeof recordingMachine>;
